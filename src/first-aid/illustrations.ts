import type { Localized } from "../catalog/localized";

export const IMAGE_KEYS = [
  "cpr-adult-hands",
  "cpr-child-hand",
  "cpr-infant-thumbs",
  "aed-pads",
  "back-blows",
  "abdominal-thrusts",
  "infant-back-blows",
  "infant-chest-thrusts",
  "recovery-position",
  "head-tilt",
  "direct-pressure",
  "tourniquet",
  "auto-injector",
  "nosebleed",
  "cool-burn",
  "eye-rinse",
] as const;
export type ImageKey = (typeof IMAGE_KEYS)[number];

export const ILLUSTRATION_ALT: Record<ImageKey, Localized> = {
  "cpr-adult-hands": {
    ko: "바로 누운 성인 옆에 무릎을 꿇고, 깍지 낀 두 손의 손꿈치를 가슴뼈 아래쪽 절반에 댄 모습. 팔은 곧게 펴고 어깨는 손 바로 위에 있어요.",
    en: "A helper kneels beside an adult lying face up, hands interlocked with the heel on the lower half of the breastbone, arms straight and shoulders directly above.",
  },
  "cpr-child-hand": {
    ko: "바로 누운 어린이의 가슴뼈 아래쪽 절반에 한 손의 손꿈치를 대고 팔을 곧게 편 모습.",
    en: "The heel of one hand on the lower half of the breastbone of a child lying face up, with the arm straight.",
  },
  "cpr-infant-thumbs": {
    ko: "두 손으로 아기의 가슴을 감싸고, 양 젖꼭지를 잇는 선 바로 아래 가슴뼈에 두 엄지를 나란히 댄 모습.",
    en: "Two hands circle a baby's chest, with both thumbs side by side on the breastbone just below the nipple line.",
  },
  "aed-pads": {
    ko: "맨가슴에 붙인 패드 두 장. 하나는 환자의 오른쪽 빗장뼈 아래, 다른 하나는 환자의 왼쪽 겨드랑이 아래 옆구리에 있어요.",
    en: "Two pads on a bare chest: one below the person's right collarbone, the other on their left side below the armpit.",
  },
  "back-blows": {
    ko: "앞으로 숙인 사람의 가슴을 한 팔로 받치고, 다른 손의 손꿈치로 양 어깨뼈 사이를 치는 모습.",
    en: "A helper supports the chest of a person bent forward, and strikes between the shoulder blades with the heel of the other hand.",
  },
  "abdominal-thrusts": {
    ko: "뒤에서 안고, 배꼽과 명치 사이에 댄 주먹을 다른 손으로 감싸 안쪽 위로 당기는 모습.",
    en: "From behind, a helper holds a fist between the navel and the breastbone, covers it with the other hand, and pulls in and up.",
  },
  "infant-back-blows": {
    ko: "허벅지에 얹은 팔 위에 아기를 머리가 낮게 엎드려 놓고, 턱을 받친 채 손꿈치로 양 어깨뼈 사이를 치는 모습.",
    en: "A baby lies face down along a forearm resting on a thigh, head low and jaw supported, while the heel of the other hand strikes between the shoulder blades.",
  },
  "infant-chest-thrusts": {
    ko: "팔 위에 아기를 머리가 낮게 바로 눕히고, 뒷머리를 받친 채 젖꼭지 선 바로 아래 가슴뼈를 손꿈치로 누르는 모습.",
    en: "A baby lies face up along a forearm, head low and supported, while the heel of the other hand presses the breastbone just below the nipple line.",
  },
  "recovery-position": {
    ko: "옆으로 누운 사람. 아래쪽 팔은 앞으로 뻗고, 위쪽 손은 뺨 밑에 받치고, 위쪽 무릎은 직각으로 굽혔어요. 턱은 들려 있고 입은 바닥 쪽을 향해요.",
    en: "A person lies on their side, lower arm out in front, upper hand under the cheek and upper knee bent at a right angle. The chin is lifted and the mouth points down.",
  },
  "head-tilt": {
    ko: "바로 누운 사람의 이마를 한 손으로 젖히고, 다른 손 두 손가락으로 턱 끝을 들어 올리는 모습.",
    en: "One hand on the forehead tilts back the head of a person lying face up, while two fingers of the other lift the chin.",
  },
  "direct-pressure": {
    ko: "팔의 상처에 접은 천을 대고 두 손으로 세게 누르는 모습.",
    en: "Two hands press a folded cloth firmly onto a wound on the forearm.",
  },
  tourniquet: {
    ko: "다리의 상처에서 몸통 쪽으로 5~7 cm 위, 관절이 아닌 곳에 지혈대를 감고 막대를 돌려 조이는 모습.",
    en: "A tourniquet on a leg, 5–7 cm above the wound on the side nearer the body and clear of the joint, with its rod being turned.",
  },
  "auto-injector": {
    ko: "자가주사기를 주먹으로 쥐고 허벅지 바깥쪽 가운데에 직각으로 누르는 모습. 엄지는 주사기 끝에 대지 않아요.",
    en: "An auto-injector held in a fist, thumb clear of both ends, is pressed at a right angle into the middle of the outer thigh.",
  },
  nosebleed: {
    ko: "앉아서 고개를 앞으로 숙이고, 엄지와 검지로 코의 말랑한 부분을 잡은 모습.",
    en: "A seated person leans forward and pinches the soft part of the nose between thumb and finger.",
  },
  "cool-burn": {
    ko: "덴 팔을 수도꼭지에서 부드럽게 흐르는 시원한 물에 대고 있는 모습.",
    en: "A burned forearm is held under cool water running gently from a tap.",
  },
  "eye-rinse": {
    ko: "다친 눈이 아래로 가게 고개를 기울이고, 눈꺼풀을 벌린 채 코 쪽에서 귀 쪽으로 물을 흘리는 모습.",
    en: "The head is tilted with the hurt eye lower and its lids held open, while water runs across it from the nose toward the ear.",
  },
};
