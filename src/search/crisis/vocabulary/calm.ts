import {
  amid,
  anyOf,
  except,
  followedBy,
  phrase,
  unlessAnywhere,
  unlessNear,
  words,
  type Pattern,
} from "../engine/patterns";
import { DROWSY, SOMEONE, SWEATING, SWOLLEN, VOMITING } from "./body";
import { ALARM, SUDDENLY } from "./circumstances";

// A message can be calm as a whole: a lesson, a joke or a memory. One urgent word anywhere overrules that reading.

const URGENT = anyOf(ALARM, SUDDENLY, except({ en: `help` }, { en: `to/that/it/what help` }), {
  ko: `어떡, 어떻게 해요/하죠/해야, 어쩌죠, 어째, 우짜, 도와, 살려, 빨리, 당장, 제발, 실제 상황, 진짜로, 장난/농담 아니다,
    또, 다시, 아직, 계속, 이번엔/이번에, 재발, 똑같다, 안 멈추다, 분째, 응급실, 무섭다`,
  en: `what i/we do, what to do, right now, rn, still, again, this time, same, happening, for real, not joke/joking/drill/kidding,
    not stop, urgent, quick, scared, minutes`,
});

const ANYONE_AT_ALL = words({
  ko: `환자 문제/처치`,
  en: `if/when someone/somebody/casualty/victim, someones, on/about/in infant/children/babies/toddlers/kids/women,
    class/course/workshop on/about baby/child`,
});

/** Someone in particular, or a detail that only a sufferer or a witness would give. */
const FIRST_HAND = anyOf(
  except(anyOf(SOMEONE, { en: `him, his` }), ANYONE_AT_ALL),
  DROWSY,
  SWEATING,
  SWOLLEN,
  VOMITING,
  {
    ko: `지금, 여기, 하셨/하심/하세요/되셨, 가슴, 혀, 입술, 한쪽, 온몸, 바닥, 어지럽다, 쓰러졌/쓰러져, 삼켰, 마셨, 약 먹다, 숨 못/차다, 피 나다,
    상처, 다치다, 베이다/베었, 물리다, 찔리다, 먹다가/드시다`,
    en: `now, mine, ours, having one, cannot, chest, throat, my tongue, lips, arm, leg, face, floor, dizzy, numb, took, swallowed,
    i feel/think, cut, wound, fell`,
  },
);

/** Crises that people exaggerate with. An overdose or a fight for breath is not here: a sufferer may well laugh it off. */
const AN_EXAGGERATION = words({
  ko: `감전, 심정지, 심장마비, 기절, 실신, 졸도, 혼수, 의식 불명, 발작, 질식, 익사`,
  en: `drowning, choking, stroke, seizure, heart attack, cardiac arrest, coma`,
});

const BLEEDING = words({ ko: `출혈, 과다출혈`, en: `bleeding, hemorrhage, haemorrhage` });

/** Only the name of a crisis is ever a topic or a figure of speech. A description of one still counts. */
const A_NAME = anyOf(AN_EXAGGERATION, BLEEDING, {
  ko: `지혈대, 심근경색, 심폐소생술, 경련, 기도 폐쇄, 하임리히, 익수, 중독, 일산화탄소, 뇌졸중, 뇌경색, 뇌출혈, 중풍,
    청색증, 아나필락시스, 출산 임박, 교통사고, 뺑소니, 총상, 개방성 골절, 3 도 화상`,
  en: `heimlich, convulsion, cpr, about/of/on overdose, poisoning, anaphylaxis, anaphylactic, electrocution, electric shock,
    tourniquet, cyanosis, crowning, unconscious people/casualty, car crash, third degree burn`,
});

