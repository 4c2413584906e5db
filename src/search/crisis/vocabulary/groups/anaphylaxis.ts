import { anyOf, near, phrase, together, unless, words } from "../../engine/patterns";
import { BREATHLESS, CANNOT_SPEAK, IN_SHOCK, LIMP, SWOLLEN } from "../body";
import { happeningNow, SUDDENLY } from "../circumstances";

const ANAPHYLAXIS = words({
  ko: `아나필락시스, 아나필락틱, 아나필라시스, 아낙필라시스, 알레르기/알러지/과민성 쇼크,
    에피펜 맞다/놓다/놨/찌르다/썼/사용했, 심한/급성 알레르기/알러지 반응`,
  en: `anaphylaxis, anaphylactic, allergic/allergy shock, severe/serious/massive allergic reaction,
    used/gave/injected/using epipen/epi/epinephrine/adrenaline, gave him/her epipen/epi,
    bad/major/huge allergic reaction, need epipen now`,
});

const TRIGGER = words({
  ko: `알레르기, 알러지, 벌/말벌/땅벌 쏘이다/쐬다/물리다, 말벌, 봉침, 땅콩, 견과류, 호두, 새우, 꽃게, 게장, 갑각류,
    조개, 메밀, 복숭아, 계란, 달걀, 우유, 조영제, 항생제, 페니실린, 주사/백신 맞다, 먹고, 먹은, 먹었, 먹자마자, 아몬드,
    먹였, 먹다가, 먹더니, 염색약`,
  en: `allergic, allergy, reaction, sting, bee, wasp, hornet, peanut, nut, cashew, walnut, shrimp, prawn, shellfish,
    crab, lobster, seafood, sesame, egg, penicillin, amoxicillin, antibiotic, contrast, injection, epipen,
    after eat/take, ate, new medicine/medication/pill, bite of, almond, latex, after dinner/lunch/meal`,
});

const HIVES = words({
  ko: `두드러기, 두드레기, 두드래기, 온몸 발진/가렵다/빨갛다/붉다/붓다`,
  en: `hives, welts, rash/itchy/itching/red all over, rash everywhere, covered in rash/bumps/blotches, itch all over,
    swell all over`,
});

const THROAT_CLOSING = anyOf(
  { ko: `목/목구멍/기도 조이다/조여/좁아지다/막히다/쪼이다, 기도 붓다, 목 안 조이다/막히다` },
  phrase(
    { en: `throat, airway, throat like it, throat like, throat start to` },
    { en: `close, tight, tighten, shut, constrict, narrow, swell shut/up` },
  ),
  { en: `throat ... and tight, tight throat, tightness in throat` },
);

const SWOLLEN_TONGUE = near({ ko: `혀, 혓바닥`, en: `tongue` }, SWOLLEN);
const SWOLLEN_THROAT = near({ ko: `목, 목구멍, 목안`, en: `throat` }, SWOLLEN);
const SWOLLEN_FACE = near({ ko: `입술, 얼굴, 입, 눈`, en: `lip, face, mouth, eye, he, she` }, SWOLLEN);

const SPREADING_INSIDE = anyOf(IN_SHOCK, CANNOT_SPEAK, LIMP, {
  ko: `어지럽다, 의식 없다/흐리다/잃다, 못 삼키다, 삼키기 힘들다, 쉰 목소리, 목소리 변하다/쉬다/이상하다/잠기다,
    가슴/목 답답/조이다/간질/이상하다, 계속 기침`,
  en: `dizzy, lightheaded, cannot swallow, hard/trouble/difficulty swallowing, hard to swallow, hoarse,
    voice change/weird/funny/raspy/croaky, throat funny/weird/itchy/strange, tight chest, chest tight, cough nonstop,
    keep coughing, cannot stop coughing, drool`,
});

const A_COLD = words({
  ko: `감기, 편도, 편도선, 비염, 코 막히다, 코막힘, 코로, 역류`,
  en: `a cold, tonsil, strep, nose, hay fever, stuffy, sinus, reflux, seasonal`,
});

const STUNG_OR_ALLERGIC = words({
  ko: `벌/말벌/땅벌 쏘이다/쐬다/물리다, 봉침, 조영제, 알레르기/알러지 반응, 땅콩, 새우, 견과류, 갑각류, 메밀, 호두,
    꽃게, 게장, 아몬드, 말벌, 페니실린, 키위, 복숭아`,
  en: `stung, bee/wasp/hornet sting, allergic reaction/to, peanut, nut, shellfish, shrimp, penicillin, crab, lobster,
    prawn, cashew, walnut, sesame, hornet, wasp/bee got, kiwi`,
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
      {
        en: `throat/airway closing, throat closed up, throat swelling shut, throat like it closing,
          tongue/lip and throat/tongue swell`,
      },
    ),
    A_COLD,
  ),
);
