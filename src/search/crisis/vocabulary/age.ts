import { anyOf, except, phrase, type Wording } from "../engine/patterns";
import { PREGNANT } from "./body";

/** Months are an age only beside a word for the child: "항암 6개월" is a length of time. */
const monthsOld = (months: Wording) =>
  phrase(months, {
    ko: `아기, 아가, 아이, 애, 아들, 딸, 남아, 여아, 남자아이, 여자아이, 손자, 손녀, 조카, 짜리,
      된 아기/아이/애/아들/딸`,
  });

const underOne = except(
  anyOf(monthsOld({ ko: `0~11 개월` }), {
    ko: `생후 0~11 개월, 생후 0~364 일, 생후 0~51 주, 생후/태어난지 한/두/세/네/1~11 달, 신생아, 갓난, 갓 태어나다,
      영아, 젖먹이, 백일, 돌 전, 돌 안 되다, 1~364 일 아기/아가`,
    en: `0~11/one/two/three/four/five/six/seven/eight/nine/ten/eleven month/mo/mth old, 0~11 mo,
      0~51/one/two/three/four/five/six/seven/eight/nine/ten week/wk/day old, newborn, new born, infant,
      baby/son/daughter 0~11 month`,
  }),
  { ko: `백일해` },
);

const oneToTwelve = except(
  anyOf(monthsOld({ ko: `12~60 개월` }), {
    ko: `생후 12~60 개월, 1~12 살/세, 한/두/세/네/다섯/여섯/일곱/여덟/아홉 살, 두/세 돌, 돌 지나다, 돌쟁이, 초등학생,
      초딩, 유치원생, 유아`,
    en: `1~12/one/two/three/four/five/six/seven/eight/nine/ten/eleven/twelve year/yr/y old/o, 1~12 yo,
      12~60/eighteen month/mo old, toddler, preschooler, kindergartener`,
  }),
  { ko: `내 살` },
);

/** What says who is in trouble. A son or daughter may be any age, so says nothing. */
export const AGE = {
  underOne,
  oneToTwelve,
  baby: except({ ko: `아기, 아가`, en: `baby` }, { ko: `아가씨`, en: `baby aspirin/carrot/oil/powder/shower/tooth` }),
  child: except(
    { ko: `아이, 어린이, 꼬마, 어린애, 딸아이, 남자아이, 여자아이, 남아가, 여아`, en: `child, kid, little boy/girl` },
    { ko: `어린이집` },
  ),
  grownUp: anyOf(PREGNANT, {
    ko: `13~120 살/세, 열/스물/서른/마흔/쉰/예순/일흔/여든/아흔 한/두/세/네/다섯/여섯/일곱/여덟/아홉 살, 중학생,
      고등학생, 어른, 성인, 어르신, 선생님, 엄마, 아빠, 어머니, 아버지, 할머니, 할아버지, 할매, 할배, 영감, 아부지,
      어무이, 어머님, 아버님, 아저씨, 아주머니, 남편, 신랑, 아내, 와이프, 출산, 낳다`,
    en: `13~120 year/yr/y old/o, 13~120 yo,
      twenty/thirty/forty/fifty/sixty/seventy/eighty/ninety one/two/three/four/five/six/seven/eight/nine year, teen,
      teenager, adult, man, woman, mom, mum, mother, dad, father, grandma, grandpa, grandmother, grandfather, husband,
      wife, boyfriend, girlfriend, teacher, give birth`,
  }),
};
