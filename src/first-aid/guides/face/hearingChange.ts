import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as doNot from "../common/doNot";

export const hearingChange: GuideEntry = {
  id: "hearing-change",
  title: { ko: "잘 안 들리거나 귀가 울릴 때", en: "Hearing loss or ringing" },
  keywords: {
    ko: ["난청", "돌발성 난청", "이명", "귀가 먹먹해요", "삐 소리"],
    en: ["tinnitus", "sudden deafness", "can't hear", "blocked ear", "ringing ears"],
  },
  steps: [
    { ko: "시끄러운 곳을 벗어나고 이어폰을 빼세요.", en: "Get away from loud noise, and take out earphones." },
    { ko: "한쪽씩 귀를 막아 들리는 정도를 비교하세요.", en: "Cover each ear in turn and compare." },
    {
      ko: "며칠 사이 갑자기 안 들리게 됐으면 오늘 이비인후과나 응급실에 가세요. 빨리 치료할수록 좋아요.",
      en: "If hearing dropped over hours or days, go to an ear doctor or ER today. Early treatment matters.",
    },
    {
      ko: "귀울림이 계속되거나, 한쪽뿐이거나, 맥박처럼 들려도 진료를 받으세요.",
      en: "Also see a doctor for ringing that persists, is one-sided or beats with your pulse.",
    },
  ],
  warnings: [
    {
      ko: "갑자기 안 들리는 것을 귀지나 피로 탓으로 넘기지 마세요.",
      en: "Do not put sudden hearing loss down to wax or tiredness.",
    },
    doNot.probeEar,
  ],
  callWhen: [
    callIf.strokeSigns,
    {
      ko: "심하게 어지러워 서지 못하거나, 머리를 다친 뒤일 때",
      en: "They are too dizzy to stand, or it follows a head injury",
    },
  ],
  source: "NIDCD (via DocsLib), Sudden deafness",
  sourceUrl: "https://docslib.org/doc/8488892/sudden-deafness",
  reviewedOn: "2027-01-07",
};
