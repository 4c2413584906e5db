import { answer, anyOf, ask, needsDoctor, needsEr, no, notSure, onlyFor, redFlag, weighs, yes } from "../../authoring";
import { worseningNow } from "../../blocks/followUps";

// Findings

export const feverOnChemotherapy = redFlag(
  "chemotherapy",
  "면역이 크게 떨어져 있는데(항암 치료, 장기 이식, 비장 절제) 열이나 오한이 나요",
  "Fever or chills with very weak immunity (chemotherapy, a transplant or no spleen)",
  "waiting-for-help",
);

export const heatStrokeSigns = redFlag(
  "heat-stroke",
  "더운 곳에 있은 뒤 몸이 불덩이 같고 비틀거리거나 헛소리를 해요",
  "Burning hot after time in the heat, and staggering or not making sense",
  "heat-illness",
);

export const ketoacidosisSigns = redFlag(
  "ketoacidosis",
  "당뇨가 있거나 갈증과 소변이 부쩍 늘었는데 계속 토하거나, 숨이 깊고 빠르거나, 자꾸 처져요 (1형 당뇨는 갈증과 메스꺼움만 있어도)",
  "Diabetes or new heavy thirst and urination, with repeated vomiting, deep fast breathing or drowsiness (in type 1, even thirst with nausea)",
  "high-blood-sugar",
);

export const noUrineAllDay = redFlag(
  "no-urine",
  "18시간 넘게 소변이 안 나왔어요",
  "No urine for 18 hours or more",
  "waiting-for-help",
);

export const feverWithHeadacheAndGlare = redFlag(
  "headache-and-glare",
  "열과 심한 두통이 있고 눈이 부셔 빛을 못 봐요",
  "Fever with a bad headache, and light hurts the eyes",
  "waiting-for-help",
);

export const peelingRash = redFlag(
  "peeling-rash",
  "발진과 함께 피부가 벗겨지거나 입안과 눈이 모두 헐었어요",
  "A rash with skin coming off, or with both a raw mouth and raw eyes",
  "waiting-for-help",
);

export const fastSpreadingSkin = redFlag(
  "spreading-skin",
  "붉게 부은 피부가 몇 시간 새 번지면서 참기 힘들게 아프거나 검게 변해요",
  "Red, swollen skin that spreads by the hour and is unbearably painful or turning dark",
  "waiting-for-help",
);

export const hotAndRigid = redFlag(
  "hot-and-rigid",
  "정신과 약을 먹는데 고열이 나고 근육이 굳거나 움찔거려요",
  "High fever with rigid or jerking muscles, on a psychiatric medicine",
  "waiting-for-help",
);

export const lockedJawAndSpasms = redFlag(
  "locked-jaw",
  "턱이 굳어 입이 안 벌어지고 근육이 아프게 뒤틀려요",
  "The jaw is locked shut, with painful muscle spasms",
  "waiting-for-help",
);

export const lowSugarNotLifting = needsEr(
  "low-sugar",
  "당뇨약이나 인슐린을 쓰는데 단것을 먹어도 떨리고 식은땀이 나요",
  "On diabetes medicine, and still shaky and sweaty after sugar",
  "low-blood-sugar",
);

export const feverAfterTravel = needsEr(
  "travel",
  "열대 지역이나 말라리아 유행 지역에 다녀온 뒤 3개월 안에 열이나 오한이 나요",
  "Fever or chills within 3 months of visiting the tropics or a malaria area",
  "waiting-for-help",
);

export const feverAfterOutdoors = needsEr(
  "outdoors",
  "진드기에 물렸거나 풀밭, 산에 다녀온 뒤 고열과 함께 발진이나 심한 두통이 생겼어요",
  "High fever with a rash or bad headache, after a tick bite, camping or time in fields or woods",
  "waiting-for-help",
);

export const feverWithJaundice = needsEr(
  "yellow-and-fever",
  "눈이나 피부가 노랗고 열이 나거나 배가 아파요",
  "Yellow eyes or skin, with fever or belly pain",
  "waiting-for-help",
);

export const feverWithHotJoint = needsEr(
  "hot-joint",
  "열이 나고 관절 하나가 뜨겁게 부어 움직일 수 없어요",
  "Fever with one hot, swollen joint that cannot be moved",
  "waiting-for-help",
);

export const feverWithBellyPain = needsEr(
  "belly",
  "열이 나고 배 한 곳이 몇 시간째 계속 심하게 아파요",
  "Fever with hours of constant, bad pain in one part of the belly",
  "waiting-for-help",
);

export const kidneyInfectionSigns = needsEr(
  "flank",
  "열과 옆구리 통증이 있고, 토하거나 몸이 덜덜 떨려요",
  "Fever and pain in the side of the back, with vomiting or shaking chills",
  "waiting-for-help",
);

