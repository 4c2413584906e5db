import type { Area } from "../../authoring";
import { armPain } from "./arm-pain";
import { backPain } from "./back-pain";
import { footPain } from "./foot-pain";
import { handFingerPain } from "./hand-finger-pain";
import { hipPain } from "./hip-pain";
import { jointPain } from "./joint-pain";
import { kneePain } from "./knee-pain";
import { legPain } from "./leg-pain";
import { legSwelling } from "./leg-swelling";
import { muscleCramp } from "./muscle-cramp";
import { neckPain } from "./neck-pain";
import { shoulderPain } from "./shoulder-pain";
import { wristPain } from "./wrist-pain";

export const backLimbs: Area = {
  id: "back-limbs",
  name: { ko: "허리·팔·다리", en: "Back, arms and legs" },
  icon: "walk",
  categories: [
    {
      id: "neck-and-back",
      name: { ko: "목·등·허리", en: "Neck and back" },
      icon: "body",
      symptoms: [neckPain, backPain],
    },
    {
      id: "shoulder-to-hand",
      name: { ko: "어깨·팔·손", en: "Shoulder, arm and hand" },
      icon: "hand-right",
      symptoms: [shoulderPain, armPain, wristPain, handFingerPain],
    },
    {
      id: "hip-to-foot",
      name: { ko: "엉덩이·다리·발", en: "Hip, leg and foot" },
      icon: "footsteps",
      symptoms: [hipPain, legPain, legSwelling, kneePain, footPain],
    },
    {
      id: "joints-and-muscles",
      name: { ko: "관절·근육", en: "Joints and muscles" },
      icon: "barbell",
      symptoms: [jointPain, muscleCramp],
    },
  ],
};
