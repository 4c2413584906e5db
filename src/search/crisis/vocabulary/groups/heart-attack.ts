import { anyOf, except, near, together, unless, words } from "../../engine/patterns";
import { BREATHLESS, IN_SHOCK, SWEATING } from "../body";
import { ALARM, happeningNow, NOW_AND_THEN, SEVERE } from "../circumstances";

const HEART_ATTACK = except(
  {
    ko: `심장마비, 심근경색, 심장 발작`,
    en: `heart attack, myocardial infarction, having coronary, defibrillator/defib/icd going/gone/went off,
      defibrillator/defib/icd fire/shock, cardiac event, stemi, widowmaker`,
  },
  {
    ko: `심근경색 환자/약/수술/시술/치료/진단/후/스텐트, 놀라서/놀래서/귀여워서/설레서 심장마비,
      심장마비 걸리겠/걸릴/오겠, 심장마비 올 것/거 같이, 심근경색/심장마비 ... 차이`,
    en: `give me/him/her/us/you heart attack, will/would have heart attack, mini heart attack, after heart attack,
      heart attack when i saw, heart attack on plate`,
  },
);

const CHEST = words({
  ko: `가슴, 가심, 앞가슴, 심장, 흉부, 흉골, 명치, 흉통, 가슴팍, 앙가슴`,
  en: `chest, heart, breastbone, sternum`,
});

const CRUSHING = words({
  ko: `쥐어짜다, 쥐어 짜다, 짓누르다, 짓눌리다, 옥죄다, 조이다, 조여, 쪼이다, 죄어, 움켜, 부여잡다, 코끼리, 돌덩이,
    바위, 찢어지다, 찢기다, 빠개지다, 돌/무거운 누르다/얹다/올리다, 쪼개지다, 비틀다, 짜다 듯, 밟다, 트럭/쇳덩이 올라가다/누르다,
    올라 앉다/타다,
    쥐어뜯다, 으스러지다, 뜯기다, 깔고 앉다, 꾹/꽉 누르다 통증/듯, 고춧가루 뿌리다, 뽀개지다, 뽀사지다, 뿌사지다, 째지다, 바스러지다`,
  en: `crush, squeeze, elephant, vise, vice, clutch, grab, gripping, tearing, ripping,
    someone/something sitting/standing, heavy weight/pressure, ton of brick, tight band, belt/band ... around, clench,
    like ... truck/car/fist, sat on, splitting, exploding, ripped out/apart, torn apart, pressing pain,
    boulder/rock/stone/brick/anvil/weight on, horse/mule kicked/sitting, bear hug, being stood/sat on, clamp`,
});

const CHEST_PAIN = anyOf(
  near(
    CHEST,
    anyOf(CRUSHING, {
      ko: `아프다, 통증, 답답, 압박, 누르다, 눌리다, 뻐근, 터지다, 묵직, 무겁다, 잡고, 막히다, 체하다, 타다, 뻐개지다,
        갑갑, 불 나다/붙다`,
      en: `pain, painful, hurt, ache, tighten, tight, tightness, pressure, heavy, heaviness, discomfort, weight,
        burning, pressing, on fire, blocked, hold, rub, killing, indigestion`,
    }),
  ),
  { ko: `흉통, 협심증`, en: `angina` },
);

const SPREADING = anyOf(
  near(
    { ko: `팔, 왼팔, 턱, 어깨, 등, 목`, en: `arm, jaw, shoulder, neck, back` },
    { ko: `퍼지다, 뻗치다, 뻗다, 번지다, 방사`, en: `spread, radiate, shoot, travel, go/move/run down/into/to/up` },
  ),
  {
    ko: `왼팔, 왼쪽 팔, 턱/팔/어깨/등 까지, 턱/팔 아프다/저리다, 팔 힘 빠지다/없다`,
    en: `left arm, jaw, arm numb/tingling/heavy/hurt/ache/weak/dead, down arm, left hand/fingers numb/tingling/tingly`,
  },
);

const NOT_LETTING_UP = words({
  ko: `15~90 분, 니트로, 니트로글리세린, 설하정, 스텐트, 누르다/압박 ... 안 없어지다/가라앉다/풀리다, 심장 안 좋다, 심장병, 심장 수술/시술`,
  en: `15~90/twenty/thirty/forty minute/min, half hour, nitro, nitroglycerin, gtn, stent,
    pressing/pressure/heaviness ... not quit/stop/ease/go, spray twice/again, spray ... times,  bypass, pacemaker`,
});

