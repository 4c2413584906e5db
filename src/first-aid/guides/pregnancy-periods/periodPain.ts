import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as doNot from "../common/doNot";
import * as step from "../common/step";

export const periodPain: GuideEntry = {
  id: "period-pain",
  title: { ko: "생리통", en: "Period pain" },
  keywords: {
    ko: ["생리통", "월경통", "생리", "생리 중 복통"],
    en: ["menstrual cramps", "period cramps", "dysmenorrhea"],
  },
  steps: [
    {
      ko: "수건에 싼 따뜻한 찜질팩을 아랫배에 대세요.",
      en: "Hold a warm pack, wrapped in a towel, on your lower belly.",
    },
    { ko: "할 수 있으면 가볍게 걷거나 스트레칭하세요.", en: "Walk or stretch gently, if you feel able." },
    step.askAboutPainRelief,
    step.testIfMaybePregnant,
    {
      ko: "평소보다 훨씬 심하거나 진통제가 듣지 않으면 오늘 진료를 받으세요.",
      en: "See a doctor today if it is much worse than usual, or painkillers do not help.",
    },
  ],
  warnings: [
    {
      ko: "진통제를 설명서보다 많이 먹거나 여러 가지를 겹쳐 먹지 마세요.",
      en: "Do not take more painkiller than the label says, or stack several kinds.",
    },
    doNot.heatOnSkin,
  ],
  callWhen: [
    callIf.severeBellyPain,
    callIf.painInPregnancy,
    {
      ko: "탐폰을 쓰는 중에 고열, 발진, 어지럼이 생길 때",
      en: "High fever, a rash or faintness starts while using a tampon",
    },
  ],
  source: "GPDQ, Period pain",
  sourceUrl: "https://www.gpdq.co.uk/symptoms/period-pain/",
  reviewedOn: "2027-01-07",
};
