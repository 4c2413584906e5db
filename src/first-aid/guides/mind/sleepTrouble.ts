import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";

export const sleepTrouble: GuideEntry = {
  id: "sleep-trouble",
  title: { ko: "잠을 설칠 때", en: "Trouble sleeping" },
  keywords: {
    ko: ["불면증", "잠이 안 와요", "자주 깨요", "수면 장애", "잘 때 식은땀", "잘 때 땀", "잠이 안 옴"],
    en: ["night sweats", "insomnia", "can't sleep", "waking at night", "sleepless"],
  },
  steps: [
    { ko: "방을 어둡고 조용하게 하고 화면을 끄세요.", en: "Make the room dark and quiet, and put screens away." },
    {
      ko: "자면서 땀이 나면 난방을 낮추고 얇은 이불을 쓰세요.",
      en: "If you sweat at night, turn the heating down and use light bedding.",
    },
    { ko: "걱정거리는 종이에 적어 내일로 미뤄 두세요.", en: "Write your worries down and leave them for tomorrow." },
    {
      ko: "한참 잠이 안 오면 일어나 조용한 일을 하다가 졸릴 때 누우세요.",
      en: "If sleep will not come, get up and do something quiet until you are drowsy.",
    },
    { ko: "못 잤어도 매일 같은 시간에 일어나세요.", en: "Get up at the same time every day, even after a bad night." },
    {
      ko: "몇 주째 이어지거나, 땀에 흠뻑 젖거나, 열, 기침, 체중 감소가 있으면 진료를 받으세요.",
      en: "See a doctor if it goes on for weeks, or there are drenching sweats, fever, cough or weight loss.",
    },
  ],
  warnings: [
    {
      ko: "수면제를 술과 함께 먹거나 처방보다 많이 먹지 마세요.",
      en: "Do not mix sleeping pills with alcohol, or take more than prescribed.",
    },
    { ko: "늦은 오후부터는 커피를 마시거나 낮잠을 자지 마세요.", en: "Do not have caffeine or a nap late in the day." },
  ],
  callWhen: [
    {
      ko: "수면제를 먹은 뒤 깨우기 어렵거나 숨이 느릴 때",
      en: "Someone is hard to wake or breathing slowly after sleeping pills",
    },
    callIf.selfHarm,
  ],
  source: "MedlinePlus, Changing your sleep habits",
  sourceUrl: "https://medlineplus.gov/ency/patientinstructions/000757.htm",
  reviewedOn: "2027-01-07",
};
