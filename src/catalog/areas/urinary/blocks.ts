import { answer, ask, needsEr, no, notSure, redFlag, yes } from "../../authoring";

export const spinalNerveSigns = redFlag(
  "spinal-nerves",
  "다리에 새로 힘이 빠지거나 사타구니, 항문 주위 감각이 없어요",
  "New leg weakness, or numbness around the genitals or anus",
  "waiting-for-help",
);

export const spreadingGroinInfection = redFlag(
  "spreading",
  "생식기나 항문 주위 피부가 빠르게 붓고 검붉게 변해요",
  "Skin around the genitals or anus is swelling fast and turning dark",
  "waiting-for-help",
);

export const bladderBlocked = needsEr(
  "bladder-blocked",
  "아랫배가 터질 듯한데 소변이 안 나와요",
  "The bladder is painfully full and no urine comes",
  "waiting-for-help",
);

export const stoneLikePain = needsEr(
  "colic",
  "옆구리나 사타구니가 너무 아파 가만히 있을 수 없어요",
  "Too much pain in the flank or groin to keep still",
  "waiting-for-help",
);

export const illWithKidneySigns = needsEr(
  "kidney-infection",
  "열과 옆구리 통증이 있으면서 토하거나 몸이 덜덜 떨려요",
  "Fever and flank pain, with vomiting or shaking chills",
  "waiting-for-help",
);

export const feverAtHigherRisk = needsEr(
  "fever-at-risk",
  "임신 중이거나 요로결석, 하나뿐인 콩팥, 면역 저하가 있는데 열이 나요",
  "Fever with pregnancy, a kidney stone, a single kidney or weak immunity",
  "waiting-for-help",
);

export const lastUrine = ask("last-urine", "마지막으로 소변을 본 때가 언제인가요?", "When was urine last passed?", [
  redFlag(
    "none-for-18-hours",
    "18시간 넘게 소변이 전혀 안 나왔어요",
    "No urine at all for over 18 hours",
    "waiting-for-help",
  ),
  answer("hours", "6~18시간 전", "6 to 18 hours ago"),
  answer("recent", "6시간 이내", "In the last 6 hours"),
  notSure(),
]);

export const urineLook = ask("urine-look", "소변이 어떻게 보이나요?", "What does the urine look like?", [
  answer("red", "붉거나 갈색이에요", "Red or brown"),
  answer("cloudy", "뿌옇거나 냄새가 심해요", "Cloudy or smelly"),
  answer("usual", "평소와 같아요", "As usual"),
  notSure(),
]);

export const pastUrinaryTrouble = ask(
  "past-trouble",
  "요로결석이나 요로감염을 앓은 적이 있나요?",
  "Any past kidney stone or urine infection?",
  [yes(), no, notSure()],
);

export const newPartner = ask(
  "new-partner",
  "최근 3달 안에 새 상대와, 또는 콘돔 없이 성관계를 했나요?",
  "Any sex with a new partner, or without a condom, in the last 3 months?",
  [yes(), no, answer("private", "답하지 않을래요 / 해당 없음", "Prefer not to say, or does not apply")],
);
