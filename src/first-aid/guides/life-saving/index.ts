import type { GuideGroupEntry } from "../../guide";
import { cprAdult } from "./cprAdult";

export const lifeSaving: GuideGroupEntry = {
  id: "life-saving",
  name: { ko: "심폐소생술·기도 막힘", en: "CPR and choking" },
  icon: "heart",
  urgent: true,
  guides: [cprAdult],
};
