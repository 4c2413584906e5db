import { anyOf, except, together, unless, words } from "../../engine/patterns";
import { CANNOT_BREATHE, CANNOT_SPEAK, HARD_TO_BREATHE, SWOLLEN, TURNING_BLUE } from "../body";
import { FINE_NOW, happeningNow, NOW_AND_THEN } from "../circumstances";
import { NOT_WAKING } from "./unresponsive";

const CHOKING = except(
  {
    ko: `질식, 기도/숨구멍/숨통 막히다/폐쇄/걸리다/막다, 기도 들어가다/넘어가다, 하임리히, 목 막혀서 ... 숨,
      목 감겼/감겨/졸렸/졸려, 목 졸랐, 복부 밀어내기/밀어올리기, 목 막아서/막혀 숨`,
    en: `choking, choked/choke on, heimlich, airway/windpipe blocked/obstructed, block/obstruct airway/windpipe,
      stuck/lodged in airway/windpipe, cord/string/strap ... around neck, strangled, bag over head,
      food/something in windpipe/airway, go down/into windpipe/airway, in windpipe, block throat, back blows/slaps,
      abdominal thrust, block/obstruct ... airway/windpipe`,
  },
  {
    ko: `질식할, 하임리히법`,
    en: `choking up/back/sensation/feeling, like i choking, like choking, choke on word/tear/water/saliva/spit/coffee,
      choking under pressure, how ... heimlich, might/could/will/may choke on`,
  },
);

const IN_THE_THROAT = words({
  ko: `목/목구멍 걸리다/막히다/끼다/박히다, 목/목구멍 ... 걸리다/걸맀`,
  en: `stuck/lodged/caught/something in throat, down wrong way/pipe/hole, choke, stuck/lodged/caught in ... throat,
    out of throat`,
});

const A_MOUTHFUL = words({
  ko: `먹다가/드시다가/묵다가/잡수시다가/먹던/드시던, 먹는/식사 중/도중, 삼키다, 떡, 인절미, 찹쌀떡, 사탕, 젤리, 산낙지,
    포도, 동전, 구슬, 장난감, 사레, 사래, 밥/음식/고기/빵/간식 먹다 갑자기, 고구마, 땅콩 알, 뚜껑, 단추, 스티커, 비닐,
    가래떡, 송편, 떡국, 고기/밥/빵/과자/과일/사과/이유식/간식/음식 먹다 켁켁/컥컥/캑캑/목/숨, 입 넣다, 주워/집어 먹다,
    토마토, 틀니, 소시지, 견과, 곤약, 풍선, 블록, 메추리알`,
  en: `while/was/were eating, swallowed, inhaled food, grape, candy, hot dog, steak, rice cake, coin, marble, toy, lego,
    piece of, food stuck, at/during dinner/lunch/breakfast, mid bite, popcorn, bottle cap, put ... in mouth,
    something in mouth, pick something up, tomato, denture, gummy, jelly, marshmallow, bead, button, mochi, balloon,
    sandwich, carrot`,
});

const NO_AIR = anyOf(CANNOT_BREATHE, TURNING_BLUE, {
  ko: `파래지다, 숨 안 쉬다, 숨 막히다, 켁켁, 컥컥, 캑캑, 꺽꺽, 갑자기 조용해지다, 쌕쌕/끽끽/바람 소리만`,
  en: `not breathing, gasp, turn/go blue/purple, struggle to breathe, gagging, eyes bulging`,
});

const CLUTCHING_THE_THROAT = words({
  ko: `목 움켜/부여잡다/붙잡다/감싸/잡고`,
  en: `clutch/grab/hold/claw throat/neck, clutch/grab/claw/point at throat/neck`,
});

const STUCK = words({
  ko: `걸렸/걸려/걸린/걸림/걸맀, 목 붙다/막히다, 잘못 삼키다/넘어가다, 목 맥히다/메이다/달라붙다, 목 넘어가다`,
  en: `stuck, lodged, wedged, gagging on, inhaled, aspirated, wrong way/pipe, went down, down wrong`,
});

