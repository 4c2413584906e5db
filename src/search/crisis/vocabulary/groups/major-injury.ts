import { anyOf, except, near, phrase, together, unless, unlessNear, words } from "../../engine/patterns";
import { DROWSY } from "../body";
import { A_COMPARISON, happeningNow } from "../circumstances";
import { CRASH, DANGEROUS_ACCIDENT, FELL } from "./accidents";

const TRUNK_OR_HEAD = words({
  ko: `다리, 배, 복부, 가슴, 옆구리, 등, 목, 머리, 허벅지, 몸, 눈`,
  en: `chest, stomach, belly, abdomen, back, neck, head, skull, thigh, side, body, eye, leg`,
});

const STABBED_OR_SHOT = unlessNear(
  anyOf(
    {
      ko: `칼/흉기/식칼 찔리다/맞다/찔렀, 총 맞다, 총상, 관통, 칼부림,
        칼/흉기/식칼/과도/가위 ... 찔렀/찔렸/찔려/찔림/찔린/찌름`,
      en: `stabbed, stab/gunshot/bullet/knife wound, gunshot, impaled, knifed, been/was/got/is shot,
        shot in chest/head/stomach/leg/neck, shot him/himself/herself/me, glassed, shanked, been/got bottled/slashed,
        throat cut/slit/slashed, took bullet, gun went off`,
    },
    near(
      {
        ko: `칼, 철근, 쇠파이프, 파이프, 꼬챙이, 유리, 나뭇가지, 칼날, 날이, 쇠, 파편, 창살, 화살, 드릴, 못이, 대못, 타카, 송곳, 드라이버`,
        en: `knife, rod, rebar, pole, pipe, arrow, spike, blade, shard, glass, piece of metal/wood, branch, screwdriver,
          scissors, stake`,
      },
      {
        ko: `박히다, 꽂히다, 뚫다, 찔리다, 깊이/깊게 들어가다`,
        en: `stuck, sticking, lodged, embedded, through, still in, went/flew/driven/deep into, pierced, punctured`,
      },
      TRUNK_OR_HEAD,
    ),
  ),
  A_COMPARISON,
  {
    ko: `손가락, 손끝, 살짝`,
    en: `finger, thumb, toe, pencil, needle, fork, flu, vaccine, steroid, cortisone, a/my/his/her/the shot,
      knee/nerve/memory/back/voice/sleep shot`,
  },
);

const SEVERED = except(
  anyOf(
    phrase(
      {
        ko: `손가락, 발가락, 손, 발, 팔, 다리, 손목, 발목, 엄지, 검지, 귀, 손가락 한/두/세/1~5 개/마디`,
        en: `finger, thumb, toe, hand, foot, arm, leg, limb, ear`,
      },
      {
        ko: `잘리다, 짤리다, 절단, 떨어져 나가다, 으스러졌, 으깨지다, 뭉개지다, 짓이겨지다, 너덜, 덜렁, 날아갔`,
        en: `severed, cut/chopped/torn/ripped/sliced/blown/sawn/taken/bitten/sheared/came off, mangled, amputated,
          crushed and, degloved, ripped open, shredded`,
      },
    ),
    {
      en: `sever/amputate finger/thumb/toe/hand/foot/arm/leg/limb,
        cut/chop/slice/saw/rip/tore/took off finger/thumb/toe/hand/foot/arm/leg/two/three,
        cut/chop/slice/saw/rip/tore/bit/blew ... finger/thumb/toe/hand/foot/arm/leg/ear/fingertip off,
        cut/chop/slice off ... finger/thumb/toe/fingertip, lost ... finger/thumb/hand/arm/leg in/to,
        finger/thumb/hand/foot hanging off/by, took finger/thumb/hand/foot/arm/leg off, took 2~5/two/three/four finger off, finger/thumb/hand/foot/toe clean off`,
    },
  ),
  { ko: `잘리는/잘릴/잘려나가는/나갈/나가는, 안았는데 팔/다리 덜렁` },
);

