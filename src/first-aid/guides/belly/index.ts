import type { GuideGroupEntry } from "../../guide";
import { bellyPain } from "./bellyPain";
import { constipation } from "./constipation";
import { diarrhea } from "./diarrhea";
import { genitalCare } from "./genitalCare";
import { groinOrTesticle } from "./groinOrTesticle";
import { hemorrhoids } from "./hemorrhoids";
import { hiccups } from "./hiccups";
import { indigestion } from "./indigestion";
import { jaundice } from "./jaundice";
import { urinaryTrouble } from "./urinaryTrouble";
import { vomiting } from "./vomiting";

export const belly: GuideGroupEntry = {
  id: "belly",
  name: { ko: "배·소화·소변", en: "Belly and bladder" },
  icon: "restaurant",
  urgent: false,
  guides: [
    bellyPain,
    vomiting,
    diarrhea,
    indigestion,
    constipation,
    hemorrhoids,
    hiccups,
    jaundice,
    urinaryTrouble,
    groinOrTesticle,
    genitalCare,
  ],
};
