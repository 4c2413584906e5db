import type { Area } from "../../authoring";
import { afterSurgeryProblem } from "./after-surgery-problem";
import { allergicReaction } from "./allergic-reaction";
import { bodyAches } from "./body-aches";
import { chills } from "./chills";
import { commonCold } from "./common-cold";
import { dehydration } from "./dehydration";
import { fatigue } from "./fatigue";
import { fever } from "./fever";
import { generalSwelling } from "./general-swelling";
import { hangover } from "./hangover";
import { highBloodPressure } from "./high-blood-pressure";
import { highBloodSugar } from "./high-blood-sugar";
import { lossOfAppetite } from "./loss-of-appetite";
import { lowBloodSugar } from "./low-blood-sugar";
import { medicineSideEffect } from "./medicine-side-effect";
import { nightSweats } from "./night-sweats";
import { swollenGlands } from "./swollen-glands";
import { weightLoss } from "./weight-loss";

export const wholeBody: Area = {
  id: "whole-body",
  name: { ko: "온몸", en: "Whole body" },
  icon: "body",
  categories: [
    {
      id: "fever-and-colds",
      name: { ko: "열·감기·몸살", en: "Fever, colds and aches" },
      icon: "thermometer",
      symptoms: [fever, chills, commonCold, bodyAches, nightSweats, swollenGlands],
    },
    {
      id: "energy-and-weight",
      name: { ko: "기운·입맛·체중", en: "Energy, appetite and weight" },
      icon: "battery-half",
      symptoms: [fatigue, lossOfAppetite, weightLoss],
    },
    {
      id: "body-fluids",
      name: { ko: "탈수·부기·숙취", en: "Dehydration, swelling and hangover" },
      icon: "water",
      symptoms: [dehydration, generalSwelling, hangover],
    },
    {
      id: "pressure-and-sugar",
      name: { ko: "혈압·혈당", en: "Blood pressure and blood sugar" },
      icon: "speedometer",
      symptoms: [highBloodPressure, highBloodSugar, lowBloodSugar],
    },
    {
      id: "reactions-and-recovery",
      name: { ko: "알레르기·약·수술 후", en: "Allergy, medicines and surgery" },
      icon: "medkit",
      symptoms: [allergicReaction, medicineSideEffect, afterSurgeryProblem],
    },
  ],
};