const BROKEN_OPEN = words({
  ko: `뼈 보이다/드러나다, 뼈 밖으로, 뼈 살/피부 뚫다, 부러지다 뼈 튀어나오다, 뼈 튀어나왔, 개방성/개방 골절,
    두개골 골절/함몰/깨지다, 머리 깨졌/깨져서/터졌/함몰, 내장/창자 나오다/쏟아지다/튀어나오다/보이다,
    목/척추/목뼈/경추 부러졌/꺾였/골절, 뼈 ... 밖으로/뚫고/삐져, 뼈 튀어나옴,
    다리/허벅지 ... 반대로/반대쪽/거꾸로 꺾이다/돌아가다, 배 갈라지다, 뇌 보이다,
    톱/전기톱/그라인더/예초기 썰리다/갈리다/잘리다, 장기 보이다/나오다/쏟아지다/튀어나오다`,
  en: `bone stick/poke/come/protrude out/through, bone/skull exposed/showing/visible/protruding, see bone/skull,
    bone through skin, open/compound fracture, skull fracture/cracked/caved, crack/split/smash head/skull open,
    head split/cracked open, gut/intestine hanging/coming/spilling out, broke/broken neck/spine, bone ... through skin,
    bone out of ... leg/arm/skin, leg ... wrong way/direction, leg snapped, brain/organ visible/showing/exposed,
    saw/chainsaw/blade/bullet/spike/rod go through/into, chainsaw/propeller cut/caught/hit,
    guts/intestine/insides/skull showing/visible/exposed, see guts/intestine/skull/brain,
    caught/cut/hit/got ... with/by/in chainsaw/propeller/auger/chipper,
    nail in/into/through chest/skull/neck/stomach/eye, shot nail into, leg/arm facing wrong way,
    grinder/saw/chainsaw/axe/drill/pitchfork through/into leg/arm/thigh/neck/foot/hand/stomach/chest`,
});

const CRUSHED = words({
  ko: `기계/프레스/롤러/벨트/컨베이어 끼이다/끼다/빨려/말려/눌리다, 깔렸/깔려, 매몰, 건물/천장/담/벽/흙더미 무너지다,
    차 안 갇히다, 폭발 사고, 가스/가스통/보일러 폭발/터졌,
    기계/프레스/롤러/컨베이어/분쇄기/절단기/탈곡기/콤바인 ... 끼이다/끼다/빨려/말려/눌리다/들어갔,
    사람/운전자 끼어/끼였/갇히다, 담벼락/담장/축대/지붕/토사/비계/터널/갱도 무너지다/붕괴/덮치다,
    흙/토사/잔해/눈사태/산사태 묻히다/파묻히다/휩쓸리다, 장롱/서랍장/책장/냉장고/자재/철판 ... 덮치다,
    몸/몸통/머리/목/가슴/허리 끼였/끼여/끼임, 부탄가스/가스통/버너/압력솥/폭죽 ... 터졌/터져/터지면서/폭발, 물고 안 놓다/놔`,
  en: `crushed/pinned/trapped/buried under/beneath/between, crushed by machine/car/truck/tree/wall/beam,
    trapped in car/wreck/wreckage/machine/fire/rubble,
    caught/stuck/crushed/pulled/sucked/dragged/trapped/mangled in/into machine/machinery/auger/press/conveyor,
    building/roof/ceiling/wall collapsed, gas explosion, in explosion,
    he/she/they/driver/passenger/someone pinned/trapped,
    tree/wall/beam/dresser/bookshelf/bookcase/wardrobe/tv/fridge/car fell on him/her/son/daughter/toddler/child/baby/top,
    caught/stuck/crushed/pulled in/into ... machine/machinery/grinder/mower/shredder/lathe/mixer/saw/thresher,
    wall/roof/ceiling/tree/beam/trench/load came/caved/toppled ... on, buried in/by rubble/landslide/avalanche/trench,
    trampled, gored, mauled, he/she/got squashed/crushed between/under, savaged, dog ... not let go,
    dresser/drawers/bookshelf/bookcase/wardrobe/tv/fridge/cabinet/gate/goalpost tip/topple/fall/come ... on him`,
});

const STRUCK_BY_A_LOAD = together(
  { ko: `머리 떨어지다/맞다/찍히다/가격`, en: `fell/landed/dropped on head, hit/struck ... head` },
  {
    ko: `쇠파이프, 철근, 벽돌, 철판, 바위, 낙석, 간판, 자재, 망치, 아령, 역기`,
    en: `steel, brick, beam, concrete, boulder, hammer, girder, barbell, crowbar`,
  },
);

const MAULED = together(
  { ko: `물어뜯다, 뜯기다, 뜯어지다`, en: `rip/tore/torn ... open/off/apart` },
  { ko: `개가/개한테/개에게, 맹견, 멧돼지, 곰`, en: `dog, boar, bear, shark` },
  { ko: `얼굴, 목, 배, 머리, 살점`, en: `face, neck, throat, stomach, scalp, arm, leg` },
);

