import type { Area } from "../../authoring";
import { commonCold } from "./common-cold";
import { fever } from "./fever";

export const wholeBody: Area = {
  id: "whole-body",
  name: { ko: "온몸", en: "Whole body" },
  icon: "body",
  categories: [
    {
      id: "fever-and-colds",
      name: { ko: "열·감기·몸살", en: "Fever, colds and aches" },
      icon: "thermometer",
      symptoms: [fever, commonCold],
    },
  ],
};
