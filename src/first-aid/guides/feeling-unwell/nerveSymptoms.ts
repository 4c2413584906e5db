import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as doNot from "../common/doNot";

export const nerveSymptoms: GuideEntry = {
  id: "nerve-symptoms",
  title: { ko: "저림·떨림·힘 빠짐", en: "Tingling, tremor or weakness" },
  keywords: {
    ko: ["손발 저림", "손 떨림", "수전증", "감각이 둔해요", "찌릿찌릿"],
    en: ["numbness", "pins and needles", "shaky hands", "trembling", "tremor", "tingling"],
  },
  steps: [
    {
      ko: "얼굴이나 몸 한쪽이 갑자기 처지거나 저리면 119에 전화하세요. 얼굴이 처진 지 며칠 됐어도 오늘 진료를 받으세요.",
      en: "Call 119 if one side of the face or body suddenly droops or goes numb. See a doctor today for a face droop that is days old.",
    },
    { ko: "자세를 바꾸고 조이는 신발이나 시계를 푸세요.", en: "Change position, and loosen tight shoes or straps." },
    { ko: "당뇨가 있으면 혈당을 재세요.", en: "If you have diabetes, test your blood sugar." },
    { ko: "커피와 에너지 음료를 줄이고 충분히 주무세요.", en: "Cut back on caffeine, and get enough sleep." },
    { ko: "언제, 어디에 생기는지 적거나 영상으로 남기세요.", en: "Note when and where it happens, or take a video." },
    {
      ko: "계속되거나, 새 약을 먹거나 술을 끊은 뒤 생겼으면 진료를 받으세요.",
      en: "See a doctor if it persists, or began after a new medicine or stopping alcohol.",
    },
  ],
  warnings: [
    { ko: "감각이 둔한 곳에 뜨거운 찜질이나 뜸을 하지 마세요.", en: "Do not put heat or moxibustion on numb skin." },
    doNot.stopPrescribed,
  ],
  callWhen: [
    callIf.strokeSigns,
    callIf.saddleNumbness,
    {
      ko: "몸 한쪽이 갑자기 저리거나, 힘 빠짐이 빠르게 번질 때",
      en: "One side goes suddenly numb, or weakness spreads fast",
    },
  ],
  nextIds: ["stroke"],
  source: "Patient.info, Pins and needles",
  sourceUrl: "https://patient.info/signs-symptoms/pins-and-needles-numbness/features",
  reviewedOn: "2027-01-07",
};
