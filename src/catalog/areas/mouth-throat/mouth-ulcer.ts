import {
  answer,
  anyOf,
  ask,
  needsDoctor,
  needsEr,
  no,
  notSure,
  onlyFor,
  redFlag,
  weighs,
  yes,
  type SymptomEntry,
} from "../../authoring";
import { fitToTravel } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { newMedicine } from "../skin/blocks";
import { feverOnChemotherapy, lastUrine } from "../whole-body/blocks";
import { airwayNow, cannotDrink, canSwallow } from "./blocks";

const count = ask("count", "헌 곳이 몇 군데인가요?", "How many sores are there?", [
  answer("few", "1~3군데", "1 to 3"),
  answer("many", "4군데 이상", "4 or more"),
  notSure(),
]);

export const mouthUlcer: SymptomEntry = {
  id: "mouth-ulcer",
  name: { ko: "입병(구내염)", en: "Mouth ulcer" },
  synonyms: {
    ko: [
      "입안이 헐었어요",
      "구내염",
      "혓바늘",
      "입병이 났어요",
      "혀가 아파요",
      "입안에 하얀 게 났어요",
      "입술 포진",
      "입꼬리가 찢어졌어요",
      "볼 안쪽이 쓰라려요",
    ],
    en: [
      "canker sore",
      "mouth sore",
      "aphthous ulcer",
      "sore tongue",
      "ulcer inside the lip",
      "oral thrush",
      "recurrent mouth ulcers",
      "cracked corners of the mouth",
    ],
  },
  departments: ["ent", "dentistry", "paediatrics"],
  pharmacySuitable: true,
  firstAidId: "mouth-sore",
  relatedIds: ["gum-problem", "sore-throat", "blisters"],
  seekCareIf: [
    {
      ko: "물을 못 마시거나, 피부가 벗겨지거나 눈이 헐어요 (응급실)",
      en: "Drinking is impossible, the skin peels or the eyes turn sore (ER)",
    },
    { ko: "같은 자리가 3주 넘게 낫지 않아요", en: "One ulcer has not healed after 3 weeks" },
  ],
  questionSet: {
    id: "mouth-ulcer",
    questions: [
      anyOf("danger", "입병과 함께 이런 증상이 있나요?", "With the mouth sore, are there any of these?", [
        sign.swollenAirway,
        sign.droolingMuffledVoice,
        sign.sepsisSigns,
        redFlag(
          "peeling",
          "입안이 헐면서 몸의 피부가 넓게 아프고 벗겨져요",
          "Mouth sores with wide areas of painful, peeling skin",
          "waiting-for-help",
        ),
        feverOnChemotherapy,
        redFlag(
          "caustic",
          "화학물질이나 전지를 입에 넣은 뒤 헐었어요",
          "Sores after a chemical or a battery was in the mouth",
          "poisoning",
        ),
      ]),
      who,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        needsEr(
          "medicine",
          "새 약을 먹은 뒤 입이 헐고 발진이나 눈 충혈이 생겼어요",
          "Mouth sores with a rash or red eyes after a new medicine",
          "waiting-for-help",
        ),
        cannotDrink,
      ]),
      anyOf("pattern", "헌 곳이 이런가요?", "Do any of these describe the sores?", [
        needsDoctor("lasting", "같은 자리가 3주 넘게 낫지 않아요", "One and the same sore has not healed in 3 weeks"),
        needsDoctor(
          "large",
          "헌 곳이 1 cm보다 크거나 딱딱한 혹이 만져져요",
          "A sore over 1 cm wide, or with a hard lump",
        ),
        needsDoctor(
          "fever",
          "입안이 헐고 38 °C 이상 열이 나요",
          "Mouth sores with a fever of 38 °C (100.4 °F) or more",
        ),
        needsDoctor(
          "elsewhere",
          "생식기도 헐거나 눈 염증, 관절 부기, 오랜 설사가 있어요",
          "Also genital sores, inflamed eyes, swollen joints or long-lasting diarrhoea",
        ),
        needsDoctor("coating", "입안에 하얀 막이 넓게 끼었어요", "A white coating over much of the mouth"),
        needsDoctor(
          "immunity",
          "면역 저하가 있거나 면역 억제제를 먹어요",
          "Weak immunity, or medicine that suppresses it",
        ),
      ]),
      onlyFor(
        ["child", "adult", "older"],
        ask("stings", "먹거나 말할 때 쓰라린가요?", "Does it sting when eating or talking?", [
          yes(weighs(10, "stings", "먹거나 말할 때 입안이 쓰라려요", "The sore stings when eating or talking")),
          no,
        ]),
      ),
    ],
    erBranch: [airwayNow, fitToTravel, canSwallow, lastUrine, newMedicine],
    doctorBranch: [count, newMedicine],
  },
};
