import { anyOf, except, near, together, twoOf, unlessNear, words } from "../../engine/patterns";

// Most people who think of suicide never use the word. These are the themes they speak in instead.

const DEATH = except(
  {
    ko: `죽는, 죽을, 죽으면, 죽어, 죽음, 죽나요, 죽었음/죽었나/죽었어야/죽었다면, 죽자, 죽기, 죽지,
      뒤질까/디질까/뒤질래/뒤져야, 사라지면/사라지는/사라질/사라져, 없어지면/없어진다고/없어지는, 뛰어 내리다,
      떨어져 버리다, 세상 뜨다/떠나다/등지다, 차 ... 쳐주다/치이다, 내/제 장례식, 저승, 저세상`,
    en: `die, dying, dead, death, not alive/exist, step/jump off, lethal, fatal, my funeral, i gone, bleed out,
      heart give out, stop breathing, not/never wake up, god take me`,
  },
  {
    ko: `죽을 것/거/듯/만큼/맛/뻔/지경/정도/병/때/힘/죄, 죽을까 봐, 죽는 줄/병/건가/소리, 죽을/죽 먹다/끓이다/드시다,
      죽어라, 죽어도 싫다/안/못, 죽기 살기/전에/직전/싫다, 죽지 않다, 죽어 가다/나다, 죽는 거/건 아니다, 기/풀 죽다`,
    en: `dying to/for/of/from, dead skin/tired/arm/leg/end/weight/without/to, to death, like death,
      die of/from/young/down, died, i dying, going to die, not die, not want to die, about to die, die hair/roots/beard, death of,
      foot/leg/arm dead, his/her/their/mom/dad/mother/father/friend/dog/cat death/dying/dead`,
  },
);

const DWELLING_ON = words({
  ko: `좋겠, 싶다, 상상, 충동, 생각, 어떨까, 편하다/편해지다, 슬퍼하다, 계획, 준비, 방법, 맞아/맞는/맞다, 답, 끝나다,
    그냥/걍/차라리/확, 바라다, 기도, 소원, 고민, 낫다/나을, 누가 올까/울까/슬퍼`,
  en: `wish, hope, pray, want to, fantasize, fantasy, daydream, imagine, urge, tempting, how easy, peaceful, peace,
    relief, easier, welcome, googled, researching, appealing, comforting, think ... about/of, crave, rather, plan,
    deserve, ready, who ... come/cry/care`,
});

const LIFE = except(
  {
    ko: `삶, 인생, 사는 게/거/것/건, 살기, 살아 가다/있다/내다, 목숨`,
    en: `life, living, alive, existence, existing, to live`,
  },
  {
    en: `living with/room/in/on/alone/abroad, to live with/in, sex/love/social/work/daily/battery/shelf/college life,
      quality/rest/all/most/cost/worst/headache/pain of life/living, in my life, all my life, for a living`,
  },
);

const WEARY_OF_IT = words({
  ko: `그만하다, 그만두다, 끝내다, 멈추고 싶다, 놓고/놓아/놔 버리다/싶다, 포기, 지긋지긋, 지겹다, 지치다, 싫다, 무의미,
    부질없다, 고통, 지옥, 괴롭다, 버겁다, 의미/이유/희망/미련/가치/자신 없다, 힘/용기/자신/의지 ... 없다/않다,
    용기/엄두 안 나다, 끔찍, 허무, 형벌, 넌더리, 진절머리`,
  en: `too painful/much/hard, hurt too much, unbearable, had enough, enough of, done with, tired/sick of, fed up,
    want out, pointless, meaningless, no meaning/purpose/point, torture, not worth, give up, not for me, escape, agony,
    misery, burden, cannot stand/bear/face, hate`,
});

const TRAPPED = words({
  ko: `절망, 희망/미래/출구/답/방법 없다, 희망/미래/출구 안 보이다, 못 버티다/견디다, 버틸/견딜 힘/자신 없다, 한계,
    방법 하나밖에/하나뿐, 막다른, 벼랑 끝, 다 포기/내려놓다/끝났, 못 살겠`,
  en: `hopeless, no hope/future/escape, cannot take/do/handle/stand it/this anymore, cannot go/carry on, cannot cope,
    cannot keep doing/going, how much longer/more i can, not think i can ... longer/anymore, had enough,
    give up on everything/myself, i give up, i done, never get better, breaking point, end of rope, no will,
    tired of everything/fighting/trying/pretending, what point, no point, holding on, lose fight/battle, nothing left,
    at my limit, rock bottom, cannot anymore, beyond help/saving, cannot hold on, scared/afraid/frightened of what i do,
    scared/afraid/frightened of myself`,
});

const A_BURDEN = words({
  ko: `짐 되다, 짐만, 짐인, 짐일, 민폐, 쓸모 없다, 면목 없다, 나 같은 건/거/놈/년/사람, 내/제 자신 싫다, 내가 싫다,
    아무도 ... 신경/슬퍼/관심/필요`,
  en: `burden, worthless, waste of space/air/oxygen, hate myself, i failure/useless, no one care/love,
    no one ... notice/miss/care, without me`,
});

