import type { Area } from "../../authoring";

export const wholeBody: Area = {
  id: "whole-body",
  name: { ko: "온몸", en: "Whole body" },
  icon: "body",
  categories: [],
};
