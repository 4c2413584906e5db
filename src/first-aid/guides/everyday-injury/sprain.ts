import type { GuideEntry } from "../../guide";
import * as step from "../common/step";

export const sprain: GuideEntry = {
  id: "sprain",
  title: { ko: "삐었을 때", en: "Sprain" },
  keywords: {
    ko: ["염좌", "발목을 삐었어요", "접질렸어요", "인대", "손목을 삐끗했어요", "발목 삠"],
    en: ["twisted ankle", "rolled ankle", "sprained wrist", "ligament", "strain"],
  },
  steps: [
    { ko: "활동을 멈추고 다친 곳에 힘을 싣지 않게 하세요.", en: "Stop, and keep weight off the joint." },
    step.coldPack,
    {
      ko: "탄력 붕대를 감으세요. 저리거나 차가워지면 느슨하게 하세요.",
      en: "Wrap it in an elastic bandage. Loosen it if the limb tingles or turns cold.",
    },
    { ko: "베개를 받쳐 심장보다 높이 올리세요.", en: "Raise it on pillows, above the heart." },
    { ko: "이틀쯤 지나 덜 아프면 조금씩 움직이세요.", en: "After about 2 days, move it gently as the pain allows." },
    {
      ko: "네 걸음을 못 걷거나, 뼈를 누르면 아프거나, 뚝 소리가 났으면 오늘 진료를 받으세요. 일주일째 그대로여도 가세요.",
      en: "See a doctor today if you cannot take 4 steps, the bone is tender, or it popped. Go too if it is no better in a week.",
    },
  ],
  warnings: [
    {
      ko: "처음 이틀은 뜨거운 찜질, 사우나, 마사지, 음주를 하지 마세요.",
      en: "Do not use heat, saunas, massage or alcohol for the first 2 days.",
    },
    { ko: "관절을 잡아당기거나 꺾지 마세요.", en: "Do not pull or twist the joint." },
  ],
  callWhen: [
    {
      ko: "뼈가 보이거나, 모양이 틀어지고 손발 끝이 차거나 감각이 없을 때",
      en: "Bone is showing, or the limb is bent and cold or numb",
    },
  ],
  nextIds: ["fracture"],
  source: "MedlinePlus, Ankle sprain: aftercare",
  sourceUrl: "https://medlineplus.gov/ency/patientinstructions/000574.htm",
  reviewedOn: "2027-01-07",
};
