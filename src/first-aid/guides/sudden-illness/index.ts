import type { GuideGroupEntry } from "../../guide";
import { anaphylaxis } from "./anaphylaxis";
import { asthmaAttack } from "./asthmaAttack";
import { breathingTrouble } from "./breathingTrouble";
import { confusion } from "./confusion";
import { fainting } from "./fainting";
import { heartAttack } from "./heartAttack";
import { internalBleeding } from "./internalBleeding";
import { lowBloodSugar } from "./lowBloodSugar";
import { seizure } from "./seizure";
import { stroke } from "./stroke";
import { veryIllBaby } from "./veryIllBaby";
import { waitingForHelp } from "./waitingForHelp";

export const suddenIllness: GuideGroupEntry = {
  id: "sudden-illness",
  name: { ko: "갑자기 위급할 때", en: "Sudden serious illness" },
  icon: "pulse",
  urgent: true,
  guides: [
    heartAttack,
    stroke,
    breathingTrouble,
    asthmaAttack,
    anaphylaxis,
    seizure,
    internalBleeding,
    veryIllBaby,
    lowBloodSugar,
    fainting,
    confusion,
    waitingForHelp,
  ],
};
