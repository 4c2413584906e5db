import { anyOf, ask, needsDoctor, needsEr, no, notSure, onlyFor, redFlag, type SymptomEntry } from "../../authoring";
import { bloodThinners, fitToTravel, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { AGE, whoAmong } from "../../blocks/who";
import {
  bleedingNow,
  floodingBleed,
  lastPeriod,
  pelvicPainWithFever,
  suddenOneSidedPain,
  toxicShockSigns,
} from "./blocks";

export const vaginalBleeding: SymptomEntry = {
  id: "vaginal-bleeding",
  name: { ko: "하혈·생리 과다", en: "Unusual vaginal bleeding" },
  synonyms: {
    ko: [
      "하혈해요",
      "부정 출혈",
      "생리가 아닌데 피가 나요",
      "생리량이 너무 많아요",
      "생리가 안 멈춰요",
      "질 출혈",
      "관계 후 출혈",
      "폐경 후 출혈",
      "덩어리 피가 나와요",
    ],
    en: [
      "heavy period",
      "spotting",
      "bleeding between periods",
      "period will not stop",
      "bleeding after sex",
      "bleeding after menopause",
      "menorrhagia",
      "soaking through pads",
      "passing clots with my period",
    ],
  },
  departments: ["obstetricsGynaecology"],
  pharmacySuitable: false,
  firstAidId: "vaginal-bleeding",
  relatedIds: ["pregnancy-bleeding-or-pain", "irregular-period", "pelvic-pain"],
  seekCareIf: [
    {
      ko: "임신 중이거나, 한 시간에 생리대 2장을 적시거나, 쓰러질 것 같아요 (119)",
      en: "Two pads soak through in an hour, there is faintness, or it happens in pregnancy (119)",
    },
    { ko: "임신일 수 있거나 배가 아프거나 열이 나요", en: "Pregnancy is possible, or there is belly pain or fever" },
    { ko: "출혈이 7일 넘게 가거나 되풀이돼요", en: "Bleeding lasts over 7 days, or comes back" },
  ],
  sensitive: true,
  questionSet: {
    id: "vaginal-bleeding",
    questions: [
      anyOf("danger", "출혈과 함께 이런 증상이 있나요?", "With the bleeding, are there any of these?", [
        sign.shockSigns,
        floodingBleed,
        sign.suddenSevereBellyPain,
        toxicShockSigns,
      ]),
      whoAmong(AGE.child, AGE.adult, AGE.older),
      onlyFor(
        ["child", "adult"],
        ask("pregnant", "임신 중이거나 최근에 출산했나요?", "Pregnant, or recently given birth?", [
          redFlag(
            "late",
            "임신 20주 이후에 피가 나요",
            "Bleeding at 20 weeks of pregnancy or more",
            "pregnancy-warning",
          ),
          redFlag(
            "early-with-pain",
            "임신 중이거나 임신일 수 있는데, 피가 나면서 배가 아프거나 어지러워요",
            "Bleeding with belly pain or faintness, when pregnant or possibly pregnant",
            "pregnancy-warning",
          ),
          redFlag(
            "early",
            "임신 20주 전에 통증 없이 피가 나요",
            "Painless bleeding before 20 weeks of pregnancy",
            "pregnancy-warning",
          ),
          needsDoctor(
            "after-birth",
            "출산이나 유산 뒤 6주 안에 평소와 다른 출혈이 있어요",
            "Unusual bleeding within 6 weeks of a birth or miscarriage",
            "after-birth",
          ),
          no,
          notSure(
            needsDoctor(
              "unsure",
              "출혈이 있어 임신인지 확인이 필요해요",
              "With this bleeding, pregnancy needs to be ruled out",
            ),
          ),
        ]),
      ),
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        needsEr(
          "hourly",
          "생리대가 한 시간마다 흠뻑 젖거나 달걀만 한 핏덩이가 나와요",
          "A pad soaks through every hour, or there are egg-sized clots",
        ),
        needsEr(
          "anaemic",
          "피가 나면서 일어서면 어지럽거나 숨이 차요",
          "Bleeding with dizziness on standing or breathlessness",
        ),
        suddenOneSidedPain,
        pelvicPainWithFever,
        needsEr("injury", "다친 뒤 질에서 피가 나요", "Vaginal bleeding after an injury", "waiting-for-help"),
        needsEr(
          "assault",
          "원치 않는 성적 접촉 뒤에 피가 나요",
          "Bleeding after unwanted sexual contact",
          "after-assault",
        ),
      ]),
      anyOf("pattern", "출혈이 이런 양상인가요?", "Does the bleeding follow any of these patterns?", [
        needsDoctor(
          "out-of-age",
          "폐경한 뒤이거나 만 9세가 안 됐는데 피가 나요",
          "Bleeding after menopause, or before age 9",
        ),
        needsDoctor(
          "heavy",
          "생리대를 2시간마다 갈거나 출혈이 7일 넘게 가요",
          "A pad is soaked every 2 hours, or bleeding lasts over 7 days",
        ),
        needsDoctor(
          "recurring",
          "생리 사이나 성관계 뒤에 자꾸 피가 나요",
          "Repeated bleeding between periods or after sex",
        ),
        needsDoctor(
          "infection",
          "아랫배 통증이나 냄새나는 분비물이 함께 있어요",
          "There is also low belly pain or a foul-smelling discharge",
        ),
        needsDoctor(
          "clotting",
          "피를 묽게 하는 약을 먹거나 멍이 쉽게 들어요",
          "Taking a blood thinner, or bruising easily",
        ),
      ]),
      onlyFor(
        ["older"],
        ask("how-often", "피가 몇 번 비쳤나요?", "How many times has there been blood?", [
          needsDoctor(
            "repeated",
            "65세 이후에 질 출혈이 여러 번 있었어요",
            "Vaginal bleeding more than once after age 65",
          ),
          needsDoctor("once", "65세 이후에 질 출혈이 한 번 있었어요", "Vaginal bleeding once after age 65"),
        ]),
      ),
    ],
    erBranch: [worseningNow, bleedingNow, fitToTravel, lastPeriod, bloodThinners],
  },
};
