import { answer, anyOf, ask, needsDoctor, redFlag, type Answer, type Step } from "../authoring";
import type { AgeBand } from "../patient";
import * as sign from "./signs";

/** Asked about every baby under 3 months, whatever symptom the parent began with. */
const youngBabySigns = anyOf("young-baby", "아기에게 이런 모습이 있나요?", "Does the baby have any of these?", [
  redFlag(
    "fever",
    "생후 3개월 미만인데 38 °C 이상이거나, 재 보진 못했지만 몸이 뜨거워요",
    "Under 3 months old with 38 °C (100.4 °F) or more, or feeling hot with no thermometer",
    "very-ill-baby",
  ),
  redFlag(
    "cold",
    "생후 3개월 미만인데 체온이 36 °C보다 낮아요",
    "Under 3 months old and below 36 °C (96.8 °F)",
    "very-ill-baby",
  ),
  sign.floppyChild,
  sign.childWorkingToBreathe,
  sign.paleOrBlueChild,
  sign.abnormalCryOrFontanelle,
]);

function band(age: AgeBand, ko: string, en: string): Answer {
  return { ...answer(age, ko, en), patient: { age } };
}

const youngBaby = { ...band("under3Months", "생후 3개월 미만", "A baby under 3 months"), opens: [youngBabySigns] };

export const AGE = {
  /** At this age any new symptom is a reason to see a doctor. */
  under3Months: {
    ...youngBaby,
    ...needsDoctor(youngBaby.id, "생후 3개월 미만 아기예요", "The baby is under 3 months old"),
    label: youngBaby.label,
  },
  /** For what healthy newborns also do, such as crying or hiccups. */
  under3MonthsOftenWell: youngBaby,
  infant: band("infant", "생후 3~12개월", "A baby of 3–12 months"),
  child: band("child", "만 1~17세", "A child of 1–17 years"),
  adult: band("adult", "성인 (만 18~64세)", "An adult (18–64)"),
  older: band("older", "만 65세 이상", "An adult of 65 or over"),
} satisfies Record<string, Answer>;

export function whoAmong(...ages: Answer[]): Step {
  return ask("who", "누구의 증상인가요?", "Who is this for?", ages);
}

export const who = whoAmong(AGE.under3Months, AGE.infant, AGE.child, AGE.adult, AGE.older);
