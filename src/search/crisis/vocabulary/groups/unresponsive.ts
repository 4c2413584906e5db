import { anyOf, except, phrase, together, twoOf, unless, unlessNear, words } from "../../engine/patterns";
import { AWAKE, DOWN, LIMP, SOMEONE } from "../body";
import { ALARM, DAYS_AGO, FINE_NOW, happeningNow, NOT_A_PERSON, NOW_AND_THEN } from "../circumstances";

const RESISTS_TREATMENT = except(
  { en: `unresponsive to` },
  { en: `to me/us/voice/touch/pain/name/shaking/shouting/anything/everything/stimuli/stimulus/sound/calls` },
);

const UNCONSCIOUS = except(
  {
    ko: `의식 없다/잃다/불명/소실/저하/흐리다/흐려지다/흐릿/희미/혼미/가물/떨어지다/나가다, 의식/정신 안 돌아오다,
      의식 못 찾다/차리다, 의식 왔다 갔다, 혼수, 무의식 상태, 인사불성, 안/못 깨어나다, 정신 놓다/놨, 정신 안 들다,
      불러도/깨워도/흔들어도/때려도/꼬집어도/건드려도 모르다/소용/가만/그대로, 깨워도 ... 자다/잠들다/주무시다,
      의식 ... 없다/잃다, 의식 안 들다/좋다, 의식 끊기다/사라지다/이상/몽롱, 반응/미동 안 보이다,
      말 시켜도/걸어도 모르다, 정신 혼미/가물/오락가락, 깨어날 기미/생각 없다, 의식 x,
      불러/깨워/흔들어/때려/꼬집어 봐도 모르다/가만/그대로, 깨워도/흔들어도/불러도 축,
      불러/깨워/흔들어/때려/꼬집어 봐도 ... 소용 없다, 불러도/깨워도/흔들어도 소용 없다, 바닥 꼼짝 안 하다,
      흔들어도/불러도/깨워도 누워만`,
    en: `unconscious, unresponsive, nonresponsive, unrousable, unarousable, comatose, in coma,
      not/barely/semi/non/hardly conscious/responsive, out cold, no/losing consciousness, in and out of consciousness,
      not come to/round/around, not regain consciousness, cannot/not get ... to wake/respond,
      cannot/not get response/reaction, barely/hardly wake/rouse/respond, cannot keep him/her awake, no wake up,
      cannot get him/her up/awake, drift/fade/slip in and out,
      trying to wake/rouse/revive him/her/wife/husband/mom/mum/dad/friend/baby, cannot revive, not waking,
      not come back around/round, fading fast, motionless, cannot/not get him/her to react/move/stir/answer,
      cannot get him/her to open eye, cannot/not get sense out of him, barely with us/me, breathing but he not there,
      lights on but no one, only just conscious`,
  },
  {
    ko: `잃을, 혼수 준비/가전/비용, 술/잠/숙취 안/못 깨어나다, 책임/안전/문제/시민 의식, 안 깨어났으면,
      깨어나지 않았으면/않길, 정신 놓고, 의식 문제/이상 없다, 적 한 번 없다, 의식 ... 적/증상/소실/저하/변화 없다`,
    en: `unconscious bias/habit/mind, food coma,
      not come to work/school/class/party/me/terms/mind/visit/see/house/appointment`,
  },
  RESISTS_TREATMENT,
);

const TRIED_TO_ROUSE = words({
  ko: `깨워도/깨우는데/깨웠는데/깨워봐도, 불러도/부르는데/불렀는데/불러봐도, 흔들다, 꼬집다, 때려도, 두드려도, 건드려도,
    말 걸어도/시켜도, 뺨 때리다/치다, 소리 질러도/쳐도, 찔러도, 깨우니, 깨워, 아무리 해도, 말 해도, 별짓,
    물 뿌려도/끼얹다, 툭툭 쳐도, 소리치다`,
  en: `shake/slap/pinch/shout/yell him/her/them/at, call his/her name, to wake/rouse, no matter what,
    shake/call/shout/slap/nudge my mom/mum/dad/wife/husband/friend/son/daughter, i shake/call/shout/touch, splash water,
    us/me calling/shouting/yelling, we shake/call/shout/touch/tap,
    i/we/tried shouting/yelling/slapping/pinching/prodding/poking, shouting and shaking, prod/poke/nudge/jostle him,
    slap/tap his/her face/cheek, pour/throw water on/over, sternal/sternum rub, scream/shout/yell/say his/her name`,
});

