import type { Area } from "../../authoring";
import { abdominalPain } from "./abdominal-pain";
import { bloating } from "./bloating";
import { bloodInStool } from "./blood-in-stool";
import { constipation } from "./constipation";
import { diarrhea } from "./diarrhea";
import { groinLump } from "./groin-lump";
import { heartburn } from "./heartburn";
import { hemorrhoids } from "./hemorrhoids";
import { hiccups } from "./hiccups";
import { indigestion } from "./indigestion";
import { jaundice } from "./jaundice";
import { nauseaVomiting } from "./nausea-vomiting";
import { vomitingBlood } from "./vomiting-blood";

export const belly: Area = {
  id: "belly",
  name: { ko: "배·소화", en: "Belly and digestion" },
  icon: "restaurant",
  categories: [
    {
      id: "belly-ache-and-digestion",
      name: { ko: "복통·소화", en: "Belly pain and digestion" },
      icon: "restaurant",
      symptoms: [abdominalPain, indigestion, heartburn, bloating, hiccups],
    },
    { id: "being-sick", name: { ko: "구토", en: "Vomiting" }, icon: "sad", symptoms: [nauseaVomiting, vomitingBlood] },
    {
      id: "bowels",
      name: { ko: "대변·항문", en: "Bowels and bottom" },
      icon: "swap-vertical",
      symptoms: [diarrhea, constipation, bloodInStool, hemorrhoids],
    },
    {
      id: "yellowing-and-bulges",
      name: { ko: "황달·탈장", en: "Yellowing and bulges" },
      icon: "ellipse",
      symptoms: [jaundice, groinLump],
    },
  ],
};
