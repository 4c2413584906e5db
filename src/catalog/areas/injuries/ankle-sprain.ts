import { anyOf, needsDoctor, needsEr, redFlag, type SymptomEntry } from "../../authoring";
import { bloodThinners, fitToTravel, lastMeal, medicineTried } from "../../blocks/followUps";
import { who } from "../../blocks/who";
import { bloodFlow, coldLimb, lungClotSigns, outOfShape, painRelief, tightMuscle } from "../back-limbs/blocks";
import { boneShowing, injuredBaby, nerveOrTendon, whenItHappened } from "./blocks";

export const ankleSprain: SymptomEntry = {
  id: "ankle-sprain",
  name: { ko: "발목 삠", en: "Twisted ankle" },
  synonyms: {
    ko: [
      "발목을 삐었어요",
      "발목을 접질렸어요",
      "발목을 삐끗했어요",
      "발목이 꺾였어요",
      "발목 염좌",
      "발목 인대가 늘어났어요",
      "발을 헛디뎠어요",
      "복숭아뼈가 부었어요",
    ],
    en: [
      "sprained ankle",
      "rolled my ankle",
      "turned my ankle",
      "went over on my ankle",
      "ankle ligament",
      "ankle injury",
      "twisted my foot",
      "ankle swollen after a twist",
    ],
  },
  departments: ["orthopaedics", "rehabilitation"],
  pharmacySuitable: true,
  firstAidId: "sprain",
  relatedIds: ["suspected-fracture", "foot-pain", "bruise"],
  seekCareIf: [
    {
      ko: "발이 차갑고 파래지거나 감각이 없어져요 (119)",
      en: "The foot turns cold and blue, or loses all feeling (119)",
    },
    { ko: "네 걸음도 걸을 수 없어요 (응급실)", en: "Even four steps become impossible (ER)" },
    { ko: "일주일이 지나도 나아지지 않아요", en: "It is no better in a week" },
  ],
  questionSet: {
    id: "ankle-sprain",
    questions: [
      anyOf("danger", "발목을 다친 뒤 이런 상태인가요?", "Since the ankle was hurt, is any of these true?", [
        boneShowing,
        coldLimb,
        redFlag("dislocated", "발이 엉뚱한 방향으로 돌아가 있어요", "The foot is pointing the wrong way", "fracture"),
        tightMuscle,
        lungClotSigns,
      ]),
      who,
      anyOf("urgent", "발목이 이런 상태인가요?", "Are any of these true of the ankle?", [
        needsEr(
          "no-weight",
          "절뚝이면서라도 네 걸음을 걸을 수 없어요",
          "Unable to take four steps, even with a limp",
          "fracture",
        ),
        outOfShape,
        { ...nerveOrTendon, firstAidId: "fracture" },
        needsEr(
          "swollen-calf",
          "며칠 지나 종아리 전체가 붓고 아파요",
          "Days later, the whole calf has become swollen and sore",
          "waiting-for-help",
        ),
      ]),
      injuredBaby,
      anyOf("pattern", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        needsDoctor(
          "bone-tender",
          "복숭아뼈 뒤쪽이나 발 옆의 뼈 자체를 누르면 날카롭게 아파요",
          "Sharp pain on pressing the bone itself, at the back of the ankle knob or side of the foot",
        ),
        needsDoctor(
          "achilles",
          "뒤꿈치에서 뚝 소리가 난 뒤 까치발을 못 해요",
          "A snap at the back of the heel, and now no standing on tiptoe",
        ),
        needsDoctor("child-limp", "다친 아이가 계속 절뚝거려요", "The injured person is a child who keeps limping"),
        needsDoctor("worsening", "2일이 지났는데 더 붓고 아파요", "Swelling and pain are still growing after 2 days"),
        needsDoctor(
          "lasting",
          "일주일이 지나도 그대로이거나 발목이 자꾸 꺾여요",
          "It is no better after a week, or keeps giving way",
        ),
      ]),
      painRelief,
    ],
    erBranch: [bloodFlow, fitToTravel, whenItHappened, bloodThinners, lastMeal],
    doctorBranch: [whenItHappened, medicineTried],
  },
};
