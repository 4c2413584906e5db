import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as step from "../common/step";

export const breathingTrouble: GuideEntry = {
  id: "breathing-trouble",
  title: { ko: "숨쉬기 힘들 때", en: "Trouble breathing" },
  keywords: {
    ko: ["호흡 곤란", "숨이 차요", "숨이 가빠요", "숨을 못 쉬겠어요", "청색증"],
    en: ["shortness of breath", "can't breathe", "breathless", "difficulty breathing", "blue lips"],
  },
  steps: [
    {
      ko: "가만히 있어도 숨이 차거나 갑자기 시작됐으면 119에 전화하세요.",
      en: "Call 119 if it came on suddenly or is there at rest.",
    },
    {
      ko: "무언가 목에 걸려 말도 기침도 못 하면 기도 막힘 처치를 시작하세요.",
      en: "If something is stuck and they cannot speak or cough, start first aid for choking.",
    },
    {
      ko: "입술이나 혀가 붓고 알레르기 자가주사기가 있으면 바로 쓰세요.",
      en: "If the lips or tongue are swelling and they carry an auto-injector, use it now.",
    },
    {
      ko: "앉혀서 몸을 조금 앞으로 숙이게 하세요. 아기는 세워 안으세요.",
      en: "Sit them up, leaning a little forward. Hold a baby upright.",
    },
    step.loosenClothes,
    {
      ko: "처방받은 흡입기나 산소가 있으면 쓰도록 도와주세요.",
      en: "Help them use their own inhaler or oxygen, if they have one.",
    },
    { ko: "곁에서 차분히 안심시키며 숨을 지켜보세요.", en: "Stay close, speak calmly and watch their breathing." },
    step.cprIfNeeded,
  ],
  warnings: [
    { ko: "억지로 눕히거나 걷게 하지 마세요.", en: "Do not make them lie flat or walk." },
    { ko: "봉지를 입에 대거나 물, 음식을 주지 마세요.", en: "Do not have them breathe into a bag, eat or drink." },
  ],
  callWhen: [
    { ko: "숨이 차서 한 문장을 다 말하지 못할 때", en: "They are too breathless to finish a sentence" },
    callIf.blueOrLimp,
    callIf.heartSigns,
    callIf.throatClosing,
  ],
  nextIds: ["asthma-attack", "anaphylaxis", "choking-adult", "cpr-adult"],
  source: "A.D.A.M., Breathing difficulties: first aid",
  sourceUrl: "http://symptomnav.adam.com/content.aspx?productId=101&pid=1&gid=000007",
  reviewedOn: "2027-01-07",
};
