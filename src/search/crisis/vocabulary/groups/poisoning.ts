import { anyOf, except, near, together, unless, unlessNear, words } from "../../engine/patterns";
import { AGE } from "../age";
import { BREATHLESS, DOWN, DROWSY, SWALLOWED, SWOLLEN } from "../body";
import { A_COMPARISON, happeningNow, NOT_A_PERSON } from "../circumstances";

const POISON = except(
  {
    ko: `농약, 제초제, 살충제, 그라목손, 쥐약, 바퀴약, 바퀴벌레약, 개미약, 독약, 독극물, 청산가리, 락스, 표백제, 세제,
      세정제, 세척제, 유연제, 양잿물, 빙초산, 염산, 황산, 부동액, 워셔액, 휘발유, 등유, 경유, 석유, 시너, 신나를,
      메탄올, 아세톤, 소독약, 소독제, 나프탈렌, 좀약, 살균제, 화학약품, 니코틴, 액상, 독버섯, 야생 버섯, 건전지, 배터리,
      밧데리, 전지, 단추전지, 수은, 자석, 워터비즈, 개구리알, 뚫어뻥, 매니큐어, 접착제, 디퓨저, 세탁 캡슐, 캡슐 세제,
      산/야산 ... 버섯, 딴/따온/주운 버섯, 독초, 초오, 협죽도, 투구꽃, 붕산, 페인트, 방향제, 향수, 모기향, 살서제,
      가성소다, 공업용, 화학 물질, 제거제, 클리너, 에프킬라, 홈키파, 퐁퐁, 샴푸, 염색약, 파마약, 엔진 오일, 윤활유,
      리무버`,
    en: `poison, bleach, pesticide, insecticide, herbicide, weedkiller, weed/rat/ant/bug/roach killer, antifreeze,
      detergent, laundry/dishwasher/tide pod/tablet/capsule, cleaner, cleaning product/fluid/liquid/solution/spray, lye,
      ammonia, gasoline, petrol, kerosene, lighter/washer fluid, paint thinner, turpentine, methanol, rubbing alcohol,
      acetone, polish remover, chemical, cyanide, mothball, vape juice/liquid, liquid nicotine,
      wild/poisonous/toxic mushroom/berry, battery, magnet, water bead, sanitizer, disinfectant, drano, lamp oil,
      mushroom ... picked/woods/forest/yard/garden, foraged mushroom, oleander, foxglove, hemlock, essential oil,
      perfume, fertilizer, coolant, solvent, slug pellet, rat/mouse bait, clorox, lysol, descaler, degreaser, bug spray,
      rust/mold/paint remover, paraquat, strychnine, arsenic, dish soap/liquid, washing up liquid, softener,
      engine/motor oil, brake fluid, hair dye, peroxide, unknown/unlabeled liquid/bottle,
      bottle in/under garage/shed/sink, air freshener, diffuser, nail glue, superglue, firelighter, pool chlorine,
      white/methylated/surgical spirit, meths, turps, screenwash, screen wash, windshield/wiper fluid, paraffin, diesel,
      domestos, dettol, zoflora, roundup, caustic soda, drain unblocker, toilet block/duck, e liquid, liquitab,
      washing pod/capsule/tablet/powder, pine sol, fabuloso, windex, isopropyl, deicer, de icer, toadstool, laburnum,
      yew, nightshade, nicotine pouch, tiki/torch fuel, dishwasher/laundry tab`,
  },
  {
    ko: `액상 분유/과당/철분/해열제/소화제, 농약 안/없다, 무농약`,
    en: `battery of, poison ivy/oak/sumac, tongue/denture cleaner, food poison, vacuum cleaner`,
  },
);

const MEDICINE = words({
  ko: `약, 알약, 약물, 약통, 약병, 수면제, 수면유도제, 진통제, 해열제, 타이레놀, 게보린, 아스피린, 졸피뎀, 안정제,
    신경안정제, 항우울제, 혈압약, 당뇨약, 심장약, 감기약, 정신과약, 우울증약, 두통약, 철분제, 인슐린, 시럽, 멀미약,
    다이어트약, 부루펜, 챔프, 자낙스, 스틸녹스`,
  en: `pill, tablet, capsule, med, medicine, medication, drug, painkiller, tylenol, paracetamol, acetaminophen,
    ibuprofen, advil, aspirin, xanax, valium, ambien, benadryl, antidepressant, opioid, oxy, oxycodone, percocet,
    codeine, tramadol, benzo, insulin, prescription, sertraline, zoloft, seroquel, lithium, syrup, calpol, motrin,
    nyquil, morphine, methadone, metformin, warfarin, gabapentin, klonopin, adderall, prozac, melatonin, codamol,
    cocodamol, nurofen, diazepam, zopiclone, amitriptyline, citalopram, fluoxetine, mirtazapine, quetiapine, pregabalin,
    propranolol, naproxen, aleve, vicodin, norco, hydrocodone, oxycontin, ativan, lorazepam, trazodone, lexapro,
    wellbutrin, oramorph, beta blocker, antihistamine, piriton, sleepers`,
});

