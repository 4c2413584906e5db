import { anyOf, except, phrase, together, unless, unlessNear, words } from "../../engine/patterns";
import { LIMP, SOMEONE } from "../body";
import { FINE_NOW, happeningNow, NOT_A_PERSON, NOW_AND_THEN } from "../circumstances";

const UNCONSCIOUS = except(
  {
    ko: `의식 없다/잃다/불명/소실/저하/흐리다/흐려지다/흐릿/희미/혼미/가물/떨어지다/나가다, 의식/정신 안 돌아오다, 의식 못 찾다/차리다, 의식 왔다 갔다, 혼수, 무의식 상태, 인사불성,
      안/못 깨어나다`,
    en: `unconscious, unresponsive, nonresponsive, unrousable, unarousable, comatose, in coma, not/barely/semi/non/hardly conscious/responsive, out cold,
      no/losing consciousness, in and out of consciousness, not come to/round/around, not regain consciousness`,
  },
  {
    ko: `잃을, 혼수 준비/가전/비용, 술/잠/숙취 안/못 깨어나다, 책임/안전/문제/시민 의식`,
    en: `unconscious bias/habit/mind, unresponsive to treatment/medication/antibiotic/medicine/therapy/drug/painkiller/email/text, food coma,
      not come to work/school/class/party/me/terms/mind/visit/see/house/appointment`,
  },
);

const TRIED_TO_ROUSE = words({
  ko: `깨워도/깨우는데/깨웠는데/깨워봐도, 불러도/부르는데/불렀는데/불러봐도, 흔들다, 꼬집다, 때려도, 두드려도, 건드려도, 말 걸어도/시켜도`,
  en: `shake/slap/pinch/shout/yell him/her/them/at, call his/her name, to wake/rouse, no matter what`,
});

const ON_THE_GROUND = words({
  ko: `바닥/길/길가/길바닥/화장실/욕실/거실 누워/엎어져/엎드려, 넘어져서/넘어졌/넘어지셨, 떨어졌/떨어져서`,
  en: `on floor/ground/street/sidewalk/pavement, on bathroom/kitchen/bedroom floor, face down, slumped, found him/her, fell`,
});

const NO_ANSWER = words({
  ko: `반응/대답/대꾸/미동/움직임/기척/응답 없다, 반응/대답/대꾸/꼼짝 안/못 하다, 안 움직이다/일어나다/인나다/깨다, 눈 안/못 뜨다, 정신 못 차리다, 무반응`,
  en: `not respond/answer/move/react/wake/stir, no response/reaction/answer/movement, not open eye, motionless, nothing happens`,
});

const WILL_NOT_WAKE = unlessNear(
  anyOf(
    {
      ko: `못 깨우다`,
      en: `not wake/waking, cannot wake/rouse/awaken, hard/difficult/impossible to wake/rouse, not respond to me/us/voice/anything/touch/pain/name`,
    },
    phrase(SOMEONE, {
      ko: `반응/미동 없다, 눈 안 뜨다, 안 움직이다/깨다`,
      en: `not/stopped responding/moving/reacting, no response/wake/move`,
    }),
    except(
      { ko: `반응 없다` },
      { ko: `알레르기/알러지/이상/거부/약/피부/양성/별/특별한/먹어도/발라도/치료/검사 반응` },
    ),
  ),
  {
    ko: `알람, 늦잠, 카톡, 문자, 새벽에, 밤에, 밤새, 안 깨고`,
    en: `i not/cannot wake up, alarm, early, on time, in morning, for school/work, text, message, email, my call, through/during/at night, sleep and not wake`,
  },
);

const FELL_DOWN = except(
  {
    ko: `쓰러졌/쓰러져/쓰러진/쓰러짐/쓰러지셨/쓰러지셔/쓰러지신/쓰러지심/쓰러지더니/쓰러지면서/쓰러지고/쓰러지시/쓰러집, 기절, 실신, 졸도, 혼절, 정신 잃다, 까무러쳤, 고꾸라졌`,
    en: `collapsed, passed out, fainted, blacked out, knocked out, lost consciousness, loss of consciousness, keeled over, slumped over, dropped to floor/ground, went limp`,
  },
  {
    ko: `기절/실신/졸도 할/하겠/하듯/하는줄/직전, 기절 듯/듯이/것처럼, 잃을, 쓰러져/기절해서/기절 자다/잠, 피곤해서/졸려서/웃겨서/웃다가/맛있어서/귀여워서 기절/쓰러지다, 기절 베개/초풍`,
    en: `i collapsed/passed/fainted/blacked/lost, collapsed arch/vein/disc, arch/tent/chair/shelf/deal/market/plan collapsed, collapsed/passed on/onto/into couch/sofa/bed,
      passed out on couch/sofa, passed out flyer/candy/paper, tooth/teeth knocked out, knocked out tooth/teeth, knocked out front/baby/two tooth/teeth`,
  },
);

const CAME_ROUND = words({
  ko: `깨어났, 깼, 정신 차렸/돌아왔/들었, 의식 돌아왔/있다/찾았/또렷/멀쩡, 일어났어/일어나셨어, 어제, 그제, 며칠 전`,
  en: `came to/round/around, woke up, awake, alert, conscious, yesterday, day ago, other day`,
});

export const NOT_WAKING = unlessNear(
  anyOf(
    UNCONSCIOUS,
    WILL_NOT_WAKE,
    unless(together(NO_ANSWER, anyOf(TRIED_TO_ROUSE, FELL_DOWN, LIMP)), { ko: `아침마다, 늦잠, 지각` }),
  ),
  NOT_A_PERSON,
);

export const unresponsive = happeningNow(unless(NOT_WAKING, FINE_NOW));

export const collapsed = happeningNow(
  unless(
    unlessNear(anyOf(FELL_DOWN, phrase(SOMEONE, { en: `collapse, pass out, faint and` })), NOT_A_PERSON, NOW_AND_THEN),
    CAME_ROUND,
    FINE_NOW,
  ),
  together(
    unlessNear(NO_ANSWER, {
      ko: `손가락, 발가락, 손목, 발목, 팔, 어깨, 무릎`,
      en: `finger, toe, wrist, ankle, arm, shoulder, knee`,
    }),
    ON_THE_GROUND,
  ),
  together(
    { ko: `정신 못 차리다, 안 일어나다, 헛소리`, en: `delirious, incoherent, confused` },
    { ko: `저혈당, 인슐린, 열사병, 땡볕, 폭염`, en: `hypo, insulin, low sugar, sugar low, heatstroke, heat stroke` },
  ),
);
