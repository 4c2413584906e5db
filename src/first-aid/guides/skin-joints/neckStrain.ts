import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as step from "../common/step";

export const neckStrain: GuideEntry = {
  id: "neck-strain",
  title: { ko: "목이 결릴 때", en: "A stiff or sore neck" },
  keywords: {
    ko: ["목에 담", "목이 뻐근해요", "목이 안 돌아가요", "거북목", "목 디스크"],
    en: ["neck pain", "neck strain", "crick", "slept wrong"],
  },
  steps: [
    {
      ko: "처음 2~3일은 냉찜질, 그 뒤에는 온찜질을 수건에 싸서 하세요.",
      en: "Use a wrapped cold pack for the first 2 to 3 days, then a warm one.",
    },
    { ko: "아프지 않은 범위에서 천천히 목을 움직이세요.", en: "Move your neck slowly, within what is comfortable." },
    { ko: "화면을 눈높이에 맞추고 낮은 베개를 쓰세요.", en: "Raise screens to eye level, and use a low pillow." },
    step.askAboutPainRelief,
    {
      ko: "일주일 넘게 가거나 팔이 저리면 진료를 받으세요.",
      en: "See a doctor if it lasts over a week, or an arm tingles.",
    },
  ],
  warnings: [
    { ko: "목을 소리 나게 꺾거나 세게 주무르지 마세요.", en: "Do not crack the neck or massage it hard." },
    { ko: "고개가 안 돌아가면 운전하지 마세요.", en: "Do not drive if you cannot turn your head." },
  ],
  callWhen: [callIf.meningitisSigns, callIf.strokeSigns, callIf.cannotMoveLimbs, callIf.heartSigns],
  nextIds: ["spine-injury"],
  source: "MedlinePlus, Neck pain or spasms: self care",
  sourceUrl: "https://medlineplus.gov/ency/patientinstructions/000802.htm",
  reviewedOn: "2027-01-07",
};
