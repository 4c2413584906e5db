import type { GuideGroupEntry } from "../../guide";
import { afterBirth } from "./afterBirth";
import { breastCare } from "./breastCare";
import { emergencyBirth } from "./emergencyBirth";
import { emergencyContraception } from "./emergencyContraception";
import { periodPain } from "./periodPain";
import { pregnancyNausea } from "./pregnancyNausea";
import { pregnancyWarning } from "./pregnancyWarning";
import { vaginalBleeding } from "./vaginalBleeding";

export const pregnancyPeriods: GuideGroupEntry = {
  id: "pregnancy-periods",
  name: { ko: "임신·여성 건강", en: "Pregnancy and women's health" },
  icon: "female",
  urgent: false,
  guides: [
    emergencyBirth,
    pregnancyWarning,
    afterBirth,
    pregnancyNausea,
    periodPain,
    vaginalBleeding,
    emergencyContraception,
    breastCare,
  ],
};
