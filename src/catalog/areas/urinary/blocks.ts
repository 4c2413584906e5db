import { answer, ask, needsDoctor, needsEr, no, notSure, redFlag, yes } from "../../authoring";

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

export const sexualExposure = needsDoctor(
  "exposure",
  "상대에게 성병이 있거나 새 상대와 콘돔 없이 관계했어요",
  "A partner has an infection, or there was sex with a new partner without a condom",
);

export const bloodyOrCloudyUrine = needsDoctor("urine", "소변에 피가 섞이거나 소변이 뿌예요", "Bloody or cloudy urine");

export const kidneysFailing = needsEr(
  "swelling",
  "소변이 크게 줄고 얼굴이나 다리가 부어요",
  "Much less urine, with a puffy face or swollen legs",
  "waiting-for-help",
);

export const hivExposure = needsEr(
  "hiv",
  "72시간 안에 HIV에 노출됐을 수 있어요",
  "Possible exposure to HIV in the last 72 hours",
  "waiting-for-help",
);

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
