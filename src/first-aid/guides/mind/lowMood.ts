import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as doNot from "../common/doNot";

export const lowMood: GuideEntry = {
  id: "low-mood",
  title: { ko: "마음이 가라앉을 때", en: "Low mood" },
  keywords: {
    ko: ["우울", "우울증", "무기력", "의욕이 없어요", "슬퍼요", "번아웃"],
    en: ["depression", "depressed", "sad", "hopeless", "burnout"],
  },
  steps: [
    {
      ko: "믿을 만한 한 사람에게 요즘 마음을 이야기해 보세요.",
      en: "Tell one person you trust how you have been feeling.",
    },
    {
      ko: "씻기나 짧은 산책처럼 작은 일 하나만 해 보세요.",
      en: "Try just one small thing, like a shower or a short walk.",
    },
    { ko: "되도록 같은 시간에 먹고 자 보세요.", en: "Try to eat and sleep at regular times." },
    {
      ko: "2주 넘게 이어지거나 일상이 버거우면 정신건강의학과나 정신건강복지센터를 찾아 주세요.",
      en: "If it lasts over 2 weeks or daily life is too much, see a doctor or a community mental health center.",
    },
    {
      ko: "죽고 싶은 생각이 들면 언제든 109에 전화하세요. 청소년은 1388도 있어요.",
      en: "If thoughts of dying come, call 109 at any hour. Young people can also call 1388.",
    },
  ],
  warnings: [
    { ko: "의지가 약해서라고 자신을 탓하지 마세요.", en: "Do not blame yourself. This is not weakness." },
    { ko: "술로 달래려 하지 마세요.", en: "Do not use alcohol to cope." },
    doNot.stopPrescribed,
  ],
  callWhen: [callIf.selfHarm],
  nextIds: ["suicidal-thoughts"],
  source: "NHS, Low mood, sadness and depression",
  sourceUrl: "https://www.nhs.uk/conditions/stress-anxiety-depression/low-mood-and-depression/",
  reviewedOn: "2027-01-07",
};
