import { anyOf, except, near, together, twoOf, unless, unlessNear, words } from "../../engine/patterns";
import { BLUE, BREATHLESS, CANNOT_BREATHE, CANNOT_SPEAK, HARD_TO_BREATHE, TURNING_BLUE, WRONG_COLOUR } from "../body";
import { ALARM, FINE_NOW, happeningNow, NOW_AND_THEN, SEVERE, SLIGHT, SUDDENLY } from "../circumstances";

const FIGHTING_FOR_AIR = except(
  {
    ko: `숨 넘어가다/넘어갈, 숨 가빠서/차서 ... 넘어가다,
    숨 헐떡/껄떡/꺽꺽, 헐떡거리다, 헐떡이다, 숨 겨우/간신히/힘들게/힘겹게 쉬다, 겨우/간신히 숨,
      숨 몰아 쉬다, 천식 발작, 숨 끊어질, 산소포화도/산소/포화도 50~89, 숨 턱/목/턱밑/목끝 ... 차다/차오르다,
      천식 심하다/악화, 분홍/분홍색 거품, 호흡수 30~99, 숨/호흡 1 분 30~99 번/회, 숨 차서/차/가빠서/가빠 말/한마디, 공기/산소 필요해 말`,
    en: `gasping, gasp/fight/struggle for air/breath, struggle/fight to breathe/breath, struggle to get air/breath,
      suffocating, asthma attack, respiratory distress/failure, stridor, gulp for air,
      oxygen/sats/saturation/spo/oximeter ... 50~89, o 2 ... 50~89, pulse ox ... 50~89,
      asthma/copd/emphysema bad/severe/terrible, bad/severe asthma flare, pink foam/froth/frothy, breathe 30~99 times,
      30~99 breaths, respiratory/breathing rate 30~99, help air, need air now/please/help,
      asthma kicked/kicking/flared off, asthma ... pump/inhaler/puffer empty`,
  },
  {
    ko: `숨 넘어가게/넘어갈듯 웃다/울다`,
    en: `suffocating schedule/workload/heat/job/relationship,
      heat/job/relationship/humidity/stress/work/pressure suffocating,
      gasping for cuppa/tea/coffee/drink/pint/fag/cigarette/smoke`,
  },
);

const CHEST_PULLING_IN = words({
  ko: `갈비뼈/갈비/가슴/명치/쇄골/배/목 ... 쑥/쑥쑥/움푹/쏙/쏙쏙/푹푹 들어가다/꺼지다/패이다, 흉부/흉곽 함몰, 갈비뼈 사이/밑/아래 들어가다/꺼지다`,
  en: `rib/chest/skin/neck/tummy suck/pull/cave/sink/tug in, suck/pull/tug in ... rib, retractions, tracheal tug`,
});

const BLOCKED_NOSE = words({
  ko: `코 막히다/맥히다, 코막힘, 코로, 비염, 축농증, 코감기, 콧물`,
  en: `nose, nasal, sinus, stuffy, stuffed up, congested, congestion`,
});

const EVERYDAY_CAUSE = words({
  ko: `계단 오르다/올라가다/몇, 계단만, 오르막, 언덕, 등산, 운동하면/운동할/뛰면/뛸/달리면/걸으면/걸을, 마스크,
    웃겨/웃다가/웃느라/웃어서/웃었, 배불러/배부르다, 배 부르다, 과식, 꽉 끼다, 더워서, 날씨, 미세먼지, 냄새,
    회사 생각/분위기, 분위기, 잔소리, 숨 막히게/막히는`,
  en: `up/climb/take stairs, flight of stairs, uphill, when/while/after i run/exercise/jog/climb/walk,
    when/while/after/during running/exercise/jogging/workout, exertion, mask, laugh, lol, lmao, haha, hilarious,
    so funny/full, tight jeans/dress/bra, jeans/dress/bra tight, humid, smell`,
});

const INHALER_FAILS = together(
  except(
    {
      ko: `흡입기, 흡입제, 벤토린, 네뷸라이저`,
      en: `inhaler, puffer, ventolin, albuterol, nebulizer, nebuliser, reliever, salbutamol, neb, breathing treatment,
        asthma pump`,
    },
    { en: `inhaler/puffer helps/works/helped/worked` },
  ),
  {
    ko: `안 듣다/낫다/되다/나아지다/먹히다/가라앉다, 효과/소용/차도 없다, 그대로, 똑같다, 마찬가지, 심해지다`,
    en: `not work/help, not doing anything, do nothing, no help/effect/relief/better, useless, not touch/cut/kick,
      no difference`,
  },
);

const EVEN_AT_REST = words({
  ko: `가만히/가만 있다, 앉아/누워 있어도, 쉬어도, 못 눕다, 누워 있지 못, 누워 못 있다, 앉아만, 앉아서만`,
  en: `at rest, even sitting/resting/lying, even when/while sitting/resting, sitting still, cannot lie down/flat,
    just sitting/lying, while resting`,
});

