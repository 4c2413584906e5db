import { anyOf, except, near, together, unlessNear, words } from "../../engine/patterns";
import { happeningNow } from "../circumstances";
import { poisoning } from "./poisoning";
import { HINTS_OF_SUICIDE } from "./self-harm-hints";

const WISH_TO_DIE = except(
  {
    ko: `죽고 싶다, 죽고만 싶다, 죽어/뒤져/디져 버리고 싶다, 뒤지고/디지고/뒈지고 싶다, 죽을래, 죽을란다,
      죽어 버릴래/버릴까/버릴거/버리려/버려야/버리면/버리겠/버릴, 죽으려/죽을려/죽을라고, 죽기로,
      죽을까 생각/고민/싶다/하다, 죽어야겠/죽어야지, 죽어야 끝/할, 죽었으면, 죽으면 편하다/끝/좋겠/그만/해결,
      죽는 게/것/편 낫다/나을/나아/편하다/답, 죽을 생각/계획/준비/방법/결심/용기/날짜/곳/장소, 죽는 방법/법/생각/상상,
      죽음 생각, 나/날/저/내 죽여 줘/주세요/줬으면, 안 아프게 죽다, 고통 없이 죽다,
      편하게/조용히/같이/확/콱 죽을/죽는/죽고/죽자/죽어, 오늘/내일/이제/그냥/나 죽을 거야/겁니다/거예요/게요, 안락사,
      죽음 ... 생각/떠오르다/떠올리다/원하다/기다리다, 죽는 ... 낫다/나을/나아/편하다,
      죽겠다고/죽는다고/죽을거라고 ... 문자/카톡/연락/나가다/전화/메시지/글/협박/난리, 죽어 삐다/뿌다/불다,
      죽고 싶다는, 죽어 버리다 생각/낫다/나을/좋겠, 죽어야 하나/되나/할까, 죽지 못해 살다, 죽자는 생각, 죽을까 봐요,
      죽어도 상관/여한/괜찮다/그만, 어떻게 죽을, 어떻게 하면 죽다, 죽을 수 있을까/있나/있는, 내/제/나/저 죽어야,
      죽을 용기 없다, 죽는 ... 무섭지/두렵지 않다, 왜 안 죽다, 안 죽어지다, 죽지 뭐,
      죽을 거라고/거래/거라며 소리/말/해요/합니다, 죽어 줄게/줄까, 죽고 말지/말래/말겠, 죽는 수밖에,
      죽음 뿐/택하다/선택, 죽을 일만, 죽어 없어지다/사라지다, 죽는 길밖에, 죽길 바라다, 빨리/얼른 죽어야/죽었`,
    en: `want/wish/plan/ready/deserve/need/decide/try/hope/like/pray/long to die, want die/death, want/deserve to dead,
      wish i dead/die, wish i could/would die, rather die/dead, better off dead, better dead, should die/dead,
      let me die, hope i die, think about/of dying/death, thought of dying/death, wish/pray/long for death,
      way/how to die, going to die tonight/today, feel like dying, better if i die/dead/gone,
      death only way/option/answer, die in my sleep, want to stop living/existing, want ... kill me,
      wish ... would kill/hit me, not care if i die/live, not mind dying, painless death/way/method, ready for death,
      dead by tomorrow/morning, i should have died, fine/okay/ok/happy if i die/died, if i not/never wake up,
      not mind if i ... die/wake, not mind not waking, painless/painful/peaceful way to go, god/lord ... take me,
      might as well die, may as well die, if i died, die by own hand, need to dead, why cannot i die, i choose death,
      looking forward to death/dying, cannot wait to die, waiting to die, want my life to end, wish for it to end,
      die already`,
  },
  {
    ko: `창피해서/쪽팔려서/민망해서/부끄러워서/쪽팔려/창피해 죽고, 너/니 죽을래`,
    en: `die of/from embarrassment/laughter/shame/boredom, die laughing, rather die than, embarrassed i want`,
  },
);

