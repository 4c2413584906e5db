/** Signs and questions about the spine, limbs and joints. */
import { answer, anyOf, ask, needsDoctor, needsEr, no, notSure, onlyFor, redFlag, weighs, yes } from "../../authoring";

export const heartPainElsewhere = redFlag(
  "referred-heart-pain",
  "움직임과 상관없는 통증에 식은땀, 메스꺼움, 숨참이 함께 있어요",
  "Pain that movement does not change, with cold sweat, nausea or breathlessness",
  "heart-attack",
);

export const suddenHeavyAche = redFlag(
  "heavy-ache",
  "까닭 없이 갑자기 짓누르듯 아프고, 자세를 바꿔도 15분 넘게 그대로예요",
  "A sudden, unexplained heavy ache for over 15 minutes, the same in every position",
  "heart-attack",
);

export const tearingPain = redFlag(
  "tearing",
  "등, 가슴, 배가 갑자기 찢어지듯 아파요",
  "Sudden tearing or ripping pain in the back, chest or belly",
  "waiting-for-help",
);

export const coldLimb = redFlag(
  "cold-limb",
  "한쪽 손이나 발이 갑자기 차갑고 하얗거나 파랗게 변해 돌아오지 않아요",
  "One hand or foot has suddenly turned cold and pale or blue, and stays so",
  "waiting-for-help",
);

export const lungClotSigns = redFlag(
  "lung-clot",
  "갑자기 숨이 차거나, 가슴이 아프거나, 기침에 피가 나와요",
  "Sudden breathlessness, chest pain, or coughing blood",
  "breathing-trouble",
);

export const lostBladderControl = redFlag(
  "bladder-change",
  "소변이 안 나오거나 대소변이 새는 증상이 새로 생겼어요",
  "Newly unable to pass urine, or to control the bladder or bowels",
  "waiting-for-help",
);

export const saddleNumbness = redFlag(
  "saddle-numbness",
  "항문이나 성기 주변의 감각이 둔해졌어요",
  "New numbness around the anus or genitals",
  "waiting-for-help",
);

export const bothLegsWeak = redFlag(
  "both-legs-weak",
  "양쪽 다리 모두 힘이 빠지거나 감각이 없어져요",
  "Both legs are becoming weak or numb",
  "waiting-for-help",
);

export const deepInfection = redFlag(
  "deep-infection",
  "붉게 부은 곳이 번지면서 참을 수 없이 아프거나 보라색, 검은색으로 변해요",
  "A red, swollen area is spreading and unbearably painful, or turning purple or black",
  "waiting-for-help",
);

export const tightMuscle = redFlag(
  "tight-muscle",
  "다치거나 깁스한 뒤 근육이 돌처럼 붓고 통증이 참을 수 없이 심해져요",
  "After an injury or cast, the muscle is rock hard and the pain is becoming unbearable",
  "waiting-for-help",
);

export const lockjaw = redFlag(
  "lockjaw",
  "턱이 굳어 입이 잘 안 벌어지고 근육 경련이 일어나요",
  "The jaw is stiff and hard to open, with muscle spasms",
  "waiting-for-help",
);

export const legClotSigns = needsEr(
  "leg-clot",
  "다치지 않았는데 한쪽 종아리나 다리 전체가 반대쪽보다 굵게 붓고 아파요",
  "One whole calf or leg is swollen bigger than the other and aches, with no injury",
  "waiting-for-help",
);

export const hotJointWithFever = needsEr(
  "hot-joint",
  "관절 하나가 뜨겁게 붓고, 열이나 오한이 나요",
  "One joint is hot and swollen, with fever or chills",
  "waiting-for-help",
);

export const outOfShape = needsEr(
  "out-of-shape",
  "다친 뒤 뼈가 휘었거나 관절이 어긋나 보여요",
  "A bone or joint looks bent or out of place after an injury",
  "fracture",
);

export const colaUrine = needsEr(
  "cola-urine",
  "근육이 아프고 소변이 콜라색이에요",
  "Muscle pain with cola-coloured urine",
  "waiting-for-help",
);

export const racingRedness = needsEr(
  "racing-redness",
  "붉은 부위가 한두 시간 새 눈에 띄게 번지거나, 39 °C 이상 열에 몸이 덜덜 떨려요",
  "Redness spreading by the hour, or with shaking chills and 39 °C (102.2 °F) or more",
  "waiting-for-help",
);