const TRYING_TO_CLEAR_IT = words({
  ko: `등 두드리다/두들기다/치다/때리다, 못 뱉다, 가슴 치다/두드리다, 얼굴 시뻘겋다/새빨갛다/빨개지다/벌게지다`,
  en: `back blow/slap, hit/slap/pat/pound/thump ... back, abdominal thrust, cannot cough/spit/get it out/up, face red,
    red in face, hit/pound/thump/beat chest, he going/turning red`,
});

const CLEARED = anyOf(FINE_NOW, NOW_AND_THEN, {
  ko: `뱉었, 뱉어 냈, 빠졌어, 나왔어, 내려갔`,
  en: `coughed/spat/spit/got it up/out, it came out`,
});

const OBSTRUCTED = anyOf(
  CHOKING,
  together(
    { ko: `등 두드리다/두들기다, 거꾸로 들다, 켁켁, 컥컥, 캑캑`, en: `choked, hit/slap/pound/thump his/her back` },
    { ko: `안 나오다/빠지다, 못 뱉다/빼다`, en: `still in/stuck/there, not come out/up, cannot get it out` },
    anyOf(A_MOUTHFUL, { en: `choked` }),
  ),
  together(
    { en: `hit/slap/pound/thump/bang/whack his/her back, hit/slap/thump/whack him on back` },
    { en: `it not come out/up, it not shift/budge, still stuck` },
  ),
  unless(
    { en: `he grape/sweet/candy/marble/coin/sausage/nut/lolly/lollipop/meat/steak/chicken/bread/apple stuck` },
    { en: `nose, nostril, ear, tooth, teeth, hair` },
  ),
  together(IN_THE_THROAT, anyOf(NO_AIR, HARD_TO_BREATHE, CANNOT_SPEAK, CLUTCHING_THE_THROAT)),
  unless(
    together(A_MOUTHFUL, anyOf(NO_AIR, CLUTCHING_THE_THROAT, CANNOT_SPEAK)),
    { ko: `목 쉬다/아프다, 감기, 편도`, en: `sore throat, hoarse` },
    SWOLLEN,
    {
      ko: `두드러기, 알레르기, 알러지, 약, 수면제`,
      en: `hives, allergic, allergy, pills`,
    },
  ),
  together({ ko: `못 뱉다`, en: `cannot cough/spit it out/up` }, NO_AIR),
  together(CLUTCHING_THE_THROAT, anyOf(NO_AIR, CANNOT_SPEAK, TRYING_TO_CLEAR_IT, { ko: `뻐끔, 버둥, 먹다 갑자기` })),
  unless(together(STUCK, anyOf(NO_AIR, TRYING_TO_CLEAR_IT)), {
    ko: `감기, 독감, 코로나, 폐렴, 천식, 기관지염, 병, 담, 장염, 시간`,
    en: `elevator, traffic, room, smoke, fumes, gas, dust, mucus, phlegm, nose, ear, ring, zipper`,
  }),
  unless(
    together(
      {
        ko: `목/목구멍 막히다/맥히다/막다/달라붙다, 목/목구멍 ... 걸리다`,
        en: `stuck/lodged/caught/wedged in ... throat, block/plug ... throat, throat blocked`,
      },
      anyOf(A_MOUTHFUL, {
        ko: `고기, 음식, 빵, 과일, 사과, 과자`,
        en: `meat, bread, food, chicken, apple, sausage, sweet, nut`,
      }),
    ),
    {
      ko: `가시, 생선, 느낌, 이물감, 듯, 알약, 것처럼, 삼킬`,
      en: `bone, feel, sensation, pill`,
    },
  ),
);

export const choking = happeningNow(unless(OBSTRUCTED, CLEARED));

/** Once a choking person stops responding, back blows give way to CPR. */
export const chokedUnconscious = together(
  choking,
  anyOf(NOT_WAKING, { ko: `기절, 정신 잃다`, en: `passed out, went limp` }),
);
