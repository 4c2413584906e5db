import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as step from "../common/step";

export const headInjury: GuideEntry = {
  id: "head-injury",
  title: { ko: "머리를 다쳤을 때", en: "Head injury" },
  keywords: {
    ko: [
      "머리를 부딪쳤어요",
      "뇌진탕",
      "머리 혹",
      "두부 외상",
      "침대에서 떨어졌어요",
      "머리 부딪침",
      "머리를 부딪혔어요",
    ],
    en: ["hit head", "concussion", "bump on head", "knocked out"],
  },
  steps: [
    {
      ko: "의식이 흐리거나, 경련하거나, 힘이 빠지거나, 1 m 넘게 떨어졌으면 옮기지 말고 119에 전화하세요.",
      en: "If they are not fully awake, have a seizure or weakness, or fell over 1 m (3 feet), keep them still and call 119.",
    },
    {
      ko: "의식이 흐린 채 토하면 머리와 몸을 일직선으로 유지하며 옆으로 돌리세요.",
      en: "If they vomit while drowsy, roll them onto their side with the head and body in line.",
    },
    {
      ko: "하던 일을 멈추고 쉬게 하세요. 목이 아프다면 움직이지 않게 하세요.",
      en: "Have them stop and rest. If the neck hurts, keep them still.",
    },
    {
      ko: "피가 나면 깨끗한 천으로 누르세요. 움푹 들어간 곳은 덮기만 하세요.",
      en: "Press on bleeding with a clean cloth. If the skull feels dented, only cover it.",
    },
    step.coldPack,
    {
      ko: "잠깐이라도 정신을 잃었거나, 기억이 없거나, 토했거나, 피를 묽게 하는 약을 먹으면 응급실로 가세요.",
      en: "Go to an ER after any blackout, memory gap or vomiting, or if they take a blood thinner.",
    },
    {
      ko: "집에서 지켜볼 때는 24시간 동안 어른이 곁에 있어 주세요. 평소처럼 깬다면 자도 괜찮아요.",
      en: "If they stay home, have an adult watch them for 24 hours. Sleep is fine if they wake as usual.",
    },
  ],
  warnings: [
    { ko: "술, 수면제, 아스피린을 먹지 마세요.", en: "Do not take alcohol, sleeping pills or aspirin." },
    {
      ko: "다 나을 때까지 운전이나 운동 경기를 하지 마세요.",
      en: "Do not drive or play sports until fully recovered.",
    },
  ],
  callWhen: [
    callIf.hardToWake,
    callIf.cannotMoveLimbs,
    {
      ko: "코나 귀에서 맑은 물이 나오거나, 말이나 시야가 이상할 때",
      en: "Clear fluid comes from the nose or ear, or speech or sight changes",
    },
    {
      ko: "1 m 넘는 높이에서 떨어졌거나 빠른 속도로 부딪쳤을 때",
      en: "They fell over 1 m (3 feet), or were hit at speed",
    },
  ],
  nextIds: ["spine-injury", "seizure", "unresponsive"],
  source: "NHS 111 Wales, Concussion",
  sourceUrl: "https://111.wales.nhs.uk/Encyclopaedia/c/article/concussion/",
  reviewedOn: "2027-01-07",
};
