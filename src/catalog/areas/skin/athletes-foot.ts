import { anyOf, ask, needsDoctor, no, onlyFor, weighs, yes, type SymptomEntry } from "../../authoring";
import { fitToTravel, medicineAllergy, medicineTried, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { bloodFlow, coldLimb, deepInfection, racingRedness, warmRedPatch } from "../back-limbs/blocks";
import { feverOnChemotherapy } from "../whole-body/blocks";
import { infectionAtRisk, patchSize, redStreak, slowToHeal, yellowCrusts } from "./blocks";

export const athletesFoot: SymptomEntry = {
  id: "athletes-foot",
  name: { ko: "무좀", en: "Athlete's foot" },
  synonyms: {
    ko: [
      "발가락 사이가 가려워요",
      "발가락 사이가 짓물렀어요",
      "발바닥 껍질이 벗겨져요",
      "발톱 무좀",
      "발 곰팡이",
      "발가락이 갈라져요",
      "백선",
      "완선",
      "발톱이 두껍고 누래요",
    ],
    en: [
      "itchy toes",
      "foot fungus",
      "peeling between the toes",
      "fungal nail",
      "ringworm",
      "jock itch",
      "tinea",
      "thick yellow toenail",
      "itchy flaky feet",
    ],
  },
  departments: ["dermatology", "familyMedicine"],
  pharmacySuitable: true,
  firstAidId: "foot-care",
  relatedIds: ["itching", "ingrown-nail", "red-swollen-skin"],
  seekCareIf: [
    { ko: "발이 붉고 뜨겁게 붓거나 열이 나요", en: "The foot turns red, hot and swollen, or a fever starts" },
    { ko: "무좀약을 4주 발라도 그대로예요", en: "It is no better after 4 weeks of antifungal cream" },
  ],
  questionSet: {
    id: "athletes-foot",
    questions: [
      anyOf("danger", "무좀과 함께 이런 증상이 있나요?", "With the athlete's foot, are there any of these?", [
        sign.sepsisSigns,
        deepInfection,
        coldLimb,
        feverOnChemotherapy,
      ]),
      who,
      anyOf("urgent", "염증이 번지는 신호가 있나요?", "Any of these signs that infection is spreading?", [
        racingRedness,
        infectionAtRisk,
      ]),
      anyOf("pattern", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        warmRedPatch,
        redStreak,
        yellowCrusts,
        slowToHeal,
        needsDoctor(
          "nail-or-scalp",
          "발톱이 두껍게 부스러지거나 두피까지 번졌어요",
          "A nail is thick and crumbling, or it has reached the scalp",
        ),
        needsDoctor("lasting", "무좀약을 4주 발라도 그대로예요", "It is no better after 4 weeks of antifungal cream"),
      ]),
      onlyFor(
        ["child", "adult", "older"],
        ask("relief", "지금 가렵거나 벗겨지거나 갈라져 있나요?", "Is the skin itchy, peeling or cracked now?", [
          yes(weighs(10, "active", "피부가 가렵거나 벗겨지거나 갈라져요", "The skin is itchy, peeling or cracked")),
          no,
        ]),
      ),
    ],
    erBranch: [worseningNow, bloodFlow, fitToTravel, patchSize, medicineAllergy],
    doctorBranch: [patchSize, medicineTried],
  },
};
