import type { Area } from "../../authoring";
import { earDischarge } from "./ear-discharge";
import { earPain } from "./ear-pain";
import { hearingLoss } from "./hearing-loss";
import { nosebleed } from "./nosebleed";
import { objectInEarOrNose } from "./object-in-ear-or-nose";
import { runnyStuffyNose } from "./runny-stuffy-nose";
import { sinusPain } from "./sinus-pain";
import { tinnitus } from "./tinnitus";

export const earsNose: Area = {
  id: "ears-nose",
  name: { ko: "귀·코", en: "Ears and nose" },
  icon: "ear",
  categories: [
    {
      id: "ears",
      name: { ko: "귀", en: "Ears" },
      icon: "ear",
      symptoms: [earPain, earDischarge, hearingLoss, tinnitus, objectInEarOrNose],
    },
    { id: "nose", name: { ko: "코", en: "Nose" }, icon: "rainy", symptoms: [runnyStuffyNose, sinusPain, nosebleed] },
  ],
};
