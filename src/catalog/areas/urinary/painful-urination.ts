import { answer, anyOf, ask, needsDoctor, type SymptomEntry } from "../../authoring";
import { fitToTravel, worseningNow } from "../../blocks/followUps";
import { pregnancy } from "../../blocks/pregnancy";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { bladderBlocked, ectopicSigns, latePregnancyBellySigns, suddenTesticlePain } from "../belly/blocks";
import { feverOnChemotherapy, lastUrine, rigorsWhenFrail } from "../whole-body/blocks";
import {
  bloodyOrCloudyUrine,
  feverAtHigherRisk,
  illWithKidneySigns,
  pastUrinaryTrouble,
  stoneLikePain,
  urineLook,
} from "./blocks";

export const painfulUrination: SymptomEntry = {
  id: "painful-urination",
  name: { ko: "소변 볼 때 통증", en: "Painful urination" },
  synonyms: {
    ko: [
      "소변 볼 때 아파요",
      "오줌 눌 때 따가워요",
      "방광염",
      "오줌소태",
      "소변 볼 때 찌릿해요",
      "배뇨통",
      "요로감염",
      "요도가 화끈거려요",
      "소변이 뿌옇고 냄새나요",
    ],
    en: [
      "burning when I pee",
      "hurts to pee",
      "UTI",
      "cystitis",
      "bladder infection",
      "stinging when weeing",
      "dysuria",
      "water infection",
      "cloudy smelly urine",
    ],
  },
  departments: ["urology", "internalMedicine", "obstetricsGynaecology"],
  pharmacySuitable: false,
  firstAidId: "urinary-trouble",
  relatedIds: ["frequent-urination", "blood-in-urine", "flank-pain"],
  seekCareIf: [
    { ko: "열이 나거나 옆구리가 아프거나 토해요", en: "There is fever, flank pain or vomiting" },
    { ko: "소변에 피가 섞이거나 소변이 안 나와요", en: "There is blood in the urine, or none will come" },
    { ko: "하루가 지나도 따가워요", en: "It still stings after a day" },
  ],
  questionSet: {
    id: "painful-urination",
    questions: [
      anyOf(
        "danger",
        "소변 볼 때 아프면서 이런 증상이 있나요?",
        "With the painful urination, are there any of these?",
        [sign.sepsisSigns, sign.shockSigns, sign.newConfusion, suddenTesticlePain, sign.suddenSevereBellyPain],
      ),
      who,
      pregnancy,
      ectopicSigns,
      latePregnancyBellySigns,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        feverOnChemotherapy,
        illWithKidneySigns,
        feverAtHigherRisk,
        rigorsWhenFrail,
        stoneLikePain,
        bladderBlocked,
      ]),
      anyOf("also", "이런 증상도 함께 있나요?", "Does it come with any of these?", [
        needsDoctor("fever-or-flank", "열이 나거나 옆구리가 뻐근해요", "Fever, or an ache in the flank"),
        bloodyOrCloudyUrine,
        needsDoctor("urgency", "소변이 자주, 급하게 마려워요", "Needing to pass urine often or urgently"),
        needsDoctor("genital", "생식기에 분비물이나 헌 곳이 있어요", "A genital discharge or sore", "genital-care"),
        needsDoctor(
          "higher-risk",
          "남성, 어린이, 임신부이거나 당뇨가 있는데 소변 볼 때 아파요",
          "Painful urination in a man, a child, pregnancy or diabetes",
        ),
      ]),
      ask("how-often", "얼마나 자주 아픈가요?", "How often does it hurt?", [
        needsDoctor(
          "every-time",
          "소변 볼 때마다 아프거나 하루 넘게 아파요",
          "It hurts each time, or has for over a day",
        ),
        answer("passing", "한두 번 따끔했다가 괜찮아졌어요", "It stung once or twice and has settled"),
      ]),
    ],
    erBranch: [worseningNow, lastUrine, fitToTravel, urineLook, pastUrinaryTrouble],
  },
};
