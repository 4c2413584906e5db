import { answer, anyOf, ask, needsDoctor, needsEr, notSure, redFlag, weighs, type SymptomEntry } from "../../authoring";
import { fitToTravel, medicineAllergy, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { breathlessAfterAllergen } from "../chest/blocks";
import {
  began,
  cannotKeepFluids,
  drugRashWithFever,
  feverOnChemotherapy,
  hotAndRigid,
  ketoacidosisSigns,
  lowSugarNotLifting,
  peelingRash,
  temperature,
} from "./blocks";

const kind = ask(
  "medicine-kind",
  "어떤 약인가요? 약 봉투나 상자를 챙겨 주세요.",
  "What kind of medicine is it? Keep the packet to show.",
  [
    answer("prescribed", "처방받은 약", "A prescribed medicine"),
    answer("bought", "약국이나 편의점에서 산 약", "One bought without a prescription"),
    answer("injection", "주사나 백신", "An injection or vaccine"),
    answer("herbal", "한약이나 건강 보조 식품", "A herbal remedy or supplement"),
    notSure(),
  ],
);

export const medicineSideEffect: SymptomEntry = {
  id: "medicine-side-effect",
  name: { ko: "약 부작용", en: "Medicine side effect" },
  synonyms: {
    ko: [
      "약 먹고 이상해요",
      "약 부작용 같아요",
      "약이 안 맞아요",
      "약 먹고 속이 울렁거려요",
      "약 먹고 발진이 났어요",
      "약진",
      "백신 부작용",
      "주사 맞고 아파요",
      "항생제 부작용",
      "약이 너무 독해요",
    ],
    en: [
      "side effects",
      "reaction to medication",
      "new pills make me feel ill",
      "drug reaction",
      "rash from antibiotics",
      "vaccine side effects",
      "unwell after a jab",
      "tablets do not agree with me",
      "drug interaction",
    ],
  },
  departments: ["internalMedicine", "familyMedicine"],
  pharmacySuitable: true,
  firstAidId: "medicine-reaction",
  relatedIds: ["allergic-reaction", "medicine-overdose", "rash"],
  seekCareIf: [
    {
      ko: "입술이나 목이 붓거나, 숨이 차거나, 피부가 벗겨져요 (119)",
      en: "The lips or throat swell, breathing is hard, or skin peels off (119)",
    },
    { ko: "발진, 열, 황달, 출혈이 생겨요", en: "A rash, fever, yellow skin or bleeding appears" },
    {
      ko: "부작용 때문에 처방약을 계속 먹기 어려워요",
      en: "Side effects make a prescribed medicine hard to keep taking",
    },
  ],
  questionSet: {
    id: "medicine-side-effect",
    questions: [
      anyOf("danger", "약을 쓴 뒤 이런 증상이 있나요?", "Since the medicine, are there any of these?", [
        sign.unresponsive,
        sign.swollenAirway,
        breathlessAfterAllergen,
        sign.shockSigns,
        sign.hadSeizure,
        sign.newConfusion,
        sign.heartAttackSigns,
      ]),
      who,
      anyOf("reaction", "이런 경우에 해당하나요?", "Do any of these apply?", [
        redFlag("overdose", "정해진 양보다 훨씬 많이 먹었어요", "Far more was taken than directed", "poisoning"),
        peelingRash,
        hotAndRigid,
        sign.vomitedBlood,
        feverOnChemotherapy,
        ketoacidosisSigns,
        sign.intentToSelfHarm,
      ]),
      anyOf("urgent", "몸에 이런 변화가 있나요?", "Have any of these changes appeared?", [
        needsEr(
          "bleeding",
          "검은 변을 보거나 피가 잘 멎지 않아요",
          "Black stool, or bleeding that is slow to stop",
          "internal-bleeding",
        ),
        drugRashWithFever,
        needsEr(
          "throat-and-fever",
          "갑상선약, 클로자핀, 면역 억제제를 먹는데 열이 나고 목이 아파요",
          "Fever and sore throat on an antithyroid drug, clozapine or an immune suppressant",
          "waiting-for-help",
        ),
        needsEr(
          "heart",
          "기절했거나, 가슴이 아프거나, 맥박이 매우 느리거나 불규칙해요",
          "A faint, chest pain, or a very slow or uneven pulse",
          "waiting-for-help",
        ),
        needsEr(
          "movements",
          "목, 턱, 눈이 저절로 돌아가거나 심하게 떨리고 비틀거려요",
          "The neck, jaw or eyes twist by themselves, or there is coarse shaking and staggering",
          "waiting-for-help",
        ),
        needsEr(
          "liver-or-muscle",
          "눈이 노래졌거나 소변이 콜라색이에요",
          "Yellow eyes, or cola-coloured urine",
          "waiting-for-help",
        ),
        lowSugarNotLifting,
      ]),
      anyOf("effect", "부작용이 이런가요?", "Is the side effect like any of these?", [
        cannotKeepFluids,
        needsDoctor(
          "dark-thoughts",
          "약을 먹은 뒤 죽음이나 자해 생각이 들어요",
          "Thoughts of dying or self-harm since starting the medicine",
          "suicidal-thoughts",
        ),
        needsDoctor(
          "rash",
          "약을 먹은 뒤 발진, 두드러기, 멍이 생겼어요",
          "A rash, hives or bruises since the medicine",
        ),
        needsDoctor(
          "diarrhea",
          "항생제를 먹고 물설사를 하루 4번 이상 해요",
          "4 or more watery stools a day with antibiotics",
        ),
        needsDoctor(
          "cannot-continue",
          "부작용 때문에 처방약을 끊었거나 일상생활이 어려워요",
          "It has stopped a prescribed medicine being taken, or stops daily life",
        ),
        needsDoctor(
          "lasting",
          "부작용이 일주일 넘게 가거나 점점 심해져요",
          "It has lasted over a week, or keeps getting worse",
        ),
        weighs(
          10,
          "mild",
          "가벼운 메스꺼움, 졸림, 주사 부위 통증이 있어요",
          "Mild nausea, sleepiness or a sore injection site",
        ),
      ]),
    ],
    erBranch: [worseningNow, temperature, fitToTravel, kind, medicineAllergy],
    doctorBranch: [kind, began],
  },
};
