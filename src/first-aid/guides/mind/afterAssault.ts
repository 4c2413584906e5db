import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";

export const afterAssault: GuideEntry = {
  id: "after-assault",
  title: { ko: "폭력·성폭력을 겪었을 때", en: "After assault or abuse" },
  keywords: {
    ko: ["폭행", "성폭력", "성폭행", "가정폭력", "데이트 폭력", "학대", "해바라기센터", "1366"],
    en: ["assault", "rape", "sexual assault", "domestic violence", "abuse", "attacked"],
  },
  steps: [
    {
      ko: "먼저 안전한 곳으로 가세요. 지금 위험하면 112에, 많이 다쳤으면 119에 전화하세요.",
      en: "Get somewhere safe first. Call 112 if you are in danger now, and 119 if you are badly hurt.",
    },
    {
      ko: "당신의 잘못이 아니에요. 믿을 만한 사람에게 곁에 있어 달라고 하세요.",
      en: "This is not your fault. Ask someone you trust to be with you.",
    },
    {
      ko: "1366에 전화하면 24시간 상담과 쉼터, 해바라기센터를 연결해 줘요. 외국어 상담은 1577-1366이에요.",
      en: "Call 1366 at any hour for support, shelter or a Sunflower Center. For other languages, call 1577-1366.",
    },
    {
      ko: "되도록 빨리 진료를 받으세요. 성폭력 뒤 임신과 감염 예방은 72시간 안이 중요하지만, 지났어도 도움받을 수 있어요.",
      en: "Get medical care soon. After sexual assault, preventing pregnancy and infection works best within 72 hours, but help is there later too.",
    },
    {
      ko: "입었던 옷은 종이봉투에 담고, 사진과 메시지는 안전한 곳에 남겨 두세요.",
      en: "Keep the clothes in a paper bag, and save photos and messages somewhere safe.",
    },
  ],
  warnings: [
    {
      ko: "성폭력 뒤에는 가능하면 진료 전에 씻거나 양치하지 마세요. 이미 씻었어도 진료받을 수 있어요.",
      en: "Do not wash or brush your teeth before care after a sexual assault, if you can wait. If you have, still go.",
    },
    { ko: "가해자를 혼자 만나러 가지 마세요.", en: "Do not confront the person alone." },
  ],
  callWhen: [
    {
      ko: "목이 졸렸거나, 정신을 잃었거나, 몰래 약을 먹인 것 같을 때",
      en: "You were strangled, blacked out or may have been drugged",
    },
    callIf.bleedingWontStop,
    callIf.hardToBreathe,
  ],
  nextIds: ["emergency-contraception"],
  source: "NHS, What should I do immediately after a sexual assault or rape?",
  sourceUrl: "https://www.nhs.uk/chq/pages/2482.aspx",
  reviewedOn: "2027-01-07",
};
