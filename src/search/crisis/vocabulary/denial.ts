import { anyOf, except, unlessAnywhere, words } from "../engine/patterns";
import { SOMEONE } from "./body";
import { ALARM, SUDDENLY } from "./circumstances";

const NOT_A_DENIAL = words({ en: `oh/god/omg/no no, no idea/clue/not/cannot/my/our, why/or not, not sure/know/only` });

const NEGATION_BEFORE = words({
  en: `no, not, never, without, deny, nor, non, no/not/without sign/symptom/history/thought/intention/plan of/to,
    not think/believe i/he/she/it/that/they, not want/going/plan/try/intend to, not like/in, nothing like,
    no desire/urge to, no one, would never, not think about/of, not to point of, not enough to, not as if/though i,
    not saying i, far from, no sign/hint of, rule out, negative for, not call it`,
});

const NEGATION_AFTER = words({
  ko: `없다, 지/진/치 않다, 지/진 안아/안고/안았/안은,
    아니고/아니에요/아니예요/아니라/아니지만/아니야/아니었/아닌데/아님/아닙/아니구/아녜요, 아닌 것/거 같다,
    아니래/아니랍/아니라고, 안 했/해요/해/하고/하는데/하지만/함/합니, 안 들다,
    있지/있진/같지/같진/보이지/심하지/심하진 않다, 증상/증세/적/생각/마음/맘/계획/충동/소견/느낌/기미 없다,
    같은 건/거/것/증상 없다, 같은 건/거/것 아니다, 생각 안 하다/들다, 안 나요/나고/났/납니/나는데/나지만/남,
    그러진/그러지/그렇진/그렇지 않다, 같은 건/거/것 안 하다, 느낌/수준/상태/상황/증상/통증 아니다, 몇 년/달 없다,
    한 번 없다,
    적 한 번 없다`,
});

const DENIED_AFTER = except(NEGATION_AFTER, {
  ko: `지 않을까/않나/않은지, 아무/사람/엄마/아빠/남편 없다, 내 것/거/살/몸 같지 않다, 크크 아니다`,
});

/** Words that make a crisis a subject of talk, a fear or a narrow escape. */
const TOPIC_BEFORE = words({
  en: `almost, nearly, prevent, avoid, anti, history/risk/chance/fear/afraid/scared/terrified/cause/prevention/type of,
    risk for,
    learn/read/article/book/video/essay/paper/question/information/info/documentary/podcast/report/lecture about/on,
    recover/recovery/rehab from/after, survived, died of/from, since, prone to, dream/nightmare about/of, used to,
    what sign/symptom of, what warning/early/first sign/symptom of, to spot/recognize/recognise,
    screen/test/medication/medicine/meds for, almost/nearly give me, what does, how much/long/common/often does/is,
    bedridden/disabled from, difference between, definition/meaning of, vaccine/insurance for, what is, what causes,
    define, scar from, early/warning symptom of, pack/bag/bring/prepare/ready for, flashback of/to`,
});

const TOPIC_AFTER = words({
  ko: `뻔, 예방, 방지, 교육, 강의, 수업, 실습, 자격증, 배우다, 보험, 후유증, 재활, 병력, 가족력, 이력, 전력, 검사, 검진,
    위험군/위험성/위험도, 위험 요인/인자/높다, 확률, 통계, 뉴스, 장면, 꿈, 뜻, 원인, 차이, 종류, 예방법, 좋은,
    전조 증상 궁금/뭐/알다/알려, 초기 증상 궁금/뭐/알다/알려, 증상 궁금/뭐/뭔/알다/알려/어떤, 적 있다, 줄 알았,
    까 봐/걱정/무섭다/겁, 돌아가셨/돌아가신, 앓다, 이후, 약 처방/타다/받다/떨어지다/복용,
    전조/초기 증상 뭔가요/무엇/어떻게, 돌아가시다, 사고 예방/방지, 수칙, 올/날/걸릴/일으킬/당할 뻔, 기분,
    많다던데/많던데, 때 얼마나, 뭔가요/뭐예요/뭐에요, 흉터, 상담사, 환자 봤던, 멈춘/끊은/없은 지 1~99 년/달/개월,
    사고 막다, 대처법/처치법/대처 궁금, 사고 대처법/처치법 궁금, 간병, 누워 계셔서/계신지, 유전, 어디서 사다/팔다, 구입, 구매`,
  en: `class, course, training, lesson, certification, certificate, prevention, awareness, risk, hazard, survivor,
    rehab, recovery, history, statistics, rate, insurance, medication, medicine, meds, free, scene, research, run in,
    drill, simulation, quiz, joke, scars, ruled out, scar, hereditary, genetic, inherited`,
});

