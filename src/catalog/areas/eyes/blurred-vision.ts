import { answer, anyOf, ask, needsDoctor, needsEr, notSure, redFlag, type SymptomEntry } from "../../authoring";
import { fitToTravel, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { AGE, whoAmong } from "../../blocks/who";
import {
  curtainOverSight,
  eyeHistory,
  eyePressureAttack,
  painWithWorseSight,
  sightNow,
  templeSigns,
  whichEye,
} from "./blocks";

export const blurredVision: SymptomEntry = {
  id: "blurred-vision",
  name: { ko: "흐리거나 겹쳐 보임", en: "Blurred or double vision" },
  synonyms: {
    ko: [
      "눈이 침침해요",
      "흐릿하게 보여요",
      "뿌옇게 보여요",
      "초점이 안 맞아요",
      "사물이 둘로 보여요",
      "복시",
      "시력이 떨어졌어요",
      "글씨가 번져 보여요",
      "선이 휘어 보여요",
    ],
    en: [
      "blurry vision",
      "fuzzy sight",
      "seeing double",
      "cannot focus my eyes",
      "cloudy vision",
      "hazy vision",
      "eyesight getting worse",
      "straight lines look wavy",
      "cataract",
    ],
  },
  departments: ["ophthalmology", "neurology"],
  pharmacySuitable: false,
  firstAidId: "vision-change",
  relatedIds: ["vision-loss", "flashes-floaters", "headache"],
  seekCareIf: [
    {
      ko: "갑자기 안 보이거나 둘로 보이거나 마비가 와요 (119)",
      en: "Sight is suddenly lost or doubled, or there is weakness (119)",
    },
    {
      ko: "눈이 아프거나 번쩍임, 검은 점이 늘어요 (응급실)",
      en: "The eye hurts, or flashes or floaters increase (ER)",
    },
    { ko: "쉬어도 계속 흐려요", en: "It stays blurred after rest" },
  ],
  questionSet: {
    id: "blurred-vision",
    questions: [
      anyOf("danger", "흐리게 보이면서 이런 증상이 있나요?", "With the change in sight, are there any of these?", [
        sign.strokeSigns,
        sign.suddenSightLoss,
        curtainOverSight,
        eyePressureAttack,
        sign.thunderclapHeadache,
        sign.newConfusion,
      ]),
      whoAmong(AGE.child, AGE.adult, AGE.older),
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        redFlag(
          "pregnant",
          "임신 20주 이후이거나 출산 6주 이내인데 눈앞이 흐려요",
          "Blurred sight after 20 weeks of pregnancy or within 6 weeks of birth",
          "pregnancy-warning",
        ),
        redFlag(
          "poison",
          "공업용 알코올이나 상한 저장 식품을 먹은 뒤 흐리게 보여요",
          "Blurred sight after industrial alcohol or spoiled preserved food",
          "poisoning",
        ),
        needsEr(
          "sudden",
          "하루 이틀 사이에 한쪽 눈이 흐려졌거나 번쩍임, 검은 점이 쏟아져요",
          "One eye has blurred within a day or two, or with new flashes or a shower of floaters",
        ),
        painWithWorseSight,
        templeSigns,
        needsEr(
          "injury",
          "머리나 눈을 부딪친 뒤 흐리게 보여요",
          "Blurred sight after a blow to the head or eye",
          "head-injury",
        ),
        needsEr(
          "blood-pressure",
          "흐리게 보이고 혈압이 180/120 이상이에요",
          "Blurred sight with blood pressure of 180/120 or more",
          "high-blood-pressure",
        ),
      ]),
      anyOf("also", "이런 증상도 함께 있나요?", "Does it come with any of these?", [
        needsDoctor(
          "wavy",
          "곧은 선이 휘어 보이거나 가운데가 안 보여요",
          "Straight lines look wavy, or the centre is missing",
        ),
        needsDoctor("sugar", "당뇨가 있거나 갈증과 소변이 늘었어요", "Diabetes, or more thirst and urine than usual"),
        needsDoctor("medicine", "새 약을 쓴 뒤 흐리게 보여요", "Blurred sight since starting a new medicine"),
        needsDoctor("headaches", "두통이 자꾸 함께 와요", "Headaches keep coming with it"),
      ]),
      ask(
        "clears",
        "눈을 쉬거나 깜빡이거나 안경을 쓰면 어떤가요?",
        "How is it after rest, blinking or putting on glasses?",
        [
          needsDoctor("stays", "쉬거나 안경을 써도 계속 흐려요", "Sight stays blurred despite rest or glasses"),
          answer("clears", "다시 또렷해져요", "It is sharp again"),
          notSure(needsDoctor("unsure", "시력 검사가 필요해요", "The sight needs testing")),
        ],
      ),
    ],
    erBranch: [worseningNow, sightNow, fitToTravel, whichEye, eyeHistory],
  },
};