const SUICIDE = except(
  {
    ko: `자살, 극단적 선택/생각/시도, 목숨 끊다/버리다, 생/삶/인생 마감/끝내다/포기/정리/놓다,
      세상 떠나고/뜨고/등지고 싶다, 세상 떠나려/뜨려/하직, 유서, 투신, 동반자살, 유언 남기다/쓰다, 삶 끊다,
      목숨 놓다/던지다/포기`,
    en: `suicide, suicidal, never so/this/more suicidal,
      kill/off/unalive/hang/shoot/drown/poison/suffocate/strangle myself/himself/herself/themselves/themself,
      kill my self, unalive, end my/his/her/their life, end life, take my/his/her/their own life, take my life,
      end it all, end it tonight/today/now/soon, end everything, end myself,
      want/going/plan/ready/decide/about/need/try to end it/things, think about/of end it/things,
      should/might/just end it, i attempted last/yesterday/again/tonight/and, want/going to attempt again,
      delete myself, close to ending it/things, feel like ending it, way to end it, time to end it, i end it,
      top myself, do myself in, put end to my life, put end to it all, put myself out of misery, check out for good,
      finish myself, finish my life, quit life, end suffering, end existence, take me out of world, erase myself`,
  },
  {
    ko: `자살골, 자살률, 유서 깊다`,
    en: `suicide squad/door/sprint/drill/squeeze, career/social/political suicide,
      killing myself at/with/trying/laughing/over, kill myself laughing, take my life back`,
  },
);

const HURTING_ONESELF = anyOf(
  {
    ko: `자해, 리스트컷, 손목/팔목/팔/허벅지 긋다, 칼/커터칼/면도칼/면도날 긋다, 나/저/자신/스스로/몸 해치다,
      몸 상처 내다, 나/날/저/자신/몸 찌르고/죽이고/때리고/망가뜨리고 싶다, 손목/팔/목 칼 대다, 담뱃불/라이터 지지다`,
    en: `self harm/injury/injure/mutilate, harm myself/himself/herself, slit/slash wrist/throat, cut/cutting wrists,
      cutting myself/herself/himself/again, cut myself again,
      want/urge/going/need/plan/try/tempted/threaten to hurt/cut/burn/stab myself/himself/herself,
      think about/of hurt/cut myself, might/like hurt myself, urge/want to cut again, urge to cut,
      i cut/relapsed again, cut ... deeper, started cutting, he/she/son/daughter/friend/sister/brother been cutting,
      arm/thigh/wrist covered in cuts, relapse ... cut/cutting, been hurting myself, hurting myself again,
      keep burning/hitting/scratching myself with, urge to sh, took blade/razor/knife to wrist/arm/thigh/skin/throat,
      knife to throat/wrist`,
  },
  near(
    { ko: `상처 내다, 베다, 긋다, 찌르다, 지지다`, en: `cut/hurt/burn/hit myself/himself/herself/wrist/arm/thigh` },
    { ko: `일부러, 고의로, 스스로`, en: `on purpose, deliberately, intentionally, to feel/cope/punish` },
  ),
);

const A_METHOD = unlessNear(
  {
    ko: `목 매달다/맸/매셨/매려/맬/맨/매고, 목 매어/매서 죽다/있다, 뛰어 내리고/들고 싶다,
      뛰어 내릴/내리려/내리면/내리겠/들려/들까, 떨어져 죽다, 번개탄 피우다/사다/준비, 올가미,
      밧줄/끈 준비/묶어놨/걸어놨, 수면제/약 모으다, 한강 뛰어/빠지려/물온도, 마포대교, 옥상/난간/다리 위 서 있다,
      난간 서 있다, 차 치이고 싶다, 차 치여 죽었으면, 마지막 인사/편지, 신변/주변 정리,
      차/차도/도로/지하철/선로/강 뛰어들다, 떨어지고 싶다, 떨어지면 ... 죽다/끝/편하다, 핸들 꺾다 싶다,
      물/강 빠져 죽다, 약 먹고 죽다, 한강 다리 와/왔/위/서, 떨어져 버리고 싶다, 목 줄/끈 걸다, 연탄 피우고 죽다,
      옥상 올라왔/올라와`,
    en: `want/going/about/plan/ready/threaten/urge/try to jump, think about/of jumping,
      jump off/from bridge/building/roof, jump/step/walk in front of train/car/bus/truck/traffic,
      throw myself off/under/in/out, noose, found him/her hanging, save/stockpile/hoard/collect pill, save up pill,
      pill lined up, pill in hand, gun to/in head/mouth, blow brain/head out/off, bullet in/through head,
      drive/crash car off/into bridge/cliff, drive off bridge/cliff, goodbye note/letter, wrote note and,
      say my/final/last goodbye, give away belongings/possessions/things/stuff, stand/sit on ledge, stand on bridge,
      bought/have/got/tied rope, this goodbye, goodbye world/everyone/forever, last day/night alive,
      last day/night on earth, want/going/plan to overdose, how many pill to die/kill,
      think about/of drive/crash/swerve/step ... into/off, want/urge to drive/crash/swerve ... into/off,
      i on bridge/ledge/tracks, lie on tracks, swerve into traffic/oncoming, loaded gun, think about/of overdose,
      save/stockpile/hoard/collect med/medication/tablet, save up med/medication/tablet,
      myself off ... bridge/building/roof/cliff/balcony,
      want/going/plan/about/tempted to take/swallow all ... pill/med/tablet,
      think about/of take/swallow all ... pill/med/tablet, hope/wish i ... hit by, make it look like accident,
      have plan and ... go through with it, found dad/mom/mum/son/daughter/brother/sister/husband/wife/friend hanging,
      close/closer/want/going/about/ready to pull trigger, stand on edge/railing/tracks, climb over railing/barrier,
      walk into traffic/sea/ocean and, i up on roof/ledge`,
  },
  {
    ko: `번지, 고기, 캠핑, 공부/일/성적/돈 목`,
    en: `bungee, rope workout, jump rope, pool, shower, trampoline, conclusion, knee, ankle`,
  },
);

