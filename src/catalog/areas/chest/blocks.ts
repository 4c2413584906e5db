import { answer, ask, needsDoctor, needsEr, no, notSure, redFlag, yes } from "../../authoring";
import * as sign from "../../blocks/signs";

// Findings

/** Narrower than the shared heart-attack sign, which the tight chest of an ordinary cough would match. */
export const crushingPainBetweenCoughs = redFlag(
  "crushing",
  "기침하지 않을 때도 가슴을 짓누르는 통증이 있어요",
  "Heavy, crushing chest pain, even when not coughing",
  "heart-attack",
);

export const tearingPain = redFlag(
  "tearing",
  "가슴이나 등이 갑자기 찢어지듯 아파요",
  "Sudden tearing pain in the chest or back",
  "waiting-for-help",
);

export const chestPainAfterVomiting = redFlag(
  "after-vomiting",
  "심하게 토한 직후부터 가슴이 참기 힘들게 아파요",
  "Unbearable chest pain straight after hard vomiting",
  "waiting-for-help",
);

export const lowOxygen = redFlag(
  "low-oxygen",
  "산소포화도가 92% 이하예요 (폐질환으로 원래 낮다면 평소보다 뚜렷이 떨어졌어요)",
  "An oxygen reading of 92% or less (if always low from lung disease, clearly lower than usual)",
  "breathing-trouble",
);

export const inhalerNotWorking = redFlag(
  "inhaler-fails",
  "천식이나 COPD가 있는데 응급 흡입기를 써도 숨이 차거나 4시간을 못 가요",
  "Asthma or COPD, and the reliever inhaler does not ease the breathing or lasts under 4 hours",
  "asthma-attack",
);

export const breathlessWithSwollenLeg = redFlag(
  "swollen-leg",
  "한쪽 다리가 붓거나 아프면서 숨이 차거나 가슴이 아파요",
  "One swollen or painful leg, with breathlessness or chest pain",
  "breathing-trouble",
);

export const breathlessAfterLyingUp = redFlag(
  "clot-risk",
  "최근 수술, 출산, 입원, 장거리 여행 뒤에 갑자기 숨이 차거나 숨 쉴 때 가슴이 아파요",
  "Sudden breathlessness or pain on breathing after recent surgery, birth, bed rest or a long journey",
  "breathing-trouble",
);

export const cannotLieFlat = redFlag(
  "cannot-lie-flat",
  "숨이 차서 누울 수 없거나 분홍색 거품 가래가 나와요",
  "Too breathless to lie flat, or coughing pink froth",
  "breathing-trouble",
);

export const noisyBreathIn = redFlag(
  "stridor",
  "가만히 있어도 숨을 들이쉴 때 목에서 거친 쇳소리가 나요",
  "A harsh, high noise from the throat on breathing in, even at rest",
  "breathing-trouble",
);

export const suddenOneSidedPain = redFlag(
  "one-sided",
  "갑자기 한쪽 가슴이 찌르듯 아프면서 숨이 차요",
  "Sudden stabbing pain on one side of the chest, with breathlessness",
  "breathing-trouble",
);

export const breathlessAfterAllergen = redFlag(
  "allergen",
  "음식, 약, 벌 쏘임 직후에 숨이 차거나 쌕쌕거려요",
  "Breathless or wheezy soon after a food, medicine or sting",
  "anaphylaxis",
);

export const breathlessAfterSmoke = redFlag(
  "smoke",
  "화재 연기나 독한 가스를 마신 뒤 숨쉬기 힘들어요",
  "Trouble breathing after fire smoke or chemical fumes",
  "smoke-or-gas",
);

export const breathlessOnFewSteps = needsEr(
  "few-steps",
  "전과 달리 방 안에서 몇 걸음만 걸어도 숨이 차요",
  "Newly breathless after just a few steps across a room",
  "breathing-trouble",
);

