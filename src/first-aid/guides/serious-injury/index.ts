import type { GuideGroupEntry } from "../../guide";
import { chemicalInEye } from "./chemicalInEye";
import { chestOrBellyInjury } from "./chestOrBellyInjury";
import { electricShock } from "./electricShock";
import { fracture } from "./fracture";
import { headInjury } from "./headInjury";
import { heavyBleeding } from "./heavyBleeding";
import { majorInjury } from "./majorInjury";
import { severedFinger } from "./severedFinger";
import { spineInjury } from "./spineInjury";

export const seriousInjury: GuideGroupEntry = {
  id: "serious-injury",
  name: { ko: "큰 부상·출혈", en: "Serious injury and bleeding" },
  icon: "water",
  urgent: true,
  guides: [
    heavyBleeding,
    majorInjury,
    headInjury,
    spineInjury,
    chestOrBellyInjury,
    fracture,
    severedFinger,
    chemicalInEye,
    electricShock,
  ],
};
