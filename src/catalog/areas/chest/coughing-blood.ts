import { answer, anyOf, ask, needsDoctor, needsEr, notSure, redFlag, type SymptomEntry } from "../../authoring";
import { bloodThinners, fitToTravel, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { began } from "../whole-body/blocks";
import {
  breathlessAfterLyingUp,
  breathlessWithSwollenLeg,
  cannotLieFlat,
  chestInfectionInOldAge,
  oxygenReading,
} from "./blocks";

export const coughingBlood: SymptomEntry = {
  id: "coughing-blood",
  name: { ko: "기침할 때 피가 나옴", en: "Coughing up blood" },
  synonyms: {
    ko: ["객혈", "각혈", "피 섞인 가래", "가래에 피가 나와요", "기침하니 피가 나요", "피가래", "혈담", "녹슨 색 가래"],
    en: [
      "blood in phlegm",
      "bloody sputum",
      "coughed up blood",
      "haemoptysis",
      "hemoptysis",
      "blood-streaked mucus",
      "rusty phlegm",
      "spitting blood after coughing",
    ],
  },
  departments: ["internalMedicine", "emergency"],
  pharmacySuitable: false,
  firstAidId: "before-your-visit",
  relatedIds: ["cough", "vomiting-blood", "nosebleed"],
  seekCareIf: [
    {
      ko: "피가 한 숟가락 넘게 나오거나 숨이 차요 (119)",
      en: "A spoonful of blood or more comes up, or there is breathlessness (119)",
    },
    { ko: "가슴이 아프거나 열이 나요", en: "There is chest pain or fever" },
    { ko: "적은 양이라도 피가 다시 나와요", en: "Blood comes up again, however little" },
  ],
  questionSet: {
    id: "coughing-blood",
    questions: [
      anyOf("danger", "피가 나오면서 이런 증상이 있나요?", "With the blood, are there any of these?", [
        sign.coughedUpBlood,
        sign.fightingForBreath,
        sign.shockSigns,
        cannotLieFlat,
        breathlessWithSwollenLeg,
        sign.heartAttackSigns,
        sign.sepsisSigns,
      ]),
      who,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these apply?", [
        sign.vomitedBlood,
        breathlessAfterLyingUp,
        redFlag(
          "injury",
          "가슴을 다친 뒤 기침에 피가 나와요",
          "Coughing blood after a chest injury",
          "chest-or-belly-injury",
        ),
        needsEr(
          "breathless-or-pain",
          "기침에 피가 나오고, 숨이 차거나 가슴이 아파요",
          "Coughing blood with breathlessness or chest pain",
          "waiting-for-help",
        ),
        needsEr(
          "recent-clot-risk",
          "최근 수술, 출산, 입원을 했거나 혈전 병력이 있는데 피가 나와요",
          "Coughing blood after recent surgery, birth or bed rest, or with a past clot",
          "waiting-for-help",
        ),
        needsEr(
          "bleeds-easily",
          "피를 묽게 하는 약을 먹거나 출혈 질환이 있는데 피가 나와요",
          "Coughing blood on a blood thinner, or with a bleeding disorder",
          "waiting-for-help",
        ),
        chestInfectionInOldAge,
      ]),
      ask("source", "피가 어떻게 나왔나요?", "How did the blood appear?", [
        needsDoctor(
          "long-cough",
          "몇 주째 기침하거나 체중이 줄면서 가래에 피가 묻어요",
          "Streaks of blood with weeks of cough, or with weight loss",
        ),
        needsDoctor(
          "streaks",
          "기침할 때 가래에 피가 조금 묻어 나와요",
          "Streaks or specks of blood in coughed-up phlegm",
        ),
        answer(
          "nose-or-gums",
          "코피나 잇몸 피가 난 직후에 한 번 섞였고 지금은 멎었어요",
          "Once, straight after a nosebleed or bleeding gums, and it has stopped",
        ),
        notSure(needsDoctor("unknown", "어디서 나온 피인지 알 수 없어요", "It is not clear where the blood came from")),
      ]),
    ],
    erBranch: [worseningNow, oxygenReading, fitToTravel, bloodThinners, began],
  },
};
