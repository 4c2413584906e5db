import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";

export const jawPain: GuideEntry = {
  id: "jaw-pain",
  title: { ko: "턱이 아플 때", en: "Jaw pain" },
  keywords: {
    ko: ["턱관절", "턱이 빠졌어요", "입이 안 벌어져요", "이갈이", "턱 통증"],
    en: ["TMJ", "TMD", "locked jaw", "clicking jaw"],
  },
  steps: [
    { ko: "부드러운 음식을 작게 잘라 드세요.", en: "Eat soft food in small pieces." },
    {
      ko: "차갑거나 따뜻한 수건 중 편한 쪽을 턱에 대세요.",
      en: "Hold a cold or a warm cloth on the jaw, whichever feels better.",
    },
    {
      ko: "먹을 때 말고는 위아래 이가 닿지 않게 힘을 빼세요.",
      en: "Let the jaw relax, teeth apart, when you are not eating.",
    },
    {
      ko: "계속 아프면 치과에 가세요. 입이 안 다물어지거나 관자놀이 통증, 시력 변화가 있으면 응급실로 가세요.",
      en: "See a dentist if it persists. Go to an ER if the mouth will not close, or there is temple pain or a change in sight.",
    },
  ],
  warnings: [
    { ko: "껌이나 오징어를 씹거나 입을 크게 벌리지 마세요.", en: "Do not chew gum or dried squid, or open wide." },
    { ko: "빠진 턱을 직접 맞추지 마세요.", en: "Do not try to put a stuck jaw back yourself." },
  ],
  callWhen: [
    {
      ko: "턱 통증과 함께 가슴이 답답하거나, 식은땀이 나거나, 숨이 찰 때",
      en: "Jaw pain comes with chest pressure, sweating or breathlessness",
    },
    callIf.throatClosing,
  ],
  nextIds: ["heart-attack"],
  source: "NHS (via AXA Health), Temporomandibular disorder",
  sourceUrl: "https://axahealth.co.uk/staying-healthy/nhs-factsheets/temporomandibular-disorder-tmd",
  reviewedOn: "2027-01-07",
};
