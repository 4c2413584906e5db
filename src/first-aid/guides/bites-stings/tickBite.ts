import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as step from "../common/step";

export const tickBite: GuideEntry = {
  id: "tick-bite",
  title: { ko: "진드기에 물렸을 때", en: "Tick bite" },
  keywords: {
    ko: ["진드기", "참진드기", "쯔쯔가무시", "살인진드기", "검은 딱지"],
    en: ["tick", "SFTS", "scrub typhus", "Lyme"],
  },
  steps: [
    {
      ko: "가는 핀셋을 피부에 바짝 대고 진드기를 잡으세요. 어려우면 바로 병원에서 떼세요.",
      en: "Grip the tick right at the skin with fine tweezers. If you cannot, have a clinic remove it now.",
    },
    { ko: "일정한 힘으로 곧게 위로 당기세요.", en: "Pull straight up with steady force." },
    step.washWithSoap,
    { ko: "진드기를 밀봉해 두고 날짜와 장소를 적으세요.", en: "Seal the tick in a bag, and note the date and place." },
    {
      ko: "몇 주 안에 열, 발진, 검은 딱지, 구토, 설사가 생기면 바로 진료를 받고 물린 일을 알리세요.",
      en: "If fever, rash, a black scab, vomiting or diarrhea follows within weeks, see a doctor at once and mention the bite.",
    },
  ],
  warnings: [
    { ko: "비틀거나 맨손으로 터뜨리지 마세요.", en: "Do not twist the tick or crush it with your fingers." },
    { ko: "불, 바셀린, 매니큐어로 떼려 하지 마세요.", en: "Do not use heat, petroleum jelly or nail polish on it." },
  ],
  callWhen: [callIf.sepsisSigns, callIf.severeAllergy],
  source: "CDC, What to do after a tick bite",
  sourceUrl: "https://cdc.gov/ticks/after-a-tick-bite/",
  reviewedOn: "2027-01-07",
};
