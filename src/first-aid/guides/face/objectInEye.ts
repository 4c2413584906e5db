import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as doNot from "../common/doNot";

export const objectInEye: GuideEntry = {
  id: "object-in-eye",
  title: { ko: "눈에 티가 들어갔을 때", en: "Something in the eye" },
  keywords: {
    ko: ["눈에 이물질", "눈에 먼지", "눈에 모래", "눈에 쇳가루"],
    en: ["dust in eye", "grit", "eyelash", "sand in eye"],
  },
  steps: [
    {
      ko: "쇳조각이 튀었거나 박힌 것이 보이면 건드리지 말고 바로 응급실로 가세요.",
      en: "If metal flew into it or something is stuck, leave it alone and go to an ER now.",
    },
    {
      ko: "먼지라면 손을 씻고 콘택트렌즈를 빼세요.",
      en: "For loose dust, wash your hands and take out any contact lens.",
    },
    { ko: "여러 번 깜빡여 눈물로 흘려보내세요.", en: "Blink several times to let tears carry it out." },
    {
      ko: "안 나오면 깨끗한 물이나 생리식염수를 부드럽게 흘리세요.",
      en: "If it stays, rinse gently with clean water or saline.",
    },
    {
      ko: "그래도 걸리거나, 아프거나, 흐리게 보이면 오늘 안과에 가세요.",
      en: "See an eye doctor today if it still scratches, hurts or blurs.",
    },
  ],
  warnings: [
    doNot.rubEye,
    {
      ko: "면봉, 핀셋, 혀로 빼거나 입으로 불지 마세요.",
      en: "Do not use a swab, tweezers or a tongue on it, or blow into the eye.",
    },
  ],
  callWhen: [callIf.piercedEye, callIf.suddenSightLoss],
  images: [{ key: "eye-rinse", step: 3 }],
  nextIds: ["eye-injury", "chemical-in-eye"],
  source: "Mayo Clinic, Foreign object in the eye: First aid",
  sourceUrl: "http://www.mayoclinic.com/health/first-aid/FA00053",
  reviewedOn: "2027-01-07",
};
