import { anyOf, ask, needsDoctor, needsEr, no, onlyFor, weighs, yes, type SymptomEntry } from "../../authoring";
import { bloodThinners, fitToTravel, medicineAllergy, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { coldLimb, deepInfection, racingRedness } from "../back-limbs/blocks";
import { feverOnChemotherapy } from "../whole-body/blocks";
import { feverishInfection, infectionAtRisk, redStreak, slowToHeal, whenItAppeared } from "./blocks";

export const ingrownNail: SymptomEntry = {
  id: "ingrown-nail",
  name: { ko: "내성 발톱·손발톱 염증", en: "Ingrown or infected nail" },
  synonyms: {
    ko: [
      "내성 발톱",
      "발톱이 살을 파고들어요",
      "생인손",
      "손톱 옆이 곪았어요",
      "발톱 옆이 부었어요",
      "조갑주위염",
      "거스러미 뜯고 부었어요",
      "발톱이 아파요",
    ],
    en: [
      "ingrown toenail",
      "ingrowing toenail",
      "nail digging into skin",
      "infected hangnail",
      "paronychia",
      "whitlow",
      "pus beside the nail",
      "sore toenail",
    ],
  },
  departments: ["dermatology", "surgery", "orthopaedics"],
  pharmacySuitable: true,
  firstAidId: "foot-care",
  relatedIds: ["foot-pain", "hand-finger-pain", "wound-infection"],
  seekCareIf: [
    { ko: "고름이 나오거나 붉은 기가 번지거나 열이 나요", en: "Pus appears, the redness spreads, or a fever starts" },
    { ko: "일주일 관리해도 나아지지 않아요", en: "It is no better after a week of care" },
  ],
  questionSet: {
    id: "ingrown-nail",
    questions: [
      anyOf("danger", "손발톱 염증과 함께 이런 증상이 있나요?", "With the sore nail, are there any of these?", [
        sign.sepsisSigns,
        deepInfection,
        coldLimb,
        feverOnChemotherapy,
      ]),
      who,
      anyOf("urgent", "염증이 번지는 신호가 있나요?", "Any of these signs that infection is spreading?", [
        needsEr(
          "whole-finger",
          "손가락 전체가 부어 굽은 채 펴지지 않아요",
          "The whole finger is swollen, bent and will not straighten",
          "waiting-for-help",
        ),
        racingRedness,
        infectionAtRisk,
      ]),
      anyOf("pattern", "손발톱 주변이 이런 상태인가요?", "Are any of these true around the nail?", [
        needsDoctor(
          "pus",
          "손발톱 옆이나 밑에 고름이 찼어요",
          "Pus has gathered beside or under the nail",
          "skin-infection",
        ),
        needsDoctor(
          "spreading",
          "손끝이나 발가락 전체가 붉고 욱신거려요",
          "The whole fingertip or toe is red and throbbing",
          "skin-infection",
        ),
        needsDoctor("overgrown", "붉은 살이 발톱 위로 자라 올라왔어요", "Raw flesh is growing over the nail"),
        feverishInfection,
        redStreak,
        slowToHeal,
        needsDoctor(
          "lasting",
          "일주일 관리해도 그대로이거나 자꾸 재발해요",
          "It is no better after a week of care, or keeps returning",
        ),
      ]),
      onlyFor(
        ["child", "adult", "older"],
        ask(
          "relief",
          "손발톱 가장자리가 붉거나 닿으면 아픈가요?",
          "Is the edge of the nail red, or sore when touched?",
          [
            yes(
              weighs(10, "sore-edge", "손발톱 가장자리가 붉거나 닿으면 아파요", "The edge of the nail is red or sore"),
            ),
            no,
          ],
        ),
      ),
    ],
    erBranch: [worseningNow, fitToTravel, whenItAppeared, bloodThinners, medicineAllergy],
    doctorBranch: [whenItAppeared, medicineAllergy],
  },
};
