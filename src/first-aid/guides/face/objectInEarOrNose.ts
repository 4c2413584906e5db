import type { GuideEntry } from "../../guide";

export const objectInEarOrNose: GuideEntry = {
  id: "object-in-ear-or-nose",
  title: { ko: "귀·코에 물건이 들어갔을 때", en: "Something in the ear or nose" },
  keywords: {
    ko: ["코에 구슬", "귀에 벌레", "코 이물질", "귀 이물질"],
    en: ["bead up nose", "insect in ear", "stuck in nose", "stuck in ear", "object in ear", "object in nose"],
  },
  steps: [
    {
      ko: "전지나 자석이면 병원에서 바로 빼야 해요. 119에 전화해 갈 수 있는 응급실을 안내받으세요.",
      en: "A battery or a magnet needs a doctor to remove it now. Call 119 to find an ER that can do it.",
    },
    {
      ko: "코라면 입으로 숨 쉬게 하고, 반대쪽 콧구멍을 막고 살짝 풀게 하세요.",
      en: "For the nose, have them breathe by mouth, close the other nostril and blow gently.",
    },
    { ko: "귀라면 그쪽 귀가 바닥을 향하게 고개를 기울이세요.", en: "For the ear, tilt that side toward the floor." },
    {
      ko: "저절로 나오지 않으면 오늘 이비인후과에 가세요.",
      en: "If it does not come out, see an ear, nose and throat doctor today.",
    },
  ],
  warnings: [
    {
      ko: "면봉, 핀셋, 귀이개로 파내지 마세요. 더 깊이 들어가요.",
      en: "Do not dig with a swab, tweezers or ear pick. That pushes it deeper.",
    },
    { ko: "전지나 콩이 들어갔을 때 물, 기름을 넣지 마세요.", en: "Do not put water or oil on a battery or a bean." },
  ],
  callWhen: [
    { ko: "갑자기 기침하며 숨쉬기 힘들어할 때", en: "They suddenly cough and struggle to breathe" },
    {
      ko: "전지가 들어갔는데 바로 병원에 갈 수 없을 때",
      en: "It is a battery and you cannot get to a hospital at once",
    },
  ],
  nextIds: ["choking-child"],
  source: "Reid Health, When something is stuck in the ear or nose",
  sourceUrl: "https://reidhealth.org/blog/you-put-it-where-when-something-is-stuck-in-the-ear-or-nose",
  reviewedOn: "2027-01-07",
};
