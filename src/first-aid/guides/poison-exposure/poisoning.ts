import type { GuideEntry } from "../../guide";
import * as doNot from "../common/doNot";
import * as step from "../common/step";

export const poisoning: GuideEntry = {
  id: "poisoning",
  title: { ko: "독극물·약물 과다 복용", en: "Poisoning or overdose" },
  keywords: {
    ko: [
      "중독",
      "약을 많이 먹었어요",
      "농약",
      "락스를 마셨어요",
      "세제를 먹었어요",
      "독버섯",
      "음독",
      "독성 물질",
      "과다 복용",
    ],
    en: ["poison", "overdose", "too many pills", "swallowed bleach", "pesticide", "mushroom", "too much medicine"],
  },
  steps: [
    { ko: "증상이 없어도 바로 119에 전화하세요.", en: "Call 119 now, even if there are no symptoms." },
    { ko: "입에 남은 것은 뱉게 하세요.", en: "Have them spit out anything left in the mouth." },
    {
      ko: "피부에 묻었으면 옷을 벗기고 흐르는 물로 20분 씻으세요. 맨손으로 만지지 않게 조심하세요.",
      en: "If it is on the skin, remove the clothing and rinse for 20 minutes, keeping it off your own hands.",
    },
    { ko: "무엇을, 언제, 얼마나 먹었는지 적어 두세요.", en: "Note what was taken, when and how much." },
    { ko: "용기나 약 봉투를 챙겨 구급대에 주세요.", en: "Keep the container or packet for the crew." },
    step.sideIfDrowsy,
    {
      ko: "반응과 정상 호흡이 없으면 심폐소생술을 하세요. 입에 독이 묻었으면 가슴만 누르세요.",
      en: "If they neither respond nor breathe normally, start CPR. With poison on the mouth, give chest pushes only.",
    },
  ],
  warnings: [
    doNot.causeVomiting,
    {
      ko: "119의 안내 없이 물, 우유, 소금물, 숯가루를 먹이지 마세요.",
      en: "Do not give water, milk, salt water or charcoal unless 119 says so.",
    },
    doNot.leaveAlone,
  ],
  callWhen: [
    {
      ko: "해로운 것을 삼켰거나 약을 너무 많이 먹었을 수 있을 때, 바로",
      en: "At once, if something harmful or too much medicine may have been taken",
    },
  ],
  nextIds: ["recovery-position", "cpr-adult"],
  source: "MedlinePlus, Poisoning",
  sourceUrl: "https://medlineplus.gov/ency/patientinstructions/000718.htm",
  reviewedOn: "2027-01-07",
};
