import { anyOf, except, near, phrase, together, unless, unlessNear, words } from "../../engine/patterns";
import { DOWN, DROWSY, IN_SHOCK, SOMEONE } from "../body";
import { A_COMPARISON, DAYS_AGO, FINE_NOW, NOT_A_PERSON, SLIGHT, UNHURT, WISHED_FOR } from "../circumstances";

// Ways of getting hurt that are dangerous whatever the wound looks like.

const VEHICLE = except(
  {
    ko: `차, 자동차, 차량, 승용차, 트럭, 화물차, 덤프, 봉고, 버스, 택시, 오토바이, 기차, 열차, 전철, 경운기, 트랙터,
      지게차, 포크레인, 굴착기`,
    en: `car, truck, lorry, semi, bus, van, taxi, vehicle, motorcycle, motorbike, scooter, train, tram, suv, atv,
      quad bike, tractor, forklift, driver, harley, moped, dirt bike, pickup, jeep, minivan, hgv, 18 wheeler`,
  },
  {
    ko: `차/버스/택시 문/문짝/트렁크/손잡이/천장/에서, 차 마시다`,
    en: `car/bus/van/taxi/truck door/seat/trunk/boot/key/window, toy car/truck/train`,
  },
);

const VICTIM = anyOf(SOMEONE, { en: `him, her, me, us, pedestrian, cyclist` });

const RUN_OVER = anyOf(
  near(VEHICLE, {
    ko: `치이다, 치었/치어/치임, 쳤어/쳤습/쳤는데, 깔리다, 받히다, 받쳤, 전복, 뒤집히다, 뒤집어지다,
      넘어가서/넘어갔/엎어졌, 튕기다, 충돌, 들이받다, 날아가다, 덮치다, 치고 가다/도망, 밟고 지나가다, 굴렀/굴러,
      부딪히다, 부딪치다, 부딛히다, 박았, 추락, 밀고/깔고/치고 지나가다, 돌진, 바퀴 밑/아래`,
    en: `flipped, tipped, toppled, overturned, rolled over, run over/down, run ... over, mow/knock ... down,
      knocked down/over/off, collide, smash/slam/plough/plow/crash into, t boned, backed over, went flying,
      wrapped around, hit/struck/dragged by, thrown, ejected, off road/cliff, in/into ditch, head on, totaled, came off,
      flew off/over, slid under, reversed/drove/rolled/went over, squashed/pinned/crushed between/by/under, under wheel,
      come off, on its roof/side, is upside down, on top of him/me, through windscreen/windshield, over bonnet/hood,
      clipped/mown by, written off, mounted pavement/kerb/curb, into tree/wall/pole/barrier/lamppost, went under,
      dragged along/under, on fire`,
  }),
  phrase(VEHICLE, { en: `hit, struck, crushed` }, anyOf(VICTIM, { en: `tree, wall, pole, leg, chest` })),
  phrase(VEHICLE, { en: `rolled, ran into` }),
  phrase(VEHICLE, { en: `hit, struck, vs` }, VEHICLE),
  { en: `he/she/they went flying` },
  {
    ko: `뺑소니, 정면 충돌`,
    en: `got/was/been run over, head on collision/crash, hit and run, rollover, pedestrian/cyclist hit/struck/down,
      been/got knocked down outside/crossing/on, t boned, 
      pile up on, pileup, multi car/vehicle, rtc, rta, jaws of life`,
  },
);

export const CRASH = except(
  {
    ko: `교통사고, 사고 나다/당하다, 차/오토바이/자전거/킥보드/추돌/충돌/큰/대형 사고`,
    en: `car/motorcycle/motorbike/traffic/road/bike/bus/bad/serious/major/terrible/scooter/highway/horrible/industrial accident/crash/wreck,
      we/he/she/they/car/plane crashed, crashed into/car/motorcycle/bike, collision, in crash/wreck,
      bad/big/car/motorway/nasty/massive smash, nasty/massive/huge/awful/big crash/wreck,
      wrecked car/truck/motorcycle/bike, laid ... bike/motorcycle down`,
  },
  { ko: `약/옷/물건/신발/음식/새 사고`, en: `meeting/interview/date/day/life car crash` },
);

