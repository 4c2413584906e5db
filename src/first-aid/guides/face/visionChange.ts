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
      ko: "갑자기 안 보이거나, 둘로 보이거나, 커튼처럼 가려지거나, 눈이 몹시 아프면 119에 전화하세요. 나아졌어도 거세요.",
      en: "Call 119 for sudden sight loss, double vision, a curtain-like shadow or severe eye pain, even if it has cleared.",
    },
    {
      ko: "한 눈씩 가려 어느 쪽이 이상한지 보고, 시작된 시각을 적으세요.",
      en: "Cover each eye in turn to see which is affected, and note when it began.",
    },
    {
      ko: "빛이 번쩍이거나, 떠다니는 점이 갑자기 늘거나, 눈이 아프면서 흐리면 바로 안과나 응급실로 가세요.",
      en: "Go to an eye doctor or ER now for flashes, a burst of floaters, or a sore eye with blurred sight.",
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
