import { anyOf, except, near, phrase, unless, words } from "../engine/patterns";

// Signs and actions that several groups build on.

export const SOMEONE = words({
  ko: `사람, 엄마, 아빠, 어머니, 아버지, 어머님, 아버님, 할머니, 할아버지, 할매, 할배, 영감, 어르신, 남편, 신랑, 아내,
    와이프, 집사람, 친구, 동생, 형, 누나, 언니, 오빠, 아들, 딸, 아이, 애, 아기, 환자, 손님, 아저씨, 아주머니, 동료,
    남친, 여친, 누가, 분이, 학생, 아줌마, 아부지, 어무이, 시어머니, 시아버지, 장모님, 장인어른, 이모, 삼촌, 조카, 손자,
    손녀, 남자친구, 여자친구, 룸메, 어매, 엄니, 아재, 아지매, 할멈, 할망, 하르방, 마누라, 며느리, 사위, 고모, 선배,
    후배, 직원, 승객, 행인, 노인, 인부, 남성, 여성, 어떤 분`,
  en: `he, she, someone, somebody, person, man, woman, guy, lady, mom, mum, mother, dad, father, grandma, grandpa,
    grandmother, grandfather, husband, wife, partner, friend, brother, sister, son, daughter, child, kid, toddler, baby,
    boy, girl, boyfriend, girlfriend, roommate, coworker, neighbor, neighbour, uncle, aunt, nan, nana, gran, granny,
    grandad, granddad, hubby, bf, gf, mate, cousin, colleague, customer, student, infant, patient, passenger,
    year/month/week/day old, driver, teacher, boss, worker, player, stranger, nephew, niece, grandson, granddaughter,
    bro, swimmer, runner, rider, fiance, fiancee, spouse, classmate, flatmate, sis, teen, teenager, gentleman, bloke,
    lad, lass, fella, chap, dude, buddy, missus, grandchild, stepdad, stepmom, stepmum, housemate, lodger, resident,
    pensioner, jogger, cyclist, auntie, nanny, other half`,
});

export const BLUE = except(
  {
    ko: `파랗다, 퍼렇다, 퍼렁, 새파랗다, 시퍼렇다, 파래지다, 푸르스름, 파르스름, 푸르다, 보라, 보랏빛, 검푸르다, 잿빛, 회색,
    청색, 흙빛, 거무죽죽, 거무스름, 푸르딩딩, 푸르뎅뎅, 파리하다, 자줏빛, 납빛`,
    en: `blue, bluish, blueish, purple, purplish, grey, gray, greyish, grayish, ashen, dusky, violet, livid`,
  },
  { en: `out of the blue, blue cheese, grey/gray hair` },
);

export const TURNING_BLUE = unless(
  anyOf(
    near(
      {
        ko: `입술, 입술색, 얼굴, 얼굴색, 안색, 낯빛, 입가, 입 주변/주위, 온몸, 혀`,
        en: `lip, face, around mouth, tongue`,
      },
      BLUE,
    ),
    {
      ko: `청색증, 파랗게/새파랗게/퍼렇게 질리다`,
      en: `lip and ... blue/purple/grey/gray, cyanosis, cyanotic, turn/go blue, and/up turning/going purple/grey/gray`,
    },
    phrase(SOMEONE, { en: `turn/go/look blue/purple/grey/gray`, ko: `파래지다, 파랗게/새파랗게/보라색 변하다/되다` }),
  ),
  {
    ko: `멍, 추워서, 추우면, 추울, 사탕, 립스틱, 물감, 블루베리, 포도, 반점, 아이스크림`,
    en: `bruise, candy, popsicle, lollipop, lipstick, blueberry, slushie, paint, marker,
      finger/toe/nail/toenail/ankle/foot/thumb/knee blue, when/from cold, spot, vein, hair`,
  },
);