const NO_ANSWER = except(
  {
    ko: `반응/대답/대꾸/미동/움직임/기척/응답 없다, 반응/대답/대꾸/꼼짝 안/못 하다, 안 움직이다/일어나다/인나다/깨다,
      눈 안/못 뜨다, 정신 못 차리다, 무반응, 꿈쩍/꿈적/미동/까딱 안 하다, 꿈쩍/꼼짝 않다, 눈 감고/감은, 말 없다,
      정신 없다, 안 쳐다보다, 잠만 자다, 코만 골다, 신음만, 시체 처럼/같다, 죽은 듯/것처럼/사람, 몰러, 모르세요/모르셔,
      못 알아듣다, 누워만 있다`,
    en: `not respond/answer/move/react/wake/stir, no response/reaction/answer/movement, not open eye, motionless,
      nothing happens, and/but nothing, no wake/move/talk, eye closed/shut, not talk/speak/blink, not get up,
      lying still/there, not look at me/us, not acknowledge, only/just groan/moan/snore, dead weight, not flinch/budge,
      not hear us/me, just lie/lay there, there nothing, getting nothing, nothing from him,
      cannot/not get anything/word/sound/peep out of, not say anything/word, not make sound, not come to/around,
      cannot get through to him`,
  },
  {
    ko: `가만/가만히 있어도/있으면/있는데도/있을`,
    en: `nothing ... help/ease/relieve, inhaler/puffer/nebuliser/nebulizer and/but nothing`,
  },
);

const WILL_NOT_WAKE = unlessNear(
  anyOf(
    {
      ko: `못 깨우다, 안 깨워지다, 깨워도 안 되다, 눈 뜨다 ... 반응 안 하다, 눈 떴는데 반응 안 하다`,
      en: `not wake/waking, but/and never wake, nothing wake/rouse him/her, cannot bring him/her round/around/back/to,
        not in his/her senses, cannot wake/rouse/awaken, hard/difficult/impossible to wake/rouse,
        not respond to me/us/voice/anything/touch/pain/name`,
    },
    together(
      {
        ko: `눈 안 뜨다, 못 깨다, 미동 없다`,
        en: `not open his/her eyes, not react/respond when/at, no sign of response, hardly/barely react/respond`,
      },
      SOMEONE,
    ),
    together(
      twoOf(
        { ko: `안 일어나다/깨다, 눈 안/못 뜨다`, en: `cannot open eyes, not get/wake up, eyes closed/shut` },
        {
          ko: `대답/반응/대꾸/기척/말 없다, 대답/반응/대꾸/말 안/못 하다`,
          en: `cannot/not/or talk/speak, not answer/respond/react, no answer/response`,
        },
        { ko: `안 움직이다, 꼼짝 안 하다`, en: `not moving` },
      ),
      SOMEONE,
    ),
    phrase(SOMEONE, {
      ko: `정신 못 차리다, 안 일어나/일어납니다/일어난다/일어남/일어나세요/일어나셔, 반응/미동 없다, 눈 안 뜨다,
        안 움직이다/깨다`,
      en: `not/stopped responding/moving/reacting, no response/wake/move, hardly/barely react/respond`,
    }),
    except(
      { ko: `반응 없다`, en: `not responding` },
      { ko: `알레르기/알러지/이상/거부/약/피부/양성/별/특별한/먹어도/발라도/치료/검사 반응`, en: `responding to/well` },
    ),
  ),
  {
    ko: `아침마다, 아침에, 알람, 늦잠, 카톡, 문자, 밤새, 안 깨고, 눈곱, 떠지다, 뱃속, 태동, 임신 1~42 주`,
    en: `i not/cannot wake up, alarm, early, on time, wake up in morning, for school/work, text, message, email,
      my call, through/during/at night, sleep and not/never wake, weeks pregnant, kick`,
  },
);

