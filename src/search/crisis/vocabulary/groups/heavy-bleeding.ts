import { anyOf, except, near, together, unless, unlessNear, words } from "../../engine/patterns";
import { PREGNANT } from "../body";
import { happeningNow, SLIGHT } from "../circumstances";

const BLOOD = except(
  { ko: `피, 출혈, 하혈, 핏물, 선혈, 혈변`, en: `blood, bleed` },
  {
    ko: `피 검사/뽑다`,
    en: `blood pressure/sugar/test/work/type/thinner/donation/draw/count/cell/vessel/flow/level, give/donate/draw/drew blood`,
  },
);

const POURING = words({
  ko: `철철, 콸콸, 줄줄, 펑펑, 솟구치다, 솟다, 뿜다, 분수, 쏟다, 쏟아지다, 흥건, 범벅, 낭자, 웅덩이, 바가지, 사발, 대량, 과다, 다량, 울컥울컥, 왈칵, 흠뻑, 사방, 수건/옷/붕대/이불/바지 젖다/적시다`,
  en: `gush, spurt, squirt, pour, spray, pump out, streaming, shooting out, everywhere, all over, pool, puddle, profuse, profusely, soak, drenched,
    covered in, uncontrollable, uncontrollably, uncontrolled, massive, bucket`,
});

const A_LOT_OF_BLOOD = words({
  ko: `피/출혈/하혈 많이/엄청/심하게/겁나/억수로/미친듯이 나다/나오다/흐르다/흘리다/하다/있다, 출혈/하혈 심하다/심각/많다, 심한/심각한 출혈/하혈, 피 너무 많다/나다,
    피투성이, 피범벅, 피바다, 대출혈, 동맥/경동맥 끊어지다/잘리다/터지다/베다/베이다/출혈/찢어지다`,
  en: `heavy/severe/major/serious/bad/heavily/badly bleeding, bleed heavily/heavy/badly/bad/severely/severe/lot/much, bleed like crazy, bleeding out, bleed to death,
    lot/ton/load of blood, so/too/very much blood, many blood, severe/major blood loss, hemorrhaging, haemorrhaging, hemorrhage, haemorrhage,
    cut/hit/sever/nick/slice artery, arterial bleed`,
});

const WILL_NOT_STOP = words({
  ko: `안 멈추다/멎다/그치다/잡히다, 못 멈추다, 멈출 생각/기미, 멈추지/멈추질 안`,
  en: `not/cannot stop/slow/control, cannot get it to stop, nonstop, non stop, keep coming/flowing`,
});

const BRINGING_UP_BLOOD = words({
  ko: `피 토하다, 토혈, 각혈, 객혈, 피토, 토했는데/토에서 피`,
  en: `vomit/puke/throw/cough blood, vomit/puke/throw/cough/bring up blood, vomit/throw/cough up/bright/dark/red red/blood, throw/cough up bright/dark red, vomit/threw coffee ground`,
});

/** Bleeding that is rarely dangerous, and that the questions sort out. */
const USUALLY_MINOR = words({
  ko: `생리, 월경, 코피, 코에서, 잇몸, 양치, 치질, 치핵, 항문, 여드름, 뾰루지, 면도, 종이, 거스러미, 딱지, 사랑니, 발치, 손톱, 입술, 가래`,
  en: `period, menstrual, menstruation, menses, cycle, menopause, spotting, nose, nosebleed, gum, floss, brushing, hemorrhoid, haemorrhoid, piles, pimple, zit, shaving,
    paper cut, papercut, hangnail, scab, tooth, streak, speck, subconjunctival`,
});

const STOPPED = words({
  ko: `지금/이제/이젠 멈췄/멎었/그쳤, 멈췄어/멎었어/멈췄는데/멈췄고, 지혈 됐/했어`,
  en: `it/bleeding/but/now stopped, under control`,
});

const FAINT = words({
  ko: `어지럽다, 창백, 쓰러지다, 식은 땀, 정신 혼미/흐리다`,
  en: `dizzy, faint, pale, lightheaded, pass out`,
});

const HEAVY = anyOf(
  A_LOT_OF_BLOOD,
  near(BLOOD, POURING),
  together(
    BLOOD,
    unlessNear(WILL_NOT_STOP, {
      ko: `기침, 설사, 울음, 딸꾹질, 콧물`,
      en: `cough, cry, itch, scratch, sneeze, pick, think`,
    }),
  ),
  together(BLOOD, {
    ko: `수건/붕대/거즈/옷 젖다/흠뻑/적시다, 흥건, 철철, 콸콸`,
    en: `soak through, soak towel/bandage/shirt, towel/bandage/shirt soaked, gushing, spurting`,
  }),
  { ko: `지혈 안 되다` },
  unlessNear(BRINGING_UP_BLOOD, SLIGHT),
);

export const heavyBleeding = happeningNow(
  unless(HEAVY, USUALLY_MINOR, STOPPED, { ko: `살짝`, en: `small/tiny/little cut/nick/scratch` }),
  together(HEAVY, anyOf(FAINT, PREGNANT)),
);
