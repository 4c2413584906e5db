import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as doNot from "../common/doNot";
import * as step from "../common/step";

export const veryIllBaby: GuideEntry = {
  id: "very-ill-baby",
  title: { ko: "아기가 많이 아파 보일 때", en: "A baby or young child looks very ill" },
  keywords: {
    ko: ["아기가 축 처져요", "아기가 파래요", "신생아 열", "100일 전 아기 열", "아기가 안 깨요"],
    en: ["floppy baby", "blue baby", "newborn fever", "limp baby", "baby won't wake"],
  },
  steps: [
    step.call119,
    {
      ko: "발바닥을 두드려 반응을 보고, 숨을 쉬는지 확인하세요.",
      en: "Tap the sole of the foot for a response, and check the breathing.",
    },
    step.cprIfNeeded,
    {
      ko: "숨을 쉬면 턱이 가슴에 눌리지 않게 안으세요. 토하면 옆으로 돌리세요.",
      en: "If they are breathing, hold them with the chin off the chest. Turn them sideways if they vomit.",
    },
    {
      ko: "몸이 뜨거우면 옷을 한 겹만 입히고, 차가우면 담요로 감싸세요.",
      en: "Leave one light layer on if they feel hot. Wrap them in a blanket if they feel cold.",
    },
    {
      ko: "체온과 마지막으로 먹은 시각, 소변 본 시각을 적어 두세요.",
      en: "Note the temperature, the last feed and the last wet diaper.",
    },
  ],
  warnings: [
    doNot.shakeBaby,
    {
      ko: "처진 아기에게 젖, 물, 기응환을 먹이거나 손을 따지 마세요.",
      en: "Do not give a drowsy baby milk, water or gieunghwan (a herbal pill), or prick the fingers.",
    },
    {
      ko: "생후 3개월 미만이면 해열제로 버티지 마세요.",
      en: "Do not give fever medicine and wait if the baby is under 3 months.",
    },
  ],
  callWhen: [
    callIf.floppyChild,
    callIf.childStrugglingToBreathe,
    callIf.youngBabyFever,
    callIf.meningitisSigns,
    callIf.greenVomit,
  ],
  nextIds: ["cpr-infant", "seizure"],
  source: "NHS, Is your baby or toddler seriously ill?",
  sourceUrl: "https://www.nhs.uk/conditions/baby/health/is-your-baby-or-toddler-seriously-ill/",
  reviewedOn: "2027-01-07",
};
