import { answer, anyOf, ask, needsDoctor, needsEr, notSure, redFlag, type SymptomEntry } from "../../authoring";
import { fitToTravel, tetanusShot, worseningNow } from "../../blocks/followUps";
import { who } from "../../blocks/who";
import { whenItHappened } from "../injuries/blocks";
import { heartOrLungDisease, slowBreathing, unevenHeart } from "./blocks";

export const electricShock: SymptomEntry = {
  id: "electric-shock",
  name: { ko: "감전", en: "Electric shock" },
  synonyms: {
    ko: [
      "감전됐어요",
      "전기가 올랐어요",
      "전기가 찌릿 통했어요",
      "콘센트에 젓가락을 넣었어요",
      "벼락을 맞았어요",
      "낙뢰",
      "고압선에 닿았어요",
      "전기 화상",
      "전선을 물었어요",
    ],
    en: [
      "electrocuted",
      "shocked by a socket",
      "touched a live wire",
      "struck by lightning",
      "zapped by an outlet",
      "high voltage",
      "electrical burn",
      "bit a power cord",
    ],
  },
  departments: ["emergency", "internalMedicine"],
  pharmacySuitable: false,
  firstAidId: "electric-shock",
  relatedIds: ["burn", "palpitations", "unresponsive"],
  seekCareIf: [
    {
      ko: "가슴이 아프거나 두근거리거나 쓰러져요 (119)",
      en: "There is chest pain, a pounding heart or a collapse (119)",
    },
    { ko: "저림이 계속되거나 소변이 콜라색이에요 (응급실)", en: "Numbness goes on, or urine turns cola-coloured (ER)" },
  ],
  questionSet: {
    id: "electric-shock",
    questions: [
      anyOf(
        "danger",
        "전원을 끄기 전에는 만지지 마세요. 해당하는 것이 있나요?",
        "Do not touch the person until the power is off. Do any apply?",
        [
          redFlag("still-live", "아직 전기에 닿아 있어요", "Still in contact with the electricity"),
          redFlag("unresponsive", "감전된 뒤 불러도 반응이 없어요", "Not responding since the shock"),
          redFlag(
            "high-voltage",
            "고압선, 산업용 전기, 번개에 감전됐어요",
            "The shock came from a power line, industrial supply or lightning",
          ),
          redFlag(
            "brain-signs",
            "감전된 뒤 기절이나 경련을 했거나 정신이 흐려요",
            "A blackout, seizure or confusion since the shock",
          ),
          unevenHeart,
          slowBreathing,
          redFlag(
            "thrown",
            "감전되면서 튕겨 나가거나 높은 데서 떨어졌어요",
            "Thrown by the shock, or fell from a height",
            "spine-injury",
          ),
        ],
      ),
      who,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        redFlag(
          "self-harm",
          "스스로를 해치려고 일부러 전기에 닿았어요",
          "The shock was on purpose, to self-harm",
          "suicidal-thoughts",
        ),
        needsEr("burn", "감전된 뒤 피부나 입에 덴 자국이 있어요", "The shock left a burn on the skin or mouth"),
        needsEr(
          "through-body",
          "손이 붙어 떨어지지 않았거나, 몸이 젖어 있었거나, 전기가 가슴을 지났어요",
          "Unable to let go, wet at the time, or the current crossed the chest",
        ),
        needsEr(
          "nerve",
          "저림, 힘 빠짐, 근육통이 30분 넘게 계속돼요",
          "Numbness, weakness or muscle pain has lasted over 30 minutes",
        ),
        needsEr(
          "pregnant-or-baby",
          "임신부나 돌 전 아기가 감전됐어요",
          "A shock in pregnancy, or in a baby under 1 year",
        ),
        needsEr(
          "heart-disease",
          "심장병이나 심박동기가 있는데 감전됐어요",
          "A shock in someone with heart disease or a pacemaker",
        ),
        needsDoctor(
          "later-signs",
          "감전 뒤 며칠째 두통이 있거나 눈, 귀가 불편해요",
          "Headache, or eye or ear trouble, for days since the shock",
        ),
      ]),
      ask("supply", "어떤 전기에 감전됐나요?", "What gave the shock?", [
        needsDoctor(
          "mains",
          "콘센트나 가전제품의 전기(220 V)에 감전됐어요",
          "A shock from a socket or mains appliance (220 V)",
        ),
        answer("harmless", "정전기나 작은 건전지였어요", "Static, or a small battery"),
        notSure(needsDoctor("unknown", "어떤 전기에 감전됐는지 몰라요", "The source of the shock is unknown")),
      ]),
    ],
    erBranch: [worseningNow, fitToTravel, whenItHappened, heartOrLungDisease, tetanusShot],
  },
};
