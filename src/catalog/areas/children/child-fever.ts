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
  yes,
  type SymptomEntry,
} from "../../authoring";
import { fitToTravel, medicineTried } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { UNDER_18 } from "../../patient";
import {
  feverAfterOutdoors,
  feverAfterTravel,
  feverOnChemotherapy,
  feverWithBadThroat,
  feverWithHeadacheAndGlare,
  feverWithSkinChange,
  feverWithUrinePain,
  heatStrokeSigns,
  lastUrine,
  needsFeverMedicine,
  suddenFluSigns,
  temperature,
} from "../whole-body/blocks";
import {
  alertness,
  childBreathing,
  childEarSigns,
  driedOutChild,
  drinkingLess,
  feverAndWillNotWalk,
  feverLateInCold,
  highFeverUnderSixMonths,
  longFeverWithRedEyes,
  lowerRightBellyPain,
  rashFromWristsAndAnkles,
  whichChild,
} from "./blocks";

const youngBabyFever = redFlag(
  "fever",
  "생후 3개월 미만 아기가 열이 났거나 났을 수 있어요",
  "A baby under 3 months has had, or may have had, a fever",
  "very-ill-baby",
);

const earlierFever = onlyFor(
  ["under3Months"],
  ask(
    "earlier-fever",
    "지금은 내렸더라도 24시간 안에 38 °C 이상이었나요?",
    "Even if it is down now, was it 38 °C (100.4 °F) or more in the last 24 hours?",
    [yes(youngBabyFever), no, notSure(youngBabyFever)],
  ),
);

const urgent = onlyFor(
  UNDER_18,
  anyOf("child-urgent", "열과 함께 아이에게 이런 증상이 있나요?", "With the fever, does the child have any of these?", [
    sign.newConfusion,
    sign.droolingMuffledVoice,
    feverOnChemotherapy,
    feverWithHeadacheAndGlare,
    needsEr(
      "fast-breathing",
      "열이 내렸을 때도 숨을 헐떡이며 매우 빨리 쉬어요",
      "Panting or breathing very fast, even when the fever is down",
      "breathing-trouble",
    ),
    driedOutChild,
    lowerRightBellyPain,
  ]),
);

const setting = onlyFor(
  UNDER_18,
  anyOf("child-setting", "아이의 열이 이런 경우인가요?", "Do any of these describe the child's fever?", [
    heatStrokeSigns,
    needsEr("very-high", "체온이 40.5 °C 이상이에요", "A temperature of 40.5 °C (105 °F) or more", "waiting-for-help"),
    feverAfterOutdoors,
    rashFromWristsAndAnkles,
    feverAfterTravel,
    longFeverWithRedEyes,
    feverAndWillNotWalk,
  ]),
);

const course = onlyFor(
  ["infant", "child"],
  anyOf("child-course", "열의 높이나 기간이 이런가요?", "Is the fever this high, or this long?", [
    highFeverUnderSixMonths,
    needsDoctor("high", "체온이 40 °C까지 올랐어요", "The temperature has reached 40 °C (104 °F)", "child-fever"),
    needsDoctor(
      "lasting",
      "열이 3일 넘게 나요 (두 돌 전이면 2일 넘게)",
      "Fever for over 3 days (over 2 days if under 2 years old)",
      "child-fever",
    ),
    needsDoctor(
      "no-cause",
      "두 돌 전인데 감기 증상 없이 열만 하루 넘게 나요",
      "Under 2 years old, with fever for over a day and no sign of a cold",
      "child-fever",
    ),
    feverLateInCold,
    suddenFluSigns,
    needsDoctor(
      "long-term-illness",
      "열이 나는 아이에게 심장, 폐, 콩팥 질환이나 당뇨가 있어요",
      "Fever in a child with heart, lung or kidney disease, or diabetes",
      "child-fever",
    ),
  ]),
);

const source = onlyFor(
  ["infant", "child"],
  anyOf("child-source", "아이에게 이런 증상도 있나요?", "Does the child also have any of these?", [
    drinkingLess,
    childEarSigns,
    feverWithBadThroat,
    feverWithUrinePain,
    needsDoctor(
      "chest",
      "열과 함께 가래 기침이 심해지거나 쌕쌕거려요",
      "Fever with a worsening wet cough, or with wheezing",
    ),
    feverWithSkinChange,
    needsDoctor(
      "not-perking-up",
      "열이 내려도 놀지 않고 계속 보채요",
      "Still irritable and not playing when the fever is down",
    ),
  ]),
);

const comfort = onlyFor(
  ["infant", "child"],
  ask("child-comfort", "아이가 열 때문에 힘들어하나요?", "Is the fever bothering the child?", [
    { ...needsFeverMedicine, id: "uncomfortable" },
    answer("content", "잘 마시고 그런대로 놀아요", "Drinking well and playing at times"),
  ]),
);

/** Also asked from "fever", so a child gets the same answer wherever the parent starts. */
export const childFeverQuestions = [earlierFever, urgent, setting, course, source, comfort];

export const childFever: SymptomEntry = {
  id: "child-fever",
  name: { ko: "아이 열", en: "Fever in a child" },
  synonyms: {
    ko: [
      "아이가 열이 나요",
      "아기 열",
      "애가 불덩이예요",
      "아이 몸이 뜨거워요",
      "소아 발열",
      "아기 고열",
      "아이 열이 안 떨어져요",
      "접종열",
      "신생아 열",
      "아이 열감기",
    ],
    en: [
      "my child has a fever",
      "baby has a temperature",
      "toddler fever",
      "kid is burning up",
      "baby feels hot",
      "infant fever",
      "feverish child",
      "fever after baby vaccines",
      "newborn fever",
    ],
  },
  departments: ["paediatrics", "familyMedicine"],
  pharmacySuitable: true,
  firstAidId: "child-fever",
  relatedIds: ["child-cough", "child-rash", "seizure"],
  seekCareIf: [
    {
      ko: "축 늘어지거나, 경련하거나, 눌러도 안 사라지는 반점이 생겨요 (119)",
      en: "The child goes floppy, has a fit, or gets spots that do not fade when pressed (119)",
    },
    {
      ko: "생후 3개월 미만인데 38 °C 이상이거나, 숨쉬기 힘들어해요 (119)",
      en: "A baby under 3 months reaches 38 °C (100.4 °F), or breathing is hard work (119)",
    },
    { ko: "잘 못 마시거나 8시간 넘게 소변이 없어요", en: "The child drinks little, or passes no urine for 8 hours" },
    {
      ko: "열이 3일 넘게(두 돌 전이면 2일 넘게) 나요",
      en: "The fever lasts over 3 days (over 2 days if under 2 years old)",
    },
  ],
  questionSet: {
    id: "child-fever",
    questions: [
      anyOf("danger", "열이 나는 아이에게 이런 모습이 있나요?", "Does the feverish child have any of these?", [
        sign.hadSeizure,
        sign.floppyChild,
        sign.childWorkingToBreathe,
        sign.paleOrBlueChild,
        sign.nonFadingRash,
        sign.feverWithStiffNeck,
        sign.abnormalCryOrFontanelle,
      ]),
      whichChild,
      ...childFeverQuestions,
    ],
    erBranch: [alertness, childBreathing, temperature, lastUrine, fitToTravel],
    doctorBranch: [temperature, medicineTried],
  },
};
