import type { GuideGroupEntry } from "../guide";
import { bitesStings } from "./bites-stings";
import { everydayInjury } from "./everyday-injury";
import { lifeSaving } from "./life-saving";
import { mind } from "./mind";
import { poisonExposure } from "./poison-exposure";
import { seriousInjury } from "./serious-injury";
import { suddenIllness } from "./sudden-illness";

export const GROUPS: GuideGroupEntry[] = [
  lifeSaving,
  suddenIllness,
  seriousInjury,
  poisonExposure,
  everydayInjury,
  bitesStings,
  mind,
];
