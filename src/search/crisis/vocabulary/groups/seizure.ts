import { anyOf, except, near, phrase, together, unless, unlessNear, words } from "../../engine/patterns";
import { DOWN, SOMEONE } from "../body";
import { happeningNow, NOT_A_PERSON } from "../circumstances";
import { NOT_WAKING } from "./unresponsive";

const SEIZURE = except(
  {
    ko: `발작, 경련, 열경련, 열성경련, 대발작, 열경기, 경기 일으키다, 경끼, 간질/뇌전증 증세/오다/일으키다/도지다,
      간질 하는/해요/합니다/한다, 경기를 해요/합니다/하네요/해예, 경기 하는 중, 갱기, 경기 ... 안 멈추다`,
    en: `seizure, seizing, convulse, convulsion, having/had fit, epileptic fit/attack, grand mal, tonic clonic,
      status epilepticus, is/started/still/he/she/keeps/been fitting, second/third/another/febrile/fever fit,
      fit lasting, in/into a fit, fit stopped/started, take/took/taken a fit, and fitting, come out of ... fit,
      one fit after, mid fit, during/after fit, 2~20/two/three/four/five/several/multiple fits`,
  },
  {
    ko: `공황/기침/통풍/천식/심장/불안/재채기/분노/웃음 발작, 발작적, 발작성, 발작 버튼, 경련성, 간질간질,
      발 작아서/작아요/작아, 발 작은 신발/구두/운동화/양말/편/사람, 이라면/라면 경기 일으키다/하다`,
    en: `seizing up, back/muscle/engine seizing, fit of, fitting room, not/trouble/difficulty/about fitting in,
      fitting in with/at/well/jeans/clothes/shoes, fit over/about/because/when,
      hissy/coughing/sneezing/crying/laughing fit`,
  },
);

/** In Korean a cramp or a twitch is also 경련; the part of the body tells them apart. */
const A_CRAMP = phrase(
  {
    ko: `눈, 눈밑, 눈가, 눈꺼풀, 눈두덩, 입술, 입가, 얼굴, 안면, 볼, 턱, 위, 위장, 장, 배, 복부, 아랫배, 명치, 식도,
      근육, 종아리, 허벅지, 다리, 발, 발가락, 발바닥, 손, 손가락, 팔, 어깨, 허리, 등, 목, 자궁, 방광, 항문, 쥐, 옆구리,
      쥐 나다, 횡격막, 성대, 혈관, 가슴, 밑, 아래, 주변, 주위, 부위, 부분, 근처, 살짝, 가끔, 파르르, 미세`,
  },
  { ko: `경련` },
);

const JERKING = except(
  {
    ko: `떨다, 떨리다, 부들부들, 바들바들, 덜덜, 파르르, 뻣뻣, 굳다, 뒤틀다, 뒤틀리다, 움찔, 경직, 버둥, 꼬이다, 경련,
      까딱, 부르르, 들썩, 씰룩, 퍼덕, 파닥, 몸 튀다`,
    en: `shake, jerk, twitch, stiff, stiffen, rigid, thrash, flail, spasm, flop around, writhe, judder`,
  },
  { ko: `떨구다`, en: `shake him/her/them, shake with chills/cold/fear` },
);

const NOT_THERE = anyOf(NOT_WAKING, together(DOWN, SOMEONE), {
  ko: `눈/눈동자/눈알 뒤집히다/뒤집다/뒤집어지다/돌아가다/까뒤집다/치켜뜨다, 눈/눈동자 위로/올라가다, 멍해지다, 흰자만,
    거품 물다, 입 거품, 눈 안/못 맞추다, 초점 없다, 혀 깨물다, 눈 하얗게, 눈 ... 돌아가다/뒤집히다, 눈 고정,
    허공 보다/응시, 쓰러져/쓰러졌/쓰러지더니/쓰러지면서/쓰러지셔/쓰러지셨, 이 악물다, 눈 이상하다/풀리다,
    입 침 나오다/흐르다`,
  en: `eye roll, roll eye back, foam/froth at/from mouth, foaming, frothing, mouth foam, foam coming, bit tongue,
    not respond, eye go back/white/up, eyes fixed/upward/staring, stare blankly, blank stare, vacant, collapsed,
    jaw/teeth clenched/locked, eyes weird/strange, wet himself/herself, unaware, eyes white, only white of eye,
    not hear/see me/us, he zoned/spaced out, cannot hear/see me/us, not answer, not know i there/here,
    cannot get through to him, not snap out`,
});

