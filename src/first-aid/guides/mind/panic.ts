import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";

export const panic: GuideEntry = {
  id: "panic",
  title: { ko: "불안·공황", en: "Anxiety or panic" },
  keywords: {
    ko: ["공황", "공황 발작", "불안해요", "과호흡", "긴장", "초조"],
    en: ["panic", "panic attack", "anxiety", "hyperventilating", "nervous", "stress"],
  },
  steps: [
    { ko: "안전한 곳에 앉아 두 발을 바닥에 붙이세요.", en: "Sit somewhere safe, with both feet on the floor." },
    {
      ko: "코로 부드럽게 들이쉬고, 입으로 더 길게 내쉬기를 몇 분 반복하세요.",
      en: "Breathe in gently through your nose, and out for longer through your mouth, for a few minutes.",
    },
    {
      ko: "지금 보이는 것, 들리는 것, 만져지는 것을 하나씩 말해 보세요.",
      en: "Name things you can see, hear and touch, one at a time.",
    },
    {
      ko: "믿을 만한 사람에게 연락하세요. 공황은 대개 30분 안에 잦아들어요.",
      en: "Reach out to someone you trust. Panic usually eases within 30 minutes.",
    },
    {
      ko: "처음이거나 자꾸 되풀이되면 진료를 받으세요.",
      en: "See a doctor if this is the first time, or it keeps coming back.",
    },
  ],
  warnings: [
    { ko: "봉지를 입에 대고 숨 쉬지 마세요.", en: "Do not breathe into a bag." },
    {
      ko: "처음 겪는 가슴 통증이나 호흡 곤란을 불안 탓으로 넘기지 마세요.",
      en: "Do not assume that new chest pain or breathlessness is anxiety.",
    },
    { ko: "술이나 다른 사람의 약으로 달래지 마세요.", en: "Do not calm it with alcohol or someone else's pills." },
  ],
  callWhen: [
    callIf.heartSigns,
    callIf.selfHarm,
    { ko: "정신을 잃거나, 진정해도 숨이 계속 찰 때", en: "You faint, or stay breathless after calming down" },
  ],
  source: "NHS, Anxiety, fear and panic",
  sourceUrl: "https://www.nhs.uk/mental-health/feelings-symptoms-behaviours/feelings-and-symptoms/anxiety-fear-panic/",
  reviewedOn: "2027-01-07",
};
