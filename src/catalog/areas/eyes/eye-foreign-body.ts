import { answer, anyOf, ask, needsDoctor, needsEr, notSure, type SymptomEntry } from "../../authoring";
import { fitToTravel, tetanusShot } from "../../blocks/followUps";
import { who } from "../../blocks/who";
import {
  chemicalSplash,
  contactLenses,
  fastFragment,
  misshapenPupil,
  piercedEye,
  sightLostToInjury,
  sightNow,
  spotOnCornea,
  whichEye,
} from "./blocks";

export const eyeForeignBody: SymptomEntry = {
  id: "eye-foreign-body",
  name: { ko: "눈에 이물질", en: "Something in the eye" },
  synonyms: {
    ko: [
      "눈에 뭐가 들어갔어요",
      "눈에 먼지가 들어갔어요",
      "눈에 모래",
      "눈에 쇳가루가 튀었어요",
      "눈에 벌레가 들어갔어요",
      "눈에 티",
      "렌즈가 안 빠져요",
      "속눈썹이 눈을 찔러요",
      "눈 이물감",
    ],
    en: [
      "grit in my eye",
      "dust in my eye",
      "sand in the eye",
      "metal in the eye",
      "eyelash in my eye",
      "contact lens stuck",
      "foreign body in the eye",
      "bug flew into my eye",
      "speck in the eye",
    ],
  },
  departments: ["ophthalmology"],
  pharmacySuitable: false,
  firstAidId: "object-in-eye",
  relatedIds: ["eye-injury", "chemical-in-eye", "red-eye"],
  seekCareIf: [
    { ko: "잘 안 보이거나 통증이 심해져요", en: "Sight worsens, or the pain grows" },
    { ko: "씻어 낸 뒤에도 이물감이나 충혈이 남아요", en: "It still feels gritty or stays red after rinsing" },
  ],
  questionSet: {
    id: "eye-foreign-body",
    questions: [
      anyOf("danger", "눈에 들어간 것이 이런 경우인가요?", "Do any of these describe what happened?", [
        piercedEye,
        chemicalSplash,
        misshapenPupil,
        sightLostToInjury,
      ]),
      who,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        fastFragment,
        needsEr(
          "sharp",
          "유리나 날카로운 조각이 눈에 들어갔어요",
          "Glass or a sharp splinter went in the eye",
          "eye-injury",
        ),
        needsEr(
          "blurred",
          "씻어 낸 뒤에도 흐리게 보이거나 아파서 눈을 못 떠요",
          "Still blurred, or too painful to open, after rinsing",
        ),
        spotOnCornea,
      ]),
      ask(
        "rinsed",
        "깨끗한 물로 눈을 씻어 보세요. 지금은 어떤가요?",
        "Rinse the eye with clean water. How is it now?",
        [
          needsDoctor("stuck", "이물질이나 렌즈가 눈에 붙어 안 나와요", "A speck or a lens is stuck on the eye"),
          needsDoctor(
            "gritty",
            "씻어 낸 뒤에도 눈이 까끌거리거나 아프거나 부셔요",
            "Still gritty, painful or sensitive to light after rinsing",
          ),
          answer("out", "빠져나왔고 눈이 편해졌어요", "It came out and the eye feels better"),
          notSure(needsDoctor("unsure", "눈에 이물질이 남았는지 확인이 필요해요", "Something may still be in the eye")),
        ],
      ),
    ],
    erBranch: [sightNow, fitToTravel, whichEye, contactLenses, tetanusShot],
  },
};
