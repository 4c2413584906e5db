import { answer, anyOf, ask, needsDoctor, notSure, redFlag, type SymptomEntry } from "../../authoring";
import * as sign from "../../blocks/signs";
import { fewerMovements } from "../belly/blocks";
import { hardPainfulWomb, watersBroken, whoCanBePregnant } from "./blocks";

export const laborSigns: SymptomEntry = {
  id: "labor-signs",
  name: { ko: "진통·양수 터짐", en: "Signs of labour" },
  synonyms: {
    ko: [
      "진통이 와요",
      "양수가 터졌어요",
      "아기가 나올 것 같아요",
      "이슬이 비쳤어요",
      "배가 규칙적으로 뭉쳐요",
      "가진통",
      "조기 진통",
      "자궁 수축",
      "양수가 새는 것 같아요",
    ],
    en: [
      "in labor",
      "contractions",
      "water broke",
      "waters have broken",
      "baby is coming",
      "bloody show",
      "mucus plug",
      "Braxton Hicks",
      "preterm labour",
      "urge to push",
    ],
  },
  departments: ["obstetricsGynaecology", "emergency"],
  pharmacySuitable: false,
  firstAidId: "pregnancy-warning",
  relatedIds: ["pregnancy-bleeding-or-pain", "reduced-fetal-movement"],
  seekCareIf: [
    {
      ko: "진통이 5분 간격이 되거나 힘이 저절로 들어가요 (119)",
      en: "Contractions come 5 minutes apart, or there is an urge to push (119)",
    },
    {
      ko: "양수가 터지거나 피가 나거나 태동이 줄어요 (119)",
      en: "The waters break, there is bleeding or the baby moves less (119)",
    },
  ],
  questionSet: {
    id: "labor-signs",
    questions: [
      anyOf("danger", "지금 이런 상황인가요?", "Is any of this happening now?", [
        redFlag(
          "birth",
          "아기 머리가 보이거나 힘이 저절로 들어가요",
          "The baby's head is showing, or there is an urge to push",
          "emergency-birth",
        ),
        redFlag(
          "cord",
          "탯줄이나 아기 손발이 보이거나 만져져요",
          "The cord, or a hand or foot, can be seen or felt",
          "emergency-birth",
        ),
        redFlag(
          "close",
          "진통이 5분 간격이거나 더 잦아요",
          "Contractions are 5 minutes apart or closer",
          "emergency-birth",
        ),
        sign.hadSeizure,
        watersBroken,
        hardPainfulWomb,
        redFlag(
          "bleeding",
          "끈적한 이슬이 아닌 선홍색 피가 흘러요",
          "Bright red bleeding, not just blood-tinged mucus",
        ),
      ]),
      whoCanBePregnant,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        fewerMovements,
        redFlag(
          "preterm",
          "임신 37주 전인데 배가 규칙적으로 뭉치거나 이슬이 비쳐요",
          "Regular tightenings or a show before 37 weeks",
        ),
        redFlag(
          "pre-eclampsia",
          "심한 두통, 시야 이상, 갈비뼈 아래 통증이 있어요",
          "A bad headache, changed vision or pain under the ribs",
        ),
        redFlag(
          "higher-risk",
          "제왕절개 경험이나 계획이 있거나 쌍둥이, 역아, 전치태반인데 진통이 와요",
          "Contractions with a past or planned caesarean, twins, a breech baby or a low placenta",
        ),
        redFlag(
          "second-birth",
          "출산한 적이 있고 진통이 10분 간격이거나 더 잦아요",
          "Contractions 10 minutes apart or closer, having given birth before",
          "emergency-birth",
        ),
        redFlag("fever", "진통과 함께 38 °C 이상 열이 나요", "Contractions with a fever of 38 °C (100.4 °F) or more"),
      ]),
      ask("rhythm", "배가 어떻게 뭉치나요?", "What are the tightenings like?", [
        needsDoctor(
          "regular",
          "진통이 규칙적이고 점점 세져요 (분만 병원에 지금 연락하세요)",
          "Regular and growing stronger (call the maternity unit now)",
        ),
        needsDoctor(
          "show",
          "37주가 넘어 이슬이 비쳤어요 (분만 병원에 알리세요)",
          "A show after 37 weeks (tell the maternity unit)",
        ),
        answer(
          "irregular",
          "불규칙하고, 쉬거나 자세를 바꾸면 사라져요",
          "Irregular, and they fade with rest or a change of position",
        ),
        answer("no-tightenings", "배가 뭉치지 않아요", "There are no tightenings"),
        notSure(
          needsDoctor(
            "unsure",
            "진통인지 확인이 필요해요 (분만 병원에 지금 연락하세요)",
            "It may be labour (call the maternity unit now)",
          ),
        ),
      ]),
    ],
  },
};
