import { anyOf, needsDoctor, onlyFor, weighs, type SymptomEntry } from "../../authoring";
import { fitToTravel, medicineTried, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import {
  betterThenWorse,
  breathlessAtRest,
  breathlessOnWalking,
  chestInfectionInOldAge,
  crushingPainBetweenCoughs,
  inhalerNotWorking,
  lowOxygen,
  lungDiseaseFlare,
  noisyBreathIn,
  phlegm,
} from "../chest/blocks";
import {
  barkingCough,
  childEarSigns,
  driedOutChild,
  drinkingLess,
  feverLateInCold,
  highFeverUnderSixMonths,
  veryIllChildSigns,
  whoopingCough,
} from "../children/blocks";
import {
  cannotKeepFluids,
  feverAfterOutdoors,
  feverAfterTravel,
  feverOnChemotherapy,
  feverOverThreeDays,
  feverWhenVulnerable,
  feverWithBadThroat,
  longTermIllness,
  suddenFluSigns,
  temperature,
} from "./blocks";

export const commonCold: SymptomEntry = {
  id: "common-cold",
  name: { ko: "감기", en: "Cold or flu" },
  synonyms: {
    ko: [
      "감기 기운",
      "감기에 걸렸어요",
      "콧물 나고 목이 칼칼해요",
      "독감",
      "코로나",
      "몸살감기",
      "초기 감기",
      "고뿔",
      "인플루엔자",
      "상기도 감염",
    ],
    en: [
      "common cold",
      "caught a cold",
      "head cold",
      "the sniffles",
      "flu",
      "influenza",
      "covid",
      "runny nose and scratchy throat",
      "coming down with something",
      "upper respiratory infection",
    ],
  },
  departments: ["internalMedicine", "ent", "familyMedicine"],
  pharmacySuitable: true,
  firstAidId: "cold",
  relatedIds: ["cough", "sore-throat", "runny-stuffy-nose"],
  seekCareIf: [
    {
      ko: "숨이 차서 말하기 어렵거나 정신이 흐려져요 (119)",
      en: "Breathing makes it hard to talk, or there is confusion (119)",
    },
    {
      ko: "열이 3일 넘게 나거나, 낫다가 다시 심해져요",
      en: "Fever lasts over 3 days, or it gets better and then worse",
    },
    {
      ko: "10일이 지나도 낫지 않거나 귀, 얼굴이 많이 아파요",
      en: "It is no better after 10 days, or an ear or the face hurts badly",
    },
  ],
  questionSet: {
    id: "common-cold",
    questions: [
      anyOf("danger", "감기 증상과 함께 이런 증상이 있나요?", "With the cold, are there any of these?", [
        sign.hadSeizure,
        sign.fightingForBreath,
        sign.droolingMuffledVoice,
        crushingPainBetweenCoughs,
        sign.sepsisSigns,
        sign.feverWithStiffNeck,
        sign.nonFadingRash,
      ]),
      who,
      veryIllChildSigns,
      onlyFor(
        ["infant", "child"],
        anyOf(
          "child-sound",
          "아이의 기침이나 숨소리가 이런가요?",
          "Does the child's cough or breathing sound like any of these?",
          [noisyBreathIn, barkingCough, whoopingCough],
        ),
      ),
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these apply?", [
        feverOnChemotherapy,
        inhalerNotWorking,
        lowOxygen,
        breathlessAtRest,
        chestInfectionInOldAge,
        feverAfterTravel,
        cannotKeepFluids,
      ]),
      onlyFor(
        ["infant", "child"],
        anyOf("child-signs", "아이에게 이런 증상도 있나요?", "Does the child also have any of these?", [
          driedOutChild,
          highFeverUnderSixMonths,
          feverOverThreeDays,
          feverLateInCold,
          suddenFluSigns,
          drinkingLess,
          childEarSigns,
        ]),
      ),
      onlyFor(
        ["adult", "older"],
        anyOf("fever", "열이 난다면, 이런 경우인가요?", "If there is a fever, does any of these describe it?", [
          feverAfterOutdoors,
          feverOverThreeDays,
          suddenFluSigns,
          feverWhenVulnerable,
        ]),
      ),
      anyOf("course", "감기가 이렇게 진행되고 있나요?", "Is the cold going any of these ways?", [
        breathlessOnWalking,
        lungDiseaseFlare,
        feverWithBadThroat,
        needsDoctor(
          "ear-or-face",
          "한쪽 귀나 한쪽 뺨, 윗니가 계속 아파요",
          "Constant pain in one ear, or in one cheek or the upper teeth",
        ),
        betterThenWorse,
        needsDoctor(
          "lasting",
          "코 증상이 10일 넘게 전혀 낫지 않거나 기침이 3주 넘게 가요",
          "The nose is no better at all after 10 days, or the cough has lasted over 3 weeks",
        ),
        weighs(
          10,
          "needs-relief",
          "콧물, 기침, 목 아픔을 덜어 줄 약이 필요해요",
          "Something is needed to ease the nose, cough or throat",
        ),
      ]),
    ],
    erBranch: [worseningNow, phlegm, temperature, fitToTravel, longTermIllness],
    doctorBranch: [temperature, medicineTried],
  },
};
