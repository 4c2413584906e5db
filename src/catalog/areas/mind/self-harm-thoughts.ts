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
import * as sign from "../../blocks/signs";
import { AGE, whoAmong } from "../../blocks/who";
import { mentalHealthCare, recentAttempt, safeUntilSeen, substancesToday, voicesUrgingSelfHarm } from "./blocks";

/** Every answer to the last question is a finding, so nobody who starts here is sent away without care. */
export const selfHarmThoughts: SymptomEntry = {
  id: "self-harm-thoughts",
  name: { ko: "죽고 싶은 생각·자해", en: "Thoughts of suicide or self-harm" },
  synonyms: {
    ko: [
      "죽고 싶어요",
      "자살 생각",
      "자해",
      "살기 싫어요",
      "사라지고 싶어요",
      "다 끝내고 싶어요",
      "극단적 선택",
      "손목을 그었어요",
      "뛰어내리고 싶어요",
      "살 이유가 없어요",
      "유서를 썼어요",
      "목숨을 끊고 싶어요",
    ],
    en: [
      "suicidal",
      "want to die",
      "kill myself",
      "end my life",
      "hurt myself on purpose",
      "cutting myself",
      "better off dead",
      "end it all",
      "no reason to live",
      "do not want to be here anymore",
      "suicide attempt",
    ],
  },
  departments: ["psychiatry", "emergency"],
  pharmacySuitable: false,
  firstAidId: "suicidal-thoughts",
  relatedIds: ["low-mood", "anxiety", "medicine-overdose"],
  seekCareIf: [
    {
      ko: "생각이 강해지거나 행동으로 옮길 것 같아요 (119)",
      en: "The thoughts grow stronger, or acting on them feels close (119)",
    },
    { ko: "약을 먹었거나 몸을 다치게 했어요 (119)", en: "Something has been taken, or an injury done (119)" },
    {
      ko: "혼자 견디기 힘들면 언제든 109에 전화하세요 (청소년 1388)",
      en: "It feels too much to carry alone: call 109 at any hour (1388 for young people)",
    },
  ],
  sensitive: true,
  questionSet: {
    id: "self-harm-thoughts",
    questions: [
      anyOf(
        "danger",
        "말해 줘서 고마워요. 지금 이런 상황인가요?",
        "Thank you for speaking up. Is any of this happening now?",
        [
          sign.unresponsive,
          redFlag(
            "overdose",
            "약을 많이 먹었거나 해로운 것을 삼켰어요",
            "An overdose or something harmful has been swallowed",
            "poisoning",
          ),
          redFlag(
            "wound",
            "상처가 깊거나 피가 멈추지 않아요",
            "There is a deep wound, or bleeding that will not stop",
            "heavy-bleeding",
          ),
          recentAttempt,
          sign.intentToSelfHarm,
          redFlag(
            "preparing",
            "방법을 생각해 두었거나, 유서를 쓰는 등 준비를 했어요",
            "A method is in mind, or preparations such as a note have been made",
            "suicidal-thoughts",
          ),
        ],
      ),
      whoAmong(AGE.child, AGE.adult, AGE.older),
      anyOf("pressures", "이런 일도 함께 겪고 있나요?", "Is any of this part of it too?", [
        voicesUrgingSelfHarm,
        redFlag(
          "intoxicated",
          "술이나 약에 취한 채로 죽고 싶은 생각이 들어요",
          "Thoughts of suicide while drunk or on drugs",
          "suicidal-thoughts",
        ),
        needsEr(
          "growing",
          "죽고 싶은 생각을 행동에 옮기려는 충동을 참기가 점점 힘들어요",
          "The urge to act on thoughts of suicide is getting harder to resist",
          "suicidal-thoughts",
        ),
        needsEr(
          "past-attempt",
          "전에 시도한 적이 있고 그 생각이 다시 들어요",
          "The thoughts are back after an attempt in the past",
          "suicidal-thoughts",
        ),
        needsEr(
          "hurt-today",
          "하루 이틀 사이에 스스로 몸에 상처를 냈어요",
          "Self-injury in the last day or two",
          "suicidal-thoughts",
        ),
        needsEr(
          "around-birth",
          "임신 중이거나 출산 1년 안인데 죽고 싶은 생각이 들어요",
          "Thoughts of suicide in pregnancy or the year after birth",
          "suicidal-thoughts",
        ),
      ]),
      onlyFor(
        ["child"],
        ask(
          "young-person",
          "오늘이나 어제 죽고 싶다는 생각이나 말을 했나요?",
          "Has the young person thought or spoken of suicide today or yesterday?",
          [
            yes(
              needsEr(
                "recent",
                "어린이나 청소년이 지금 죽고 싶은 생각을 하고 있어요",
                "A young person is having thoughts of suicide now",
                "suicidal-thoughts",
              ),
            ),
            no,
            notSure(
              needsEr(
                "possible",
                "어린이나 청소년이 지금 죽고 싶은 생각을 하고 있을 수 있어요",
                "A young person may be having thoughts of suicide now",
                "suicidal-thoughts",
              ),
            ),
          ],
        ),
      ),
      safeUntilSeen,
      ask("thoughts", "요즘 마음에 가장 가까운 것은 무엇인가요?", "Which is closest to how it has been?", [
        needsDoctor(
          "passing",
          "죽고 싶은 생각이 들지만 계획이나 실행할 마음은 없어요",
          "Thoughts of suicide, with no plan or wish to act on them",
          "suicidal-thoughts",
        ),
        needsDoctor(
          "disappear",
          "사라지거나 잠에서 깨지 않았으면 해요",
          "A wish to disappear, or not to wake up",
          "suicidal-thoughts",
        ),
        needsDoctor(
          "urges",
          "힘들 때 몸에 상처를 내고 싶어져요",
          "Urges to self-injure when things are hard",
          "suicidal-thoughts",
        ),
        needsDoctor(
          "hard-to-say",
          "말로 하기 어렵지만 도움이 필요해요",
          "It is hard to put into words, but help is needed",
          "suicidal-thoughts",
        ),
      ]),
    ],
    erBranch: [
      safeUntilSeen,
      ask(
        "means",
        "스스로를 해치는 데 쓰려던 물건이 지금 가까이 있나요?",
        "Is something that was meant for self-harm within reach now?",
        [
          yes(
            redFlag(
              "means",
              "스스로를 해치는 데 쓰려던 물건이 가까이 있어요",
              "Something meant for self-harm is within reach",
              "suicidal-thoughts",
            ),
          ),
          no,
          notSure(),
        ],
      ),
      substancesToday,
      ask("escort", "병원까지 함께 가 줄 사람이 있나요?", "Can someone come along to the hospital?", [
        redFlag(
          "alone",
          "힘든 생각이 드는데 함께 가 줄 사람이 없어요",
          "Alone with these thoughts, with nobody to come along",
          "suicidal-thoughts",
        ),
        answer("accompanied", "함께 갈 사람이 있어요", "Yes, someone can"),
      ]),
      mentalHealthCare,
    ],
  },
};
