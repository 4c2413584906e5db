import type { GuideGroupEntry } from "../../guide";
import { beforeYourVisit } from "./beforeYourVisit";
import { cold } from "./cold";
import { cough } from "./cough";
import { dehydration } from "./dehydration";
import { dizziness } from "./dizziness";
import { fever } from "./fever";
import { hangover } from "./hangover";
import { headache } from "./headache";
import { highBloodPressure } from "./highBloodPressure";
import { highBloodSugar } from "./highBloodSugar";
import { medicineReaction } from "./medicineReaction";
import { nerveSymptoms } from "./nerveSymptoms";
import { palpitations } from "./palpitations";
import { soreThroat } from "./soreThroat";
import { tiredness } from "./tiredness";

export const feelingUnwell: GuideGroupEntry = {
  id: "feeling-unwell",
  name: { ko: "열·감기·몸 상태", en: "Fever, colds and feeling unwell" },
  icon: "thermometer",
  urgent: false,
  guides: [
    fever,
    cold,
    cough,
    soreThroat,
    headache,
    dizziness,
    nerveSymptoms,
    palpitations,
    highBloodPressure,
    highBloodSugar,
    dehydration,
    tiredness,
    hangover,
    medicineReaction,
    beforeYourVisit,
  ],
};
