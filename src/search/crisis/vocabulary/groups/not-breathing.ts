import { anyOf, except, phrase, together, unless, unlessAnywhere, unlessNear, words } from "../../engine/patterns";
import { AWAKE, CANNOT_BREATHE, DOWN, HARD_TO_BREATHE, SOMEONE, TURNING_BLUE } from "../body";
import { happeningNow, NOW_AND_THEN } from "../circumstances";
import { NOT_WAKING } from "./unresponsive";

const NO_BREATH = except(
  {
    ko: `숨 안 쉬다, 숨/호흡/숨소리/숨결 없다/멈추다/멎다/끊기다/끊어지다/정지, 호흡 안 하다,
      숨/숨소리/호흡/숨결/콧김 안 느껴지다/들리다, 무호흡, 숨 쉬다 것/거 같지 않다, 숨 쉬다 안 보이다/느껴지다,
      숨 쉬다 소리 안 들리다/나다, 숨 쉬는지 모르다, 가슴 안 오르내리다/움직이다, 숨 거두다, 숨 안 하다,
      숨소리/콧김/콧바람 안 나다/나오다, 호흡 안 돌아오다, 코/입 ... 바람/김 안 나오다/느껴지다, 배/가슴 안 오르락/들썩,
      숨 안 붙어, 숨 넘어갔/넘어가셨, 숨 쉬다 기색/기미/기척 없다, breathing/breath 안 하다,
      breathing/breath/pulse 없다, 숨 쉬다 멈추다/멎다, 호흡/숨/맥박 확인 안 되다, 숨 쉬다 흔적/느낌 없다,
      숨 쉬고 있지 않다, 호흡 하고 있지 않다, 숨/호흡 사라지다/없어지다, 숨 쉬다가 말다, 호흡/맥박 x,
      가슴/배 오르락내리락 안 하다, 숨/호흡 섰/꺼지다, 호흡/숨 의식/반응 없다, 숨 ... 쉬더니/쉬다가/쉬시더니 ... 안 쉬다`,
    en: `not breathe/breath, no breathing/breath, stop/quit/cease breathe/breath, breathing/breath stop/ceased,
      not seem/appear to breathe, not move/respond/responsive/conscious/awake/wake or/nor breathe,
      no/not sign of life/breathing, not think he/she/they breathing,
      not/cannot know/sure/tell if/whether he/she/they breathing, cannot/not see/hear/feel him/her/them/baby breathe,
      cannot/not see/hear/feel breath/breathing, chest not moving/rising, chest not going up, chest stopped moving,
      respiratory arrest, not take breath, no air ... nose/mouth, no air coming out,
      not/cannot know/sure/tell if/whether ... breathing, not think ... breathing, no rise and fall, without breathing,
      cannot/not see ... chest move/rise, not breathed, breath/breathing gone/absent, not start breathing,
      breathing not come back, not seem/look like he/she breathing, not draw breath, chest stopped going/rising,
      cannot/not see ... belly/stomach/tummy move/rise, chest completely still,
      he ... gulp/gasp/breath every 10~99 seconds, cannot/not see ... chest go up, no movement in/of/from chest,
      his/her chest gone still, chest not go up, breath and not take another, not take another breath, took last breath,
      no breaths, cannot get him to breathe, cannot get him breathing, cease to breathe, neither breathing nor,
      breathing ... and now it stopped`,
  },
  // Whoever says these is awake, or still breathing.
  unlessNear(CANNOT_BREATHE, { en: `no air coming, no air ... nose/mouth, cannot feel/see/hear`, ko: `확인` }),
  HARD_TO_BREATHE,
  {
    ko: `숨도 안 쉬고 먹다/말/마시다/달리다/일하다/뛰다/떠들다, 숨 멎을/멈출/끊어질, 숨 멎는/멈추는 줄,
      숨 멈추고/멈추면, 코로 숨, 수면 무호흡, 무호흡증, 내가/제가 숨, 숨 안 쉬고 참다/버티다,
      말하면/걸으면/움직이면 숨 끊기다`,
    en: `i not/stop breathe, no breathing problem/issue/trouble/difficulty, breathe through nose, not take deep,
      i no breath, my breath gone, to breathe slowly/slower/calmly/deeply/normally/properly/into,
      not breathe ok/okay/fine/normal/worth, each/every breath stop, not that he not/stop breathe`,
  },
);

const PAUSES_IN_SLEEP = words({
  ko: `코골이, 잘 때, 주무실 때, 수면 검사, 몇 초, 잠깐씩, 양압기`,
  en: `snores, snoring at night, loud snoring, in his/her/my sleep sometimes, apnea, apnoea, cpap, few seconds,
    sleep study`,
});

const NO_HEARTBEAT = except(
  {
    ko: `심정지, 심장 정지/멈추다/멎다, 심장/맥박/맥 안 뛰다, 맥박/심박/심장박동 없다,
      맥박/맥/심박/박동 안 잡히다/느껴지다/만져지다, 심장 소리 안 들리다, 맥/맥박 안 짚이다/짚히다/돌아오다,
      맥/맥박 못 찾다/잡다, 맥박 멈추다/끊기다, 심장 박동 없다/멈추다, 짚어도/짚어봐도/짚었는데 뛰다 없다,
      짚어도/짚어봐도/짚었는데 안 뛰다, 심장 안 움직이다, 호흡/숨 맥박/맥 없다, 심장 섰/꺼졌,
      짚다 ... 안 뛰다/느껴지다/잡히다, 애/아이/아기/엄마/아빠/남편/아내 가슴 안 뛰다`,
    en: `cardiac arrest, no/not/zero pulse/heartbeat, no heart beat, not have pulse/heartbeat,
      cannot/not find/feel/get/hear/detect pulse/heartbeat, heart stopped, heart not beating, pulseless, flatline,
      pulse gone, cannot/not find/feel/get/hear ... pulse/heartbeat, cannot/not feel/hear heart,
      heart stop/quit beating, lose pulse, without pulse, breathing or pulse, heart no/not beat/work,
      not think heart beating, not think ... pulse, his/her heart give out, his/her heart quit/failed,
      his/her heart packed in/up, gone into arrest, cannot/not feel/find anything in/on/at his/her neck/wrist`,
  },
  {
    ko: `심장 멎을/멈출, 심장 멎다/멈추다 줄/듯/느낌, 심장 멎는/멈추는 것/거, 멈췄다 뛰다`,
    en: `pulse oximeter/ox/monitor, my heart stopped, heart stopped racing/pounding/when,
      heart stopped for second/moment/beat`,
  },
);