export const coughAfterChoking = needsEr(
  "after-choking",
  "음식이나 물건이 목에 걸린 뒤로 기침이나 쌕쌕거림이 멎지 않아요",
  "Coughing or wheezing that has not stopped since choking on something",
  "breathing-trouble",
);

export const breathlessAtRest = needsEr(
  "at-rest",
  "가만히 앉아 있어도 숨이 차거나 가빠요 (코막힘 때문은 아니에요)",
  "Short of breath or breathing fast even when sitting still (not from a blocked nose)",
  "breathing-trouble",
);

export const chestInfectionInOldAge = needsEr(
  "older-with-fever",
  "65세 이상이고, 가래 기침과 함께 38 °C 이상 열이 나요",
  "Aged 65 or over, with a wet cough and a fever of 38 °C (100.4 °F) or more",
  "waiting-for-help",
);

export const racingPulse = needsEr(
  "racing-pulse",
  "쉬고 있는데도 맥박이 1분에 130번 넘게 계속 뛰어요 (청소년, 성인)",
  "The pulse stays over 130 a minute at rest (teenager or adult)",
  "waiting-for-help",
);

export const lungDiseaseFlare = needsDoctor(
  "flare",
  "천식, COPD가 있거나 오래 담배를 피웠고, 평소보다 숨이 차거나 가래가 늘었어요",
  "Asthma, COPD or years of smoking, with more breathlessness or phlegm than usual",
);

export const breathlessOnWalking = needsDoctor(
  "on-walking",
  "쌕쌕거림이 새로 생겼거나, 걸을 때 전보다 숨이 차요",
  "A new wheeze, or more short of breath than usual on walking",
);

export const betterThenWorse = needsDoctor(
  "second-wave",
  "낫는 듯하다가 열이 나며 다시 심해졌어요",
  "It was getting better, then came back worse with a fever",
);

export const painOnBreathing = needsDoctor(
  "pain-on-breathing",
  "기침하지 않을 때도 숨을 깊이 쉬면 한쪽 가슴이 아파요",
  "One side of the chest hurts on a deep breath, even between coughs",
);

// Questions

export const oxygenReading = ask("oxygen", "산소포화도를 재 봤나요?", "Has the oxygen level been measured?", [
  lowOxygen,
  answer("normal", "93% 이상이거나 평소와 같아요", "93% or more, or the same as usual"),
  answer("not-measured", "재 보지 못했어요", "Not measured"),
]);

export const phlegm = ask("phlegm", "가래는 어떤가요?", "What is the phlegm like?", [
  sign.coughedUpBlood,
  answer("streaked", "피가 조금 묻거나 녹슨 색이에요", "Streaked with blood, or rusty"),
  answer("coloured", "누렇거나 초록색이에요", "Yellow or green"),
  answer("clear", "맑거나 가래가 없어요", "Clear, or there is none"),
]);

export const heartHistory = ask(
  "heart-history",
  "심장병을 진단받았거나 심장 시술을 받은 적이 있나요?",
  "Any known heart disease, or a past heart procedure?",
  [yes(), no, notSure()],
);

export const pulseNow = ask("pulse", "지금 맥박은 어떤가요?", "What is the pulse like now?", [
  redFlag(
    "unsteady",
    "맥박이 매우 빠르거나 느리면서 쓰러질 것 같아요",
    "A very fast or very slow pulse, and close to fainting",
    "waiting-for-help",
  ),
  answer("uneven", "빠르거나 불규칙하지만 쓰러질 것 같진 않아요", "Fast or uneven, but not close to fainting"),
  answer("steady", "평소와 비슷해요", "Much as usual"),
  notSure(),
]);

export const lastingCough = needsDoctor("lasting", "기침이 3주 넘게 계속돼요", "The cough has lasted over 3 weeks");

export const chokingBaby = redFlag(
  "infant",
  "돌 전 아기가 목이 막혀 울거나 숨 쉬지 못해요",
  "A baby under 1 is choking and cannot cry or breathe",
  "choking-infant",
);