const TOO_MUCH = words({
  ko: `10~999 알/정/개/봉/봉지/알씩, 열/스무/서른/마흔/쉰/수십/몇십/백 알/개/봉지/정,
    한/두/반 통/병/움큼/주먹/줌/웅큼/박스/판, 통째, 병째, 한꺼번에, 몽땅, 왕창, 잔뜩, 모조리, 과량, 다량, 치사량,
    여러 알/통, 달/주/주일/일주일/보름 치, 너무 많이, 모아 둔/놓은/뒀던, 모은, 털어, 3~99/세/네/다섯/열 배,
    십여/수십/열댓/열몇 알/개, 한번에 다`,
  en: `too many/much, whole/entire/full/half bottle/pack/packet/box/strip/jar,
    bottle/jar/tub/packet/strip/mouthful/pile/handful/bunch/fistful/load/ton/box/pack/lot of, all of,
    all my/his/her/the/grandma/grandpa, month/week worth/supply, lethal, dozen, every pill, way/far more,
    more than ... should/supposed/prescribed, rest of, stash, 3~99/three/four/five/ten times ... dose/insulin/amount,
    all at once, in one go, months/weeks of ... at once,
    2~20/two/three/four/five/several/few packets/packs/boxes/strips/bottles/sleeves`,
});

const AS_PRESCRIBED = words({
  ko: `처방대로, 처방 받다, 매일, 하루, 꾸준히, 안 낫다, 효과 없다, 먹어도, 떨어지다, 밥/물/음식 너무`,
  en: `as prescribed/directed, every day, daily, a/per day, refill, ran out, on time, of water, finished, side effect,
    for year/month, he/she takes, been taking, of food/milk,  and took one`,
});

const OVERDOSE = anyOf(
  except(
    { ko: `과다/과량 복용/투여/투약, 약물 과다/중독, 음독`, en: `overdose` },
    {
      en: `overdose on/of ... sugar/coffee/chocolate/candy/netflix/cuteness, cuteness/sugar overdose,
      overdose by ... year/month/week`,
    },
  ),
  unless(
    anyOf(
      together(near(MEDICINE, TOO_MUCH), anyOf(SWALLOWED, { en: `gave, injected, he/she had` })),
      near(
        {
          en: `took/taken/swallowed/ate/downed/popped 8~99/ten/fifteen/twenty/thirty/forty/fifty,
            took/taken/swallowed/ate/had like/about/around/over/maybe/roughly 8~99/ten/twelve/fifteen/sixteen/twenty/thirty/forty/fifty/sixty`,
        },
        MEDICINE,
      ),
      {
        ko: `수면제/약/졸피뎀/진통제/타이레놀/안정제/혈압약 많이 먹었/삼켰/드셨/드신/먹은,
          수면제/졸피뎀 다/전부 먹다/삼키다/드시다, 있는/있던 약 다/전부, 인슐린 ... 통/펜/병 다/전부 맞다/놓다, 인슐린 너무 많이 맞다/놓다`,
        en: `took/swallowed everything in ... cabinet/bottle, took/swallowed whole/entire bottle,
          gave/took ... 3~99/three/four/five/ten times dose/amount, injected/took/gave whole/entire/full pen/vial,
          found him with needle/syringe, needle still in arm,
          wash down ... pill/med with ... whisky/whiskey/vodka/wine/gin/alcohol/booze`,
      },
    ),
    AS_PRESCRIBED,
    { en: `1~999 mg/ml/mcg/milligram` },
  ),
);

const GOT_AT = words({ en: `got hold of, got/been at` });

const SMALL_CHILD = anyOf(AGE.baby, AGE.child, AGE.underOne, AGE.oneToTwelve, {
  ko: `애, 아들, 딸, 손주, 손자, 손녀`,
  en: `son, daughter, grandson, granddaughter`,
});

