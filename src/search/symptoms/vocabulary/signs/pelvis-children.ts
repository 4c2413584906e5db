import type { Signs } from "../notation";

export const PELVIS_AND_CHILDREN: Signs = {
  "painful-urination": {
    outranks: `URINE & PAIN | BURNING
      URINE + 때 | 보다 | 누다 | when | while + PAIN | BURNING + LOWER_BELLY | VAGINA | GENITALS`,
    means: `방광염, 요도염, 배뇨통, 오줌소태, 요로감염, uti, cystitis, dysuria, water infection
      URINE + PAIN | BURNING | INFLAMED | glass | razor | fire`,
    suggests: "URINE + 탁하다 | 냄새 | 뿌옇다 | cloudy | smell",
    hints: "URINE",
  },
  "frequent-urination": {
    outranks: "ON_COUGHING + 새다 | 지리다 | leak",
    means: `빈뇨, 야간뇨, 요실금, 잔뇨, 절박뇨, 야뇨, 과민성 방광, 오줌싸개
      incontinence, incontinent, nocturia, wet myself/bed, bedwetting, weak bladder
      URINE + OFTEN | 마렵다 | 새다 | 지리다 | 찔끔 | 못 참다 | 참기 | urge | urgency | urgent | leak | hold
        | control | overactive | times
      TOILET + OFTEN + NIGHT | SLEEP
      URINE + 시원하다 | 개운하다 & NOT
      always | 맨날 | 계속 & need | 마렵다 + URINE | TOILET`,
    suggests: `TOILET + OFTEN | 또 | 금방 | again
      URINE + NIGHT`,
    hints: "방광염, URINE, uti",
  },
  "blood-in-urine": {
    outranks: `혈뇨, 피오줌, hematuria, haematuria
      URINE + BLOOD | clot
      URINE & RED | BLACK | 갈색 | brown
      URINE + BLOOD + 섞이다 | 묻다`,
    means: "URINE + RED | BLACK",
    hints: "URINE",
  },
  "cannot-urinate": {
    outranks: `요폐, urinary retention
      URINE & 안 나오다 | 못 | 나오다 않다 | cant | cannot | unable | havent
      URINE + 한 방울도 | nothing come
      URINE + 마렵다 | urge | need | full + 안 나오다 | 나오다 않다 | 못 | cant | cannot | nothing`,
    means: `URINE & NOT | BLOCKED
      URINE + 줄기 | 가늘다 | stream | dribble | trickle | empty
      bursting | desperate + nothing come | cant go`,
    suggests: "전립선, 소변줄, prostate, catheter",
    hints: "URINE",
  },
  "flank-pain": {
    outranks: `요로결석, 결석, 신우신염, 신우염, kidney stone/infection, renal
      FLANK + PAIN + URINE | 열 | fever`,
    means: `FLANK + PAIN | STIFF | CRAMP | 찌릿
      BACK + PAIN + URINE`,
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
      PERIOD + PAIN | CRAMP | 밑 빠지다
      PERIOD + BELLY | BACK + PAIN | CRAMP`,
    suggests: "생리전증후군, pms",
    hints: "PERIOD, cramps, cramping, LOWER_BELLY",
  },
  "irregular-period": {
    outranks: `무월경, amenorrhea
      PERIOD & NOT | 늦다 | 늦어지다 | 밀리다 | 끊기다 | late | miss | skip | stopped
      PERIOD + 불규칙 | 불순 | 들쭉날쭉 | 건너뛰다 | irregular`,
    means: `생리 예정일, 다낭성, 생리불순, pcos
      PERIOD + 안 하다/나오다/오다 | 소식 | 주기 | 두 번 | 늦어지다 | 들쑥날쑥 | 제멋대로 | 왔다 갔다
        | 빨라지다 | 적다 | late | early | twice | overdue | hasnt come/started | all over place | erratic
        | unpredictable | lighter
      임테기 | 임신 테스트기 | pregnancy test + 한 줄 | 음성 | negative`,
    hints: "PERIOD, spotting",
  },
  "vaginal-bleeding": {
    outranks: `하혈, 부정출혈, 질출혈, menorrhagia, breakthrough bleeding
      VAGINA | SEX | 폐경 | menopause + BLOOD
      PERIOD + BLOOD | PERSISTS | 양 많다 | 과다 | 덩어리 | 쏟아지다 | heavy | heavier | clot | flood
        | prolonged
      PERIOD & NOT | DENIES_PREVIOUS + BLOOD
      PERIOD_ENDED + BLOOD | spotting`,
    means: `생리양, 생리량, 갈색 냉/혈, spotting, heavy flow
      생리대 | 패드 | pad | tampon + 젖다 | 시간 | soak | hour
      PERIOD + 안 끝나다 | 길어지다 | lasted | lasting
      BLOOD + 배란 | 배란기 | 속옷 | 팬티 | 피임약 | 자궁 | underwear | uterine | ovulation | iud`,
    suggests: `heavy/excessive/irregular/constant bleeding
      BLOOD & 비치다 | 갈색`,
    hints: "PERIOD, BLOOD",
  },
  "vaginal-discharge": {
    outranks: `질염, 냉, 냉대하, 칸디다, yeast, vaginosis, vaginitis, bv
      VAGINA + DISCHARGE | ITCH | BURNING | DRY | INFLAMED`,
    means: `thrush
      DISCHARGE + 치즈 | 비린내 | 속옷 | 팬티 | cheese | fishy | underwear
      냉 | 분비물 + 많다 | 색 | 냄새 | 노랗다`,
    suggests: `분비물, discharge
      VAGINA + PAIN | SWOLLEN`,
    hints: "VAGINA",
  },
  "pelvic-pain": {
    means: `골반염, 골반통, 배란통, 성교통, 자궁내막증, 자궁근종, 밑 빠지다, endometriosis, fibroid, ovarian cyst
      PELVIS + PAIN | CRAMP | TIGHT
      SEX | 배란 | 배란기 | ovulation + PAIN
      LOWER_BELLY + PAIN + PELVIS | SEX
      PERIOD_ENDED + LOWER_BELLY + PAIN
      PAIN + between hip | low down`,
    suggests: "LOWER_BELLY + PAIN | CRAMP | TIGHT",
    hints: "PELVIS, LOWER_BELLY",
  },
  "emergency-contraception": {
    outranks: `사후피임, 응급피임, 사후 약, 질내사정
      morning after pill, plan b, emergency contraception/contraceptive/pill, unprotected
      콘돔 | condom + CUT | BROKEN | NOT | 터지다 | 빠지다 | 벗겨지다 | slip | rip | tore | came off
      피임 | protection & NOT | 실패`,
    means: `임신 될까/가능성, dont want to get/be pregnant, didnt use protection/anything, didnt pull out
      피임약 | birth control | contraceptive | the pill + 깜빡 | 빼먹다 | 잊다 | miss | forgot`,
    suggests: "피임, 피임약, 콘돔, condom, contraception",
  },
  "pregnancy-bleeding-or-pain": {
    outranks: `유산, 자궁외 임신, miscarriage, miscarry, ectopic
      PREGNANT + BLOOD | 비치다 | spotting | cramp`,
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
      BABY + 움직이다 | 움직임 | move | movement & NOT | LESS
      PREGNANT + bump | baby + LESS | still`,
    hints: "PREGNANT",
  },
  "labor-signs": {
    outranks: `진통, 가진통, 양수, 이슬 비치다, 자궁 수축
      contraction, labor, labour, water broke/broken/break, waters, mucus plug, braxton, bloody show
      PREGNANT + 간격 | 규칙적 | 뭉치다 | 양수 | 진통 | tightening | minutes apart | gush | contraction
        | tightenings | regular
      PREGNANT + 간격 | 규칙적 | 분마다 | every 1~60 | minutes apart + PAIN | CRAMP | TIGHT + BELLY
      PREGNANT + 물 | fluid + 쏟아지다 | 왈칵 | 새다 | 흐르다 | leak
      PREGNANT + PAIN | CRAMP + every 1~60`,
    hints: "PREGNANT",
  },
  "after-birth-problem": {
    outranks: `GAVE_BIRTH + BLOOD | PAIN | PUS | DISCHARGE | SWOLLEN | WOUND | 열 | 하혈 | 우울 | 오한 | fever | clot
        | depression | heavy bleeding | headache | pad
      BABY + soak | clot + pad`,
    means: "GAVE_BIRTH",
  },
  "child-fever": {
    means: "CHILD & HOT",
  },
  "child-cough": {
    outranks: `크룹, 컹컹, 모세기관지염, croup, croupy, bronchiolitis, rsv
      CHILD + seal | bark`,
    suggests: "CHILD + 쌕쌕 | 그렁 | 감기 | 콧물 | wheeze | a cold",
  },
  "child-rash": {
    outranks: `수족구, 열꽃, 태열, 돌발진, 기저귀 발진, hand foot mouth, hand foot and mouth, roseola, slapped cheek
      CHILD + SPOTS | 수두 | 홍역 | chickenpox | chicken pox | measles`,
    suggests: "CHILD + BLISTER | RED | 두드러기 | hives",
  },
  "crying-baby": {
    outranks: `BABY + 울다 | 울음 | 보채다 | 칭얼 | 자지러지다 | cry | scream | fussy + PERSISTS | 달래다 | 계속
        | hours | inconsolable
      CHILD + 울고 | 울어 | 울다 | cry + 보채다 | 칭얼 | 달래다 | fussy`,
    means: `영아산통, colic, colicky, inconsolable
      CHILD + 울음 | 울다 | 보채다 | 칭얼 | 자지러지다 | cry | scream | fussy | settle | unsettled
      BABY + calm | soothe | console | comfort & NOT
      BABY + 찡찡 | 짜증 | 악 쓰다 | cranky | irritable | grizzly | whiny | wail`,
  },
  "poor-feeding": {
    outranks: `수유량, 수유/분유/젖병 거부
      CHILD + FEED | EAT | TOOK & NOT | LESS | 거부 | refuse`,
    means: `BABY + FEED + 잠만 | 졸리다 | sleepy | half | uninterested
      BABY + only + FEED | ounce | oz | ml`,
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
    means: "CHILD + ARM + swung | yank | hold",
    suggests: "CHILD + ARM | LEG | HIP | KNEE + PAIN",
  },
};
