import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as doNot from "../common/doNot";
import * as step from "../common/step";

export const headache: GuideEntry = {
  id: "headache",
  title: { ko: "두통", en: "Headache" },
  keywords: { ko: ["머리가 아파요", "편두통", "지끈지끈", "뒷골"], en: ["migraine", "head hurts", "head pain"] },
  steps: [
    { ko: "조용하고 어두운 곳에서 쉬세요.", en: "Rest somewhere quiet and dim." },
    { ko: "물을 마시고, 끼니를 걸렀으면 가볍게 드세요.", en: "Drink water, and eat something if you missed a meal." },
    { ko: "이마에 찬 물수건을 올리세요.", en: "Lay a cool cloth on your forehead." },
    step.askAboutPainRelief,
    {
      ko: "3일 넘게 가거나, 점점 심해지거나, 평소와 다르면 진료를 받으세요.",
      en: "See a doctor if it lasts over 3 days, keeps worsening or is unlike your usual.",
    },
  ],
  warnings: [
    {
      ko: "진통제를 매일같이 먹지 마세요. 그 때문에 두통이 생길 수 있어요.",
      en: "Do not take painkillers day after day. That can itself cause headaches.",
    },
    doNot.aspirinForChildren,
  ],
  callWhen: [callIf.worstHeadache, callIf.strokeSigns, callIf.meningitisSigns, callIf.hardToWake],
  source: "MedlinePlus, Managing tension headaches at home",
  sourceUrl: "https://medlineplus.gov/ency/patientinstructions/000421.htm",
  reviewedOn: "2027-01-07",
};