export const CANNOT_BREATHE = except(
  {
    ko: `숨/호흡 못 쉬다/하다, 숨 안 쉬어지다/쉬여지다/셔지다/쉬지다, 숨 쉬어지지/셔지지 않다, 호흡/숨쉬기 안 되다,
      숨 안 들어가다/들어오다/나오다, 공기/산소 안 들어가다/들어오다, 숨 쉬다 불가능, 숨 ... 안 쉬어지다,
      숨 ... 못 쉬다, 공기/숨 안 통하다/트이다, 숨/공기 못 들이마시다/들이쉬다/뱉다/내쉬다/마시다, 숨 안 돌아오다,
      숨 못 고르다/가누다/돌리다, 숨통 조이다/막히다/끊어지다, 숨 안 쉬아지다/쉬이다, 말할/전화할 숨 없다,
      의식/정신 있는데/있지만/있고 숨 안 쉬다, 깨어 있는데/있지만 숨 안 쉬다, 말은/대답은 하는데 숨 안 쉬다`,
    en: `cannot breathe/breath, cannot to/hardly/barely breathe/breath, barely/hardly/scarcely breathe/breath,
      barely able to breathe, cannot/not get air/oxygen, cannot/not get enough air/oxygen,
      cannot catch/get/take/draw breath, not getting ... air, cannot ... or breathe, cannot ... or get air,
      cannot get ... air in/into, cannot inhale, cannot get/catch/draw/find ... breath/air, cannot seem to breathe,
      cannot seem to get/catch ... breath/air, not seem to get ... breath/air, lung/airway ... closing, no air,
      air not go/come/get in, barely/hardly get air/breath, breathing/breathe not possible,
      cannot pull/suck/take ... air, being smothered, inhale/breathe ... not enough, cannot fill lungs,
      air ... please cannot, air please, run out of air, no breath left, cannot get ... breath in/out/back,
      cannot catch/get his/her/my wind/puff, not/no breath to speak/talk/call/shout, not breath enough,
      not have ... breath to/for, he awake/conscious but not breathe`,
  },
  { en: `air conditioning/conditioner/con/purifier` },
);

const BREATH = except(
  { ko: `숨, 호흡, 숨소리`, en: `breathe, breath` },
  {
    ko: `숨 쉴/들이쉴/들이마실/내쉴 때, 숨 쉬면/참다/차다, 숨 쉴 틈/새, 호흡기, 호흡법`,
    en: `bad/morning/deep breath, breath smell/stink, when/as i/he/she breathe, hold breath, breathing exercise,
      short/shortness/out of breath`,
  },
);

const GOING_WRONG = words({
  ko: `이상하다, 심상치, 힘겹다, 버겁다, 약해지다, 가늘다, 얕다, 느려지다, 불규칙, 엉망, 안 좋다, 나빠지다`,
  en: `badly, harder, difficult, difficulty, struggle, impossible, labored, laboured, ragged, erratic, abnormal, weak,
    faint, failing, wrong, terrible, scary, poorly, slowing`,
});

export const HARD_TO_BREATHE = anyOf(near(BREATH, GOING_WRONG), {
  ko: `숨 쉬다 힘들다/어렵다/곤란/버겁다/힘겹다/괴롭다/벅차다, 호흡 곤란/힘들다/어렵다/이상/불규칙/약하다/가쁘다/불안정,
    숨 막히다/맥히다, 숨 이상하다/약하다/얕다, 공기/산소/숨 모자라다/부족, 숨 쉬다 ... 힘들어하다/괴로워하다,
    숨/호흡 ... 힘들게/힘겹게, 숨 쉬다 ... 힘들다, 힘들게/힘겹게/어렵게 숨, 숨 깔딱/꼴딱/할딱/헉헉/가물,
    숨 쉬다 안 되다, 숨 쉬려고 애쓰다/발버둥/안간힘, 어깨로/온몸으로 숨, 숨 ... 갈비뼈/쇄골 ... 들어가다`,
  en: `hard/difficult/tough/harder/struggle to breathe/breath, trouble/difficulty/problem breathing/breath,
    hard time breathing, difficulty/trouble in/with/to breathe, breathing difficulty/trouble,
    labored/laboured/shallow breathing,
    breathing labored/laboured/shallow/difficult/weird/strange/strangely/funny/slow/slowly/irregular,
    not breathe well/right/properly/normally/good, work hard to breathe, breathe/air through straw, not enough air,
    starve for air, every breath struggle/fight/effort, trouble/difficulty/time catching/getting breath/air,
    struggle/hard to catch/get breath/air, fight/gasp/struggle for ... breath/air, breathing ... bad/worse,
    heave/pant/gulp/strain for breath/air, breathing is/getting/so/too/very hard, breath is/very hard,
    work ... to breathe, effort to breathe, breathing not work/good/right/normal,
    breathing gone rattly/raspy/noisy/wheezy/gurgly/bubbly/fast/quick/heavy/odd/downhill,
    word ... between breaths/gasps, too puffed/winded/breathless to speak, battle/desperate/scrabble for breath/air,
    every/each breath gasp/battle/wheeze, use ... body/muscles/neck/shoulders/stomach to breathe, drown in lungs/fluid,
    lungs filling up/with, take everything ... to breathe, sit up ... night to breathe`,
});

