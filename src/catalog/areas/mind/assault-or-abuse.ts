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
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { company, selfHarmQuestion } from "./blocks";

const hurtBaby = redFlag(
  "hurt-baby",
  "아기를 흔들거나 때리거나 떨어뜨렸을 수 있어요",
  "The baby may have been shaken, hit or dropped",
  "very-ill-baby",
);

export const assaultOrAbuse: SymptomEntry = {
  id: "assault-or-abuse",
  name: { ko: "폭력·학대 피해", en: "Assault or abuse" },
  synonyms: {
    ko: [
      "폭행을 당했어요",
      "구타를 당했어요",
      "가정폭력",
      "성폭행",
      "성추행",
      "데이트 폭력",
      "아동 학대",
      "노인 학대",
      "학교 폭력",
      "목을 졸렸어요",
      "남편이 때려요",
      "강간",
    ],
    en: [
      "assaulted",
      "beaten up",
      "domestic violence",
      "raped",
      "sexual assault",
      "partner hits me",
      "child abuse",
      "elder abuse",
      "strangled",
      "drink was spiked",
      "not safe at home",
    ],
  },
  departments: ["emergency", "obstetricsGynaecology", "psychiatry"],
  pharmacySuitable: false,
  firstAidId: "after-assault",
  relatedIds: ["head-injury", "emergency-contraception", "anxiety"],
  seekCareIf: [
    { ko: "다시 위험해지면 바로 112에 전화하거나 문자하세요", en: "Danger returns: call or text 112 at once" },
    {
      ko: "숨쉬기나 삼키기가 힘들거나, 심한 두통이나 복통이 생겨요 (119)",
      en: "Breathing or swallowing gets hard, or a bad headache or belly pain starts (119)",
    },
    {
      ko: "혼자 견디기 힘들어요 (여성긴급전화 1366, 청소년 1388, 자살예방 109)",
      en: "It is too much to carry alone (1366 for women, 1388 for young people, 109 for suicidal thoughts)",
    },
  ],
  sensitive: true,
  questionSet: {
    id: "assault-or-abuse",
    questions: [
      anyOf(
        "danger",
        "피해를 입은 사람의 잘못이 아니에요. 지금 이런 상황인가요?",
        "It is never the fault of the person hurt. Is any of this happening now?",
        [
          redFlag(
            "in-danger",
            "가해자가 가까이 있거나 지금도 위험해요 (경찰 112)",
            "The attacker is near, or there is danger right now (police: 112)",
            "after-assault",
          ),
          sign.unresponsive,
          sign.unstoppableBleeding,
          redFlag(
            "strangled",
            "목을 졸렸거나 숨쉬기가 힘들어요",
            "Was strangled, or is finding it hard to breathe",
            "breathing-trouble",
          ),
          redFlag(
            "major-injury",
            "흉기에 다쳤거나 다쳐서 일어설 수 없어요",
            "Wounded with a weapon, or too hurt to stand",
            "major-injury",
          ),
          sign.newConfusion,
          sign.intentToSelfHarm,
        ],
      ),
      who,
      onlyFor(
        ["under3Months", "infant"],
        ask("baby", "아기를 흔들거나 때리거나 떨어뜨렸나요?", "Was the baby shaken, hit or dropped?", [
          yes(hurtBaby),
          no,
          notSure(hurtBaby),
        ]),
      ),
      onlyFor(["child", "adult", "older"], selfHarmQuestion),
      anyOf(
        "urgent",
        "이런 일이 있었나요? 답할 수 있는 만큼만 답해 주세요.",
        "Did any of these happen? Answer only as far as you can.",
        [
          needsEr(
            "head",
            "머리를 맞은 뒤 정신을 잃었거나, 토했거나, 기억이 안 나요",
            "A blow to the head, then a blackout, vomiting or lost memory",
            "head-injury",
          ),
          needsEr(
            "sexual",
            "5일 안에 성폭력을 당했거나 당했을 수 있어요",
            "Sexual assault, or possible sexual assault, in the last 5 days",
          ),
          needsEr("drugged", "누군가 몰래 약을 먹인 것 같아요", "May have been drugged"),
          needsEr("pregnant", "임신 중에 폭행을 당했어요", "Assaulted while pregnant", "pregnancy-warning"),
          needsEr(
            "trunk",
            "가슴이나 배를 세게 맞은 뒤 계속 아파요",
            "Lasting pain after a hard blow to the chest or belly",
            "chest-or-belly-injury",
          ),
          needsEr(
            "wound",
            "상처가 벌어졌거나 뼈가 부러진 것 같아요",
            "A gaping wound, or a bone that may be broken",
            "major-injury",
          ),
          needsEr(
            "dependent",
            "어린이나 돌봄이 필요한 사람이 다쳤거나 집에 있기 위험해요",
            "A child or dependent adult is injured, or not safe at home",
          ),
        ],
      ),
      ask("need", "지금 가장 필요한 도움은 무엇인가요?", "What help is needed most now?", [
        needsDoctor(
          "injuries",
          "멍이나 상처를 진료받고 기록으로 남겨야 해요",
          "Bruises or wounds need to be checked and recorded",
        ),
        needsDoctor(
          "tests",
          "성폭력 뒤 임신이나 감염 검사가 필요해요",
          "Tests for pregnancy or infection are needed after a sexual assault",
        ),
        needsDoctor("support", "겪은 일에 대해 상담과 도움이 필요해요", "Support is needed after what happened"),
      ]),
    ],
    erBranch: [
      worseningNow,
      ask(
        "safe-route",
        "가해자를 마주치지 않고 병원에 갈 수 있나요?",
        "Can the hospital be reached without meeting the attacker?",
        [
          redFlag(
            "trapped",
            "가해자 때문에 안전하게 나갈 수 없어요 (경찰 112)",
            "The attacker makes it unsafe to leave (police: 112)",
            "after-assault",
          ),
          answer("safe", "안전하게 갈 수 있어요", "Yes, it can"),
        ],
      ),
      fitToTravel,
      company,
      ask("when", "언제 있었던 일인가요?", "When did it happen?", [
        answer("today", "24시간 이내", "In the last 24 hours"),
        answer("days", "1~3일 전", "1 to 3 days ago"),
        answer("earlier", "그보다 전이거나 여러 번이에요", "Earlier, or more than once"),
      ]),
    ],
  },
};
