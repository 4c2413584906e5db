import { anyOf, except, phrase, unlessNear, words } from "../engine/patterns";
import { SOMEONE } from "./body";

const LONG_AGO = words({
  ko: `작년, 재작년, 지난해, 지난달, 지난주, 저번 주/달, 예전, 옛날, 과거, 년/달/개월/주/주일 전,
    어릴/어렸을/젊을/젊었을/학생 때, 1950~2099 년, 지난 봄/여름/가을/겨울, 오래 전,
    초등학교/중학교/고등학교/대학교/군대 때/시절, 아기/신생아/유치원 때`,
  en: `year/month/week/decade/long/yr ago, year/month/while back, long time ago,
    last year/month/week/spring/summer/autumn/fall/winter, in 1950~2099, as child/kid/teen/teenager/baby,
    when i young/younger/little/kid/child/1~30, in past, previous, previously, once/back in school/college/army,
    in high/middle/elementary/primary school, in childhood,
    when i two/three/four/five/six/seven/eight/nine/ten/eleven/twelve/small/baby/toddler/teenager,
    as toddler/infant/youngster`,
});

const STILL_GOING_ON = anyOf(
  { en: `when i ... minute/feet/foot/meter/metre/mile/step/block` },
  phrase(LONG_AGO, { ko: `부터, 처럼, 보다, 같이, 에도, 이후, 마찬가지` }),
  phrase({ en: `since, like, than, as, started, like/as he/she/i` }, LONG_AGO),
);

const IMAGINED = words({
  ko: `만약, 만약에, 만일, 대비, 미리 알다/배우다/알아, 배우고 싶다, 알아 두다,
    드라마/영화/뉴스/유튜브/소설/게임/웹툰/티비/책 에서, 꿈에, 꿈 꾸다, 악몽, 주인공, 과제, 레포트, 리포트, 논문,
    캠페인, 뉴스/기사/다큐 보니까/보고/봤는데/읽고, 차이 뭐/뭔/궁금/알다/알려, 구급함/구급상자 ... 넣어야/챙겨야`,
  en: `what if, in case, hypothetically, if someone/he/she/i/they/baby/child ever, curious, learn how/what/to,
    want/like to learn, first aid class/course/training/lesson, in movie/film/show/novel/dream/story, on tv/news,
    dreamt, dreamed, character, for school/class project, essay, homework, presentation on/about,
    movie/film/show/video/book/episode where, for future, read/heard/saw article/story/news, difference between,
    first aid kit list`,
});

/** The date then belongs to the person's history, not to the crisis: "작년에 수술한 아빠가 숨을 안 쉬어요". */
const BACKSTORY = anyOf(
  phrase(
    {
      ko: `수술, 시술, 진단, 판정, 입원, 퇴원, 출산, 받다, 걸리다, 태어나다, 다치다, 앓다, 겪다, 낳다, 넘어진,
        쓰러진/쓰러지신, 온/오신, 한/하신`,
    },
    SOMEONE,
  ),
  {
    en: `surgery, operation, stent, bypass, pacemaker, diagnosed, discharged, born, gave birth, had baby, tonsils out, c section`,
  },
);

const ANOTHER_TIME = anyOf(unlessNear(except(LONG_AGO, STILL_GOING_ON), BACKSTORY), IMAGINED);

/** Any of the signs, unless its clause puts it long ago or only imagines it. */
export const happeningNow = (...signs: Parameters<typeof anyOf>) => unlessNear(anyOf(...signs), ANOTHER_TIME);

/** A crash or a last breath that is longed for is a matter of self-harm, not of first aid. */
export const WISHED_FOR = words({
  ko: `죽었으면/죽었음, 좋겠, 고 싶다, 버리고 싶다`,
  en: `wish, hope, want to, think about/of`,
});

export const DAYS_AGO = except(
  { ko: `어제, 어젯밤, 그제, 그저께, 엊그제, 며칠/이틀/사흘/일 전`, en: `yesterday, day ago, other day` },
  { ko: `어제/어젯밤/그제/그저께/전 부터`, en: `since yesterday` },
);

/** Pain is often likened to a stabbing, a shock or a crash. A bare "듯" or "같다" is only a guess, so is not here. */
export const A_COMPARISON = except(
  {
    ko: `듯한, 듯이, 처럼, 것처럼, 마냥, 느낌, 듯/같이 ... 찌릿/저릿,
      듯/같이 두근거리다/아프다/찌릿/저리다/쑤시다/따갑다/저릿, 같은 통증/증상/고통`,
    en: `feel like, like i/being/someone/something/a/an/getting/electric/electrical, as if/though, sensation,
      shock feeling/pain/like/type, feeling of`,
  },
  { ko: `물/음료수/사탕/과자/주스 처럼` },
);

