import { anyOf, near, phrase, together, unless, words } from "../../engine/patterns";
import { BREATHLESS, CANNOT_SPEAK, IN_SHOCK, LIMP, SWOLLEN, VOMITING } from "../body";
import { happeningNow, SUDDENLY } from "../circumstances";

const ANAPHYLAXIS = words({
  ko: `아나필락시스, 아나필락틱, 아나필라시스, 아낙필라시스, 알레르기/알러지/과민성 쇼크,
    에피펜 맞다/놓다/놨/찌르다/썼/사용했, 심한/급성 알레르기/알러지 반응, 젝스트/에피네프린/에피펜 ... 맞았/놨/놓았/찔렀/썼`,
  en: `anaphylaxis, anaphylactic, allergic/allergy shock, severe/serious/massive allergic reaction,
    used/gave/injected/using epipen/epi/epinephrine/adrenaline, gave him/her epipen/epi,
    bad/major/huge allergic reaction, need epipen/epi ... now, used/gave/given/injected/had adrenaline/allergy pen,
    given/administered/did epipen, used/gave auto injector, jab/stab/inject him/myself with epipen, second epipen`,
});

const TRIGGER = words({
  ko: `알레르기, 알러지, 벌/말벌/땅벌 쏘이다/쐬다/물리다, 말벌, 봉침, 땅콩, 견과류, 호두, 새우, 꽃게, 게장, 갑각류,
    조개, 메밀, 복숭아, 계란, 달걀, 우유, 조영제, 항생제, 페니실린, 주사/백신 맞다, 먹고, 먹은, 먹었, 먹자마자, 아몬드,
    먹였, 먹다가, 먹더니, 염색약, 링거/수액/접종, 쏘이다, 불개미, 지네, 라텍스, 염색, 급식, 소염제, 약 바꾸다,
    새/처음 약`,
  en: `allergic, allergy, reaction, sting, bee, wasp, hornet, peanut, nut, cashew, walnut, shrimp, prawn, shellfish,
    crab, lobster, seafood, sesame, egg, penicillin, amoxicillin, antibiotic, contrast, injection, epipen,
    after eat/take, ate, new medicine/medication/pill, bite of, almond, latex, after dinner/lunch/meal,
    after shot/jab/vaccine/infusion/iv/milk/formula, fire ant, hair dye, pistachio, hazelnut, pecan, soy, buckwheat,
    ibuprofen, aspirin, naproxen, lunch, dinner, new med/drug/antibiotic`,
});

const HIVES = words({
  ko: `두드러기, 두드레기, 두드래기, 온몸 발진/가렵다/빨갛다/붉다/붓다, 전신/몸 발진/가렵다/새빨갛다/뒤집어지다, 팽진`,
  en: `hives, welts, rash/itchy/itching/red all over, rash everywhere, covered in rash/bumps/blotches, itch all over,
    swell all over, whole/full body rash/itch/red, blotchy, bright red`,
});

const THROAT_CLOSING = anyOf(
  {
    ko: `목/목구멍/기도 조이다/조여/좁아지다/막히다/쪼이다, 기도 붓다, 목 안/속 조이다/막히다/좁아지다/부풀다,
      숨구멍 조이다/좁아지다/붓다`,
  },
  phrase(
    { en: `throat, airway, throat like it, throat like, throat start to` },
    { en: `close, tight, tighten, shut, constrict, narrow, getting narrow/tight/tighter/smaller, swell shut/up` },
  ),
  { ko: `목/목구멍 ... 막히는/조이는/좁아지는/막혀와`, en: `throat ... and tight, tight throat, tightness in throat` },
);

const SWOLLEN_TONGUE = near({ ko: `혀, 혓바닥`, en: `tongue` }, SWOLLEN);
const SWOLLEN_THROAT = anyOf(near({ ko: `목, 목구멍, 목안`, en: `throat` }, SWOLLEN), {
  ko: `목 따갑다/가렵다/간지럽다 붓다, 목 ... 부어서 숨`,
  en: `throat ... and swell`,
});
const SWOLLEN_FACE = near({ ko: `입술, 얼굴, 입, 입안, 눈`, en: `lip, face, mouth, eye, he, she` }, SWOLLEN);

