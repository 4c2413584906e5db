import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as doNot from "../common/doNot";
import * as step from "../common/step";

export const stroke: GuideEntry = {
  id: "stroke",
  title: { ko: "뇌졸중 징후", en: "Signs of a stroke" },
  keywords: {
    ko: [
      "뇌졸중",
      "뇌졸증",
      "중풍",
      "뇌경색",
      "뇌출혈",
      "한쪽 마비",
      "말이 어눌해요",
      "입이 돌아갔어요",
      "얼굴 처짐",
      "말이 어눌함",
    ],
    en: ["stroke", "FAST", "face drooping", "slurred speech", "one side weak", "paralysis", "trouble speaking"],
  },
  steps: [
    {
      ko: "웃어 보고, 두 팔을 들고, 짧은 문장을 말해 보라고 하세요.",
      en: "Ask them to smile, raise both arms and say a short sentence.",
    },
    {
      ko: "한쪽이 처지거나 말이 이상하면 바로 119에 전화하세요. 갑작스러운 심한 두통, 시야 이상, 비틀거림도 마찬가지예요.",
      en: "Call 119 now if one side droops or speech is wrong. Do the same for a sudden severe headache, change in sight or loss of balance.",
    },
    { ko: "마지막으로 멀쩡했던 시각을 적어 두세요.", en: "Note the last time they were seen well." },
    {
      ko: "넘어지지 않게 받쳐서 편히 앉히거나 눕히세요.",
      en: "Help them sit or lie down, supported so they cannot fall.",
    },
    step.sideIfDrowsy,
    step.cprIfNeeded,
  ],
  warnings: [
    {
      ko: "물, 음식, 약을 주지 마세요. 아스피린과 혈압약도 안 돼요.",
      en: "Do not give food, drink or medicine, not even aspirin or blood pressure pills.",
    },
    doNot.prickOrDose,
    {
      ko: "나아지기를 기다리거나 직접 운전해 가지 마세요.",
      en: "Do not wait for it to pass, or drive to the hospital yourself.",
    },
  ],
  callWhen: [
    callIf.strokeSigns,
    callIf.worstHeadache,
    { ko: "갑자기 안 보이거나 균형을 못 잡을 때", en: "Sight or balance is suddenly lost" },
    { ko: "이런 증상이 있다가 사라졌을 때도", en: "Any of these came and then went away" },
  ],
  nextIds: ["recovery-position", "cpr-adult"],
  source: "Penn Medicine, If someone is having a stroke: 3 things to do and 3 things not to do",
  sourceUrl:
    "https://www.pennmedicine.org/updates/blogs/neuroscience-blog/2019/april/if-someone-is-having-a-stroke-3-things-to-do-and-3-things-not-to-do",
  reviewedOn: "2027-01-07",
};
