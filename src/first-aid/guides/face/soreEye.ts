import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as doNot from "../common/doNot";

export const soreEye: GuideEntry = {
  id: "sore-eye",
  title: { ko: "눈이 빨갛거나 불편할 때", en: "Red, itchy or sore eye" },
  keywords: {
    ko: ["충혈", "결막염", "눈병", "다래끼", "안구 건조", "눈곱", "눈이 가려워요"],
    en: ["pink eye", "conjunctivitis", "stye", "dry eyes", "eye pain"],
  },
  steps: [
    {
      ko: "손을 씻고, 콘택트렌즈는 나을 때까지 빼 두세요.",
      en: "Wash your hands, and leave contact lenses out until it is better.",
    },
    {
      ko: "눈곱은 끓여 식힌 물에 적신 솜으로 닦으세요. 눈마다 새 솜을 쓰세요.",
      en: "Wipe off crusts with cotton and cooled boiled water, a fresh piece for each eye.",
    },
    {
      ko: "가려우면 찬 수건을, 다래끼에는 따뜻한 수건을 5~10분 대세요.",
      en: "Use a cool cloth for itching, or a warm one for a stye, for 5 to 10 minutes.",
    },
    { ko: "뻑뻑하면 인공눈물을 넣으세요.", en: "Use artificial tears for dryness." },
    {
      ko: "눈이 아프거나, 눈부시거나, 흐리거나, 렌즈를 끼다 생겼거나, 신생아라면 바로 진료를 받으세요.",
      en: "Get care now for pain, light sensitivity or blur, or in a lens wearer or a newborn.",
    },
  ],
  warnings: [
    doNot.rubEye,
    { ko: "다래끼를 짜거나 속눈썹을 뽑지 마세요.", en: "Do not squeeze a stye or pull out lashes." },
    { ko: "수건을 같이 쓰거나 남은 안약을 넣지 마세요.", en: "Do not share towels or use leftover eye drops." },
  ],
  callWhen: [
    callIf.suddenSightLoss,
    { ko: "눈이 몹시 아프면서 두통과 구토가 있을 때", en: "Severe eye pain comes with headache and vomiting" },
  ],
  source: "NHS, Conjunctivitis",
  sourceUrl: "https://beta.nhs.uk/conditions/conjunctivitis/",
  reviewedOn: "2027-01-07",
};
