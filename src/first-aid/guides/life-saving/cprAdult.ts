import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as doNot from "../common/doNot";
import * as step from "../common/step";

export const cprAdult: GuideEntry = {
  id: "cpr-adult",
  title: { ko: "성인 심폐소생술", en: "CPR for an adult" },
  keywords: {
    ko: ["심폐소생술", "심정지", "가슴 압박", "인공호흡", "숨을 안 쉬어요", "심장이 멈췄어요"],
    en: ["CPR", "cardiac arrest", "chest compressions", "not breathing", "no pulse", "resuscitation", "mouth to mouth"],
  },
  steps: [
    {
      ko: "주변이 안전하면 어깨를 두드리며 큰 소리로 불러 보세요.",
      en: "If it is safe to go near, tap their shoulders and shout.",
    },
    step.callAndSendForAed,
    step.checkBreathing,
    {
      ko: "단단한 바닥에 똑바로 눕히고, 가슴 한가운데에 깍지 낀 두 손의 손꿈치를 대세요.",
      en: "With them face up on a firm surface, put the heel of your hand on the centre of the chest, other hand on top.",
    },
    {
      ko: "팔을 펴고 약 5 cm 깊이로 1분에 100~120번 세게 누르세요. 매번 가슴이 다 올라오게 하세요.",
      en: "With straight arms, push hard: about 5 cm (2 inches) deep, 100 to 120 times a minute. Let the chest rise fully each time.",
    },
    {
      ko: "할 줄 알면 30번마다 머리를 젖혀 턱을 들고, 코를 막고 숨을 2번 불어넣으세요. 모르면 계속 누르기만 하세요.",
      en: "If you know how, after every 30 pushes tilt the head, lift the chin, pinch the nose and give 2 breaths. If not, just keep pushing.",
    },
    step.useAed,
    {
      ko: "구급대가 넘겨받거나, 환자가 움직이고 정상적으로 숨 쉴 때까지 계속하세요.",
      en: "Keep going until the crew takes over, or the person moves and breathes normally.",
    },
  ],
  warnings: [doNot.cprIfResponsive, doNot.pauseCpr],
  callWhen: [callIf.noResponse, callIf.abnormalBreathing],
  images: [
    { key: "cpr-adult-hands", step: 3 },
    { key: "head-tilt", step: 5 },
  ],
  nextIds: ["aed", "recovery-position"],
  source: "St John Ambulance, How to do CPR on an adult",
  sourceUrl: "https://www.sja.org.uk/get-advice/first-aid-advice/unresponsive-casualty/how-to-do-cpr-on-an-adult/",
  reviewedOn: "2027-01-07",
};
