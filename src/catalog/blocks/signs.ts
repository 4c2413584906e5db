/** Red flags that many symptoms share. Each is worded to stand alone, and to fit oneself or someone else. */
import { redFlag } from "../authoring";

export const unresponsive = redFlag(
  "unresponsive",
  "깨우기 어렵거나 불러도 반응이 없어요",
  "Hard to wake, or not responding",
  "unresponsive",
);
export const newConfusion = redFlag(
  "confusion",
  "갑자기 횡설수설하거나 심하게 처져요",
  "Newly confused or unusually drowsy",
  "confusion",
);
export const fightingForBreath = redFlag(
  "breathless",
  "숨이 차서 말을 잇기 어렵거나 입술이 파래요",
  "Too breathless to finish a sentence, or blue lips",
  "breathing-trouble",
);
export const swollenAirway = redFlag(
  "swollen-airway",
  "입술, 혀, 목 안이 갑자기 부어올라요",
  "Sudden swelling of the lips, tongue or throat",
  "anaphylaxis",
);
export const droolingMuffledVoice = redFlag(
  "drooling",
  "침도 못 삼켜 흘리거나, 입에 뭘 문 듯한 목소리가 나요",
  "Drooling and unable to swallow, or a muffled voice",
  "breathing-trouble",
);
export const heartAttackSigns = redFlag(
  "heart-attack",
  "가슴이 짓눌리거나 조이는데 15분 넘게 가거나 식은땀, 메스꺼움, 숨참이 함께 있어요 (12시간 이내)",
  "Chest pressure or tightness for over 15 minutes, or with sweat, nausea or breathlessness (now or in the last 12 hours)",
  "heart-attack",
);
export const strokeSigns = redFlag(
  "stroke",
  "갑자기 한쪽 얼굴이나 팔다리가 마비되거나 말이 어눌해졌어요 (24시간 이내, 지금 괜찮아도)",
  "Sudden face droop, a weak or numb side, or slurred speech (in the last 24 hours, even if gone)",
  "stroke",
);
export const thunderclapHeadache = redFlag(
  "thunderclap",
  "겪어 본 적 없는 극심한 두통이 1분 안에 갑자기 시작됐어요",
  "The worst headache ever, at its peak within a minute",
  "stroke",
);
export const suddenSightLoss = redFlag(
  "sight-loss",
  "갑자기 눈이 안 보이거나 둘로 보여요",
  "Sudden loss of sight, or seeing double",
  "stroke",
);
export const hadSeizure = redFlag("seizure", "경련(발작)을 했어요", "A seizure (fit)", "seizure");
export const feverWithStiffNeck = redFlag(
  "stiff-neck",
  "열이 나고 목이 뻣뻣해 고개를 숙일 수 없어요",
  "Fever with a neck too stiff to bend forward",
  "waiting-for-help",
);
export const nonFadingRash = redFlag(
  "non-fading-rash",
  "유리컵으로 눌러도 사라지지 않는 붉거나 보라색 반점이 생겼어요",
  "New red or purple spots that do not fade under a pressed glass",
  "waiting-for-help",
);
export const sepsisSigns = redFlag(
  "sepsis",
  "열이나 오한과 함께 정신이 흐리거나, 숨이 매우 가쁘거나, 피부가 얼룩덜룩해요",
  "Fever or chills with confusion, very fast breathing or mottled skin",
  "waiting-for-help",
);
export const shockSigns = redFlag(
  "shock",
  "쓰러졌거나, 창백하고 식은땀이 나며 일어설 수 없어요",
  "Collapsed, or pale, clammy and too faint to stand",
  "waiting-for-help",
);
export const unstoppableBleeding = redFlag(
  "heavy-bleeding",
  "피가 뿜어져 나오거나 10분 동안 눌러도 멈추지 않아요",
  "Blood is spurting, or will not stop after 10 minutes of pressure",
  "heavy-bleeding",
);
export const vomitedBlood = redFlag(
  "vomited-blood",
  "피나 커피 찌꺼기 같은 것을 토했어요",
  "Vomited blood, or what looks like coffee grounds",
  "internal-bleeding",
);
export const coughedUpBlood = redFlag(
  "coughed-blood",
  "기침할 때 가래에 묻는 정도보다 많은 피가 나와요",
  "Coughing up more than streaks of blood",
  "internal-bleeding",
);
export const suddenSevereBellyPain = redFlag(
  "severe-belly",
  "배가 갑자기 참을 수 없이 아프거나 판자처럼 딱딱해요",
  "Sudden, unbearable belly pain, or a belly as hard as a board",
  "waiting-for-help",
);
export const intentToSelfHarm = redFlag(
  "self-harm-intent",
  "스스로를 해칠 계획이 있거나 지금 그럴 것 같아요",
  "A plan to self-harm, or feeling close to acting on it",
  "suicidal-thoughts",
);

// Babies and young children

export const floppyChild = redFlag(
  "floppy",
  "아이가 축 늘어지거나 깨우기 어려워요",
  "The child is floppy or hard to wake",
  "very-ill-baby",
);
export const childWorkingToBreathe = redFlag(
  "indrawing",
  "숨 쉴 때 끙끙대거나 갈비뼈 아래가 쑥 들어가요",
  "Grunting, or the chest pulls in with each breath",
  "breathing-trouble",
);
export const paleOrBlueChild = redFlag(
  "pale-or-blue",
  "피부나 입술이 파랗거나 잿빛이거나 얼룩덜룩해요",
  "Blue, grey or mottled skin or lips",
  "very-ill-baby",
);
export const abnormalCryOrFontanelle = redFlag(
  "abnormal-cry",
  "울음소리가 약하거나 날카롭거나, 숨구멍(대천문)이 불룩해요",
  "A weak or high-pitched cry, or a bulging soft spot",
  "very-ill-baby",
);
