import { BODY, SIDES } from "./body";
import { EVENTS } from "./events";
import { EVERYDAY, HOMONYM } from "./everyday";
import { FUNCTIONS } from "./functions";
import { NEGATIONS } from "./grammar";
import type { Signs } from "./notation";
import { PEOPLE } from "./people";
import { SENSATIONS } from "./sensations";
import { CHEST_AND_BELLY } from "./signs/chest-belly";
import { EYES_EARS_NOSE_MOUTH } from "./signs/eyes-ears-nose-mouth";
import { HEAD_AND_MIND } from "./signs/head-mind";
import { INJURIES_AND_EXPOSURE } from "./signs/injuries-exposure";
import { LIMBS_AND_SKIN } from "./signs/limbs-skin";
import { PELVIS_AND_CHILDREN } from "./signs/pelvis-children";
import { WHOLE_BODY } from "./signs/whole-body";

export const CONCEPTS = {
  ...BODY,
  ...SIDES,
  ...FUNCTIONS,
  ...SENSATIONS,
  ...EVENTS,
  ...PEOPLE,
  ...NEGATIONS,
  EVERYDAY,
  HOMONYM,
};

/** Of two symptoms with equal signs, the one listed first leads. */
export const SIGNS: Signs = {
  ...LIMBS_AND_SKIN,
  ...EYES_EARS_NOSE_MOUTH,
  ...HEAD_AND_MIND,
  ...CHEST_AND_BELLY,
  ...WHOLE_BODY,
  ...PELVIS_AND_CHILDREN,
  ...INJURIES_AND_EXPOSURE,
};
