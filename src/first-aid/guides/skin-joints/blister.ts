import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as doNot from "../common/doNot";
import * as step from "../common/step";

export const blister: GuideEntry = {
  id: "blister",
  title: { ko: "물집", en: "Blisters" },
  keywords: { ko: ["물집", "수포", "발에 물집", "대상포진"], en: ["blister", "shingles", "shoe rub"] },
  steps: [
    step.washWithSoap,
    { ko: "푹신한 밴드나 달라붙지 않는 거즈로 덮으세요.", en: "Cover it with a padded or non-stick dressing." },
    {
      ko: "터졌으면 물만 빠지게 두고 껍질째 덮으세요.",
      en: "If it has burst, let it drain and cover it with the skin left on.",
    },
    {
      ko: "몸 한쪽에 띠처럼 나거나, 눈 주위이거나, 이유 없이 여러 개거나, 고름이 차면 오늘 진료를 받으세요.",
      en: "See a doctor today if they form a band on one side, are near an eye, have no clear cause or fill with pus.",
    },
  ],
  warnings: [doNot.popBlisters, { ko: "실을 꿰어 두지 마세요.", en: "Do not run a thread through it." }],
  callWhen: [callIf.peelingRash, callIf.sepsisSigns],
  source: "NHS 111 Wales, Blisters",
  sourceUrl: "https://111.wales.nhs.uk/encyclopaedia/b/article/blisters/",
  reviewedOn: "2027-01-07",
};
