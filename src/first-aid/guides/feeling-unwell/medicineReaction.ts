import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as step from "../common/step";

export const medicineReaction: GuideEntry = {
  id: "medicine-reaction",
  title: { ko: "약을 먹고 이상할 때", en: "A reaction to medicine" },
  keywords: {
    ko: ["약 부작용", "약물 알레르기", "약 발진", "백신 부작용"],
    en: ["side effect", "drug reaction", "drug rash", "vaccine reaction"],
  },
  steps: [
    {
      ko: "숨이 차거나, 입술이 붓거나, 피부가 벗겨지며 입안이 헐면 약을 더 먹지 말고 119에 전화하세요.",
      en: "For breathlessness, swollen lips, or peeling skin with mouth sores, take no more of it and call 119.",
    },
    {
      ko: "약 이름, 먹은 시각, 증상이 시작된 시각을 적으세요.",
      en: "Write down the medicine, when you took it and when this began.",
    },
    {
      ko: "약을 끊을지 계속 먹을지, 다음 약을 먹기 전에 처방한 병원이나 약국에 물어보세요.",
      en: "Before the next dose is due, ask the prescriber or a pharmacist whether to stop or carry on.",
    },
    {
      ko: "발진이 생겼으면 사진을 찍고, 더 먹기 전에 오늘 진료를 받으세요.",
      en: "If there is a rash, photograph it and see a doctor today, before taking more.",
    },
    step.gatherMedicines,
  ],
  warnings: [
    { ko: "부작용을 누르려고 다른 약을 더 먹지 마세요.", en: "Do not add another medicine to cover the side effect." },
    { ko: "알레르기가 있었던 약을 시험 삼아 다시 먹지 마세요.", en: "Do not retry a medicine you were allergic to." },
  ],
  callWhen: [callIf.severeAllergy, callIf.peelingRash, callIf.hardToWake],
  nextIds: ["anaphylaxis", "poisoning"],
  source: "MedlinePlus, When you feel like changing your medicine",
  sourceUrl: "https://medlineplus.gov/ency/patientinstructions/000616.htm",
  reviewedOn: "2027-01-07",
};