const NOT_MEANT_FOR_A_CHILD = anyOf(
  {
    ko: `혈압약, 당뇨약, 심장약, 수면제, 담배, 꽁초, 어른/할머니/할아버지/엄마/아빠/제 약`,
    en: `cigarette, edible, sleeping/heart/pressure pill/tablet/med/medication,
      weed/thc/cannabis/pot/hash gummy/brownie/cookie/sweet/chocolate, vape, iron/diabetes/water pill`,
  },
  near(
    {
      en: `grandma, grandpa, grandmother, grandfather, got into, of my, ate/swallowed my, nan, nana, gran, granny,
        grandad, got hold of, got/been at`,
    },
    MEDICINE,
  ),
);

const OPENED_MEDICINE = words({
  ko: `약통/약병/약봉지/약상자 열다/뜯다/뒤지다/가지고`,
  en: `open/found/raid pill/medicine/medication, play with pill/medicine/medication,
    pill/medicine/medication box/bottle/organizer/organiser open`,
});

const FUMES = words({
  ko: `일산화탄소, 연탄, 번개탄, 유독 가스, 가스 새다/누출/냄새, 연기/가스 마시다/들이마시다/흡입, 락스 섞다,
    텐트 난로/숯, 락스 ... 섞다, 가스 경보기/경보, 보일러 가스, 배기 가스, 정화조, 맨홀, 불 나다 연기, 화재,
    농약 치다/뿌리다/살포, 밭/논/과수원 약 치다, 숯/화로/조개탄 피우다, 밀폐 ... 난로/버너/히터/숯,
    보일러/난로/히터 켜고/틀고/때고 자다, 차박/캠핑/텐트 ... 히터/난로`,
  en: `carbon monoxide, co alarm/detector, gas leak, smell gas, fumes, inhale/breathe smoke, breathe in smoke,
    lot of smoke, mixed bleach, chlorine gas, mix ... bleach, bleach and ammonia/vinegar, gas alarm/heater,
    generator ... inside/garage/indoors, generator/engine ... basement/cellar/tent/cabin,
    car running in garage, charcoal ... tent/indoors, house fire, spray pesticide,
    spray field/crop, charcoal/grill/barbecue ... inside, charcoal/briquette/coal ... closed/sealed/room/car,
    burn charcoal/briquette, heater/stove ... tent, slept/sleeping ... heater/stove/engine on/running`,
});

const OVERCOME = anyOf(BREATHLESS, DROWSY, {
  ko: `어지럽다, 두통, 머리 아프다, 토하다, 구토, 메스껍다, 졸리다, 몽롱, 쓰러지다, 정신, 중독, 마셨/마신, 못 일어나다`,
  en: `dizzy, headache, vomit, nausea, nauseous, sick, sleepy, drowsy, confused, collapse, faint, pass out,
    cannot get up`,
});

const EMPTY_PACKETS = words({
  ko: `빈 약통/약병/약봉지/약봉투/농약병/수면제/약, 약통/약병/약봉지/수면제/농약병 ... 비어/비었/빈,
    농약병/농약 ... 옆에/뒹굴다, 약 껍질/껍데기/포장지`,
  en: `empty pill/medicine/medication/prescription/blister/tylenol, empty bottle/packet/pack/box of ... pill/tablet/med,
    pill/medicine/medication bottle/packet ... empty/open, pill/medicine wrappers`,
});

const STREET_DRUG = words({
  ko: `마약, 필로폰, 펜타닐, 헤로인, 코카인, 케타민`,
  en: `heroin, fentanyl, cocaine, meth, ketamine, ecstasy, mdma, molly, ghb, opioid, narcan`,
});

const SEDATIVE = words({
  ko: `수면제, 졸피뎀, 안정제, 신경안정제`,
  en: `xanax, valium, ambien, benzo, oxy, oxycodone, sleeping pill/tablet`,
});

const BY_MISTAKE = words({
  ko: `줄 알고, 모르고, 실수로, 착각, 잘못`,
  en: `by mistake/accident, accidentally, thinking/thought it, mistook`,
});

