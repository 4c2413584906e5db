import { entriesOf } from "../engine/patterns";
import { SOMEONE } from "./body";

const ANY_PERSON = entriesOf({ en: SOMEONE.en })
  .filter((entry) => entry !== "he" && !entry.includes(" "))
  .join(", ");

/** Wherever the vocabulary has the first word, each of the others counts too, in all its forms. */
export const SYNONYMS: Record<string, string> = {
  he: ANY_PERSON,
  him: `${ANY_PERSON}, them`,
  in: "into, inside",
  on: "onto",
  under: "underneath, beneath, below",
  barely: "hardly, scarcely",
  speak: "talk",
  respond: "react",
  wake: "awaken, rouse",
  stop: "quit, cease",
  stuck: "lodged, wedged, jammed",
  shake: "tremble, quiver, shudder",
  vomit: "puke, barf, hurl",
  swallow: "ingest, gobble",
  stomach: "belly, tummy, abdomen",
  throat: "windpipe, gullet, trachea",
  water: "bathwater, seawater, floodwater",
  machine: "machinery, roller, conveyor, auger, compactor, baler, gears",
  pill: "tablet, capsule, tabs",
  baby: "newborn, infant",
  목: "목구멍, 모가지, 목구녕",
  가슴: "가심, 가슴팍, 흉부",
  머리: "대가리, 머리통, 대갈빡",
  얼굴: "낯짝, 안면",
  혀: "혓바닥, 쎄바닥",
  팔다리: "사지, 수족",
  온몸: "전신, 온몸뚱이",
  말: "말씀",
  아기: "아가, 신생아, 갓난애, 갓난쟁이, 알라",
  못: "몬",
  먹다: "드시다, 잡수다, 묵다",
  있다: "계시다",
  자다: "주무시다",
  없다: "읎다, 읍다, 엄따",
  막히다: "맥히다",
  멈추다: "멎다, 그치다",
  조이다: "쪼이다, 죄이다, 옥죄다",
  일어나다: "인나다, 일나다",
  떨어지다: "널찌다, 떨아지다",
  넘어지다: "자빠지다, 엎어지다",
  토하다: "게우다, 구토, 오바이트",
  힘들다: "힘겹다, 버겁다, 대간하다",
  힘: "히마리, 매가리",
};
