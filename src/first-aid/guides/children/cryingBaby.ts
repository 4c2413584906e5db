import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as doNot from "../common/doNot";

export const cryingBaby: GuideEntry = {
  id: "crying-baby",
  title: { ko: "아기가 계속 울 때", en: "A baby who keeps crying" },
  keywords: {
    ko: ["영아 산통", "배앓이", "아기가 보채요", "울음", "아기가 울어요"],
    en: ["colic", "fussy baby", "won't stop crying", "baby crying"],
  },
  steps: [
    {
      ko: "배고픈지, 기저귀가 젖었는지, 트림이 필요한지 살피세요.",
      en: "Check for hunger, a wet diaper or trapped wind.",
    },
    {
      ko: "체온을 재고, 손발가락에 감긴 머리카락이나 사타구니의 혹이 없는지 보세요.",
      en: "Take the temperature, and look for a hair wound around a finger or toe, or a lump in the groin.",
    },
    {
      ko: "조용한 곳에서 머리를 받쳐 안고 천천히 걸으며 토닥이세요.",
      en: "Somewhere quiet, hold the baby close with the head supported, and walk slowly.",
    },
    {
      ko: "지치면 아기를 안전한 잠자리에 똑바로 눕히고 몇 분 쉬어도 괜찮아요. 아기를 해칠까 두렵다면 119에 전화하세요.",
      en: "If you are worn out, it is all right to lay the baby face up in the crib and take a few minutes. If you fear you may hurt them, call 119.",
    },
    {
      ko: "울음이 평소와 다르거나 몇 시간째 달래지지 않으면 바로 진료를 받으세요.",
      en: "Get care now if the cry is unusual, or nothing soothes it for hours.",
    },
  ],
  warnings: [
    doNot.shakeBaby,
    {
      ko: "기응환이나 어른 약을 먹이거나 엎어 재우지 마세요.",
      en: "Do not give gieunghwan (a herbal pill) or adult medicine, or put them to sleep face down.",
    },
  ],
  callWhen: [
    callIf.floppyChild,
    callIf.youngBabyFever,
    callIf.greenVomit,
    { ko: "아기를 흔들었거나, 해칠까 봐 두려울 때", en: "The baby was shaken, or you are afraid you may hurt them" },
    { ko: "울음이 약하거나 날카롭거나, 숫구멍이 불룩할 때", en: "The cry is weak or shrill, or the soft spot bulges" },
  ],
  nextIds: ["very-ill-baby"],
  source: "MedlinePlus, Colic and crying: self-care",
  sourceUrl: "https://medlineplus.gov/ency/patientinstructions/000753.htm",
  reviewedOn: "2027-01-07",
};
