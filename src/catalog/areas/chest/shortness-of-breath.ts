import { answer, anyOf, ask, needsDoctor, needsEr, onlyFor, redFlag, type SymptomEntry } from "../../authoring";
import { fitToTravel, worseningNow } from "../../blocks/followUps";
import { preEclampsiaSigns, pregnancy } from "../../blocks/pregnancy";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { veryIllChildSigns } from "../children/blocks";
import { ketoacidosisSigns, longTermIllness } from "../whole-body/blocks";
import {
  breathlessAfterAllergen,
  breathlessAfterLyingUp,
  breathlessAfterSmoke,
  breathlessAtRest,
  breathlessOnFewSteps,
  breathlessOnWalking,
  breathlessWithSwollenLeg,
  cannotLieFlat,
  chestInfectionInOldAge,
  inhalerNotWorking,
  lowOxygen,
  lungDiseaseFlare,
  noisyBreathIn,
  phlegm,
  pulseNow,
  racingPulse,
  suddenOneSidedPain,
} from "./blocks";

export const shortnessOfBreath: SymptomEntry = {
  id: "shortness-of-breath",
  name: { ko: "숨참·호흡 곤란", en: "Shortness of breath" },
  synonyms: {
    ko: [
      "숨이 차요",
      "숨쉬기 힘들어요",
      "호흡곤란",
      "숨이 가빠요",
      "숨이 안 쉬어져요",
      "헐떡거려요",
      "숨이 턱턱 막혀요",
      "조금만 걸어도 숨차요",
      "누우면 숨이 차요",
      "산소포화도가 낮아요",
    ],
    en: [
      "short of breath",
      "breathless",
      "cannot breathe",
      "difficulty breathing",
      "out of breath",
      "gasping for air",
      "cannot catch my breath",
      "winded easily",
      "low oxygen",
      "dyspnoea",
      "COPD flare-up",
    ],
  },
  departments: ["internalMedicine", "emergency"],
  pharmacySuitable: false,
  firstAidId: "breathing-trouble",
  relatedIds: ["wheezing", "chest-pain", "cough"],
  seekCareIf: [
    {
      ko: "말을 잇기 어렵거나, 입술이 파래지거나, 가슴이 아파요 (119)",
      en: "It gets hard to talk, the lips turn blue, or the chest hurts (119)",
    },
    { ko: "가만히 있거나 누웠을 때도 숨이 차요", en: "It comes at rest, or on lying down" },
    { ko: "숨참이 되풀이되거나 열, 다리 부기가 생겨요", en: "It keeps coming back, or brings fever or swollen legs" },
  ],
  questionSet: {
    id: "shortness-of-breath",
    questions: [
      anyOf("danger", "숨이 차면서 이런 증상이 있나요?", "With the breathlessness, are there any of these?", [
        redFlag(
          "choking",
          "목에 무언가 걸려 숨을 못 쉬어요",
          "Something is stuck in the throat and blocks the breath",
          "choking-adult",
        ),
        sign.swollenAirway,
        sign.fightingForBreath,
        noisyBreathIn,
        sign.heartAttackSigns,
        sign.newConfusion,
        sign.shockSigns,
      ]),
      who,
      veryIllChildSigns,
      pregnancy,
      preEclampsiaSigns,
      anyOf("onset", "숨참이 이렇게 시작됐나요?", "Did it begin in any of these ways?", [
        breathlessAfterAllergen,
        suddenOneSidedPain,
        breathlessWithSwollenLeg,
        breathlessAfterLyingUp,
        breathlessAfterSmoke,
        redFlag(
          "injury",
          "가슴이나 목을 다친 뒤 숨이 차요",
          "Breathless after an injury to the chest or neck",
          "chest-or-belly-injury",
        ),
        ketoacidosisSigns,
      ]),
      anyOf("how-hard", "지금 숨쉬기가 이 정도인가요?", "Is the breathing this hard now?", [
        inhalerNotWorking,
        lowOxygen,
        cannotLieFlat,
        sign.coughedUpBlood,
        sign.sepsisSigns,
        breathlessAtRest,
        breathlessOnFewSteps,
      ]),
      onlyFor(
        ["child", "adult", "older"],
        anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these apply?", [
          redFlag(
            "black-stool",
            "숨이 차고, 짜장처럼 검은 변이나 피가 많이 섞인 변을 봤어요",
            "Breathless, with black, tarry stool or a lot of blood in the stool",
            "internal-bleeding",
          ),
          needsEr(
            "sudden",
            "까닭 없이 갑자기 숨이 차기 시작해 지금도 계속돼요",
            "Breathlessness that began suddenly for no reason and is still there",
            "breathing-trouble",
          ),
          chestInfectionInOldAge,
          racingPulse,
          needsEr(
            "fluid",
            "며칠 새 두 다리가 붓고 밤에 숨이 차서 깨요",
            "Both legs have swollen over days, and breathlessness breaks sleep",
            "breathing-trouble",
          ),
          needsEr(
            "pregnant",
            "임신 중이거나 출산 6주 안인데 숨참이 부쩍 심해졌어요",
            "Markedly more breathless in pregnancy, or within 6 weeks of birth",
            "pregnancy-warning",
          ),
          needsEr(
            "weak-muscles",
            "숨이 차면서 팔다리 힘이 점점 빠지거나 삼키기 어려워요",
            "Breathless, with growing limb weakness or trouble swallowing",
            "waiting-for-help",
          ),
        ]),
      ),
      ask("kind", "가장 가까운 것은 무엇인가요?", "Which is closest?", [
        lungDiseaseFlare,
        needsDoctor(
          "infection",
          "기침이나 열이 있고 움직이면 숨이 차요",
          "Short of breath on moving, with a cough or fever",
        ),
        breathlessOnWalking,
        needsDoctor(
          "unexplained",
          "숨참이 되풀이되거나 까닭을 모르겠어요",
          "Breathlessness that keeps coming back, or has no clear cause",
        ),
        answer(
          "blocked-nose",
          "코가 막혔을 뿐이고 입으로는 편하게 쉬어요",
          "Only a blocked nose; breathing by mouth is easy",
        ),
        answer(
          "passed",
          "심한 운동이나 긴장 뒤에 잠깐 그랬고 지금은 괜찮아요",
          "It followed hard exercise or a fright, and has fully passed",
        ),
      ]),
    ],
    erBranch: [worseningNow, phlegm, pulseNow, fitToTravel, longTermIllness],
  },
};
