import { anyOf, needsDoctor, needsEr, redFlag, type SymptomEntry } from "../../authoring";
import { fitToTravel, medicineAllergy, medicineTried, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { colaUrine } from "../back-limbs/blocks";
import { allergicBreathing, itchRelief, redStreak } from "../skin/blocks";
import { faintAfterSting, hivesAfterSting, whenItHappened } from "./blocks";

export const beeSting: SymptomEntry = {
  id: "bee-sting",
  name: { ko: "벌 쏘임", en: "Bee or wasp sting" },
  synonyms: {
    ko: [
      "벌에 쏘였어요",
      "말벌에 쏘였어요",
      "벌침이 박혔어요",
      "땅벌",
      "벌 쏘인 데가 부었어요",
      "벌초하다 쏘였어요",
      "꿀벌",
      "벌한테 물렸어요",
      "벌독 알레르기",
    ],
    en: [
      "stung by a bee",
      "wasp sting",
      "hornet sting",
      "yellow jacket",
      "stinger stuck in skin",
      "swollen sting",
      "attacked by a swarm",
      "bee allergy",
    ],
  },
  departments: ["dermatology", "familyMedicine", "emergency"],
  pharmacySuitable: true,
  firstAidId: "bee-sting",
  relatedIds: ["allergic-reaction", "insect-bite", "hives"],
  seekCareIf: [
    {
      ko: "숨이 차거나 혀, 목이 붓거나 온몸에 두드러기가 나요 (119)",
      en: "Breathing gets hard, the tongue or throat swells, or hives spread (119)",
    },
    { ko: "2일 뒤에도 더 붓고 아프거나 열이 나요", en: "Swelling and pain still grow after 2 days, or a fever starts" },
  ],
  questionSet: {
    id: "bee-sting",
    questions: [
      anyOf("danger", "쏘인 뒤 이런 증상이 있나요?", "Since the sting, are there any of these?", [
        sign.unresponsive,
        allergicBreathing,
        redFlag(
          "swollen-airway",
          "혀나 목 안이 붓거나 삼키기 어려워요",
          "A swollen tongue or throat, or trouble swallowing",
          "anaphylaxis",
        ),
        redFlag(
          "distant-swelling",
          "얼굴을 쏘이지 않았는데 입술이나 눈이 부어요",
          "The lips or eyes are swelling, though the sting was not on the face",
          "anaphylaxis",
        ),
        faintAfterSting,
        hivesAfterSting,
        redFlag(
          "past-anaphylaxis",
          "전에 벌에 쏘여 쇼크가 왔거나, 이번에 자가 주사기를 썼어요",
          "A sting once caused anaphylaxis, or an adrenaline pen was used this time",
          "anaphylaxis",
        ),
      ]),
      who,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        redFlag(
          "inside-mouth",
          "혀나 목구멍 등 입 안쪽을 쏘였어요",
          "Stung inside the mouth, such as on the tongue or throat",
          "anaphylaxis",
        ),
        needsEr("many", "10군데 넘게 쏘였어요 (어린이는 5군데)", "More than 10 stings (5 for a child)"),
        needsEr("eyeball", "눈알을 쏘였어요", "Stung on the eyeball", "eye-injury"),
        colaUrine,
      ]),
      anyOf("pattern", "쏘인 곳이 이런 상태인가요?", "Are any of these true of the sting?", [
        needsDoctor(
          "large",
          "부기가 10 cm보다 넓고 계속 커져요",
          "The swelling is over 10 cm (4 inches) wide and still growing",
        ),
        needsDoctor("eye-shut", "부어서 눈이 떠지지 않아요", "An eye has swollen shut"),
        needsDoctor(
          "infected",
          "2일이 지나 더 붉고 아프거나 고름, 열이 나요",
          "After 2 days it is redder and sorer, or there is pus or fever",
          "skin-infection",
        ),
        redStreak,
      ]),
      itchRelief,
    ],
    erBranch: [worseningNow, fitToTravel, whenItHappened, medicineTried, medicineAllergy],
    doctorBranch: [whenItHappened, medicineTried],
  },
};
