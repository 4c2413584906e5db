import { anyOf, except, together, twoOf, type Pattern, unless, words } from "../engine/patterns";
import type { CrisisGroup } from "../groups";
import { BREATHLESS, CANNOT_SPEAK, DOWN, DROWSY, IN_SHOCK, SOMEONE, SWALLOWED, SWEATING, VOMITING } from "./body";
import { A_COMPARISON, ALARM, DAYS_AGO, FINE_NOW, happeningNow, NOW_AND_THEN, SLIGHT, SUDDENLY } from "./circumstances";

// The safety net: everyday words that mean a crisis only together, in whatever order and grammar they come.

const A_PLEA = anyOf(ALARM, { ko: `구해 주다, 구조`, en: `need help/rescue, save him, shout/scream/wave for help` });

const A_COLD = words({
  ko: `감기, 콧물, 비염, 편도, 목 쉬다/아프다, 맵다, 입병`,
  en: `a cold, flu, nose, tonsil, sore throat, hoarse, spicy, hay fever, seasonal, pollen`,
});

const SIGNS: [CrisisGroup, Pattern][] = [
  [
    "drowning",
    together(
      {
        ko: `물에, 물속, 바다, 강에, 강물, 계곡, 저수지, 호수, 파도`,
        en: `in water/pool, river, lake, sea, ocean, waves, tide`,
      },
      anyOf(A_PLEA, {
        ko: `쓸려, 못 빠져나오다, 안 떠오르다`,
        en: `carried/washed/pulled/dragged off/away/out/under, flail, sank`,
      }),
    ),
  ],
  [
    "choking",
    unless(
      together(
        anyOf(SWALLOWED, { ko: `먹다` }),
        {
          ko: `소리 못 내다, 기침 못 하다, 못 울다, 컥컥, 켁켁, 캑캑`,
          en: `cannot make sound/noise, cannot cough/cry, no sound`,
        },
        SOMEONE,
      ),
      A_COLD,
    ),
  ],
  [
    "notBreathing",
    together(
      except({ ko: `이제/지금 안 쉬다`, en: `now nothing/none` }, { en: `nothing ... help/work/ease/wrong` }),
      { ko: `숨, 맥박`, en: `was breathing/gasping, had pulse` },
      SOMEONE,
    ),
  ],
  [
    "anaphylaxis",
    unless(
      together(
        { ko: `알레르기, 알러지`, en: `allergy, allergic` },
        SWALLOWED,
        anyOf(BREATHLESS, IN_SHOCK, CANNOT_SPEAK),
      ),
      A_COLD,
    ),
  ],
  [
    "heavyBleeding",
    together(
      { ko: `다/전부/온통 피예요/피에요/피야/피다/피입니다, 피 천지`, en: `fill/red/wet/heavy/dripping with blood` },
      {
        ko: `옷, 바지, 수건, 바닥, 이불, 침대, 붕대, 방`,
        en: `towel, shirt, pants, clothes, floor, bed, sheet, bandage, shoe, cloth`,
      },
    ),
  ],
  [
    "seizure",
    twoOf(
      { ko: `눈/눈동자 돌아가다/뒤집히다, 흰자만`, en: `eyes roll` },
      { ko: `거품 나오다/물다/뿜다`, en: `foaming, frothing` },
      { ko: `팔다리/온몸 떨다/흔들리다`, en: `limbs/body shake, shake hard/violently/uncontrollably` },
      anyOf(DOWN, { en: `dropped/fell suddenly, suddenly dropped/fell` }),
    ),
  ],
  [
    "unresponsive",
    together(
      twoOf(
        { ko: `눈 감다, 누워만, 누운 채`, en: `eyes closed/shut, just lie` },
        { ko: `반응/대답/움직임 없다, 무반응`, en: `no reaction/response/movement, not respond/answer/move` },
      ),
      SOMEONE,
    ),
  ],
  [
    "majorInjury",
    anyOf(
      together(
        {
          ko: `피부/살/살갗/껍질 벗겨지다/녹다/익다/흘러내리다`,
          en: `skin peel/melt/slide/come/hang off, skin melting`,
        },
        {
          ko: `기름/물/국/국물/찌개/주전자 ... 쏟아지다/쏟다/엎다, 불길`,
          en: `boiling, scald, hot oil/water/soup, fire, flames`,
        },
      ),
      together(
        {
          ko: `머리 부딪히다/부딪치다/박다/맞다/찧다/다치다`,
          en: `hit/bang/bump/smack/crack head, head injury, blow to head`,
        },
        { ko: `기억 못/없다, 말 이상하다, 비틀거리다`, en: `cannot remember, acting strange/weird, cannot walk/stand` },
      ),
    ),
  ],
  [
    "poisoning",
    together(
      {
        ko: `연탄, 숯불/화로 피우다, 부탄 가스, 본드, 시너`,
        en: `coal/charcoal burning, burning coal, exhaust, generator, huffing, butane`,
      },
      anyOf(VOMITING, DROWSY, DOWN),
    ),
  ],
  [
    "stroke",
    together(
      { ko: `얼굴/입/팔/다리/팔다리 마비, 팔/다리/손 감각 없다`, en: `face/arm numb/dead/limp` },
      SUDDENLY,
      anyOf(DROWSY, { ko: `어지럽다, 두통, 비틀`, en: `dizzy, headache, blurry, balance` }),
    ),
  ],
  [
    "heartAttack",
    together(
      { ko: `가슴/심장 이상하다/불편/괴롭다`, en: `chest ... explode/burst/weird/strange/funny/wrong` },
      anyOf(SWEATING, IN_SHOCK),
    ),
  ],
  [
    "strugglingToBreathe",
    together(
      BREATHLESS,
      { ko: `천식, 흡입기, 산소 호흡기/줄/통`, en: `inhaler, nebulizer, on oxygen` },
      { ko: `는데도, 계속, 여전히`, en: `despite, even after/with` },
    ),
  ],
];

export const PAIRS = SIGNS.map(([group, signs]) => ({
  group,
  signs: happeningNow(unless(signs, FINE_NOW, NOW_AND_THEN, DAYS_AGO, SLIGHT, A_COMPARISON)),
}));