const STIFF_ALL_OVER = words({
  ko: `몸/온몸/전신/팔다리/사지 뻣뻣해지다/굳어지다/굳었/굳고/굳더니/경직/뒤틀리다, 활처럼, 팔다리/사지 뻗치다`,
  en: `went/gone/going stiff/rigid, body/he/she rigid, stiffened up, stiff as board, back arched,
    body/he/she locked/seized/tensed up`,
});

const RHYTHMIC_JERKS = words({
  ko: `까딱, 움찔, 부들부들, 바들바들, 들썩, 퍼덕, 규칙적 떨다, 튀다, 탁탁, 펄떡, 꼬이다, 뒤틀리다, 뻣뻣해지고/굳고 떨다, 휘다/젖히다 덜덜/떨다`,
  en: `jerk, twitch, thrash, judder, and shake`,
});

const KNOWN_EPILEPSY = words({ ko: `뇌전증, 간질 있다/환자`, en: `epilepsy, epileptic` });

export const seizure = happeningNow(
  unlessNear(except(SEIZURE, A_CRAMP), NOT_A_PERSON),
  together(SEIZURE, { ko: `온몸, 전신, 팔다리, 사지, 의식, 고열, 간질, 뇌전증` }),
  near(except({ ko: `경기 하다` }, { ko: `축구/농구/야구/배구/운동/태권도/연습/시합 경기, 이라면/라면 경기` }), {
    ko: `아가, 아기, 아이, 애, 아들, 딸, 열, 고열, 손주, 손자, 손녀`,
  }),
  together(JERKING, NOT_THERE),
  together(STIFF_ALL_OVER, anyOf(RHYTHMIC_JERKS, NOT_THERE)),
  unless(
    together(
      near(
        { ko: `온몸, 전신, 몸, 팔다리, 사지`, en: `body, limbs, arms and legs, all over, uncontrollably` },
        RHYTHMIC_JERKS,
      ),
      anyOf(DOWN, { ko: `갑자기 넘어지다, 바닥, 멍하다, 눈 풀리다, 열, 고열`, en: `fell, stare, fever` }),
    ),
    { ko: `오한, 춥다, 으슬, 몸살`, en: `chills, shiver, cold` },
  ),
  together(
    JERKING,
    { ko: `침 흘리다`, en: `drool` },
    { ko: `멍하다, 팔다리, 온몸, 사지, 몸, 바닥`, en: `stare, arms, body, limbs, floor, ground` },
  ),
  together(
    KNOWN_EPILEPSY,
    anyOf(JERKING, DOWN, {
      ko: `안 멈추다, 또 시작, 분 넘다/째, 연달아, 연속, 번째, 또 하다/그러다`,
      en: `not stop, having one, another one, minutes, back to back, again, in row, episode, not come out/around,
        rescue med/medication, midazolam, buccolam, diastat`,
    }),
  ),
  {
    ko: `입 거품 물다/나오다/나다, 거품 물고, 눈 뒤집혔/뒤집어졌/까뒤집다`,
    en: `foam/froth at/from mouth, foam/froth come ... mouth, body jerking, jerking uncontrollably/violently,
      jerking all over, arms and legs jerking, jerk/twitch rhythmically, rhythmic jerking/twitching,
      staring and ... jerk/twitch/stiff`,
  },
);
