import type { GuideGroupEntry } from "../../guide";
import { afterAFall } from "./afterAFall";
import { bruise } from "./bruise";
import { burn } from "./burn";
import { cutOrScrape } from "./cutOrScrape";
import { punctureOrSplinter } from "./punctureOrSplinter";
import { sprain } from "./sprain";
import { sunburn } from "./sunburn";
import { woundWatch } from "./woundWatch";

export const everydayInjury: GuideGroupEntry = {
  id: "everyday-injury",
  name: { ko: "상처·화상·삠", en: "Cuts, burns and sprains" },
  icon: "bandage",
  urgent: false,
  guides: [burn, cutOrScrape, punctureOrSplinter, bruise, sprain, afterAFall, woundWatch, sunburn],
};
