import type { Area } from "../../authoring";

export const mouthThroat: Area = {
  id: "mouth-throat",
  name: { ko: "입·치아·목", en: "Mouth, teeth and throat" },
  icon: "chatbubble-ellipses",
  categories: [],
};
