import type { GuideGroupEntry } from "../guide";
import { belly } from "./belly";
import { bitesStings } from "./bites-stings";
import { children } from "./children";
import { everydayInjury } from "./everyday-injury";
import { face } from "./face";
import { feelingUnwell } from "./feeling-unwell";
import { lifeSaving } from "./life-saving";
import { mind } from "./mind";
import { poisonExposure } from "./poison-exposure";
import { pregnancyPeriods } from "./pregnancy-periods";
import { seriousInjury } from "./serious-injury";
import { skinJoints } from "./skin-joints";
import { suddenIllness } from "./sudden-illness";

export const GROUPS: GuideGroupEntry[] = [
  lifeSaving,
  suddenIllness,
  seriousInjury,
  poisonExposure,
  everydayInjury,
  bitesStings,
  children,
  pregnancyPeriods,
  mind,
  feelingUnwell,
  belly,
  face,
  skinJoints,
];
