import { answer, ask, needsEr, no, notSure, redFlag, yes } from "../../authoring";
import { AGE, whoAmong } from "../../blocks/who";

export const whoCanBePregnant = whoAmong(AGE.child, AGE.adult);

export const floodingBleed = redFlag(
  "flooding",
  "한 시간에 생리대 2장 이상을 흠뻑 적시는 출혈이 2시간째 이어져요",
  "Bleeding has soaked 2 or more pads an hour for 2 hours",
  "waiting-for-help",
);

export const toxicShockSigns = redFlag(
  "toxic-shock",
  "탐폰이나 생리컵을 쓰는 중에 갑자기 고열과 함께 발진, 구토, 어지럼이 생겼어요",
  "Sudden high fever with a rash, vomiting or faintness while using a tampon or cup",
  "waiting-for-help",
);

export const watersBroken = redFlag(
  "waters",
  "양수가 터졌거나 맑은 물이 계속 흘러요",
  "The waters have broken, or clear fluid keeps leaking",
  "pregnancy-warning",
);

export const hardPainfulWomb = redFlag(
  "hard-womb",
  "임신한 배가 딱딱하게 굳은 채 쉬지 않고 아파요",
  "The pregnant belly stays hard and hurts without a break",
  "pregnancy-warning",
);

export const suddenOneSidedPain = needsEr(
  "one-sided",
  "아랫배 한쪽이 갑자기 몹시 아프거나, 한쪽이 아프면서 토해요",
  "Sudden strong pain on one side of the low belly, or one-sided pain with vomiting",
  "waiting-for-help",
);

export const pelvicPainWithFever = needsEr(
  "pelvic-fever",
  "아랫배가 아프면서 38.5 °C 이상 열이 나거나 몸이 덜덜 떨려요",
  "Low belly pain with a fever of 38.5 °C (101.3 °F) or shaking chills",
  "waiting-for-help",
);

export const latePeriodWithSharpPain = redFlag(
  "late-and-sharp",
  "생리가 늦었고, 날카로운 복통이나 어깨 끝 통증, 어지럼이 있어요",
  "A late period with sharp belly pain, shoulder-tip pain or faintness",
  "pregnancy-warning",
);

export const lastPeriod = ask("last-period", "마지막 생리는 언제 시작했나요?", "When did the last period start?", [
  answer("recent", "4주 이내", "In the last 4 weeks"),
  answer("overdue", "4주보다 전", "More than 4 weeks ago"),
  answer("no-periods", "초경 전이거나 폐경했어요", "Periods have not begun, or have ended"),
  notSure(),
]);

export const bleedingNow = ask(
  "bleeding-now",
  "지금 질 출혈이 얼마나 있나요?",
  "How much vaginal bleeding is there now?",
  [
    redFlag("pouring", "피가 멈추지 않고 쏟아져요", "Blood is pouring without a stop", "waiting-for-help"),
    answer("like-period", "생리만큼이거나 그보다 많아요", "As much as a period, or more"),
    answer("spotting", "조금 묻는 정도예요", "Only spotting"),
    answer("not-bleeding", "없어요", "None"),
  ],
);

export const gynaecologicalHistory = ask(
  "history",
  "자궁이나 난소의 병, 수술, 자궁외임신을 겪은 적이 있나요?",
  "Any past womb or ovary problem, surgery or ectopic pregnancy?",
  [yes(), no, notSure()],
);

export const weeksPregnant = ask("weeks", "임신 몇 주인가요?", "How many weeks pregnant?", [
  { ...answer("early", "20주 미만", "Under 20 weeks"), patient: { pregnancy: "earlyPregnancy" } },
  { ...answer("late", "20주 이상", "20 weeks or more"), patient: { pregnancy: "latePregnancy" } },
  { ...notSure(), patient: { pregnancy: "maybePregnant" } },
]);
