import { answer, anyOf, ask, needsDoctor, needsEr, no, weighs, yes, type SymptomEntry } from "../../authoring";
import { fitToTravel, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { AGE, whoAmong } from "../../blocks/who";
import { painfulRedEye } from "../eyes/blocks";
import { feverOnChemotherapy } from "../whole-body/blocks";
import { lastingFever, mucusLook, sinusHistory, sinusSpreadToEye, worseAfterBetter } from "./blocks";

const where = ask("where", "얼굴 어디가 가장 아픈가요?", "Where does the face hurt most?", [
  answer("cheek", "뺨이나 윗니", "A cheek, or the upper teeth"),
  answer("forehead", "이마", "The forehead"),
  answer("eyes", "눈 사이나 눈 뒤", "Between or behind the eyes"),
]);

export const sinusPain: SymptomEntry = {
  id: "sinus-pain",
  name: { ko: "코 주변·얼굴 통증", en: "Sinus or face pain" },
  synonyms: {
    ko: [
      "축농증",
      "부비동염",
      "광대가 아파요",
      "코 옆이 욱신거려요",
      "고개 숙이면 얼굴이 아파요",
      "누런 콧물과 얼굴 통증",
      "미간이 묵직해요",
      "얼굴이 눌리는 느낌",
    ],
    en: [
      "sinusitis",
      "sinus infection",
      "sinus pressure",
      "facial pain",
      "cheekbones ache",
      "face hurts when bending forward",
      "green mucus with face pain",
      "blocked sinuses",
    ],
  },
  departments: ["ent", "familyMedicine"],
  pharmacySuitable: true,
  firstAidId: "cold",
  relatedIds: ["runny-stuffy-nose", "headache", "toothache"],
  seekCareIf: [
    { ko: "눈 주위나 이마가 붓거나 둘로 보여요 (응급실)", en: "An eye or the forehead swells, or sight doubles (ER)" },
    { ko: "고열이 나거나 낫다가 다시 심해져요", en: "There is a high fever, or it worsens after easing" },
    { ko: "10일이 지나도 나아지지 않아요", en: "It is no better after 10 days" },
  ],
  questionSet: {
    id: "sinus-pain",
    questions: [
      anyOf("danger", "얼굴 통증과 함께 이런 증상이 있나요?", "With the face pain, are there any of these?", [
        sign.feverWithStiffNeck,
        sign.newConfusion,
        sign.suddenSightLoss,
        sign.strokeSigns,
        sign.thunderclapHeadache,
        sign.hadSeizure,
        feverOnChemotherapy,
      ]),
      whoAmong(AGE.child, AGE.adult, AGE.older),
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        sinusSpreadToEye,
        needsEr(
          "forehead",
          "이마가 부어오르거나, 참기 힘든 두통과 함께 토해요",
          "A swelling on the forehead, or an unbearable headache with vomiting",
          "waiting-for-help",
        ),
        painfulRedEye,
        needsEr(
          "dark-patch",
          "당뇨나 면역 저하가 있는데 코 안이나 입천장이 검게 변하거나 뺨 감각이 없어요",
          "Diabetes or weak immunity, with a black patch in the nose or mouth or a numb cheek",
          "waiting-for-help",
        ),
      ]),
      anyOf("pattern", "얼굴 통증이 이런 양상인가요?", "Does the face pain follow any of these patterns?", [
        needsDoctor(
          "lasting",
          "얼굴 통증이나 누런 콧물이 10일 넘게 나아지지 않아요",
          "Face pain or thick mucus for over 10 days without improving",
        ),
        worseAfterBetter,
        lastingFever,
        needsDoctor(
          "cheek",
          "한쪽 뺨이 붓거나 물집이 돋았어요",
          "One cheek is swollen or blistered",
          "before-your-visit",
        ),
        needsDoctor(
          "no-relief",
          "진통제가 듣지 않거나 전기가 오듯 아파요",
          "Painkillers do not help, or the pain is like electric shocks",
        ),
        needsDoctor("immunity", "면역 저하가 있어요", "Weak immunity"),
      ]),
      ask("blocked", "코가 막혀 답답한가요?", "Is the nose blocked?", [
        yes(weighs(10, "blocked", "코가 막히고 얼굴이 묵직해요", "A blocked nose with pressure in the face")),
        no,
      ]),
    ],
    erBranch: [worseningNow, fitToTravel, where, mucusLook, sinusHistory],
    doctorBranch: [where, mucusLook],
  },
};
