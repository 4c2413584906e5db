import type { GuideGroupEntry } from "../../guide";
import { babyFeeding } from "./babyFeeding";
import { childCough } from "./childCough";
import { childFever } from "./childFever";
import { childVomitingDiarrhea } from "./childVomitingDiarrhea";
import { cryingBaby } from "./cryingBaby";
import { limpingChild } from "./limpingChild";
import { newbornJaundice } from "./newbornJaundice";

export const children: GuideGroupEntry = {
  id: "children",
  name: { ko: "아기·어린이", en: "Babies and children" },
  icon: "happy",
  urgent: false,
  guides: [childFever, childCough, childVomitingDiarrhea, cryingBaby, babyFeeding, newbornJaundice, limpingChild],
};
