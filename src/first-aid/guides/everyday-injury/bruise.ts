import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as step from "../common/step";

export const bruise: GuideEntry = {
  id: "bruise",
  title: { ko: "멍·타박상", en: "Bruise" },
  keywords: {
    ko: ["멍", "타박상", "부딪혔어요", "피멍", "혈종"],
    en: ["contusion", "bump", "black and blue", "hematoma"],
  },
  steps: [
    { ko: "다친 곳을 쉬게 하고 가능하면 심장보다 높이 두세요.", en: "Rest the part, above heart level if you can." },
    step.coldPack,
    { ko: "부으면 탄력 붕대를 조이지 않게 감으세요.", en: "If it swells, wrap it lightly in an elastic bandage." },
    {
      ko: "손가락이면 반지를 빼세요. 굽혀지지 않거나 손톱 밑에 피가 많이 고이면 오늘 진료를 받으세요.",
      en: "For a finger, take off rings. See a doctor today if it will not bend or much blood pools under the nail.",
    },
    {
      ko: "3일 뒤에도 아프거나, 이유 없이 멍이 들거나, 피를 묽게 하는 약을 먹으면 진료를 받으세요.",
      en: "See a doctor if it still hurts after 3 days, came with no cause, or you take a blood thinner.",
    },
  ],
  warnings: [
    {
      ko: "처음 이틀은 달걀로 문지르거나 뜨거운 찜질을 하지 마세요.",
      en: "Do not rub it, roll an egg on it or use heat for the first 2 days.",
    },
    { ko: "바늘이나 부항으로 피를 빼지 마세요.", en: "Do not drain it with a needle or cupping." },
  ],
  callWhen: [
    { ko: "빠르게 부어오르며 몹시 아프거나 감각이 없어질 때", en: "It swells fast, with severe pain or numbness" },
    callIf.shock,
    callIf.meningitisSigns,
  ],
  source: "Mayo Clinic, Bruise: First aid",
  sourceUrl: "https://www.mayoclinic.org/first-aid/first-aid-bruise/basics/art-20056663",
  reviewedOn: "2027-01-07",
};
