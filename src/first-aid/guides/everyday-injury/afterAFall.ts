import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";

export const afterAFall: GuideEntry = {
  id: "after-a-fall",
  title: { ko: "넘어지거나 가벼운 사고가 났을 때", en: "After a fall or a minor accident" },
  keywords: {
    ko: ["낙상", "넘어졌어요", "미끄러졌어요", "못 일어나요", "엉덩방아", "접촉 사고", "넘어짐"],
    en: ["fender bender", "fell", "fall", "slipped", "can't get up", "elderly fall"],
  },
  steps: [
    {
      ko: "차도 같은 위험한 곳이 아니면, 움직이기 전에 머리, 목, 엉덩이가 아픈지 살피세요.",
      en: "Unless you are in danger, such as in traffic, check for head, neck and hip pain before you move.",
    },
    {
      ko: "많이 아프거나 일어날 수 없으면 119에 전화하고 몸을 덮으세요.",
      en: "If it hurts badly or you cannot get up, call 119 and cover yourself.",
    },
    {
      ko: "넘어졌지만 다친 데가 없으면 옆으로 돌아 손과 무릎을 짚으세요.",
      en: "If you are down but unhurt, roll to your side and onto hands and knees.",
    },
    {
      ko: "튼튼한 것을 짚고 천천히 일어나 안전한 곳에 앉아 쉬세요.",
      en: "Use something sturdy to rise slowly, then sit and rest somewhere safe.",
    },
    {
      ko: "머리를 부딪쳤거나, 넘어진 이유를 모르거나, 65세 이상이면 오늘 진료를 받으세요.",
      en: "See a doctor today if you hit your head, do not know why you fell, or are 65 or over.",
    },
    {
      ko: "하루 이틀은 두통, 구토, 가슴이나 배의 통증이 생기는지 살피세요. 생기면 응급실로 가세요.",
      en: "Watch for headache, vomiting, or chest or belly pain for a day or two. Go to an ER if any appears.",
    },
  ],
  warnings: [
    { ko: "넘어진 사람의 팔을 당겨 일으키지 마세요.", en: "Do not pull someone up by the arms." },
    { ko: "엉덩이나 허리가 아픈데 참고 걷지 마세요.", en: "Do not walk on a painful hip or back." },
  ],
  callWhen: [
    {
      ko: "일어서지 못하거나 목, 등, 엉덩이가 심하게 아플 때",
      en: "They cannot stand, or the neck, back or hip hurts badly",
    },
    { ko: "피를 묽게 하는 약을 먹는데 머리를 부딪쳤을 때", en: "They hit their head and take a blood thinner" },
    callIf.hardToWake,
    callIf.strokeSigns,
  ],
  nextIds: ["head-injury", "fracture"],
  source: "Torbay and South Devon NHS Foundation Trust, What to do if a fall occurs",
  sourceUrl:
    "https://www.torbayandsouthdevon.nhs.uk/services/falls-fracture-prevention-bone-health/what-to-do-if-a-fall-occurs/",
  reviewedOn: "2027-01-07",
};
