import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as doNot from "../common/doNot";

export const boneInThroat: GuideEntry = {
  id: "bone-in-throat",
  title: { ko: "목에 가시가 걸렸을 때", en: "Fish bone in the throat" },
  keywords: { ko: ["생선 가시", "목에 가시", "닭뼈가 걸렸어요"], en: ["fishbone", "chicken bone", "bone stuck"] },
  steps: [
    { ko: "먹던 것을 멈추고 입안의 음식을 뱉으세요.", en: "Stop eating, and spit out what is in your mouth." },
    {
      ko: "큰 뼈나 조개껍데기이거나 가슴 쪽이 아프면, 물도 마시지 말고 응급실로 가세요.",
      en: "For a large bone or shell, or pain down in the chest, drink nothing and go to an ER.",
    },
    { ko: "작은 가시라면 따뜻한 물을 몇 모금 마셔 보세요.", en: "For a small bone, try a few sips of warm water." },
    {
      ko: "계속 걸린 느낌이면 오늘 이비인후과에 가세요.",
      en: "If it still feels stuck, see an ear, nose and throat doctor today.",
    },
  ],
  warnings: [
    {
      ko: "맨밥이나 빵을 삼켜 밀어 내리지 마세요. 더 깊이 박혀요.",
      en: "Do not swallow rice or bread to push it down. That drives it deeper.",
    },
    {
      ko: "식초나 콜라를 마시거나 손가락을 넣지 마세요.",
      en: "Do not drink vinegar or cola, or reach in with a finger.",
    },
    doNot.causeVomiting,
  ],
  callWhen: [
    callIf.throatClosing,
    callIf.hardToBreathe,
    { ko: "피를 토하거나 가슴이 심하게 아플 때", en: "They vomit blood, or have severe chest pain" },
  ],
  nextIds: ["choking-adult"],
  source: "헬스조선, 생선 가시 목에 걸렸을 때 ‘맨밥’ 도움될까?",
  sourceUrl: "https://m.health.chosun.com/svc/news_view.html?contid=2020060901783",
  reviewedOn: "2027-01-07",
};
