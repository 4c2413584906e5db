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
import { fitToTravel, worseningNow } from "../../blocks/followUps";
import { preEclampsiaSigns, pregnancy } from "../../blocks/pregnancy";
import * as sign from "../../blocks/signs";
import { AGE, whoAmong } from "../../blocks/who";
import { cannotLieFlat, tearingPain } from "../chest/blocks";
import { strokeCheck, suddenLossOfBalance } from "../head/blocks";
import { afterNewMedicine, dailyMedicines, longTermIllness } from "./blocks";

export const highBloodPressure: SymptomEntry = {
  id: "high-blood-pressure",
  name: { ko: "혈압이 높음", en: "High blood pressure" },
  synonyms: {
    ko: [
      "혈압이 높아요",
      "고혈압",
      "혈압이 올랐어요",
      "혈압이 안 떨어져요",
      "혈압이 180이 넘어요",
      "혈압약을 못 먹었어요",
      "혈압이 치솟아요",
      "혈압 수치가 높게 나와요",
    ],
    en: [
      "hypertension",
      "BP is high",
      "blood pressure spike",
      "high reading on the cuff",
      "blood pressure over 180",
      "missed my blood pressure pills",
      "raised blood pressure",
      "blood pressure will not come down",
    ],
  },
  departments: ["internalMedicine", "familyMedicine"],
  pharmacySuitable: false,
  firstAidId: "high-blood-pressure",
  relatedIds: ["headache", "chest-pain", "dizziness"],
  seekCareIf: [
    {
      ko: "가슴 통증, 숨참, 마비, 어눌한 말, 극심한 두통이 생겨요 (119)",
      en: "There is chest pain, breathlessness, weakness, slurred speech or a sudden bad headache (119)",
    },
    { ko: "쉬고 다시 재도 180/120 이상이에요", en: "It is still 180/120 or more after rest" },
    {
      ko: "일주일 동안 집에서 잰 혈압이 계속 135/85 이상이에요",
      en: "Home readings stay at 135/85 or more for a week",
    },
  ],
  questionSet: {
    id: "high-blood-pressure",
    questions: [
      anyOf("danger", "혈압이 높으면서 이런 증상이 있나요?", "With the high reading, are there any of these?", [
        sign.strokeSigns,
        sign.heartAttackSigns,
        sign.thunderclapHeadache,
        sign.fightingForBreath,
        sign.newConfusion,
        sign.hadSeizure,
        tearingPain,
      ]),
      whoAmong(AGE.child, AGE.adult, AGE.older),
      pregnancy,
      preEclampsiaSigns,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these apply?", [
        sign.suddenSightLoss,
        suddenLossOfBalance,
        cannotLieFlat,
        redFlag(
          "head-signs",
          "180/120 이상이고 머리가 심하게 아프거나, 토하거나, 눈앞이 흐려요",
          "180/120 or more, with a bad headache, vomiting or blurred vision",
          "waiting-for-help",
        ),
        redFlag(
          "body-signs",
          "180/120 이상이고 가슴이 아프거나, 숨이 차거나, 소변이 줄거나 붉어요",
          "180/120 or more, with chest pain, breathlessness, or scant or bloody urine",
          "waiting-for-help",
        ),
        needsEr(
          "stimulant",
          "각성제나 마약류를 쓴 뒤 혈압이 치솟았어요",
          "Blood pressure has shot up after a stimulant or street drug",
          "poisoning",
        ),
      ]),
      onlyFor(
        ["latePregnancy", "afterBirth"],
        ask("pregnancy-reading", "혈압이 140/90 이상인가요?", "Is the reading 140/90 or more?", [
          redFlag(
            "severe",
            "임신 중이거나 출산 뒤인데 160/110 이상이에요",
            "As high as 160/110 or more, in pregnancy or after birth",
            "pregnancy-warning",
          ),
          yes(
            needsEr(
              "high",
              "임신 중이거나 출산 뒤인데 혈압이 140/90 이상이에요",
              "140/90 or more, in pregnancy or after birth",
              "pregnancy-warning",
            ),
          ),
          no,
          notSure(
            needsDoctor(
              "unknown",
              "임신 중이거나 출산 뒤라 혈압을 확인해야 해요",
              "Blood pressure needs checking, in pregnancy or after birth",
            ),
          ),
        ]),
      ),
      ask(
        "reading",
        "5분 동안 앉아 쉰 뒤 다시 재면 얼마인가요? 둘 중 높은 쪽 기준이에요.",
        "What is it after 5 minutes of sitting quietly? Either number counts.",
        [
          needsEr(
            "extreme",
            "쉬고 다시 재도 220/130 이상이에요",
            "Still 220/130 or more after rest",
            "waiting-for-help",
          ),
          needsDoctor("high", "쉬고 다시 재도 160/100 이상이에요", "Still 160/100 or more after rest"),
          needsDoctor("often-raised", "여러 날 재도 140/90 이상이에요", "140/90 or more on several different days"),
          answer("once-raised", "오늘만 140/90에서 159/99 사이예요", "Between 140/90 and 159/99, today only"),
          answer("settled", "140/90 아래로 내려왔어요", "It has come down below 140/90"),
          notSure(
            needsDoctor("unknown", "혈압을 다시 재서 확인해야 해요", "The blood pressure needs to be measured again"),
          ),
        ],
      ),
      anyOf("treatment", "이런 점도 있나요?", "Is any of this true as well?", [
        needsDoctor(
          "no-medicine",
          "혈압약이 떨어졌거나 부작용 때문에 못 먹어요",
          "Blood pressure medicine has run out, or side effects prevent taking it",
        ),
        needsDoctor(
          "higher-risk",
          "임신 중이거나 콩팥병, 심장병이 있는데 혈압이 평소보다 높아요",
          "Higher than usual in pregnancy, or with kidney or heart disease",
        ),
        needsDoctor(
          "spells",
          "두통, 땀, 두근거림과 함께 혈압이 치솟곤 해요",
          "It surges in spells, with headache, sweating and a pounding heart",
        ),
        afterNewMedicine,
      ]),
    ],
    erBranch: [strokeCheck, worseningNow, fitToTravel, dailyMedicines, longTermIllness],
  },
};
