import { anyOf, except, near, together, unless, unlessNear, words } from "../../engine/patterns";
import { IN_SHOCK, PREGNANT } from "../body";
import { ALARM, happeningNow, SLIGHT } from "../circumstances";

const BLOOD = except(
  { ko: `피, 출혈, 하혈, 핏물, 선혈, 혈변, 핏줄기, 핏덩이, 핏덩어리`, en: `blood, bleed` },
  {
    ko: `피 검사/뽑다, 뇌출혈`,
    en: `blood pressure/sugar/test/work/type/thinner/donation/draw/count/cell/vessel/flow/level,
      give/donate/draw/drew blood`,
  },
);

const POURING = words({
  ko: `철철, 콸콸, 줄줄, 펑펑, 솟구치다, 솟다, 뿜다, 분수, 쏟다, 쏟아지다, 흥건, 범벅, 낭자, 웅덩이, 바가지, 사발, 대량,
    과다, 다량, 울컥울컥, 왈칵, 흠뻑, 사방, 수건/옷/붕대/이불/바지 젖다/적시다, 온통, 대야, 양동이, 뚝뚝, 주르륵, 쫙,
    뿜어져, 튀다, 패드/생리대/기저귀 ... 젖다/넘치다, 가득, 타고 흐르다, 흘러 넘치다, 한가득, 쏟았, 멈출 줄,
    감당 안 되다, 쭉쭉, 수도꼭지, 폭포, 홍수, 물처럼, 비 오듯, 끝없이, 끊임없이, 쉴 새, 어마어마, 엄청나다, 무지막지,
    미친듯이, 질질, 벌컥벌컥, 꿀렁꿀렁, 좔좔, 퐁퐁, 찍찍, 쫙쫙, 물총, 심장/맥박 뛸 때마다, 바닥 ... 고이다/번지다,
    확 나오다/터지다, 봇물, 터져 나오다, 한강이, 계속 흘러내리다, 다리/허벅지 흘러내리다`,
  en: `gush, spurt, squirt, pour, spray, pump out, streaming, shooting out, everywhere, all over, pool, puddle, profuse,
    profusely, soak, drenched, covered in, uncontrollable, uncontrollably, uncontrolled, massive, bucket, pump, flowing,
    flood, spew, spout, fountain, bowl of, bowlful, cup, pint, litre, liter, saturate, running down, too much, full of,
    filling, dripping down, tap, faucet, hose, river, waterfall, pulsing, pulsating, rushing out, ton, gallon,
    huge/large/crazy/insane amount, out of control, like pig, heavily, jet, shoot, run out,
    floor/bed/sheet/carpet red/covered, mouthfuls of, cupful, mugful, sinkful, hosing, up wall/walls, across room`,
});

const A_LOT_OF_BLOOD = words({
  ko: `피/출혈/하혈 많이/엄청/심하게/겁나/억수로/미친듯이 나다/나오다/흐르다/흘리다/하다/있다,
    출혈/하혈 심하다/심각/많다, 심한/심각한 출혈/하혈, 피 너무 많다/나다, 피투성이, 피범벅, 피바다, 대출혈,
    동맥/경동맥 끊어지다/잘리다/터지다/베다/베이다/출혈/찢어지다, 피 ... 많이 나다/나오다/흘리다/흐르다, 피 장난 아니다,
    혈변/피똥 엄청/많이/잔뜩, 패드/생리대/오버나이트 ... 분마다/분만 ... 젖다/갈다/넘치다,
    피로 젖다/물들다/흥건/범벅/뒤덮이다/가득/흠뻑/도배, 지혈대, 핏줄/혈관 끊어지다/잘리다, 투석 혈관/부위 터지다,
    정맥류/동정맥루/대동맥 터지다/파열`,
  en: `heavy/severe/major/serious/bad/heavily/badly bleeding, bleed heavily/heavy/badly/bad/severely/severe/lot/much,
    bleed like crazy/mad/hell/anything, bleeding out, bleed to death, lot/ton/load of blood, so/too/very much blood,
    many blood, severe/major blood loss, hemorrhaging, haemorrhaging, hemorrhage, haemorrhage,
    cut/hit/sever/nick/slice artery, arterial bleed, bleed through, lose ... pint/litre/liter,
    soak/fill ... pad every/in ... minute/min, bandage/gauze/dressing soak through,
    soak through ... towels/bandages/dressings,
    gush/spurt/spray/pump from ... wrist/neck/thigh/arm/leg/head/wound/cut/groin, need/apply/put/tie/make tourniquet,
    bloodbath, fistula/graft/artery/aorta burst/ruptured, varicose vein burst/ruptured/popped, bleed load/bucket/ton,
    bleed like ... pig, leg/arm/head/hand/foot/wound/cut/it pissing blood, pissing with/out blood, blood pissing out,
    claret everywhere, lose blood fast, bleeding/blood ... not keep up,
    bandage/gauze/dressing soaked/saturated and ... dripping/running`,
});

