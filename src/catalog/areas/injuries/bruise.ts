import { anyOf, needsDoctor, needsEr, redFlag, type SymptomEntry } from "../../authoring";
import { bloodThinners, fitToTravel, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { outOfShape, painRelief, tightMuscle } from "../back-limbs/blocks";
import { patchSize, whenItAppeared } from "../skin/blocks";
import { dazedAfterInjury, headBlowOnThinners, injuredBaby } from "./blocks";

export const bruise: SymptomEntry = {
  id: "bruise",
  name: { ko: "멍·타박상", en: "Bruise" },
  synonyms: {
    ko: [
      "멍이 들었어요",
      "타박상",
      "피멍",
      "시퍼렇게 멍들었어요",
      "멍이 잘 들어요",
      "부딪혀서 부었어요",
      "이유 없이 멍이 생겨요",
      "혈종",
      "멍이 안 빠져요",
    ],
    en: [
      "bruising",
      "black and blue",
      "contusion",
      "bruise easily",
      "unexplained bruises",
      "haematoma",
      "banged my shin",
      "dead leg",
      "purple mark after a knock",
    ],
  },
  departments: ["orthopaedics", "internalMedicine"],
  pharmacySuitable: true,
  firstAidId: "bruise",
  relatedIds: ["suspected-fracture", "fall", "head-injury"],
  seekCareIf: [
    {
      ko: "부기가 단단해지고 통증이 참을 수 없어요 (119)",
      en: "The swelling turns hard and the pain unbearable (119)",
    },
    {
      ko: "까닭 없는 멍이 늘거나 3주가 지나도 그대로예요",
      en: "Bruises appear for no reason, or it has not faded in 3 weeks",
    },
  ],
  questionSet: {
    id: "bruise",
    questions: [
      anyOf("danger", "멍과 함께 이런 증상이 있나요?", "With the bruise, are there any of these?", [
        sign.shockSigns,
        sign.fightingForBreath,
        dazedAfterInjury,
        tightMuscle,
        redFlag(
          "fever-and-spots",
          "열이 나면서 멍 같은 보라색 반점이 번져요",
          "Fever with spreading, bruise-like purple spots",
          "waiting-for-help",
        ),
        redFlag(
          "skull-signs",
          "머리를 다친 뒤 귀 뒤나 양쪽 눈 둘레에 멍이 생겼어요",
          "Bruising behind an ear or around both eyes after a head injury",
          "head-injury",
        ),
      ]),
      who,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        needsEr(
          "belly",
          "배나 옆구리를 세게 부딪친 뒤 속이 계속 아파요",
          "Lasting pain deep in the belly or side after a hard blow",
          "chest-or-belly-injury",
        ),
        needsEr(
          "bleeding-elsewhere",
          "까닭 없는 멍과 함께 붉은 점이 퍼지거나 코피, 잇몸 피가 안 멎어요",
          "Unexplained bruises with pinpoint red spots, or a nose or gums that keep bleeding",
          "waiting-for-help",
        ),
        needsEr(
          "growing",
          "멍든 곳이 눈에 띄게 계속 부풀어 올라요",
          "The bruise is visibly swelling bigger and bigger",
        ),
        headBlowOnThinners,
        outOfShape,
      ]),
      injuredBaby,
      anyOf("pattern", "멍이 이런 양상인가요?", "Does the bruising follow any of these patterns?", [
        needsDoctor("self-harm", "스스로를 다치게 해서 생긴 멍이에요", "The bruise was self-inflicted"),
        needsDoctor(
          "unexplained",
          "부딪친 적 없는 멍이 여러 군데 생겨요",
          "Several bruises have appeared with no knock",
          "before-your-visit",
        ),
        needsDoctor(
          "thinners",
          "피를 묽게 하는 약을 먹는데 멍이 크거나 늘었어요",
          "Large or more frequent bruises on a blood thinner",
        ),
        needsDoctor("limited", "멍든 쪽 팔다리를 제대로 쓸 수 없어요", "The bruised limb cannot be used normally"),
        needsDoctor(
          "assault",
          "누군가에게 맞아서 생긴 멍이에요",
          "Someone caused the bruise on purpose",
          "after-assault",
        ),
        needsDoctor("lasting", "3주가 지나도 멍이 옅어지지 않아요", "The bruise has not faded in 3 weeks"),
      ]),
      painRelief,
    ],
    erBranch: [worseningNow, fitToTravel, whenItAppeared, patchSize, bloodThinners],
    doctorBranch: [whenItAppeared, patchSize],
  },
};
