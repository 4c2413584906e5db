import type { GuideEntry } from "../../guide";

export const chemicalInEye: GuideEntry = {
  id: "chemical-in-eye",
  title: { ko: "눈에 화학물질이 들어갔을 때", en: "Chemical in the eye" },
  keywords: {
    ko: ["눈에 락스", "눈에 세제", "눈 세척", "눈에 약품", "눈에 접착제"],
    en: ["bleach in eye", "detergent in eye", "eye wash", "acid splash", "glue in eye"],
  },
  steps: [
    {
      ko: "지금 바로 흐르는 수돗물로 눈을 씻기 시작하세요.",
      en: "Start rinsing the eye with running tap water right now.",
    },
    {
      ko: "다친 눈을 아래로 하고, 눈꺼풀을 벌려 코 쪽에서 바깥으로 물을 흘리세요.",
      en: "With the hurt eye lower, hold the lids open and run water from the nose outward.",
    },
    {
      ko: "콘택트렌즈가 쉽게 빠지면 씻으면서 빼세요.",
      en: "Take out a contact lens as you rinse, if it comes easily.",
    },
    {
      ko: "눈을 이리저리 굴리며 20분 이상 계속 씻으세요.",
      en: "Keep rinsing for at least 20 minutes, rolling the eye around.",
    },
    { ko: "씻는 동안 스피커폰으로 119에 전화하세요.", en: "Call 119 on speaker while you rinse." },
    { ko: "제품 용기를 가지고 응급실로 가세요.", en: "Take the container with you to the ER." },
  ],
  warnings: [
    { ko: "병원에 먼저 가려고 씻기를 미루지 마세요.", en: "Do not put off rinsing to get to a hospital." },
    {
      ko: "눈을 비비거나, 안약이나 다른 약품으로 중화하려 하지 마세요.",
      en: "Do not rub the eye, or try to neutralize it with drops or anything else.",
    },
    { ko: "접착제로 붙은 눈꺼풀을 억지로 벌리지 마세요.", en: "Do not force open lids that are glued shut." },
  ],
  callWhen: [
    {
      ko: "락스, 배수구 세정제, 산, 시멘트나 모르는 물질이 들어갔을 때",
      en: "It was bleach, drain cleaner, acid, cement or something unknown",
    },
    { ko: "씻은 뒤에도 많이 아프거나 흐리게 보일 때", en: "Bad pain or blurred sight remains after rinsing" },
  ],
  images: [{ key: "eye-rinse", step: 1 }],
  source: "Mayo Clinic, Chemical splash in the eye: First aid",
  sourceUrl: "https://www.mayoclinic.org/first-aid/first-aid-eye-emergency/basics/ART-20056647",
  reviewedOn: "2027-01-07",
};
