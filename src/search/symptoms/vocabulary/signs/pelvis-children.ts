import type { Signs } from "../notation";

export const PELVIS_AND_CHILDREN: Signs = {
  "painful-urination": {
    outranks: "URINE & PAIN | BURNING",
    means: `방광염, 요도염, 배뇨통, 오줌소태, 요로감염, uti, cystitis, dysuria, water infection
      URINE + PAIN | BURNING | INFLAMED
      URINE + glass | razor | fire`,
    suggests: "URINE + 탁하다 | 냄새 | 뿌옇다 | cloudy | smell",
    hints: "URINE",
  },
  "frequent-urination": {
    means: `빈뇨, 야간뇨, 요실금, 잔뇨, 절박뇨, 야뇨, 과민성 방광, incontinence, incontinent, nocturia
      wet myself/bed, bedwetting
      URINE + OFTEN | 마렵다 | 새다 | 지리다 | 찔끔 | 못 참다 | 참기 | urge | urgency | urgent | leak | hold
        | control | overactive | times
      TOILET + OFTEN + NIGHT | SLEEP
      URINE + 시원하다 | 개운하다 & NOT`,
    suggests: `TOILET + OFTEN
      URINE + NIGHT
      TOILET + 또 | 금방 | again`,
    hints: "URINE, 방광염, uti",
  },
  "blood-in-urine": {
    outranks: `혈뇨, 피오줌, hematuria, haematuria
      URINE + BLOOD
      URINE & RED | BLACK | 갈색 | brown
      URINE + clot
      URINE + BLOOD + 섞이다 | 묻다`,
    means: "URINE + RED | BLACK",
    hints: "URINE",
  },
  "cannot-urinate": {
    outranks: `요폐, urinary retention
      URINE & 안 나오다 | 못 | 나오다 않다 | cant | cannot | unable | havent
      URINE + nothing come | 한 방울도
      URINE + 마렵다 | urge | need | full + 안 나오다 | 나오다 않다 | 못 | cant | cannot | nothing`,
    means: `URINE & NOT | BLOCKED
      URINE + 줄기 | 가늘다 | stream | dribble | trickle | empty`,
    suggests: "전립선, 소변줄, prostate, catheter",
    hints: "URINE",
  },
  "flank-pain": {
    outranks: `요로결석, 결석, 신우신염, 신우염, kidney stone/infection, renal
      FLANK + PAIN + 열 | fever | URINE`,
    means: "FLANK + PAIN | STIFF | CRAMP | 찌릿",
    suggests: `허리 옆 + PAIN
      PAIN & left/right side`,
    hints: "FLANK",
  },
  "testicle-pain": {
    outranks: `고환염, 정계정맥류, torsion
      TESTICLE + PAIN | SWOLLEN | LUMP | STRUCK | TIGHT | 커지다 | bigger`,
    suggests: "고환, 음낭, 불알, testicle, scrotum",
  },
  "genital-sore-or-discharge": {
    outranks: `성병, 임질, 매독, 곤지름, 클라미디아, std, sti, chlamydia, gonorrhea, gonorrhoea, syphilis
      GENITALS + ULCER | BLISTER | PUS | DISCHARGE | SPOTS | LUMP | 사마귀 | wart | sore`,
    means: `헤르페스, herpes
      GENITALS + PAIN | ITCH | SWOLLEN | RED | BURNING
      VAGINA + ULCER | BLISTER | LUMP | SPOTS`,
    suggests: "GENITALS",
  },
  "menstrual-cramps": {
    outranks: `생리통, 월경통, dysmenorrhea
      PERIOD + PAIN | CRAMP
      PERIOD + BELLY | BACK + PAIN | CRAMP`,
    suggests: "pms, 생리전증후군",
    hints: "PERIOD, cramps, cramping, LOWER_BELLY",
  },
  "irregular-period": {
    outranks: `무월경, amenorrhea
      PERIOD & NOT | 늦다 | 늦어지다 | 밀리다 | 끊기다 | late | miss | skip | stopped
      PERIOD + 불규칙 | 불순 | 들쭉날쭉 | 건너뛰다 | irregular`,
    means: `생리 예정일
      PERIOD + 안 하다/나오다/오다 | 소식 | 주기 | 두 번 | 늦어지다 | late | early | twice | overdue
        | hasnt come/started
      PERIOD + all over place | 들쑥날쑥 | 제멋대로 | 왔다 갔다 | 빨라지다 | 적다 | erratic | unpredictable
        | lighter`,
    hints: "PERIOD, spotting",
  },
  "vaginal-bleeding": {
    outranks: `하혈, 부정출혈, 질출혈, menorrhagia, breakthrough bleeding
      VAGINA | SEX | 폐경 | menopause + BLOOD
      PERIOD + BLOOD | PERSISTS | 양 많다 | 과다 | 덩어리 | 쏟아지다 | heavy | heavier | clot | flood
        | prolonged
      PERIOD & NOT | DENIES_PREVIOUS + BLOOD
      PERIOD_ENDED + BLOOD | spotting`,
    means: `spotting, 생리양, 생리량, 갈색 냉/혈, heavy flow
      생리대 | 패드 | pad | tampon + 젖다 | 시간 | soak | hour
      PERIOD + lasted | lasting | 안 끝나다 | 길어지다
      BLOOD + 배란 | 배란기 | 속옷 | 팬티 | 피임약 | 자궁 | underwear | uterine | ovulation | iud`,
    suggests: `heavy/excessive/irregular/constant bleeding
      BLOOD & 비치다 | 갈색`,
    hints: "PERIOD, BLOOD",
  },
  "vaginal-discharge": {
    outranks: `질염, 냉, 냉대하, 칸디다, yeast, vaginosis, vaginitis, bv
      VAGINA + DISCHARGE | ITCH | BURNING | DRY | INFLAMED`,
    means: `thrush
      DISCHARGE + 치즈 | 비린내 | 속옷 | 팬티 | cheese | fishy | underwear`,
    suggests: `분비물, discharge
      VAGINA + PAIN | SWOLLEN`,
    hints: "VAGINA",
  },
  "pelvic-pain": {
    means: `골반염, 골반통, 배란통, 성교통, 자궁내막증, 자궁근종, 밑 빠지다, endometriosis, fibroid, ovarian cyst
      PELVIS + PAIN | CRAMP | TIGHT
      SEX | 배란 | 배란기 | ovulation + PAIN
      LOWER_BELLY + PAIN + PELVIS | SEX
      PERIOD_ENDED + LOWER_BELLY + PAIN`,
    suggests: "LOWER_BELLY + PAIN | CRAMP | TIGHT",
    hints: "PELVIS, LOWER_BELLY",
  },
  "emergency-contraception": {
    outranks: `사후피임, 응급피임, 사후 약, 질내사정, morning after pill, plan b
      emergency contraception/contraceptive/pill, unprotected
      콘돔 | condom + CUT | BROKEN | NOT | 터지다 | 빠지다 | 벗겨지다 | slip | rip | tore | came off
      피임 | protection & NOT | 실패`,
    means: "피임약 | birth control | contraceptive | the pill + 깜빡 | 빼먹다 | 잊다 | miss | forgot",
    suggests: "피임, 피임약, 콘돔, condom, contraception",
  },
  "pregnancy-bleeding-or-pain": {
    outranks: `유산, 자궁외 임신, miscarriage, miscarry, ectopic
      PREGNANT + BLOOD | spotting | cramp | 비치다`,
    suggests: "PREGNANT + PAIN",
    hints: "PREGNANT",
  },
  "pregnancy-vomiting": {
    outranks: "입덧, morning sickness, hyperemesis",
    means: "PREGNANT + sick | sickness",
    hints: "PREGNANT",
  },
  "reduced-fetal-movement": {
    outranks: `태동, fetal/foetal movement, kick count
      태동 + NOT | LESS
      PREGNANT + MOVE | kick | 놀다 | 발차기 & NOT | LESS
      baby + kick + NOT | LESS
      felt/feel baby move/kick & NOT`,
    means: `felt/feel baby move/kick
      BABY + 움직이다 | 움직임 | move | movement & NOT | LESS`,
    hints: "PREGNANT",
  },
  "labor-signs": {
    outranks: `진통, 가진통, 양수, 이슬 비치다, 자궁 수축, contraction, labor, labour, water broke/broken/break, waters
      mucus plug, braxton, bloody show
      PREGNANT + 간격 | 규칙적 | 뭉치다 | 양수 | 진통 | tightening | minutes apart | gush | contraction
      PREGNANT + 간격 | 규칙적 | 분마다 | every 1~60 | minutes apart + PAIN | CRAMP | TIGHT + BELLY`,
    hints: "PREGNANT",
  },
  "after-birth-problem": {
    outranks: `GAVE_BIRTH + BLOOD | PAIN | PUS | DISCHARGE | SWOLLEN | WOUND | 열 | 하혈 | 우울 | 오한 | fever | clot
        | depression | heavy bleeding | headache | pad`,
    means: "GAVE_BIRTH",
  },
  "child-fever": {
    hints: "CHILD",
  },
  "child-cough": {
    outranks: "크룹, 컹컹, 모세기관지염, croup, croupy, bronchiolitis, rsv",
    suggests: "CHILD + 쌕쌕 | 그렁 | 감기 | 콧물 | wheeze | a cold",
  },
  "child-rash": {
    outranks: `수족구, 열꽃, 태열, 돌발진, 기저귀 발진, hand foot mouth, hand foot and mouth, roseola, slapped cheek
      CHILD + SPOTS | 수두 | 홍역 | chickenpox | chicken pox | measles`,
    suggests: "CHILD + 두드러기 | hives | BLISTER | RED",
  },
  "crying-baby": {
    outranks: `BABY + 울다 | 울음 | 보채다 | 칭얼 | 자지러지다 | cry | scream | fussy + PERSISTS | 달래다 | 계속
        | hours | inconsolable`,
    means: `영아산통, colic, colicky, inconsolable
      CHILD + 울어 | 울고 | 우는 | 웁니다 | 울음 | 울기 | 울다 | 보채다 | 칭얼 | 자지러지다 | cry | scream
        | fussy | settle | unsettled`,
  },
  "poor-feeding": {
    outranks: `수유량, 수유/분유/젖병 거부
      CHILD + FEED | EAT | TOOK & NOT | LESS | 거부 | refuse`,
  },
  "newborn-jaundice": {
    outranks: "BABY + YELLOW | 황달 | jaundice | bilirubin + SKIN | EYE | FACE",
  },
  "child-limp-or-arm-not-moving": {
    outranks: `nursemaid, pulled elbow
      CHILD + 절뚝 | 쩔뚝 | 절룩 | 다리 절다 | limp
      CHILD + WALK & NOT | refuse
      CHILD + ARM | LEG + MOVE | 쓰다 | 들다 | use | using & NOT | refuse
      CHILD + ARM + 빠지다 | 늘어뜨리다 | 잡아당기다 | pulled | dangle | hang`,
    suggests: "CHILD + ARM | LEG | HIP | KNEE + PAIN",
  },
};