const WILL_NOT_STOP = words({
  ko: `안 멈추다/멎다/그치다/잡히다, 못 멈추다, 멈출 생각/기미, 멈추지/멈추질 안, 멈출/그칠 생각/기미 안/없다,
    쉬지 않고, 눌러도/막아도/압박해도 소용/효과 없다`,
  en: `not/cannot stop/slow/control/quit/stem/staunch, not let up, cannot get it to stop, nonstop, non stop,
    keep coming/flowing, cannot/not get ... to stop, cannot/not ... under control, no stop, not clot, keep pouring,
    cannot make it stop, nothing stop, pressure/pressing not help/work/do/hold, cannot keep up with`,
});

const BRINGING_UP_BLOOD = words({
  ko: `피 토하다, 토혈, 각혈, 객혈, 피토, 토했는데/토에서 피, 피 ... 토하다, 입에서 피 쏟다/나오다,
    핏덩이/핏덩어리 토하다, 검붉다/커피색/짜장 ... 토하다, 입/목 핏덩이/핏덩어리 나오다/올라오다/넘어오다, 피 게우다`,
  en: `vomit/puke/throw/cough blood, vomit/puke/throw/cough/bring up blood, like coffee grounds, vomit/puke ... blood,
    throw/cough/bring up ... blood, coffee ground vomit, hematemesis, being/been sick ... blood, spew blood`,
});

/** Bleeding that is rarely dangerous, which the questions sort out, or that is only of money. */
const USUALLY_MINOR = words({
  ko: `생리, 월경, 코피, 코에서, 잇몸, 양치, 치질, 치핵, 항문, 여드름, 뾰루지, 면도, 종이, 거스러미, 딱지, 사랑니, 발치,
    손톱, 입술, 가래, 병원비, 지출, 돈, 비용, 발톱`,
  en: `period, menstrual, menstruation, menses, cycle, menopause, spotting, nose, nosebleed, gum, floss, brushing,
    hemorrhoid, haemorrhoid, piles, pimple, zit, shaving, paper cut, papercut, hangnail, scab, tooth, streak, speck,
    subconjunctival, toenail, fingernail`,
});

const STOPPED = words({
  ko: `지금/이제/이젠 멈췄/멎었/그쳤, 멈췄어/멎었어/멈췄는데/멈췄고, 지혈 됐/했어`,
  en: `it/bleeding/but/now stopped, it/bleeding/now is under control`,
});

const FAINT = anyOf(IN_SHOCK, { ko: `어지럽다`, en: `dizzy, lightheaded` });

const STILL_BLEEDING = words({
  ko: `피/출혈 계속/아직/여전히/자꾸 나다/나오다/흐르다/되다/새다/배다/스미다/번지다/솟다,
    계속/아직 피 나다/나오다/흐르다/흘리다, 분째/시간째 피, 피 새다/스미다/번지다, 사이로 피`,
  en: `still/keep/continue bleeding, continue to bleed, bleeding for, blood still/keep coming,
    blood leak/seep/come/run through`,
});

const PRESSED_OR_WAITED = words({
  ko: `눌러도/누르는데/눌렀는데/누르고, 막아도/막았는데, 감아도/감았는데, 지혈, 압박, 10~90 분, 한/두/1~5 시간`,
  en: `press, pressure, 10~90/ten/twenty/thirty minute/min, hour, tourniquet`,
});

const DEEP_WOUND = words({
  ko: `깊게/깊이/깊숙이/크게 베다/베이다/찢어지다/찔리다/패이다, 상처 깊다, 전기톱, 그라인더, 예초기, 도끼, 낫에, 살점`,
  en: `deep cut/gash/wound/laceration, cut/gash/wound deep, gash, gaping, chainsaw, grinder, axe, machete,
    circular/table saw, slice ... open, mauled`,
});

const WOUND = anyOf(DEEP_WOUND, {
  ko: `베었/베였/베여/베어/베인/비었/비어가, 찢어졌/찢어져, 찔렸/찔려, 상처, 꿰맨/수술한 데/곳/자리/부위`,
  en: `cut, wound, sliced, slashed, laceration, stitches, varicose vein,
    arm/hand/leg/fist/foot through window/glass/door, stanley knife, box cutter, slipped with knife/saw/chisel/blade,
    knife/saw/chisel/blade slipped`,
});

