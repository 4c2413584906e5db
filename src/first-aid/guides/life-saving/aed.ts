import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";

export const aed: GuideEntry = {
  id: "aed",
  title: { ko: "자동심장충격기(AED) 사용", en: "Using an AED" },
  keywords: {
    ko: ["자동심장충격기", "제세동기", "심장충격기", "패드 붙이는 위치"],
    en: ["AED", "defibrillator", "defib", "shock pads"],
  },
  steps: [
    {
      ko: "반응과 정상 호흡이 없으면 전원을 켜세요. 다른 사람이 있으면 가슴 압박을 계속하게 하세요.",
      en: "If they do not respond and are not breathing normally, turn it on. Have anyone with you keep doing CPR.",
    },
    {
      ko: "가슴을 드러내고 물기를 닦으세요. 브래지어는 옆으로 젖히면 돼요.",
      en: "Bare the chest and wipe it dry. A bra can just be moved aside.",
    },
    {
      ko: "패드 하나는 환자의 오른쪽 빗장뼈 아래, 하나는 왼쪽 겨드랑이 아래 옆구리에 붙이세요.",
      en: "Stick one pad below their right collarbone, and one on their left side below the armpit.",
    },
    {
      ko: "어린아이는 소아용 패드나 소아 모드를, 없으면 성인용을 쓰세요. 패드끼리 닿으면 가슴과 등에 하나씩 붙이세요.",
      en: "For a small child use child pads or child mode, or else adult pads. If they would touch, put one on the chest and one on the back.",
    },
    {
      ko: "패드 선이 빠져 있으면 기계에 꽂으세요. 분석 중이라고 하면 모두 환자에게서 손을 떼세요.",
      en: "Plug in the pads if they are not connected. When it says it is analyzing, get everyone's hands off.",
    },
    {
      ko: "충격이 필요하다고 하면 모두 물러났는지 보고 버튼을 누르세요.",
      en: "If it advises a shock, check that everyone is clear and press the button.",
    },
    {
      ko: "충격을 했든 안 했든 곧바로 가슴 압박을 다시 시작하세요.",
      en: "Shock or no shock, start CPR again at once.",
    },
    {
      ko: "깨어나더라도 구급대가 올 때까지 패드를 붙인 채 전원을 켜 두세요.",
      en: "Leave the pads on and the power on until the crew arrives, even if they wake.",
    },
  ],
  warnings: [
    { ko: "분석하거나 충격을 줄 때 환자를 만지지 마세요.", en: "Do not touch the person during analysis or a shock." },
    {
      ko: "옷, 파스, 피부 아래 볼록한 기기 위에 패드를 붙이지 마세요.",
      en: "Do not put a pad over clothing, a medicine patch or the bulge of an implant.",
    },
  ],
  callWhen: [callIf.noResponse, callIf.abnormalBreathing],
  images: [{ key: "aed-pads", step: 2 }],
  nextIds: ["cpr-adult", "recovery-position"],
  source: "서대문구 보건소, 자동심장충격기 사용법",
  sourceUrl: "https://sdm.go.kr/health/contents/medicine/drug-safety/usingAutomatic",
  reviewedOn: "2027-01-07",
};
