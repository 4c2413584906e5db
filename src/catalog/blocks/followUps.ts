/** Branch questions that a triage nurse asks about many symptoms. The answers appear on "Show to staff". */
import { answer, anyOf, ask, no, notSure, redFlag, yes } from "../authoring";
import * as sign from "./signs";

export const fitToTravel = ask(
  "travel",
  "지금 차나 택시를 타고 갈 수 있나요?",
  "Can the trip be made by car or taxi now?",
  [
    redFlag(
      "cannot-travel",
      "혼자 움직일 수 없거나 안전하게 갈 방법이 없어요",
      "Too unwell to move, or no safe way to get there",
      "waiting-for-help",
    ),
    answer("can-travel", "다른 사람이 운전하거나 택시로 갈 수 있어요", "Yes, by taxi or with someone else driving"),
  ],
);

export const worseningNow = anyOf(
  "worsening-now",
  "지금 이런 변화가 생기고 있나요?",
  "Is any of this happening right now?",
  [sign.shockSigns, sign.newConfusion, sign.fightingForBreath],
);

export const bloodThinners = ask(
  "blood-thinners",
  "피를 묽게 하는 약(와파린, 아스피린 등)을 먹고 있나요?",
  "Taking a blood thinner, such as warfarin or daily aspirin?",
  [yes(), no, notSure()],
);

export const medicineAllergy = ask("medicine-allergy", "약 알레르기가 있나요?", "Any allergy to a medicine?", [
  yes(),
  no,
  notSure(),
]);

export const lastMeal = ask(
  "last-meal",
  "마지막으로 먹거나 마신 때가 언제인가요?",
  "When was the last food or drink?",
  [
    answer("recent", "6시간 이내", "In the last 6 hours"),
    answer("earlier", "6시간보다 전", "More than 6 hours ago"),
    notSure(),
  ],
);

export const medicineTried = ask(
  "medicine-tried",
  "이 증상 때문에 약을 써 봤나요?",
  "Has any medicine been tried for this?",
  [
    answer("helped", "써 봤고 좀 나아졌어요", "Yes, and it helped"),
    answer("did-not-help", "써 봤지만 그대로예요", "Yes, but it did not help"),
    answer("not-tried", "아직 안 써 봤어요", "Not yet"),
  ],
);

export const tetanusShot = ask(
  "tetanus-shot",
  "최근 5년 안에 파상풍 주사를 맞았나요?",
  "A tetanus shot in the last 5 years?",
  [yes(), no, notSure()],
);
