import type { Area } from "../../authoring";
import { bloodInUrine } from "./blood-in-urine";
import { cannotUrinate } from "./cannot-urinate";
import { flankPain } from "./flank-pain";
import { frequentUrination } from "./frequent-urination";
import { genitalSoreOrDischarge } from "./genital-sore-or-discharge";
import { painfulUrination } from "./painful-urination";
import { testiclePain } from "./testicle-pain";

export const urinary: Area = {
  id: "urinary",
  name: { ko: "소변·생식기", en: "Urinary and genital" },
  icon: "water",
  categories: [
    {
      id: "urine-and-kidneys",
      name: { ko: "소변·콩팥", en: "Urine and kidneys" },
      icon: "water",
      symptoms: [painfulUrination, frequentUrination, bloodInUrine, cannotUrinate, flankPain],
    },
    {
      id: "genitals",
      name: { ko: "생식기", en: "Genitals" },
      icon: "male-female",
      symptoms: [testiclePain, genitalSoreOrDischarge],
    },
  ],
};