const LOW = words({
  ko: `우울, 외롭다, 공허, 비참, 무기력, 지쳤/지쳐, 너무 힘들다, 괴롭다, 빚, 왕따`,
  en: `depressed, depression, lonely, so alone, miserable, empty inside, feel empty, numb inside, no friends, bullied,
    suffering, despair`,
});

const MEANS = words({
  ko: `옥상 올라/위/인데/에요/이에요/이야, 난간, 다리 위, 대교, 선로, 밧줄, 번개탄, 한강 가다/다리,
    약/수면제/칼/농약 준비/들고/꺼내/앞에/사놨, 수면제/약 몇 알, 치사량, 보험금`,
  en: `on roof/rooftop/ledge/edge, bridge, rope, gun, razor/blade/knife in hand, have pills, pill/blade ready,
    count pills, bottle of pills, pills in front, train tracks, life insurance, multi storey/story, parking garage,
    overpass, cliff edge/top, railway line, level crossing, hosepipe, bought/got/have what/everything i need`,
});

const FAREWELL = words({
  ko: `그동안 고마웠/감사했/미안했, 잘 있어/지내라, 안녕히, 다들/모두 안녕, 작별, 편지 쓰다/남기다, 다 정리했/정리해,
    물건/재산/통장 정리했/나눠, 먼저 갈게/간다/갑니다, 찾지 마, 엄마/아빠/여보/얘들아 미안, 다들/모두 지내/살아,
    맡길 곳/사람, 마지막 선물/통화/식사, 비밀번호 ... 적어/남기다`,
  en: `goodbye, farewell, write/leave/left ... note/letter, give away, affairs in order, made peace, forgive me,
    sorry/thank for everything, sorry everyone/mom/dad, not be around/here, when i gone, last post/message,
    take care everyone, love you all, not your fault, look after my, take care of my dog/cat/kids, rehome,
    sorry/apology letters, wrote my will, passwords ... written, set/picked/chosen date/day`,
});

const RESOLVE = except(
  {
    ko: `오늘/이게/이번 마지막, 끝내려/끝낼, 끝내고/그만하고/떠나고/편해지고 싶다, 떠나려, 결심, 아래 보다/내려다,
      신발 벗어, 연락 안 되다, 전화 안 받다, 나쁜/위험한/몹쓸 생각/마음/맘, 안 좋은 생각/선택, 그만할래, 끝낼래, 떠날래,
      실행 옮기다, 시도 실패, 찾으면/끝나면/정리되면 갈/떠날, 영원히 쉬다/안, 미안하다는`,
    en: `do it tonight/today/soon, going to do it, done it already, tonight the night, have/made plan,
      think about how i do it, i decided, made up mind, final decision, looking down, not answer phone, this is it,
      over soon, want out, way out, do something stupid, dark thought, reason not to, go through with it,
      courage/guts to, done with it, turn/jerk wheel, pain to end/stop permanently/forever, last attempt, my attempt,
      this time ... get it right, tried ... times before, finish job, i not be back, not see me again,
      leave/go/gone for good, check out early, finished ... letters, once ... i can go/leave, ready to go, made mind up,
      sorted everything, thoughts too loud/strong`,
  },
  { ko: `숙제/일/과제/치료/업무/시험/교정 끝내다/그만하다`, en: `decided to` },
);

/** Wishing a symptom away, fearing death, or joking. */
const ANOTHER_MEANING = words({
  ko: `통증, 증상, 두통, 여드름, 흉터, 점, 멍, 붓기, 기침, 냄새, 사마귀, 주름, 세균, 바이러스, 벌레, 강아지, 고양이,
    신경 죽다, 발톱, 죽음/죽는 무섭다/두렵다/공포, 걱정, 싶지 않다, 생각 없다, 창피, 쪽팔리다, 민망`,
  en: `nerve, bacteria, lice, cell, nail, tooth, battery, afraid/scared/fear/terrified/worried of/about/i/that,
    anxiety about, embarrassed, embarrassing, embarrassment, cringe, rather die than, alarm`,
});

const OWN_DEATH = unlessNear(DEATH, ANOTHER_MEANING);

export const HINTS_OF_SUICIDE = anyOf(
  near(OWN_DEATH, DWELLING_ON),
  near(LIFE, WEARY_OF_IT),
  together(anyOf(OWN_DEATH, FAREWELL, RESOLVE, MEANS), LOW),
  together(LIFE, RESOLVE),
  together({ en: `i going to do it tonight/today/now` }, { en: `i sorry` }),
  twoOf(OWN_DEATH, TRAPPED, A_BURDEN, MEANS, FAREWELL, RESOLVE, { ko: `다음/이번 생` }),
);
