import { answer, anyOf, ask, needsDoctor, needsEr, no, redFlag, yes } from "../../authoring";
import * as sign from "../../blocks/signs";

export const noisyBreathIn = redFlag(
  "stridor",
  "가만히 있어도 숨을 들이쉴 때 목에서 거친 쇳소리가 나요",
  "A harsh, high-pitched noise on breathing in, even at rest",
  "breathing-trouble",
);

export const swollenMouthFloor = redFlag(
  "mouth-floor",
  "혀 밑이나 턱 아래가 단단하게 부어 혀가 들리거나 숨쉬기 힘들어요",
  "Hard swelling under the tongue or chin that lifts the tongue or hinders breathing",
  "breathing-trouble",
);

export const cannotDrink = needsEr(
  "cannot-drink",
  "물도 전혀 못 마시거나 12시간 넘게(아이는 8시간) 소변이 없어요",
  "Unable to drink at all, or no urine for 12 hours (8 in a child)",
  "waiting-for-help",
);

export const mouthWillNotOpen = needsEr(
  "cannot-open",
  "붓고 아파서 입이 손가락 두 개만큼도 안 벌어져요",
  "Swelling and pain stop the mouth opening two fingers wide",
  "waiting-for-help",
);

export const spreadingFaceSwelling = needsEr(
  "face-swelling",
  "얼굴 부기가 눈이나 목으로 번지거나, 부으면서 38.5 °C 이상 열이 나요",
  "Face swelling that is spreading to the eye or neck, or with a fever of 38.5 °C (101.3 °F)",
  "waiting-for-help",
);

export const neckLump = needsDoctor(
  "neck-lump",
  "목에 2주 넘게 없어지지 않는 혹이 있어요",
  "A neck lump that has stayed for over 2 weeks",
);

export const chokingNow = redFlag(
  "choking",
  "목이 막혀 말도 기침도 못 해요",
  "Choking, unable to speak or cough",
  "choking-adult",
);

export const airwayNow = anyOf(
  "airway-now",
  "지금 숨쉬기와 삼키기는 어떤가요?",
  "Is any of this happening to breathing or swallowing now?",
  [
    sign.fightingForBreath,
    redFlag(
      "must-sit-up",
      "누우면 숨이 막혀 앞으로 숙이고 앉아 있어야 해요",
      "Has to sit leaning forward to breathe",
      "breathing-trouble",
    ),
    redFlag(
      "closing",
      "목 안이 빠르게 좁아지는 느낌이에요",
      "The throat feels as if it is closing fast",
      "breathing-trouble",
    ),
  ],
);

export const canSwallow = ask("can-swallow", "지금 무엇까지 삼킬 수 있나요?", "What can be swallowed now?", [
  redFlag("nothing", "침도 삼키지 못해요", "Not even saliva can be swallowed", "breathing-trouble"),
  answer("saliva", "침만 겨우 삼켜요", "Only saliva"),
  answer("liquids", "물이나 죽", "Drinks or soft food"),
  answer("solids", "보통 음식", "Ordinary food"),
]);

export const recentDentalWork = ask(
  "dental-work",
  "최근 2주 안에 치과 치료를 받았나요?",
  "Any dental treatment in the last 2 weeks?",
  [yes(), no],
);

export const oftenGoesDownWrong = needsDoctor(
  "often",
  "먹거나 마실 때 자주 사레들려요",
  "Food or drink often goes down the wrong way",
  "swallowing-trouble",
);
