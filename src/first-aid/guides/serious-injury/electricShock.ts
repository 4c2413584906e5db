import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as step from "../common/step";

export const electricShock: GuideEntry = {
  id: "electric-shock",
  title: { ko: "감전됐을 때", en: "Electric shock" },
  keywords: {
    ko: ["감전", "전기 화상", "낙뢰", "벼락", "콘센트"],
    en: ["electrocuted", "lightning", "electrical burn", "power line", "outlet"],
  },
  steps: [
    {
      ko: "만지기 전에 차단기를 내려 전기를 끊으세요. 끊을 수 없으면 떨어져 있으세요.",
      en: "Before you touch them, switch off the power at the breaker. If you cannot, stay back.",
    },
    step.call119,
    {
      ko: "전기가 끊긴 뒤, 반응이 없고 숨을 정상적으로 쉬지 않으면 심폐소생술을 시작하세요.",
      en: "Once the power is off, start CPR if they do not respond and are not breathing normally.",
    },
    {
      ko: "전기에서 벗어난 뒤, 덴 곳을 흐르는 시원한 물로 20분 식히세요.",
      en: "Once clear of the power, cool any burn under running water for 20 minutes.",
    },
    { ko: "덴 곳을 보풀 없는 깨끗한 천으로 덮으세요.", en: "Cover the burn with a clean cloth that has no fluff." },
    {
      ko: "겉이 멀쩡해도 속이 다쳤을 수 있으니 진료를 받으세요.",
      en: "See a doctor even with no mark, since the damage can be inside.",
    },
  ],
  warnings: [
    {
      ko: "전기에 닿아 있는 사람이나 그 주변의 물을 만지지 마세요.",
      en: "Do not touch someone still in contact with the current, or water near them.",
    },
    {
      ko: "고압선이나 끊어진 전선에는 다가가지 마세요. 멀리서 119를 기다리세요.",
      en: "Do not go near a high-voltage or fallen line. Wait for 119 from far away.",
    },
  ],
  callWhen: [
    {
      ko: "고압 전기나 벼락에 맞았거나, 전기를 끊을 수 없을 때",
      en: "It was high voltage or lightning, or you cannot cut the power",
    },
    {
      ko: "정신을 잃었거나, 화상이 있거나, 가슴이 아프거나 두근거릴 때",
      en: "They blacked out, are burned, or have chest pain or palpitations",
    },
    callIf.hardToBreathe,
  ],
  nextIds: ["cpr-adult", "aed", "burn"],
  source: "Mayo Clinic (via Beacon Health System), Electrical shock: First aid",
  sourceUrl: "https://www.beaconhealthsystem.org/library/firstaid/electrical-shock-first-aid?content_id=ART-20056695",
  reviewedOn: "2027-01-07",
};