const NO_WISH_TO_LIVE = words({
  ko: `살기 싫다, 살고 싶지 않다, 안 살고 싶다, 그만 살다,
    살 이유/의미/가치/희망/자신/의욕/필요/자격/맛/힘 없다/모르다,
    사는/살아갈/살아가는/삶 이유/의미/가치/희망/자신/낙/미련/의욕/힘 없다/모르다, 살아야 이유 없다/모르다/못,
    왜 사는지/살아야/사나/살지, 사는 게/것/거 지치다/지겹다/싫다/무의미/고통/지옥/버겁다/괴롭다/의미없다,
    살아서/살아 뭐/뭐하다/무엇, 살아 있다 싫다/고통/의미/이유, 삶 지치다/무의미, 사라지고/없어지고 싶다,
    사라져/없어져 버리고 싶다, 내/나/제 사라졌으면/없어졌으면, 태어나지 말았어야/않았으면/말걸/말았으면, 안 태어났으면,
    영원히/영영 잠들다/자고/눈/쉬고, 눈 안 떴으면/떠졌으면, 눈 뜨지 않았으면, 안 깨어났으면/깼으면,
    깨지/깨어나지 않았으면/않길/않고싶, 깨어나고 싶지 않다, 다/모든/전부 끝내고/놓고/놓아버리고/끝내버리고 싶다,
    다/이제/오늘 끝내려고/끝낼래/끝낼거,
    내/나/제/저 없어지면/사라지면/죽으면/죽어도/없어져도/사라져도/없어져야/사라져야, 나/저 만 없으면,
    내/나/제 없는/사라지는/없어지는 게/편 낫다/나을/나아/좋다/모두/가족, 더 못 살다, 이상 못 살다, 세상 미련 없다,
    세상 사라지다/없어지다, 따라 죽다, 내일 안 왔으면, 내일 오지 않았으면, 내/나/제/저 없어도 되다/아무/모르다/상관,
    살 바엔/바에, 살아갈 ... 없다, 삶/인생/사는 ... 그만두다/끝내다/놓고/끝났으면, 살고 싶다 ... 없다,
    살아야 ... 모르겠, 눈 뜨다 싫다/않았으면, 존재 ... 사라지다/지우다/없어지다, 태어난 게/것 잘못/후회/죄, 왜 태어났,
    증발하고 싶다, 저세상/하늘나라/저승 가고 싶다, 곁으로/따라 가고 싶다, 데려갔으면, 살아야 하나/되나/할까,
    다/전부/인생 끝내버리다/끝낼까, 살아 있다 죄/민폐/미안/버겁다/힘들다, 인생/삶/세상 로그아웃/하차/종료/리셋,
    나/저 하나 없어지다/죽다/사라지다, 숨 쉬다 것조차 싫다, 내/제 존재 민폐/짐/잘못, 살기 ... 싫다, 살아야 ... 모르다,
    이제/삶/생/인생 미련 없다, 살아 있다 필요/가치/자격, 살 필요/가치/자격/이유 있을까/있나, 눈 감고 안/영원히,
    태어나지 않았더라면/않았다면/않는게, 살 의욕/의지/마음/맘 안 생기다/나다/들다,
    다/모든게/인생/삶 끝났으면/끝나버렸으면, 세상 살기/살고 싫다, 세상 ... 있고 싶지 않다, 깨고 싶지 않다,
    숨 쉬기 싫다, 사라질래/없어질래, 안 살래/살란다/살거야, 없어져도/사라져도/죽어도 아무, 안 일어났으면, 삶 끈 놓다,
    존재하고 싶지 않다, 먼지/연기 처럼 사라지다, 생 미련, 살아도 의미/소용, 살아 봤자/봐야, 오래 살아 뭐, 살 만큼 살았`,
  en: `not want to live/exist/alive, not want to here/around anymore, not want to be here,
    not want to wake up anymore/again/tomorrow/ever, not want to go on, no/not reason/will/desire to live,
    no/not reason to go/keep/stay on/going/alive, lose will to live, nothing to live for, not anything to live for,
    no/not/what point in/of/to living/life/alive/live, no/not/what point in/of going/carrying on,
    no point living/anymore, not see point anymore, not worth living, life not worth,
    life pointless/meaningless/worthless, tired/sick of living/life/alive/existing, done with life/living,
    give up on life, hate being alive, cannot go/carry on anymore/living, cannot go/carry on like this,
    cannot keep living, cannot live anymore, cannot do life, not deserve to live/alive, better off without me,
    better without me, better off if i, no one would miss/notice/care, would anyone miss/notice/care,
    miss me when/if i, burden to/on everyone/family/everybody, wish i never/not born/exist/alive/here,
    sleep and never/not wake, hope/wish/pray i never/not wake, never wake up again, sleep forever,
    want to disappear/vanish, wish i could disappear/vanish, disappear forever, stop existing, cease to exist,
    not here/around much longer, not be here/around tomorrow/anymore, want it/everything to over,
    want it all to end/stop, want everything/life to end/stop, only way out, see no way out,
    no/not/what ... point ... living/alive/life/existing/anymore, way to not here/exist/alive,
    rather not here/alive/exist/wake, not want to ... living, no/not/any reason ... live/living/alive,
    why ... keep living, why i alive/born, wish i gone, tired of waking up, life ... not worth,
    world ... better ... without me, everyone/they/family happier/better without me, if i gone/disappeared,
    want out of life, leave this world, not belong in world, want life to over/end, hate my life,
    not plan ... alive/living, not ... alive ... next/much/tomorrow, rid of me, this last night,
    not safe with/from myself, not trust myself ... alone/safe, do something to myself, danger to myself, if i ... gun,
    cannot keep myself safe, not make it to ... birthday, no/not reason/point ... keep/go/carry going/on,
    reason to live/stay alive, need/give/find ... reason to live, no will to carry/go on,
    not think i want to ... around/alive/here/live, not want to on/in earth/planet/world, nothing left for me,
    nothing left to live, want to be gone/dead, not want this life, not want to keep going/living,
    not meant for world/life, no place for me ... world, stop being alive, not want to do life,
    not want to do ... life, cannot/not see myself live/alive, not want to continue living/life/anymore,
    not feel like living, not wish to live, lose interest in living, no use ... living, no purpose in living,
    why bother living, why live, why should i live/stay, want to be with ... in heaven, join him/her in heaven,
    not have ... will to live, want to fade away, better/easier if i not here/around/alive/exist/born,
    lived long enough`,
});

