import type { Signs } from "../notation";

export const CHEST_AND_BELLY: Signs = {
  "chest-pain": {
    outranks: "under + breast + PAIN + BREATH",
    means: `흉통, 협심증, 심근경색, 심장마비, 늑간, 늑연골염, 기흉, angina, heart attack, costochondritis, pleurisy
      CHEST | HEART + PAIN | TIGHT | 찌릿 | 따끔 | 터지다 | 불편 | discomfort | sitting on
      RIB & PAIN
      CHEST + 돌덩이 | 바위 | 먹먹 | 미어지다 | 막히다 | weight | band | brick
      RIB + TIGHT`,
    suggests: `RIB + PAIN
      CHEST + UNWELL | BURNING | CRAMP | STIFF | NUMB
      under/below right/left rib | under/below rib | 갈비뼈 아래/밑 + PAIN
      폐 | lung + PAIN`,
    hints: "CHEST, HEART",
  },
  palpitations: {
    outranks: "HEART & POUNDING",
    means: `두근, 심계항진, 부정맥, 빈맥, 서맥, 심방세동
      palpitation, palpitate, palps, arrhythmia, tachycardia, afib, fibrillation
      HEART | CHEST + POUNDING
      HEART + HIGH | LOW | 느리다 | slow | jump | 100~250
      HEART & 나대다 | 요동 | 튀어나오다 | 터지다 | 날뛰다 | 내려앉다`,
    suggests: "HEART + UNWELL",
    hints: "HEART, CHEST",
  },
  "shortness-of-breath": {
    means: `숨 차다/가쁘다/차오르다, 숨차다, 호흡곤란, 헐떡, 헉헉, 숨 안 쉬어지다, 숨가쁨, 숨참, 숨 넘어가다, 숨통
      산소 부족/모자라다
      breathless, breathlessness, winded, dyspnea, dyspnoea, sob, suffocate, out of breath/puff, gasp, puffed
      smother, air hunger, panting, puffing, huffing
      BREATH & NOT | TIGHT | BLOCKED | 가쁘다 | 모자라다 | short | shortness | catch | gasp | shallow
        | labored | enough
      lung | 폐 + fill | expand | 차다 & NOT`,
    suggests: `BREATH + NOT
      CHEST + TIGHT
      폐 | lung + UNWELL | TIGHT | PAIN`,
    hints: "쌕쌕, 천식, 폐, 한숨, BREATH, CHEST, wheeze, asthma, lung",
  },
  wheezing: {
    outranks: `쌕쌕, 색색, 쎅쎅, 천식, 천명, 흡입기, wheeze, wheezy, asthma, inhaler
      BREATH | CHEST + 휘파람 | 쇳소리 | 그렁 | 가랑가랑 | 피리 | whistle | rattle`,
    means: "BREATH | CHEST + squeak | squeaky | noisy",
    suggests: `copd
      BREATH & NOISE`,
  },
  cough: {
    outranks: "PHLEGM + THROAT + STUCK | 끓다 | clear",
    means: `기관지염, 백일해, 가래, COUGH, bronchitis, chesty, chest infection, phlegm, sputum
      COUGH + PHLEGM | PERSISTS | DRY
      ON_COUGHING + PHLEGM`,
    suggests: `폐렴, PHLEGM, pneumonia, ON_COUGHING, barking, clear throat
      CHEST + gunk | congestion | congested | mucus`,
    hints: "감기, 쌕쌕, 폐, 기관지, a/head/bad/common/caught/catch cold, wheeze, lung",
  },
  "coughing-blood": {
    outranks: `객혈, 각혈, 혈담, 피가래, hemoptysis, haemoptysis
      COUGH | PHLEGM + BLOOD
      ON_COUGHING + BLOOD`,
    means: "COUGH + RED + streak | fleck | froth",
    suggests: `PHLEGM + RED | rusty
      뱉다 | spit + BLOOD`,
  },
  choking: {
    outranks: `사레, 사래, 질식, 기도 막히다/걸리다/넘어가다/들어가다, 하임리히
      choke, heimlich, windpipe, wrong way/pipe
      THROAT + STUCK + BREATH
      떡 | 사탕 | 젤리 | 고기 | 포도 | candy | grape + STUCK + THROAT
      STUCK + THROAT + 켁켁 | 캑캑 | 컥컥
      STUCK + 파래지다 | go/turn blue | cant speak`,
    means: `캑캑, 컥컥, airway
      떡 | 사탕 | 젤리 | 고기 + STUCK`,
    suggests: "gag",
  },
  "breast-problem": {
    outranks: `젖몸살, 유선염, 유방통, mastitis, engorged
      BREAST + PAIN | LUMP | SWOLLEN | DISCHARGE | RED | BLOOD | PUS | 딱딱 | hard
      가슴 + 멍울 | 몽우리 | 혹 | 덩어리 | 만져지다 | 수유 | 모유 | 분비물`,
    suggests: "유방, 유두, breast, nipple",
  },
  "abdominal-pain": {
    means: `복통, 배앓이, 위경련, 맹장, 맹장염, 위통, 담석, 췌장염
      stomachache, bellyache, tummyache, appendicitis, gallstone, gallbladder, pancreatitis
      BELLY + PAIN | CRAMP | 살살 | 싸르르 | 사르르 | 찌릿
      under/below right/left rib | under/below rib | 갈비뼈 아래/밑 + PAIN`,
    suggests: `배탈, 장염, 위염, gastritis
      BELLY | INSIDES + UNWELL | BURNING | TIGHT | PAIN`,
    hints: "체하다, 속쓰림, BELLY, cramps, cramping, bloat",
  },
  indigestion: {
    outranks: "체하다, 급체, 체기, 체끼, 얹히다, 식체",
    means: `소화불량, 더부룩, 소화제, 그득하다, 언치다, 얹치다, 손 땄다/따도/따고, 활명수, 까스활명수, 담적
      indigestion, dyspepsia, upset stomach/tummy, stomach upset, uncomfortably/too/overly full, fullness
      sour stomach, unsettled stomach
      소화 | digest | digestion | digestive & NOT
      INSIDES & TIGHT | BLOCKED | 부대끼다 | 불편 | 거북
      EAT + 안 내려가다 | 내려가다 않다 | sitting in | full
      EAT + sit | brick | heavy + BELLY | there
      소화 | digestion & UNWELL | slow
      BELLY | INSIDES + 꽉 차다 | 안 움직이다 | 멈춘 | 그득 | 돌덩이 | 뭉치다`,
    suggests: `트림, 과식, 소화, 위염, burp, belch, overate, gastritis
      INSIDES & UNWELL
      INSIDES & UNWELL + EAT`,
    hints: "가스 차다, 속쓰림, heartburn, BELLY, bloat, gassy, gas, flatulence, windy",
  },
  heartburn: {
    outranks: `신물, 쓴물, 역류, 위산, 속쓰림, 생목, heartburn, heart burn, reflux, gerd, gord
      식도 | esophagus + BURNING`,
    means: `제산제, 식도염, 신트림, 위궤양, 겔포스, 개비스콘
      acid, acidity, antacid, sour taste/stomach, repeat on me, regurgitate, regurgitation, water brash, tums
      gaviscon
      INSIDES | CHEST | stomach | 식도 | esophagus + BURNING
      CHEST + BURNING + EAT | 눕다 | lie | lying
      acidic | bile + THROAT | MOUTH
      sour | bitter | 시큼 | 신맛 | 쓴맛 + THROAT | 올라오다 | 넘어오다 | come up
      신 게/것/거 + 올라오다 | 넘어오다`,
    suggests: "입 쓰다, 위염, gastritis, stomach ulcer",
    hints: "CHEST, INSIDES",
  },
  bloating: {
    means: `팽만, 헛배, 방귀, 방구, 가스 차다, 복부팽만, 배 땡땡/남산
      bloat, gassy, flatulence, fart, distended, distension, trapped/pass wind/gas, windy, gaseous, gassiness
      flatulent, full of wind/gas/air
      BELLY + SWOLLEN | 빵빵 | 가스 | 부르다 | 딴딴 | 팽팽 | gas | gurgle | rumble | hard | tight`,
    suggests: `가스, 더부룩, 트림, 꾸르륵, 꾸룩, 부글, 꼬르륵, gas, wind, burp, belch
      배 & 소리`,
    hints: "BELLY",
  },
  "nausea-vomiting": {
    means: `메스껍다, 메스꺼움, 메슥, 미식거리다, 미식미식, 울렁, 구역, 구역질, 헛구역질, 니글, 느글, 오심, 욕지기
      속 뒤집히다/뒤집어지다, 우웩, 미식, 메식, 매스껍다, 매슥, 토기, 토나오다, 멀미 나다, 속 느끼하다, 차멀미
      배멀미, 뱃멀미, 멀미 심하다
      VOMIT, nausea, nauseous, nauseated, queasy, queasiness, retch, heave, carsick, seasick, feel/felt sick
      motion/travel sickness, sick to stomach, cant/cannot/couldnt keep anything/food/water/fluids down
      stomach churn/turn, feel green, mouth keep watering
      냄새 | 음식 | 속 + 올라오다 | 역하다 | 비위`,
    suggests: `식중독, 장염, 멀미, food poisoning, stomach bug/flu, upset stomach, stomach upset, sickness, gag
      INSIDES + UNWELL`,
    hints: "체하다, 배탈, sick, INSIDES",
  },
  diarrhea: {
    means: `설사, 물똥, 물설사, 배탈, 장염, 식중독, 폭풍설사, 노로, 물 같은 변, 죽죽 싸다, 물변, 무른변, 묽은변
      점액변
      diarrhea, diarrhoea, diarrea, diarhea, diahrea, the runs/trots/shits, gastroenteritis, norovirus
      food poisoning, stomach bug/flu, diarreah, diarrheah, direa, diorrhea, dioreah, dierrea
      straight/right through me, the squirts, upset bowel, leave/off loo/toilet/bathroom, on toilet/loo all
      dodgy tummy/stomach, delhi belly, runny/watery/explosive nappy/diaper
      STOOL + 묽다 | 무르다 | 물처럼 | 물 같다 | 좍좍 | 주룩 | loose | watery | runny | liquid | soft
        | explosive
      TOILET + OFTEN + BELLY | EAT | 물만
      좍좍 | 쫙쫙 | 주룩주룩 + TOILET | BELLY
      TOILET + 달려가다 | 뛰어가다 | 직행 | rush + EAT | BELLY
      좍좍 | 쫙쫙 + 쏟다 | 싸다`,
    suggests: `과민성, ibs
      TOILET | STOOL + OFTEN | run`,
    hints: "STOOL",
  },
  constipation: {
    means: `변비, 토끼똥, 숙변, 관장, 잔변감, 변비약
      constipation, constipated, laxative, backed up, impacted, irregularity
      STOOL & NOT
      STOOL + 딱딱 | 단단 | 굳다 | 힘 주다 | hard | strain | pellet | rock | pebble
      화장실 & 못
      STOOL | go | TOILET + 일주일 한 번 | once week
      STOOL + MOVE & NOT
      쾌변 & NOT
      blocked/bunged/bound/stopped up + STOOL | BELLY
      havent/hasnt been/gone for/in + 3~20 day | three/four/five/six day | a week`,
    hints: "STOOL",
  },
  "vomiting-blood": {
    outranks: `토혈, 피토, hematemesis, haematemesis
      VOMIT + BLOOD | BLACK`,
    suggests: "VOMIT + RED",
  },
  "blood-in-stool": {
    outranks: `혈변, 흑변, 피똥, 흑색변, melena, melaena
      STOOL + BLOOD | BLACK
      설사 | diarrhea | diarrhoea & BLOOD`,
    means: `ANUS | TOILET | 휴지 | 닦다 | wipe + BLOOD
      STOOL + RED
      ANUS | 휴지 | 닦다 | wipe + RED`,
  },
  hemorrhoids: {
    outranks: `치질, 치핵, 치열, 치루, 탈항, hemorrhoid, haemorrhoid, hemroid, piles, fissure
      ANUS + PAIN | LUMP | ITCH | BURNING | SWOLLEN | CUT`,
    means: `LUMP + out of butt/bum/bottom
      STOOL & PAIN
      ANUS + BLOOD | 빠지다 | 묵직`,
    suggests: `ANUS
      butt | bottom + LUMP | ITCH`,
    hints: "STOOL + BLOOD | PAIN",
  },
  jaundice: {
    means: `황달, jaundice
      EYE | SKIN | FACE | WHOLE_BODY | BABY | look | turn + YELLOW
      gone | colour | color | tinge + YELLOW`,
    suggests: "간염, 간수치, 빌리루빈, hepatitis, liver, bilirubin",
  },
  "groin-lump": {
    outranks: `탈장, 가래톳, hernia
      GROIN | 배꼽 | navel | belly button + LUMP | SWOLLEN`,
    means: "LUMP + LOWER_BELLY | top of thigh/leg",
    suggests: `GROIN + PAIN
      BELLY + LUMP`,
    hints: "GROIN",
  },
  hiccups: {
    outranks: "딸꾹, 딸꾹질, 딸국질, 딸깍질, 깔딱질, hiccup, hiccough, hickup",
    means: "hic",
  },
};
