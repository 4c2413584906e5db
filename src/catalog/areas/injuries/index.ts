import type { Area } from "../../authoring";
import { animalBite } from "./animal-bite";
import { ankleSprain } from "./ankle-sprain";
import { beeSting } from "./bee-sting";
import { bruise } from "./bruise";
import { burn } from "./burn";
import { chestOrBellyInjury } from "./chest-or-belly-injury";
import { crushedOrSeveredFinger } from "./crushed-or-severed-finger";
import { cut } from "./cut";
import { fall } from "./fall";
import { headInjury } from "./head-injury";
import { heavyBleeding } from "./heavy-bleeding";
import { insectBite } from "./insect-bite";
import { jellyfishSting } from "./jellyfish-sting";
import { neckOrBackInjury } from "./neck-or-back-injury";
import { punctureOrSplinter } from "./puncture-or-splinter";
import { scrape } from "./scrape";
import { snakeBite } from "./snake-bite";
import { suspectedFracture } from "./suspected-fracture";
import { tickBite } from "./tick-bite";
import { trafficAccident } from "./traffic-accident";

export const injuries: Area = {
  id: "injuries",
  name: { ko: "다침·물림", en: "Injuries and bites" },
  icon: "bandage",
  categories: [
    {
      id: "wounds-and-burns",
      name: { ko: "상처·출혈·화상", en: "Wounds, bleeding and burns" },
      icon: "bandage",
      symptoms: [cut, scrape, punctureOrSplinter, heavyBleeding, bruise, burn],
    },
    {
      id: "sprains-and-breaks",
      name: { ko: "삠·골절", en: "Sprains and broken bones" },
      icon: "walk",
      symptoms: [ankleSprain, suspectedFracture, crushedOrSeveredFinger],
    },
    {
      id: "blows-and-accidents",
      name: { ko: "부딪침·넘어짐·사고", en: "Blows, falls and accidents" },
      icon: "car",
      symptoms: [headInjury, neckOrBackInjury, chestOrBellyInjury, fall, trafficAccident],
    },
    {
      id: "bites-and-stings",
      name: { ko: "물림·쏘임", en: "Bites and stings" },
      icon: "bug",
      symptoms: [animalBite, insectBite, beeSting, tickBite, snakeBite, jellyfishSting],
    },
  ],
};
