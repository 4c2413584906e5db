import type { Area } from "../../authoring";
import { acne } from "./acne";
import { athletesFoot } from "./athletes-foot";
import { blisters } from "./blisters";
import { boilOrLump } from "./boil-or-lump";
import { changingMole } from "./changing-mole";
import { hairLoss } from "./hair-loss";
import { hives } from "./hives";
import { ingrownNail } from "./ingrown-nail";
import { itching } from "./itching";
import { rash } from "./rash";
import { redSwollenSkin } from "./red-swollen-skin";
import { sunburn } from "./sunburn";
import { woundInfection } from "./wound-infection";

export const skin: Area = {
  id: "skin",
  name: { ko: "피부", en: "Skin" },
  icon: "hand-left",
  categories: [
    {
      id: "rash-and-itch",
      name: { ko: "발진·가려움·물집", en: "Rashes, itching and blisters" },
      icon: "color-palette",
      symptoms: [rash, hives, itching, blisters, sunburn],
    },
    {
      id: "skin-infections",
      name: { ko: "붓고 곪은 곳", en: "Red, swollen or infected skin" },
      icon: "medkit",
      symptoms: [redSwollenSkin, boilOrLump, woundInfection],
    },
    {
      id: "spots-and-hair",
      name: { ko: "여드름·점·탈모", en: "Spots, moles and hair" },
      icon: "happy",
      symptoms: [acne, changingMole, hairLoss],
    },
    {
      id: "feet-and-nails",
      name: { ko: "무좀·손발톱", en: "Athlete's foot and nails" },
      icon: "footsteps",
      symptoms: [athletesFoot, ingrownNail],
    },
  ],
};
