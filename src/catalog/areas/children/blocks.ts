import { answer, anyOf, ask, needsDoctor, needsEr, no, notSure, onlyFor, redFlag, yes } from "../../authoring";
import * as sign from "../../blocks/signs";
import { AGE, whoAmong } from "../../blocks/who";

export const whichChild = whoAmong(AGE.under3Months, AGE.infant, AGE.child);

/** For what healthy newborns also do, such as crying or spitting up. */
export const whichChildOftenWell = whoAmong(AGE.under3MonthsOftenWell, AGE.infant, AGE.child);

// Findings

export const greenVomit = redFlag(
  "green-vomit",
  "짙은 초록색 물을 토했어요",
  "Vomit that is dark green",
  "very-ill-baby",
);

export const screamingSpells = redFlag(
  "screaming-spells",
  "다리를 끌어당기며 자지러지게 울다가 창백하게 처지기를 반복해요",
  "Bouts of screaming with the legs drawn up, and pale or listless in between",
  "very-ill-baby",
);

export const jellyStool = redFlag(
  "jelly-stool",
  "딸기잼 같은 붉고 끈적한 변을 봤어요",
  "Stool like red jelly",
  "very-ill-baby",
);

export const swallowedBatteryOrMagnet = redFlag(
  "battery",
  "단추 전지나 자석을 삼켰을 수 있어요",
  "May have swallowed a button battery or magnets",
  "swallowed-object",
);

export const swallowedPoison = redFlag(
  "poison",
  "약, 세제 같은 해로운 것을 삼켰을 수 있어요",
  "May have swallowed a medicine, cleaner or other poison",
  "poisoning",
);

export const painfulGroin = redFlag(
  "groin",
  "고환이 갑자기 아프거나 부었거나, 사타구니에 단단하고 아픈 혹이 있어요",
  "A suddenly painful or swollen testicle, or a hard, painful lump in the groin",
  "groin-or-testicle",
);

export const driedOutChild = needsEr(
  "dried-out",
  "8시간 넘게 소변이 없고, 입이 마르거나 울어도 눈물이 안 나요",
  "No urine for over 8 hours, with a dry mouth or no tears",
  "dehydration",
);

export const vomitingEverySip = needsEr(
  "no-sips",
  "한 모금씩 먹여도 8시간 넘게 다 토해요",
  "Even small sips have come back up for over 8 hours",
  "waiting-for-help",
);

export const lowerRightBellyPain = needsEr(
  "lower-right",
  "오른쪽 아랫배가 아프거나, 배가 아파 걷거나 뛰지 못해요",
  "Pain low on the right of the belly, or too much belly pain to walk or jump",
  "waiting-for-help",
);

export const bloodyDiarrhea = needsEr(
  "bloody-diarrhea",
  "아이가 피 섞인 설사를 해요",
  "The child has bloody diarrhoea",
  "waiting-for-help",
);

export const paleAfterDiarrhea = needsEr(
  "pale-after-diarrhea",
  "설사를 한 뒤 창백하고 소변이 줄었거나, 붓거나 멍이 들어요",
  "After diarrhoea, pale with little urine, puffiness or bruises",
  "waiting-for-help",
);

export const longFeverWithRedEyes = needsEr(
  "red-eyes-and-lips",
  "열이 5일 이상 나고 눈, 입술, 혀가 빨갛거나 손발이 부었어요",
  "Fever for 5 days or more, with red eyes, lips or tongue, or swollen hands and feet",
  "waiting-for-help",
);

export const rashFromWristsAndAnkles = needsEr(
  "spreading-rash",
  "고열과 두통이 있고 손목, 발목에서 시작한 발진이 번져요",
  "High fever and headache, with a rash spreading from the wrists and ankles",
  "waiting-for-help",
);

export const feverAndWillNotWalk = needsEr(
  "limb-and-fever",
  "열이 나고, 걷지 않으려 하거나 한쪽 팔다리를 안 써요",
  "Fever, and refusing to walk or to use a limb",
  "waiting-for-help",
);

export const forcefulVomiting = needsEr(
  "forceful",
  "어린 아기가 먹을 때마다 분수처럼 뿜으며 토해요",
  "A young baby vomits with great force after every feed",
  "waiting-for-help",
);

export const drinkingLess = needsDoctor(
  "drinking-less",
  "평소의 절반도 못 마시거나 소변이 눈에 띄게 줄었어요",
  "Drinking under half the usual amount, or passing clearly less urine",
);

export const barkingCough = needsDoctor(
  "barking",
  "개 짖는 듯한 컹컹 기침을 해요",
  "A barking cough, like a seal",
  "child-cough",
);
export const whoopingCough = needsDoctor(
  "whoop",
  "숨 쉴 틈 없이 몰아서 기침하고 끝에 '흡' 소리가 나요",
  "Long fits of coughing that end in a whoop",
  "child-cough",
);
export const childEarSigns = needsDoctor(
  "ear",
  "귀가 아프다고 하거나, 귀를 잡고 울거나, 귀에서 진물이 나요",
  "Earache, tugging an ear and crying, or fluid from an ear",
);

export const feverLateInCold = needsDoctor(
  "late-fever",
  "감기를 며칠 앓다가 새로 열이 나거나, 내렸던 열이 다시 나요",
  "A new fever several days into a cold, or a fever back after a day without",
);

export const highFeverUnderSixMonths = needsDoctor(
  "young-and-hot",
  "생후 3~6개월인데 39 °C 이상이거나, 재 보진 못했지만 몸이 뜨거워요",
  "Aged 3–6 months, with 39 °C (102.2 °F) or more, or feels hot with no thermometer",
);

// Questions

/** For symptoms of any age, whose first question has no room for the signs of a very ill child. */
export const veryIllChildSigns = onlyFor(
  ["infant", "child"],
  anyOf("very-ill-child", "아이에게 이런 모습이 있나요?", "Does the child have any of these?", [
    sign.floppyChild,
    sign.childWorkingToBreathe,
    sign.paleOrBlueChild,
    sign.abnormalCryOrFontanelle,
  ]),
);

export const alertness = ask("alertness", "지금 아이의 반응은 어떤가요?", "How is the child responding now?", [
  sign.floppyChild,
  answer("subdued", "기운은 없지만 눈을 맞추고 반응해요", "Subdued, but looks at you and responds"),
  answer("usual", "평소와 비슷해요", "Much as usual"),
]);

export const childBreathing = ask(
  "child-breathing",
  "옷을 올리고 보면 숨 쉬는 모습이 어떤가요?",
  "With the top lifted, how does the breathing look?",
  [
    sign.childWorkingToBreathe,
    answer("quick", "평소보다 빠르지만 힘들어 보이진 않아요", "Quicker than usual, but with no effort"),
    answer("easy", "편안해요", "Easy"),
  ],
);

export const vaccinations = ask(
  "vaccinations",
  "예방접종을 나이에 맞게 다 했나요?",
  "Are the vaccinations up to date?",
  [yes(), no, notSure()],
);
