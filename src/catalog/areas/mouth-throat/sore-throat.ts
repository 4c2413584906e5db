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
import { lastingFever } from "../ears-nose/blocks";
import { feverOnChemotherapy, lastUrine } from "../whole-body/blocks";
import { airwayNow, cannotDrink, canSwallow, mouthWillNotOpen, noisyBreathIn } from "./blocks";

const side = ask("side", "목 어느 쪽이 아픈가요?", "Which side of the throat hurts?", [
  answer("one", "주로 한쪽", "Mostly one side"),
  answer("both", "양쪽 모두", "Both sides"),
  notSure(),
]);

export const soreThroat: SymptomEntry = {
  id: "sore-throat",
  name: { ko: "목 아픔(인후통)", en: "Sore throat" },
  synonyms: {
    ko: [
      "목이 따끔거려요",
      "침 삼킬 때 목이 아파요",
      "목감기",
      "편도가 부었어요",
      "편도염",
      "인후염",
      "목이 칼칼해요",
      "목구멍이 아파요",
      "목이 찢어질 듯 아파요",
      "목 안이 부었어요",
    ],
    en: [
      "throat hurts",
      "scratchy throat",
      "tonsillitis",
      "strep throat",
      "pharyngitis",
      "hurts to swallow",
      "swollen tonsils",
      "white spots on the tonsils",
      "raw throat",
    ],
  },
  departments: ["ent", "internalMedicine", "paediatrics"],
  pharmacySuitable: true,
  firstAidId: "sore-throat",
  relatedIds: ["common-cold", "trouble-swallowing", "hoarseness"],
  seekCareIf: [
    { ko: "숨쉬기 힘들거나 침도 못 삼켜요 (119)", en: "Breathing is hard, or even saliva cannot be swallowed (119)" },
    {
      ko: "입이 잘 안 벌어지거나 한쪽만 크게 부어요 (응급실)",
      en: "The mouth will not open well, or one side swells badly (ER)",
    },
    {
      ko: "38 °C 이상 열이 나거나 일주일 넘게 아파요",
      en: "There is a fever of 38 °C (100.4 °F), or it lasts over a week",
    },
  ],
  questionSet: {
    id: "sore-throat",
    questions: [
      anyOf("danger", "목이 아프면서 이런 증상이 있나요?", "With the sore throat, are there any of these?", [
        sign.fightingForBreath,
        noisyBreathIn,
        sign.droolingMuffledVoice,
        sign.swollenAirway,
        sign.sepsisSigns,
        sign.feverWithStiffNeck,
        sign.nonFadingRash,
      ]),
      who,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        feverOnChemotherapy,
        redFlag(
          "caustic",
          "세제 같은 화학물질이나 전지를 삼킨 뒤 목이 아파요",
          "Throat pain after swallowing a chemical or a battery",
          "poisoning",
        ),
        mouthWillNotOpen,
        needsEr(
          "one-sided",
          "목 안 한쪽이 크게 부어 목젖이 밀렸거나, 목 한쪽이 빠르게 부어올라요",
          "One side of the throat bulges past the middle, or one side of the neck is swelling fast",
          "waiting-for-help",
        ),
        cannotDrink,
        needsEr(
          "low-immunity",
          "갑상선기능항진증 약이나 면역 억제제를 먹는데 열이 나요",
          "Fever while on medicine for an overactive thyroid or to suppress immunity",
          "waiting-for-help",
        ),
      ]),
      anyOf("pattern", "목 상태가 이런가요?", "Do any of these describe the throat?", [
        needsDoctor(
          "fever-no-cough",
          "기침이나 콧물 없이 38 °C 이상 열이 나요",
          "A fever of 38 °C (100.4 °F) or more, with no cough or runny nose",
        ),
        needsDoctor("pus", "편도에 하얀 고름이 끼었어요", "White patches or pus on the tonsils"),
        needsDoctor("glands", "열이 나면서 목의 멍울이 붓고 누르면 아파요", "Fever with swollen, tender neck glands"),
        lastingFever,
        needsDoctor("rash", "몸에 오돌토돌한 붉은 발진이 났어요", "A rough red rash on the body"),
        needsDoctor("lasting", "목이 일주일 넘게 아프고 나아지지 않아요", "Sore for over a week and not improving"),
        needsDoctor(
          "higher-risk",
          "면역 저하가 있거나, 갑상선기능항진증 약을 먹거나, 류마티스열을 앓았어요",
          "Weak immunity, medicine for an overactive thyroid, or past rheumatic fever",
        ),
      ]),
      onlyFor(
        ["child", "adult", "older"],
        ask("meals", "목이 아파서 식사가 불편한가요?", "Does the pain make eating uncomfortable?", [
          yes(weighs(10, "meals", "목이 아파서 식사가 불편해요", "The sore throat makes eating uncomfortable")),
          no,
        ]),
      ),
    ],
    erBranch: [airwayNow, fitToTravel, canSwallow, side, lastUrine],
    doctorBranch: [canSwallow, side],
  },
};
