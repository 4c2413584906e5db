import type { GuideEntry } from "../../guide";

export const groinOrTesticle: GuideEntry = {
  id: "groin-or-testicle",
  title: { ko: "고환 통증·사타구니 혹", en: "Testicle pain or a groin lump" },
  keywords: {
    ko: ["고환", "음낭", "탈장", "사타구니", "고환 꼬임"],
    en: ["testicular pain", "scrotum", "hernia", "torsion"],
  },
  steps: [
    {
      ko: "고환이 갑자기 아프거나 혹이 단단하고 아프면 바로 119에 전화하세요. 몇 시간 안에 치료해야 할 수 있어요.",
      en: "For sudden testicle pain or a hard, painful lump, call 119 now. It may need treatment within hours.",
    },
    { ko: "시작된 시각을 적어 두세요.", en: "Note the time it began." },
    { ko: "누워서 접은 수건으로 아픈 곳을 받치세요.", en: "Lie down, and support the area with a folded towel." },
    {
      ko: "가벼운 통증도 오늘 진료를 받고, 아프지 않은 혹도 꼭 검사받으세요.",
      en: "See a doctor today for even mild pain, and have any painless lump checked.",
    },
  ],
  warnings: [
    {
      ko: "혹을 억지로 밀어 넣거나 고환을 돌려 보지 마세요.",
      en: "Do not force a lump back in, or try to untwist a testicle.",
    },
    {
      ko: "심하게 아플 때는 먹거나 마시거나 아침까지 기다리지 마세요.",
      en: "Do not eat, drink or wait for morning when the pain is bad.",
    },
  ],
  callWhen: [
    { ko: "고환이 갑자기 아프거나 부을 때", en: "A testicle is suddenly painful or swollen" },
    {
      ko: "혹이 단단하고 아프거나, 색이 변하거나, 토할 때",
      en: "A lump is hard and painful, changes color or comes with vomiting",
    },
  ],
  source: "nidirect, Testicular lumps and scrotal swellings",
  sourceUrl: "https://www.nidirect.gov.uk/conditions/testicular-lumps-and-scrotal-swellings",
  reviewedOn: "2027-01-07",
};
