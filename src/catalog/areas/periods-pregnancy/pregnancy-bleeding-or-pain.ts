import { answer, anyOf, ask, needsDoctor, needsEr, no, notSure, yes, type SymptomEntry } from "../../authoring";
import { fitToTravel, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { bleedingInPregnancy, ectopicSigns, latePregnancyBellySigns, lowerRightPain } from "../belly/blocks";
import { bleedingNow, hardPainfulWomb, watersBroken, weeksPregnant, whoCanBePregnant } from "./blocks";

export const pregnancyBleedingOrPain: SymptomEntry = {
  id: "pregnancy-bleeding-or-pain",
  name: { ko: "임신 중 출혈·복통", en: "Bleeding or pain in pregnancy" },
  synonyms: {
    ko: [
      "임신 중에 피가 나요",
      "임신했는데 배가 아파요",
      "임신 초기 출혈",
      "유산기",
      "유산한 것 같아요",
      "임산부 복통",
      "자궁외임신",
      "임신 중 갈색 냉",
      "임신 중에 넘어졌어요",
    ],
    en: [
      "pregnant and bleeding",
      "pregnant with belly pain",
      "spotting in pregnancy",
      "miscarriage",
      "ectopic pregnancy",
      "cramps in early pregnancy",
      "fell while pregnant",
      "losing the baby",
    ],
  },
  departments: ["obstetricsGynaecology", "emergency"],
  pharmacySuitable: false,
  firstAidId: "pregnancy-warning",
  relatedIds: ["labor-signs", "reduced-fetal-movement", "pregnancy-vomiting"],
  seekCareIf: [
    {
      ko: "피가 조금이라도 나거나 날카롭게 아프거나 쓰러질 것 같아요 (119)",
      en: "There is any bleeding, sharp pain or faintness (119)",
    },
    {
      ko: "물이 흐르거나 배가 규칙적으로 뭉치거나 태동이 줄어요 (119)",
      en: "Fluid leaks, tightenings turn regular or the baby moves less (119)",
    },
    { ko: "열이 나거나 쉬어도 계속 아파요", en: "There is fever, or pain that rest does not ease" },
  ],
  sensitive: true,
  questionSet: {
    id: "pregnancy-bleeding-or-pain",
    questions: [
      anyOf("danger", "지금 이런 증상이 있나요?", "Are there any of these now?", [
        sign.shockSigns,
        sign.hadSeizure,
        sign.suddenSevereBellyPain,
        bleedingInPregnancy,
        watersBroken,
        hardPainfulWomb,
      ]),
      whoCanBePregnant,
      weeksPregnant,
      ectopicSigns,
      latePregnancyBellySigns,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        needsEr(
          "blow",
          "임신 중에 넘어지거나 배를 부딪치거나 교통사고가 났어요",
          "A fall, a blow to the belly or a car crash in pregnancy",
        ),
        needsEr(
          "fever",
          "임신 중에 배가 아프면서 38 °C 이상 열이 나요",
          "Belly pain in pregnancy with a fever of 38 °C (100.4 °F) or more",
        ),
        needsEr(
          "past-ectopic",
          "자궁외임신을 겪었거나 자궁 안 피임 장치가 있는 채 임신했어요",
          "A past ectopic pregnancy, or pregnant with a coil (IUD) in place",
        ),
        lowerRightPain,
      ]),
      ask("pattern", "어느 쪽에 가장 가까운가요?", "Which is closest?", [
        needsDoctor("aching", "임신 중에 쉬어도 배가 계속 아파요", "A belly ache in pregnancy that rest does not ease"),
        needsDoctor(
          "urine",
          "임신 중에 소변 볼 때 아프거나 분비물이 달라졌어요",
          "Painful urination or a changed discharge in pregnancy",
        ),
        answer(
          "twinge",
          "피는 없고, 움직일 때 잠깐 당겼다가 쉬면 사라져요",
          "No blood, only a brief pull on moving that goes with rest",
        ),
        notSure(needsDoctor("unsure", "임신 중의 증상은 확인이 필요해요", "A symptom in pregnancy needs checking")),
      ]),
    ],
    erBranch: [
      worseningNow,
      bleedingNow,
      fitToTravel,
      ask(
        "scan",
        "초음파로 아기집이 자궁 안에 있는 것을 확인했나요?",
        "Has a scan shown the pregnancy inside the womb?",
        [yes(), no, notSure()],
      ),
      ask("rhesus", "혈액형이 Rh 음성인가요?", "Is the blood group Rh negative?", [yes(), no, notSure()]),
    ],
  },
};