export const warmRedPatch = needsDoctor(
  "red-patch",
  "피부 한 곳이 붉고 따뜻하며 누르면 아파요",
  "A patch of skin is red, warm and tender",
  "skin-infection",
);

export const hotJoint = needsDoctor(
  "swollen-joint",
  "열은 없지만 관절이 붉고 뜨겁게 부었어요",
  "A joint is red, hot and swollen, with no fever",
);

export const boneWarning = needsDoctor(
  "bone-warning",
  "암을 앓았거나, 까닭 없이 살이 빠지거나, 가만히 있어도 밤마다 아파요",
  "Past cancer, unexplained weight loss, or pain every night even when lying still",
);

export const acheOnExertion = needsEr(
  "on-exertion",
  "팔을 쓰지 않아도 빨리 걷거나 계단을 오르면 팔이나 어깨가 아프고, 쉬면 사라져요",
  "Brisk walking or stairs, not using the arm, bring on an arm or shoulder ache that stops with rest",
  "heart-attack",
);

export const limpingChild = onlyFor(
  ["infant", "child"],
  anyOf("child-leg", "아이에게 이런 모습이 있나요?", "Does the child have any of these?", [
    needsEr(
      "limp-with-fever",
      "아이가 열이 나면서 다리를 절거나 움직이지 않아요",
      "The child has a fever and limps or will not move the leg",
      "limping-child",
    ),
    needsEr(
      "will-not-stand",
      "아이가 아픈 다리를 전혀 딛지 않아요",
      "The child will put no weight at all on the leg",
      "limping-child",
    ),
    needsDoctor("limp", "아이가 다리를 절어요", "The child is limping", "limping-child"),
    needsDoctor(
      "pale-or-bruised",
      "아이가 창백하거나 까닭 없는 멍이 있어요",
      "The child is pale or has unexplained bruises",
      "limping-child",
    ),
  ]),
);

export const painRelief = onlyFor(
  ["child", "adult", "older"],
  ask("relief", "쉬면 통증이 어떤가요?", "How is the pain with rest?", [
    weighs(
      10,
      "needs-relief",
      "쉬어도 아파서 진통제나 파스가 필요해요",
      "It hurts enough to need a painkiller or patch",
    ),
    answer("eases", "가볍거나 나아지고 있어요", "It is mild, or easing"),
  ]),
);

export const howItBegan = ask("onset", "통증이 어떻게 시작됐나요?", "How did the pain begin?", [
  answer("injury", "넘어지거나 부딪치거나 삐끗한 뒤", "After a fall, knock or twist"),
  answer("overuse", "무거운 것을 들거나 많이 쓴 뒤", "After lifting or heavy use"),
  answer("sudden", "까닭 없이 갑자기", "Suddenly, for no clear reason"),
  answer("gradual", "서서히", "Little by little"),
  notSure(),
]);

export const bloodFlow = ask(
  "blood-flow",
  "아픈 쪽 손끝이나 발끝은 어떤가요?",
  "How are the fingers or toes on that side?",
  [
    redFlag(
      "cut-off",
      "손끝이나 발끝이 차갑고 파랗거나 감각이 전혀 없어요",
      "The fingers or toes are cold and blue, or have no feeling",
      "waiting-for-help",
    ),
    answer("tingling", "따뜻하지만 저리거나 감각이 둔해요", "Warm, but tingling or a little numb"),
    answer("normal", "따뜻하고 감각이 있어요", "Warm, with feeling"),
  ],
);

export const feverNow = ask("fever-now", "열이 38 °C 이상인가요?", "Is there a fever of 38 °C (100.4 °F) or more?", [
  yes(),
  no,
  notSure(),
]);

export const clotRisk = ask(
  "clot-risk",
  "최근 3개월 안에 수술, 입원, 깁스, 장거리 여행을 했나요?",
  "Any surgery, hospital stay, cast or long journey in the last 3 months?",
  [yes(), no],
);

export const jointProcedure = ask(
  "joint-procedure",
  "그 관절에 수술을 받은 적이 있거나 최근 주사를 맞았나요?",
  "Has that joint had surgery, or a recent injection?",
  [yes(), no],
);

export const noBetterInTwoWeeks = needsDoctor(
  "lasting",
  "2주가 지나도 나아지지 않아요",
  "It is no better after 2 weeks",
);