const SOAKING = words({
  ko: `수건/붕대/거즈/옷/바지/이불 ... 젖다/흠뻑/적시다/빨갛다, 흥건, 철철, 콸콸,
    휴지/거즈/수건/타올/타월/붕대 ... 다 쓰다`,
  en: `soak through, soak ... towel/bandage/shirt, towel/bandage/shirt ... soaked, gushing, spurting, squirting,
    pumping out, pouring out, it keep running/pouring/flowing, roll/box of ... towel/tissue/gauze,
    go/bleed/been through ... towels/bandages/dressings/cloths/rags/shirts, second/third/fourth towel/bandage/dressing`,
});

const GAVE_BIRTH = words({
  ko: `출산, 산후, 분만, 제왕절개, 유산`,
  en: `give birth, postpartum, c section, miscarriage, had baby, caesarean, cesarean, miscarrying`,
});

const HEAVY = anyOf(
  except(A_LOT_OF_BLOOD, { en: `blood test/work/pressure/sugar/draw/thinner` }),
  near(BLOOD, POURING),
  together(
    BLOOD,
    unlessNear(WILL_NOT_STOP, {
      ko: `기침, 설사, 울음, 딸꾹질, 콧물`,
      en: `cough, cry, itch, scratch, sneeze, pick, think, stop going/peeing/worrying`,
    }),
  ),
  together(anyOf(BLOOD, WOUND), SOAKING),
  together(GAVE_BIRTH, {
    ko: `패드/생리대 ... 흠뻑/넘치다, 주먹 ... 덩어리/핏덩이`,
    en: `soak/flood/fill ... pad, huge/big/large clot, i/she flooding, clot size of`,
  }),
  { ko: `지혈 안 되다, 지혈 소용/효과 없다, 눌러도/막아도/압박해도/지혈해도 피 나다/나오다/흐르다` },
  together(
    { en: `pressing/pushing on/down, put/hold/apply pressure` },
    { en: `not help/work/slow, no difference` },
    BLOOD,
  ),
  together(
    WOUND,
    except(
      { en: `cannot stem/staunch, it pouring/pumping/streaming/flowing/spraying, cannot stop flow` },
      { en: `pouring outside/down/with` },
    ),
  ),
  together(STILL_BLEEDING, anyOf(PRESSED_OR_WAITED, DEEP_WOUND)),
  together(BLOOD, ALARM),
  together({ ko: `피 뱉다/넘어오다, 입/목 피 나다/나오다` }, { ko: `편도/편도선 수술/절제` }),
  together(DEEP_WOUND, anyOf(POURING, WILL_NOT_STOP, FAINT, { en: `through ... towel/bandage/shirt/gauze` })),
  unlessNear(BRINGING_UP_BLOOD, SLIGHT, { ko: `심정, 노력, 각오` }),
);

const BLACK_STOOL = words({
  ko: `흑변, 흑색변, 짜장/자장/춘장/타르 같은/색 변/똥/설사, 새까맣다/시커멓다/검다 변/똥/설사, 혈변, 피똥`,
  en: `black/tarry/maroon/bloody stool/poo/poop/diarrhea, stool/poo/poop ... tar`,
});

const THINNED_BLOOD = words({
  ko: `와파린, 항응고제, 혈전약, 혈우병, 피 묽다 약`,
  en: `warfarin, coumadin, eliquis, xarelto, thinner, anticoagulant, hemophilia, haemophilia`,
});

const ENDLESS_NOSEBLEED = together(
  { ko: `코피`, en: `nosebleed, nose bleed` },
  { ko: `30~90 분, 한/두/세/1~9 시간`, en: `30~90/thirty/forty minute/min, for/over/half ... hour` },
  WILL_NOT_STOP,
);

const SQUEAMISH = words({ ko: `피 보면, 채혈, 헌혈`, en: `sight of blood, when i see blood` });

export const heavyBleeding = happeningNow(
  together(
    { ko: `동맥, 혈관, 핏줄`, en: `artery, vein` },
    { ko: `뿜다, 솟구치다, 콸콸, 철철`, en: `puddle, spurt, gush, spraying, pouring` },
  ),
  unless(HEAVY, USUALLY_MINOR, STOPPED, { ko: `살짝`, en: `small/tiny/little cut/nick/scratch` }),
  together(HEAVY, anyOf(FAINT, PREGNANT)),
  unless(ENDLESS_NOSEBLEED, STOPPED),
  together(BLACK_STOOL, FAINT),
  unless(together(STILL_BLEEDING, THINNED_BLOOD), USUALLY_MINOR, STOPPED),
  unless(together(BLOOD, IN_SHOCK), SQUEAMISH),
);
