import { answer, ask, needsDoctor, needsEr, no, notSure, redFlag, yes } from "../../authoring";

export const fluidAfterHeadInjury = redFlag(
  "after-head-injury",
  "머리를 다친 뒤 귀에서 피가 나거나 귀, 코에서 맑은 물이 흘러요",
  "Blood from an ear, or clear fluid from an ear or the nose, after a head injury",
  "head-injury",
);

export const cannotStandForDizziness = redFlag(
  "unsteady",
  "갑자기 어지러워 혼자 서거나 걸을 수 없어요",
  "Suddenly too dizzy to stand or walk unaided",
  "stroke",
);

export const swellingBehindEar = needsEr(
  "behind-ear",
  "귀 뒤의 뼈가 빨갛게 붓거나 귓바퀴가 앞으로 밀려 나왔어요",
  "The bone behind the ear is red and swollen, or the ear is pushed forward",
  "waiting-for-help",
);

export const weakFace = needsEr(
  "weak-face",
  "귀 증상과 함께 얼굴 한쪽이 잘 안 움직여요",
  "One side of the face moves poorly along with the ear trouble",
  "waiting-for-help",
);

export const deepEarInfection = needsEr(
  "deep-infection",
  "당뇨나 면역 저하가 있는데 귀에서 고름이 나고 잠을 못 잘 만큼 아파요",
  "Diabetes or weak immunity, with ear discharge and pain that prevents sleep",
  "waiting-for-help",
);

export const sinusSpreadToEye = needsEr(
  "eye-swelling",
  "한쪽 눈 주위가 빨갛게 붓고, 열이 나거나 눈을 움직일 때 아파요",
  "Red swelling around one eye, with fever or pain on moving it",
  "waiting-for-help",
);

export const suddenHearingLoss = needsDoctor(
  "sudden-loss",
  "한쪽 귀가 갑자기 잘 안 들려요 (오늘 꼭 진료받으세요)",
  "Hearing in one ear has suddenly dropped (it must be seen today)",
  "hearing-change",
);

export const worseAfterBetter = needsDoctor(
  "worse-again",
  "감기가 낫다가 열이나 얼굴 통증과 함께 다시 심해졌어요",
  "A cold was easing, then came back worse with fever or face pain",
);

export const batteryInEar = redFlag(
  "battery",
  "귀에 단추형 전지가 들어갔을 수 있어요",
  "A button battery may be in the ear",
  "object-in-ear-or-nose",
);

export const hearingOrBalance = needsDoctor("hearing", "잘 안 들리거나 어지러워요", "Reduced hearing, or dizziness");

export const lastingFever = needsDoctor(
  "fever",
  "열이 39 °C 이상이거나 3일 넘게 나요",
  "A fever of 39 °C (102.2 °F), or any fever for over 3 days",
);

export const whichEar = ask("which-ear", "어느 쪽 귀인가요?", "Which ear is it?", [
  answer("left", "왼쪽", "Left"),
  answer("right", "오른쪽", "Right"),
  answer("both", "양쪽", "Both"),
  notSure(),
]);

export const earTrigger = ask("ear-trigger", "증상이 생기기 전에 이런 일이 있었나요?", "Did any of these come first?", [
  answer("cold", "감기", "A cold"),
  answer("water", "물놀이나 귀 파기", "Swimming, or cleaning the ear"),
  answer("pressure", "비행, 잠수, 큰 소리, 충격", "A flight, a dive, a loud noise or a blow"),
  answer("nothing", "특별한 일은 없었어요", "Nothing in particular"),
  notSure(),
]);

export const earHistory = ask(
  "ear-history",
  "귀 수술을 받았거나 고막에 구멍이 난 적이 있나요?",
  "Any past ear operation, or a hole in the eardrum?",
  [yes(), no, notSure()],
);

export const mucusLook = ask("mucus", "콧물이 어떤가요?", "What is the mucus like?", [
  answer("thick", "누렇거나 초록색이에요", "Yellow or green"),
  answer("bloody", "피가 섞여요", "Blood-stained"),
  answer("clear", "맑아요", "Clear"),
  answer("dry", "콧물은 없어요", "There is none"),
]);

export const sinusHistory = ask(
  "sinus-history",
  "축농증을 앓았거나 코 수술을 받은 적이 있나요?",
  "Any past sinus infection or nose operation?",
  [yes(), no, notSure()],
);
