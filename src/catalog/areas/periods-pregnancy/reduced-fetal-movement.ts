import { answer, anyOf, ask, needsDoctor, notSure, redFlag, type SymptomEntry } from "../../authoring";
import * as sign from "../../blocks/signs";
import { hardPainfulWomb, watersBroken, whoCanBePregnant } from "./blocks";

export const reducedFetalMovement: SymptomEntry = {
  id: "reduced-fetal-movement",
  name: { ko: "태동 감소", en: "Baby moving less in pregnancy" },
  synonyms: {
    ko: [
      "태동이 줄었어요",
      "태동이 없어요",
      "뱃속 아기가 안 움직여요",
      "태동이 약해졌어요",
      "태동이 안 느껴져요",
      "태아가 조용해요",
      "뱃속에서 발차기를 안 해요",
      "태동이 평소와 달라요",
    ],
    en: [
      "reduced fetal movement",
      "baby not kicking",
      "fewer kicks",
      "cannot feel the baby move",
      "no movement in the womb",
      "low kick count",
      "weaker kicks",
      "bump has gone quiet",
    ],
  },
  departments: ["obstetricsGynaecology", "emergency"],
  pharmacySuitable: false,
  firstAidId: "pregnancy-warning",
  relatedIds: ["pregnancy-bleeding-or-pain", "labor-signs"],
  seekCareIf: [
    {
      ko: "태동이 다시 줄거나 멈춰요. 다음 날까지 기다리지 마세요 (119)",
      en: "Movements slow or stop again. Do not wait for the next day (119)",
    },
    { ko: "피나 물이 흐르거나 배가 계속 아파요 (119)", en: "Blood or fluid leaks, or the belly keeps hurting (119)" },
  ],
  sensitive: true,
  questionSet: {
    id: "reduced-fetal-movement",
    questions: [
      anyOf("danger", "지금 이런 상황인가요?", "Do any of these describe it now?", [
        redFlag(
          "fewer",
          "임신 24주가 넘었고 태동이 평소보다 줄거나 약하거나 없어요",
          "Over 24 weeks pregnant, with fewer, weaker or no movements",
        ),
        redFlag("stopped", "매일 느끼던 태동이 멈췄어요", "Movements that were felt every day have stopped"),
        redFlag(
          "bleeding",
          "임신 중에 하혈하거나 배를 세게 부딪쳤어요",
          "Vaginal bleeding, or a hard blow to the belly, in pregnancy",
        ),
        watersBroken,
        hardPainfulWomb,
        sign.shockSigns,
      ]),
      whoCanBePregnant,
      ask("movement", "태동이 어떤가요?", "How are the movements?", [
        needsDoctor(
          "recovered",
          "태동이 줄었다가 지금은 평소대로 돌아왔어요",
          "Movements were fewer and are now back to usual",
        ),
        needsDoctor(
          "irregular",
          "임신 24주 전이고 태동이 전보다 뜸해요",
          "Under 24 weeks, with movements less often than before",
        ),
        needsDoctor(
          "never-felt",
          "임신 20주가 넘었는데 태동을 느낀 적이 없어요",
          "Over 20 weeks, and no movement has been felt yet",
        ),
        answer(
          "too-early",
          "임신 20주 전이고 아직 태동을 느낀 적이 없어요",
          "Under 20 weeks, and movements have not begun",
        ),
        answer("usual", "줄어든 적 없이 평소처럼 잘 움직여요", "The baby has been moving as usual all along"),
        notSure(
          redFlag("unsure", "태동이 평소와 같은지 알 수 없어요", "It is unclear whether the baby is moving as usual"),
        ),
      ]),
    ],
  },
};