export const feverAroundBirth = needsEr(
  "around-birth",
  "출산 6주 안에 열이 나거나, 임신 중에 열과 함께 배나 옆구리가 아프거나 물이 새요",
  "Fever within 6 weeks of giving birth, or in pregnancy with belly or side pain or leaking fluid",
  "waiting-for-help",
);

export const feverAfterProcedure = needsEr(
  "procedure",
  "2주 안에 수술을 받았거나 투석관, 주사관이 있는데 열이나 오한이 나요",
  "Fever or chills within 2 weeks of surgery, or with a dialysis or drip line",
  "waiting-for-help",
);

export const rigorsWhenFrail = needsEr(
  "frail-with-rigors",
  "65세 이상이거나 당뇨가 있는데, 열이 나며 이가 부딪칠 만큼 떨려요",
  "Fever with teeth-chattering shakes, at 65 or over or with diabetes",
  "waiting-for-help",
);
export const cannotKeepFluids = needsEr(
  "no-fluids",
  "12시간 넘게 물도 못 마시거나 마시는 대로 다 토해요",
  "No drink has stayed down for over 12 hours",
  "waiting-for-help",
);

export const blackStool = needsEr(
  "black-stool",
  "짜장처럼 검은 변이나 많은 피가 섞인 변을 봤어요",
  "Black, tarry stool, or a lot of blood in the stool",
  "internal-bleeding",
);

export const colaUrine = needsEr(
  "cola-urine",
  "근육이 몹시 아프고 소변이 콜라색이에요",
  "Very sore muscles with cola-coloured urine",
  "waiting-for-help",
);

export const drugRashWithFever = needsEr(
  "drug-rash",
  "새 약을 먹은 뒤 온몸 발진과 함께 열이 나요",
  "A widespread rash with fever after a new medicine",
  "waiting-for-help",
);

export const thirstyChild = needsEr(
  "thirsty-child",
  "아이가 요즘 물을 몹시 찾고 소변이 부쩍 늘었으며 살이 빠지거나 지쳐요",
  "A child is newly very thirsty and urinating a lot, and is thinner or worn out",
  "high-blood-sugar",
);

export const feverOverThreeDays = needsDoctor(
  "fever-lasting",
  "38 °C 이상의 열이 3일 넘게 매일 나요",
  "A fever of 38 °C (100.4 °F) or more every day for over 3 days",
);

export const suddenFluSigns = needsDoctor(
  "flu-like",
  "이틀 안에 갑자기 고열(38.5 °C 이상)과 기침이 시작됐고 몸살로 기운이 없어요",
  "Sudden high fever (38.5 °C, 101.3 °F or more) with cough and aches or weakness, begun in the last 2 days",
);

export const feverWhenVulnerable = needsDoctor(
  "vulnerable",
  "38 °C 이상 열이 나는데 65세 이상이거나, 임신 중이거나, 당뇨나 심장·폐·콩팥 질환이 있어요",
  "Fever of 38 °C (100.4 °F) or more when 65 or over, pregnant, or with diabetes or heart, lung or kidney disease",
);

export const feverWithBadThroat = needsDoctor(
  "throat",
  "열이 나고 목이 많이 아픈데, 기침이 없거나 편도에 흰 것이 꼈어요",
  "Fever and a very sore throat, with no cough or with white patches on the tonsils",
);

export const feverWithUrinePain = needsDoctor(
  "urine",
  "열이나 오한이 있고, 소변 볼 때 아프거나 옆구리가 아파요",
  "Fever or chills, with pain on passing urine or in the side of the back",
);

export const feverWithSkinChange = needsDoctor(
  "skin",
  "열과 함께 발진, 검은 딱지, 빨갛게 부은 곳이 있어요",
  "Fever with a rash, a black scab or a red, swollen area",
);

export const unplannedWeightLoss = needsDoctor(
  "weight-loss",
  "빼려고 하지 않았는데 체중이 줄고 있어요",
  "Losing weight without trying",
);

export const thirstAndUrination = needsDoctor(
  "thirst",
  "요즘 갈증이 심하고 소변을 부쩍 많이 봐요",
  "Much thirstier lately, and passing much more urine",
);

export const afterNewMedicine = needsDoctor(
  "new-medicine",
  "약을 새로 먹거나 바꾼 뒤에 시작됐어요",
  "It began after starting or changing a medicine",
);

export const overactiveThyroidSigns = needsDoctor(
  "heat-and-weight",
  "더위를 못 참고 맥박이 빠르며 살이 빠져요",
  "Cannot bear heat, with a fast pulse and weight loss",
);

// Questions