const SPREADING_INSIDE = anyOf(IN_SHOCK, CANNOT_SPEAK, LIMP, {
  ko: `어지럽다, 의식 없다/흐리다/잃다, 못 삼키다, 삼키기 힘들다, 쉰 목소리,
    목소리/울음소리 변하다/쉬다/이상하다/잠기다, 가슴/목 답답/조이다/간질/이상하다, 계속 기침, 기침 계속, 핑/빙빙 돌다,
    어질, 침 흘리다, 눈앞/시야 흐리다`,
  en: `dizzy, lightheaded, cannot swallow, hard/trouble/difficulty swallowing, hard to swallow, hoarse,
    voice change/weird/funny/raspy/croaky, throat funny/weird/itchy/strange, tight chest, chest tight, cough nonstop,
    keep coughing, cannot stop coughing, drool, spinning, giddy, throat small/thick, vision blurry/dim`,
});

const A_COLD = words({
  ko: `감기, 편도, 편도선, 비염, 코 막히다, 코막힘, 코로, 역류`,
  en: `a cold, tonsil, strep, nose, hay fever, stuffy, sinus, reflux, seasonal`,
});

const STUNG_OR_ALLERGIC = words({
  ko: `벌/말벌/땅벌 쏘이다/쐬다/물리다, 봉침, 조영제, 알레르기/알러지 반응, 땅콩, 새우, 견과류, 갑각류, 메밀, 호두,
    꽃게, 게장, 아몬드, 말벌, 페니실린, 키위, 복숭아, 쏘였/쏘이고/쏘인, 불개미, 캐슈넛, 번데기, 잣 들어가다/먹다, 피스타치오,
    알레르기/알러지 ... 모르고, 벌 ... 쏘이다`,
  en: `stung, bee/wasp/hornet sting, allergic reaction/to, peanut, nut, shellfish, shrimp, penicillin, crab, lobster,
    prawn, cashew, walnut, sesame, hornet, wasp/bee got, kiwi, fire ant, contrast, almond, pistachio, hazelnut, pecan,
    buckwheat, yellow jacket`,
});

export const anaphylaxis = happeningNow(
  ANAPHYLAXIS,
  unless(
    anyOf(
      together(
        anyOf(HIVES, SWOLLEN_TONGUE, SWOLLEN_THROAT, SWOLLEN_FACE, THROAT_CLOSING, STUNG_OR_ALLERGIC),
        BREATHLESS,
      ),
      together(anyOf(THROAT_CLOSING, SWOLLEN_TONGUE), anyOf(TRIGGER, HIVES, SWOLLEN_FACE, SUDDENLY)),
      together(SWOLLEN, BREATHLESS, TRIGGER),
      together({ en: `lip/face/mouth balloon, lip/face/mouth blow up` }, anyOf(TRIGGER, STUNG_OR_ALLERGIC)),
      together(SWOLLEN_THROAT, anyOf(STUNG_OR_ALLERGIC, HIVES, SWOLLEN_TONGUE)),
      together(anyOf(HIVES, STUNG_OR_ALLERGIC), SPREADING_INSIDE),
      together(
        HIVES,
        anyOf(
          near({ ko: `입술`, en: `lip` }, SWOLLEN),
          together({ ko: `토하다, 구토`, en: `vomit, throw up` }, TRIGGER),
        ),
      ),
      together(SWOLLEN_FACE, TRIGGER, anyOf(SPREADING_INSIDE, HIVES)),
      together(
        SWOLLEN_FACE,
        STUNG_OR_ALLERGIC,
        anyOf(VOMITING, { ko: `기침, 전체, 점점, 순식간`, en: `cough, balloon, blew up, fast, whole face` }),
      ),
      {
        ko: `기도/숨구멍 붓다/부어오르다`,
        en: `throat/airway closing, airway swell, throat closed up, throat swelling shut, throat like it closing,
          tongue/lip and throat/tongue swell, tongue doubled/huge/ballooning, tongue twice size, tongue filling mouth,
          tongue too big for`,
      },
    ),
    A_COLD,
  ),
);
