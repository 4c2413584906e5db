import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as doNot from "../common/doNot";

export const woundWatch: GuideEntry = {
  id: "wound-watch",
  title: { ko: "수술 부위·덧난 상처", en: "A surgical or infected wound" },
  keywords: {
    ko: ["상처 감염", "수술 후", "실밥", "봉합", "상처가 곪았어요", "진물", "드레싱"],
    en: ["wound infection", "after surgery", "stitches", "incision", "oozing", "dressing"],
  },
  steps: [
    { ko: "상처를 만지기 전후에 손을 씻으세요.", en: "Wash your hands before and after touching the wound." },
    {
      ko: "드레싱이 젖거나 더러우면 병원에서 알려 준 대로 갈아 주세요.",
      en: "Change a wet or dirty dressing the way you were shown.",
    },
    {
      ko: "번지는지 비교할 수 있게 사진을 찍고 체온을 재세요.",
      en: "Take a photo to compare later, and check your temperature.",
    },
    {
      ko: "더 붉거나 아프거나, 고름이나 열이 나면 오늘 치료받은 병원에 연락하세요.",
      en: "Contact the treating hospital today for more redness or pain, pus or fever.",
    },
    {
      ko: "상처가 벌어졌으면 깨끗한 거즈로 덮고 바로 진료를 받으세요.",
      en: "If it has opened, cover it with clean gauze and get care now.",
    },
  ],
  warnings: [
    {
      ko: "고름을 짜거나, 실밥을 뽑거나, 탕에 들어가지 마세요.",
      en: "Do not squeeze it, pull out stitches or soak it in a bath.",
    },
    doNot.folkDressing,
    doNot.leftoverAntibiotics,
  ],
  callWhen: [
    callIf.sepsisSigns,
    callIf.bleedingWontStop,
    { ko: "수술 뒤 갑자기 숨이 차거나 가슴이 아플 때", en: "Sudden breathlessness or chest pain follows surgery" },
  ],
  source: "MedlinePlus, Surgical wound care: closed",
  sourceUrl: "https://medlineplus.gov/ency/patientinstructions/000738.htm",
  reviewedOn: "2027-01-07",
};
