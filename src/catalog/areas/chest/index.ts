import type { Area } from "../../authoring";
import { chestPain } from "./chest-pain";

export const chest: Area = {
  id: "chest",
  name: { ko: "가슴·호흡", en: "Chest and breathing" },
  icon: "heart",
  categories: [
    {
      id: "chest-and-heart",
      name: { ko: "가슴 통증·두근거림", en: "Chest pain and heartbeat" },
      icon: "pulse",
      symptoms: [chestPain],
    },
  ],
};
