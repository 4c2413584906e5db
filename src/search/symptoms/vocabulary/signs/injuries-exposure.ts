import type { Signs } from "../notation";

export const INJURIES_AND_EXPOSURE: Signs = {
  cut: {
    outranks: `CUT + BLADE
      knife slip + LIMB`,
    means: `베였, 베인, 베었, 열상, 꿰매야, 상처 벌어지다, gash, laceration, need stitches, open wound
      CUT + LIMB | FACE | HEAD | LIP | JAW | SKIN | BLOOD | 깊다 | deep | chin | eyebrow
      BLADE + BLOOD | INJURED | 비었어
      cut myself/himself/herself + BLADE | cooking | shaving | accidentally | deep | chopping`,
    suggests: `상처, CUT, wound, cut myself/himself/herself
      BLADE + LIMB`,
    hints: "BLOOD, WOUND",
  },
  scrape: {
    outranks: `까지고, 까졌, 까져, 까진, 까짐, 쓸리다, 찰과상, 긁히다, 생채기, 갈렸
      scrape, graze, skinned, abrasion, road rash, carpet/rug/friction burn, scuff, gravel rash
      껍질 | 살갗 | 피부 + 벗겨지다 + FELL`,
    means: `scratched, skin off, lost skin
      SKIN + 벗겨지다`,
    hints: "WOUND, FELL, scratch",
  },
  "puncture-or-splinter": {
    outranks: `splinter, puncture, sliver
      SPIKE | 유리 | glass + PIERCED
      SPIKE | 유리 | glass + STUCK + LIMB
      SPIKE + went through/into`,
    means: `찔리다
      thorn | fishhook | 가시 + LIMB`,
    hints: "파상풍, tetanus, SPIKE",
  },
  "heavy-bleeding": {
    outranks: "CUT | WOUND + BLOOD & PERSISTS | 철철 | 콸콸 | 솟다 | 뿜다 | gush | spurt | pour",
    means: `과다출혈, 대량 출혈, heavy/excessive/severe bleeding
      BLOOD & PERSISTS | 철철 | 콸콸 | 솟다 | 뿜다 | 쏟아지다 | 많이 | 너무 많이 | 심하다 | 계속 | gush
        | spurt | pour | heavily | badly | profusely | lot | a lot | everywhere | soak
      지혈 & NOT`,
    suggests: "출혈, 피나다, bleed, hemorrhage",
    hints: "BLOOD",
  },
  bruise: {
    outranks: "멍, 멍들다, 피멍, 타박상, 혈종, bruise, contusion, hematoma, black and blue",
    means: "STRUCK + 퍼렇다 | 시퍼렇다 | 보라색 | purple | blue",
    suggests: `시퍼렇다, 퍼렇다, 보라색, purple
      LIMB | HIP + STRUCK`,
  },
  burn: {
    outranks: `화상, 데였, 데여, 데인, 데임, 데이고, 데었, 데어서, 뎄다, 디었, 덴 데/곳/자리/부위, scald
      HOT_THING + BLISTER | 쏟다 | 엎다 | 닿다 | 튀다 | 만지다 | 잡다 | 짚다 | burn | burnt | spill | spilt
        | splash | touch | grab
      burned | burnt & LIMB | MOUTH | myself`,
    means: `a burn, degree/chemical burn
      HOT_THING + LIMB + caught | catch | brushed | against`,
    suggests: `burned, burnt, burns
      HOT_THING + LIMB`,
  },
  "ankle-sprain": {
    outranks: `ANKLE | FOOT + TWISTED | 돌아가다 | turned
      ANKLE + SWOLLEN | PAIN + FELL | 착지 | landed`,
    means: `접질리다, 접지르다, 겹질리다, 염좌, sprain
      ANKLE + INJURED`,
    suggests: `삐었, 삐끗, 삔, 인대, ligament
      ANKLE + SWOLLEN | FELL`,
    hints: "ANKLE",
  },
  "suspected-fracture": {
    outranks: `골절, 탈구, 탈골, fracture, dislocate
      LIMB | BONE | RIB | HIP | NOSE | SHOULDER + 부러지다 | 뿌러지다 | 금 가다 | broke | broken | break
      LIMB | BONE + 휘다 | 휘어 | 변형 | deformed | bent | angle | out of place/socket
      금 가다 + SWOLLEN + STRUCK | FELL
      LIMB + funny/wrong/odd/weird shape/angle | wrong way | crooked`,
    means: `부러지다, 금 가다, 뿌라지다, 부라지다, 뿌러지다
      SHOULDER | ARM & 빠졌 | 빠진 | 빠져
      BONE + BROKEN | stick/poke out
      BONE + LUMP + FELL | STRUCK | INJURED | BLOOD
      FELL + LIMB + SWOLLEN | snap | crack
      FELL + MOVE | WALK & NOT`,
    suggests: `FELL | INJURED + LIMB | HIP | RIB
      STRUCK + LIMB | RIB | NOSE + PAIN | SWOLLEN`,
  },
  "crushed-or-severed-finger": {
    outranks: `FINGER_OR_TOE + CRUSHED
      FINGER_OR_TOE + CUT + off
      NAIL + 빠지다 | 들리다 | rip/torn/tore/came off
      FINGER_OR_TOE + off + BLADE`,
    suggests: "FINGER_OR_TOE + STRUCK | INJURED | 떨어뜨리다 | dropped | stub",
  },
  "head-injury": {
    outranks: `뇌진탕, concussion, concussed
      HEAD + STRUCK | INJURED
      HEAD + STRUCK + FELL
      FELL + 머리부터 | on/onto head | head first
      FELL + HEAD + BLOOD | CUT | 혹 | 멍 | bump | lump
      HEAD & crack | split open`,
    means: `knocked out, goose egg
      HEAD + FELL | CUT | BLOOD | 혹 | bump`,
  },
  "neck-or-back-injury": {
    outranks: `편타, whiplash
      NECK | BACK + INJURED | STRUCK | FELL | 꺾이다
      NECK | BACK + INJURED | STRUCK + FELL
      FELL + NECK | BACK + PAIN`,
    means: "NECK | BACK + BROKEN | 다이빙 | 교통사고 | 사고 | dive | dove | accident | crash | tackle",
  },
  "chest-or-belly-injury": {
    outranks: "CHEST | RIB | BELLY | FLANK + STRUCK | INJURED | 찔리다 | stabbed",
    means: `CHEST | RIB | BELLY | FLANK + FELL | 핸들 | handlebar | steering
      RIB + BROKEN`,
  },
  fall: {
    outranks: "ELDER + FELL",
    means: `FELL
      FELL + 계단 | 사다리 | 화장실 | 욕실 | 빙판 | 못 일어나다 | stairs | ladder | shower | ice | roof
        | cant get up
      사다리 + 떨어지다
      ELDER + on floor/ground`,
  },
  "traffic-accident": {
    outranks: `교통사고, 접촉사고, 추돌, 뺑소니, rear ended, fender bender, run/ran over, collision
      VEHICLE + 사고 | 치이다 | 치였 | 받히다 | 박다 | 들이받다 | 충돌 | 부딪히다 | 전복 | accident | crash
        | wreck | hit | knock`,
    means: "t boned, into back of me/us, pile up, sideswipe, head on crash, totaled",
    suggests: `사고, accident, airbag
      VEHICLE + FELL`,
  },
  "animal-bite": {
    outranks: `광견병, 공수병, 개물림, rabies, human bite
      ANIMAL + BITTEN | 긁히다 | scratch | scratched | claw | attack`,
    means: "ANIMAL + teeth | snapped at | went for + LIMB",
    suggests: "물리다, bitten, bite",
  },
  "insect-bite": {
    outranks: "INSECT + BITTEN | STUNG",
    means: `eaten alive
      something | 뭐 | 뭔가 & BITTEN
      bites + ITCH`,
    suggests: `물리다, bitten, bite
      BITTEN + ITCH | SWOLLEN`,
    hints: "INSECT",
  },
  "bee-sting": {
    outranks: `말벌, 땅벌, 꿀벌, 벌침, 벌쏘임, wasp, hornet, yellow jacket
      벌 | bee + STUNG | BITTEN`,
    suggests: "쏘이다, stung, stinger, bee",
  },
  "tick-bite": {
    outranks: `진드기, 쯔쯔가무시, tick, lyme
      진드기 | tick + BITTEN | STUCK`,
  },
  "snake-bite": {
    outranks: `뱀, 독사, 살모사, 살무사, snake, snakebite, viper, adder, rattlesnake
      뱀 | 독사 | snake + BITTEN`,
  },
  "jellyfish-sting": {
    outranks: `해파리, 성게, 쏠종개, jellyfish, jelly fish, stingray, urchin, man o/of war
      WATER | 바닷가 | 해수욕 | beach + STUNG`,
  },
  poisoning: {
    outranks: `음독, 독극물
      CHEMICAL + TOOK`,
    means: `중독, poison, toxic
      버섯 | 담배 | mushroom | berries | cigarette & 먹다 | ate
      CHILD | got into/under + CHEMICAL`,
    hints: "CHEMICAL",
  },
  "medicine-overdose": {
    outranks: `과다복용, overdose, od
      MEDICINE + TOO_MANY + TOOK
      MEDICINE & TOO_MANY`,
    means: `took | swallowed & 6~200 & MEDICINE
      CHILD + 어른 | ELDER | got into + MEDICINE
      MEDICINE + 잘못 | 실수로 | wrong | accidentally
      TOOK + MEDICINE + tomorrow | by mistake | more than`,
  },
  "alcohol-poisoning": {
    outranks: `알코올/알콜 중독, alcohol poisoning
      ALCOHOL + 의식 | 인사불성 | 정신 못 차리다 | 정신/의식 잃다 | 깨우다 | 쓰러지다 | 못 가누다
        | unconscious | unresponsive | pass out | wont/not/cant wake
      ALCOHOL + 의식 | 반응 | conscious | respond | responsive & NOT
      ALCOHOL + VOMIT + SLEEP | BREATH`,
    means: "만취, 인사불성, 고주망태, 꽐라, drunk, wasted, intoxicated",
    suggests: "ALCOHOL + VOMIT | TOO_MANY",
    hints: "ALCOHOL",
  },
  "swallowed-object": {
    outranks: `OBJECT | SPIKE + SWALLOW
      OBJECT & 먹다 | ate | eaten`,
    means: "OBJECT + MOUTH + 없어지다 | 사라지다 | gone | missing | is gone",
    suggests: "삼켰, swallowed",
  },
  "smoke-or-gas": {
    outranks: `일산화탄소, 연탄, 번개탄, monoxide, fumes, co alarm/detector
      연기 | 가스 | 매연 | 유독가스 | smoke | gas | fume + 마시다 | 들이마시다 | 맡다 | 흡입 | 새다 | 누출
        | 중독 | 냄새 | inhale | inhalation | breathe | leak | smell
      난로 | 보일러 | 숯 | 히터 | heater | boiler | charcoal | generator + 두통 | 어지럽다 | headache | dizzy
      락스 | 세정제 | 살충제 | 페인트 | bleach | ammonia + COUGH | BREATH`,
    means: `화재, 불 나다, house/kitchen fire
      CHEMICAL + 냄새 | 맡다 | 섞다 | mix | inhale
      난로 | 보일러 | 숯 | heater | boiler | charcoal + 두통 | 어지럽다 | headache | dizzy`,
  },
  "heat-exhaustion": {
    outranks: `열사병, 일사병, 온열질환, 열탈진, 더위 먹다, heatstroke, sunstroke, heat/sun stroke/exhaustion, overheat
      HOT_WEATHER + HEAD | VOMIT | WEAK | CRAMP | 어지럽다 | 어질 | 쓰러지다 | 메스껍다 | 울렁 | 두통 | 탈진
        | dizzy | faint | collapse | nauseous | sick | headache | confused | lightheaded`,
    means: "stopped sweating",
    hints: "HOT_WEATHER",
  },
  "cold-injury": {
    outranks: `동상, 동창, 저체온, frostbite, frostbitten, frostnip, hypothermia, hypothermic, chilblain
      COLD_WEATHER + NUMB | 하얗다 | 얼다 | 파랗다 | white | blue | waxy`,
    means: `COLD_WEATHER + 오래 | hours + SHAKE | shiver
      체온 | temperature & 낮다 | low
      LIMB | EAR & 얼어 | 얼었 | 언
      COLD_WEATHER + all night | hours | 밤새 + 졸리다 | drowsy | confused | sleepy`,
    suggests: "LIMB + 얼다 | 차갑다 | frozen | cold | freezing",
  },
  "electric-shock": {
    outranks: `감전, 벼락, 낙뢰, electrocute, electrocution, lightning, electric/electrical shock/burn
      콘센트 | 전선 | 플러그 | 멀티탭 | 누전 | outlet | socket | wire | plug | cord + NUMB | 찌릿 | 전기
        | 전기 오다/통하다/흐르다 | 젓가락 | shock | zap | jolt`,
    suggests: "전기, shocked",
  },
  drowning: {
    outranks: `익사, 익수, 물 빠지다, drown
      WATER + 빠지다 | 건지다 | 물 먹다/마시다/들이켜다 | went under | underwater | pulled
        | swallow/inhale water | swallow/inhale lot of water | face down`,
  },
};
