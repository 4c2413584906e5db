import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as step from "../common/step";

export const achingJoint: GuideEntry = {
  id: "aching-joint",
  title: { ko: "관절·팔다리가 아플 때", en: "An aching joint or limb" },
  keywords: {
    ko: [
      "관절통",
      "무릎 통증",
      "어깨 통증",
      "손목 통증",
      "발 통증",
      "고관절",
      "통풍",
      "관절염",
      "손가락 통증",
      "다리 통증",
    ],
    en: [
      "joint pain",
      "knee pain",
      "shoulder pain",
      "hip pain",
      "arm pain",
      "leg pain",
      "gout",
      "arthritis",
      "wrist pain",
      "hand pain",
      "foot pain",
    ],
  },
  steps: [
    { ko: "아프게 하는 동작을 2~3일 쉬세요.", en: "Rest from whatever makes it hurt for 2 to 3 days." },
    step.coldPack,
    {
      ko: "굳지 않게, 아프지 않은 범위에서 움직이세요.",
      en: "Move it gently, within comfort, so it does not stiffen.",
    },
    step.askAboutPainRelief,
    {
      ko: "붉고 뜨겁게 붓거나, 열이 나거나, 딛지 못하거나, 한쪽 종아리가 부으면 바로 진료를 받으세요.",
      en: "Get care now for a hot, red joint, fever, being unable to stand, or one swollen calf.",
    },
    { ko: "2주가 지나도 낫지 않으면 진료를 받으세요.", en: "See a doctor if it is no better in 2 weeks." },
  ],
  warnings: [
    {
      ko: "붓고 뜨거운 곳을 주무르거나 온찜질, 부항을 하지 마세요.",
      en: "Do not massage, heat or cup a hot, swollen part.",
    },
  ],
  callWhen: [
    { ko: "팔다리가 갑자기 차고 창백해지거나 감각이 없을 때", en: "A limb turns suddenly cold, pale or numb" },
    {
      ko: "팔이나 어깨 통증과 함께 가슴이 답답하거나, 식은땀이 나거나, 숨이 찰 때",
      en: "Arm or shoulder pain comes with chest pressure, sweating or breathlessness",
    },
    callIf.legClotSigns,
  ],
  source: "Mersey Care NHS Foundation Trust, Protection, rest, ice",
  sourceUrl: "https://www.merseycare.nhs.uk/physiotherapy/protection-rest-ice",
  reviewedOn: "2027-01-07",
};
