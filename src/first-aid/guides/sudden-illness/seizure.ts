import type { GuideEntry } from "../../guide";
import * as doNot from "../common/doNot";
import * as step from "../common/step";

export const seizure: GuideEntry = {
  id: "seizure",
  title: { ko: "경련·발작", en: "Seizure" },
  keywords: {
    ko: ["경련", "발작", "경기", "열성 경련", "열경기", "뇌전증", "간질", "거품을 물어요"],
    en: ["convulsion", "fit", "epilepsy", "febrile seizure", "jerking"],
  },
  steps: [
    {
      ko: "경련 시간을 재세요. 처음이거나, 모르는 사람이거나, 5분이 되면 119에 전화하세요.",
      en: "Time it. Call 119 if it is their first, you do not know them, or it reaches 5 minutes.",
    },
    { ko: "주변의 딱딱하거나 뜨거운 물건을 치우세요.", en: "Move hard or hot things out of the way." },
    {
      ko: "머리 밑에 접은 옷처럼 부드러운 것을 받치세요.",
      en: "Put something soft, like a folded jacket, under the head.",
    },
    step.loosenClothes,
    {
      ko: "토하거나 침이 고이면 바로 옆으로 돌리세요. 떨림이 멎고 숨을 정상적으로 쉴 때도 옆으로 눕히세요.",
      en: "Turn them onto their side at once if they vomit or drool, and otherwise when the jerking stops and breathing is normal.",
    },
    {
      ko: "떨림이 멎었는데 반응도 정상 호흡도 없으면 심폐소생술을 시작하세요.",
      en: "If it has stopped and they neither respond nor breathe normally, start CPR.",
    },
    { ko: "완전히 깰 때까지 곁에서 차분히 말을 걸어 주세요.", en: "Stay and talk calmly until they are fully awake." },
  ],
  warnings: [
    { ko: "몸을 붙잡거나 팔다리를 주무르지 마세요.", en: "Do not hold them down or rub their limbs." },
    {
      ko: "입에 손가락, 숟가락, 물, 약 등 아무것도 넣지 마세요.",
      en: "Do not put anything in the mouth: no finger, spoon, water or medicine.",
    },
    doNot.prickOrDose,
  ],
  callWhen: [
    {
      ko: "처음이거나, 5분이 되도록 계속되거나, 다시 할 때",
      en: "It is the first one, reaches 5 minutes, or happens again",
    },
    { ko: "끝난 뒤 깨어나지 않거나 숨쉬기 힘들어할 때", en: "They do not wake afterward, or struggle to breathe" },
    {
      ko: "다쳤거나, 물속이었거나, 임신 중이거나, 당뇨가 있을 때",
      en: "They are hurt, were in water, are pregnant or have diabetes",
    },
    { ko: "열이 나거나 돌 전 아기일 때", en: "They have a fever, or are under 1 year old" },
  ],
  nextIds: ["recovery-position", "cpr-adult"],
  source: "CDC (via UNT Web Archive), First aid for seizures",
  sourceUrl: "https://webarchive.library.unt.edu/web/20121007032603/http://www.cdc.gov/epilepsy/basics/first_aid.htm",
  reviewedOn: "2027-01-07",
};