const AFTER_A_SMALL_CRASH = anyOf(SLIGHT, FINE_NOW, UNHURT, {
  ko: `접촉 사고, 뻐근, 결리다, 뻣뻣, 다음 날, 후유증, 한의원, 물리치료, 보험, 합의, 사고 후/이후/뒤로,
    난/당한 지 ... 달/주/년/개월`,
  en: `fender bender, whiplash, stiff, sore, day after, low speed, insurance, week/month/year after/since`,
});

export const FELL = words({
  ko: `떨어지다, 떨어짐, 널찌다, 추락, 낙상, 뛰어내렸, 굴렀/굴러, 널쩌, 떨어지셨, 곤두박질, 떨궈지다, 구르고/구르셨/구르더니/구른`,
  en: `fell, fallen, had fall, fall from/off/out/through, jumped, plunged, came off, tumbled,
    went out/over/off window/balcony/railing/roof/cliff, come off, gone off/over/through`,
});

const A_HEIGHT = words({
  ko: `2~99 층/미터/m, 이층, 삼층, 고층, 옥상, 지붕, 베란다, 난간, 창문, 사다리, 절벽, 낭떠러지, 벼랑, 비계, 크레인,
    전봇대, 높은 곳/데, 나무/아파트/건물/육교/바위 에서, 공사장, 바위/산/언덕/다리 아래/밑, 감나무, 밤나무, 대추나무,
    발코니, 축대, 암벽, 철탑, 리프트, 고소 작업, 아시바, 꼭대기, 머리부터`,
  en: `roof, rooftop, balcony, window, ladder, scaffold, scaffolding, cliff, bridge, height, tree, building, ledge,
    railing, ravine, loft, top of ... bars/slide/stairs, top bunk, 6~999/ten/twelve/fifteen/twenty/thirty foot/ft,
    2~99/two/three/four/five/several meter/metre/m/story/storey/floor, second/third/fourth/fifth/top floor/story/storey,
    2~99 nd/rd/th floor/story, head first, headfirst`,
});

const WEAPON_OR_MACHINE = words({
  ko: `흉기, 둔기, 쇠파이프, 야구 방망이, 벽돌, 각목, 전기톱, 기계톱, 프레스, 분쇄기, 절단기, 철근, 폭발, 폭죽 터지다,
    맹견, 핏불, 들개`,
  en: `baseball bat, crowbar, machete, attacked ... with, chainsaw, wood chipper, propeller, explosion, firework,
    gunman, pit bull, pitbull, rottweiler`,
});

const LARGE_ANIMAL = words({
  ko: `소/황소/말/멧돼지/곰 받히다/받치다/차이다/밟히다/물리다/습격/공격, 낙마`,
  en: `kicked/charged/attacked/thrown/crushed by/from/off horse/cow/bull/boar/bear, horse/cow/bull kicked/threw,
    bucked off, horse rolled/fell/landed on`,
});

const BADLY_HURT = anyOf(DOWN, DROWSY, IN_SHOCK, {
  ko: `피, 정신 없다, 못 움직이다/일어나다, 찔렸, 잘렸, 날아갔, 많이 다치다`,
  en: `blood, bleed, missing, cannot move, wounded, blew, tore, slashed`,
});

export const DANGEROUS_ACCIDENT = unlessNear(
  anyOf(
    unless(unlessNear(anyOf(RUN_OVER, CRASH), DAYS_AGO), AFTER_A_SMALL_CRASH),
    together(anyOf(CRASH, WEAPON_OR_MACHINE), BADLY_HURT),
    together(LARGE_ANIMAL, anyOf(BADLY_HURT, { ko: `머리, 가슴, 배`, en: `head, chest, stomach, neck` })),
    unless(anyOf(near(FELL, A_HEIGHT), { ko: `추락했/추락하/추락사고, 투신했` }), FINE_NOW, UNHURT, NOT_A_PERSON, {
      en: `bottom/first/last step/rung, asleep`,
    }),
  ),
  WISHED_FOR,
  A_COMPARISON,
);
