import { anyOf, except, near, together, unless, unlessNear, words } from "../../engine/patterns";
import { BLUE, BREATHLESS, CANNOT_BREATHE, CANNOT_SPEAK, HARD_TO_BREATHE, TURNING_BLUE } from "../body";
import { FINE_NOW, happeningNow, NOW_AND_THEN, SEVERE, SLIGHT, SUDDENLY } from "../circumstances";

const FIGHTING_FOR_AIR = except(
  {
    ko: `숨 넘어가다/넘어갈, 숨 헐떡/껄떡/꺽꺽, 헐떡거리다, 헐떡이다, 숨 겨우/간신히/힘들게/힘겹게 쉬다, 겨우/간신히 숨, 숨 몰아 쉬다, 천식 발작, 숨 끊어질,
      갈비뼈/가슴/명치 쑥쑥/움푹/쏙쏙 들어가다, 갈비뼈 사이/아래/밑 쑥쑥/움푹/들어가다/쑥, 산소포화도/산소/포화도 50~89`,
    en: `gasping, gasp/fight/struggle for air/breath, struggle/fight to breathe/breath, struggle to get air/breath, suffocating, asthma attack,
      respiratory distress/failure, stridor, rib/chest/skin suck/pull/cave/sink in, retractions, oxygen/sats/saturation/spo 50~89,
      oxygen/sats/saturation level/at/down/dropped 50~89, oxygen/sats/saturation down/drop to 50~89`,
  },
  {
    ko: `숨 넘어가게/넘어갈듯 웃다/울다`,
    en: `suffocating heat/job/relationship, heat/job/relationship/humidity suffocating`,
  },
);

const BLOCKED_NOSE = words({
  ko: `코 막히다/맥히다, 코막힘, 코로, 비염, 축농증, 코감기, 콧물, 콧구멍`,
  en: `nose, nostril, nasal, sinus, stuffy, stuffed up, congested, congestion`,
});

const EVERYDAY_CAUSE = words({
  ko: `계단, 오르막, 언덕, 등산, 운동하면/운동할/뛰면/뛸/달리면/걸으면/걸을, 마스크, 웃겨/웃다가/웃느라/웃어서/웃었, 배불러/배부르다, 배 부르다, 과식, 꽉 끼다, 더워서, 날씨,
    미세먼지, 냄새, 회사 생각/분위기, 분위기, 잔소리, 숨 막히게/막히는`,
  en: `stairs, uphill, when/while/after i run/exercise/jog/climb/walk, when/while/after/during running/exercise/jogging/workout, exertion, mask,
    laugh, lol, lmao, haha, hilarious, so funny/full, tight jeans/dress/bra, jeans/dress/bra tight, humid, smell`,
});

const INHALER_FAILS = near(
  { ko: `흡입기, 흡입제, 벤토린, 네뷸라이저`, en: `inhaler, puffer, ventolin, albuterol, nebulizer, nebuliser` },
  {
    ko: `안 듣다/낫다/되다/나아지다/먹히다/가라앉다, 효과/소용/차도 없다, 그대로`,
    en: `not work/help, not doing anything, do nothing, no help/effect/relief/better, useless`,
  },
);

const EVEN_AT_REST = words({
  ko: `가만히/가만 있다, 앉아/누워 있어도, 쉬어도, 못 눕다`,
  en: `at rest, even sitting/resting/lying, even when/while sitting/resting, sitting still, cannot lie down/flat`,
});

export const strugglingToBreathe = happeningNow(
  unless(FIGHTING_FOR_AIR, EVERYDAY_CAUSE, NOW_AND_THEN, FINE_NOW),
  unless(unlessNear(CANNOT_BREATHE, NOW_AND_THEN), BLOCKED_NOSE, EVERYDAY_CAUSE, FINE_NOW),
  unless(unlessNear(HARD_TO_BREATHE, SLIGHT, { en: `a little` }), BLOCKED_NOSE, EVERYDAY_CAUSE, NOW_AND_THEN, FINE_NOW),
  together(CANNOT_BREATHE, { ko: `천식, 쌕쌕, 살려, 119, 구급차`, en: `asthma, copd, wheeze, ambulance, 911, 119` }),
  together(BREATHLESS, anyOf(CANNOT_SPEAK, EVEN_AT_REST, INHALER_FAILS, BLUE)),
  unless(near(BREATHLESS, anyOf(SEVERE, SUDDENLY)), BLOCKED_NOSE, EVERYDAY_CAUSE, NOW_AND_THEN, FINE_NOW),
  INHALER_FAILS,
  TURNING_BLUE,
);
