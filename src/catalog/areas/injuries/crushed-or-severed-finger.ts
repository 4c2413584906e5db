import { anyOf, needsDoctor, needsEr, redFlag, type SymptomEntry } from "../../authoring";
import { fitToTravel, lastMeal, tetanusShot } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { bloodFlow, outOfShape } from "../back-limbs/blocks";
import { slowToHeal } from "../skin/blocks";
import { boneShowing, gapingWound, injuredBaby, nerveOrTendon, severedPart, whenItHappened } from "./blocks";

export const crushedOrSeveredFinger: SymptomEntry = {
  id: "crushed-or-severed-finger",
  name: { ko: "손발가락 끼임·절단", en: "Crushed or severed finger or toe" },
  synonyms: {
    ko: [
      "문에 손가락이 끼었어요",
      "손가락을 찧었어요",
      "손가락이 잘렸어요",
      "손가락 절단",
      "손톱이 빠졌어요",
      "손톱 밑에 피가 고였어요",
      "망치로 손을 쳤어요",
      "발가락을 찧었어요",
      "기계에 손이 끼었어요",
    ],
    en: [
      "finger slammed in a door",
      "smashed my finger",
      "finger cut off",
      "amputated fingertip",
      "nail torn off",
      "blood under the nail",
      "hit my thumb with a hammer",
      "stubbed toe",
      "hand caught in a machine",
    ],
  },
  departments: ["orthopaedics", "plasticSurgery", "emergency"],
  pharmacySuitable: false,
  firstAidId: "bruise",
  relatedIds: ["cut", "suspected-fracture", "hand-finger-pain"],
  seekCareIf: [
    { ko: "끝이 검푸르게 변하거나 감각이 없어져요 (응급실)", en: "The tip turns dark or loses feeling (ER)" },
    {
      ko: "욱신거림이 심해지거나 3일 뒤에도 잘 안 굽혀져요",
      en: "The throbbing grows, or it still bends poorly in 3 days",
    },
  ],
  questionSet: {
    id: "crushed-or-severed-finger",
    questions: [
      anyOf("danger", "다친 곳이 이런 상태인가요?", "Are any of these true of the injury?", [
        severedPart,
        redFlag(
          "hanging",
          "거의 잘려서 일부만 붙어 있어요",
          "It is almost cut through and barely attached",
          "severed-finger",
        ),
        redFlag(
          "trapped",
          "기계에 끼어 있거나 심하게 으스러졌어요",
          "It is caught in a machine, or mangled",
          "major-injury",
        ),
        sign.unstoppableBleeding,
        boneShowing,
        redFlag(
          "no-blood-flow",
          "다친 손발가락이 하얗고 차가워요",
          "The injured finger or toe is white and cold",
          "waiting-for-help",
        ),
      ]),
      who,
      anyOf("urgent", "손가락이나 발가락이 이런 모습인가요?", "Does the finger or toe look like any of these?", [
        gapingWound,
        outOfShape,
        { ...nerveOrTendon, firstAidId: "fracture" },
        needsEr(
          "nail-root",
          "손발톱이 뿌리째 들리거나 그 밑이 찢어졌어요",
          "The nail is lifted at its root, or torn underneath",
          "cut-or-scrape",
        ),
        needsEr("stuck-ring", "부은 손가락에서 반지가 빠지지 않아요", "A ring is stuck on the swollen finger"),
      ]),
      injuredBaby,
      anyOf("pattern", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        needsDoctor(
          "blood-under-nail",
          "손발톱 밑에 피가 절반 넘게 고였거나 욱신거려 못 견디겠어요",
          "Blood fills over half of the nail, or throbs unbearably under it",
        ),
        needsDoctor("limited", "끝까지 굽히거나 펼 수 없어요", "It will not fully bend or straighten", "fracture"),
        needsDoctor(
          "worsening",
          "3일이 지나도 붓고 아프거나 고름이 나요",
          "It is still swollen and sore after 3 days, or has pus",
        ),
        slowToHeal,
      ]),
    ],
    erBranch: [bloodFlow, fitToTravel, whenItHappened, tetanusShot, lastMeal],
  },
};
