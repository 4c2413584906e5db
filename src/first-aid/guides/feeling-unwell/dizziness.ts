import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";

export const dizziness: GuideEntry = {
  id: "dizziness",
  title: { ko: "어지러울 때", en: "Dizziness" },
  keywords: {
    ko: ["어지럼증", "어지러워요", "현기증", "빙빙 돌아요", "이석증"],
    en: ["dizzy", "vertigo", "lightheaded", "spinning"],
  },
  steps: [
    { ko: "넘어지지 않게 바로 앉거나 누우세요.", en: "Sit or lie down at once, so you cannot fall." },
    {
      ko: "머리를 움직이지 말고 밝은 빛과 화면을 피하세요.",
      en: "Keep your head still, away from bright light and screens.",
    },
    {
      ko: "가라앉으면 무언가를 잡고 천천히 일어나세요.",
      en: "When it settles, get up slowly, holding on to something.",
    },
    {
      ko: "처음이거나, 되풀이되거나, 귀가 잘 안 들리면 오늘 진료를 받으세요.",
      en: "See a doctor today if it is new, keeps returning or comes with hearing loss.",
    },
  ],
  warnings: [
    {
      ko: "운전하거나, 높은 곳에 오르거나, 혼자 탕에 들어가지 마세요.",
      en: "Do not drive, climb or take a bath alone.",
    },
  ],
  callWhen: [
    callIf.strokeSigns,
    { ko: "혼자 서지 못하거나 물체가 둘로 보일 때", en: "They cannot stand unaided, or see double" },
    callIf.heartSigns,
    callIf.worstHeadache,
  ],
  nextIds: ["stroke", "fainting"],
  source: "MedlinePlus, Dizziness and vertigo: aftercare",
  sourceUrl: "https://medlineplus.gov/ency/patientinstructions/000692.htm",
  reviewedOn: "2027-01-07",
};