const LOOKS_ILL = words({
  ko: `창백, 하얗게 질리다, 쓰러지다, 주저앉다, 토할, 메스껍다, 구역질, 구토, 안색/얼굴색 안 좋다, 죽을 것/거 같다,
    어지럽다`,
  en: `pale, grey, gray, ashen, collapse, faint, pass out, nausea, nauseous, nauseated, vomit, throw up, feel sick,
    look awful/terrible/ill/bad, doom, going to die, dizzy, lightheaded`,
});

/** A sore chest with one of these is left to the questions, which still ask about the heart. */
const ANOTHER_CAUSE = words({
  ko: `기침, 감기, 가래, 역류, 신물, 속쓰림, 생리, 수유, 브라, 속옷, 헬스, 벤치, 근육통, 누르면, 계단, 이별, 헤어지다,
    슬프다, 그립다, 보고 싶다, 드라마, 영화, 설레다, 마음, 사연, 긴장, 발표`,
  en: `cough, bronchitis, phlegm, reflux, period, breastfeeding, bra, bench, workout, pushup, when i press, stairs,
    breakup, broke up, sad, movie, crush on, heavy heart`,
});

const HEART_MEDICINE_FAILS = together(
  {
    ko: `니트로, 니트로글리세린, 설하정, 혀 밑 ... 약, 약 혀 밑, 협심증 약, 협심증 스프레이, 심장약 혀 밑`,
    en: `nitro, nitroglycerin, gtn, angina, heart spray, spray/pill under tongue, nitrostat, nitrolingual, glyceryl`,
  },
  {
    ko: `안 듣다/낫다/가라앉다/나아지다, 효과/소용/차도 없다, 그대로, 계속/아직/여전히 아프다, 심해지다, 더 아프다, 안 멈추다/풀리다/없어지다`,
    en: `not work/help/ease/stop, not go away, no relief/better/effect, still there/hurt/pain/bad,
      it/pain/pressure/tightness/chest/angina ... worse, not touch/settle/shift/budge/go, do nothing, no difference,
      still tight/have/got, not let up`,
  },
);

export const heartAttack = happeningNow(
  unless(
    together(
      { en: `squeezing, crushing, tight band, going/spreading to left arm/shoulder` },
      anyOf(SWEATING, BREATHLESS),
      { en: `jaw, left arm/shoulder, both arms, stent, bypass` },
    ),
    ANOTHER_CAUSE,
    NOW_AND_THEN,
  ),
  unless(HEART_ATTACK, { ko: `궁금, 예방, 가족력, 보험`, en: `prevent, family history, run in family, lol` }),
  unless(
    anyOf(
      near(CHEST, CRUSHING),
      near(CHEST_PAIN, SEVERE),
      together(CHEST_PAIN, anyOf(BREATHLESS, SPREADING, ALARM)),
      together(except(CHEST_PAIN, { ko: `명치` }), anyOf(LOOKS_ILL, NOT_LETTING_UP)),
    ),
    ANOTHER_CAUSE,
    NOW_AND_THEN,
  ),
  unless(together(CHEST_PAIN, SWEATING), { ko: `가슴 근육, 근육통`, en: `chest muscle` }),
  unless(
    together(
      {
        ko: `심장/맥박 ... 빨리/미친듯이/마구/불규칙 뛰다, 맥박/심박수 150~300`,
        en: `heart/pulse racing/irregular, heart/pulse ... 150~300`,
      },
      IN_SHOCK,
    ),
    ANOTHER_CAUSE,
    NOW_AND_THEN,
  ),
  HEART_MEDICINE_FAILS,
  together(
    { ko: `심장 안 좋다, 심장병`, en: `it his/her/my heart, his/her/my ticker, heart trouble/condition/problem` },
    anyOf(SWEATING, IN_SHOCK),
  ),
  together({ ko: `체하다` }, { ko: `식은 땀` }, { ko: `창백, 얼굴 하얗다/하얘지다/잿빛` }),
  together(CHEST, { ko: `식은 땀`, en: `cold sweat, clammy` }),
  together(
    {
      ko: `왼팔/턱/명치 아프다/저리다/통증, 왼쪽 어깨/팔/등 아프다/저리다/통증`,
      en: `jaw/arm pain/ache/hurt/numb, pain in jaw/arm, left shoulder, between shoulder blades`,
    },
    SWEATING,
    anyOf(BREATHLESS, LOOKS_ILL, { ko: `체하다, 체한 줄 알았`, en: `indigestion, heartburn` }),
  ),
);
