import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as doNot from "../common/doNot";

export const burn: GuideEntry = {
  id: "burn",
  title: { ko: "화상", en: "Burn or scald" },
  keywords: {
    ko: ["화상", "데었어요", "데였어요", "뜨거운 물", "기름이 튀었어요", "화학 화상", "저온 화상"],
    en: ["burn", "scald", "boiling water", "hot oil", "chemical burn", "burnt"],
  },
  steps: [
    {
      ko: "열이나 약품에서 벗어나세요. 가루 약품은 먼저 털어 내세요.",
      en: "Get away from the heat or chemical. Brush off any dry powder first.",
    },
    { ko: "흐르는 시원한 물에 20분 동안 식히세요.", en: "Cool the burn under cool running water for 20 minutes." },
    {
      ko: "화상이 넓거나 깊거나 연기를 마셨으면, 식히는 동안 119에 전화하세요.",
      en: "If the burn is large or deep, or they breathed smoke, call 119 while you cool it.",
    },
    {
      ko: "식히는 동안 반지, 시계, 달라붙지 않은 옷을 벗기세요.",
      en: "As it cools, take off rings, watches and clothing that is not stuck.",
    },
    { ko: "덴 곳 말고는 담요로 따뜻하게 해 주세요.", en: "Keep the rest of the body warm with a blanket." },
    {
      ko: "랩이나 보풀 없는 깨끗한 천을 느슨하게 얹으세요. 얼굴에는 랩을 쓰면 안 돼요.",
      en: "Lay plastic wrap or a clean, smooth cloth loosely over it. Keep plastic off the face.",
    },
    {
      ko: "환자 손보다 크거나, 하얗거나 검게 탔거나, 얼굴·손·발·생식기이거나, 전기·화학 화상이면 응급실로 가세요.",
      en: "Go to an ER if it is bigger than their hand, white or charred, on the face, hands, feet or genitals, or electrical or chemical.",
    },
  ],
  warnings: [
    {
      ko: "얼음, 된장, 소주, 치약, 감자, 기름을 대지 마세요.",
      en: "Do not use ice, doenjang (soybean paste), soju, toothpaste, potato or oil.",
    },
    { ko: "살에 붙은 옷을 떼지 마세요.", en: "Do not pull off clothing stuck to the skin." },
    doNot.popBlisters,
  ],
  callWhen: [
    { ko: "화상이 넓거나 깊을 때", en: "The burn is large or deep" },
    {
      ko: "얼굴이나 목을 불에 데었거나 연기를 마셨을 때",
      en: "Flames reached the face or neck, or they breathed smoke",
    },
    callIf.shock,
  ],
  images: [{ key: "cool-burn", step: 1 }],
  source: "North Bristol NHS Trust, First aid for burns",
  sourceUrl: "https://www.nbt.nhs.uk/our-services/a-z-services/burns/first-aid-burns",
  reviewedOn: "2027-01-07",
};
