import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as doNot from "../common/doNot";

export const visionChange: GuideEntry = {
  id: "vision-change",
  title: { ko: "잘 안 보일 때", en: "A change in sight" },
  keywords: {
    ko: ["시력 저하", "눈이 안 보여요", "흐리게 보여요", "비문증", "번쩍임", "복시", "겹쳐 보임"],
    en: ["blurred vision", "vision loss", "floaters", "flashes", "double vision", "loss of sight"],
  },
  steps: [
    { ko: "하던 일을 멈추고 안전한 곳에 앉으세요.", en: "Stop what you are doing and sit somewhere safe." },
    {
      ko: "한 눈씩 가려 어느 쪽이 이상한지 보고, 시작된 시각을 적으세요.",
      en: "Cover each eye in turn to see which is affected, and note when it began.",
    },
    {
      ko: "갑자기 안 보이거나 둘로 보이면, 돌아왔더라도 119에 전화하세요.",
      en: "Call 119 for sudden loss of sight or double vision, even if it has cleared.",
    },
    {
      ko: "번쩍임, 갑자기 늘어난 점, 커튼 같은 그림자가 있으면 바로 안과나 응급실로 가세요.",
      en: "Go to an eye doctor or ER now for flashes, a burst of floaters or a curtain-like shadow.",
    },
    { ko: "서서히 흐려진 것도 안과에서 확인하세요.", en: "Have gradual blurring checked by an eye doctor too." },
  ],
  warnings: [
    { ko: "아프지 않다고 진료를 미루지 마세요.", en: "Do not put off care because it does not hurt." },
    doNot.rubEye,
    doNot.drive,
  ],
  callWhen: [callIf.suddenSightLoss, callIf.strokeSigns, callIf.worstHeadache],
  nextIds: ["stroke"],
  source: "Sight Advice FAQ, I've had a sudden change in my eyesight, what should I do?",
  sourceUrl: "https://www.sightadvicefaq.org.uk/your-eyes/looking-after-eyes/vision-change",
  reviewedOn: "2027-01-07",
};