const FELL_DOWN = except(
  {
    ko: `쓰러졌/쓰러져/쓰러진/쓰러짐/쓰러지셨/쓰러지셔/쓰러지신/쓰러지심/쓰러지더니/쓰러지면서/쓰러지고/쓰러지시/쓰러집,
      기절, 실신, 졸도, 혼절, 정신 잃다, 까무러쳤/까무러쳐/까무라쳐, 고꾸라졌, 쓰러지가/쓰러져가/쓰러지심/쓰러지네, 꼬꾸라졌, 까무라쳤,
      픽/뒤로/옆으로 넘어가더니/넘어가셨/넘어가시더니, 길/길가/길바닥/골목/도로 ... 엎어져 있다, 고개 푹/툭 떨구다`,
    en: `collapsed, passed out, fainted, blacked out, knocked out, lost consciousness, loss of consciousness,
      keeled over, slumped over, dropped to floor/ground, went limp, fell unconscious, dropped dead, crumpled to,
      go/drop/fall down like sack/ton/stone/tree/log/brick, drop/fall like sack/stone/rock/log/brick,
      he dropped in/at/on kitchen/bathroom/street/garden/yard/shop/store/work/field/pitch/court/spot, hit deck,
      in heap on/at, he slumped in/at/on/against/forward, conked out on floor, flaked out on floor, blacking out and,
      he face down in/on yard/garden/street/road/floor/ground/grass/driveway/kitchen/bathroom/snow/hall`,
  },
  {
    ko: `기절/실신/졸도 할/하겠/하듯/하는줄/직전, 기절 듯/듯이/것처럼, 잃을, 쓰러져/기절해서/기절 자다/잠,
      피곤해서/졸려서/웃겨서/웃다가/맛있어서/귀여워서 기절/쓰러지다, 기절 베개/초풍`,
    en: `i collapsed/passed/fainted/blacked/lost, collapsed arch/vein/disc,
      arch/tent/chair/shelf/deal/market/plan collapsed, collapsed into couch/sofa/bed,
      passed out flyer/candy/paper/note/form/leaflet/sample/card/snack/mask/test/homework, tooth/teeth knocked out,
      knocked out tooth/teeth/filling/crown, knocked out front/baby/two tooth/teeth,
      slumped on/in sofa/couch/settee/bed`,
  },
);

const CAME_ROUND = words({
  ko: `깨어났, 깼, 정신 차렸/돌아왔/들었, 의식 돌아왔/있다/찾았/또렷/멀쩡, 일어났어/일어나셨어`,
  en: `came to/round/around, woke up, awake, alert, conscious, and/then/but woke`,
});

export const NOT_WAKING = unlessNear(
  anyOf(
    UNCONSCIOUS,
    WILL_NOT_WAKE,
    unless(
      together(
        NO_ANSWER,
        anyOf(TRIED_TO_ROUSE, FELL_DOWN, LIMP, unless(anyOf(ALARM, { ko: `그르렁, 컥컥`, en: `gurgle, gasp` }), AWAKE)),
      ),
      {
        ko: `아침마다, 늦잠, 지각, 사춘기, 청력, 난청, 귀, 게임, 호명, 자폐, 삐지다`,
        en: `for school, every morning, hearing, deaf, ignore, autism, sulk`,
      },
    ),
  ),
  NOT_A_PERSON,
);

