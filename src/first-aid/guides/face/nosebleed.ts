import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";

export const nosebleed: GuideEntry = {
  id: "nosebleed",
  title: { ko: "코피", en: "Nosebleed" },
  keywords: {
    ko: ["코피", "코피가 안 멈춰요", "코에서 피", "비출혈"],
    en: ["nose bleed", "nose won't stop bleeding", "bloody nose", "epistaxis"],
  },
  steps: [
    { ko: "앉아서 고개를 앞으로 숙이세요.", en: "Sit down and lean forward." },
    {
      ko: "코의 말랑한 부분을 10분 동안 놓지 말고 꽉 잡으세요.",
      en: "Pinch the soft part of the nose for 10 minutes without letting go.",
    },
    { ko: "입으로 숨 쉬고, 넘어오는 피는 뱉으세요.", en: "Breathe through the mouth, and spit out any blood." },
    {
      ko: "잡고 있어도 피가 목으로 쏟아지거나 쓰러질 것 같으면 119에 전화하세요.",
      en: "Call 119 if blood pours down the throat despite pinching, or you feel about to faint.",
    },
    { ko: "계속 나면 10분 더 잡으세요.", en: "If it still bleeds, pinch for 10 minutes more." },
    {
      ko: "20분을 눌러도 멎지 않으면 응급실로 가세요. 피를 묽게 하는 약을 먹는다면 알리세요.",
      en: "Go to an ER if 20 minutes has not stopped it. Mention any blood thinner.",
    },
  ],
  warnings: [
    {
      ko: "고개를 뒤로 젖히거나, 눕거나, 뒷목을 치지 마세요.",
      en: "Do not tip the head back, lie down or thump the neck.",
    },
    {
      ko: "휴지를 깊이 넣거나, 멎은 날 코를 풀거나 후비지 마세요.",
      en: "Do not stuff tissue up the nose, or blow or pick it that day.",
    },
  ],
  callWhen: [
    {
      ko: "피가 쏟아져 숨쉬기 힘들거나, 머리를 세게 다친 뒤일 때",
      en: "It pours enough to affect breathing, or follows a hard blow to the head",
    },
    callIf.shock,
  ],
  images: [{ key: "nosebleed", step: 1 }],
  source: "Harvard Health, Emergencies and first aid: how to stop a nosebleed",
  sourceUrl: "https://www.health.harvard.edu/childrens-health/emergencies-and-first-aid-how-to-stop-a-nosebleed",
  reviewedOn: "2027-01-07",
};
