import type { GuideGroupEntry } from "../../guide";
import { achingJoint } from "./achingJoint";
import { backStrain } from "./backStrain";
import { blister } from "./blister";
import { footCare } from "./footCare";
import { hives } from "./hives";
import { muscleCramp } from "./muscleCramp";
import { neckStrain } from "./neckStrain";
import { rashOrItch } from "./rashOrItch";
import { skinCare } from "./skinCare";
import { skinInfection } from "./skinInfection";
import { swelling } from "./swelling";

export const skinJoints: GuideGroupEntry = {
  id: "skin-joints",
  name: { ko: "피부·근육·관절", en: "Skin, muscles and joints" },
  icon: "body",
  urgent: false,
  guides: [
    backStrain,
    neckStrain,
    achingJoint,
    muscleCramp,
    swelling,
    rashOrItch,
    hives,
    blister,
    skinInfection,
    skinCare,
    footCare,
  ],
};
