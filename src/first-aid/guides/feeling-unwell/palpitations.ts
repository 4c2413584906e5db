import type { GuideEntry } from "../../guide";
import * as doNot from "../common/doNot";

export const palpitations: GuideEntry = {
  id: "palpitations",
  title: { ko: "가슴이 두근거릴 때", en: "Racing or pounding heart" },
  keywords: {
    ko: ["두근거림", "심장이 빨리 뛰어요", "부정맥", "심계항진"],
    en: ["palpitations", "fast heartbeat", "irregular pulse", "fluttering", "uneven heartbeat"],
  },
  steps: [
    { ko: "하던 일을 멈추고 앉거나 누우세요.", en: "Stop, and sit or lie down." },
    { ko: "천천히 고르게 숨을 쉬세요.", en: "Breathe slowly and evenly." },
    {
      ko: "손목에서 1분간 맥박을 세고, 규칙적인지 적어 두세요.",
      en: "Count your pulse at the wrist for 1 minute, and note if it is regular.",
    },
    {
      ko: "몇 분 넘게 가거나, 되풀이되거나, 심장병이 있으면 오늘 진료를 받으세요.",
      en: "See a doctor today if it lasts more than a few minutes, recurs, or you have a heart condition.",
    },
  ],
  warnings: [
    {
      ko: "커피, 에너지 음료, 술을 마시거나 담배를 피우지 마세요.",
      en: "Do not have coffee, energy drinks, alcohol or tobacco.",
    },
    doNot.stopPrescribed,
    doNot.drive,
  ],
  callWhen: [
    {
      ko: "가슴이 아프거나, 숨이 차거나, 쓰러질 것 같을 때",
      en: "There is also chest pain, breathlessness or faintness",
    },
    { ko: "쉬어도 맥박이 아주 빠른 채로 가라앉지 않을 때", en: "The pulse stays very fast at rest" },
  ],
  nextIds: ["heart-attack"],
  source: "NHS, Heart palpitations",
  sourceUrl: "https://www.nhs.uk/conditions/heart-palpitations/",
  reviewedOn: "2027-01-07",
};
