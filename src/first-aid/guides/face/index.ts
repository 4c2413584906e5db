import type { GuideGroupEntry } from "../../guide";
import { boneInThroat } from "./boneInThroat";
import { earache } from "./earache";
import { eyeInjury } from "./eyeInjury";
import { hearingChange } from "./hearingChange";
import { jawPain } from "./jawPain";
import { knockedOutTooth } from "./knockedOutTooth";
import { mouthSore } from "./mouthSore";
import { nosebleed } from "./nosebleed";
import { objectInEarOrNose } from "./objectInEarOrNose";
import { objectInEye } from "./objectInEye";
import { soreEye } from "./soreEye";
import { swallowingTrouble } from "./swallowingTrouble";
import { toothache } from "./toothache";
import { visionChange } from "./visionChange";

export const face: GuideGroupEntry = {
  id: "face",
  name: { ko: "눈·귀·코·입", en: "Eyes, ears, nose and mouth" },
  icon: "eye",
  urgent: false,
  guides: [
    nosebleed,
    knockedOutTooth,
    objectInEye,
    eyeInjury,
    soreEye,
    visionChange,
    earache,
    hearingChange,
    objectInEarOrNose,
    boneInThroat,
    swallowingTrouble,
    toothache,
    mouthSore,
    jawPain,
  ],
};