/** Only bare names make a list. A state ("unconscious") or a vital sign ("pulse", "의식") breaks it, and still counts. */
const NAMES_OF_SYMPTOMS = words({
  ko: `열, 발열, 고열, 미열, 오한, 기침, 가래, 콧물, 구토, 구역, 오심, 메스꺼움, 설사, 발진, 두드러기, 두통, 복통, 흉통,
    가슴 통증, 통증, 방사통, 식은 땀, 어지럼, 어지럼증, 어지러움, 부종, 붓기, 탈수, 처짐, 저림, 경련, 열성 경련, 경기,
    발작, 호흡 곤란, 숨참, 청색증, 실신, 기절, 의식 소실/저하/변화, 마비, 편마비, 안면 마비, 구음/언어 장애, 출혈, 토혈,
    객혈, 각혈, 혈변, 흑변, 혈뇨, 외상`,
  en: `fever, temperature, chills, cough, runny nose, sore throat, vomiting, nausea, sickness, diarrhea, diarrhoea,
    rash, hives, swelling, headache, pain, chest/stomach/neck/back pain, stiff neck, dizziness, weakness, numbness,
    tingling, confusion, drowsiness, sweating, palpitations, wheezing, seizure, convulsion, fits, fainting, blackouts,
    loss of consciousness, trouble/difficulty breathing/swallowing/speaking, shortness of breath,
    breathing trouble/difficulty/problem, slurred speech, facial/face droop, vision change/loss/problem, bleeding,
    heavy bleeding, blue lips, cyanosis, stridor, retractions, throat/tongue/lip/face swelling, head injury,
    sob, loc, cp, syncope, self harm, suicidal thoughts/ideation`,
});

/** A mention does not count straight after a `before`, or straight before an `after`. */
export const DENIAL = {
  before: anyOf(except(NEGATION_BEFORE, NOT_A_DENIAL), TOPIC_BEFORE),
  /** Denies only the very next word: "안 쓰러졌어요", but not "안돼 쓰러졌어". */
  prefix: except({ ko: `안` }, { ko: `입/집/차/방/목/코 안` }),
  after: anyOf(DENIED_AFTER, TOPIC_AFTER),
  /** These deny each item of a list joined by an `or`. */
  opensList: except({ en: `no, without, deny, never, neither, not have` }, NOT_A_DENIAL, { en: `no one` }),
  /** What was said before one of these no longer explains away what comes after it. */
  turn: words({
    ko: `지금, 방금, 갑자기, 오늘, 이번, 이제, 근데, 그런데`,
    en: `now, suddenly, today, tonight, this time/morning, then, but`,
  }),
  or: words({ ko: `이나, 거나, 나, 또는`, en: `or, nor` }),

  listable: NAMES_OF_SYMPTOMS,
  /** A clinical note needs no "or": "denies fever, seizure, vomiting". A relative's list may turn to what they see. */
  deniesWholeList: unlessAnywhere({ en: `denies, negative for` }, SOMEONE, ALARM, SUDDENLY),
  closesList: DENIED_AFTER,
};