export const poisoning = happeningNow(
  unlessNear(OVERDOSE, NOT_A_PERSON, { ko: `과다 복용 하면` }),
  unlessNear(
    near(POISON, SWALLOWED),
    NOT_A_PERSON,
    {
      ko: `잔류, 씻다, 먹어도, 냄새, 맛`,
      en: `taste, smell of, bleach/chemical smell, smell like bleach/chemical/ammonia, take`,
    },
    A_COMPARISON,
  ),
  together(near(NOT_MEANT_FOR_A_CHILD, SWALLOWED), SMALL_CHILD),
  together(near(anyOf(NOT_MEANT_FOR_A_CHILD, POISON), GOT_AT), SMALL_CHILD),
  { en: `too many sleeping pill/tablet, breathe/inhale carbon monoxide` },
  together(
    anyOf(
      {
        ko: `약/알약 주워/집어/몰래/꺼내`,
        en: `ate/swallowed pills/tablets, got into medicine/cleaning/pill cabinet/cupboard/drawer/supplies`,
      },
      together(
        OPENED_MEDICINE,
        anyOf(SWALLOWED, { ko: `없어졌, 모자라다`, en: `some/few/several/pills missing/gone, how many` }),
      ),
    ),
    SMALL_CHILD,
  ),
  together(FUMES, anyOf(OVERCOME, { en: `out of fire, in fire` })),
  together(
    { ko: `락스 ... 섞다, 염소 가스`, en: `mix ... bleach, chlorine gas` },
    { ko: `기침, 따갑다`, en: `cough, burn` },
  ),
  together(
    { ko: `건전지/전지/배터리/자석 없어졌/사라졌, 건전지/전지/자석 안 보이다`, en: `battery/magnet missing/gone` },
    SMALL_CHILD,
  ),
  together({ ko: `뱀 물리다`, en: `snake bite/bit, snakebite, bitten/bit by ... snake` }, anyOf(SWOLLEN, OVERCOME)),
  together(
    STREET_DRUG,
    anyOf(DROWSY, DOWN, BREATHLESS, { ko: `동공, 이상하다`, en: `pupil, too much, snoring, gurgle` }),
  ),
  together(
    {
      ko: `복어, 복국, 복지리, 복 요리/매운탕, 약초, 산나물, 캔/캐온 뿌리/나물/풀, 달여 먹다/마시다, 담금주`,
      en: `pufferfish, puffer fish, blowfish, fugu, wild herb/plant/root`,
    },
    { ko: `마비, 저리다, 얼얼, 감각, 혀 굳다`, en: `numb, tingle, paralyzed, weak` },
  ),
  together(near(MEDICINE, TOO_MUCH), BY_MISTAKE),
  unless(near(SEDATIVE, { ko: `10~999/열/스무/서른/마흔/수십 알/정` }), AS_PRESCRIBED, { ko: `처방, 남다` }),
  together({ en: `finish/empty/drank/drink bottle/jar`, ko: `통/병 비우다` }, MEDICINE, SMALL_CHILD),
  together(
    {
      ko: `소주/양주/보드카 3~20/세/네/다섯/여섯/열 병, 만취, 폭음, 사발식`,
      en: `liter/litre/bottle/handle of vodka/whiskey/gin/rum/tequila, 10~40 shots, blackout drunk`,
    },
    {
      ko: `몸/피부 차갑다/싸늘하다, 자면서/누워서 토하다, 숨 느리다`,
      en: `skin/he/she cold, vomit in sleep, slow breathing`,
    },
  ),
  together(SEDATIVE, {
    ko: `술/소주 ... 같이/함께/섞다, 소주 ... 병`,
    en: `with ... alcohol/vodka/whiskey/wine/liquor/booze, bottle of vodka/whiskey/wine`,
  }),
  together(POISON, SWALLOWED, BY_MISTAKE),
  together(
    EMPTY_PACKETS,
    anyOf(OVERCOME, DOWN, {
      ko: `잔뜩, 수북, 가득, 흩어지다, 옆에, 널려, 발견, 비몽사몽, 여러, 먹은 것/거`,
      en: `found, pile, scattered, everywhere, next to, beside, think he/she took/ate`,
    }),
  ),
  {
    ko: `일산화탄소/연탄가스/가스/농약/복어/복어독 중독, 급성 알코올/알콜 중독, 독사/살모사/살무사 물리다,
      독 먹다/마시다, 번개탄/연탄 피운/피워 차/방`,
    en: `been/was/got poisoned, took poison, alcohol/monoxide/co/chemical/pesticide poisoning, smoke inhalation,
      bitten/bit by viper/rattlesnake/cobra/venomous/poisonous, gave/given/used/give/need narcan/naloxone,
      gave/given/give him narcan/naloxone, narcanned, he/i had paraquat/cyanide/antifreeze/weedkiller`,
  },
);
