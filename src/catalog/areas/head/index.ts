import type { Area } from "../../authoring";
import { confusion } from "./confusion";
import { dizziness } from "./dizziness";
import { facialDroop } from "./facial-droop";
import { fainting } from "./fainting";
import { headache } from "./headache";
import { memoryProblem } from "./memory-problem";
import { numbnessTingling } from "./numbness-tingling";
import { oneSidedWeakness } from "./one-sided-weakness";
import { seizure } from "./seizure";
import { speechTrouble } from "./speech-trouble";
import { tremor } from "./tremor";
import { unresponsive } from "./unresponsive";

export const head: Area = {
  id: "head",
  name: { ko: "머리·신경", en: "Head and nerves" },
  icon: "flash",
  categories: [
    {
      id: "head-pain",
      name: { ko: "두통·어지럼", en: "Headache and dizziness" },
      icon: "sync",
      symptoms: [headache, dizziness],
    },
    {
      id: "collapse-and-fits",
      name: { ko: "쓰러짐·경련", en: "Collapse and fits" },
      icon: "alert-circle",
      symptoms: [unresponsive, fainting, seizure],
    },
    {
      id: "weakness-and-speech",
      name: { ko: "마비·말 어눌함", en: "Weakness, face and speech" },
      icon: "chatbubble-ellipses",
      symptoms: [oneSidedWeakness, facialDroop, speechTrouble],
    },
    {
      id: "tingling-and-shaking",
      name: { ko: "저림·떨림", en: "Tingling and shaking" },
      icon: "hand-left",
      symptoms: [numbnessTingling, tremor],
    },
    {
      id: "thinking-and-memory",
      name: { ko: "정신 혼란·기억력", en: "Confusion and memory" },
      icon: "help-circle",
      symptoms: [confusion, memoryProblem],
    },
  ],
};
