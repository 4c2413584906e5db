import { answer, anyOf, ask, needsDoctor, onlyFor, redFlag, weighs, type SymptomEntry } from "../../authoring";
import { medicineTried } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { AGE, whoAmong } from "../../blocks/who";
import { peelingSkin, yellowCrusts } from "./blocks";

const where = ask("where", "여드름이 주로 어디에 나나요?", "Where are most of the spots?", [
  answer("face", "얼굴", "The face"),
  answer("trunk", "가슴이나 등", "The chest or back"),
  answer("both", "얼굴과 몸 모두", "Both face and body"),
]);

export const acne: SymptomEntry = {
  id: "acne",
  name: { ko: "여드름", en: "Acne" },
  synonyms: {
    ko: [
      "뾰루지",
      "여드름이 났어요",
      "좁쌀 여드름",
      "화농성 여드름",
      "블랙헤드",
      "얼굴 트러블",
      "등드름",
      "피지가 많아요",
      "여드름 흉터",
    ],
    en: [
      "pimples",
      "spots on my face",
      "zits",
      "blackheads",
      "whiteheads",
      "breakout",
      "cystic acne",
      "back acne",
      "oily spotty skin",
    ],
  },
  departments: ["dermatology"],
  pharmacySuitable: true,
  firstAidId: "skin-care",
  relatedIds: ["boil-or-lump", "rash"],
  seekCareIf: [
    { ko: "얼굴이 붉게 부어오르고 열이 나요 (응급실)", en: "The face turns red and swollen, with fever (ER)" },
    { ko: "깊고 아픈 멍울이나 흉터가 생겨요", en: "Deep, painful lumps or scars appear" },
    { ko: "약국 약을 8주 써도 그대로예요", en: "It is no better after 8 weeks of pharmacy treatment" },
  ],
  questionSet: {
    id: "acne",
    questions: [
      anyOf("danger", "여드름 말고 이런 증상도 있나요?", "Besides the spots, are there any of these?", [
        sign.swollenAirway,
        peelingSkin,
        redFlag(
          "face-infection",
          "코나 눈 주위가 빠르게 붓고 고열이나 심한 두통이 있어요",
          "Fast swelling around the nose or an eye, with a high fever or bad headache",
          "waiting-for-help",
        ),
        redFlag(
          "medicine-headache",
          "여드름 약을 먹는 중에 두통이 심하고 눈이 흐려요",
          "A bad headache and blurred sight while on acne tablets",
          "waiting-for-help",
        ),
        sign.intentToSelfHarm,
      ]),
      whoAmong(AGE.under3MonthsOftenWell, AGE.infant, AGE.child, AGE.adult, AGE.older),
      onlyFor(
        ["under3Months", "infant"],
        anyOf("baby-spots", "아기의 뾰루지가 이런 모습인가요?", "Do the baby's spots look like any of these?", [
          redFlag(
            "clustered-blisters",
            "아기에게 맑은 물집이 무리 지어 났어요",
            "The baby has clusters of clear blisters",
            "very-ill-baby",
          ),
          yellowCrusts,
        ]),
      ),
      anyOf("pattern", "여드름이 이런 상태인가요?", "Are any of these true of the acne?", [
        needsDoctor(
          "deep",
          "깊고 아픈 멍울이 여러 개 있거나 흉터가 남아요",
          "There are several deep, painful lumps, or scarring",
        ),
        needsDoctor(
          "sudden",
          "갑자기 심해지면서 열이 나거나 관절이 아파요",
          "It flared suddenly, with fever or joint pain",
        ),
        needsDoctor(
          "hormonal",
          "여드름과 함께 생리가 불규칙하고 털이 많아졌어요",
          "Acne with irregular periods and more body hair",
        ),
        needsDoctor("mood", "여드름 때문에 우울하거나 사람을 피하게 돼요", "It causes low mood, or avoiding people"),
        needsDoctor(
          "pregnant",
          "임신했거나 임신 가능성이 있는데 여드름 약을 쓰고 있어요",
          "Using acne medicine while pregnant or possibly pregnant",
          "medicine-reaction",
        ),
        needsDoctor("lasting", "약국 약을 8주 써도 그대로예요", "It is no better after 8 weeks of pharmacy treatment"),
      ]),
      onlyFor(
        ["child", "adult", "older"],
        ask("relief", "여드름이 얼마나 자주 나나요?", "How often do spots appear?", [
          weighs(10, "often", "여드름이 계속 새로 나요", "New spots keep appearing"),
          answer("rarely", "가끔 한두 개 나요", "One or two, now and then"),
        ]),
      ),
    ],
    doctorBranch: [where, medicineTried],
  },
};
