import type { Signs } from "../notation";

export const WHOLE_BODY: Signs = {
  fever: {
    means: `열, 발열, 고열, 미열, 열나다, 신열, 불덩이, 37.5~42 도
      fever, feverish, febrile, pyrexia, temperature, temp, burning up, 38~42/100~106 degree/c/f
      feel/felt hot/warm, hot to touch
      체온 + HIGH
      WHOLE_BODY | HEAD + 펄펄 | 절절 끓다
      HOT + 37.5~42 | 100~106`,
    suggests: `체온, 해열제, 열감, thermometer, hot flash/flush
      WHOLE_BODY | HEAD + HOT`,
    hints: "오한, 몸살, 감기, 독감, chills, flu",
  },
  chills: {
    outranks: `이 딱딱/덜덜 부딪히다
      춥다 | 추워서 | cold | freezing + SHAKE`,
    means: `오한, 으슬, 오슬, 으실, 한기, 오들오들, 추위 타다, 닭살 돋다, 몸 시리다, 뼛속 시리다, 냉기
      chills, shiver, shivery, rigor, teeth chatter, hot and cold, cant/cannot get warm
      feel/felt/am/always/so cold/chilly/freezing, cold to bone, cold intolerance, goose bump
      cant/cannot warm up
      춥다 + SHAKE
      WHOLE_BODY + 춥다 | 추운 | cold | freezing
      cold | freezing + SHAKE`,
    suggests: `춥다, 추위, 소름, 수족냉증, chill, chilly, freezing, goosebumps
      HAND | FOOT + 차갑다 | 차요 | 차고 | cold`,
    hints: "열, cold, fever",
  },
  "common-cold": {
    outranks: "감기 기운",
    means: `감기, 독감, 코감기, 몸살감기, 감기몸살, 고뿔, 코로나, 인플루엔자, 냉방병
      flu, influenza, covid, corona, a/head/bad/common/caught/catch cold, sniffles, come/came down with
      under weather, stinking/nasty/terrible/horrible/slight/heavy/chest/summer/rotten/awful/this cold
      have/has/with cold, man flu, lurgy
      콧물 | 재채기 | 코막힘 | runny | sneeze | stuffy + COUGH | 열 | fever + THROAT
      콧물 | COUGH | runny + 으슬 | 몸살 | 오한 | chills | achy
      bug | virus + going round/around | picked up | caught`,
    suggests: `목감기, flu like
      콧물 | 재채기 | runny | sneeze + COUGH | THROAT | 열 | fever`,
    hints: "콧물, 몸살, 감기약, 으슬, 오한, 열, 재채기, COUGH, runny, sneeze, cold, THROAT, NOSE, fever",
  },
  "body-aches": {
    outranks: "팔다리 | 사지 & PAIN",
    means: `몸살, 근육통, 전신통, 알 배기다, 두들겨 맞은, 찌뿌둥, 찌뿌드드, 안 아픈 데/곳 없다
      myalgia, bodyache, fibromyalgia, hit by truck, truck hit, run over by truck
      like hit/run by/over bus/truck/train
      WHOLE_BODY | MUSCLE + PAIN | STIFF
      MUSCLE + scream | burn
      flu like + PAIN
      PAIN + top to bottom/toe | head to foot`,
    suggests: `욱신욱신, 쑤시다, achy, achey, achiness, aches, soreness, stiffness
      BONE + PAIN
      MUSCLE + UNWELL | BURNING | WEAK | TIGHT | TWISTED
      muscle | 근육 + INFLAMED | fatigue | tired | damage | tension`,
    hints: "flu, WHOLE_BODY, MUSCLE",
  },
  fatigue: {
    means: `피곤, 피로, 나른, 노곤, 지치다, 녹초, 기진맥진, 탈진, 쇠약, 파김치, 천근만근
      기운/기력/맥아리/매가리/체력 없다/빠지다/떨어지다/달리다/딸리다/저하, 축 처지다/늘어지다, 졸리다, 졸음
      잠 쏟아지다, 눕고만, 방전, 몸 무겁다, 기 허하다, 허약, 골골, 비실, 잠만, 늘어지다, 처져요, 쳐져요
      맥 못 추다, 물먹은 솜, 기 빨리다, 진 빠지다, 고단, 힘 부치다/달리다/딸리다
      tired, tiredness, fatigue, exhausted, exhaustion, lethargic, lethargy, drained, sluggish, knackered
      shattered, weary, listless, malaise, worn/wiped/burnt/burned out, feel/am/so/bit run down, rundown
      sleepy, sleepiness, drowsy, drowsiness, groggy, grogginess, sleep day/much, no get up, no strength
      running on empty, nod/doze off, could sleep, exhausting, tiring, pooped, zonked, whacked, lassitude
      feel/so/am wiped, no pep, somnolence, tire easily, could fall asleep, keep falling asleep
      cant/cannot keep eyes open, cant/cannot stay awake, in the tank
      energy | stamina | 기운 | 기력 & NOT | LOW | zero
      WHOLE_BODY | MUSCLE + WEAK | 무겁다 | 처지다
      get out of bed & NOT`,
    suggests: `무기력, WEAK, zombie, sedated, sedation, wiped
      움직이다 | 일어나다 | WHOLE_BODY & 힘들다`,
    hints: "몸살, WHOLE_BODY",
  },
  "loss-of-appetite": {
    means: `입맛, 밥맛, 식욕, 식욕부진, 먹기 싫다, 밥 안 넘어가다, 안 땡기다/당기다, 입 짧다/깔깔, 식음 전폐
      음식 거부, 먹는 양 줄다, 식사량 줄다
      appetite, anorexia, off food, force myself to eat, pick at food, food aversion, nothing taste/sound good
      eating less, cant face food/eating
      입맛 | 밥맛 | 식욕 | 밥 생각 | appetite | hungry | hunger & NOT
      먹고 싶다 | want/desire to eat | feel like eating | interest in food/eating & NOT
      EAT + plate | no interest | doesnt appeal`,
    suggests: "EAT & NOT",
  },
  "weight-loss": {
    means: `야위다, 수척, 홀쭉, 핼쑥, 헐렁, 말라가다, 뼈만 남다, 저체중
      weightloss, wasting away, getting thinner/skinny, clothes loose/baggy, skin and bone, underweight
      WEIGHT + 빠지다 | 줄다 | 줄어들다 | 감소 | lose | lost | loss | loosing | drop | shed
      clothes | pants | trousers | 바지 + 커지다 | hang off | loose | too big
      down | drop | lost & size | stone | notch
      belt/dress size + down | drop`,
    hints: "체중, 몸무게, weight",
  },
  dehydration: {
    outranks: "havent/hasnt/not/barely/cant drink + URINE | DRY | day",
    means: `탈수, 갈증, 목마르다, 목 마르다/타다, 조갈, 구강건조, 침 마르다
      dehydrated, dehydration, thirst, thirsty, cottonmouth, cotton mouth, sunken, xerostomia
      MOUTH | LIP + DRY`,
    suggests: "URINE + LESS | 진하다 | dark",
  },
  "night-sweats": {
    outranks: "SWEAT + NIGHT | SLEEP | WAKE | 이불 | 베개 | 잠옷 | sheets | pajamas",
    means: `nightsweats
      WAKE | sheets + drenched | soaked`,
    suggests: "도한, 다한증, 땀범벅, SWEAT, hot flash/flush, drenching",
  },
  "swollen-glands": {
    outranks: `NECK | ARMPIT & LUMP
      NECK + 옆 | side + LUMP
      임파선 | 림프절 | lymph | gland + SWOLLEN`,
    means: `임파선, 림프, 림프절, 임파절, 볼거리, 침샘, gland, lymph, node, mumps
      ARMPIT | NECK + LUMP
      ARMPIT | neck | gland | 임파선 | 림프절 | node + SWOLLEN`,
    suggests: `GROIN | JAW + LUMP
      ARMPIT + PAIN`,
    hints: "NECK, ARMPIT, LUMP",
  },
  "general-swelling": {
    means: `water/fluid retention, retain water/fluid
      WHOLE_BODY | FACE | 손발 + SWOLLEN
      retain | holding + water | fluid
      ring | rings + wont come off | dont fit | too tight`,
    suggests: `부종, 붓기, edema, oedema, swelling
      HAND | LIP | EYE + SWOLLEN`,
    hints: "SWOLLEN, weight gain",
  },
  "high-blood-pressure": {
    outranks: "BLOOD_PRESSURE + HIGH | 140~260",
    means: `고혈압, 140~260 over/에 80~160, hypertension, hypertensive, 140~260 80~140
      my pressure + HIGH | 140~260`,
    suggests: "BLOOD_PRESSURE",
    hints: "혈압약",
  },
  "high-blood-sugar": {
    outranks: "BLOOD_SUGAR + HIGH | 180~700",
    means: "고혈당, 케톤, 당화혈색소, hyperglycemia, hyperglycaemia, ketone, ketoacidosis, dka",
    suggests: `BLOOD_SUGAR
      갈증 | 목 마르다 | thirsty + URINE`,
  },
  "low-blood-sugar": {
    outranks: `저혈당, hypoglycemia, hypoglycaemia, hypoglycemic, hypo
      BLOOD_SUGAR + LOW | 20~70
      BLOOD_SUGAR | 인슐린 | insulin + SHAKE | SWEAT`,
    suggests: `인슐린, BLOOD_SUGAR, insulin
      굶다 | 공복 | 허기 | skipped | hungry + SHAKE | SWEAT`,
  },
  "allergic-reaction": {
    outranks: `땅콩 | 새우 | 갑각류 | 견과류 | 게장 | 꽃게 | 복숭아 | 메밀 | 호두 | 키위 | peanut | shrimp | prawn
        | shellfish | nut | seafood | crab | latex | sesame + SWOLLEN | ITCH | NUMB`,
    means: `알레르기, 알러지, 알레르지, 알러르기, 아나필락시스, 혈관부종
      allergy, allergic, anaphylaxis, anaphylactic, epipen, angioedema
      LIP | 혀 | tongue + SWOLLEN
      염색 | 화장품 | 파스 | dye | cream + SWOLLEN + ITCH | RED
      FACE | LIP + SWOLLEN + ITCH
      tongue | LIP | throat + thick | tingle | closing + EAT`,
    suggests: `reaction
      throat | FACE + SWOLLEN | closing`,
    hints: "두드러기, hives",
  },
  "medicine-side-effect": {
    outranks: `부작용, side effect, adverse
      MEDICINE + reaction | react
      MEDICINE & 때문 | 탓 | 땜에 | cause | blame`,
    means: `MEDICINE & 바꾸다 | 새로 | 먹고 나다/부터 | 먹은 뒤/후/다음 | 맞고 | new | start | switch | since
        | after take
      since | after + MEDICINE + take | start | went on | put on`,
    suggests: `withdrawal
      MEDICINE & 먹고 | 먹었더니 | 후 | after | from | make | made`,
    hints: "MEDICINE",
  },
  hangover: {
    outranks: `숙취, 술병, 술 안/덜 깨다, hangover, hungover, hung over
      ALCOHOL + HEAD | 두통 | 울렁 | 메스껍다 | INSIDES | VOMIT | headache | nauseous | sick | rough
        | awful + NIGHT | 어제 | 어젯밤 | 다음날 | 아침 | 전날 | yesterday | morning`,
    means: `drinks | drinking & last night
      ALCOHOL + last night | morning after`,
    suggests: `과음, 해장
      ALCOHOL + HEAD | INSIDES | VOMIT | 두통 | 울렁 | headache | nauseous | sick`,
    hints: "ALCOHOL",
  },
  "after-surgery-problem": {
    outranks: `SURGERY + PAIN | BLOOD | PUS | SWOLLEN | RED | INFLAMED | DISCHARGE | WOUND | 열 | 열나다 | 벌어지다
        | fever | open`,
    suggests: "SURGERY",
  },
};
