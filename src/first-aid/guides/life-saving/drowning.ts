import type { GuideEntry } from "../../guide";
import * as step from "../common/step";

export const drowning: GuideEntry = {
  id: "drowning",
  title: { ko: "물에 빠졌을 때", en: "Drowning" },
  keywords: {
    ko: ["익수", "익사", "물놀이 사고", "물에 빠졌어요", "욕조", "물에 빠짐"],
    en: ["near drowning", "pulled from water", "pool", "swimming accident", "bathtub", "drown"],
  },
  steps: [
    step.call119,
    {
      ko: "물 밖에서 튜브처럼 뜨는 것을 던지거나 긴 막대를 내미세요.",
      en: "From dry land, throw something that floats or hold out a pole.",
    },
    {
      ko: "물에서 나오면 반응과 숨을 10초 안에 확인하세요.",
      en: "Once they are out, check response and breathing for up to 10 seconds.",
    },
    {
      ko: "반응과 정상 호흡이 없으면 머리를 젖혀 턱을 들고 숨을 2번 불어넣으세요. 배운 적이 없으면 바로 가슴을 누르세요.",
      en: "With no response and no normal breathing, tilt the head, lift the chin and give 2 breaths. If untrained, start chest pushes at once.",
    },
    {
      ko: "가슴 압박 30번, 숨 2번으로 심폐소생술을 이어 가세요. 자동심장충격기가 오면 가슴을 닦고 쓰세요.",
      en: "Go on with CPR, 30 pushes and 2 breaths. When an AED arrives, dry the chest and use it.",
    },
    { ko: "숨을 정상적으로 쉬면 옆으로 눕히세요.", en: "If they are breathing normally, lay them on their side." },
    { ko: "젖은 옷을 벗기고 마른 담요로 감싸세요.", en: "Swap wet clothes for a dry blanket." },
    { ko: "괜찮아 보여도 병원에서 진료를 받으세요.", en: "Have them checked at a hospital, even if they seem fine." },
  ],
  warnings: [
    { ko: "구하려고 물에 뛰어들지 마세요.", en: "Do not jump in after them." },
    {
      ko: "물을 빼려고 배를 누르거나 거꾸로 들지 마세요.",
      en: "Do not press the belly or tip them upside down to drain water.",
    },
  ],
  callWhen: [
    { ko: "물에 빠진 사람을 보았을 때, 바로", en: "At once, when someone is in trouble in the water" },
    {
      ko: "구조된 뒤 기침을 계속하거나, 숨이 차거나, 처질 때",
      en: "After rescue they keep coughing, are breathless or grow drowsy",
    },
  ],
  images: [{ key: "head-tilt", step: 3 }],
  nextIds: ["cpr-adult", "recovery-position", "cold-injury"],
  source: "Saudi Ministry of Health, Drowning first aid steps",
  sourceUrl: "https://www.moh.gov.sa/en/awarenessplateform/FirstAid/Pages/Drowning.aspx",
  reviewedOn: "2027-01-07",
};
