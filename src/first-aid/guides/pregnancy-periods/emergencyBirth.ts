import type { GuideEntry } from "../../guide";
import * as step from "../common/step";

export const emergencyBirth: GuideEntry = {
  id: "emergency-birth",
  title: { ko: "아기가 곧 나오려 할 때", en: "The baby is coming now" },
  keywords: {
    ko: ["응급 분만", "출산", "아기가 나와요", "아기 머리가 보여요", "탯줄"],
    en: ["emergency birth", "childbirth", "delivery", "crowning", "umbilical cord"],
  },
  steps: [
    step.call119,
    {
      ko: "탯줄이 먼저 보이면 산모가 무릎을 꿇고 엎드려 가슴은 낮게, 엉덩이는 높게 하고 119의 안내를 따르세요.",
      en: "If the cord shows first, have her kneel with her chest low and hips high, and follow 119.",
    },
    {
      ko: "따뜻한 바닥에 깨끗한 수건을 깔고 산모가 편한 자세를 잡게 하세요.",
      en: "Spread clean towels on the floor somewhere warm, and let her choose her position.",
    },
    {
      ko: "손을 씻고, 나오는 아기의 머리와 몸을 받치기만 하세요. 매우 미끄러워요.",
      en: "With washed hands, just support the head and body as they come. The baby is very slippery.",
    },
    { ko: "마른 수건으로 아기의 몸과 등을 문질러 닦으세요.", en: "Rub the baby's body and back dry with a towel." },
    {
      ko: "그래도 울지도 숨 쉬지도 않으면 바로 119에 말하고 안내대로 숨을 불어넣으세요.",
      en: "If the baby still does not cry or breathe, tell 119 at once and give breaths as they direct.",
    },
    {
      ko: "숨 쉬는 아기는 엄마 맨가슴에 올리고, 얼굴만 내놓고 함께 덮어 주세요.",
      en: "Lay a breathing baby on the mother's bare chest and cover both, leaving the face clear.",
    },
    {
      ko: "태반이 나오면 탯줄이 이어진 채로 봉지에 담아 두세요.",
      en: "If the placenta comes, put it in a bag with the cord still attached.",
    },
  ],
  warnings: [
    {
      ko: "아기나 탯줄을 잡아당기거나 탯줄을 자르지 마세요.",
      en: "Do not pull on the baby or the cord, or cut the cord.",
    },
    {
      ko: "다리를 모아 출산을 늦추거나, 먼저 나온 탯줄을 밀어 넣지 마세요.",
      en: "Do not hold her legs together, or push back a cord that comes first.",
    },
  ],
  callWhen: [
    { ko: "힘을 주고 싶거나 아기 머리가 보일 때", en: "She needs to push, or the head is showing" },
    {
      ko: "탯줄이나 손발이 먼저 보이거나 피가 많이 날 때",
      en: "The cord or a limb shows first, or she is bleeding heavily",
    },
  ],
  nextIds: ["cpr-infant", "after-birth"],
  source: "HealthPartners, Preparing for childbirth: emergency birth",
  sourceUrl: "https://user-1mbmgix.cld.bz/HealthPartners-The-Gift-of-Motherhood/63/",
  reviewedOn: "2027-01-07",
};
