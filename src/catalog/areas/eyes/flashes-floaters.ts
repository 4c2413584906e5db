import {
  answer,
  anyOf,
  ask,
  needsDoctor,
  needsEr,
  no,
  notSure,
  redFlag,
  yes,
  type SymptomEntry,
} from "../../authoring";
import { fitToTravel } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { AGE, whoAmong } from "../../blocks/who";
import { afterEyeSurgery, curtainOverSight, eyeHistory, sightNow, whichEye } from "./blocks";

export const flashesFloaters: SymptomEntry = {
  id: "flashes-floaters",
  name: { ko: "번쩍임·날파리증", en: "Flashes or floaters" },
  synonyms: {
    ko: [
      "비문증",
      "눈앞에 날파리가 날아다녀요",
      "눈앞이 번쩍거려요",
      "검은 점이 떠다녀요",
      "광시증",
      "실 같은 게 보여요",
      "눈앞에 아지랑이",
      "지그재그 빛이 보여요",
      "망막 박리",
    ],
    en: [
      "eye floaters",
      "flashing lights in my eye",
      "black spots in my vision",
      "cobwebs in my sight",
      "specks drifting across my view",
      "zigzag lines",
      "visual aura",
      "detached retina",
    ],
  },
  departments: ["ophthalmology"],
  pharmacySuitable: false,
  firstAidId: "vision-change",
  relatedIds: ["vision-loss", "blurred-vision", "headache"],
  seekCareIf: [
    { ko: "커튼처럼 시야가 가려져요 (119)", en: "A curtain covers part of the view (119)" },
    { ko: "검은 점이나 번쩍임이 갑자기 늘어요 (응급실)", en: "Floaters or flashes suddenly increase (ER)" },
  ],
  questionSet: {
    id: "flashes-floaters",
    questions: [
      anyOf(
        "danger",
        "번쩍임이나 검은 점과 함께 이런 증상이 있나요?",
        "With the flashes or floaters, are there any of these?",
        [
          curtainOverSight,
          sign.suddenSightLoss,
          sign.strokeSigns,
          sign.thunderclapHeadache,
          redFlag(
            "pregnant",
            "임신 20주 이후이거나 출산 6주 이내인데 눈앞이 번쩍거려요",
            "Flashing lights after 20 weeks of pregnancy or within 6 weeks of birth",
            "pregnancy-warning",
          ),
        ],
      ),
      whoAmong(AGE.child, AGE.adult, AGE.older),
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        needsEr("shower", "검은 점이 갑자기 쏟아지듯 늘었어요", "A sudden shower of new floaters"),
        needsEr(
          "with-flashes",
          "한쪽 눈에 번쩍임과 검은 점이 함께 새로 생겼어요",
          "New flashes and new floaters together in one eye",
        ),
        needsEr(
          "blurred",
          "번쩍임이나 검은 점이 생긴 뒤 계속 흐리게 보여요",
          "Sight has stayed blurred since they began",
        ),
        needsEr(
          "injury",
          "눈이나 머리를 부딪친 뒤에 생겼어요",
          "They began after a blow to the eye or head",
          "eye-injury",
        ),
        afterEyeSurgery,
      ]),
      ask("pattern", "어느 쪽에 가장 가까운가요?", "Which is closest?", [
        needsDoctor("new", "검은 점이나 번쩍임이 최근에 새로 생겼어요", "A floater or flashes that are new"),
        needsDoctor(
          "first-zigzag",
          "지그재그 빛이 처음 보였거나 1시간 넘게 갔어요",
          "Zigzag lights for the first time, or for over an hour",
        ),
        answer(
          "known-aura",
          "늘 겪던 편두통 전조와 같고 1시간 안에 사라졌어요",
          "The same as past migraine auras, and gone within an hour",
        ),
        answer("long-standing", "검은 점 몇 개가 몇 달째 그대로예요", "A few floaters, unchanged for months"),
        notSure(needsDoctor("unsure", "눈 속 검사가 필요한 증상이에요", "The back of the eye needs checking")),
      ]),
    ],
    erBranch: [
      sightNow,
      fitToTravel,
      whichEye,
      eyeHistory,
      ask("retina-risk", "고도 근시나 당뇨가 있나요?", "Strong short-sightedness, or diabetes?", [
        yes(),
        no,
        notSure(),
      ]),
    ],
  },
};
