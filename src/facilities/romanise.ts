import { romanize } from "es-hangul";
import { upperFirst } from "es-toolkit/string";

/** Words that an English signboard translates, spells its own way or leaves out. */
const SIGNBOARD_WORDS: Record<string, string> = {
  대학교: "University",
  의과대학: "",
  부속: "",
  특별시: "",
  광역시: "",
  특별자치도: "",
  연세: "Yonsei",
  삼성: "Samsung",
  세브란스: "Severance",
  가톨릭: "Catholic",
  성모: "St Mary's",
  의료원: "Medical Centre",
  병원: "Hospital",
  약국: "Pharmacy",
  보건소: "Health Centre",
  소아청소년과: "Paediatrics",
  가정의학과: "Family Medicine",
  정신건강의학과: "Psychiatry",
  마취통증의학과: "Pain Medicine",
  재활의학과: "Rehabilitation",
  영상의학과: "Radiology",
  비뇨의학과: "Urology",
  비뇨기과: "Urology",
  이비인후과: "ENT",
  산부인과: "Obstetrics and Gynaecology",
  정형외과: "Orthopaedics",
  신경외과: "Neurosurgery",
  성형외과: "Plastic Surgery",
  신경과: "Neurology",
  피부과: "Dermatology",
  소아과: "Paediatrics",
  초등학교: "Elementary School",
  중학교: "Middle School",
  고등학교: "High School",
  주민센터: "Community Centre",
  센터: "Centre",
  아파트: "Apartments",
  경로당: "Senior Centre",
  도서관: "Library",
  소방서: "Fire Station",
  경찰서: "Police Station",
  지역: "Area",
  무역: "Trade",
  호텔: "Hotel",
  빌딩: "Building",
};

/** These also occur inside other words (대치과학, 국회의원회관), so they count only where a name ends. */
const ENDINGS: Record<string, string> = {
  내과: "Internal Medicine",
  외과: "Surgery",
  안과: "Eye",
  치과: "Dental",
  의원: "Clinic",
  역: "Station",
};

const KNOWN_WORD = new RegExp(
  `${Object.keys(SIGNBOARD_WORDS).join("|")}|(?:${Object.keys(ENDINGS).join("|")})(?=의원|병원|[^가-힣]|$)`,
  "g",
);

/**
 * The owner's legal name, which the register puts in front of many hospitals and no signboard shows.
 * A 의학원 stays, since it tells two hospitals of one name apart.
 */
const OWNER =
  /^(?:\([의재사학주]\)|(?:의료|학교|재단|사단|사회복지)법인\)?)?(?:.*?(?:의료재단|재단|[^의]학원)\)?(?=.{2,}(?:병원|의원|의료원)))?/;

export function withoutOwner(name: string): string {
  return name.normalize("NFC").replace(OWNER, "").trim() || name;
}

/** Names run words together, and the library would join their sounds: 한양 as "hannyang". So it is given pieces. */
function romanisedWord(word: string): string {
  return upperFirst(
    word
      .split(/(?=[야-얳여-옣요-욯유-윻이-잏하-힣])/)
      .map(romanize)
      .join(""),
  );
}

/** "연세온누리약국" is "Yonsei Onnuri Pharmacy". */
export function romanisedName(name: string): string {
  return withoutOwner(name)
    .replace(KNOWN_WORD, (word) => ` ${SIGNBOARD_WORDS[word] ?? ENDINGS[word]} `)
    .replace(/[가-힣]+/g, (word) => ` ${romanisedWord(word)} `)
    .replace(/\s+/g, " ")
    .replace(/(\() | ([),])/g, "$1$2")
    .trim();
}
