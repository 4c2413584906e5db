import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";

export const swallowingTrouble: GuideEntry = {
  id: "swallowing-trouble",
  title: { ko: "삼키기 힘들 때", en: "Trouble swallowing" },
  keywords: {
    ko: ["연하 곤란", "삼킴 장애", "사레", "음식이 안 넘어가요", "삼키기 어려움"],
    en: ["dysphagia", "can't swallow", "food sticking"],
  },
  steps: [
    {
      ko: "갑자기 시작됐거나 침도 못 삼키면, 아무것도 먹지 말고 119에 전화하세요.",
      en: "If it began suddenly or even saliva will not go down, take nothing by mouth and call 119.",
    },
    { ko: "삼킬 수 있다면 허리를 펴고 앉아서 드세요.", en: "If you can swallow, sit up straight to eat." },
    { ko: "부드러운 음식을 조금씩 충분히 씹어 드세요.", en: "Take small bites of soft food, and chew well." },
    { ko: "먹은 뒤 30분은 앉아 계세요.", en: "Stay upright for 30 minutes afterward." },
    {
      ko: "진료를 받으세요. 사레가 잦거나 열이 나면 오늘 가세요.",
      en: "See a doctor, and go today if you often cough on food or have a fever.",
    },
  ],
  warnings: [
    { ko: "걸린 음식을 물이나 밥으로 밀어 내리지 마세요.", en: "Do not force stuck food down with water or rice." },
  ],
  callWhen: [callIf.throatClosing, callIf.airwayBlocked, callIf.strokeSigns],
  nextIds: ["choking-adult", "stroke"],
  source: "MedlinePlus, Swallowing problems",
  sourceUrl: "https://medlineplus.gov/ency/patientinstructions/000065.htm",
  reviewedOn: "2027-01-07",
};
