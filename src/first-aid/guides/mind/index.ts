import type { GuideGroupEntry } from "../../guide";
import { afterAssault } from "./afterAssault";
import { lowMood } from "./lowMood";
import { mentalCrisis } from "./mentalCrisis";
import { panic } from "./panic";
import { sleepTrouble } from "./sleepTrouble";
import { suicidalThoughts } from "./suicidalThoughts";

export const mind: GuideGroupEntry = {
  id: "mind",
  name: { ko: "마음·안전", en: "Mind and safety" },
  icon: "chatbubbles",
  urgent: false,
  guides: [suicidalThoughts, mentalCrisis, afterAssault, panic, lowMood, sleepTrouble],
};
