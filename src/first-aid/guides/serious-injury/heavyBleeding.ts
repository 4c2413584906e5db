import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as doNot from "../common/doNot";
import * as step from "../common/step";

export const heavyBleeding: GuideEntry = {
  id: "heavy-bleeding",
  title: { ko: "피가 많이 날 때", en: "Heavy bleeding" },
  keywords: {
    ko: ["출혈", "지혈", "피", "피가 안 멈춰요", "대량 출혈", "지혈대"],
    en: ["bleeding", "blood", "won't stop bleeding", "hemorrhage", "tourniquet", "spurting"],
  },
  steps: [
    {
      ko: "천이나 옷을 상처에 대고 두 손으로 세게 누르세요. 박힌 것이 있으면 그 둘레를 누르세요.",
      en: "Press hard on the wound with a cloth and both hands. If something is stuck in it, press around it.",
    },
    {
      ko: "손을 떼지 말고 계속 누르면서 스피커폰으로 119에 전화하세요.",
      en: "Keep pressing without lifting to look, and call 119 on speaker.",
    },
    {
      ko: "피가 배어 나오면 천을 떼지 말고 덧대어 더 세게 누르세요.",
      en: "If blood soaks through, leave the cloth on, add another and press harder.",
    },
    {
      ko: "팔다리 출혈이 그래도 심하면, 상처에서 몸통 쪽으로 5~7 cm 위에 관절을 피해 지혈대를 감으세요.",
      en: "If an arm or leg still bleeds heavily, put a tourniquet 5 to 7 cm (2 to 3 inches) above the wound, toward the body, not on a joint.",
    },
    {
      ko: "피가 멎을 때까지 조이고 시각을 적으세요. 지혈대가 없으면 계속 세게 누르며 119의 안내를 따르세요.",
      en: "Tighten it until the bleeding stops, and note the time. With no tourniquet, keep pressing hard and follow 119.",
    },
    { ko: "눕히고 담요를 덮어 주세요.", en: "Lay them down and cover them with a blanket." },
    step.cprIfNeeded,
  ],
  warnings: [
    { ko: "한번 조인 지혈대는 풀지 마세요.", en: "Never loosen a tourniquet once it is on." },
    doNot.pullOutObject,
    doNot.folkDressing,
  ],
  callWhen: [callIf.bleedingWontStop, callIf.shock],
  images: [
    { key: "direct-pressure", step: 0 },
    { key: "tourniquet", step: 3 },
  ],
  nextIds: ["cpr-adult", "severed-finger"],
  source: "Georgia Southern University, Stop the Bleed",
  sourceUrl:
    "https://www.georgiasouthern.edu/offices/public-safety/emergency-management/personal-safety/stop-the-bleed",
  reviewedOn: "2027-01-07",
};
