const ENGLISH_DENIALS = `no, not, without, never, nor, neither, dont, doesnt, didnt, isnt, arent, wasnt, havent
  hasnt, denies`;
const KOREAN_ABSENCE = `없다, 읍써, 업어요, 않다, 아니다, 아녜, 안 나다/하다/나오다/보이다, 괜찮다, 멀쩡
  안 섞이다/묻다/비치다/생기다/느껴지다/오르다`;

export const NEGATIONS = {
  DENIES_NEXT: `${ENGLISH_DENIALS}, 안`,
  DENIES_PREVIOUS: `${KOREAN_ABSENCE}, 나았, free, is gone, went/gone away, is/are/seems/feels fine`,
  /** Something that should happen does not, or only with difficulty. */
  NOT: `${ENGLISH_DENIALS}, 없다, 읍써, 업어요, 않다, 안, 안 나다/하다/나오다/보이다/되다/오다, 못, 못하다, 힘들다
    어렵다, 곤란, 불가, 장애, 저하, 힘겹다, 버겁다, 부족, 안 이루다
    cant, cannot, couldnt, wont, wouldnt, unable, inability, hardly, barely, scarcely, trouble, difficulty
    difficult, hard to/time, struggle, problem, issue, impossible, lack, loss, lost, lose, poor, impaired, reduced
    decreased, havent/hasnt/not/wasnt/isnt able, cant/cannot seem, no longer, hard for me, tough to
    havent had/got/gotten, havent had decent/good/proper, not enough`,
  /** These ask about a complaint, and deny nothing. */
  ASKS: `아닌가, 아닌지, 아닐까, 아닐지, 아니겠, 아니죠, 아니냐, 아닌 건가/건지/걸까, 괜찮을까, 괜찮을지, 괜찮나
    괜찮겠, 괜찮은가, 괜찮은지, 괜찮은 건가/건지/걸까/거, 없을까, 없나요`,
  /** These hold a negation, but say that the complaint goes on. */
  PERSISTS: `안 멈추다/멎다/그치다/낫다/떨어지다/내리다/내려가다/가라앉다/없어지다/가시다/잡히다/좋아지다
    멈추다/멎다/그치다/낫다/떨어지다/내리다/내려가다/가라앉다/없어지다/가시다/잡히다/나아지다 않다, 장난 아니다
    참다/견디다 을/수 없다, 참을 수 없다, 안 나아/나았/나아지다/사라지다/줄다/줄어들다/풀리다
    사라지다/줄다/줄어들다/풀리다/좋아지다/호전되다/끊이다 않다, 낫다/멈추다/그치다 기미 없다/안, 보통 아니다
    말 아니다, 쉴 새/틈 없다, 끊임 없다, 안 들어요, 안 듣고, 안 듣네
    cant/cannot/wont/not/doesnt/dont/hasnt/havent/never/isnt/couldnt/wouldnt/didnt stop/quit/shake/budge/ease/improve/shift
    wont/not/doesnt/hasnt/never/isnt go/going/gone/come/let away/down/up, cant/cannot get rid, non stop, nonstop
    never had/felt/experienced/been/known, no/not better/relief, not only/just`,
};

/** Words that may stand inside an expression: "힘(이 하나도) 없다", "lost (my) voice". */
export const FILLERS = `이, 가, 은, 는, 을, 를, 도, 만, 에, 에서, 지, 질, 로, 으로, 잘, 좀, 통, 막, 꽉, 확, 쭉, 다
  너무, 많이, 자꾸, 계속, 전혀, 조금, 약간, 살짝, 엄청, 하나도, 별로, 거의, 아예, 갑자기, 심하게, 자주, 완전, 제대로
  도통
  my, his, her, the, a, an, their, your, its, it, is, are, was, been, has, very, really, so, too, even, any, all
  feel, get`;

export const PARTICLES = "이가은는을를도에";
/** A one-syllable noun is a word when one of these follows it… */
export const AFTER_A_NOUN = `${PARTICLES}만과와랑의로으엔쪽까부한밑속안옆뒤주인입좀땜때처`;
/** …and, where spaces are left out, when one of these comes before it. */
export const JOINING_SYLLABLES = "이가은는을를도에고서데터면쪽때랑과게니꾸속무기늘즘직잘요통";

export const AFTER_AN_ENGLISH_DENIAL = `a, an, any, have, has, had, having, got, been, really, much, more, longer
  real, feel, feeling, felt, running, sign, signs, of, high, actually, even, noticed, other, obvious`;
export const BEFORE_A_KOREAN_DENIAL = `이, 가, 은, 는, 도, 을, 를, 지, 진, 나, 하, 건, 게, 것, 거, 같, 전, 혀, 별
  로, 딱, 히, 아, 직, 따, 증, 상, 있, 리, 한, 적, 기, 때, 간, 중, 섞, 여, 묻, 오, 보`;
export const INSIDE_A_DENIED_LIST = "나, 이, 랑, 과, 와, 거, 도, or, nor, any, a, in, my, the";

export const STOP_WORDS = `것, 거, 같아요, 있어요, 너무, 좀, 해요, 제가, 저는, 때, 자꾸, 계속
  a, an, the, my, i, is, are, am, it, of, to, and, or, have, has, me, his, her, that, with, at, in, on, after, when
  for, from, feel, feels, feeling, like`;

export const KOREAN_ENDINGS = `이, 가, 은, 는, 을, 를, 도, 에, 에서, 으로, 이랑, 까지, 부터, 처럼, 인데, 이요
  이에요, 입니다, 인가요, 요, 다, 고, 서, 면, 게, 어요, 아요, 네요, 해요, 해서, 하고, 하다, 한, 해, 했어요, 었어요
  았어요, 는데, 은데, 한데, 습니다, 합니다`;
