import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as step from "../common/step";

export const unresponsive: GuideEntry = {
  id: "unresponsive",
  title: { ko: "쓰러져 반응이 없을 때", en: "Someone is not responding" },
  keywords: {
    ko: ["의식이 없어요", "의식 불명", "쓰러졌어요", "안 깨어나요", "혼수"],
    en: ["unconscious", "unresponsive", "collapsed", "won't wake up", "coma"],
  },
  steps: [
    {
      ko: "주변이 안전하면 어깨를 두드리며 불러 보세요. 아기는 발바닥을 두드리세요.",
      en: "If it is safe, tap their shoulders and shout. For a baby, tap the sole of the foot.",
    },
    step.callAndSendForAed,
    {
      ko: "머리를 젖히고 턱을 들어 숨길을 연 뒤, 가슴이 오르내리는지 10초 안에 확인하세요.",
      en: "Tilt the head and lift the chin to open the airway, and watch the chest for up to 10 seconds.",
    },
    {
      ko: "숨이 없거나, 헐떡이기만 하거나, 잘 모르겠으면 바로 심폐소생술을 시작하세요.",
      en: "If there is no breathing, only gasps, or you cannot tell, start CPR now.",
    },
    {
      ko: "숨을 정상적으로 쉬면 옆으로 눕히세요. 목이나 등을 다쳤을 수 있으면 토하거나 숨길이 막힐 때만 돌리세요.",
      en: "If breathing is normal, roll them onto their side. If the neck or back may be hurt, roll only for vomiting or a blocked airway.",
    },
    {
      ko: "구급대가 올 때까지 곁에서 숨을 계속 확인하세요.",
      en: "Stay and keep watching their breathing until the crew arrives.",
    },
  ],
  warnings: [
    {
      ko: "가끔 헐떡이는 것을 정상 호흡으로 여기지 마세요.",
      en: "Do not mistake occasional gasps for normal breathing.",
    },
    {
      ko: "손을 따거나 물, 약, 우황청심원을 먹이지 마세요.",
      en: "Do not prick the fingers, or give water, medicine or herbal pills.",
    },
  ],
  callWhen: [callIf.noResponse],
  images: [{ key: "head-tilt", step: 2 }],
  nextIds: ["cpr-adult", "recovery-position", "aed"],
  source: "Hato Hone St John, Adult CPR",
  sourceUrl: "https://www.stjohn.org.nz/first-aid/first-aid-library/resuscitation/adult-cpr/",
  reviewedOn: "2027-01-07",
};
