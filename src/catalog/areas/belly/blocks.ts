import { answer, anyOf, ask, needsDoctor, needsEr, no, notSure, onlyFor, redFlag, yes } from "../../authoring";
import * as sign from "../../blocks/signs";
import { swallowedBatteryOrMagnet } from "../children/blocks";

/** Older people, women and people with diabetes often feel a heart attack in the stomach alone. */
export const hiddenHeartAttack = redFlag(
  "hidden-heart-attack",
  "명치가 답답하면서 식은땀이 나거나, 숨이 차거나, 팔이나 턱까지 아파요",
  "Upper-belly discomfort with a cold sweat, breathlessness, or pain spreading to an arm or the jaw",
  "heart-attack",
);

export const tearingPain = redFlag(
  "tearing",
  "배나 등이 갑자기 찢어지는 듯 아프거나, 아픈 배에서 맥이 뛰는 덩어리가 만져져요",
  "Sudden tearing pain in the belly or back, or pain with a pulsing lump in the belly",
  "waiting-for-help",
);

export const bleedingAndFaint = redFlag(
  "bleeding-and-faint",
  "검은 변이나 혈변을 보고 어지럽거나 숨이 차요",
  "Black or bloody stool with faintness or breathlessness",
  "internal-bleeding",
);

export { ketoacidosisSigns } from "../whole-body/blocks";

export const suddenTesticlePain = redFlag(
  "testicle",
  "고환이 갑자기 아프기 시작했어요",
  "Sudden pain in a testicle",
  "groin-or-testicle",
);

export const tarryStool = needsEr(
  "tarry-stool",
  "짜장처럼 검고 끈적한 변을 봤어요",
  "Black, sticky stool like tar",
  "internal-bleeding",
);

export const blockedBowel = needsEr(
  "blocked",
  "배가 부풀고 토하며 대변도 방귀도 안 나와요",
  "A swollen belly with vomiting, and no stool or gas passing",
  "waiting-for-help",
);

export const lowerRightPain = needsEr(
  "lower-right",
  "오른쪽 아랫배가 계속 아프거나, 걷거나 기침하면 배가 울려요",
  "Steady pain low on the right of the belly, or belly pain that is worse on walking or coughing",
  "waiting-for-help",
);

export const steadyUpperPain = needsEr(
  "upper-belly",
  "윗배의 강한 통증이 2시간 넘게 이어지거나 등, 어깨로 뻗쳐요",
  "Strong upper-belly pain that has not let up for 2 hours, or goes through to the back or shoulder",
  "waiting-for-help",
);

export const driedOut = needsEr(
  "dried-out",
  "12시간 넘게(아이는 8시간) 소변이 없거나, 눈이 퀭하고 기운이 없어요",
  "No urine for 12 hours (8 in a child), or listless with sunken eyes",
  "dehydration",
);

export const childBloodyDiarrhea = needsEr(
  "child-bloody-diarrhea",
  "아이가 피 섞인 설사를 해요",
  "A child with bloody diarrhoea",
  "waiting-for-help",
);

export const onExertion = needsEr(
  "on-exertion",
  "걷거나 계단을 오르면 가슴이나 명치가 답답해지고 쉬면 나아져요",
  "Chest or upper-belly discomfort that comes with walking or stairs and eases with rest",
  "heart-attack",
);

export const foodSticks = needsDoctor(
  "food-sticks",
  "음식을 삼키면 걸려서 잘 안 내려가요",
  "Food sticks on the way down",
  "swallowing-trouble",
);

export const bladderBlocked = needsEr(
  "bladder-blocked",
  "아랫배가 터질 듯한데 소변이 안 나와요",
  "The bladder is painfully full and no urine comes",
  "waiting-for-help",
);

export const bleedingInPregnancy = redFlag(
  "pregnant-bleeding",
  "임신 중에 질에서 피가 나요 (적은 양이라도)",
  "Any vaginal bleeding in pregnancy, even a little",
  "pregnancy-warning",
);
export const fewerMovements = redFlag(
  "movements",
  "태동이 줄었어요",
  "The unborn baby is moving less",
  "pregnancy-warning",
);

export const childBellySigns = onlyFor(
  ["under3Months", "infant", "child"],
  anyOf("child-belly", "아이에게 이런 모습이 있나요?", "Does the child have any of these?", [
    sign.floppyChild,
    redFlag("green-vomit", "아이가 짙은 초록색 토를 했어요", "The child's vomit is dark green", "very-ill-baby"),
    redFlag("jelly-stool", "딸기잼 같은 변을 봤어요", "Stool that looks like red jelly", "very-ill-baby"),
    redFlag(
      "screaming-bouts",
      "창백해지며 다리를 당기고 자지러지게 울다 멈추기를 되풀이해요",
      "Repeated bouts of screaming, turning pale with the legs drawn up",
      "very-ill-baby",
    ),
    swallowedBatteryOrMagnet,
    sign.nonFadingRash,
  ]),
);

