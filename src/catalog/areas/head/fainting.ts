import { answer, anyOf, ask, needsDoctor, needsEr, onlyFor, redFlag, type SymptomEntry } from "../../authoring";
import { bloodThinners, fitToTravel, worseningNow } from "../../blocks/followUps";
import { pregnancyFromTeens } from "../../blocks/pregnancy";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { fewerMovements } from "../belly/blocks";
import { heartHistory, pulseNow } from "../chest/blocks";
import { afterNewMedicine, cannotKeepFluids, heatStrokeSigns } from "../whole-body/blocks";
import { faintAfterAllergen, faintWithBellyPain, nearFumes } from "./blocks";

const aroundBirth = onlyFor(
  ["maybePregnant", "earlyPregnancy", "latePregnancy", "afterBirth"],
  anyOf(
    "around-birth",
    "임신 중이나 출산 뒤에 위험한 신호예요. 해당하는 것이 있나요?",
    "These matter in pregnancy and after birth. Do any apply?",
    [
      redFlag(
        "pain-or-bleeding",
        "배나 어깨 끝이 아프거나 하혈해요",
        "Pain in the belly or shoulder tip, or vaginal bleeding",
        "pregnancy-warning",
      ),
      redFlag(
        "headache-or-vision",
        "두통이 심하거나 눈앞이 계속 흐려요",
        "A bad headache, or vision that stays blurred",
        "pregnancy-warning",
      ),
      fewerMovements,
      needsEr(
        "passed-out",
        "임신 중(가능성 포함)이거나 출산 뒤인데 잠깐이라도 정신을 잃었어요",
        "Passed out, even briefly, when pregnant, possibly pregnant or after birth",
      ),
    ],
  ),
);

export const fainting: SymptomEntry = {
  id: "fainting",
  name: { ko: "기절·실신", en: "Fainting" },
  synonyms: {
    ko: [
      "기절했어요",
      "실신",
      "잠깐 정신을 잃었어요",
      "쓰러졌다 깨어났어요",
      "눈앞이 캄캄해지며 쓰러졌어요",
      "졸도",
      "까무러쳤어요",
      "미주신경성 실신",
      "기절할 것 같아요",
    ],
    en: [
      "fainted",
      "passed out",
      "blacked out",
      "syncope",
      "collapsed and came round",
      "keeled over",
      "nearly fainted",
      "lost consciousness briefly",
      "feel faint",
    ],
  },
  departments: ["internalMedicine", "neurology", "emergency"],
  pharmacySuitable: false,
  firstAidId: "fainting",
  relatedIds: ["dizziness", "palpitations", "unresponsive"],
  seekCareIf: [
    {
      ko: "다시 쓰러지거나 가슴 통증, 두근거림, 숨참이 생겨요 (119)",
      en: "It happens again, or there is chest pain, a racing heart or breathlessness (119)",
    },
    { ko: "심한 두통, 구토, 검은 변이 생겨요", en: "A bad headache, vomiting or black stool follows" },
    { ko: "쉬고 물을 마셔도 계속 어지러워요", en: "Dizziness goes on despite rest and fluids" },
  ],
  questionSet: {
    id: "fainting",
    questions: [
      anyOf("danger", "지금 이런 상태인가요?", "Is any of this true now?", [
        sign.unresponsive,
        sign.strokeSigns,
        sign.heartAttackSigns,
        sign.fightingForBreath,
        sign.thunderclapHeadache,
        redFlag(
          "not-recovered",
          "깨어난 지 10분이 지나도 정신이 흐리거나 일어설 수 없어요",
          "Still confused or unable to stand 10 minutes after coming round",
          "waiting-for-help",
        ),
        faintAfterAllergen,
      ]),
      who,
      pregnancyFromTeens,
      aroundBirth,
      anyOf("how", "쓰러질 때 이랬나요?", "Did the faint happen in any of these ways?", [
        redFlag(
          "heart",
          "쓰러지기 전후에 가슴이 아프거나 두근거리거나 숨이 찼어요",
          "Chest pain, palpitations or breathlessness just before or after fainting",
          "waiting-for-help",
        ),
        redFlag(
          "effort",
          "운동하는 도중이나 누워 있다가 정신을 잃었어요",
          "Fainted in the middle of exercise, or while lying down",
          "waiting-for-help",
        ),
        redFlag(
          "long-or-fit",
          "1분 넘게 의식이 없었거나, 경련하거나 혀를 깨물었어요",
          "Out for over a minute, or had a fit or a bitten tongue",
          "waiting-for-help",
        ),
        faintWithBellyPain,
        redFlag(
          "bleeding",
          "기절했고, 피를 토했거나 검은 변을 봤거나 피를 많이 흘렸어요",
          "Fainted, with vomited blood, black stool or heavy bleeding",
          "internal-bleeding",
        ),
        nearFumes,
        heatStrokeSigns,
      ]),
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these apply?", [
        needsEr(
          "injury",
          "쓰러지며 머리를 세게 부딪쳤거나 크게 다쳤어요",
          "Hit the head hard, or was badly hurt, in the faint",
          "head-injury",
        ),
        needsEr("no-warning", "아무 조짐 없이 갑자기 정신을 잃었어요", "Lost consciousness with no warning at all"),
        needsEr(
          "heart-risk",
          "기절했고, 심장병이 있거나 젊어서 갑자기 숨진 가족이 있어요",
          "Fainted, with heart disease or a relative who died suddenly young",
        ),
        needsEr(
          "age",
          "65세 이상이거나 돌 전 아기인데 정신을 잃었어요",
          "Lost consciousness at 65 or over, or as a baby under 1",
        ),
        needsEr("repeated", "24시간 안에 두 번 이상 기절했어요", "Fainted twice or more in 24 hours"),
        needsEr(
          "diabetes",
          "당뇨약이나 인슐린을 쓰는데 기절했어요",
          "Fainted while on insulin or diabetes tablets",
          "low-blood-sugar",
        ),
        cannotKeepFluids,
      ]),
      ask("kind", "가장 가까운 것은 무엇인가요?", "Which is closest?", [
        needsDoctor("recurring", "요즘 여러 번 기절했거나 기절할 뻔했어요", "Several faints or near-faints lately"),
        needsDoctor(
          "near-faint-at-risk",
          "65세 이상이거나 심장병이 있는데 기절할 뻔했어요",
          "Nearly fainted at 65 or over, or with heart disease",
        ),
        afterNewMedicine,
        needsDoctor(
          "unexplained",
          "뚜렷한 까닭 없이 기절했거나 기절할 뻔했어요",
          "A faint or near-faint with no clear trigger",
        ),
        answer(
          "simple",
          "오래 서 있기, 갑자기 일어서기, 더위, 통증, 피를 본 것 때문이었고 금방 완전히 회복했어요",
          "It followed long standing, getting up fast, heat, pain or the sight of blood, with quick and full recovery",
        ),
      ]),
    ],
    erBranch: [worseningNow, pulseNow, fitToTravel, bloodThinners, heartHistory],
  },
};
