import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as step from "../common/step";

export const insectBite: GuideEntry = {
  id: "insect-bite",
  title: { ko: "벌레에 물렸을 때", en: "Insect bite" },
  keywords: {
    ko: ["모기", "벌레 물림", "빈대", "지네", "개미", "거미"],
    en: ["mosquito", "bug bite", "bedbug", "centipede", "ant", "spider"],
  },
  steps: [
    step.washWithSoap,
    step.coldPack,
    {
      ko: "가려우면 약사에게 나이에 맞는 약을 물어보세요.",
      en: "Ask a pharmacist for an itch remedy that suits the person's age.",
    },
    {
      ko: "붉은 기가 번지거나 고름, 열이 나면 진료를 받으세요.",
      en: "See a doctor for spreading redness, pus or fever.",
    },
  ],
  warnings: [
    {
      ko: "긁거나, 침을 바르거나, 손톱으로 십자 자국을 내지 마세요.",
      en: "Do not scratch it, put saliva on it or dig a nail into it.",
    },
  ],
  callWhen: [callIf.severeAllergy, callIf.sepsisSigns],
  nextIds: ["anaphylaxis"],
  source: "Mayo Clinic (via RSPP), Insect bites and stings: First aid",
  sourceUrl: "https://www.rspp.co.id/dcontent.html?id=ART-20056593&n=Insect%20bites%20and%20stings:%20First%20aid",
  reviewedOn: "2027-01-07",
};
