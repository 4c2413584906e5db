/** What the body does, and what comes out of it. */
export const FUNCTIONS = {
  BREATH: `숨, 호흡, 숨쉬다, 숨 쉬다, 숨소리, 들이쉬다, 내쉬다, 심호흡
    breath, breathe, air, inhale, exhale, deep breath`,
  SLEEP: `잠, 밤잠, 수면, 숙면, 잠들다, 잠자다, 한숨도, 자다가, 자고, 자는, 자면, 자도, 자요, 자서, 자겠, 잡니다
    잤다, 잘 때/수, 자려고
    sleep, slept, asleep, fall/fell/stay asleep, drop/drift off`,
  NIGHT: "밤, 밤새, 밤마다, 밤중, 새벽, 야간, night, nighttime, overnight, nocturnal",
  WAKE: "깨요, 깨서, 깨고, 깨는, 깹니다, 깼다, 깨면, 깨네, 깨어나다, 깨우다, wake, woke, awake, rouse",
  EAT: "먹다, 밥, 식사, 음식, 식후, 끼니, 드시다, 과식, 야식, eat, ate, eaten, food, meal, dinner, lunch, breakfast",
  FEED: "수유, 모유, 분유, 젖, 젖병, 이유식, 우유, 빨지, feed, fed, bottle, formula, milk, nurse, latch, breastfeed",
  SWALLOW: "삼키다, 삼킴, 넘기다, 넘어가다, 목넘김, 꿀꺽, 연하, 삼켜지다, swallow, gulp, ingest",
  CHEW: "씹다, chew, bite down",
  SEE: `보이다, 안 보이다, 시야, 시력, 눈앞, 앞이, 글씨, 글자, 사물, 초점, 안경
    see, saw, seen, vision, sight, eyesight, visual, read`,
  HEAR: "들리다, 청력, 듣다, 알아듣다, hear, heard",
  SPEAK: "말, 말씀, 발음, 말투, 말하다, 단어, 언어, speak, speech, talk, word, sentence",
  VOICE: "목소리, 음성, 성대, voice",
  MOVE: `움직이다, 움직임, 꼼짝, 들어올리다, 올리다, 올라가다, 들지, 구부리다, 굽히다, 펴지, 돌리다, 숙이다, 젖히다
    펴기, 펴요, 펴겠, 펼
    move, movement, lift, raise, bend, straighten, turn, reach`,
  WALK: "걷다, 걸음, 딛다, 디디다, 일어서다, walk, stand, bear/put weight",
  REMEMBER: "기억, 기억력, remember, memory, recall",
  FEELING: "감각, 느낌이, sensation, feeling in",
  URINE: `소변, 오줌, 소피, 배뇨, 쉬야, 쉬 를/할, 방광
    urine, urinate, urination, urinary, pee, peed, peeing, wee, weeing, piss, pass water, bladder`,
  STOOL: `대변, 변, 똥, 응가, 배변, 큰일 보다, 볼일, 변기, 뒤 닦다, 큰일을, 뒤를, 큰 거 보다, 물변, 무른변
    stool, poop, poo, pooing, bowel, bowel movement, bm, feces, faeces, shit, crap, number two`,
  TOILET: "화장실, toilet, bathroom, loo, restroom",
  BLOOD: `피, 핏물, 핏덩이, 핏덩어리, 핏빛, 피나다, 피떡, 출혈, 선혈, 혈흔, 지혈, 혈이, 피범벅
    blood, bloody, bleed, bled, hemorrhage, haemorrhage`,
  PUS: "고름, 농, 진물, 곪다, 화농, pus, ooze, weeping, fester",
  DISCHARGE: `분비물, 액체, 물 나오다/흐르다, 냄새, 악취
    discharge, fluid, leak, drain, drainage, drip, smelly, smell, odor, odour, gunk, liquid, stuff coming, seep
    secretion, gunky, goo, gooey, goop`,
  PHLEGM: "가래, 객담, phlegm, sputum, mucus, mucous, flem",
  COUGH: "기침, 기침하다, 잔기침, 헛기침, 콜록, 쿨럭, 켁켁, 컹컹, 지침이, cough, caugh, coff, hacking, hack up",
  /** A cough or sneeze that only sets off the real complaint. */
  ON_COUGHING: `기침/재채기 할 때, 기침/재채기 하면/하다가/해도
    when/whenever/if i/he/she cough/sneeze/laugh, when i laugh/cough or sneeze/cough`,
  VOMIT: `구토, 토, 토하다, 토악질, 게우다, 게워내다, 오바이트, 토사물, 분수토, 다 올리다, 넘어올 것/거
    올라올 것/거, 오바이트 쏠리다, 토 쏠리다, 게욱질
    vomit, throw/threw/thrown up, puke, barf, hurl, spew, emesis, being/been sick, bring/brought up, spit up
    going to be sick, upchuck, chunder, chuck up, lose/lost lunch, vom, yak, my/his/her sick, head in toilet
    hugging toilet`,
  SWEAT: "땀, 식은땀, 진땀, 발한, sweat, sweaty, cold sweat, perspire, perspiration, clammy",
  PERIOD: `생리, 월경, 달거리, 멘스, 그날이라, 그날만, 마법
    period, menstrual, menstruation, menstruate, menses, cycle, time of month, on the rag, monthlies, aunt flo`,
  PERIOD_ENDED: `생리 끝나다, 생리 지난주/저번주/어제/이미/며칠전/얼마전 끝나다
    period ended/finished, between period`,
  SEX: "성관계, 관계, 섹스, 잠자리, 성교, sex, intercourse, hookup",
  WEIGHT: "체중, 몸무게, 살, 킬로, 키로, weight, kg, kilo, lb, lbs, pounds",
  BLOOD_PRESSURE: "혈압, 수축기, blood pressure, bp, systolic",
  BLOOD_SUGAR: "혈당, 당, 당수치, 당뇨, blood sugar/glucose, sugar, glucose, diabetes, diabetic",
};
