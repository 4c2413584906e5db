import { answer, anyOf, ask, needsDoctor, notSure, redFlag, type SymptomEntry } from "../../authoring";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";

export const chemicalInEye: SymptomEntry = {
  id: "chemical-in-eye",
  name: { ko: "눈에 화학물질", en: "Chemical in the eye" },
  synonyms: {
    ko: [
      "눈에 락스가 튀었어요",
      "눈에 세제가 들어갔어요",
      "눈에 약품이 들어갔어요",
      "눈에 접착제",
      "눈에 염색약",
      "눈에 샴푸가 들어갔어요",
      "눈에 농약이 튀었어요",
      "눈에 시멘트 가루",
      "눈에 손소독제",
    ],
    en: [
      "bleach in my eye",
      "chemical splash in the eye",
      "cleaner in the eye",
      "acid in the eye",
      "superglue in the eye",
      "shampoo in my eye",
      "pepper spray",
      "detergent pod burst in the eye",
      "chemical eye burn",
    ],
  },
  departments: ["ophthalmology", "emergency"],
  pharmacySuitable: false,
  firstAidId: "chemical-in-eye",
  relatedIds: ["eye-foreign-body", "eye-injury", "burn"],
  seekCareIf: [
    { ko: "흐리게 보이거나 눈을 뜰 수 없어요 (119)", en: "Sight blurs, or the eye will not open (119)" },
    { ko: "씻고 1시간이 지나도 따갑거나 빨개요", en: "It still stings or is red an hour after rinsing" },
  ],
  questionSet: {
    id: "chemical-in-eye",
    questions: [
      anyOf(
        "danger",
        "지금 바로 흐르는 물로 눈을 씻으면서 답하세요. 해당하는 것이 있나요?",
        "Start rinsing the eye with running water now. Do any of these apply?",
        [
          redFlag(
            "corrosive",
            "락스, 세정제, 세탁 세제, 산, 시멘트, 농약이 눈에 들어갔어요",
            "Bleach, a cleaner, laundry detergent, acid, cement or pesticide got in the eye",
          ),
          redFlag(
            "other-chemical",
            "접착제, 염색약, 소독제 같은 약품이나 무엇인지 모르는 것이 눈에 들어갔어요",
            "Glue, hair dye, sanitiser, another chemical or something unknown got in the eye",
          ),
          redFlag(
            "damage",
            "눈이 잘 안 보이거나 검은자가 뿌옇거나 눈을 뜰 수 없어요",
            "Sight is worse, the eye looks cloudy or it will not open",
          ),
          sign.fightingForBreath,
        ],
      ),
      who,
      ask("product", "눈에 무엇이 들어갔나요?", "What got in the eye?", [
        answer("toiletry", "비누, 샴푸, 화장품", "Soap, shampoo or a cosmetic"),
        answer("food", "음식이나 음료", "Food or a drink"),
        answer("water", "수영장 물이나 바닷물", "Pool or sea water"),
        notSure(redFlag("unsure", "무엇인지 모르는 물질이 눈에 들어갔어요", "An unknown substance got in the eye")),
      ]),
      ask("rinsed", "충분히 씻어 낸 뒤 눈이 어떤가요?", "How is the eye after a good rinse?", [
        redFlag("worse", "씻어 낸 뒤에도 몹시 아프거나 흐리게 보여요", "Strong pain or blurred sight after rinsing"),
        needsDoctor("stings", "씻고 1시간이 지나도 따갑거나 빨개요", "Still stinging or red an hour after rinsing"),
        answer("settling", "잘 보이고 점점 편해져요", "Sight is normal and it is settling"),
        notSure(
          needsDoctor(
            "unsure",
            "씻어 낸 뒤 눈이 괜찮은지 확실하지 않아요",
            "It is unclear whether the eye has settled after rinsing",
          ),
        ),
      ]),
    ],
  },
};
