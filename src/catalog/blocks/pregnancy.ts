import { answer, anyOf, ask, onlyFor, redFlag, type Answer } from "../authoring";
import type { PregnancyStage } from "../patient";

function stage(pregnancy: PregnancyStage, ko: string, en: string): Answer {
  return { ...answer(pregnancy, ko, en), patient: { pregnancy } };
}

const question = ask("pregnancy", "임신 중이거나 최근에 출산했나요?", "Pregnant, or recently given birth?", [
  answer("no", "아니요 / 해당 없음", "No, or does not apply"),
  stage("earlyPregnancy", "임신 20주 미만", "Pregnant, under 20 weeks"),
  stage("latePregnancy", "임신 20주 이상", "Pregnant, 20 weeks or more"),
  stage("afterBirth", "출산한 지 6주 이내", "Gave birth in the last 6 weeks"),
  { ...stage("maybePregnant", "잘 모르겠어요 (임신일 수도 있어요)", "Not sure (could be pregnant)"), id: "unsure" },
]);

export const pregnancy = onlyFor(["adult"], question);

/** For symptoms where a teenager's unknown pregnancy could be the danger. */
export const pregnancyFromTeens = onlyFor(["child", "adult"], question);

export const preEclampsiaSigns = onlyFor(
  ["latePregnancy", "afterBirth"],
  anyOf(
    "pre-eclampsia",
    "임신 중이나 출산 뒤에 위험한 신호예요. 해당하는 것이 있나요?",
    "These matter in pregnancy and after birth. Do any apply?",
    [
      redFlag("vision", "눈앞이 흐리거나 번쩍거려요", "Blurred vision or flashing lights", "pregnancy-warning"),
      redFlag(
        "headache",
        "두통이 심하거나 가라앉지 않아요",
        "A severe headache, or one that will not ease",
        "pregnancy-warning",
      ),
      redFlag("upper-belly", "오른쪽 윗배나 명치가 심하게 아파요", "Bad pain just under the ribs", "pregnancy-warning"),
      redFlag("swelling", "얼굴이나 손이 갑자기 부었어요", "Sudden swelling of the face or hands", "pregnancy-warning"),
    ],
  ),
);
