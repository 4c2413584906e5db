import { anyOf, needsDoctor, needsEr, type SymptomEntry } from "../../authoring";
import { fitToTravel, medicineAllergy, medicineTried, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { deepInfection, racingRedness } from "../back-limbs/blocks";
import { allergicBreathing, infectionAroundEye, itchRelief, patchSize, redStreak, yellowCrusts } from "../skin/blocks";
import { faintAfterSting, hivesAfterSting, whenItHappened } from "./blocks";

export const insectBite: SymptomEntry = {
  id: "insect-bite",
  name: { ko: "모기·벌레 물림", en: "Insect bite" },
  synonyms: {
    ko: [
      "모기에 물렸어요",
      "벌레에 물렸어요",
      "물린 데가 가려워요",
      "모기 물린 곳이 부었어요",
      "빈대에 물렸어요",
      "개미에 물렸어요",
      "지네에 물렸어요",
      "거미에 물렸어요",
      "벼룩",
      "화상벌레",
    ],
    en: [
      "mosquito bite",
      "bug bite",
      "itchy bites",
      "bedbug bites",
      "flea bites",
      "ant bite",
      "spider bite",
      "centipede bite",
      "midge bites",
      "swollen bite",
    ],
  },
  departments: ["dermatology", "familyMedicine"],
  pharmacySuitable: true,
  firstAidId: "insect-bite",
  relatedIds: ["bee-sting", "tick-bite", "red-swollen-skin"],
  seekCareIf: [
    {
      ko: "숨이 차거나 입술, 목이 붓거나 어지러워요 (119)",
      en: "Breathing gets hard, the lips or throat swell, or faintness starts (119)",
    },
    {
      ko: "2일 뒤에도 붉은 기가 번지며 아프거나 열이 나요",
      en: "Painful redness is still spreading after 2 days, or a fever starts",
    },
  ],
  questionSet: {
    id: "insect-bite",
    questions: [
      anyOf("danger", "물린 뒤 이런 증상이 있나요?", "Since the bite, are there any of these?", [
        allergicBreathing,
        sign.swollenAirway,
        faintAfterSting,
        hivesAfterSting,
        sign.sepsisSigns,
        sign.feverWithStiffNeck,
        deepInfection,
      ]),
      who,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        needsEr(
          "travel-fever",
          "열대 지역이나 휴전선 근처에서 모기에 물린 뒤 고열과 오한이 나요",
          "High fever and chills after mosquito bites in the tropics or near the DMZ",
          "waiting-for-help",
        ),
        needsEr(
          "venom",
          "거미나 지네에 물린 뒤 배나 온몸 근육이 뒤틀리고 땀이 나요",
          "Belly or body cramps with sweating after a spider or centipede bite",
          "waiting-for-help",
        ),
        racingRedness,
        infectionAroundEye,
      ]),
      anyOf("pattern", "물린 곳이 이런 상태인가요?", "Are any of these true of the bite?", [
        needsDoctor(
          "infected",
          "2일이 지나도 붉은 기가 번지고, 가렵기보다 아파요",
          "After 2 days the redness still spreads, and it hurts more than it itches",
          "skin-infection",
        ),
        redStreak,
        yellowCrusts,
        needsDoctor(
          "fever",
          "물린 뒤 열이나 몸살이 생겼어요",
          "Fever or body aches have started since the bite",
          "fever",
        ),
        needsDoctor(
          "scab-or-ring",
          "물린 곳에 검은 딱지나 과녁 모양 발진이 생겼어요",
          "A black scab or bull's-eye ring has formed at the bite",
          "tick-bite",
        ),
        needsDoctor("lasting", "물린 곳이 2주가 지나도 낫지 않아요", "The bite has not healed in 2 weeks"),
      ]),
      itchRelief,
    ],
    erBranch: [worseningNow, fitToTravel, whenItHappened, patchSize, medicineAllergy],
    doctorBranch: [patchSize, medicineTried],
  },
};
