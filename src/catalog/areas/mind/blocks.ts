import { answer, ask, needsDoctor, needsEr, no, notSure, redFlag, yes } from "../../authoring";

// Findings

export const recentAttempt = redFlag(
  "attempt",
  "오늘이나 최근 며칠 사이에 목숨을 끊으려 했어요",
  "A suicide attempt today or in the last few days",
  "suicidal-thoughts",
);

export const voicesUrgingSelfHarm = redFlag(
  "commands",
  "스스로를 해치라는 목소리가 들려요",
  "Voices are urging self-harm",
  "suicidal-thoughts",
);

export const dangerToOthers = redFlag(
  "danger-to-others",
  "다른 사람을 해칠 것 같거나 말릴 수 없이 흥분해 있어요",
  "Close to hurting someone else, or too agitated to be calmed",
  "mental-crisis",
);

export const alcoholWithdrawalDelirium = redFlag(
  "withdrawal-delirium",
  "술이나 안정제를 끊은 뒤 떨리면서 헛것이 보이거나 정신이 흐려요",
  "Shaking, with visions or confusion, after stopping alcohol or sedatives",
  "confusion",
);

export const alcoholWithdrawal = needsEr(
  "withdrawal",
  "매일 먹던 술이나 안정제를 끊은 뒤 몸이 떨리고 식은땀이 나요",
  "Shaking and sweating after stopping daily alcohol or sedatives",
  "waiting-for-help",
);

export const losingTouch = needsEr(
  "losing-touch",
  "없는 소리가 들리거나 누가 해치려 한다는 믿음이 새로 생겼어요",
  "Newly hearing voices, or newly convinced that others mean harm",
  "mental-crisis",
);

export const sleeplessAndReckless = needsEr(
  "sleepless-and-reckless",
  "며칠째 거의 안 자는데도 기운이 넘치고 무모한 행동을 해요",
  "Days with almost no sleep, yet full of energy and acting recklessly",
  "mental-crisis",
);

export const notEatingOrDrinking = needsEr(
  "not-eating",
  "하루 넘게 먹지도 마시지도 않고 몸을 돌보지 못해요",
  "No food or drink for over a day, and unable to manage basic care",
  "mental-crisis",
);

export const leaningOnAlcohol = needsDoctor(
  "alcohol-or-pills",
  "거의 매일 술이나 약에 기대어 버티고 있어요",
  "Relying on alcohol or pills most days to cope",
);

// Questions

export const selfHarmQuestion = ask(
  "self-harm",
  "요즘 죽고 싶거나 스스로를 해치고 싶은 생각이 든 적이 있나요?",
  "Have there been any thoughts lately of dying or of self-harm?",
  [
    redFlag(
      "method",
      "죽거나 스스로를 해칠 방법까지 생각해 봤어요",
      "Thoughts of suicide or self-harm that include a way to do it",
      "suicidal-thoughts",
    ),
    needsDoctor(
      "thoughts",
      "죽음이나 자해 생각이 들지만 방법이나 계획은 없어요",
      "Thoughts of dying or self-harm, with no method or plan",
      "suicidal-thoughts",
    ),
    no,
    notSure(
      needsDoctor(
        "unsure",
        "죽음이나 자해 생각이 있는지 확실하지 않아요",
        "There may be thoughts of dying or self-harm",
        "suicidal-thoughts",
      ),
    ),
  ],
);

const notSafe = redFlag(
  "not-safe",
  "진료를 받을 때까지 안전하게 있을 자신이 없어요",
  "Not sure of staying safe until help is reached",
  "suicidal-thoughts",
);

export const safeUntilSeen = ask(
  "safe-until-seen",
  "진료를 받을 때까지 스스로를 해치지 않고 있을 수 있나요?",
  "Is it possible to stay safe from self-harm until help is reached?",
  [notSafe, answer("safe", "안전하게 있을 수 있어요", "Yes, it is")],
);

export const company = ask(
  "company",
  "곁에 있어 주거나 함께 가 줄 사람이 있나요?",
  "Is there someone who can stay close, or come along?",
  [yes(), no],
);

export const mentalHealthCare = ask(
  "mental-health-care",
  "정신건강의학과 진료나 상담을 받은 적이 있나요?",
  "Has there been any mental health care or counselling before?",
  [yes(), no, notSure()],
);

export const substancesToday = ask(
  "substances",
  "오늘 술이나 약을 먹었나요?",
  "Any alcohol, drugs or medicine today?",
  [
    redFlag(
      "too-much",
      "약을 정해진 양보다 훨씬 많이 먹었어요",
      "Far more medicine was taken than directed",
      "poisoning",
    ),
    answer("alcohol", "술을 마셨거나 약물을 썼어요", "Some alcohol or drugs"),
    answer("usual", "안 먹었거나 평소 약만 먹었어요", "None, or only the usual medicine"),
  ],
);
