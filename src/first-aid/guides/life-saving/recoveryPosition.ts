import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as doNot from "../common/doNot";

export const recoveryPosition: GuideEntry = {
  id: "recovery-position",
  title: { ko: "회복 자세 (옆으로 눕히기)", en: "Recovery position" },
  keywords: {
    ko: ["회복 자세", "옆으로 눕히기", "기도 유지", "의식은 없고 숨은 쉬어요"],
    en: ["side position", "unconscious but breathing", "keep airway open"],
  },
  steps: [
    {
      ko: "스피커폰으로 119에 전화하고 숨을 확인하세요. 반응과 정상 호흡이 없으면 대신 심폐소생술을 하세요.",
      en: "Call 119 on speaker and check their breathing. With no response and no normal breathing, do CPR instead.",
    },
    {
      ko: "돌 전 아기는 머리를 받쳐 몸보다 조금 낮게 하고 옆으로 안으세요. 어린이와 어른은 다음 순서대로 하세요.",
      en: "Hold a baby under 1 on their side in your arms, head supported and slightly low. For a child or adult, follow the next steps.",
    },
    {
      ko: "옆에 무릎을 꿇고, 가까운 쪽 팔을 몸과 직각으로 놓으세요.",
      en: "Kneel beside them and lay the near arm out at a right angle.",
    },
    {
      ko: "먼 쪽 손등을 가까운 쪽 뺨에 대고 잡아 주세요.",
      en: "Hold the back of their far hand against the near cheek.",
    },
    {
      ko: "먼 쪽 무릎을 세워 내 쪽으로 당기며 몸을 돌리세요.",
      en: "Bend the far knee and pull it toward you to roll them over.",
    },
    { ko: "턱을 살짝 들고 입이 바닥 쪽을 향하게 하세요.", en: "Lift the chin a little, with the mouth pointing down." },
    {
      ko: "숨을 계속 지켜보세요. 이상해지면 똑바로 눕혀 심폐소생술을 시작하세요.",
      en: "Keep watching the breathing. If it is no longer normal, turn them face up and start CPR.",
    },
  ],
  warnings: [
    {
      ko: "목이나 등을 다쳤을 수 있으면, 토하거나 숨길이 막히지 않는 한 돌리지 마세요.",
      en: "Do not roll someone whose neck or back may be hurt, unless they vomit or the airway is blocked.",
    },
    doNot.giveByMouth,
    doNot.leaveAlone,
  ],
  callWhen: [callIf.noResponse, callIf.abnormalBreathing],
  images: [{ key: "recovery-position", step: 4 }],
  nextIds: ["cpr-adult"],
  source: "NHS (via Zana), The recovery position",
  sourceUrl: "https://zana.com/a/cpr-recovery-position.1341",
  reviewedOn: "2027-01-07",
};
