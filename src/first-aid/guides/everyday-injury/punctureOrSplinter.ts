import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as doNot from "../common/doNot";

export const punctureOrSplinter: GuideEntry = {
  id: "puncture-or-splinter",
  title: { ko: "찔리거나 가시가 박혔을 때", en: "Puncture or splinter" },
  keywords: {
    ko: ["못에 찔렸어요", "가시가 박혔어요", "유리 조각", "낚싯바늘", "파상풍", "주삿바늘"],
    en: ["stepped on a nail", "splinter", "glass in foot", "fishhook", "tetanus", "needlestick"],
  },
  steps: [
    {
      ko: "손을 씻고, 끝이 나온 작은 가시는 소독한 핀셋으로 들어간 각도대로 빼세요.",
      en: "With clean hands and tweezers, draw out a small splinter at the angle it went in.",
    },
    {
      ko: "크거나 깊이 박힌 것은 그대로 두고, 흔들리지 않게 받쳐 응급실로 가세요.",
      en: "Leave anything large or deep in place, pad it so it cannot move, and go to an ER.",
    },
    { ko: "흐르는 물로 5~10분 씻으세요.", en: "Rinse the wound under running water for 5 to 10 minutes." },
    {
      ko: "피가 멎을 때까지 누른 뒤 깨끗한 거즈로 덮으세요.",
      en: "Press until the bleeding stops, then cover with clean gauze.",
    },
    {
      ko: "못, 쓰던 바늘, 더러운 것에 찔렸으면 바로 진료를 받고 파상풍 주사를 물어보세요.",
      en: "For a nail, a used needle or anything dirty, get care now and ask about a tetanus shot.",
    },
    {
      ko: "붉은 기가 번지거나 고름, 열이 생기는지 매일 살피세요.",
      en: "Check daily for spreading redness, pus or fever.",
    },
  ],
  warnings: [
    { ko: "살을 파내거나, 상처를 불로 지지거나 두드리지 마세요.", en: "Do not dig into, burn or beat the wound." },
    doNot.pullOutObject,
    doNot.folkDressing,
  ],
  callWhen: [
    { ko: "머리, 목, 가슴, 배를 깊이 찔렸을 때", en: "The wound is deep and in the head, neck, chest or belly" },
    callIf.bleedingWontStop,
  ],
  nextIds: ["wound-watch"],
  source: "Mayo Clinic (via RSPP), Puncture wounds: First aid",
  sourceUrl: "https://www.rspp.co.id/dcontent.html?id=ART-20056665&n=Puncture%20wounds:%20First%20aid",
  reviewedOn: "2027-01-07",
};
