import type { GuideEntry } from "../../guide";

export const mentalCrisis: GuideEntry = {
  id: "mental-crisis",
  title: { ko: "환각이 있거나 몹시 흥분했을 때", en: "Seeing or hearing things, or very agitated" },
  keywords: {
    ko: ["헛것이 보여요", "환청", "환각", "환시", "망상", "조현병", "정신과 응급"],
    en: [
      "hallucinations",
      "hearing voices",
      "psychosis",
      "paranoia",
      "delusions",
      "mental health crisis",
      "seeing things",
    ],
  },
  steps: [
    {
      ko: "누군가 다칠 위험이 있거나 도저히 진정되지 않으면 119에, 폭력이 있으면 112에도 전화하세요.",
      en: "Call 119 if anyone may be hurt or nothing calms it, and 112 too if there is violence.",
    },
    { ko: "소리와 사람이 적은 조용하고 안전한 곳으로 가세요.", en: "Move somewhere quiet and safe, with few people." },
    {
      ko: "본인이라면 믿을 만한 사람에게 알리고 곁에 있어 달라고 하세요.",
      en: "If this is you, tell someone you trust and ask them to stay.",
    },
    {
      ko: "돕는 분은 거리를 조금 두고 “무서웠겠어요”처럼 짧고 차분하게 말하세요.",
      en: "If you are helping, give them space and use short, calm words, like “That sounds frightening.”",
    },
    { ko: "안전하게 할 수 있으면 위험한 물건을 치우세요.", en: "Put away dangerous things, if you can do so safely." },
    {
      ko: "오늘 진료를 받고, 최근 먹은 약과 술을 알리세요.",
      en: "Get medical care today, and mention recent medicines, drugs and alcohol.",
    },
  ],
  warnings: [
    {
      ko: "보이고 들리는 것을 두고 다투거나 맞장구치지 마세요.",
      en: "Do not argue about what they see or hear, or play along with it.",
    },
    { ko: "소리치거나, 붙잡거나, 나갈 길을 막지 마세요.", en: "Do not shout, grab them or block the way out." },
  ],
  callWhen: [
    {
      ko: "자신이나 남을 해칠 위험이 있을 때. 폭력이 있으면 112에도 거세요",
      en: "Anyone is at risk of harm. If there is violence, also call 112",
    },
    {
      ko: "열이 나거나, 머리를 다쳤거나, 술을 끊은 뒤에 시작됐을 때",
      en: "It began with a fever, after a head injury or after stopping alcohol",
    },
  ],
  nextIds: ["suicidal-thoughts", "confusion"],
  source: "NAMI (via DMIW), Responding to someone in mental health crisis",
  sourceUrl: "https://dmiw.org/2024/08/01/responding-to-someone-in-mental-health-crisis-credit-nami",
  reviewedOn: "2027-01-07",
};
