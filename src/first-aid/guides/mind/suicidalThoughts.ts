import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";

export const suicidalThoughts: GuideEntry = {
  id: "suicidal-thoughts",
  title: { ko: "죽고 싶은 마음이 들 때", en: "When life feels too hard to go on" },
  keywords: {
    ko: ["자살", "자해", "죽고 싶어요", "살기 싫어요", "사라지고 싶어요", "109"],
    en: ["suicide", "suicidal thoughts", "self-harm", "want to die", "kill myself", "hurt myself"],
  },
  steps: [
    {
      ko: "많이 힘드셨겠어요. 혼자 견디지 않아도 돼요. 지금 이 순간만 함께 넘겨 봐요.",
      en: "This sounds very hard, and you do not have to carry it alone. Let's get through just this moment.",
    },
    {
      ko: "이미 다쳤거나, 약을 많이 먹었거나, 지금 나를 지키기 어렵다면 119에 전화해 주세요.",
      en: "If you are already hurt, have taken too much medicine, or cannot stay safe right now, please call 119.",
    },
    {
      ko: "109에 전화해 보세요. 24시간 이야기를 들어 줘요. 청소년은 1388도 좋아요.",
      en: "Call 109. Someone will listen, day or night. Young people can also call 1388.",
    },
    {
      ko: "나를 다치게 할 수 있는 것에서 떨어지거나, 다른 사람에게 맡겨 주세요.",
      en: "Move away from anything you could hurt yourself with, or hand it to someone.",
    },
    {
      ko: "믿을 만한 사람에게 “지금 힘든데 같이 있어 줄래?” 하고 말해 보세요.",
      en: "Tell someone you trust: “I'm having a hard time. Can you stay with me?”",
    },
    {
      ko: "사람이 있는 안전한 곳에 머물러 주세요. 응급실에 가도 괜찮아요.",
      en: "Stay somewhere safe, with people around. It is all right to go to an ER.",
    },
    {
      ko: "곁에 있는 분이라면, 자살을 생각하는지 직접 묻고 판단 없이 들어 주세요.",
      en: "If you are the one helping, ask directly about suicide and listen without judging.",
    },
  ],
  warnings: [
    {
      ko: "지금은 술이나 약에 기대지 마세요. 마음이 더 힘들어질 수 있어요.",
      en: "Do not turn to alcohol or drugs right now. They can make the pain feel bigger.",
    },
    {
      ko: "힘들어하는 사람을 혼자 두거나, 비밀로 하겠다고 약속하지 마세요.",
      en: "Do not leave someone in crisis alone, or promise to keep it secret.",
    },
  ],
  callWhen: [
    callIf.selfHarm,
    {
      ko: "약을 많이 먹었을 때. 괜찮게 느껴져도 걸어 주세요",
      en: "Too much medicine was taken, even if it feels all right now",
    },
  ],
  source: "Buckinghamshire Mind, World Suicide Prevention Day: tips for coping right now",
  sourceUrl: "https://www.bucksmind.org.uk/world-suicide-prevention-day-10th-september-2018/",
  reviewedOn: "2027-01-07",
};
