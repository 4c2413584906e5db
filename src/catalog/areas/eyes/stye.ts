import { anyOf, ask, needsDoctor, no, onlyFor, weighs, yes, type SymptomEntry } from "../../authoring";
import { fitToTravel, medicineAllergy, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { blistersNearEye } from "../skin/blocks";
import { infectionBehindEye, painWithWorseSight, sightNow, whichEye } from "./blocks";

export const stye: SymptomEntry = {
  id: "stye",
  name: { ko: "다래끼·눈꺼풀 부기", en: "Stye or swollen eyelid" },
  synonyms: {
    ko: [
      "다래끼가 났어요",
      "눈다래끼",
      "콩다래끼",
      "눈꺼풀이 부었어요",
      "눈꺼풀에 뭐가 났어요",
      "눈두덩이가 아파요",
      "눈꺼풀 멍울",
      "눈꺼풀 염증",
    ],
    en: [
      "sty",
      "eyelid lump",
      "pimple on the eyelid",
      "chalazion",
      "sore eyelid",
      "puffy eyelid",
      "blepharitis",
      "tender swollen lid",
      "hordeolum",
    ],
  },
  departments: ["ophthalmology"],
  pharmacySuitable: true,
  firstAidId: "sore-eye",
  relatedIds: ["red-eye", "eye-pain", "boil-or-lump"],
  seekCareIf: [
    {
      ko: "열이 나거나 눈을 움직일 때 아프거나 잘 안 보여요 (응급실)",
      en: "There is fever, pain on moving the eye or worse sight (ER)",
    },
    { ko: "부기가 뺨이나 눈썹까지 번져요", en: "The swelling spreads to the cheek or eyebrow" },
    { ko: "온찜질을 일주일 해도 낫지 않아요", en: "A week of warm compresses has not helped" },
  ],
  questionSet: {
    id: "stye",
    questions: [
      anyOf("danger", "눈꺼풀이 부으면서 이런 증상이 있나요?", "With the eyelid swelling, are there any of these?", [
        sign.swollenAirway,
        sign.suddenSightLoss,
        sign.sepsisSigns,
        sign.feverWithStiffNeck,
      ]),
      who,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        infectionBehindEye,
        painWithWorseSight,
      ]),
      anyOf("pattern", "눈꺼풀이 이런가요?", "Do any of these describe the eyelid?", [
        blistersNearEye,
        needsDoctor(
          "spreading",
          "붉은 기가 눈꺼풀을 넘어 뺨이나 눈썹까지 번져요",
          "Redness is spreading past the lid to the cheek or eyebrow",
        ),
        needsDoctor("shut", "부어서 눈이 전혀 안 떠져요", "The eye is swollen completely shut"),
        needsDoctor("lasting", "온찜질을 일주일 해도 낫지 않아요", "No better after a week of warm compresses"),
        needsDoctor(
          "same-spot",
          "같은 자리에 자꾸 나거나 속눈썹이 빠져요",
          "It keeps returning in one spot, or lashes are falling out",
        ),
      ]),
      onlyFor(
        ["child", "adult", "older"],
        ask("tender", "눈을 깜빡이거나 만지면 아픈가요?", "Does it hurt to blink or to touch?", [
          yes(weighs(10, "tender", "눈꺼풀을 만지거나 깜빡이면 아파요", "The eyelid is tender")),
          no,
        ]),
      ),
    ],
    erBranch: [worseningNow, sightNow, fitToTravel, whichEye, medicineAllergy],
    doctorBranch: [sightNow, whichEye],
  },
};