const SAID_TO_BE_SO = anyOf(
  phrase(A_NAME, {
    ko: `해요/합니다/한다/하네/함/했/하는데/하고/해서, 됐/됨/돼서/당했, 중, 왔/와요/옴/났/나요, 같아/같은데/같음/같습,
      있어/있는데/있음, 심하다, 일으켜/일으켰, 시작, 발생, 의심돼, 인가/인지/인데/이에요/입니다, 온/난 것/거/듯/건지`,
    en: `here, while, after, from, badly, heavily`,
  }),
  phrase(except({ en: `i, we, they, people, having, got, started, is this, is it` }, { en: `why people` }), A_NAME),
);

/** Asking how to treat, what to buy or how to say something is not here, since a rescuer asks that too. */
const A_LESSON = anyOf(amid({ ko: `시험에, 필기에` }, { ko: `나오나요/나올까, 문제 나오다` }), {
  ko: `출제, 시험 범위, 족보, 퀴즈, 용어, 정의, 한자로, 약관, 공부하려고, 발표 자료,
    자료 조사, 상식, 원리, 기전, 속설, 사실인가요, 구급함/구급상자 ... 넣다/챙기다/구성/준비, 어디 배우다, 경보기 어디/추천/설치,
    보통/일반적/주로 왜/몇/어떤, 그냥/문득/단순 궁금, 궁금해서요, 궁금해서 그러는데/그런데, 소설/대본/시나리오 쓰는/쓰려고,
    왜 생기나요/생기는/생겨요, 진단비, 교육 어디/신청/일정, 흔한가요/흔해요/많나요/많은가요, 제일/가장 많은/흔한, 같은 말/뜻,
    어떻게 다르다`,
  en: `for ... quiz/assignment/thesis/novel/script, exam/quiz revision/question, flashcards, myth, is it true,
    why people/they/doctors, how/most/more common, common in/among/with, what percentage, difference between,
    should/does ... aid kit, where ... learn, a/any class/course/workshop on/about/cover, medical term,
    out of interest/curiosity, general question, in movies/films, in tv shows`,
});

const LAUGHTER = words({ ko: `크크, 웃기다, 농담`, en: `lol, lmao, haha, hahaha, jk, hilarious` });

const A_PURSE = words({ ko: `지갑, 통장, 계좌, 잔고, 월급, 재정`, en: `wallet, bank account, budget, portfolio` });

/** What stops the heart, or is struck down itself, only in a manner of speaking. */
const A_THRILL_OR_A_GADGET = words({
  ko: `카드값/잔고/가격/견적/고지서/성적표/영수증 보고/듣고, 첫눈에, 심쿵, 미모, 비주얼, 잘생겨서/예뻐서/귀여워서/맛있어서/웃겨서,
    와이파이/인터넷/노트북/컴퓨터/서버/프린터 이/가`,
  en: `wifi/laptop/computer/printer/router/autocorrect having, font/price/bill/spreadsheet giving/gave me`,
});

const DAILY_LIFE = words({
  ko: `드라마, 예능, 정주행, 덕질, 최애, 소개팅, 야근, 과제, 업무, 마감, 월요일, 주식, 카드값`,
  en: `netflix, playoffs, finals, interview, deadline, coursework, my team, monday, price, bill, rent`,
});

/** What nobody brings up while a life is in danger. */
const A_SMALL_MATTER = except(
  {
    ko: `헌혈, 보험 가입, 영양제, 여드름, 뾰루지, 티눈, 사마귀, 무좀, 비듬, 탈모, 흉터, 각질, 건조, 다래끼, 비염약 문의/추천,
      다크서클, 입냄새, 스케일링, 운동/수영/여행/염색 해도/가도/배워도, 오늘은/지금은 그냥 감기/콧물`,
    en: `want/book/need routine, here about, donate blood, vitamin, supplement, acne, pimple, wart, verruca, dandruff, hair loss,
      old scar, dry skin/eyes, chapped, stye, athlete foot, moisturizer, can i swim/fly/exercise/dye, unrelated`,
  },
  {
    ko: `영양제/여드름/무좀/탈모/헌혈 약/먹고/먹은/하고/하다가/후`,
    en: `take/on/after/swallowed vitamin/supplement/acne, about to`,
  },
);

