import type { Signs } from "../notation";

export const LIMBS_AND_SKIN: Signs = {
  "neck-pain": {
    outranks: "turn/move head + PAIN | NOT",
    means: `목 디스크, 거북목, 일자목, 낙침, 잠 잘못 자다, 목 뻐근/결리다/뻣뻣/땡기다/당기다
      torticollis, neckache, turn/move head
      NECK + PAIN | STIFF | CRAMP | 뻐근 | 결리다
      NECK + MOVE & NOT
      NECK + PAIN + MOVE | SHOULDER | 숙이다 | 젖히다 | 베개 | 자세
      뒷목 | neck + TIGHT | tension`,
    suggests: `담, 담 걸리다/오다/들다/결리다
      NECK + TWISTED | TIGHT | UNWELL | tension`,
    hints: "NECK",
  },
  "back-pain": {
    outranks: "between shoulder blade + PAIN",
    means: `요통, 디스크, 좌골신경통, 협착증
      backache, lumbago, sciatica, slipped/herniated/bulging disc/disk, threw/throw/put/thrown back out
      threw/throw out back, did/done back in
      BACK + PAIN | STIFF | CRAMP | TWISTED | 나가다 | 찌릿 | went/gone out
      BACK + MOVE & NOT
      BACK & TIGHT | CLICK | tension | pop`,
    suggests: `담, 담 걸리다/오다/들다/결리다, because of back, bad back
      BACK & UNWELL | TIGHT | BURNING | NOT`,
    hints: "BACK, FLANK",
  },
  "shoulder-pain": {
    means: `오십견, 회전근개, rotator
      SHOULDER + PAIN | STIFF | CRAMP | CLICK | TWISTED | TIGHT | 걸리다 | tension | catch
      SHOULDER + MOVE & NOT`,
    suggests: `SHOULDER + UNWELL | TIGHT | INJURED | NOT | 빠지다
      ARM + 안 올라가다
      ARM + 올리다 | raise | lift & NOT`,
    hints: "SHOULDER",
  },
  "arm-pain": {
    means: `엘보, tennis/golfer elbow
      ARM + PAIN | STIFF`,
    suggests: "ARM + UNWELL | SWOLLEN | TIGHT | BURNING | INJURED | TWISTED | CRAMP",
    hints: "ARM",
  },
  "wrist-pain": {
    means: `손목터널, 수근관, 건초염, 결절종, carpal
      WRIST + PAIN | STIFF | TWISTED | SWOLLEN | CLICK`,
    suggests: "WRIST + UNWELL | NUMB | INJURED | LUMP",
    hints: "WRIST",
  },
  "hand-finger-pain": {
    means: `방아쇠, trigger finger
      HAND + PAIN | STIFF | TWISTED
      HAND & JOINT + PAIN | STIFF`,
    suggests: `HAND + UNWELL | SWOLLEN | INJURED | CLICK | CRAMP | BURNING | jam
      HAND + MOVE & NOT`,
    hints: "HAND",
  },
  "hip-pain": {
    means: `이상근, 천장관절, piriformis
      HIP + PAIN | STIFF | CLICK`,
    suggests: `HIP + UNWELL | NUMB | INJURED
      GROIN + PAIN`,
    hints: "HIP",
  },
  "leg-pain": {
    means: `성장통, growing pain, claudication
      LEG + PAIN | STIFF | 터지다`,
    suggests: `하지불안, sciatica, shin splint
      LEG + UNWELL | TIGHT | BURNING | TWISTED | INJURED | WEAK | CRAMP | restless
      WALK & NOT | PAIN`,
    hints: "절뚝, LEG, limp",
  },
  "knee-pain": {
    means: `반월상, 십자인대, meniscus, acl
      KNEE + PAIN | STIFF | SWOLLEN | CLICK | TWISTED | BURNING | HOT | 물 차다 | 빠지다 | 어긋나다`,
    suggests: "KNEE + UNWELL | INJURED | NOT | WEAK",
    hints: "KNEE",
  },
  "foot-pain": {
    means: `족저근막염, 족저, 무지외반, 티눈, plantar, bunion
      FOOT | ANKLE + PAIN | STIFF
      FOOT + BURNING`,
    suggests: `통풍, gout
      FOOT + UNWELL | BURNING | INJURED | SWOLLEN | CRAMP`,
    hints: "FOOT, ANKLE",
  },
  "joint-pain": {
    outranks: `통풍, gout
      JOINT & PAIN | SWOLLEN | STIFF + 여기저기 | 온몸 | 마디마디 | every | multiple
      JOINT & SWOLLEN`,
    means: `관절통, 관절염, 류마티스, 류머티즘, arthritis, arthritic, arthralgia, rheumatoid, rheumatism
      JOINT + PAIN | STIFF | SWOLLEN | INFLAMED | CLICK | UNWELL | BURNING | WEAK`,
    suggests: "tendonitis, tendinitis, bursitis, stiffness",
    hints: `JOINT
      KNEE | HIP | WRIST | HAND | ANKLE | SHOULDER | BONE | elbow + PAIN | STIFF`,
  },
  "muscle-cramp": {
    outranks: "LIMB | MUSCLE & CRAMP",
    means: `쥐 나다/내리다, 근육경련, 근경련, charley/charlie horse
      LIMB | MUSCLE + CRAMP
      LIMB + 쥐 나다/내리다
      LEG | MUSCLE | FOOT + seize/lock up`,
    suggests: `담 걸리다/오다/들다/결리다, CRAMP, cramps, cramping
      MUSCLE + SHAKE | TIGHT | STIFF`,
    hints: "MUSCLE, LEG",
  },
  "leg-swelling": {
    means: `하지정맥류, 정맥류, 혈전, 양말 자국, 코끼리 다리, dvt, varicose, cankles
      LEG | ANKLE | FOOT + SWOLLEN | 코끼리 | fluid
      LEG + SWOLLEN + ONE_SIDE | PAIN
      LEG + clot
      one leg + SWOLLEN
      LEG | ANKLE | FOOT + 누르다 | press + 들어가다 | 자국 | dent`,
    hints: "SWOLLEN, LEG, ANKLE",
  },
  rash: {
    means: `발진, 습진, 피부염, 아토피, 땀띠, 건선, 옻, 풀독, 쇳독
      rash, eczema, dermatitis, psoriasis, poison ivy/oak, ringworm
      SPOTS + RED | ITCH | SKIN | WHOLE_BODY | LIMB | BACK | BELLY | NECK | CHEST
      RED & 자국 | 올라오다 | 일어나다 | 돋다 | 점 | mark | ring`,
    suggests: `각질, 피부병, 피부 질환, 버짐, 짓무르다, 접촉성, 지루성, 주사비
      SPOTS, flaky, scaly, skin condition/reaction/eruption, rosacea, impetigo
      SKIN | FACE + RED | DRY | UNWELL | BURNING | 뒤집어지다 | peel
      LIMB | BACK | BELLY | NECK | CHEST | HIP | WHOLE_BODY | ARMPIT | GROIN + RED`,
    hints: "두드러기, SKIN, hives, ITCH",
  },
  hives: {
    outranks: `두드러기, 두드레기, 두더러기, 담마진, 팽진, 모기 물린 것/거 처럼/같다
      hives, urticaria, welt, wheal, weal, nettle rash
      ITCH + 부풀다 | raised | lumps | nettle
      SKIN + 부풀다 + 지도 | 없어지다 | 가라앉다 | 사라지다`,
    means: `ITCH + 부풀다 | 모기 물린 것/거 처럼/같다 | raised
      SKIN + 부풀다`,
    hints: "두드러기 같은, 알레르기, 발진, SPOTS, allergic, ITCH, rash",
  },
  itching: {
    means: `소양증, 옴, ITCH, pruritus, scabies
      SKIN | WHOLE_BODY + ITCH | crawl
      scratch | scratched + raw | all night | until`,
    hints: "발진, SKIN, rash",
  },
  blisters: {
    outranks: "대상포진, shingles, zoster",
    means: "한포진, 포진, BLISTER",
    suggests: "헤르페스, 수두, herpes, chickenpox, cold sore",
  },
  "red-swollen-skin": {
    outranks: `봉와직염, 연조직염, cellulitis, erysipelas
      RED + SWOLLEN + HOT`,
    means: `RED + HOT | 번지다 | spread | streak
      SKIN + SWOLLEN | INFLAMED | HOT
      SKIN | LIMB + RED + SWOLLEN
      HOT + patch | area + spread | bigger | angry`,
    suggests: "RED + SWOLLEN",
  },
  "boil-or-lump": {
    outranks: "LUMP + 노랗게 곪다 | come to head | white head",
    means: `종기, 농양, 낭종, 피지낭종, 지방종, 모낭염, 부스럼, boil, abscess, cyst, lipoma, carbuncle, ingrown hair
      LUMP + SKIN | PUS | BACK | HIP | LIMB
      HIP | BACK | ARMPIT | GROIN | LEG | SKIN + 곪다 | 고름 | pus`,
    suggests: `혹, 멍울, 몽우리, 사마귀, 뾰루지, lump, wart
      LUMP + PAIN | RED | EAR | FACE | HEAD | NECK | SHOULDER | CHEST | BELLY | ARMPIT | GROIN | JAW`,
    hints: "LUMP, PUS",
  },
  acne: {
    outranks: "여드름, acne, pimple, zit, blackhead, whitehead",
    means: `뾰루지, 블랙헤드, 피지, 트러블, 등드름, 가드름, 화이트헤드, 모공, breakout, spotty
      FACE | SKIN | chin + 뾰루지 | break/broke out
      FACE | 이마 | 턱 | forehead | chin + 뭐 나다/올라오다 | 좁쌀 | spots
      cystic + SPOTS`,
    suggests: `break/broke out
      FACE | chin + SPOTS`,
    hints: "FACE",
  },
  "athletes-foot": {
    outranks: `무좀, 백선, athlete foot, tinea
      발가락 사이 | between toe + ITCH | PUS | 갈라지다 | 벗겨지다 | 짓무르다 | 각질 | peel | crack | white`,
    means: `FOOT + ITCH | 각질 | 껍질 | 허물 | peel | flaky
      FOOT | NAIL + 곰팡이 | 두꺼워지다 | fungus | fungal | thick | crumbly`,
    suggests: "발가락 사이, 완선, between toe, jock itch",
  },
  "ingrown-nail": {
    outranks: `내향성, 생인손, 조갑주위염, paronychia, hangnail
      NAIL + PUS | SWOLLEN | INFLAMED | 파고들다 | 파고 | 내성 | ingrown | ingrowing | dig | grow into
        | cut into
      FINGER_OR_TOE + RED | PUS | SWOLLEN + NAIL`,
    means: `거스러미
      NAIL + PAIN | RED`,
    hints: "NAIL",
  },
  "changing-mole": {
    outranks: `점 | mole | freckle | birthmark + BLOOD | ITCH | 커지다 | 변하다 | 모양 | 색 | 색깔 | 진해지다 | 번지다
        | change | bigger | grow | grown | darker | irregular`,
    means: `흑색종, 피부암, 검버섯, mole, melanoma, skin cancer
      점 + 생기다
      dark/black/brown spot/patch + SKIN | change | bigger | grow | new
      mark | spot | patch + ragged | uneven/irregular edge/border | change color/colour/shape`,
    suggests: "검은/까만 점",
  },
  "hair-loss": {
    outranks: `탈모, 땜빵, 대머리, 머리 빠지다, alopecia, bald, hairloss, balding
      HAIR + 빠지다 | 가늘다 | 줄다 | 휑하다 | loss | lose | lost | fall | fell | thin | shed | clump
        | fell/came/coming out
      머리 | 머리 감다 | 빗다 + 빠지다 + 한 움큼 | 숭숭 | 많이 | 뭉텅 | 우수수
      머리 감다 + 빠지다`,
    means: `엠자, m 자
      HEAD + 한 움큼 | 숭숭 | 휑하다
      scalp | 두피 | 정수리 + 훤하다 | 비어 | 비치다 | showing
      머리 + 비었어 | 비어 | 동전만
      이마 + 넓어지다
      recede + HAIR`,
    suggests: `thinning
      HAIR + brush | comb | shower | pillow | drain | weak`,
    hints: "HAIR",
  },
  sunburn: {
    outranks: `일광화상, sunburn, sunburnt
      SUN + RED | BURNING | BLISTER | 탔다 | 타서 | 익다 | 화상 | 벗겨지다 | 껍질 | burnt | peel`,
    means: `SKIN | BACK | SHOULDER | FACE & 탔다 | 타서 | 익었
      fried | burnt | lobster + WATER | peel
      SUN + lobster | too long | forgot`,
    hints: "SUN",
  },
  "wound-infection": {
    outranks: `WOUND | CUT | scrape | graze + PUS | INFLAMED | DISCHARGE
      WOUND + RED | SWOLLEN | HOT
      WOUND | CUT + 아물다 | heal & NOT
      CUT + RED + SWOLLEN | HOT
      뚫은 데/곳 | 피어싱 | piercing + PUS | SWOLLEN + EAR | NOSE | BELLY
      WOUND | CUT | scrape | graze | 까진 + PUS + UNWELL | RED | SWOLLEN`,
    means: `덧나다, 욕창, bedsore
      WOUND + PERSISTS | PAIN | UNWELL | YELLOW | green`,
    suggests: "파상풍, PUS, tetanus, infected",
    hints: "WOUND",
  },
};
