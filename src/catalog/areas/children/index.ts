import type { Area } from "../../authoring";
import { childFever } from "./child-fever";

export const children: Area = {
  id: "children",
  name: { ko: "아기·어린이", en: "Babies and children" },
  icon: "happy",
  categories: [
    {
      id: "child-infections",
      name: { ko: "열·기침·발진", en: "Fever, cough and rash" },
      icon: "thermometer",
      symptoms: [childFever],
    },
  ],
};