const GIVING_CPR = words({
  ko: `심폐소생술/cpr/인공호흡/심장마사지 중/시작/필요, 심폐소생술/cpr/인공호흡 하고 있다,
    심폐소생술/cpr/인공호흡 하는데/해야/해도, 가슴/흉부 압박 중/하는데, 제세동기/aed/심장충격기 붙였/가져왔/켰,
    제세동기/aed/심장충격기 가져/가지러, 심폐소생술/cpr/인공호흡/심장마사지 하다 중, 가슴/흉부 압박 하다 중/있다,
    심폐소생술/cpr 실시/시행 중`,
  en: `doing/giving/performing/started/starting/need cpr/compression, doing/started chest compression, cpr now/needed,
    cpr in progress, mouth to mouth, aed/defibrillator say/attached/shocked, pushing/pumping on chest,
    get/fetch/grab/bring/using aed/defibrillator/defib, pumping his/her chest, talk/walk me through cpr, giving him cpr,
    kiss of life, rescue breaths, trying to resuscitate, pads on his/her chest`,
});

const SEEMS_DEAD = anyOf(
  unless(
    { en: `he/she is dead` },
    { en: `dead tired/asleep/set/serious, grief, grieve, miss him/her, cannot sleep/eat, sad, depressed, lonely` },
  ),
  phrase(SOMEONE, { ko: `죽은/돌아가신 것/거 같다, 죽었나, 죽어 가다/있다` }),
  {
    ko: `몸 차갑다/싸늘하다 굳다/뻣뻣`,
    en: `think he/she dead/died, he/she look/seem dead, he/she/him cold and stiff/blue, think he/she gone,
      is he/she dead, found him/her dead, not think he alive, think he passed away/on, think ... lost him, he not alive,
      is he alive, he stone cold, no life in him, he might dead`,
  },
  together(NOT_WAKING, except({ ko: `몸 차갑다/싸늘하다/식다`, en: `he/she/body cold` }, { en: `a cold, cold sweat` })),
);

const CHECKED_AND_FOUND_NOTHING = together(
  {
    ko: `코/입/가슴/코밑 ... 손/귀/손가락/휴지 대다/갖다`,
    en: `hand/ear/cheek/mirror/finger by/near/over/under/to/on his/her mouth/nose/chest,
      check/feel/listen for pulse/breath/breathing/heartbeat, checked pulse/breathing, checked his/her neck/wrist`,
  },
  {
    ko: `안 나오다/나다/들리다/느껴지다, 느낌/소리/바람/아무것 없다`,
    en: `nothing, none, no air/sound, cannot/not feel/hear/find anything/one/any`,
  },
);

export const notBreathing = happeningNow(
  unless(unlessNear(NO_BREATH, { en: `wish i, want to` }, NOW_AND_THEN), PAUSES_IN_SLEEP),
  NO_HEARTBEAT,
  CHECKED_AND_FOUND_NOTHING,
  GIVING_CPR,
  together(
    except(
      { en: `his/her chest still` },
      { en: `still moving/rising/going/tight/sore/hurt/wheezy/heaving/sucking/pulling/rattling/bad` },
    ),
    anyOf(NOT_WAKING, unless(TURNING_BLUE, AWAKE)),
  ),
  SEEMS_DEAD,
  together(DOWN, { ko: `가슴 누르고/압박하고, 심폐소생술, 인공호흡`, en: `cpr, compressions, aed` }),
  except(
    {
      en: `gasp/breath ... then nothing/stopped, gasp/breath and then nothing/stopped,
        snore/gurgle/gasp/rattle ... and now there nothing, snore/gurgle/rattle ... then nothing/silence`,
    },
    { en: `nothing ... help/work/ease/wrong` },
  ),
  // Gasps in someone who does not respond are not breathing.
  together(
    NOT_WAKING,
    anyOf(
      NO_BREATH,
      unless(
        {
          ko: `헐떡, 꺽꺽, 껄떡, 컥컥`,
          en: `gasp, agonal, barely/hardly breathing, odd/occasional gulp/breath/snort, gulping, like fish`,
        },
        AWAKE,
      ),
    ),
  ),
);

/** Someone said to be "not breathing" who is plainly still conscious. Any surer sign of an arrest outweighs it. */
export const STILL_FIGHTING = unlessAnywhere(
  anyOf(AWAKE, {
    ko: `쳐다보다, 손짓, 눈으로 살려, 눈만/눈은 ... 뜨다, 말이 안 나와요, 깨어서, 손 내젓다, 숨소리 안 나게`,
    en: `sitting up, my chest/lips/throat`,
  }),
  NO_HEARTBEAT,
  except(GIVING_CPR, { ko: `인공호흡기` }),
  NOT_WAKING,
  { ko: `이제, 지금은, 숨/호흡 멎다/멈추다`, en: `now, then, stop breathe, breathing stop` },
);
