import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as step from "../common/step";

export const backStrain: GuideEntry = {
  id: "back-strain",
  title: { ko: "허리가 아플 때", en: "Back pain" },
  keywords: {
    ko: ["요통", "허리를 삐끗했어요", "허리가 아파요", "디스크", "등 통증", "좌골 신경통"],
    en: ["back strain", "backache", "lower back", "sciatica", "slipped disc"],
  },
  steps: [
    {
      ko: "넘어지거나 부딪친 뒤 목이나 등의 뼈가 아프면, 무리해 움직이지 말고 먼저 진료를 받으세요.",
      en: "If the bones of the neck or back hurt after a fall or blow, get care first and do not push yourself to move.",
    },
    {
      ko: "견딜 만한 만큼 걷고 일상 활동을 이어 가세요.",
      en: "Keep walking and doing daily things, as far as the pain allows.",
    },
    {
      ko: "수건에 싼 냉찜질이나 온찜질을 20분 이내로 하세요.",
      en: "Use a wrapped cold or warm pack for up to 20 minutes.",
    },
    step.askAboutPainRelief,
    {
      ko: "2주가 지나도 그대로면 진료를 받으세요. 열이 나거나, 다리 힘이 빠지거나, 밤에 더 아프면 오늘 가세요.",
      en: "See a doctor if it is no better in 2 weeks, and today for fever, a weak leg or pain that is worse at night.",
    },
  ],
  warnings: [
    { ko: "며칠씩 누워만 있거나 무거운 것을 들지 마세요.", en: "Do not stay in bed for days, or lift heavy things." },
    { ko: "허리를 밟거나 꺾게 하지 마세요.", en: "Do not let anyone walk on or crack your back." },
  ],
  callWhen: [
    callIf.saddleNumbness,
    callIf.heartSigns,
    {
      ko: "찢어지듯 갑자기 아프거나 큰 사고 뒤에 아플 때",
      en: "The pain is sudden and tearing, or follows a serious accident",
    },
  ],
  source: "North Bristol NHS Trust, Back injuries",
  sourceUrl: "https://www.nbt.nhs.uk/our-services/a-z-services/emergency-zone/ed-miu-patient-information/back-injuries",
  reviewedOn: "2027-01-07",
};
