import {
  anyOf,
  ask,
  needsDoctor,
  needsEr,
  no,
  notSure,
  onlyFor,
  redFlag,
  yes,
  type SymptomEntry,
} from "../../authoring";
import { fitToTravel } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { began, feverOnChemotherapy, ketoacidosisSigns, lastUrine, temperature } from "../whole-body/blocks";
import {
  alertness,
  bloodyDiarrhea,
  driedOutChild,
  drinkingLess,
  forcefulVomiting,
  greenVomit,
  jellyStool,
  lowerRightBellyPain,
  painfulGroin,
  screamingSpells,
  swallowedBatteryOrMagnet,
  swallowedPoison,
  vomitingEverySip,
  whichChildOftenWell,
} from "./blocks";

export const childVomiting: SymptomEntry = {
  id: "child-vomiting",
  name: { ko: "아이 구토", en: "Vomiting in a child" },
  synonyms: {
    ko: [
      "아이가 토해요",
      "아기 구토",
      "애가 먹는 대로 토해요",
      "분수토",
      "아기가 게워요",
      "분유를 토해요",
      "아이가 체했어요",
      "소아 구토",
      "아이가 웩웩거려요",
    ],
    en: [
      "my child is vomiting",
      "baby throwing up",
      "toddler being sick",
      "kid keeps puking",
      "projectile vomiting",
      "baby spitting up",
      "baby reflux",
      "child cannot keep anything down",
      "bringing up milk",
    ],
  },
  departments: ["paediatrics", "familyMedicine"],
  pharmacySuitable: false,
  firstAidId: "child-vomiting-diarrhea",
  relatedIds: ["child-diarrhea", "child-abdominal-pain", "child-fever"],
  seekCareIf: [
    {
      ko: "초록색 물이나 피를 토하거나 축 늘어져요 (119)",
      en: "The vomit is green or bloody, or the child goes floppy (119)",
    },
    { ko: "8시간 넘게 소변이 없거나 배가 계속 아파요", en: "There is no urine for 8 hours, or constant belly pain" },
    { ko: "구토가 하루 넘게 이어져요", en: "Vomiting goes on for over a day" },
  ],
  questionSet: {
    id: "child-vomiting",
    questions: [
      anyOf("danger", "토하는 아이에게 이런 모습이 있나요?", "Does the vomiting child have any of these?", [
        sign.hadSeizure,
        sign.floppyChild,
        sign.paleOrBlueChild,
        greenVomit,
        sign.vomitedBlood,
        sign.feverWithStiffNeck,
        sign.nonFadingRash,
      ]),
      whichChildOftenWell,
      anyOf("cause", "구토가 이런 일 뒤에 시작됐나요?", "Did the vomiting follow any of these?", [
        redFlag(
          "allergen",
          "음식을 먹은 직후 토하면서 두드러기, 입술 부기, 쌕쌕거림이 생겼어요",
          "Vomiting soon after a food, with hives, swollen lips or wheezing",
          "anaphylaxis",
        ),
        swallowedPoison,
        swallowedBatteryOrMagnet,
        redFlag(
          "injury",
          "머리나 배를 세게 부딪친 뒤 토해요",
          "Vomiting after a hard blow to the head or belly",
          "waiting-for-help",
        ),
      ]),
      anyOf("alongside", "구토와 함께 이런 증상이 있나요?", "With the vomiting, are there any of these?", [
        screamingSpells,
        jellyStool,
        painfulGroin,
        ketoacidosisSigns,
        sign.suddenSevereBellyPain,
        sign.abnormalCryOrFontanelle,
        sign.childWorkingToBreathe,
      ]),
      anyOf("urgent", "지금 아이가 이런 상태인가요?", "Is the child like any of these now?", [
        feverOnChemotherapy,
        driedOutChild,
        vomitingEverySip,
        forcefulVomiting,
        lowerRightBellyPain,
        bloodyDiarrhea,
        needsEr(
          "headache",
          "심한 두통과 함께 계속 토해요",
          "Repeated vomiting with a bad headache",
          "waiting-for-help",
        ),
      ]),
      onlyFor(
        ["under3Months"],
        ask(
          "more-than-spit-up",
          "조금 게우는 정도를 넘어 두 번 이상 왈칵 토했나요?",
          "Has the baby really vomited twice or more, beyond spitting up a little milk?",
          [
            yes(
              needsEr(
                "young",
                "생후 3개월 미만 아기가 거듭 토해요",
                "Repeated vomiting in a baby under 3 months",
                "waiting-for-help",
              ),
            ),
            no,
            notSure(
              needsDoctor(
                "unclear",
                "생후 3개월 미만 아기가 게운 것인지 토한 것인지 확실하지 않아요",
                "A baby under 3 months may be vomiting, not just spitting up",
              ),
            ),
          ],
        ),
      ),
      anyOf("course", "구토가 이렇게 진행되고 있나요?", "Is the vomiting going any of these ways?", [
        needsDoctor(
          "lasting",
          "구토가 24시간 넘게 이어져요 (젖을 조금 게우는 것은 제외)",
          "Vomiting for over 24 hours (not just spitting up a little milk)",
        ),
        drinkingLess,
        needsDoctor(
          "fever",
          "토하면서 39 °C 이상 열이 나거나 열이 2일 넘게 가요",
          "Vomiting with a fever of 39 °C (102.2 °F) or more, or one lasting over 2 days",
        ),
        needsDoctor(
          "urine-or-ear",
          "토하면서 귀가 아프다고 하거나 소변 볼 때 아파해요",
          "Vomiting with earache, or pain on passing urine",
        ),
        needsDoctor(
          "recurring",
          "몇 주째 자주 토하거나 체중이 늘지 않아요",
          "Frequent vomiting for weeks, or no weight gain",
        ),
        needsDoctor(
          "illness",
          "당뇨 같은 지병이 있거나 꼭 먹어야 할 약을 토해요",
          "Has a long-term illness such as diabetes, or cannot keep down an essential medicine",
        ),
      ]),
    ],
    erBranch: [alertness, lastUrine, temperature, fitToTravel, began],
  },
};
