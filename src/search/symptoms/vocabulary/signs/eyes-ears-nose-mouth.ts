import type { Signs } from "../notation";

export const EYES_EARS_NOSE_MOUTH: Signs = {
  "red-eye": {
    means: `충혈, 눈곱, 눈꼽, 결막염, 눈병, bloodshot, conjunctivitis, pinkeye, 토끼눈
      EYE + RED | 충혈 | 핏줄 | 실핏줄 | 핏발 | BLOOD | PUS | DISCHARGE | INFLAMED | crusty | sticky | goopy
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
    outranks: `vision | sight | eyesight + foggy | BLURRY
      SEE & NOT + clearly | properly | well | far | 멀리 | 선명`,
    means: `복시, 침침, 노안, blurry, blurred, blurriness, diplopia
      SEE | EYE + BLURRY
      시력 + LOW | 저하 | 나빠지다
      look | appear | seem & BLURRY`,
    suggests: `SEE & NOT
      vision | eyesight | visual + UNWELL | change | worse | disturbance`,
    hints: "EYE, vision, 시력",
  },
  "vision-loss": {
    outranks: `EYE | SEE + 커튼 | curtain
      EYE + SUDDEN + 안 보이다`,
    means: `실명, blind, blindness, tunnel vision
      EYE | 앞이 | 눈앞 | 시야 + 안 보이다 | 보이다 않다 | 캄캄 | 깜깜 | 가려지다 | 가리다 | 좁아지다 | 어둡다
      see | vision | sight | eyesight & NOT | went/gone black/dark`,
    suggests: "안 보이다",
  },
  "flashes-floaters": {
    outranks: `SEE | EYE + 날파리 | 떠다니다 | 날아다니다 | 번쩍 | 아지랑이 | 실오라기 | 거미줄 | 검은/까만 점
        | 지그재그 | 반짝 | flash | float | cobweb | zigzag | squiggly | sparkle`,
    means: `비문증, 광시증, 섬광, floater, aura, flash of light, flash light
      SEE & spots | dots | speck | stars`,
  },
  "itchy-dry-eyes": {
    outranks: "EYE + 모래 + 것처럼 | 듯",
    means: `안구건조, 인공눈물
      EYE + ITCH | DRY | BURNING | 눈물 | 시리다 | 피로 | 비비다 | watery | water | scratchy | tired
      EYE + sandpaper | 까끌 | 깔깔 | tear`,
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
    means: "EYE & 들어가다 | 이물감 | 이물질 | 까끌 | STUCK",
  },
  "eye-injury": {
    outranks: `black eye
      EYE & STRUCK | INJURED | PIERCED | 긁히다 | 할퀴다 | scratched | CUT`,
    means: "EYE + STRUCK | INJURED | PIERCED | 멍",
  },
  "chemical-in-eye": {
    outranks: `EYE + CHEMICAL | acid
      EYE + CHEMICAL + WENT_IN`,
    suggests: "EYE + 튀다 | 튀었 | splash | spray",
  },
  "ear-pain": {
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
      EAR + 물 들어가다/차다 | water in + 먹먹 | 멍멍 | BLOCKED | muffled`,
    means: `난청, 귀지, 귀먹다, deaf, deafness, earwax, wax, muffled, hard of hearing, 되묻다
      HEAR & NOT | LOW | LESS | muffled
      EAR + BLOCKED | 먹먹 | 멍멍 | 멍하다 | 어둡다 | muffled | full | underwater
      EAR + HEAR & NOT
      ask + repeat
      말소리 + 웅웅 | 작게
      EAR + 물 들어가다/차다 | water in`,
    hints: "EAR",
  },
  tinnitus: {
    outranks: "EAR & NOISE",
    means: `이명, 귀울림, 삐 소리, tinnitus, high pitched
      EAR + NOISE
      EAR + cricket | static | 귀뚜라미 | beep | whistle`,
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
    means: `콧물, 코막힘, 비염, 재채기, 훌쩍, 코맹맹, 후비루, sneeze, snot, snotty, rhinitis, hay fever, hayfever
      sniffle, postnasal, congestion, congested, stuffed/bunged up, blow nose, 코 풀다, 코찔찔, 냄새 못 맡다
      후각, sense of smell
      NOSE + BLOCKED | ITCH | 흐르다 | 줄줄 | runny | run | drip | stream`,
    hints: "NOSE, 코감기, sinus",
  },
  "sinus-pain": {
    outranks: "축농증, 부비동, 부비동염, sinus, sinusitis",
    means: `누런/노란 콧물/코
      FACE | NOSE + PAIN | TIGHT`,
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
      throat | tonsil | 목구멍 | 편도 + soar | RED`,
    suggests: `THROAT + ITCH | DRY | UNWELL | tickle
      THROAT + COUGH | PHLEGM | 감기 | 콧물 | 열`,
    hints: "THROAT",
  },
  hoarseness: {
    means: `목 쉬다/잠기다, 쉰 소리/목소리, 후두염, 성대결절, hoarse, hoarseness, laryngitis, raspy, croaky, husky
      whisper, frog in throat, croak
      VOICE + NOT | 쉬다 | 쉬었 | 잠기다 | 갈라지다 | 변하다 | 가다 | 허스키 | 걸걸 | 이상하다 | gone
        | is/has gone | crack | rough | weak | whisper`,
    hints: "VOICE",
  },
  "trouble-swallowing": {
    outranks: "THROAT + STUCK + 느낌이 | 느낌 | 이물감 | feeling | sensation",
    means: `안 넘어가다, 연하곤란, dysphagia, lump in throat
      SWALLOW & NOT
      wont/not/doesnt go down + EAT
      EAT | 알약 | pill + STUCK | stick + THROAT | CHEST
      THROAT + 이물감 | 매핵기
      EAT + STUCK + down | 내려가다
      EAT | pill | tablet + get down + NOT`,
    suggests: `밥 안 넘어가다
      SWALLOW + PAIN | UNWELL
      THROAT + STUCK | TIGHT | BLOCKED`,
  },
  "bone-in-throat": {
    outranks: `THROAT | SWALLOW + 가시 | 생선 | 뼈 | bone | fishbone
      가시 | 생선 | 뼈 | bone | fishbone + STUCK + THROAT`,
    means: `생선 가시, fish bone, fishbone
      THROAT + STUCK
      가시 + 걸리다
      THROAT + 생선 가시 | fish bone`,
  },
  toothache: {
    means: `치통, 충치, 치수염, 이 아프다/시리다/쑤시다, toothache, cavity
      TOOTH + PAIN | INFLAMED | 썩다 | 찌릿 | sensitive | sensitivity | abscess | hole | rotten`,
    suggests: "CHEW + PAIN",
    hints: "TOOTH, 치과, dentist",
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
      양치 | 칫솔질 | brush | floss + BLOOD`,
    suggests: "GUM",
  },
  "mouth-ulcer": {
    outranks: `구내염, 혓바늘, 입병, 아구창, canker, cold sore, canker sore
      MOUTH | LIP + ULCER | BLISTER`,
    means: `MOUTH + PAIN | BURNING | SPOTS | INFLAMED | 하얗다 | white
      LIP + 부르트다 | 트다 | 갈라지다 | crack
      LIP + sore | 하얗다 | 염증
      MOUTH | LIP + 구멍 | hole`,
    hints: "MOUTH, ULCER, LIP",
  },
  "jaw-pain": {
    means: `턱관절, 이갈이, tmj, lockjaw, bruxism, grind/clench teeth, teeth grinding/clenching
      JAW + PAIN | STIFF | CLICK | TIGHT | 빠지다 | clench | lock | stuck
      MOUTH + 벌어지다 | 벌리다 | 다물어지다 | open & NOT`,
    suggests: "CHEW + PAIN | CLICK",
    hints: "JAW",
  },
};