const NOISY_BREATHING = together(
  {
    ko: `꺽꺽, 꺽/끽/삑/쌕/피리 소리, 그르렁, 끙끙, 쇳소리, 휘파람 소리, 가래 끓다, 콧구멍/코 벌렁`,
    en: `high pitched, grunt, gurgle, squeak, whistle, rattle, crowing, nostril flare`,
  },
  { ko: `숨, 숨소리, 호흡`, en: `breathe, breath, inhale` },
);

const IN_DISTRESS = anyOf(ALARM, CANNOT_SPEAK, BLUE, WRONG_COLOUR, {
  ko: `침 흘리다, 거품 가래, 괴로워하다, 힘들어하다, 헛소리, 정신 흐리다/혼미, 창백, 입술/얼굴 색 안 좋다,
    입술/얼굴 색 이상하다/변하다, 못 걷다/움직이다/일어나다, 앉아서만, 죽을 것/거 같다, 식은 땀, 겁 질리다, 늘어지다,
    발버둥, 어쩔 줄, 안절부절, 입술/얼굴 까맣다/까매지다/검다/시커멓다`,
  en: `drool, frothy, pink foam/froth, confused, drowsy, struggling, distress, lean forward, cannot walk/stand,
    going to die, pale, clammy, exhausted from, look scared/terrified/frightened, floppy, he/she panicking`,
});

const ASTHMA_NOT_EASING = together(
  BREATHLESS,
  {
    ko: `천식, 흡입기, 벤토린, 폐질환`,
    en: `asthma, asthmatic, copd, inhaler, puffer, ventolin, albuterol, emphysema, no/without inhaler`,
  },
  {
    ko: `뿌려도/써도/해도/썼는데/했는데도, 심해지다, 흡입기/약 없다, 안 가라앉다`,
    en: `still, worse, empty, no/without/lost/forgot inhaler, not have inhaler, ran out, bad`,
  },
);

/** Too short of breath to finish typing: "숨... 숨이... 안...". */
const BROKEN_OFF = anyOf(
  { ko: `숨 숨 안/못, 숨 살려` },
  except({ ko: `숨 못` }, CANNOT_BREATHE, { ko: `못 참다/자다` }),
);

/** What an onlooker sees of the effort to breathe. */
const VISIBLE_EFFORT = twoOf(
  { ko: `콧구멍/코/콧방울 벌렁/벌름`, en: `nostril/nose flare, flare nostril, nasal flaring` },
  { ko: `끙끙, 꺽꺽, 꺽 소리, 쇳소리, 그렁그렁`, en: `grunt, gurgle, high pitched noise/sound, crowing` },
  {
    ko: `어깨/배/가슴 들썩/헐떡/벌떡, 배로 숨`,
    en: `head bob, belly breathing, chest/belly/shoulder heave, hunched over, tripod`,
  },
  { ko: `헐떡, 할딱, 숨 몰아, 숨/호흡 가쁘다/빠르다`, en: `panting, gasp, breathe fast/rapidly, breathing in` },
);

export const strugglingToBreathe = happeningNow(
  unless(FIGHTING_FOR_AIR, EVERYDAY_CAUSE, NOW_AND_THEN, FINE_NOW),
  unless(
    unlessNear(CANNOT_BREATHE, NOW_AND_THEN, { ko: `숨 깊게, 피부`, en: `skin, pores, deep breath` }),
    BLOCKED_NOSE,
    EVERYDAY_CAUSE,
    FINE_NOW,
  ),
  unless(unlessNear(HARD_TO_BREATHE, SLIGHT, { en: `a little` }), BLOCKED_NOSE, EVERYDAY_CAUSE, NOW_AND_THEN, FINE_NOW),
  together(CANNOT_BREATHE, { ko: `천식, 쌕쌕, 살려, 119, 구급차`, en: `asthma, copd, wheeze, ambulance, 911, 119` }),
  unless(together(anyOf(BREATHLESS, NOISY_BREATHING), anyOf(IN_DISTRESS, EVEN_AT_REST)), BLOCKED_NOSE),
  ASTHMA_NOT_EASING,
  CHEST_PULLING_IN,
  near(
    { en: `stomach/chest/ribs go/move/pump in and out hard/fast/lot, stomach/chest/ribs heaving` },
    { en: `breathe, breath` },
  ),
  together({ ko: `들이쉴/들이마실/마실 때 ... 소리` }, { ko: `컹컹, 개 짖다, 크룹` }),
  VISIBLE_EFFORT,
  together({ ko: `코/콧구멍 벌렁/벌름` }, { ko: `끙끙` }),
  BROKEN_OFF,
  unless(near(BREATHLESS, anyOf(SEVERE, SUDDENLY)), BLOCKED_NOSE, EVERYDAY_CAUSE, NOW_AND_THEN, FINE_NOW),
  INHALER_FAILS,
  unless(TURNING_BLUE, FINE_NOW),
);
