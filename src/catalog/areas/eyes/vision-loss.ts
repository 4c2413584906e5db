import { anyOf, ask, needsDoctor, notSure, redFlag, type SymptomEntry } from "../../authoring";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { chemicalSplash, curtainOverSight, eyePressureAttack } from "./blocks";

export const visionLoss: SymptomEntry = {
  id: "vision-loss",
  name: { ko: "눈이 안 보임", en: "Loss of sight" },
  synonyms: {
    ko: [
      "갑자기 눈이 안 보여요",
      "한쪽 눈이 안 보여요",
      "실명",
      "시야가 가려져요",
      "시야가 좁아졌어요",
      "커튼 친 것처럼 보여요",
      "반쪽만 보여요",
      "앞이 안 보여요",
    ],
    en: [
      "cannot see",
      "gone blind",
      "blind in one eye",
      "sudden vision loss",
      "curtain over my eye",
      "part of my vision is missing",
      "tunnel vision",
      "blind spot",
      "sight went black in one eye",
    ],
  },
  departments: ["ophthalmology", "emergency", "neurology"],
  pharmacySuitable: false,
  firstAidId: "vision-change",
  relatedIds: ["blurred-vision", "flashes-floaters", "one-sided-weakness"],
  seekCareIf: [
    { ko: "잠깐이라도 갑자기 안 보여요 (119)", en: "Sight goes suddenly, even for a moment (119)" },
    {
      ko: "눈이 아프거나 두통, 마비, 어눌한 말이 나타나요 (119)",
      en: "There is eye pain, headache, weakness or slurred speech (119)",
    },
  ],
  questionSet: {
    id: "vision-loss",
    questions: [
      anyOf("danger", "어떻게 안 보이나요?", "Do any of these describe it?", [
        sign.strokeSigns,
        redFlag(
          "sudden",
          "최근 며칠 사이 갑자기 한쪽이나 양쪽 눈이 안 보이거나 시야 일부가 사라졌어요",
          "All or part of the sight in one or both eyes went suddenly, in the last few days",
          "stroke",
        ),
        redFlag(
          "came-back",
          "최근 일주일 안에 한쪽 눈이 캄캄해졌다가 돌아왔어요",
          "One eye went dark in the last week, even though sight came back",
          "stroke",
        ),
        curtainOverSight,
        eyePressureAttack,
        chemicalSplash,
        redFlag(
          "injury",
          "눈이나 머리를 다친 뒤 안 보여요",
          "Sight was lost after an injury to the eye or head",
          "eye-injury",
        ),
      ]),
      who,
      ask("course", "시력이 어떻게 변해 왔나요?", "How has the sight changed?", [
        needsDoctor(
          "gradual",
          "몇 주나 몇 달에 걸쳐 서서히 안 보이게 됐어요",
          "Sight has faded slowly over weeks or months",
        ),
        needsDoctor(
          "past-episode",
          "일주일보다 전에 잠깐 안 보인 적이 있어요",
          "Sight went briefly, more than a week ago",
        ),
        needsDoctor(
          "on-standing",
          "일어설 때 몇 초 동안 두 눈이 캄캄해져요",
          "Both eyes dim for a few seconds on standing up",
          "dizziness",
        ),
        notSure(redFlag("unsure", "언제부터 안 보였는지 알 수 없어요", "It is unclear when the sight was lost")),
      ]),
    ],
  },
};
