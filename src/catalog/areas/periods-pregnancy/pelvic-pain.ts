import { anyOf, needsDoctor, needsEr, type SymptomEntry } from "../../authoring";
import { fitToTravel, worseningNow } from "../../blocks/followUps";
import { pregnancyFromTeens } from "../../blocks/pregnancy";
import * as sign from "../../blocks/signs";
import { AGE, whoAmong } from "../../blocks/who";
import { bladderBlocked, ectopicSigns, latePregnancyBellySigns, lowerRightPain } from "../belly/blocks";
import { feverOnChemotherapy } from "../whole-body/blocks";
import {
  bleedingNow,
  floodingBleed,
  gynaecologicalHistory,
  lastPeriod,
  pelvicPainWithFever,
  suddenOneSidedPain,
} from "./blocks";

export const pelvicPain: SymptomEntry = {
  id: "pelvic-pain",
  name: { ko: "골반·아랫배 통증(여성)", en: "Pelvic pain" },
  synonyms: {
    ko: [
      "골반통",
      "자궁이 아파요",
      "난소 쪽이 아파요",
      "배란통",
      "생리도 아닌데 아랫배가 아파요",
      "골반염",
      "아랫배가 묵직해요",
      "관계할 때 아파요",
      "난소 물혹",
    ],
    en: [
      "ovary pain",
      "womb pain",
      "ovulation pain",
      "cramps but no period",
      "ovarian cyst",
      "pain during sex",
      "pelvic inflammatory disease",
      "pressure in the pelvis",
      "low belly pain in a woman",
    ],
  },
  departments: ["obstetricsGynaecology"],
  pharmacySuitable: false,
  firstAidId: "belly-pain",
  relatedIds: ["menstrual-cramps", "abdominal-pain", "vaginal-discharge"],
  seekCareIf: [
    {
      ko: "갑자기 몹시 아프거나 쓰러질 것 같아요 (119)",
      en: "The pain turns sudden and strong, or there is faintness (119)",
    },
    { ko: "열, 구토, 하혈이 생기거나 생리가 늦어요", en: "There is fever, vomiting, bleeding or a late period" },
    { ko: "이틀 넘게 계속돼요", en: "It lasts over 2 days" },
  ],
  sensitive: true,
  questionSet: {
    id: "pelvic-pain",
    questions: [
      anyOf("danger", "골반 통증과 함께 이런 증상이 있나요?", "With the pelvic pain, are there any of these?", [
        sign.shockSigns,
        sign.suddenSevereBellyPain,
        floodingBleed,
        sign.sepsisSigns,
        feverOnChemotherapy,
      ]),
      whoAmong(AGE.child, AGE.adult, AGE.older),
      pregnancyFromTeens,
      ectopicSigns,
      latePregnancyBellySigns,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        suddenOneSidedPain,
        lowerRightPain,
        pelvicPainWithFever,
        bladderBlocked,
        needsEr(
          "fertility",
          "난임 시술 뒤에 배가 빠르게 부풀거나 숨이 차요",
          "A fast-swelling belly or breathlessness after fertility treatment",
          "waiting-for-help",
        ),
      ]),
      anyOf("also", "이런 증상도 함께 있나요?", "Does it come with any of these?", [
        needsDoctor(
          "pregnant",
          "임신 중이거나 임신일 수 있거나 출산 직후예요",
          "Pregnant, possibly pregnant or just after a birth",
        ),
        needsDoctor("infection", "열이 나거나 평소와 다른 분비물이 나와요", "Fever, or an unusual discharge"),
        needsDoctor(
          "bleeding",
          "생리가 아닌데 피가 나거나 성관계할 때 아파요",
          "Bleeding outside a period, or pain during sex",
        ),
        needsDoctor("urine", "소변 볼 때 아프거나 소변이 잦아요", "Painful or frequent urination", "urinary-trouble"),
        needsDoctor(
          "swelling",
          "배가 늘 불러 있거나 덩어리가 만져져요",
          "Constant bloating, or a lump that can be felt",
        ),
        needsDoctor("menopause", "폐경한 뒤에 새로 생긴 통증이에요", "New pelvic pain after menopause"),
        needsDoctor(
          "lasting",
          "골반 통증이 이틀 넘게 가거나 자꾸 되풀이돼요",
          "Pelvic pain for over 2 days, or it keeps coming back",
        ),
      ]),
    ],
    erBranch: [worseningNow, bleedingNow, fitToTravel, lastPeriod, gynaecologicalHistory],
  },
};
