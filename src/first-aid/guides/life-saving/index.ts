import type { GuideGroupEntry } from "../../guide";
import { aed } from "./aed";
import { chokingAdult } from "./chokingAdult";
import { chokingChild } from "./chokingChild";
import { chokingInfant } from "./chokingInfant";
import { cprAdult } from "./cprAdult";
import { cprChild } from "./cprChild";
import { cprInfant } from "./cprInfant";
import { drowning } from "./drowning";
import { recoveryPosition } from "./recoveryPosition";
import { unresponsive } from "./unresponsive";

export const lifeSaving: GuideGroupEntry = {
  id: "life-saving",
  name: { ko: "심폐소생술·기도 막힘", en: "CPR and choking" },
  icon: "heart",
  urgent: true,
  guides: [
    cprAdult,
    cprChild,
    cprInfant,
    aed,
    chokingAdult,
    chokingChild,
    chokingInfant,
    unresponsive,
    recoveryPosition,
    drowning,
  ],
};
