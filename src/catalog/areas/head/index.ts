import type { Area } from "../../authoring";
import { headache } from "./headache";

export const head: Area = {
  id: "head",
  name: { ko: "머리·신경", en: "Head and nerves" },
  icon: "flash",
  categories: [
    { id: "head-pain", name: { ko: "두통·어지럼", en: "Headache and dizziness" }, icon: "sync", symptoms: [headache] },
  ],
};
