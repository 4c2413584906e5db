import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as doNot from "../common/doNot";
import * as step from "../common/step";

export const cprChild: GuideEntry = {
  id: "cpr-child",
  title: { ko: "어린이 심폐소생술 (만 1세 이상)", en: "CPR for a child (1 year or older)" },
  keywords: {
    ko: ["소아 심폐소생술", "아이 심정지", "아이가 숨을 안 쉬어요", "아이 인공호흡"],
    en: ["child CPR", "child not breathing", "kid not breathing", "toddler", "pediatric resuscitation"],
  },
  steps: [
    { ko: "어깨를 두드리며 큰 소리로 이름을 불러 보세요.", en: "Tap the child's shoulders and shout their name." },
    step.callAndSendForAed,
    step.checkBreathing,
    {
      ko: "단단한 바닥에 똑바로 눕히고, 가슴뼈 아래쪽 절반에 한 손의 손꿈치를 대세요. 큰 아이는 두 손을 쓰세요.",
      en: "With them face up on a firm surface, put the heel of one hand on the lower half of the breastbone. Use two hands for a big child.",
    },
    {
      ko: "4~5 cm 깊이, 1분에 100~120번 속도로 30번 누르세요. 청소년은 어른처럼 약 5 cm예요.",
      en: "Push 30 times, at 100 to 120 a minute, 4 to 5 cm (about 2 inches) deep. For a teenager, push the full 5 cm.",
    },
    {
      ko: "머리를 젖혀 턱을 들고 코를 막은 뒤, 가슴이 올라올 만큼 숨을 1초씩 2번 불어넣으세요.",
      en: "Tilt the head, lift the chin, pinch the nose and give 2 breaths of 1 second each, enough to raise the chest.",
    },
    step.repeatChildCpr,
    step.useAed,
  ],
  warnings: [
    doNot.cprIfResponsive,
    {
      ko: "인공호흡을 빼먹지 마세요. 못 하겠으면 가슴 압박이라도 하세요.",
      en: "Do not skip the breaths. If you cannot give them, keep pushing.",
    },
  ],
  callWhen: [callIf.noResponse, callIf.abnormalBreathing],
  images: [
    { key: "cpr-child-hand", step: 3 },
    { key: "head-tilt", step: 5 },
  ],
  nextIds: ["aed", "recovery-position"],
  source: "American Red Cross (via Pediatric Urgent Care of Northern Colorado), How to perform child and baby CPR",
  sourceUrl: "https://pediatricurgentcareofnortherncolorado.com/2020/12/28/how-to-perform-child-baby-cpr/",
  reviewedOn: "2027-01-07",
};