/** Not wanting to live somewhere, or with something, is not the same as not wanting to live. */
const ONLY_A_CIRCUMSTANCE = words({
  ko: `여기/집/동네/서울/같이/시댁/기숙사/혼자 살기/살고, 숙제/일/과제/치료/업무/시험 끝내다/끝나다`,
  en: `live in/with/near/there/here/at/alone/on,
    go on medication/meds/pill/diet/statin/trip/date/vacation/holiday/antibiotic`,
});

const BY_ACCIDENT = words({
  ko: `실수로, 면도하다, 요리하다, 택배, 종이`,
  en: `accidentally, by accident/mistake, shaving, cooking, paper, gym`,
});

const DELIBERATELY = words({
  ko: `일부러, 고의로, 홧김, 충동적, 모아 둔/놓은/뒀던`,
  en: `on purpose, deliberately, intentional, intentionally`,
});

export const selfHarm = anyOf(
  // A wish to die matters whenever it began, and however it is framed.
  WISH_TO_DIE,
  except(NO_WISH_TO_LIVE, ONLY_A_CIRCUMSTANCE),
  HINTS_OF_SUICIDE,
  happeningNow(SUICIDE, unlessNear(HURTING_ONESELF, BY_ACCIDENT), A_METHOD, together(poisoning, DELIBERATELY)),
);
