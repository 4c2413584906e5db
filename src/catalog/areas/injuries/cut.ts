import { anyOf, needsDoctor, needsEr, type SymptomEntry } from "../../authoring";
import { bloodThinners, fitToTravel, medicineAllergy, tetanusShot, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { lockjaw } from "../back-limbs/blocks";
import {
  gapingWound,
  impaled,
  nerveOrTendon,
  selfInflicted,
  severedPart,
  slowHealingWound,
  stabWound,
  tetanusCover,
  whenItHappened,
} from "./blocks";

export const cut: SymptomEntry = {
  id: "cut",
  name: { ko: "베인·찢어진 상처", en: "Cut" },
  synonyms: {
    ko: [
      "칼에 베였어요",
      "손을 베었어요",
      "살이 찢어졌어요",
      "유리에 베였어요",
      "상처가 벌어졌어요",
      "꿰매야 하나요",
      "열상",
      "종이에 베였어요",
      "이마가 찢어졌어요",
    ],
    en: [
      "cut my finger",
      "knife cut",
      "gash",
      "laceration",
      "sliced my hand",
      "need stitches",
      "cut on glass",
      "paper cut",
      "split my chin open",
    ],
  },
  departments: ["surgery", "plasticSurgery", "orthopaedics"],
  pharmacySuitable: true,
  firstAidId: "cut-or-scrape",
  relatedIds: ["heavy-bleeding", "scrape", "wound-infection"],
  seekCareIf: [
    {
      ko: "10분 동안 눌러도 피가 멈추지 않아요 (119)",
      en: "Bleeding will not stop after 10 minutes of pressure (119)",
    },
    { ko: "상처가 벌어지거나 감각이 둔해져요 (응급실)", en: "The cut opens up, or feeling is lost (ER)" },
    { ko: "붉게 붓거나 고름, 열이 나요", en: "Redness, swelling, pus or fever appears" },
  ],
  questionSet: {
    id: "cut",
    questions: [
      anyOf("danger", "상처가 이런 상태인가요?", "Are any of these true right now?", [
        sign.unstoppableBleeding,
        sign.shockSigns,
        stabWound,
        impaled,
        severedPart,
        lockjaw,
        sign.sepsisSigns,
      ]),
      who,
      selfInflicted,
      anyOf("urgent", "베인 곳이 이런 모습인가요?", "Does the cut look like any of these?", [
        gapingWound,
        nerveOrTendon,
        needsEr(
          "delicate-place",
          "눈꺼풀, 입술 경계, 성기가 찢어졌어요",
          "The cut goes through an eyelid, the edge of a lip or the genitals",
        ),
        needsEr(
          "contaminated",
          "유리나 이물질이 안에 남았거나, 이빨에 찍힌 상처예요",
          "Glass or debris is still inside, or a tooth made the cut",
        ),
        needsDoctor(
          "infected",
          "상처 둘레가 점점 붉게 붓거나 고름이 나요",
          "The cut is growing red and swollen, or has pus",
          "skin-infection",
        ),
        slowHealingWound,
      ]),
      tetanusCover,
    ],
    erBranch: [worseningNow, fitToTravel, whenItHappened, bloodThinners, tetanusShot],
    doctorBranch: [whenItHappened, medicineAllergy],
  },
};