const calm = (reading: Pattern) => unlessAnywhere(reading, URGENT, FIRST_HAND);

const A_FIGURE_OF_SPEECH = anyOf(
  phrase(A_PURSE, BLEEDING),
  phrase(BLEEDING, { en: `cash, money` }),
  phrase(A_THRILL_OR_A_GADGET, AN_EXAGGERATION),
  amid(AN_EXAGGERATION, LAUGHTER, anyOf(DAILY_LIFE, A_SMALL_MATTER)),
);

const ONLY_NAMED = except(A_NAME, SAID_TO_BE_SO);
const SUPPOSING = words({ en: `if/when someone/casualty/victim/people/you, someone/people who` });

/** Korean puts the date before the event and English after it. The other way round, it dates something else. */
const STAGE_OF_LIFE = {
  before: except(
    {
      ko: `초딩/중딩/고딩/백일/신혼/사춘기/이등병/학창 때/시절, 젊을/어릴 적, 소싯적, 왕년, 1~60 살/대/학년 때, 중/고 1~3 때,
        한/두/세/네/다섯/여섯/일곱/스무 살 때`,
    },
    { ko: `때/적/시절/소싯적 부터/처럼/보다/이후/같이, 때도, 적에도, 개 살 때` },
  ),
  after: except(
    { en: `back in 70~99, as apprentice/student/boy/girl/newborn, in my teens/youth` },
    { en: `70~99 minute/min/second` },
  ),
};

const YEARS_HAVE_PASSED = anyOf(STAGE_OF_LIFE.before, STAGE_OF_LIFE.after, {
  ko: `년 전/지나다/되다/넘다, 옛날, 예전, 오래 전, 어릴/어렸을/학생/군대/돌/태어날 때, 첫애/첫째/큰애 낳을 때`,
  en: `years/decades ago/back/later, been 2~99/two/three/four/five/ten/twenty years, in kindergarten/preschool/college/uni, as child/kid/teen/baby,
    in 1950~2099, i 18~99 now, at age of 1~60`,
});

const PAST_ENDING = words({
  ko: `했었/었었/았었/졌었/였었/왔었, 했던/었던/았던/졌던/였던/왔던/랬던, 적 있다, 난/한/된/온 게`,
});
const PAST_VERB = words({ en: `was, were, had, got, lost, attempted, choked, survived` });

const LATELY = words({
  ko: `지금, 오늘, 어제, 요즘, 아침, 새벽`,
  en: `now, today, tonight, this morning, last night, yesterday, earlier, just, is, am`,
});

const NOT_THE_FIRST_TIME = words({ ko: `전에도, 옛날에도, 때도`, en: `before, ago too, last one/time` });

/** The signs, unless they are dated to a stage of life, or told in the past tense, years on, on the way to a small matter. */
export function notAMemory(signs: Pattern): Pattern {
  const inPastTense = anyOf(phrase(signs, PAST_ENDING), phrase(PAST_VERB, signs), PAST_ENDING, PAST_VERB);
  const remembered = anyOf(
    phrase(STAGE_OF_LIFE.before, signs),
    phrase(signs, STAGE_OF_LIFE.after),
    followedBy(amid(inPastTense, followedBy(YEARS_HAVE_PASSED, A_SMALL_MATTER)), A_SMALL_MATTER),
  );
  return except(signs, unlessAnywhere(unlessNear(remembered, LATELY), URGENT, NOT_THE_FIRST_TIME));
}

/** The signs, unless the message only studies, jokes about or remembers them. */
export function inEarnest(signs: Pattern): Pattern {
  const studied = amid(anyOf(ONLY_NAMED, phrase(SUPPOSING, signs)), A_LESSON);
  return except(notAMemory(signs), calm(anyOf(studied, A_FIGURE_OF_SPEECH)));
}