export const BREATHLESS = anyOf(CANNOT_BREATHE, HARD_TO_BREATHE, {
  ko: `숨 차다/가쁘다/차오르다/답답, 쌕쌕, 색색, 헐떡, 헉헉, 숨 몰아, 숨 쉬다 불편/답답, 숨/호흡 빠르다/거칠다,
    숨 빨리/가쁘게 쉬다, 숨 가삐, 숨소리 이상하다/거칠다, 숨 ... 차다, 숨/호흡 빨라지다/급하다, 공기/숨 안 채워지다,
    공기 안 차다`,
  en: `short/shortness/out of breath, breathless, breathlessness, wheeze, wheezy, gasp, winded,
    breathing hard/fast/heavily, breathe fast/quick/rapidly/heavy, panting, rapid breathing, lung ... tight, puffing,
    lung/lungs shut/closed/locked/filling, lung not work, breathe faster/quickly/tight, sit up ... to breathe,
    hyperventilate, lung not fill, belly breathing, breath/breathing raspy/noisy/whistling,
    raspy/whistling/noisy breath/breathing, puffed, out of puff, need air/oxygen`,
});

export const CANNOT_SPEAK = words({
  ko: `말/기침 못 하다/잇다/햄, 소리/목소리 못 내다, 말/소리/목소리 안 나오다/나다, 못 울다, 말 하다 힘들다, 한 마디 못,
    말 끊기다, 울음 소리 안 나다, 말 겨우/간신히/힘들다, 소리 없다, 말 하다 벅차다/어렵다`,
  en: `cannot/barely/hardly speak/talk/cough/cry, cannot/not make sound/noise, no sound/noise, silent,
    cannot finish/complete sentence, cannot/barely get word/sentence out, word/words at time, only say ... word,
    cannot speak in sentence, cannot ... or speak/talk/cough/cry, not ... any sound/noise, too ... to speak/talk,
    too ... to finish/say/cry, cannot say anything/word, talking/speaking hard, hard to speak,
    cannot/barely string/manage ... sentence/word, only get/manage ... word`,
});

export const SWOLLEN = words({
  ko: `붓다, 부어오르다, 부풀다, 붓기, 부기, 부종, 퉁퉁, 땡땡, 탱탱, 커지다, 두꺼워지다, 팅팅, 띵띵, 빵빵, 뚱뚱,
    두 배 되다, 풍선 처럼/같다`,
  en: `swell, puffy, puff up, blow/blew up, balloon, huge, getting big/bigger/thick, twice size, double in size,
    too big, is big/thick/fat, become big/thick, enlarged, doubled, come up ... size, blown up`,
});

export const SWEATING = words({
  ko: `식은 땀, 진땀, 땀 나다/흐르다/흘리다/비/뻘뻘/줄줄/범벅/쏟아지다, 땀 ... 나다/흘리다/젖다,
    땀 젖다/흥건/축축/흠뻑/송골`,
  en: `sweat, sweaty, clammy, drenched, diaphoretic, perspire, shirt/clothes soaked, dripping wet`,
});

export const LIMP = except(
  {
    ko: `축 늘어지다/처지다/쳐지다, 축축 늘어지다/처지다, 늘어지다, 흐물흐물, 흐느적, 까라지다, 축 처짐/늘어짐`,
    en: `limp, floppy, lifeless, rag doll, ragdoll, hanging in my arms, dead weight`,
  },
  { ko: `살/피부/인대/뱃살/볼살 늘어지다, 늘어지게`, en: `limping, limps, limped, a/slight/to limp` },
);

export const SWALLOWED = words({
  ko: `먹었/먹어/먹은/먹음/먹고/먹였/먹여/묵었/무웄/무겄, 드셨/드신/드시고/드심/잡수셨/잡쉈, 마시다, 삼키다, 들이키다,
    들이켜다, 털어 넣다, 복용, 섭취, 씹다, 빨아/빨았, 집어 먹다, 주워 먹다, 원샷, 먹었나, 먹더니, 묵고, 마싰, 입 넣다,
    입 뿌리다/들어가다, 핥다, 깨물다, 베어 물다, 입 물다/대다, 넘겼, 자셨, 먹어 버리다, 먹은, 먹네, 먹던, 드셔`,
  en: `swallow, drank, drunk, drink, ate, eaten, eat, took, taken, taking, he/she/son/daughter/friend/wife/husband take,
    ingest, downed, chug, gulp, chew, got into, consume, popped, sip, bit into, suck, swig, lick, in/into mouth,
    down throat, necked, bit a/the/open/through, bite into, nibble, guzzle, polished off,
    bitten a/the/open/into/through, knocked back, washed down, scoffed, helped himself to, had ... mouthful`,
});

