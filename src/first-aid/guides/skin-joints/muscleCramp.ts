import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";

export const muscleCramp: GuideEntry = {
  id: "muscle-cramp",
  title: { ko: "쥐가 났을 때", en: "Muscle cramp" },
  keywords: { ko: ["쥐", "다리에 쥐", "근육 경련", "종아리 쥐"], en: ["leg cramp", "charley horse", "spasm"] },
  steps: [
    { ko: "하던 동작을 멈추세요.", en: "Stop what you are doing." },
    {
      ko: "뭉친 근육을 천천히 늘이세요. 종아리는 무릎을 펴고 발끝을 몸 쪽으로 당기세요.",
      en: "Stretch the muscle slowly. For a calf, straighten the knee and pull the toes toward you.",
    },
    { ko: "풀릴 때까지 부드럽게 문지르세요.", en: "Rub it gently until it lets go." },
    {
      ko: "땀을 많이 흘렸으면 물이나 이온 음료를 마시세요.",
      en: "After heavy sweating, have water or a sports drink.",
    },
    {
      ko: "자주 되풀이되면 진료를 받으세요. 소변이 콜라색이면 바로 가세요.",
      en: "See a doctor if it keeps happening, and right away if urine is cola-colored.",
    },
  ],
  warnings: [
    { ko: "바늘로 찌르지 마세요.", en: "Do not prick it with a needle." },
    {
      ko: "붓고 뜨거운 종아리는 주무르지 마세요. 바로 진료가 필요해요.",
      en: "Do not rub a calf that is swollen and warm. It needs care now.",
    },
  ],
  callWhen: [callIf.legClotSigns, callIf.hardToWake],
  source: "MedlinePlus (via WRS Health), Muscle cramps",
  sourceUrl: "https://ehr.wrshealth.com/live/patient_v2/instructions.php?id=2037426&iid=4038",
  reviewedOn: "2027-01-07",
};
