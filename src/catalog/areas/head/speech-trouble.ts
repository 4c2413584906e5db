import { anyOf, ask, needsDoctor, needsEr, notSure, redFlag, type SymptomEntry } from "../../authoring";
import { bloodThinners, fitToTravel, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { slowChangeAfterHeadBlow, strokeCheck, strokeHistory } from "./blocks";

export const speechTrouble: SymptomEntry = {
  id: "speech-trouble",
  name: { ko: "말이 어눌함", en: "Trouble speaking" },
  synonyms: {
    ko: [
      "말이 어눌해요",
      "발음이 새요",
      "혀가 꼬여요",
      "말이 안 나와요",
      "단어가 안 떠올라요",
      "말을 못 알아들어요",
      "실어증",
      "구음 장애",
      "갑자기 말을 더듬어요",
    ],
    en: [
      "slurred speech",
      "cannot get words out",
      "garbled speech",
      "jumbled words",
      "cannot understand speech",
      "aphasia",
      "talking as if drunk",
      "trouble finding words",
      "sudden stammer",
    ],
  },
  departments: ["neurology", "emergency"],
  pharmacySuitable: false,
  firstAidId: "stroke",
  relatedIds: ["one-sided-weakness", "facial-droop", "hoarseness"],
  seekCareIf: [
    {
      ko: "갑자기 말이 더 어눌해지거나 얼굴, 팔다리 힘이 빠져요 (119)",
      en: "Speech suddenly worsens, or the face or a limb goes weak (119)",
    },
    { ko: "삼키거나 숨쉬기가 힘들어요 (119)", en: "Swallowing or breathing gets hard (119)" },
  ],
  questionSet: {
    id: "speech-trouble",
    questions: [
      anyOf("danger", "말이 이상해지면서 이런 증상이 있나요?", "With the speech trouble, are there any of these?", [
        sign.swollenAirway,
        sign.strokeSigns,
        redFlag(
          "words",
          "갑자기 말이 안 나오거나 남의 말을 못 알아들어요 (24시간 이내, 지금 괜찮아도)",
          "Suddenly unable to find or understand words (in the last 24 hours, even if gone)",
          "stroke",
        ),
        sign.newConfusion,
        sign.hadSeizure,
        sign.thunderclapHeadache,
        sign.droolingMuffledVoice,
      ]),
      who,
      anyOf("cause", "이런 경우에 해당하나요?", "Do any of these apply?", [
        redFlag(
          "diabetes",
          "당뇨약이나 인슐린을 쓰는데 말이 어눌하고 식은땀이 나요",
          "Slurring and sweating, on insulin or diabetes tablets",
          "low-blood-sugar",
        ),
        redFlag("overdose", "약을 많이 먹은 뒤 말이 어눌해요", "Slurring after too much medicine", "poisoning"),
        redFlag(
          "swallowing",
          "말이 어눌하고, 눈꺼풀이 처지거나 삼키기, 숨쉬기가 힘들어져요",
          "Slurring with drooping eyelids, or growing trouble swallowing or breathing",
          "waiting-for-help",
        ),
        slowChangeAfterHeadBlow,
      ]),
      ask("course", "말이 언제부터 어떻게 달라졌나요?", "How has the speech trouble gone?", [
        needsEr(
          "sudden-earlier",
          "하루보다 전에 갑자기 말이 이상해졌어요 (지금 괜찮아도)",
          "Speech went suddenly wrong over a day ago (even if it has passed)",
        ),
        needsEr("days", "며칠 사이 말이 점점 어눌해져요", "Speech has worsened over days", "waiting-for-help"),
        needsDoctor(
          "gradual",
          "몇 주, 몇 달에 걸쳐 말이 서서히 달라졌어요",
          "Speech has slowly changed over weeks or months",
          "before-your-visit",
        ),
        needsDoctor(
          "long-standing",
          "말더듬처럼 오래전부터 그대로인 문제이거나 아이의 말이 늦어요",
          "An old, unchanged problem such as a stammer, or a child slow to talk",
          "before-your-visit",
        ),
        notSure(needsEr("unclear", "까닭을 알 수 없이 말이 이상해졌어요", "Speech trouble with no known cause")),
      ]),
    ],
    erBranch: [strokeCheck, worseningNow, fitToTravel, bloodThinners, strokeHistory],
  },
};
