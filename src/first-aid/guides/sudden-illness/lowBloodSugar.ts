import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as doNot from "../common/doNot";
import * as step from "../common/step";

export const lowBloodSugar: GuideEntry = {
  id: "low-blood-sugar",
  title: { ko: "혈당이 낮을 때", en: "Low blood sugar" },
  keywords: {
    ko: ["저혈당", "당이 떨어졌어요", "당뇨 식은땀", "인슐린"],
    en: ["hypoglycemia", "hypo", "diabetes shaky", "insulin", "low glucose"],
  },
  steps: [
    {
      ko: "의식이 흐리거나 삼키지 못하면, 아무것도 먹이지 말고 119에 전화하세요.",
      en: "If they are drowsy or cannot swallow, give nothing by mouth and call 119.",
    },
    step.sideIfDrowsy,
    {
      ko: "앉히고, 측정기가 있으면 혈당을 재세요. 70 미만이면 낮은 거예요.",
      en: "Sit them down and test if there is a meter. Under 70 mg/dL (3.9 mmol/L) is low.",
    },
    {
      ko: "또렷하고 삼킬 수 있으면 주스나 일반 탄산음료 반 컵을 주세요. 못 쟀어도 주세요.",
      en: "If they are alert and can swallow, give half a cup of juice or regular soda, even without a test.",
    },
    {
      ko: "15분 뒤 다시 확인하고, 여전히 낮으면 한 번 더 주세요.",
      en: "Check again in 15 minutes, and repeat if it is still low.",
    },
    { ko: "나아지면 빵이나 밥을 조금 먹게 하세요.", en: "Once they feel better, give some bread or rice." },
    {
      ko: "다시 떨어질 수 있으니 곁에 있고, 오늘 담당 의사에게 알리세요.",
      en: "Stay with them, as it can drop again, and tell their doctor today.",
    },
  ],
  warnings: [
    {
      ko: "의식이 흐리면 꿀이나 사탕도 입에 넣지 마세요.",
      en: "Do not put anything in a drowsy person's mouth, not even honey or candy.",
    },
    { ko: "인슐린을 놓거나 제로 음료를 주지 마세요.", en: "Do not give insulin or sugar-free drinks." },
    doNot.drive,
  ],
  callWhen: [
    callIf.hardToWake,
    {
      ko: "삼키지 못하거나, 당을 두 번 먹어도 낫지 않을 때",
      en: "They cannot swallow, or are no better after sugar twice",
    },
  ],
  nextIds: ["recovery-position", "seizure"],
  source: "MedlinePlus, Low blood sugar: self-care",
  sourceUrl: "https://medlineplus.gov/ency/patientinstructions/000085.htm",
  reviewedOn: "2027-01-07",
};
