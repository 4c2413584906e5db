import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as step from "../common/step";

export const anaphylaxis: GuideEntry = {
  id: "anaphylaxis",
  title: { ko: "심한 알레르기 반응", en: "Severe allergic reaction" },
  keywords: {
    ko: ["아나필락시스", "알레르기 쇼크", "알러지", "에피펜", "젝스트", "목이 부어요", "입술이 부었어요"],
    en: ["anaphylaxis", "EpiPen", "Jext", "epinephrine", "adrenaline", "throat swelling", "peanut allergy"],
  },
  steps: [
    {
      ko: "스피커폰으로 119에 전화하세요. 자가주사기가 바로 옆에 있으면 주사가 먼저예요.",
      en: "Call 119 on speaker. If an auto-injector is within reach, use it first.",
    },
    {
      ko: "자가주사기가 있으면 안전 캡을 빼고 허벅지 바깥쪽에 꾹 누르세요. 옷 위로도 돼요.",
      en: "If they have an auto-injector, pull off the safety cap and press it into the outer thigh. It works through clothes.",
    },
    {
      ko: "주사기에 적힌 시간만큼 그대로 누른 뒤, 주사한 시각을 적어 두세요.",
      en: "Hold it there for as long as its label says, then note the time.",
    },
    {
      ko: "눕히고 다리를 올리세요. 숨이 차면 바닥에 앉히고, 임신부나 토하는 사람은 왼쪽으로 눕히세요.",
      en: "Lay them flat with legs raised. Let them sit on the floor if breathless, or lie on the left side if pregnant or vomiting.",
    },
    { ko: "벌침이 남아 있으면 긁어서 빼세요.", en: "If a stinger is still in the skin, scrape it out." },
    {
      ko: "5분이 지나도 나아지지 않고 주사기가 하나 더 있으면 한 번 더 놓으세요.",
      en: "If they are no better after 5 minutes, use a second injector if there is one.",
    },
    step.cprIfNeeded,
  ],
  warnings: [
    { ko: "나아 보여도 일어서거나 걷게 하지 마세요.", en: "Do not let them stand or walk, even if they feel better." },
    { ko: "먹는 알레르기약이 듣기를 기다리지 마세요.", en: "Do not wait for an allergy pill to work." },
  ],
  callWhen: [
    callIf.severeAllergy,
    { ko: "자가주사기를 썼을 때, 좋아졌더라도", en: "An auto-injector was used, even if it helped" },
  ],
  images: [{ key: "auto-injector", step: 1 }],
  nextIds: ["cpr-adult", "recovery-position"],
  source: "Anaphylaxis UK, What to do in an emergency",
  sourceUrl: "https://anaphylaxis.org.uk/what-to-do-in-an-emergency",
  reviewedOn: "2027-01-07",
};
