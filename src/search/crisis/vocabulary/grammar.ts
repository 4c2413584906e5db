import type { Wording } from "../engine/patterns";

/** The syllables that Korean particles and verb endings are made of. */
export const PARTICLES_AND_ENDINGS: Wording = {
  ko: `이, 가, 은, 는, 을, 를, 도, 만, 에, 엔, 서, 로, 으, 의, 과, 와, 랑, 께, 한, 테, 까, 들, 님, 쪽, 째, 씩, 어, 아,
    여, 었, 았, 였, 고, 구, 지, 질, 기, 긴, 게, 데, 디, 니, 다, 요, 유, 예, 용, 면, 며, 시, 셔, 셨, 세, 신, 실, 십, 심,
    하, 해, 했, 할, 함, 합, 되, 됐, 된, 겠, 습, 음, 네, 라, 려, 래, 인, 던, 더, 거, 것, 건, 걸, 죠, 잖, 노`,
};

/** These may sit inside a phrase as "his" and "her" do: "cannot feel my husband's breath". */
export const POSSESSIVES: Wording = {
  en: `moms, mums, mothers, dads, fathers, husbands, wifes, partners, sons, daughters, kids, childs, babys, toddlers,
    grandmas, grandpas, grandmothers, grandfathers, brothers, sisters, friends, boyfriends, girlfriends`,
};

/** Words that may sit inside a phrase without changing it. Softeners ("조금", "slightly") change it, so are not here. */
export const FILLERS: Wording = {
  ko: `너무, 넘, 진짜, 정말, 완전, 완전히, 아예, 전혀, 하나도, 도저히, 도무지, 거의, 잘, 제대로, 계속, 자꾸, 자꾸만,
    아직, 지금, 방금, 갑자기, 점점, 막, 마구, 좀, 그냥, 걍, 이제, 이젠, 많이, 엄청, 엄청나게, 심하게, 아주, 매우, 되게,
    다시, 또, 전부, 모두, 확, 꽉, 콱, 턱, 턱턱, 딱, 푹, 쭉, 퉁퉁, 빨리, 당장, 차라리, 그만, 정도, 이상, 이나, 부터,
    존나, 개, 영, 통, 억수로, 겁나, 당최, 온통, 벌써, 아무, 아무런, 뭐가, 뭔가, 뭘, 한참, 여전히, 여태, 암만, 아무리,
    자주, 늘, 항상, 매일, 맨날, 얼른, 어서, 고마, 인자, 진심, 훨씬, 무지, 크게, 세게, 겨우, 조용히, 영영, 이대로,
    그대로, 콱콱, 자꾸자꾸, 가쁘게, 거칠게, 빠르게, 급하게, 서서히, 천천히, 결국, 혹시, 아마, 아무래도, 분명, 거진,
    도통, 하도, 워낙, 싹, 쫙, 훅, 뚝, 픽, 털썩, 풍덩, 둥둥, 쭉쭉, 쭈욱, 더는, 더이상, 더욱, 인제, 절대, 딱히, 특별히,
    따로, 그다지, 다행히, 일절, 요즘, 최근, 우리, 저희, 툭, 쿵, 퍽, 펑, 꼭, 꽉꽉, 아까, 금방, 마치, 왠지, 몹시, 무척,
    굉장히, 디게, 허벌나게, 점차, 살살, 저절로, 제멋대로, 먼저, 이미, 겁나게, 되레, 유독, 둘다, 크크`,
  en: `a, an, the, my, his, her, their, our, your, its, this, some, any, be, have, do, will, get, go, become, turn,
    look, seem, appear, feel, keep, start, begin, so, very, really, just, still, all, now, also, already, even, both,
    too, suddenly, completely, totally, literally, actually, honestly, seriously, extremely, super, pretty, quite,
    kinda, currently, definitely, basically, rapidly, quickly, fucking, freaking, damn, own, whole, entire, left, right,
    real, only, somehow, maybe, probably, slowly, simply, truly, finally, thankfully, luckily, exactly, necessarily,
    particularly, apparently, obviously, clearly, possibly, absolutely, visibly, violently, constantly, repeatedly,
    accidentally, awfully, terribly, incredibly, proper, utterly, practically, immediately, instantly, effing, bloomin, single`,
};

/** These join the names in a list: "경련과 구토". */
export const LIST_PARTICLES: Wording = { ko: `과, 와, 나, 및` };

export const NEGATIVES: Wording = { ko: `안, 못, 않, 없`, en: `no, not, never, cannot, without` };

/** Where one statement stops and the next begins. A single Korean syllable counts only before a space. */
export const CLAUSE_ENDINGS: Wording = {
  ko: `는데, 은데, 인데, 한데, 픈데, 는디, 지만, 더니, 니다, 지금, 방금, 오늘, 이후, 고, 요, 던, 데`,
  en: `and, but, now, today, tonight, who, because, though, although, however`,
};

/** Everyday words that hold an alarming one, or are one letter away from it. They are only ever read whole. */
export const WHOLE_WORDS: Wording = {
  ko: `혼자, 남자, 여자, 감자, 피자, 과자, 모자, 의자, 커피, 코피, 두피, 계피, 피부, 피곤, 피로, 피지, 피임, 피어싱,
    피멍, 피딱지, 피해, 피우다, 손목, 발목, 팔목, 골목, 과목, 목요일, 목욕, 목소리, 목숨, 한숨, 약간, 약국, 약하다,
    치약, 안약, 예약, 만약, 계약, 절약, 약속, 정말, 주말, 양말, 위경련, 손가락, 발가락, 손톱, 발톱, 머리카락, 머리칼,
    칼칼, 칼슘, 눈물, 콧물, 진물, 국물, 물집, 물건, 건물, 동물, 약물, 나물, 이물질, 떨어지다, 불안, 동안, 미안, 아이스,
    아이고, 아이폰, 애인, 장애, 애매, 독감, 무의식, 심장, 차갑다, 녹차, 홍차, 가슴살, 알레르기, 알러지, 발음, 목감기,
    손님, 입원, 입맛, 눈치, 배게, 머리숱, 몸살, 몸무게, 살짝, 떡실신, 아이돌, 숨기다, 숨바꼭질, 주차, 유모차, 질식분만,
    익사이팅, 날벼락, 벼락치기, 경기도, 에서,
    중독, 소독, 해독, 구독, 지독, 독서, 피로감, 자신감, 포만감, 긴장감, 불안감, 마약김밥`,
  en: `shallow, strangle, strange, stranger, contract, convention, concussion, conscience, downing, drawing, chocolate,
    breadth, breach, breather, stubbed, swabbed, sweeting, swearing, sweater, seating, selling, spelling, smelling,
    sizing, sleeting, timing, stopping, stinging, string, sporting, grasping, crashing, pleasure, massive, missive,
    unconsciously, posing, painting, planning, planting, slurping, dropping, filling, tables, butter, batter`,
};

export const NOUNS_ENDING_LIKE_VERBS = ["바다", "과다", "베란다", "마다", "때마다", "밤마다", "아침마다"];
