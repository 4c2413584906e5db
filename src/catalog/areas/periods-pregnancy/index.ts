import type { Area } from "../../authoring";
import { afterBirthProblem } from "./after-birth-problem";
import { emergencyContraception } from "./emergency-contraception";
import { irregularPeriod } from "./irregular-period";
import { laborSigns } from "./labor-signs";
import { menstrualCramps } from "./menstrual-cramps";
import { pelvicPain } from "./pelvic-pain";
import { pregnancyBleedingOrPain } from "./pregnancy-bleeding-or-pain";
import { pregnancyVomiting } from "./pregnancy-vomiting";
import { reducedFetalMovement } from "./reduced-fetal-movement";
import { vaginalBleeding } from "./vaginal-bleeding";
import { vaginalDischarge } from "./vaginal-discharge";

export const periodsPregnancy: Area = {
  id: "periods-pregnancy",
  name: { ko: "생리·임신", en: "Periods and pregnancy" },
  icon: "female",
  categories: [
    {
      id: "periods-and-womens-health",
      name: { ko: "생리·여성 건강", en: "Periods and women's health" },
      icon: "calendar",
      symptoms: [
        menstrualCramps,
        irregularPeriod,
        vaginalBleeding,
        vaginalDischarge,
        pelvicPain,
        emergencyContraception,
      ],
    },
    {
      id: "pregnancy-and-birth",
      name: { ko: "임신·출산", en: "Pregnancy and birth" },
      icon: "woman",
      symptoms: [pregnancyBleedingOrPain, pregnancyVomiting, reducedFetalMovement, laborSigns, afterBirthProblem],
    },
  ],
};