export const feverInPregnancy = onlyFor(
  ["maybePregnant", "earlyPregnancy", "latePregnancy"],
  anyOf(
    "pregnancy-fever",
    "임신 중에는 열을 더 조심해야 해요. 해당하는 것이 있나요?",
    "Fever matters more in pregnancy. Do any apply?",
    [
      redFlag(
        "bleeding-or-fluid",
        "임신 중에 질에서 피나 물이 흘러요",
        "Vaginal bleeding or leaking fluid in pregnancy",
        "pregnancy-warning",
      ),
      redFlag(
        "movements-or-labour",
        "태동이 줄었거나 배가 규칙적으로 뭉쳐요",
        "The unborn baby is moving less, or the belly tightens regularly",
        "pregnancy-warning",
      ),
      needsEr(
        "pain",
        "임신 중에 열이나 오한과 함께 배나 옆구리가 아파요",
        "Fever or chills with belly or side pain, in pregnancy",
        "pregnancy-warning",
      ),
      needsDoctor(
        "fever",
        "임신 중에 38 °C 이상이거나, 재 보진 못했지만 몸이 뜨거워요",
        "38 °C (100.4 °F) or more in pregnancy, or feels hot with no thermometer",
      ),
    ],
  ),
);

export const feverAfterBirth = onlyFor(
  ["afterBirth"],
  anyOf(
    "after-birth-fever",
    "출산 뒤에는 열을 더 조심해야 해요. 해당하는 것이 있나요?",
    "Fever matters more after giving birth. Do any apply?",
    [
      redFlag(
        "bleeding",
        "출산 뒤 출혈이 갑자기 많아졌어요",
        "Bleeding after birth has suddenly become heavy",
        "waiting-for-help",
      ),
      needsEr(
        "womb-or-wound",
        "출산 뒤 아랫배나 상처가 점점 아프거나 오로에서 악취가 나요",
        "Growing pain in the low belly or wound, or foul-smelling discharge, after birth",
        "waiting-for-help",
      ),
      needsEr(
        "fever",
        "출산 6주 안에 38 °C 이상이거나, 재 보진 못했지만 몸이 뜨거워요",
        "38 °C (100.4 °F) or more within 6 weeks of birth, or feels hot with no thermometer",
        "waiting-for-help",
      ),
    ],
  ),
);

export const temperature = ask(
  "temperature",
  "오늘 가장 높았던 체온은 얼마인가요?",
  "What was the highest temperature today?",
  [
    redFlag("extreme", "체온이 41 °C 이상이에요", "A temperature of 41 °C (105.8 °F) or more", "waiting-for-help"),
    answer("high", "39~40.9 °C 사이", "39–40.9 °C (102.2–105.7 °F)"),
    answer("raised", "38~38.9 °C 사이", "38–38.9 °C (100.4–102.1 °F)"),
    answer("normal", "38 °C 미만", "Under 38 °C (100.4 °F)"),
    notSure(),
  ],
);

export const lastUrine = ask("last-urine", "마지막으로 소변을 본 때가 언제인가요?", "When was urine last passed?", [
  noUrineAllDay,
  answer("earlier", "8~18시간 전", "8 to 18 hours ago"),
  answer("recent", "8시간 이내", "In the last 8 hours"),
  notSure(),
]);

export const began = ask("began", "이 증상은 언제 시작됐나요?", "When did this begin?", [
  answer("today", "24시간 이내", "In the last 24 hours"),
  answer("days", "1~7일 전", "1 to 7 days ago"),
  answer("longer", "일주일보다 전", "Over a week ago"),
  notSure(),
]);

export const longTermIllness = ask(
  "long-term-illness",
  "당뇨나 심장, 폐, 콩팥, 간 질환이 있나요?",
  "Any diabetes, or heart, lung, kidney or liver disease?",
  [yes(), no, notSure()],
);

export const dailyMedicines = ask(
  "daily-medicines",
  "매일 먹는 약이 있나요? 있다면 약 봉투를 챙겨 주세요.",
  "Is any medicine taken every day? If so, bring it along.",
  [yes(), no, notSure()],
);

export const diabetesTreatment = ask(
  "diabetes-treatment",
  "당뇨 치료는 어떻게 하고 있나요?",
  "How is the diabetes treated?",
  [
    answer("insulin", "인슐린을 맞아요", "With insulin"),
    answer("tablets", "먹는 약이나 다른 주사를 써요", "With tablets, or another injection"),
    answer("untreated", "약을 안 쓰거나 당뇨가 없어요", "No medicine, or no diabetes"),
    notSure(),
  ],
);

export const illContacts = ask(
  "ill-contacts",
  "주변에 비슷하게 아픈 사람이 있나요?",
  "Is anyone close by ill in the same way?",
  [yes(), no, notSure()],
);

/** Opens an ER branch that "fever with weak immunity" can lead to. */
export const worseningInfection = { ...worseningNow, answers: [feverOnChemotherapy, ...worseningNow.answers] };

export const needsFeverMedicine = weighs(
  10,
  "needs-relief",
  "열 때문에 힘들어 해열제가 필요해요",
  "Uncomfortable enough to need a fever medicine",
);

export const yellowEyes = needsDoctor(
  "yellow",
  "눈이 노랗거나 소변이 진한 갈색이에요",
  "Yellow eyes, or dark brown urine",
);
