import { answer, anyOf, ask, needsDoctor, needsEr, notSure, redFlag, weighs, type SymptomEntry } from "../../authoring";
import { bloodThinners, fitToTravel, medicineTried, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { AGE, whoAmong } from "../../blocks/who";
import { chestPainAfterVomiting } from "../chest/blocks";
import { alcoholWithdrawal } from "../mind/blocks";
import { blackStool, cannotKeepFluids, ketoacidosisSigns, lastUrine, lowSugarNotLifting, yellowEyes } from "./blocks";

const lastDrink = ask("last-drink", "마지막으로 술을 마신 때가 언제인가요?", "When was the last alcoholic drink?", [
  answer("hours", "12시간 이내", "In the last 12 hours"),
  answer("day", "12~24시간 전", "12 to 24 hours ago"),
  answer("longer", "하루보다 전", "Over a day ago"),
  notSure(),
]);

export const hangover: SymptomEntry = {
  id: "hangover",
  name: { ko: "숙취", en: "Hangover" },
  synonyms: {
    ko: [
      "술병이 났어요",
      "술이 안 깨요",
      "과음했어요",
      "술 마신 다음 날 머리가 아파요",
      "술 먹고 속이 안 좋아요",
      "해장이 필요해요",
      "숙취가 심해요",
      "회식 다음 날 울렁거려요",
    ],
    en: [
      "hungover",
      "drank too much last night",
      "morning after drinking",
      "headache after drinking",
      "sick after a night out",
      "queasy after alcohol",
      "rough after drinking",
      "sore head from booze",
    ],
  },
  departments: ["internalMedicine", "familyMedicine"],
  pharmacySuitable: true,
  firstAidId: "hangover",
  relatedIds: ["alcohol-poisoning", "nausea-vomiting", "headache"],
  seekCareIf: [
    {
      ko: "깨우기 어렵거나, 피를 토하거나, 가슴이 아파요 (119)",
      en: "The person is hard to wake, vomits blood or has chest pain (119)",
    },
    {
      ko: "윗배가 심하게 아프거나 물도 못 마셔요",
      en: "There is bad upper belly pain, or even water will not stay down",
    },
    { ko: "하루가 지나도 낫지 않아요", en: "It is no better after a day" },
  ],
  questionSet: {
    id: "hangover",
    questions: [
      anyOf("danger", "술을 마신 뒤 이런 증상이 있나요?", "After the drinking, are there any of these?", [
        redFlag(
          "poisoned",
          "깨우기 어렵거나 숨이 느리고 불규칙해요",
          "Hard to wake, or breathing slowly or unevenly",
          "alcohol-poisoning",
        ),
        sign.hadSeizure,
        sign.newConfusion,
        sign.vomitedBlood,
        sign.heartAttackSigns,
        sign.strokeSigns,
        sign.thunderclapHeadache,
      ]),
      whoAmong(AGE.child, AGE.adult, AGE.older),
      anyOf("body", "이런 경우에 해당하나요?", "Do any of these apply?", [
        sign.suddenSevereBellyPain,
        chestPainAfterVomiting,
        ketoacidosisSigns,
        redFlag(
          "mixed",
          "술과 함께 수면제나 진통제를 많이 먹었어요",
          "A lot of sleeping pills or painkillers were taken with the alcohol",
          "poisoning",
        ),
        redFlag(
          "sight",
          "술을 마신 뒤 눈앞이 뿌옇거나 잘 안 보여요",
          "Sight has turned misty or dim since drinking",
          "poisoning",
        ),
        redFlag(
          "young-child",
          "12세 이하 어린이가 술을 마시고 취했어요",
          "A child of 12 or under is drunk",
          "alcohol-poisoning",
        ),
        lowSugarNotLifting,
      ]),
      anyOf("urgent", "지금 이런 상태인가요?", "Is any of this true now?", [
        needsEr(
          "head",
          "취한 동안 머리를 부딪쳤거나 부딪친 흔적이 있어요",
          "Hit the head while drunk, or has marks of it",
          "head-injury",
        ),
        needsEr(
          "upper-belly",
          "윗배가 계속 심하게 아프고 등으로 뻗쳐요",
          "Constant, bad upper belly pain going through to the back",
          "waiting-for-help",
        ),
        needsEr(
          "heartbeat",
          "심장이 30분 넘게 매우 빠르거나 불규칙하게 뛰어요",
          "A very fast or uneven heartbeat for over 30 minutes",
          "waiting-for-help",
        ),
        needsEr("spiked", "누군가 술에 약을 탄 것 같아요", "The drink may have been spiked", "after-assault"),
        blackStool,
        cannotKeepFluids,
        alcoholWithdrawal,
      ]),
      anyOf("course", "숙취가 이런가요?", "Is the hangover like any of these?", [
        yellowEyes,
        needsDoctor(
          "lasting",
          "마지막 술을 마신 지 하루가 넘었는데 낫지 않아요",
          "No better over 24 hours after the last drink",
        ),
        needsDoctor(
          "dependence",
          "아침에 술을 마셔야 견디거나 술을 줄일 수 없어요",
          "Needing a morning drink, or unable to cut down",
        ),
        weighs(
          10,
          "needs-relief",
          "두통이나 속 쓰림을 덜어 줄 약이 필요해요",
          "Something is needed for the headache or upset stomach",
        ),
      ]),
    ],
    erBranch: [worseningNow, lastUrine, fitToTravel, bloodThinners, lastDrink],
    doctorBranch: [lastDrink, medicineTried],
  },
};
