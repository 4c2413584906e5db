import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as doNot from "../common/doNot";
import * as step from "../common/step";

export const heartAttack: GuideEntry = {
  id: "heart-attack",
  title: { ko: "가슴 통증·심장마비 징후", en: "Chest pain or signs of a heart attack" },
  keywords: {
    ko: ["가슴 통증", "흉통", "심근경색", "협심증", "심장마비", "가슴이 아파요", "가슴이 답답해요"],
    en: ["chest pain", "heart attack", "angina", "chest pressure", "tight chest"],
  },
  steps: [
    {
      ko: "가슴이 조이거나 아프면 바로 119에 전화하세요. 팔, 턱, 등, 명치가 아프며 식은땀이 나거나 숨이 찰 때도요.",
      en: "Call 119 now for chest pressure or pain, or for arm, jaw, back or upper belly pain with a cold sweat or breathlessness.",
    },
    {
      ko: "하던 일을 멈추고 등을 기대어 편히 앉게 하세요.",
      en: "Have them stop everything and sit with their back supported.",
    },
    step.loosenClothes,
    {
      ko: "본인이 처방받은 협심증 약이 있으면 119에 알리고 안내대로 쓰세요.",
      en: "If they have their own angina medicine, tell 119 and use it as directed.",
    },
    { ko: "통증이 시작된 시각을 적어 두세요.", en: "Note the time the pain began." },
    {
      ko: "다른 사람이 있으면 자동심장충격기를 가져와 곁에 두게 하세요.",
      en: "If someone is free, have them bring an AED and keep it close.",
    },
    step.cprIfNeeded,
  ],
  warnings: [
    { ko: "체한 줄 알고 손을 따거나 기다리지 마세요.", en: "Do not wait it out as indigestion, or prick the fingers." },
    {
      ko: "119의 안내 없이 아스피린, 우황청심원, 음식을 먹이지 마세요.",
      en: "Do not give aspirin, herbal pills or food unless 119 says so.",
    },
    doNot.drive,
  ],
  callWhen: [
    callIf.heartSigns,
    {
      ko: "통증이 팔, 턱, 등으로 퍼지거나 쉬어도 가라앉지 않을 때",
      en: "The pain spreads to an arm, the jaw or the back, or does not ease with rest",
    },
  ],
  nextIds: ["cpr-adult", "aed"],
  source: "Cleveland Clinic, What to do if someone is having a heart attack",
  sourceUrl: "https://health.clevelandclinic.org/heart-attack-first-aid",
  reviewedOn: "2027-01-07",
};
