import { answer, anyOf, ask, needsDoctor, needsEr, redFlag, type SymptomEntry } from "../../authoring";
import { fitToTravel, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { whenItHappened } from "../injuries/blocks";
import { containerAtHand, slowBreathing, takenOnPurpose, vomitedSince } from "./blocks";

export const poisoning: SymptomEntry = {
  id: "poisoning",
  name: { ko: "독성 물질을 먹음", en: "Swallowed something poisonous" },
  synonyms: {
    ko: [
      "락스를 마셨어요",
      "세제를 먹었어요",
      "농약을 마셨어요",
      "독버섯을 먹었어요",
      "쥐약을 먹었어요",
      "음독",
      "아이가 담배를 먹었어요",
      "화학 약품을 삼켰어요",
      "방습제를 먹었어요",
      "독초를 먹었어요",
    ],
    en: [
      "drank bleach",
      "swallowed detergent",
      "pesticide poisoning",
      "ate a wild mushroom",
      "rat poison",
      "poisoned",
      "swallowed a chemical",
      "drank antifreeze",
      "ate silica gel",
      "ate a laundry pod",
    ],
  },
  departments: ["emergency", "internalMedicine"],
  pharmacySuitable: false,
  firstAidId: "poisoning",
  relatedIds: ["medicine-overdose", "swallowed-object", "smoke-or-gas"],
  seekCareIf: [
    { ko: "졸리거나 숨이 차거나 경련을 해요 (119)", en: "Drowsiness, breathlessness or a seizure starts (119)" },
    { ko: "토하거나 침을 흘리거나 배가 아파요 (응급실)", en: "Vomiting, drooling or belly pain starts (ER)" },
  ],
  questionSet: {
    id: "poisoning",
    questions: [
      anyOf(
        "danger",
        "억지로 토하게 하지 마세요. 해당하는 것이 있나요?",
        "Do not cause vomiting. Do any of these apply?",
        [
          sign.unresponsive,
          takenOnPurpose,
          slowBreathing,
          sign.hadSeizure,
          redFlag(
            "drowsy",
            "먹은 뒤 졸리거나 헷갈려 하거나 쓰러질 것 같아요",
            "Drowsy, confused or faint since swallowing it",
          ),
          redFlag(
            "burning",
            "입이나 목이 타는 듯 아프거나 침과 땀이 줄줄 흘러요",
            "A burning mouth or throat, or heavy drooling and sweating",
          ),
          sign.vomitedBlood,
        ],
      ),
      ask("substance", "무엇을 먹었나요?", "What was swallowed?", [
        redFlag("pesticide", "농약, 살충제, 쥐약을 먹었어요", "A pesticide, weedkiller or rat poison was swallowed"),
        redFlag(
          "corrosive",
          "락스, 배수구 세정제, 빙초산, 캡슐 세제를 먹었어요",
          "Bleach, drain cleaner, strong acid or a laundry pod was swallowed",
        ),
        redFlag(
          "solvent",
          "기름 연료, 시너, 부동액, 워셔액을 먹었어요",
          "Fuel, thinner, antifreeze or screenwash was swallowed",
        ),
        redFlag(
          "plant",
          "야생 버섯, 독초, 복어를 먹었어요",
          "A wild mushroom, poisonous plant or pufferfish was eaten",
        ),
        redFlag(
          "drug",
          "담배, 니코틴 액상, 남의 약, 마약을 먹었어요",
          "Tobacco, vape liquid, a drug or someone else's medicine was swallowed",
        ),
        answer(
          "low-risk",
          "비누, 샴푸, 주방 세제, 로션, 크레용, 실리카겔을 맛본 정도예요",
          "Just a taste of soap, shampoo, dish liquid, lotion, crayon or silica gel",
        ),
        redFlag(
          "unknown",
          "그 밖의 것이거나, 무엇을 얼마나 먹었는지 몰라요",
          "Something else, or an unknown substance or amount",
        ),
      ]),
      who,
      anyOf("urgent", "먹은 뒤 이런 증상이 있나요?", "Since swallowing it, are there any of these?", [
        needsEr("coughing", "먹은 뒤 기침이 멎지 않아요", "Coughing has not stopped since swallowing it"),
        needsEr(
          "vomiting",
          "두 번 이상 토했거나 배가 계속 아파요",
          "Vomited twice or more, or has constant belly pain",
        ),
        needsDoctor(
          "upset",
          "설사나 입안 따가움이 몇 시간째 계속돼요",
          "Diarrhoea or a sore mouth has gone on for hours",
        ),
      ]),
    ],
    erBranch: [worseningNow, vomitedSince, fitToTravel, whenItHappened, containerAtHand],
  },
};