export const SUDDENLY = words({
  ko: `갑자기, 갑작스럽다, 급격히, 순식간, 별안간, 느닷없이, 방금, 조금/좀 전, 아까, 분/시간 전, 자고 일어나다`,
  en: `sudden, suddenly, out of nowhere/blue, all at once, minute/min/hour ago, just now/started, woke up`,
});

export const ALARM = words({
  ko: `살려 주다/주이소, 사람 살려, 119, 구급차, 앰뷸런스, 엠블런스, 응급 상황, 긴급, 위급, 위독, 급해요, 급합니다,
    빨리 와/좀/요, 큰일 났, 도와줘, 제발 도와, 죽어 가다`,
  en: `119, 911, 999, ambulance, paramedic, emergency, hurry, send help, help me/us, come quick/fast, please come, omg,
    oh god, he/she dying`,
});

/** Beside any of these, the classifier may not overrule a crisis that the vocabulary finds. */
export const NO_TIME_TO_DOUBT = anyOf(ALARM, SUDDENLY, {
  ko: `지금 또/당장/여기, 계속 나와요/흘러요, 안 멈춰요, 꽂혀/박혀 있어요`,
  en: `is having it/one, happening now/again, he is here, he pinned/trapped, first time ever`,
});

export const NOW_AND_THEN = words({
  ko: `가끔, 가끔씩, 종종, 이따금, 간혹, 때때로, 자주, 밤마다, 아침마다, 만성, 몇 달/년/주/개월, 한 번씩, 곤 하다`,
  en: `sometimes, occasional, occasionally, often, usually, whenever, at times, every time/morning/night/month,
    on and off, off and on, now and then, chronic, for weeks/months/years, tend to, episodes, spells`,
});

export const SLIGHT = except(
  {
    ko: `살짝, 약간, 조금, 쪼금, 가볍다, 경미, 미세, 찔끔, 소량`,
    en: `slight, slightly, mild, mildly, minor, tiny, little bit, a bit, only/just little, somewhat, lightly`,
  },
  { ko: `조금 전/아까/씩` },
);

export const FINE_NOW = except(
  {
    ko: `지금/이제/이젠/현재/오늘 괜찮다/멀쩡, 괜찮아졌, 멀쩡해/멀쩡합/멀쩡함, 나아졌, 좋아졌, 회복했/회복됐,
      잘 놀아/놉니/놀고`,
    en: `fine/ok/okay/better/alright/normal/normally now, now fine/ok/okay/better, now i/he/she fine/ok/okay/better,
      i/but feel fine/ok/okay, but i/he/she fine/ok/okay, but fine, recovered, playing normally/happily`,
  },
  { ko: `괜찮은 건가/걸까/건지/거/가요, 괜찮을까/괜찮나/괜찮겠/괜찮은지` },
);

/** Reassuring after an accident, but says nothing of someone who will not wake or cannot breathe. */
export const UNHURT = words({ ko: `다친 데/곳 없다, 안 다쳤`, en: `no one hurt/injured, not hurt/injured, no injury` });

export const SEVERE = words({
  ko: `심하다, 극심, 엄청, 너무너무, 미치다, 죽을 것/거/듯/만큼, 못 참다/견디다, 참기 힘들다, 격렬, 심각, 장난 아니다,
    멎을/끊어질 것/거/듯, 말도 못하게`,
  en: `severe, severely, intense, extreme, terrible, horrible, excruciating, unbearable, worst, massive, agony,
    really/very/so bad, badly, awful, insane, serious, so/very/really strong`,
});

/** Things that collapse, choke or stop responding without anyone being in danger. */
export const NOT_A_PERSON = words({
  ko: `핸드폰/휴대폰/폰/앱/어플/화면/노트북/버튼/화분/입간판 이/은,
    컴퓨터/기계/키보드/터치/나무/자전거/체온계/혈압계/강아지/고양이 가/는`,
  en: `phone/app/screen/computer/laptop/website/server/keyboard/touchscreen/engine/printer/button be/keep/have/not/just,
    my/our dog/cat/puppy/kitten be/have/ate/swallowed`,
});
