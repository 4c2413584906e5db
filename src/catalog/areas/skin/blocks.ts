/** Signs and questions about rashes, allergy and skin infection. */
import { answer, anyOf, ask, needsDoctor, needsEr, no, notSure, onlyFor, redFlag, weighs, yes } from "../../authoring";

export const allergicBreathing = redFlag(
  "allergic-breathing",
  "갑자기 숨이 차거나 쌕쌕거리거나 목이 조여요",
  "Sudden trouble breathing, wheezing or a tight throat",
  "anaphylaxis",
);

export const allergicCollapse = redFlag(
  "allergic-collapse",
  "갑자기 두드러기가 돋으면서 쓰러질 듯 어지럽거나 토해요",
  "Sudden hives with faintness or vomiting",
  "anaphylaxis",
);

export const peelingSkin = redFlag(
  "peeling-skin",
  "아픈 발진이 번지며 살갗이 벗겨지거나, 입안과 눈이 함께 헐었어요",
  "A painful, spreading rash with skin peeling off, or with both a raw mouth and sore eyes",
  "waiting-for-help",
);

export const toxicShock = redFlag(
  "toxic-shock",
  "고열이 나고 온몸이 햇볕에 탄 듯 붉으며 쓰러질 듯 어지러워요",
  "High fever and faintness, with sunburn-like redness all over",
  "waiting-for-help",
);

export const infectionAroundEye = needsEr(
  "around-eye",
  "한쪽 눈 둘레가 온통 붉게 붓고, 열이 나거나 눈을 움직이면 아파요",
  "Red swelling all round one eye, with fever or pain on moving the eye",
  "waiting-for-help",
);

export const blistersNearEye = needsEr(
  "blisters-near-eye",
  "한쪽 눈 주위, 이마, 코끝에 아픈 물집이 났어요",
  "Painful blisters around one eye, on one side of the forehead or on the tip of the nose",
  "waiting-for-help",
);

export const infectionAtRisk = needsEr(
  "fever-at-risk",
  "당뇨나 면역 저하가 있는데 피부가 붉게 붓고 열이 나요",
  "Red, swollen skin and a fever, with diabetes or weak immunity",
  "waiting-for-help",
);

export const rashAfterMedicine = needsEr(
  "medicine-and-fever",
  "새 약을 먹은 뒤 발진이 나고, 고열이나 물집, 얼굴 부기가 있어요",
  "A rash after a new medicine, with high fever, blisters or a swollen face",
  "waiting-for-help",
);

export const soresOnEczema = needsEr(
  "sores-on-eczema",
  "습진 위에 아픈 물집과 파인 상처가 빠르게 번져요",
  "Painful blisters and punched-out sores are spreading fast over eczema",
  "waiting-for-help",
);

export const bandOfBlisters = needsDoctor(
  "one-sided-band",
  "몸 한쪽에만 띠 모양으로 아픈 발진이나 물집이 났어요",
  "A painful band of rash or blisters on one side of the body",
  "blister",
);

export const yellowCrusts = needsDoctor(
  "yellow-crusts",
  "고름이 나오거나 꿀색 딱지가 번져요",
  "Pus, or spreading honey-coloured crusts",
  "skin-infection",
);

export const redStreak = needsDoctor(
  "red-streak",
  "붉은 줄이 팔이나 다리를 타고 올라가요",
  "A red streak is running up the arm or leg",
  "skin-infection",
);

export const slowToHeal = needsDoctor(
  "slow-to-heal",
  "당뇨, 혈액순환 장애, 면역 저하가 있어요",
  "Diabetes, poor circulation or weak immunity",
);

export const feverishInfection = needsDoctor(
  "fever",
  "피부 염증과 함께 38 °C 이상 열이 나요",
  "Inflamed skin with a fever of 38 °C (100.4 °F) or more",
  "skin-infection",
);

export const newbornSkin = onlyFor(
  ["under3Months"],
  anyOf("newborn-skin", "아기 피부가 이런 상태인가요?", "Does the baby's skin show any of these?", [
    needsEr(
      "blisters",
      "3개월 미만 아기에게 물집이나 고름이 생겼어요",
      "Blisters or pus on a baby under 3 months",
      "very-ill-baby",
    ),
    needsEr(
      "hot-swelling",
      "3개월 미만 아기의 배꼽 둘레나 피부가 붉고 뜨겁게 부었어요",
      "Hot, red swelling of the navel or skin in a baby under 3 months",
      "very-ill-baby",
    ),
  ]),
);

export const itchRelief = onlyFor(
  ["child", "adult", "older"],
  ask("relief", "얼마나 가렵거나 따가운가요?", "How much does it itch or sting?", [
    weighs(
      10,
      "needs-relief",
      "가렵거나 따가워서 연고나 약이 필요해요",
      "It itches or stings enough to need a cream or medicine",
    ),
    answer("mild", "괜찮거나 참을 만해요", "Little or not at all"),
  ]),
);

export const whenItAppeared = ask("appeared", "언제 처음 생겼나요?", "When did it first appear?", [
  answer("today", "하루 이내", "In the last day"),
  answer("days", "2~3일 전", "2 or 3 days ago"),
  answer("longer", "그보다 전", "Longer ago"),
  notSure(),
]);

export const newMedicine = ask(
  "new-medicine",
  "최근 두 달 안에 새로 쓰기 시작한 약이 있나요?",
  "Any new medicine in the last two months?",
  [yes(), no, notSure()],
);

export const patchSize = ask("size", "그 부위가 얼마나 넓은가요?", "How big is the area?", [
  answer("coin", "동전만 하거나 더 작아요", "A coin or smaller"),
  answer("palm", "손바닥만 해요", "About the size of a palm"),
  answer("larger", "손바닥보다 넓어요", "Bigger than a palm"),
]);

export const bandOnPainfulSide = needsDoctor(
  "band-of-blisters",
  "아픈 쪽 피부에 띠 모양 발진이나 물집이 있어요",
  "A band of rash or blisters on the painful side",
  "blister",
);