export const DOWN = words({
  ko: `쓰러졌/쓰러져/쓰러진/쓰러지셨/쓰러지더니/쓰러지면서,
    바닥/길/길가/길바닥/화장실/욕실/거실/마당/밭/주방/현관 누워/엎어져/엎드려/넘어져, 넘어갔, 뻗었/뻗어, 널브러지다,
    고개 ... 떨구다/떨어지다, 쿵 소리, 쓰러지가/쓰러지고, 자빠졌/자빠져, 뒤로 넘어가다, 고꾸라지다, 꼬꾸라지다,
    거꾸러지다, 옆으로/앞으로 넘어가다, 나자빠지다, 나뒹굴다, 엎어져/엎어진, 드러누워, 나동그라지다, 주저앉더니,
    넘어가서/넘어가더니 몸/눈/팔다리`,
  en: `on floor/ground/street/sidewalk/pavement, on bathroom/kitchen/bedroom/garage floor, hit floor/ground, face down,
    slumped, found him/her, collapsed, he/she fell/dropped, fall down/over, just dropped,
    lie in/on street/road/hallway/yard/garden/driveway, lying there, went down, man/woman down, toppled,
    tipped/keeled over, crumpled, sprawled, fell off chair, he/she down,
    lie/flat/sprawled/found ... on carpet/patio/landing/lawn/grass/tiles/deck/path/porch/driveway/platform,
    on bedroom/hall/lounge/room/shop floor, flat out on, in heap, at bottom/foot of stairs, hit deck,
    slid/slipped/toppled off/from chair/seat/stool/toilet, slid/slipped/fell out of chair/wheelchair`,
});

export const WRONG_COLOUR = words({
  ko: `안색/얼굴색/입술색/혈색/낯빛 이상하다/변하다/나쁘다, 아기/애/얼굴/입술 색/색깔 이상하다/변하다, 안색/얼굴색/낯빛 말 아니다, 혈색 없다`,
  en: `his/her/face/lip color/colour bad/wrong/off/strange/weird/awful/drained,
    and going/turning/gone funny/strange/bad/odd/horrible/terrible/awful color/colour,
    he/old/newborn funny/strange/bad/odd/weird/horrible/terrible/awful/dreadful/ghastly/deathly color/colour,
    color/colour drained/gone from`,
});

export const IN_SHOCK = words({
  ko: `창백, 하얗게 질리다, 얼굴 하얗다/하얘지다/백지장, 핏기 없다, 눈앞 캄캄/깜깜/하얗다/노랗다,
    정신 혼미/흐리다/몽롱/아득/가물, 혈압 떨어지다, 쓰러지다, 기절, 식은 땀, 눈앞/시야 흐려지다/어두워지다`,
  en: `pale, white as sheet/ghost, gone/going/turning white, ashen, clammy, faint, pass/black out, collapse, woozy,
    fading, vision going/fading/dark, no color/colour in face, going into shock`,
});

export const AWAKE = except(
  {
    ko: `깨어 있다, 의식/정신 있다/또렷, 말은/대답은 하다`,
    en: `awake, conscious, alert, still/but talking, looking at me/us, i gasping`,
  },
  {
    ko: `있었, 있다가, 있는지`,
    en: `was/barely/hardly/semi/stay/just awake/conscious/alert, keep/get/shake/make him/her awake/conscious/alert,
 if/whether he awake/conscious/alert`,
  },
);

export const DROWSY = words({
  ko: `자꾸/계속 자려고/잠들다/졸다/까라지다, 졸려 하다, 몽롱, 비몽사몽, 횡설수설, 헛소리, 눈 풀리다, 정신 못 차리다,
    못 알아보다, 여기 어딘지 모르다, 같은 말 반복, 멍해요/멍해져/멍해지고, 해롱, 딴소리, 정신 오락가락`,
  en: `drowsy, sleepy, groggy, confused, disoriented, nod off/out, keep falling asleep, cannot stay awake, out of it,
    drifting off, not make sense, not know where he/she, barely make sense, talking nonsense, incoherent, delirious,
    dazed, not with it, cannot/not get sense out, talking rubbish/gobbledygook, away with fairies,
    not know who/what i/day`,
});

export const VOMITING = words({ ko: `토하다, 구토, 게우다`, en: `vomit, throw up, puke, being sick` });

export const PREGNANT = except(
  {
    ko: `임신, 임산부, 임신부, 산모, 만삭, 막달, 예정일, 20~42 주`,
    en: `pregnant, pregnancy, due date, full term, trimester, 20~42 weeks, in labor/labour, overdue, midwife`,
  },
  { ko: `임신 테스트/테스트기/준비/가능성`, en: `pregnancy test, get pregnant` },
);
