import { anyOf, except, together, unless, unlessNear, words } from "../../engine/patterns";
import { PREGNANT } from "../body";
import { happeningNow } from "../circumstances";

const BABY_COMING = except(
  {
    ko: `아기/애/아이/아가/태아 나오다/나올라, 아기/애/아이/태아 곧/금방 나오다,
      아기/애/아이/태아 머리/발/다리 보이다/나오다/만져지다, 탯줄 나오다/보이다/감기다, 탯줄 먼저,
      집/차/화장실/택시/길 아기/애 낳다, 집/차/화장실/택시/길 출산/분만/낳았, 출산/분만 임박/직전/중이/중입/중인/시작, 아를 낳고 있다, 아기/애 반쯤/절반/반 나오다,
      지금/방금/곧 낳다/출산, 방금 아기/애 낳다, 아기/애 내려와요/내려온다/빠져나오다, 탯줄 ... 나오다/보이다/빠지다,
      탯줄 어떻게/어떡/잘라야, 아기/애/아이 낳을 것/거 같다, 아기/애/아이 낳고 있다,
      아기/애/아이/태아 엉덩이/손/팔 나오다, 탯줄 붙어/연결/달리다/이어져, 태반 안 나오다,
      욕실/거실/바닥/방 출산/분만/낳았, 욕실/거실/바닥/방 아기/애 낳다, 집/차/화장실/택시 에서 태어났,
      구급차/119 오기 전 아기/애 태어나다`,
    en: `baby coming, crowning, see/feel baby head, baby head out/showing/coming/visible, giving birth,
      about to give birth, having baby now, delivering baby, baby came/is out, just gave birth, gave birth at home,
      gave birth in car/bathroom/toilet, born at/in home/car/bathroom/taxi, cord hanging/came/coming out, cord prolapse,
      can see/feel the head, head coming out, wife/she/girlfriend/partner delivering, baby ... coming out,
      having baby in car/bathroom/taxi, she having baby, baby on way out, baby about to born/come, baby being born,
      pushing baby out, about to have/deliver baby,
      wife/she/i/girlfriend/partner/woman delivered in/on/at home/bathroom/car/taxi/floor/toilet, just delivered baby,
      baby foot/leg/arm/bottom out/showing, baby come out/now, baby drop/slip/fall/slide out of her,
      baby dropping/slipping out, had baby at/in/on home/car/bathroom/taxi/floor/toilet,
      just/accidentally delivered in/on/at, delivered at home, cord attached, cut/clamp/tie umbilical,
      baby here ... cord, just had baby in/on/at,
      baby arrived/born before/on/in midwife/ambulance/paramedic/floor/car/bathroom, he/baby just born,
      placenta still/not, afterbirth, baby not going to wait, baby not wait, having this baby,
      had baby in bath/kitchen/hallway/tub, baby halfway/half out, head is out, baby wants out now, the head out,
      cord come/slip/drop out, see/feel the cord, can see/feel top of the head`,
  },
  {
    // The particle "에" sounds like "애".
    ko: `약관에/시험에/책에/뉴스에/방송에/티비에/드라마에/영화에/검사에/사진에/화면에 나오다`,
    en: `baby coming down/home/next/in, after/since/before/about giving birth,
      head of ... pimple/tick/splinter/boil/zit/spot, get/got/pull/squeeze/dig/take the head out, head out of/to/for`,
  },
);

const IN_LABOUR = words({
  ko: `진통, 산통, 양수 터지다/쏟아지다/흐르다/나오다`,
  en: `contractions, contraction, in labor/labour, into labor/labour, water break, labor/labour and/pain/started`,
});

const URGE_TO_PUSH = words({
  ko: `힘 들어가다/주고/줘야, 힘 저절로, 나올 것/거 같다, 나오려, 머리 보이다/나오다/만져지다, 밑 빠지다,
    힘 주다/주어지다, 똥/대변 마렵다, 밀고 내려오다`,
  en: `need/urge/have/want/got to push, pushing, see/feel head, head/foot/leg/arm/cord out/showing/coming, bearing down, coming now/fast,
    bear down, feel like ... poop/poo`,
});

const CLOSE_TOGETHER = words({
  ko: `1~5/일/이/삼/오 분 간격/마다/주기, 간격 1~5 분, 쉴 새/틈 없다, 못 참다, 못 가다, 심하다, 쉬지 않고, 연달아, 끊임없이`,
  en: `1~5/one/two/three/four/five/a minute/min apart, every 1~5/two/three/four/five/few/couple minute/min,
    every minute, back to back, close together, not make it, nonstop, strong, on top of each/one, thick and fast,
    one after other/another, no gap/break`,
});

const LABOUR = except(IN_LABOUR, {
  ko: `진통제, 진통 소염제/효과/주사, 소염 진통, 영아 산통`,
  en: `muscle/ventricular/atrial/stomach contraction`,
});

export const birth = happeningNow(
  unless(BABY_COMING, {
    ko: `다음 달/주, 언제, 준비물, 배꼽, 생후`,
    en: `next month/week, tooth, teeth, stump, days old, tick, pimple, splinter, boil, zit, smell, belly button, navel,
      born last/yesterday`,
  }),
  together(LABOUR, anyOf(URGE_TO_PUSH, CLOSE_TOGETHER)),
  unless(
    { en: `she/wife/partner/girlfriend need/want/got/have to push, she/wife/partner/girlfriend urge to push` },
    { en: `poo, poop, constipated, pee, wee, push herself/through/it/me/him/the/hard` },
  ),
  together({ en: `cut/clamp/tie cord` }, { en: `baby here/out/born/arrived/came` }),
  together(
    PREGNANT,
    { ko: `아프다, 통증`, en: `pain, cramp` },
    { ko: `1~5 분 간격/마다`, en: `every 1~5 minute/min, 1~5 minute/min apart` },
  ),
  together(PREGNANT, {
    ko: `머리 보이다/나오다/만져지다, 나올 것/거 같다, 힘 저절로, 자꾸/계속/밑/아래 힘 들어가다, 힘 주고 싶다,
      다리 사이 ... 만져지다/보이다/나오다, 밑/아래 ... 나오다 것/거, 밑/아래 빠져나오다/만져지다/밀려나오다`,
    en: `need/urge/have/want to push, see/feel head, something coming out, body pushing, something between legs,
      cannot stop pushing, bear down, water/fluid gush, gush of water/fluid`,
  }),
  unlessNear(
    { ko: `양수 터지다/쏟아지다`, en: `water broke/broken, waters gone/went` },
    { en: `building, pipe, heater` },
  ),
);