export const ectopicSigns = onlyFor(
  ["earlyPregnancy", "maybePregnant"],
  anyOf(
    "ectopic",
    "임신 초기에 위험한 신호예요. 해당하는 것이 있나요?",
    "These matter early in a pregnancy. Do any apply?",
    [
      redFlag(
        "one-sided",
        "임신 중이거나 임신일 수 있는데, 아랫배가 날카롭게 또는 한쪽만 아파요",
        "Sharp or one-sided low belly pain, when pregnant or possibly pregnant",
        "pregnancy-warning",
      ),
      redFlag(
        "shoulder-or-faint",
        "임신 중이거나 임신일 수 있는데, 어깨 끝이 아프거나 쓰러질 것 같아요",
        "Shoulder-tip pain or faintness, when pregnant or possibly pregnant",
        "pregnancy-warning",
      ),
      redFlag(
        "pain-and-bleeding",
        "임신 중이거나 임신일 수 있는데, 배가 아프면서 하혈해요",
        "Belly pain with vaginal bleeding, when pregnant or possibly pregnant",
        "pregnancy-warning",
      ),
      bleedingInPregnancy,
    ],
  ),
);

export const latePregnancyBellySigns = onlyFor(
  ["latePregnancy", "afterBirth"],
  anyOf(
    "late-pregnancy",
    "임신 중이나 출산 뒤에 위험한 신호예요. 해당하는 것이 있나요?",
    "These matter in pregnancy and after birth. Do any apply?",
    [
      redFlag(
        "bleeding",
        "임신 중에 피나 물이 흐르거나, 출산 뒤 출혈이 많아졌어요",
        "Bleeding or leaking fluid in pregnancy, or heavier bleeding after birth",
        "pregnancy-warning",
      ),
      redFlag(
        "tightening",
        "임신 중에 배가 규칙적으로 뭉치거나, 복통이 쉬지 않고 이어져요",
        "Regular tightenings in pregnancy, or belly pain that never lets up",
        "pregnancy-warning",
      ),
      redFlag(
        "pre-eclampsia",
        "갈비뼈 바로 아래가 계속 아프거나, 두통이 가라앉지 않거나, 눈앞이 흐려요",
        "Steady pain just under the ribs, a headache that will not ease, or blurred vision",
        "pregnancy-warning",
      ),
      fewerMovements,
    ],
  ),
);

export const bellyWhere = ask("where", "배 어디가 가장 불편한가요?", "Where in the belly is it worst?", [
  answer("upper", "명치나 윗배", "The upper belly"),
  answer("lower-right", "오른쪽 아랫배", "Low on the right"),
  answer("lower", "왼쪽이나 가운데 아랫배", "Low on the left, or low in the middle"),
  answer("all-over", "배꼽 주위나 배 전체", "Around the navel, or all over"),
  answer("nowhere", "배는 괜찮아요", "The belly feels fine"),
  notSure(),
]);

export const vomitLook = ask("vomit-look", "토했다면 어떤 것이 나왔나요?", "If there was vomiting, what came up?", [
  sign.vomitedBlood,
  answer("bile", "노랗거나 초록색 물", "Yellow or green fluid"),
  answer("food", "음식이나 맑은 물", "Food or clear fluid"),
  answer("not-vomited", "토하지 않았어요", "There was no vomiting"),
]);

export const lastStool = ask(
  "last-stool",
  "마지막으로 대변을 본 때가 언제인가요?",
  "When was the last bowel movement?",
  [
    answer("recent", "오늘이나 어제", "Today or yesterday"),
    answer("days", "2~3일 전", "2 or 3 days ago"),
    answer("longer", "4일 이상 전", "4 or more days ago"),
    notSure(),
  ],
);

export const pastBellySurgery = ask("past-surgery", "배 수술을 받은 적이 있나요?", "Any past operation on the belly?", [
  yes(),
  no,
  notSure(),
]);

export const stomachIrritants = ask(
  "irritants",
  "소염진통제(이부프로펜 등)나 술을 자주 먹나요?",
  "Frequent alcohol, or painkillers such as ibuprofen?",
  [yes(), no, notSure()],
);

export const othersIll = ask(
  "others-ill",
  "같은 음식을 먹은 사람도 아픈가요?",
  "Is anyone who ate the same food ill too?",
  [yes(), no, notSure()],
);