const BADLY_BURNED = anyOf(
  {
    ko: `몸/옷/머리 불 붙다, 전신/중화상 화상, 중화상, 3 도 화상`,
    en: `clothes/clothing/hair/he/she/shirt caught fire, clothes/clothing/hair/he/she/shirt caught on fire,
      clothes/he/she on fire, third/rd degree burn,
      grill/barbecue/bbq/firework/stove/heater/tank/canister/battery/cooker/boiler/petrol/gas blew up,
      grill/barbecue/bbq/firework/stove/heater/tank/canister/cooker/boiler exploded, he went up in flames,
      set himself/myself on fire, set himself/myself alight, he/clothes/hair/sleeve/nightie caught alight, engulfed,
      acid thrown, threw acid`,
  },
  unless(
    together(
      {
        ko: `화상, 데이다/데었, 끓다, 솥/곰솥/냄비/주전자/포트/뚝배기 엎어지다/쏟아지다/엎다, 뜨거운 물/기름/국/국물, 염산, 황산`,
        en: `burned, burnt, burns, scalded, boiling water/oil, hot oil, kettle, acid`,
      },
      {
        ko: `온몸, 전신, 상반신, 하반신, 불길, 화재, 크게/심하게 데다/데이다, 불 나다, 심한 화상, 뒤집어 쓰다,
          피부/살 녹다/벗겨지다, 까맣게, 얼굴/가슴/머리/몸 ... 쏟아지다/쏟다/엎다`,
        en: `all over, whole/entire/half body, most/half of body, charred, skin melting/peeling/coming off,
          badly/severely burned/burnt, severe burns, over/on/in ... face and, over ... head/chest, over himself/myself,
          down his/her front/chest/back`,
      },
    ),
    { ko: `햇볕, 햇빛, 선탠, 일광`, en: `sun, sunburn, beach, itch` },
  ),
);

const A_BLOW = anyOf(CRASH, FELL, {
  ko: `넘어지다, 부딪히다, 부딪치다, 다이빙, 머리 맞다/박다/다치다/찧다, 머리 ... 맞다/박다/다치다/찧다, 폭행, 구타,
    두들겨 맞았/맞고`,
  en: `accident, dived, dove, diving, tackled, hit/bang/smash head, head injury, hit/kicked/struck in/on head, beaten,
    assaulted, thrown off/from, bucked off, came/come off, landed on, scrum, wiped out, over handlebars/bars,
    trampoline`,
});

const SPINE_OR_BRAIN_HURT = words({
  ko: `다리/팔다리/하반신/몸/아래 감각 없다, 팔다리/하반신/몸/목 안/못 움직이다, 다리 안 움직이다,
    하반신/전신/사지 마비, 귀 피/물/액체/맑은, 동공, 하체/팔다리 못 쓰다, 머리 움푹/함몰`,
  en: `neck ... angle/bent/twisted/snapped, cannot feel/move legs/body/anything/arms, cannot feel leg/foot,
    he/she cannot move, shallow end/water and cannot move, cannot feel ... below/from waist/neck/chest, paralyzed,
    paralysed, no feeling in legs, blood/fluid/bleed from ear, blood/fluid come/leak from/out, pupil,
    dent in head/skull, head/skull dented/caved`,
});

export const majorInjury = happeningNow(
  DANGEROUS_ACCIDENT,
  STABBED_OR_SHOT,
  SEVERED,
  unlessNear(anyOf(BROKEN_OPEN, CRUSHED), A_COMPARISON, {
    ko: `말라서, 무지외반증, 거북목, 결절종, 일/업무/과제/빚/서류 깔리다`,
    en: `bunion, spur, skinny, under work/debt/paperwork/stress/blanket/deadline`,
  }),
  BADLY_BURNED,
  unless(STRUCK_BY_A_LOAD, A_COMPARISON, { ko: `맞은 듯/것/거` }),
  MAULED,
  together(A_BLOW, anyOf(SPINE_OR_BRAIN_HURT, { ko: `뼈 튀어나오다` })),
  together(
    A_BLOW,
    { ko: `머리, 뒤통수`, en: `head` },
    anyOf(DROWSY, { ko: `계속/자꾸/분수 토하다/구토`, en: `keep vomiting/throwing, vomit/threw ... times` }),
  ),
  together(
    FELL,
    { ko: `계단, 산, 비탈`, en: `stairs, staircase, steps, horse, hill` },
    { ko: `못 움직이다/일어나다, 꼼짝`, en: `and cannot move, cannot/not get up, not moving` },
  ),
  { ko: `크게 다쳤/다치셨, 중상`, en: `seriously/critically/severely/badly injured/wounded` },
);
