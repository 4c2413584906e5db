import type { Area } from "../authoring";
import { backLimbs } from "./back-limbs";
import { belly } from "./belly";
import { chest } from "./chest";
import { children } from "./children";
import { earsNose } from "./ears-nose";
import { exposure } from "./exposure";
import { eyes } from "./eyes";
import { head } from "./head";
import { injuries } from "./injuries";
import { mind } from "./mind";
import { mouthThroat } from "./mouth-throat";
import { periodsPregnancy } from "./periods-pregnancy";
import { skin } from "./skin";
import { urinary } from "./urinary";
import { wholeBody } from "./whole-body";

/** In the Step Picker's order. */
export const AREAS: Area[] = [
  wholeBody,
  children,
  head,
  chest,
  belly,
  injuries,
  eyes,
  earsNose,
  mouthThroat,
  backLimbs,
  skin,
  urinary,
  periodsPregnancy,
  exposure,
  mind,
];
