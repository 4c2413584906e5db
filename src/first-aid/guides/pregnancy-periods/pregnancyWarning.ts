import type { GuideEntry } from "../../guide";
import * as doNot from "../common/doNot";

export const pregnancyWarning: GuideEntry = {
  id: "pregnancy-warning",
  title: {
    ko: "임신 중 위험 신호 (출혈·진통·태동 감소)",
    en: "Warning signs in pregnancy (bleeding, pain, fewer movements)",
  },
  keywords: {
    ko: ["임신 중 출혈", "태동", "양수", "진통", "배 뭉침", "임신중독증", "유산", "임산부"],
    en: [
      "pregnant bleeding",
      "baby not moving",
      "waters broke",
      "contractions",
      "labor",
      "preeclampsia",
      "miscarriage",
      "labour",
      "baby moving less",
    ],
  },
  steps: [
    {
      ko: "피나 양수가 흐르거나, 태동이 줄었거나, 심한 복통, 두통, 시야 이상이 있으면 119에 전화하세요.",
      en: "Call 119 for bleeding, leaking fluid, fewer movements, bad belly pain, a bad headache or a change in sight.",
    },
    {
      ko: "그 밖의 걱정되는 증상은 밤이어도 지금 다니는 산부인과나 분만실에 전화하세요. 연결이 안 되면 119에 거세요.",
      en: "For any other worry, call your maternity unit now, even at night. If you cannot reach them, call 119.",
    },
    { ko: "왼쪽으로 누워 쉬세요.", en: "Lie on your left side." },
    {
      ko: "피나 물이 흐르면 생리대를 대고 색과 양을 보세요.",
      en: "If there is blood or fluid, wear a pad and note its color and amount.",
    },
    {
      ko: "진통 간격과 마지막으로 태동을 느낀 시각을 적어 두세요.",
      en: "Time any contractions, and note when you last felt the baby move.",
    },
    { ko: "산모 수첩을 챙기고 누군가와 함께 가세요.", en: "Take your pregnancy record, and have someone go with you." },
  ],
  warnings: [
    {
      ko: "태동이 줄었는데 내일까지 기다리거나, 가정용 심음 측정기로 안심하지 마세요.",
      en: "Do not wait until tomorrow with fewer movements, or rely on a home heartbeat monitor.",
    },
    {
      ko: "탐폰을 쓰거나, 탕에 들어가거나, 성관계를 하지 마세요.",
      en: "Do not use a tampon, take a bath or have sex.",
    },
    doNot.drive,
  ],
  callWhen: [
    {
      ko: "피가 많이 나거나, 배가 심하게 아프거나, 쓰러질 것 같을 때",
      en: "There is heavy bleeding, severe belly pain or faintness",
    },
    {
      ko: "양수가 터졌거나, 진통이 5분 간격이거나, 태동이 줄었을 때",
      en: "The waters have broken, contractions are 5 minutes apart, or the baby is moving less",
    },
    {
      ko: "심한 두통과 함께 시야가 이상하거나 경련할 때",
      en: "There is a bad headache with a change in sight, or a seizure",
    },
  ],
  nextIds: ["emergency-birth"],
  source: "University Hospitals Birmingham, When to call the midwife",
  sourceUrl: "https://www.uhb.nhs.uk/services/maternity/when-to-call-the-midwife.htm",
  reviewedOn: "2027-01-07",
};
