import { anyOf, ask, needsDoctor, needsEr, redFlag, type SymptomEntry } from "../../authoring";
import { bloodThinners, fitToTravel, tetanusShot, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { gapingWound, impaled, nerveOrTendon, selfInflicted, severedPart, stabWound, whenItHappened } from "./blocks";

export const heavyBleeding: SymptomEntry = {
  id: "heavy-bleeding",
  name: { ko: "심한 출혈", en: "Heavy bleeding from a wound" },
  synonyms: {
    ko: [
      "피가 안 멈춰요",
      "피가 철철 나요",
      "지혈이 안 돼요",
      "피가 뿜어져 나와요",
      "피를 많이 흘렸어요",
      "대량 출혈",
      "피가 콸콸 나요",
      "칼에 찔렸어요",
    ],
    en: [
      "wound will not stop bleeding",
      "spurting blood",
      "gushing blood",
      "losing a lot of blood",
      "haemorrhage",
      "hemorrhage",
      "blood soaking through the bandage",
      "stabbed",
    ],
  },
  departments: ["emergency", "surgery"],
  pharmacySuitable: false,
  firstAidId: "heavy-bleeding",
  relatedIds: ["cut", "crushed-or-severed-finger", "nosebleed"],
  seekCareIf: [
    { ko: "피가 다시 나고 눌러도 멈추지 않아요 (119)", en: "Bleeding restarts and pressure does not stop it (119)" },
    { ko: "창백해지거나 어지럽고 식은땀이 나요 (119)", en: "Paleness, faintness or a cold sweat sets in (119)" },
  ],
  questionSet: {
    id: "heavy-bleeding",
    questions: [
      anyOf(
        "danger",
        "상처를 세게 누르면서 답해 주세요. 해당하는 것이 있나요?",
        "Press hard on the wound as you answer. Do any apply?",
        [
          sign.unresponsive,
          redFlag("flowing", "지금도 피가 뿜어져 나오거나 줄줄 흘러요", "Blood is still spurting or flowing"),
          redFlag(
            "blood-loss",
            "종이컵 한 컵 넘게 흘렸거나, 창백하고 어지러워요",
            "Over a cupful was lost, or there is paleness or faintness",
          ),
          stabWound,
          impaled,
          severedPart,
        ],
      ),
      who,
      selfInflicted,
      ask("now", "지금 상처는 어떤가요?", "How is the wound now?", [
        needsEr("oozing", "10분을 눌러도 피가 계속 배어 나와요", "Blood keeps seeping after 10 minutes of pressure"),
        gapingWound,
        nerveOrTendon,
        needsDoctor(
          "stopped",
          "피가 많이 났지만 지금은 멈췄고 상처는 작아요",
          "It bled heavily, but has stopped and the wound is small",
          "cut-or-scrape",
        ),
      ]),
    ],
    erBranch: [worseningNow, fitToTravel, bloodThinners, whenItHappened, tetanusShot],
  },
};
