import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";

export const hiccups: GuideEntry = {
  id: "hiccups",
  title: { ko: "딸꾹질", en: "Hiccups" },
  keywords: { ko: ["딸꾹질", "딸국질"], en: ["hiccup", "hiccough"] },
  steps: [
    {
      ko: "찬물을 조금씩 마시세요. 아기는 물 대신 트림을 시키고 기다리면 돼요.",
      en: "Sip cold water. For a baby, just burp them and wait.",
    },
    { ko: "숨을 잠깐 참았다가 천천히 내쉬세요.", en: "Hold your breath briefly, then let it out slowly." },
    { ko: "무릎을 가슴으로 당기고 몸을 앞으로 숙이세요.", en: "Hug your knees and lean forward." },
    {
      ko: "48시간 넘게 가거나 먹고 자기 힘들면 진료를 받으세요.",
      en: "See a doctor if they last over 48 hours, or stop you eating or sleeping.",
    },
  ],
  warnings: [
    { ko: "술이나 탄산음료를 마시거나 급하게 먹지 마세요.", en: "Do not drink alcohol or soda, or eat fast." },
    {
      ko: "아기를 놀라게 하거나 발바닥을 때려 울리지 마세요.",
      en: "Do not startle a baby or flick their feet to make them cry.",
    },
  ],
  callWhen: [callIf.strokeSigns, callIf.heartSigns],
  source: "HSE, Hiccups",
  sourceUrl: "https://www2.hse.ie/conditions/hiccups",
  reviewedOn: "2027-01-07",
};
