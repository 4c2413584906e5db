import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as doNot from "../common/doNot";
import * as step from "../common/step";

export const cprInfant: GuideEntry = {
  id: "cpr-infant",
  title: { ko: "아기 심폐소생술 (만 1세 미만)", en: "CPR for a baby (under 1 year)" },
  keywords: {
    ko: ["영아 심폐소생술", "신생아 심정지", "아기가 숨을 안 쉬어요", "아기 인공호흡"],
    en: ["infant CPR", "baby CPR", "baby not breathing", "newborn resuscitation"],
  },
  steps: [
    { ko: "발바닥을 두드리며 큰 소리로 불러 보세요.", en: "Tap the sole of the baby's foot and call out." },
    step.callAndSendForAed,
    step.checkBreathing,
    {
      ko: "단단한 바닥에 똑바로 눕혀 두 손으로 가슴을 감싸고, 젖꼭지 선 바로 아래 가슴뼈에 두 엄지를 대세요.",
      en: "With the baby face up on a firm surface, circle the chest with your hands, both thumbs on the breastbone just below the nipple line.",
    },
    {
      ko: "두 엄지로 약 4 cm 깊이, 1분에 100~120번 속도로 30번 누르세요.",
      en: "Push 30 times with both thumbs, about 4 cm (1.5 inches) deep, at 100 to 120 a minute.",
    },
    {
      ko: "턱을 살짝 들고 아기의 입과 코를 입으로 덮어, 가슴이 올라올 만큼만 숨을 2번 넣으세요.",
      en: "Lift the chin slightly, cover the mouth and nose with your mouth, and give 2 puffs, just enough to raise the chest.",
    },
    step.repeatChildCpr,
    {
      ko: "자동심장충격기가 오면 119에 알리고, 켜서 안내를 따르세요. 패드는 가슴과 등에 하나씩 붙이세요.",
      en: "When an AED arrives, tell 119, turn it on and follow the directions. Put one pad on the chest and one on the back.",
    },
  ],
  warnings: [
    doNot.cprIfResponsive,
    { ko: "아기를 흔들거나 머리를 많이 젖히지 마세요.", en: "Do not shake the baby or tip the head far back." },
  ],
  callWhen: [callIf.noResponse, callIf.abnormalBreathing],
  images: [{ key: "cpr-infant-thumbs", step: 3 }],
  nextIds: ["aed", "recovery-position"],
  source: "동아일보, 질병관리청 2025년 한국 심폐소생술 가이드라인 발표 보도",
  sourceUrl: "https://www.donga.com/news/Society/article/all/20260129/133255895/1",
  reviewedOn: "2027-01-07",
};
