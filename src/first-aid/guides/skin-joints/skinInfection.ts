import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as doNot from "../common/doNot";
import * as step from "../common/step";

export const skinInfection: GuideEntry = {
  id: "skin-infection",
  title: { ko: "종기·붉게 부은 피부", en: "A boil, or red and swollen skin" },
  keywords: {
    ko: ["종기", "고름", "봉와직염", "연조직염", "곪았어요", "뾰루지"],
    en: ["boil", "abscess", "cellulitis", "pus", "skin infection", "cyst", "red swollen skin"],
  },
  steps: [
    step.washWithSoap,
    {
      ko: "붉은 곳의 경계를 펜으로 그리고 시각을 적으세요.",
      en: "Draw around the redness with a pen, and note the time.",
    },
    {
      ko: "작은 종기에는 따뜻한 물수건을 10분씩 대세요.",
      en: "For a small boil, hold a warm, wet cloth on it for 10 minutes at a time.",
    },
    {
      ko: "고름이 나오면 거즈로 덮고 수건을 따로 쓰세요.",
      en: "If it drains, cover it with gauze and keep your towel to yourself.",
    },
    {
      ko: "붉은 기가 번지거나, 열이 나거나, 얼굴이거나, 당뇨가 있으면 오늘 진료를 받으세요.",
      en: "See a doctor today if it spreads, is on the face, or comes with fever or diabetes.",
    },
    {
      ko: "몇 시간 사이에 번지거나 고열로 몸이 떨리면 바로 응급실로 가세요.",
      en: "Go to an ER now if it spreads by the hour, or there is high fever with shaking.",
    },
  ],
  warnings: [
    {
      ko: "짜거나, 바늘로 따거나, 고약을 붙이지 마세요.",
      en: "Do not squeeze it, lance it or put a drawing plaster on it.",
    },
    doNot.leftoverAntibiotics,
  ],
  callWhen: [
    callIf.sepsisSigns,
    {
      ko: "보기보다 훨씬 아프거나, 빠르게 번지며 검붉게 변할 때",
      en: "It hurts far more than it looks, or spreads fast and turns dark",
    },
  ],
  source: "NHS, Boils",
  sourceUrl: "https://www.nhs.uk/conditions/boils/",
  reviewedOn: "2027-01-07",
};
