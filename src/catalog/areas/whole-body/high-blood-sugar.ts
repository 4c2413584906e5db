import { answer, anyOf, ask, needsDoctor, needsEr, notSure, type SymptomEntry } from "../../authoring";
import { fitToTravel, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import {
  cannotKeepFluids,
  diabetesTreatment,
  ketoacidosisSigns,
  lastUrine,
  temperature,
  thirstAndUrination,
  thirstyChild,
} from "./blocks";

export const highBloodSugar: SymptomEntry = {
  id: "high-blood-sugar",
  name: { ko: "혈당이 높음", en: "High blood sugar" },
  synonyms: {
    ko: [
      "혈당이 높아요",
      "고혈당",
      "당 수치가 올랐어요",
      "당뇨",
      "혈당이 안 떨어져요",
      "물을 많이 마시고 소변을 자주 봐요",
      "케톤이 나와요",
      "혈당계에 HI가 떠요",
      "인슐린을 못 맞았어요",
      "입에서 과일 냄새가 나요",
    ],
    en: [
      "hyperglycaemia",
      "hyperglycemia",
      "glucose is high",
      "diabetes out of control",
      "always thirsty and peeing",
      "ketones",
      "DKA",
      "meter reads HI",
      "missed my insulin",
      "fruity breath",
    ],
  },
  departments: ["internalMedicine", "familyMedicine"],
  pharmacySuitable: false,
  firstAidId: "high-blood-sugar",
  relatedIds: ["dehydration", "frequent-urination", "low-blood-sugar"],
  seekCareIf: [
    {
      ko: "계속 토하거나, 숨이 깊고 빠르거나, 자꾸 처져요 (119)",
      en: "There is repeated vomiting, deep fast breathing or drowsiness (119)",
    },
    { ko: "케톤이 나오거나 메스껍고 배가 아파요", en: "Ketones appear, or there is nausea or belly pain" },
    { ko: "혈당이 계속 250 mg/dL 이상이에요", en: "Blood sugar stays at 250 mg/dL (13.9 mmol/L) or more" },
  ],
  questionSet: {
    id: "high-blood-sugar",
    questions: [
      anyOf("danger", "혈당이 높으면서 이런 증상이 있나요?", "With the high sugar, are there any of these?", [
        sign.unresponsive,
        sign.hadSeizure,
        ketoacidosisSigns,
        sign.newConfusion,
        sign.shockSigns,
        sign.heartAttackSigns,
        sign.strokeSigns,
      ]),
      who,
      anyOf(
        "ketones",
        "혈당이 높을 때 위험한 신호예요. 해당하는 것이 있나요?",
        "These matter when sugar is high. Do any apply?",
        [
          sign.sepsisSigns,
          needsEr(
            "ketones",
            "케톤이 소변에서 2+ 이상이거나 혈액에서 1.5 mmol/L 이상이에요",
            "Ketones are moderate (2+) or more in urine, or 1.5 mmol/L or more in blood",
          ),
          needsEr("fruity", "숨에서 과일 냄새가 나요", "The breath smells fruity"),
          needsEr(
            "nausea",
            "혈당이 250 mg/dL 이상이고 메스껍거나 토하거나 배가 아파요",
            "Sugar of 250 mg/dL (13.9 mmol/L) or more, with nausea, vomiting or belly pain",
          ),
          needsEr(
            "type-one",
            "1형 당뇨인데 인슐린을 못 맞았거나, 더 맞아도 혈당이 안 내려가요",
            "Type 1 diabetes, and insulin was missed or extra insulin is not bringing it down",
          ),
          needsEr(
            "unwell-on-treatment",
            "1형 당뇨이거나 당을 소변으로 빼는 약을 먹는데, 메스껍거나 배가 아파요",
            "Nausea or belly pain, with type 1 diabetes or on a tablet that passes sugar into the urine",
          ),
          cannotKeepFluids,
        ],
      ),
      ask("reading", "지금 혈당이 얼마인가요?", "What is the blood sugar now?", [
        needsEr(
          "extreme",
          "혈당이 400 mg/dL 이상이거나 혈당계에 HI가 떠요",
          "Blood sugar of 400 mg/dL (22.2 mmol/L) or more, or the meter reads HI",
        ),
        needsDoctor("high", "혈당이 250~399 mg/dL예요", "Blood sugar of 250–399 mg/dL (13.9–22.1 mmol/L)"),
        answer("lower", "250 mg/dL보다 낮아요", "Under 250 mg/dL (13.9 mmol/L)"),
        notSure(needsDoctor("unknown", "혈당을 재서 확인해야 해요", "The blood sugar needs to be measured")),
      ]),
      anyOf("setting", "이런 경우에 해당하나요?", "Do any of these apply?", [
        thirstyChild,
        needsEr(
          "pregnant",
          "임신 중인데 혈당이 200 mg/dL 이상이고 몸이 안 좋아요",
          "Pregnant and unwell, with sugar of 200 mg/dL (11.1 mmol/L) or more",
        ),
        needsEr(
          "foot",
          "발 상처가 검게 변하거나, 열이 나며 붉게 번져요",
          "A foot sore is turning black, or spreading red with a fever",
          "waiting-for-help",
        ),
        needsDoctor(
          "infection",
          "혈당이 높고 열이 나거나 낫지 않는 상처가 있어요",
          "High sugar with a fever, or a sore that will not heal",
        ),
        thirstAndUrination,
        needsDoctor(
          "often-high",
          "혈당이 며칠째 목표보다 높거나, 당뇨 진단 없이 높게 나왔어요",
          "Above target for days, or high with no diagnosis of diabetes",
        ),
        needsDoctor(
          "no-medicine",
          "당뇨약이 떨어졌거나 스테로이드를 새로 먹어요",
          "Diabetes medicine has run out, or a steroid has been started",
        ),
      ]),
    ],
    erBranch: [worseningNow, lastUrine, fitToTravel, diabetesTreatment, temperature],
  },
};
