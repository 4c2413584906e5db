/** Signs and questions about wounds, blows and stings. */
import { answer, anyOf, ask, needsDoctor, needsEr, notSure, onlyFor, redFlag } from "../../authoring";

export const stabWound = redFlag(
  "stab",
  "목, 가슴, 배, 사타구니를 깊게 찔리거나 베였어요",
  "A deep stab or cut to the neck, chest, belly or groin",
  "heavy-bleeding",
);

export const impaled = redFlag(
  "impaled",
  "칼, 막대, 큰 유리 조각이 깊이 박혀 있어요",
  "A knife, rod or large shard is stuck deep in the wound",
  "heavy-bleeding",
);

export const severedPart = redFlag(
  "severed",
  "손가락, 발가락 등 몸의 일부가 잘려 나갔어요",
  "A finger, toe or other part has been cut off",
  "severed-finger",
);

export const boneShowing = redFlag(
  "bone-showing",
  "부러진 뼈가 피부 밖으로 보여요",
  "Broken bone shows through the skin",
  "fracture",
);

export const spinalCordSigns = redFlag(
  "cord-signs",
  "다친 뒤 팔다리에 힘이 없거나 감각이 없어요",
  "Arms or legs are weak or numb since the injury",
  "spine-injury",
);

export const neckTooSoreToMove = redFlag(
  "rigid-neck",
  "다친 직후부터 목뼈 한가운데가 아파 고개를 돌릴 수 없어요",
  "Since the moment of injury, the neck bones hurt too much to turn the head",
  "spine-injury",
);

export const highEnergyImpact = redFlag(
  "high-energy",
  "1 m(계단 5칸)보다 높은 데서 떨어졌거나, 차에 치였거나, 고속 충돌이었어요",
  "A fall of over 1 m (3 ft, or 5 stairs), a hit by a vehicle, or a high-speed crash",
  "major-injury",
);

export const cannotStand = redFlag(
  "cannot-stand",
  "엉덩이, 골반, 허벅지가 아파 일어설 수 없어요",
  "Unable to stand for pain in the hip, pelvis or thigh",
  "fracture",
);

export const dazedAfterInjury = redFlag(
  "dazed",
  "다친 뒤 횡설수설하거나 자꾸 잠에 빠져요",
  "Confused, or unable to stay awake, since the injury",
  "head-injury",
);

export const hivesAfterSting = redFlag(
  "hives-elsewhere",
  "쏘이거나 물린 직후 온몸에 두드러기가 퍼져요",
  "Hives spread over the body right after the sting or bite",
  "anaphylaxis",
);

export const faintAfterSting = redFlag(
  "faint-or-sick",
  "쏘이거나 물린 직후 쓰러질 듯 어지럽거나 토해요",
  "Faint or vomiting right after the sting or bite",
  "anaphylaxis",
);

export const gapingWound = needsEr(
  "gaping",
  "상처가 벌어져 있거나 속의 지방, 근육이 보여요",
  "The wound gapes open, or fat or muscle shows",
  "cut-or-scrape",
);

export const nerveOrTendon = needsEr(
  "nerve-or-tendon",
  "다친 곳 아래로 감각이 없거나 손발가락이 안 움직여요",
  "Beyond the injury, feeling is lost or a finger or toe will not move",
);

export const concussionSigns = needsEr(
  "concussion",
  "머리를 부딪친 뒤 잠깐 기절했거나, 기억이 안 나거나, 토했어요",
  "A blackout, memory gap or vomiting after hitting the head",
  "head-injury",
);

export const headBlowOnThinners = needsEr(
  "head-and-thinners",
  "피를 묽게 하는 약을 먹거나 출혈 질환이 있는데 머리를 부딪쳤어요",
  "A blow to the head while on a blood thinner or with a bleeding disorder",
  "head-injury",
);

export const bloodInUrine = needsEr(
  "bloody-urine",
  "다친 뒤 소변에 피가 섞여 나와요",
  "Blood in the urine since the injury",
  "chest-or-belly-injury",
);

export const slowHealingWound = needsDoctor(
  "slow-to-heal",
  "면역 저하가 있거나, 당뇨나 혈액순환 장애가 있는데 다리나 발을 다쳤어요",
  "Weak immunity, or a leg or foot wound with diabetes or poor circulation",
);

/** A baby who cannot yet crawl is rarely hurt by accident, and shows little even when badly hurt. */
export const injuredBaby = onlyFor(
  ["under3Months", "infant"],
  anyOf("injured-baby", "아기가 이런 경우에 해당하나요?", "Do any of these describe the baby?", [
    needsEr(
      "not-mobile",
      "아직 기지 못하는 아기가 떨어졌거나 멍, 부기가 있어요",
      "A baby who cannot crawl yet has fallen, or has a bruise or swelling",
      "waiting-for-help",
    ),
    needsEr(
      "not-settling",
      "다친 뒤 달래지지 않거나 먹지 않아요",
      "The baby will not settle or feed since the injury",
      "very-ill-baby",
    ),
    needsEr(
      "unused-limb",
      "아기가 한쪽 팔이나 다리를 움직이지 않아요",
      "The baby is not moving one arm or leg",
      "limping-child",
    ),
  ]),
);

export const selfInflicted = onlyFor(
  ["child", "adult", "older"],
  ask("on-purpose", "어떻게 생긴 상처인가요?", "How did the injury happen?", [
    answer("accident", "실수나 사고로 다쳤어요", "By accident"),
    needsDoctor(
      "assault",
      "다른 사람이 일부러 다치게 했어요",
      "Someone else caused the injury on purpose",
      "after-assault",
    ),
    redFlag(
      "self-harm-at-risk",
      "스스로 낸 상처이고, 죽고 싶거나 또 그럴 것 같아요",
      "It was self-inflicted, with a wish to die or an urge to do it again",
      "suicidal-thoughts",
    ),
    needsDoctor(
      "self-harm",
      "스스로 낸 상처지만, 죽으려던 것은 아니고 지금은 안전해요",
      "It was self-inflicted, with no wish to die, and things are safe now",
    ),
    notSure(),
  ]),
);

export const tetanusCover = onlyFor(
  ["child", "adult", "older"],
  ask("tetanus-cover", "파상풍 주사는 언제 맞았나요?", "When was the last tetanus shot?", [
    answer(
      "covered",
      "5년 안에 맞았거나 어린이 접종을 제때 했어요",
      "Within 5 years, or childhood shots are up to date",
    ),
    answer(
      "clean-wound",
      "오래됐거나 모르지만, 상처가 얕고 깨끗해요",
      "Longer ago or unknown, but the wound is shallow and clean",
    ),
    needsDoctor(
      "due",
      "파상풍 주사가 5년이 넘었거나 모르고, 상처가 깊거나 흙, 녹이 묻었어요",
      "No known tetanus shot in 5 years, and the wound is deep or had soil or rust in it",
    ),
  ]),
);

export const whenItHappened = ask("when", "언제 일어난 일인가요?", "When did it happen?", [
  answer("hour", "1시간 이내", "In the last hour"),
  answer("hours", "1~6시간 전", "1 to 6 hours ago"),
  answer("day", "6~24시간 전", "6 to 24 hours ago"),
  answer("earlier", "하루보다 전", "More than a day ago"),
  notSure(),
]);
