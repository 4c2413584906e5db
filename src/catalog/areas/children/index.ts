import type { Area } from "../../authoring";
import { childAbdominalPain } from "./child-abdominal-pain";
import { childCough } from "./child-cough";
import { childDiarrhea } from "./child-diarrhea";
import { childFever } from "./child-fever";
import { childLimpOrArmNotMoving } from "./child-limp-or-arm-not-moving";
import { childRash } from "./child-rash";
import { childVomiting } from "./child-vomiting";
import { cryingBaby } from "./crying-baby";
import { newbornJaundice } from "./newborn-jaundice";
import { poorFeeding } from "./poor-feeding";

export const children: Area = {
  id: "children",
  name: { ko: "아기·어린이", en: "Babies and children" },
  icon: "happy",
  categories: [
    {
      id: "child-infections",
      name: { ko: "열·기침·발진", en: "Fever, cough and rash" },
      icon: "thermometer",
      symptoms: [childFever, childCough, childRash],
    },
    {
      id: "child-tummy",
      name: { ko: "구토·설사·복통", en: "Tummy trouble" },
      icon: "nutrition",
      symptoms: [childVomiting, childDiarrhea, childAbdominalPain],
    },
    {
      id: "baby-care",
      name: { ko: "울음·수유·황달", en: "Crying, feeding and yellow skin" },
      icon: "happy",
      symptoms: [cryingBaby, poorFeeding, newbornJaundice],
    },
    {
      id: "child-limbs",
      name: { ko: "팔·다리", en: "Arms and legs" },
      icon: "walk",
      symptoms: [childLimpOrArmNotMoving],
    },
  ],
};