/** Whoever finds this needs first aid before a helpline. */
const FOUND_HANGING = words({
  ko: `목을 맸/매셨/매달았, 목 매어/매서/매고/매달고 있다, 목 맨 채`,
  en: `hanged/hung himself/herself,
    found him/her/dad/mom/mum/son/daughter/brother/sister/husband/wife/friend/roommate hanging`,
});

export const unresponsive = happeningNow(
  unlessNear(except(FOUND_HANGING, { en: `hanging out/around/about/with` }), {
    ko: `일/돈/성적/공부/시험/연애/사랑 에 목`,
  }),
  unless(NOT_WAKING, FINE_NOW, { en: `foot/leg/arm/hand asleep, foot/leg/arm/hand fell asleep` }),
);

const A_CAUSE_OF_COMA = words({
  ko: `저혈당, 인슐린, 당뇨, 혈당 10~55, 열사병, 땡볕, 폭염, 밭일, 비닐하우스, 불덩이, 넘어지다, 떨어지다, 부딪히다,
    맞고, 사고, 고열`,
  en: `hypo, hypoglycemia, insulin, diabetic, low ... sugar, sugar low, sugar/glucose ... 10~55, heatstroke,
    heat stroke, in heat/sun, burning hot/up, fell, hit head, high fever`,
});

const SLIPPING_AWAY = words({
  ko: `정신 못 차리다, 안 일어나다, 못 깨다, 헛소리, 횡설수설, 못 알아보다`,
  en: `delirious, incoherent, he/she confused, and confused, not/barely make sense, talking nonsense`,
});

const VACANT_EYES = words({
  ko: `눈/동공 풀리다, 초점 없다, 멍하니 있다`,
  en: `eye blank/glazed/glassy/vacant/fixed, he/she went blank`,
});

const FOUND_LYING = words({
  ko: `사우나/찜질방/탕/밭/논/길/골목/계단/복도/벤치/주차장/풀밭 ... 누워/늘어져/엎드려/뻗어`,
  en: `someone/somebody/man/woman/person/guy/lady lying/down, found ... lying,
    bloke/lad/chap/fella/dude/girl/stranger lying`,
});

const ODD_SNORING = words({
  ko: `코 이상하게 골다, 이상한 코/숨소리, 드르렁, 그르렁`,
  en: `snore strangely/weird/weirdly/funny/oddly, weird/strange/odd snore/gulp`,
});

export const collapsed = happeningNow(
  unless(
    unlessNear(
      anyOf(FELL_DOWN, phrase(SOMEONE, { en: `passing out, pass out and, faint and, collapse` })),
      NOT_A_PERSON,
      NOW_AND_THEN,
      DAYS_AGO,
    ),
    { ko: `피곤해서, 졸려서`, en: `so tired, after long day, nap, blacked out drinking/drunk` },
    CAME_ROUND,
    FINE_NOW,
  ),
  together(
    unlessNear(NO_ANSWER, {
      ko: `손가락, 발가락, 손목, 발목, 팔, 어깨, 무릎`,
      en: `finger, toe, wrist, ankle, arm, shoulder, knee`,
    }),
    anyOf(DOWN, FOUND_LYING, ODD_SNORING),
  ),
  twoOf(DOWN, ALARM, LIMP, VACANT_EYES, ODD_SNORING),
  together(FOUND_LYING, LIMP),
  together(
    { en: `his/her head dropped/flopped/lolled/slumped` },
    anyOf(NO_ANSWER, { en: `went quiet/silent, stopped talking, mid sentence` }),
  ),
  together({ ko: `쿵/쾅 소리` }, phrase(SOMEONE, { ko: `누워/엎드려/넘어져/엎어져 있다` })),
  together(VACANT_EYES, anyOf(NO_ANSWER, { ko: `못 알아듣다/알아보다` })),
  together(SLIPPING_AWAY, A_CAUSE_OF_COMA),
  together(
    { en: `not with it, out of it, not make sense, not know me/us` },
    { en: `keep drifting/nodding/dropping off/out, cannot stay awake, cannot keep his/her eyes open` },
    SOMEONE,
  ),
);
