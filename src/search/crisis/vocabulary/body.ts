import { anyOf, except, near, phrase, unless, words } from "../engine/patterns";

// Signs and actions that several groups build on.

export const SOMEONE = words({
  ko: `사람, 엄마, 아빠, 어머니, 아버지, 어머님, 아버님, 할머니, 할아버지, 할매, 할배, 영감, 어르신, 남편, 신랑, 아내, 와이프, 집사람, 친구, 동생,
    형, 누나, 언니, 오빠, 아들, 딸, 아이, 애, 아기, 환자, 손님, 아저씨, 아주머니, 동료, 남친, 여친, 누가`,
  en: `he, she, someone, somebody, person, man, woman, guy, lady, mom, mum, mother, dad, father, grandma, grandpa,
    grandmother, grandfather, husband, wife, partner, friend, brother, sister, son, daughter, child, kid, toddler, baby,
    boy, girl, boyfriend, girlfriend, roommate, coworker, neighbor, neighbour, uncle, aunt`,
});

export const BLUE = words({
  ko: `파랗다, 퍼렇다, 새파랗다, 시퍼렇다, 파래지다, 푸르스름, 파르스름, 푸르다, 보라, 보랏빛, 검푸르다, 잿빛, 회색, 청색, 흙빛`,
  en: `blue, bluish, blueish, purple, purplish, grey, gray, greyish, grayish, ashen, dusky`,
});

export const TURNING_BLUE = unless(
  anyOf(
    near({ ko: `입술, 얼굴, 안색, 낯빛, 입 주변/주위, 온몸, 혀`, en: `lip, face, around mouth, tongue` }, BLUE),
    {
      ko: `청색증, 파랗게/새파랗게/퍼렇게 질리다`,
      en: `cyanosis, cyanotic, and turning/going blue/purple/grey/gray`,
    },
    phrase(SOMEONE, { en: `turn/go/look blue/purple/grey/gray`, ko: `파래지다, 파랗게/새파랗게/보라색 변하다/되다` }),
  ),
  {
    ko: `멍, 추워서, 추우면, 추울, 사탕, 립스틱, 물감, 블루베리, 포도, 반점, 아이스크림`,
    en: `bruise, candy, popsicle, lollipop, lipstick, blueberry, slushie, paint, marker, when/from cold, spot, vein, hair`,
  },
);

export const CANNOT_BREATHE = words({
  ko: `숨/호흡 못 쉬다/하다, 숨 안 쉬어지다/쉬여지다/셔지다/쉬지다, 숨 쉬어지지/셔지지 않다, 호흡/숨쉬기 안 되다, 숨 안 들어가다/들어오다/나오다,
    공기/산소 안 들어가다/들어오다, 숨 쉬다 불가능`,
  en: `cannot breathe/breath, cannot to/hardly/barely breathe/breath, barely/hardly/scarcely breathe/breath, barely able to breathe,
    cannot/not get air/oxygen, cannot/not get enough air/oxygen, cannot catch/get/take/draw breath, no air going/getting/coming`,
});

export const HARD_TO_BREATHE = words({
  ko: `숨 쉬다 힘들다/어렵다/곤란/버겁다/힘겹다/괴롭다/벅차다, 호흡 곤란/힘들다/어렵다/이상/불규칙/약하다/가쁘다/불안정, 숨 막히다/맥히다, 숨 이상하다/약하다/얕다`,
  en: `hard/difficult/tough/harder/struggle to breathe/breath, trouble/difficulty/problem breathing/breath, hard time breathing,
    difficulty/trouble in/with/to breathe, breathing difficulty/trouble, labored/laboured/shallow breathing,
    breathing labored/laboured/shallow/difficult/weird/strange/strangely/funny/slow/slowly/irregular, not breathe well/right/properly/normally/good`,
});

export const BREATHLESS = anyOf(CANNOT_BREATHE, HARD_TO_BREATHE, {
  ko: `숨 차다/가쁘다/차오르다/답답, 쌕쌕, 색색, 헐떡, 헉헉, 숨 몰아, 숨 쉬다 불편/답답`,
  en: `short/shortness/out of breath, breathless, breathlessness, wheeze, wheezy, gasp, winded, breathing hard/fast/heavily`,
});

export const CANNOT_SPEAK = words({
  ko: `말/기침 못 하다/잇다, 소리/목소리 못 내다, 말/소리/목소리 안 나오다/나다, 못 울다, 말 하다 힘들다`,
  en: `cannot/barely/hardly speak/talk/cough/cry, cannot/not make sound/noise, no sound/noise, silent, cannot finish/complete sentence`,
});

export const SWOLLEN = words({
  ko: `붓다, 부어오르다, 부풀다, 붓기, 부기, 부종, 퉁퉁, 땡땡`,
  en: `swell, puffy, puff up, blow/blew up, balloon, huge, getting big/bigger/thick, twice size`,
});

export const SWEATING = words({
  ko: `식은 땀, 진땀, 땀 나다/흐르다/흘리다/비/뻘뻘/줄줄/범벅/쏟아지다`,
  en: `sweat, sweaty, clammy, drenched, diaphoretic`,
});

export const LIMP = except(
  {
    ko: `축 늘어지다/처지다/쳐지다, 축축 늘어지다/처지다, 늘어지다, 흐물흐물, 흐느적`,
    en: `limp, floppy, lifeless, rag doll, ragdoll`,
  },
  { ko: `살/피부/인대/뱃살/볼살 늘어지다, 늘어지게`, en: `limping, limps, limped, a/slight/to limp` },
);

export const SWALLOWED = words({
  ko: `먹었/먹어/먹은/먹음/먹고/먹였/먹여/묵었/무웄/무겄, 드셨/드신/드시고/드심/잡수셨/잡쉈, 마시다, 삼키다, 들이키다, 들이켜다, 털어 넣다, 복용, 섭취, 씹다, 빨아/빨았`,
  en: `swallow, drank, drunk, drink, ate, eaten, eat, took, taken, take, ingest, downed, chug, gulp, chew, got into, consume, popped, sip, bit into, suck`,
});

export const PREGNANT = except(
  {
    ko: `임신, 임산부, 임신부, 산모, 만삭, 막달, 예정일, 20~42 주`,
    en: `pregnant, pregnancy, due date, full term, trimester, 20~42 weeks, in labor/labour`,
  },
  { ko: `임신 테스트/테스트기/준비/가능성`, en: `pregnancy test, get pregnant` },
);
