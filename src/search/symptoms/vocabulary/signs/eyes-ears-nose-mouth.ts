import type { Signs } from "../notation";

export const EYES_EARS_NOSE_MOUTH: Signs = {
  "red-eye": {
    means: `충혈, 눈곱, 눈꼽, 결막염, 눈병, 토끼눈, bloodshot, conjunctivitis, pinkeye
      EYE + RED | BLOOD | PUS | DISCHARGE | INFLAMED | 충혈 | 핏줄 | 실핏줄 | 핏발 | crusty | sticky | goopy
        | glued | stuck shut/together`,
    hints: "EYE",
  },
  "eye-pain": {
    means: `안통, 녹내장, 안압, glaucoma, photophobia
      EYE + PAIN | TIGHT`,
    suggests: `눈부심, light sensitivity, sensitive/sensitivity to light
      EYE + BURNING | UNWELL | 부시다 | strain`,
    hints: "EYE",
  },
  "blurred-vision": {
    outranks: `vision | sight | eyesight + BLURRY | foggy
      SEE & NOT + 멀리 | 선명 | clearly | properly | well | far`,
    means: `복시, 침침, 노안, 근시, 난시, 백내장, 눈 나빠지다, 빛번짐
      blurry, blurred, blurriness, diplopia, squint, cataract, out of focus
      SEE | EYE + BLURRY
      시력 + LOW | 저하 | 나빠지다
      look | appear | seem & BLURRY
      make out & NOT`,
    suggests: `SEE & NOT
      vision | eyesight | visual + UNWELL | change | worse | disturbance`,
    hints: "시력, EYE, vision",
  },
  "vision-loss": {
    outranks: `EYE | SEE + 커튼 | curtain
      EYE + SUDDEN + 안 보이다`,
    means: `실명, blind, blindness, tunnel vision
      EYE | 앞이 | 눈앞 | 시야 + 안 보이다 | 보이다 않다 | 캄캄 | 깜깜 | 가려지다 | 가리다 | 좁아지다 | 어둡다
      see & cant | cannot | couldnt | unable | barely
      vision | sight | eyesight & loss | lose | no | gone | went/gone black/dark
      SEE + 그림자 | 깜깜 | 캄캄 | shadow | dark | missing
      went/gone dark/black + EYE`,
    suggests: "안 보이다",
  },
  "flashes-floaters": {
    outranks: `SEE | EYE + 날파리 | 떠다니다 | 날아다니다 | 번쩍 | 아지랑이 | 실오라기 | 거미줄 | 검은/까만 점
        | 지그재그 | 반짝 | flash | float | cobweb | zigzag | squiggly | sparkle`,
    means: `비문증, 광시증, 섬광, floater, aura, flash of light, flash light
      SEE & spots | dots | speck | stars
      EYE | SEE + wiggly | spark | sparks | squiggle | shimmer | lightning | black dot/spot`,
  },
  "itchy-dry-eyes": {
    outranks: "EYE + 모래 + 것처럼 | 듯",
    means: `안구건조, 인공눈물
      EYE + ITCH | DRY | BURNING | 눈물 | 시리다 | 피로 | 비비다 | 까끌 | 깔깔 | 깜빡이다 | 이물감 | 피곤
        | watery | water | scratchy | tired | sandpaper | tear | rub`,
    hints: "EYE",
  },
  stye: {
    outranks: `다래끼, 다락지, 눈다래끼, 콩다래끼, stye, sty, chalazion
      EYELID + LUMP | SWOLLEN | PUS | 뾰루지 | 좁쌀 | pimple`,
    means: `EYELID + PAIN | RED | SPOTS
      EYE + SWOLLEN | LUMP`,
    hints: "EYELID",
  },
  "eye-foreign-body": {
    outranks: `EYE + SPECK | INSECT | 속눈썹 | eyelash + WENT_IN | STUCK
      SPECK | eyelash & in & EYE`,
    means: `EYE & STUCK | 들어가다 | 이물감 | 이물질 | 까끌
      렌즈 | lens + EYE + 넘어가다 | 찢어졌 | behind | lost
      SPECK + under | in + EYELID`,
  },
  "eye-injury": {
    outranks: `black eye
      EYE & STRUCK | INJURED | PIERCED | CUT | 긁히다 | 할퀴다 | scratched`,
    means: "EYE + STRUCK | INJURED | PIERCED | 멍",
    suggests: "EYE + 나뭇가지 | 손톱 | 공 | branch | fingernail | ball",
  },
  "chemical-in-eye": {
    outranks: `EYE + CHEMICAL | acid
      EYE + CHEMICAL + WENT_IN`,
    suggests: "EYE + 튀다 | 튀었 | splash | spray",
  },
  "ear-pain": {
    outranks: "EAR & PAIN + SWALLOW | CHEW",
    means: `중이염, 외이도염, 귀앓이, 이통, earache, otitis
      EAR + PAIN | INFLAMED | BURNING | 찌릿 | 잡아당기다 | pull | tug`,
    suggests: "EAR + ITCH | SWOLLEN | UNWELL | TIGHT",
    hints: "EAR",
  },
  "ear-discharge": {
    outranks: "EAR + PUS | DISCHARGE | BLOOD | coming out",
    suggests: "EAR + 터지다 | 축축 | burst | wet",
  },
  "hearing-loss": {
    outranks: `가는귀
      볼륨 | 소리 | volume + 키우다 | 높이다 | turn up
      EAR + 물 들어가다/차다 | water in + BLOCKED | 먹먹 | 멍멍 | muffled`,
    means: `난청, 귀지, 귀먹다, 되묻다, deaf, deafness, earwax, wax, muffled, hard of hearing
      HEAR & NOT | LOW | LESS | muffled
      EAR + BLOCKED | 먹먹 | 멍멍 | 멍하다 | 어둡다 | 물 들어가다/차다 | muffled | full | underwater
        | water in
      EAR + HEAR & NOT
      ask + repeat
      말소리 + 웅웅 | 작게
      hearing | 청력 + UNWELL | going
      turn + tv | telly | radio + up`,
    hints: "EAR",
  },
  tinnitus: {
    outranks: "EAR & NOISE",
    means: `이명, 귀울림, 삐 소리, tinnitus, high pitched
      EAR + NOISE | 귀뚜라미 | cricket | static | beep | whistle
      HEAD + 삐 | 삐 소리 | 윙윙 | 매미 | ringing
      HEAR + 삐 | 윙윙 | 매미 | ringing | buzzing | humming`,
    suggests: "ringing, buzzing",
    hints: "EAR",
  },
  "object-in-ear-or-nose": {
    outranks: "EAR | NOSE + OBJECT | INSECT | 휴지 | 뭐 | 뭘 | something + WENT_IN | STUCK | crawl | up",
    means: `EAR | NOSE + OBJECT | INSECT
      EAR | NOSE & 들어가다 | 넣다 | stuck`,
  },
  "runny-stuffy-nose": {
    outranks: "NOSE + BREATH & NOT",
    means: `콧물, 코막힘, 비염, 재채기, 훌쩍, 코맹맹, 후비루, 코 풀다, 코찔찔, 냄새 못 맡다, 후각
      sneeze, snot, snotty, rhinitis, hay fever, hayfever, sniffle, postnasal, congestion, congested
      stuffed/bunged up, blow nose, sense of smell, stuffy, cant/cannot smell
      NOSE + BLOCKED | ITCH | 흐르다 | 줄줄 | runny | run | drip | stream`,
    hints: "코감기, NOSE, sinus",
  },
  "sinus-pain": {
    outranks: "축농증, 부비동, 부비동염, sinus, sinusitis",
    means: `누런/노란 콧물/코
      FACE | NOSE + PAIN | TIGHT
      미간 | 광대 | 눈 밑 | between eyes | under eyes + PAIN | TIGHT + NOSE | 콧물`,
    suggests: "TIGHT + behind eye | forehead",
    hints: "FACE, NOSE",
  },
  nosebleed: {
    outranks: `코피, nosebleed, epistaxis
      NOSE & BLOOD
      blow nose | 코 풀다 + BLOOD`,
    means: "NOSE + BLOOD",
    hints: "NOSE",
  },
  "sore-throat": {
    outranks: "THROAT + PAIN | BURNING + SWALLOW | 침",
    means: `인후통, 인후염, 편도염, 편도선염, 인두염, 목감기, tonsillitis, strep, pharyngitis
      THROAT + PAIN | BURNING | SWOLLEN | INFLAMED | 칼칼 | 깔깔 | 까끌 | 컬컬 | scratchy | glass
      SWALLOW + PAIN | BURNING
      throat | tonsil | 목구멍 | 편도 + RED | soar`,
    suggests: `THROAT + ITCH | DRY | UNWELL | COUGH | PHLEGM | 감기 | 콧물 | 열 | tickle
      THROAT & 가래 | 이물감`,
    hints: "THROAT",
  },
  hoarseness: {
    means: `목 쉬다/잠기다, 쉰 소리/목소리, 후두염, 성대결절
      hoarse, hoarseness, laryngitis, raspy, croaky, husky, whisper, frog in throat, croak
      VOICE + NOT | UNWELL | 쉬다 | 쉬었 | 잠기다 | 갈라지다 | 변하다 | 가다 | 허스키 | 걸걸 | 이상하다 | gone
        | is/has gone | crack | rough | weak | whisper | change | deep | gravelly | scratchy | squeaky
      목 가다/나가다 + 노래 | 소리
      squeak | rasp + SPEAK | shout | sing`,
    hints: "VOICE",
  },
  "trouble-swallowing": {
    outranks: "THROAT + STUCK + 느낌이 | 느낌 | 이물감 | feeling | sensation",
    means: `안 넘어가다, 연하곤란, dysphagia, lump in throat
      SWALLOW & NOT
      wont/not/doesnt go down + EAT
      EAT | 알약 | pill + STUCK | stick + THROAT | CHEST
      THROAT + 이물감 | 매핵기
      EAT + STUCK + 내려가다 | down
      EAT | pill | tablet + get down + NOT
      meat | bread | solids | pill + wont/not/doesnt go down`,
    suggests: `밥 안 넘어가다
      SWALLOW + PAIN | UNWELL
      THROAT + STUCK | TIGHT | BLOCKED`,
  },
  "bone-in-throat": {
    outranks: `THROAT | SWALLOW + 가시 | 생선 | 뼈 | bone | fishbone
      가시 | 생선 | 뼈 | bone | fishbone + STUCK + THROAT
      fish | salmon | mackerel | chicken | 갈치 | 고등어 | 조기 | 매운탕 + STUCK + THROAT | SWALLOW`,
    means: `생선 가시, fish bone, fishbone
      THROAT + STUCK | 생선 가시 | fish bone
      가시 + 걸리다`,
  },
  toothache: {
    means: `치통, 충치, 치수염, 이 아프다/시리다/쑤시다, 신경치료, toothache, cavity, root canal
      TOOTH + PAIN | INFLAMED | 썩다 | 찌릿 | 찬물 | 구멍 | 까맣다 | sensitive | sensitivity | abscess | hole
        | rotten | cold | decay`,
    suggests: "CHEW + PAIN",
    hints: "치과, TOOTH, dentist",
  },
  "dental-injury": {
    outranks: `TOOTH + BROKEN | STRUCK | 빠지다 | 흔들리다 | 나가다 | 떨어지다 | loose | wobbly
        | fell/came/knocked out/off`,
    suggests: "LIP | MOUTH + CUT | INJURED | 터지다 | 깨물다",
    hints: "TOOTH",
  },
  "gum-problem": {
    outranks: "GUM + PAIN | BLOOD | SWOLLEN | PUS | RED | INFLAMED | 내려앉다 | recede",
    means: `치은염, 치주염, 풍치, gingivitis, periodontitis
      양치 | 칫솔질 | brush | floss + BLOOD
      GUM + LUMP | SPOTS | ULCER
      brush | floss | 양치 + RED + TOOTH`,
    suggests: "GUM",
  },
  "mouth-ulcer": {
    outranks: `구내염, 혓바늘, 입병, 아구창, canker, cold sore, canker sore
      MOUTH | LIP + ULCER | BLISTER
      MOUTH + 까지고 | 까졌 | 까져 | 벗겨지다`,
    means: `MOUTH + PAIN | BURNING | SPOTS | INFLAMED | 하얗다 | white
      LIP + 부르트다 | 트다 | 갈라지다 | 하얗다 | 염증 | crack | sore
      MOUTH | LIP + 구멍 | hole`,
    hints: "MOUTH, ULCER, LIP",
  },
  "jaw-pain": {
    outranks: "PAIN | CLICK + yawn | 하품 | front of ear + CHEW | MOUTH",
    means: `턱관절, 이갈이, tmj, lockjaw, bruxism, grind/clench teeth, teeth grinding/clenching
      JAW + PAIN | STIFF | CLICK | TIGHT | 빠지다 | clench | lock | stuck
      MOUTH + 벌어지다 | 벌리다 | 다물어지다 | open & NOT`,
    suggests: "CHEW + PAIN | CLICK",
    hints: "JAW",
  },
};
