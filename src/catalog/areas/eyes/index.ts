import type { Area } from "../../authoring";
import { blurredVision } from "./blurred-vision";
import { chemicalInEye } from "./chemical-in-eye";
import { eyeForeignBody } from "./eye-foreign-body";
import { eyeInjury } from "./eye-injury";
import { eyePain } from "./eye-pain";
import { flashesFloaters } from "./flashes-floaters";
import { itchyDryEyes } from "./itchy-dry-eyes";
import { redEye } from "./red-eye";
import { stye } from "./stye";
import { visionLoss } from "./vision-loss";

export const eyes: Area = {
  id: "eyes",
  name: { ko: "눈", en: "Eyes" },
  icon: "eye",
  categories: [
    {
      id: "sore-eyes",
      name: { ko: "충혈·통증·가려움", en: "Red, sore or itchy eyes" },
      icon: "eye",
      symptoms: [redEye, eyePain, itchyDryEyes, stye],
    },
    {
      id: "changes-in-sight",
      name: { ko: "보이는 것이 이상함", en: "Changes in sight" },
      icon: "glasses",
      symptoms: [blurredVision, visionLoss, flashesFloaters],
    },
    {
      id: "eye-accidents",
      name: { ko: "눈 다침·이물질", en: "Hurt, or something in the eye" },
      icon: "bandage",
      symptoms: [eyeForeignBody, eyeInjury, chemicalInEye],
    },
  ],
};
