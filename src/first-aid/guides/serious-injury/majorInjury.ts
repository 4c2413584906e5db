import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as doNot from "../common/doNot";
import * as step from "../common/step";

export const majorInjury: GuideEntry = {
  id: "major-injury",
  title: { ko: "교통사고·추락·흉기에 찔림", en: "Crash, high fall or stab wound" },
  keywords: {
    ko: ["교통사고", "추락", "차에 치였어요", "칼에 찔렸어요", "오토바이 사고", "중증 외상", "깔림", "떨어짐"],
    en: [
      "car accident",
      "traffic crash",
      "hit by a car",
      "fall from height",
      "stabbed",
      "trauma",
      "crushed",
      "road accident",
    ],
  },
  steps: [
    {
      ko: "차, 불, 가해자 같은 위험이 없는지 먼저 살피세요.",
      en: "First look for danger, such as traffic, fire or an attacker.",
    },
    {
      ko: "119에 전화해 위치와 다친 사람 수를 알리세요.",
      en: "Call 119 with the place and the number of people hurt.",
    },
    step.cprIfNeeded,
    {
      ko: "피가 많이 나는 곳을 천으로 세게 누르세요. 박힌 것이 있으면 그 둘레를 누르세요.",
      en: "Press hard on heavy bleeding with a cloth, or around anything stuck in the wound.",
    },
    {
      ko: "움직이지 말라고 하고, 머리와 목을 그 자세 그대로 받쳐 주세요.",
      en: "Tell them to keep still, and steady the head and neck as you found them.",
    },
    {
      ko: "토하거나 숨길이 막히면 머리와 몸을 일직선으로 유지하며 옆으로 돌리세요.",
      en: "If they vomit or the airway blocks, roll them onto their side with the head and body in line.",
    },
    {
      ko: "담요나 겉옷을 덮어 주고, 물이나 음식은 주지 마세요.",
      en: "Cover them with a blanket or coat, and give nothing to eat or drink.",
    },
  ],
  warnings: [doNot.moveInjured, doNot.pullOutObject, doNot.removeHelmet],
  callWhen: [
    {
      ko: "빠른 속도의 사고, 높은 곳에서의 추락, 깊이 찔린 상처일 때. 멀쩡해 보여도 거세요",
      en: "After a fast crash, a high fall or a deep stab, even if they seem fine",
    },
    callIf.hardToWake,
    callIf.cannotMoveLimbs,
    callIf.shock,
  ],
  images: [{ key: "direct-pressure", step: 3 }],
  nextIds: ["heavy-bleeding", "spine-injury", "cpr-adult"],
  source: "St John Ambulance, First aid for road incidents",
  sourceUrl:
    "http://www.sja.org.uk/sja/what-we-do/latest-news/news-archive/news-stories-from-2017/august-2017/first-aid-for-road-incidents.aspx",
  reviewedOn: "2027-01-07",
};
