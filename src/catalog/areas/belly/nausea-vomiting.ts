import {
  answer,
  anyOf,
  ask,
  needsDoctor,
  needsEr,
  no,
  onlyFor,
  redFlag,
  weighs,
  yes,
  type SymptomEntry,
} from "../../authoring";
import { fitToTravel, worseningNow } from "../../blocks/followUps";
import { pregnancyFromTeens } from "../../blocks/pregnancy";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { painfulRedEye } from "../eyes/blocks";
import { feverOnChemotherapy, lastUrine, rigorsWhenFrail } from "../whole-body/blocks";
import {
  bellyWhere,
  blockedBowel,
  childBellySigns,
  driedOut,
  ectopicSigns,
  hiddenHeartAttack,
  ketoacidosisSigns,
  latePregnancyBellySigns,
  lowerRightPain,
  othersIll,
  steadyUpperPain,
  suddenTesticlePain,
  tarryStool,
} from "./blocks";

const howOften = ask("how-often", "지난 24시간 동안 몇 번 토했나요?", "How many vomits in the last 24 hours?", [
  answer("many", "6번 이상", "6 or more"),
  answer("several", "3~5번", "3 to 5"),
  answer("few", "2번 이하", "2 or fewer"),
]);

const earlyPregnancySigns = {
  ...ectopicSigns,
  answers: [
    redFlag(
      "bleeding-or-headache",
      "임신 중이거나 임신일 수 있는데, 하혈하거나 두통이 심해요",
      "Vaginal bleeding or a bad headache, when pregnant or possibly pregnant",
      "pregnancy-warning",
    ),
    ...ectopicSigns.answers.filter(({ id }) => id !== "pain-and-bleeding"),
  ],
};

export const nauseaVomiting: SymptomEntry = {
  id: "nausea-vomiting",
  name: { ko: "메스꺼움·구토", en: "Nausea or vomiting" },
  synonyms: {
    ko: [
      "토했어요",
      "토할 것 같아요",
      "속이 울렁거려요",
      "속이 메스꺼워요",
      "구역질",
      "헛구역질",
      "속이 미식거려요",
      "먹으면 다 토해요",
      "속이 니글거려요",
      "오바이트",
      "계속 게워요",
    ],
    en: [
      "throwing up",
      "being sick",
      "feel sick",
      "nauseous",
      "queasy",
      "puking",
      "retching",
      "cannot keep anything down",
      "vomiting bug",
      "dry heaving",
    ],
  },
  departments: ["internalMedicine", "familyMedicine", "paediatrics"],
  pharmacySuitable: true,
  firstAidId: "vomiting",
  relatedIds: ["diarrhea", "child-vomiting", "pregnancy-vomiting"],
  seekCareIf: [
    { ko: "피를 토하거나 정신이 흐려져요 (119)", en: "There is blood in the vomit, or confusion (119)" },
    { ko: "물도 못 넘기거나 소변이 거의 안 나와요", en: "Even water will not stay down, or there is hardly any urine" },
    { ko: "이틀 넘게(아이는 하루) 계속 토해요", en: "Vomiting lasts over 2 days (1 day in a child)" },
  ],
  questionSet: {
    id: "nausea-vomiting",
    questions: [
      anyOf(
        "danger",
        "메스꺼움이나 구토와 함께 이런 증상이 있나요?",
        "With the nausea or vomiting, are there any of these?",
        [
          sign.shockSigns,
          sign.heartAttackSigns,
          sign.vomitedBlood,
          sign.newConfusion,
          sign.suddenSevereBellyPain,
          sign.thunderclapHeadache,
          sign.feverWithStiffNeck,
        ],
      ),
      who,
      childBellySigns,
      pregnancyFromTeens,
      earlyPregnancySigns,
      latePregnancyBellySigns,
      onlyFor(
        ["older"],
        anyOf(
          "older",
          "65세 이상은 큰 병이 메스꺼움으로만 나타나기도 해요. 해당하는 것이 있나요?",
          "At 65 or over, serious illness can show as nausea. Do any apply?",
          [hiddenHeartAttack, sign.sepsisSigns, tarryStool, rigorsWhenFrail],
        ),
      ),
      anyOf("cause", "이런 상황에서 시작됐나요?", "Did it begin in any of these ways?", [
        redFlag(
          "allergen",
          "음식, 약, 벌 쏘임 직후에 토하면서 두드러기가 나거나 숨이 차요",
          "Vomiting with hives or breathlessness, soon after a food, medicine or sting",
          "anaphylaxis",
        ),
        ketoacidosisSigns,
        redFlag(
          "poison",
          "약을 너무 많이 먹었거나 독성 물질, 야생 버섯, 가스에 노출됐어요",
          "After an overdose, a poison, wild mushrooms or fumes",
          "poisoning",
        ),
        redFlag(
          "balance",
          "갑자기 걸을 수 없게 어지럽거나, 말이 어눌하거나, 둘로 보여요",
          "Suddenly too unsteady to walk, slurring words or seeing double",
          "stroke",
        ),
        suddenTesticlePain,
        feverOnChemotherapy,
        needsEr("head-injury", "머리를 부딪친 뒤에 토해요", "Vomiting after a blow to the head", "head-injury"),
      ]),
      anyOf("also", "이런 증상도 함께 있나요?", "Does it come with any of these?", [
        driedOut,
        needsEr(
          "no-fluids",
          "24시간(아이는 8시간) 동안 물 한 모금도 못 넘겼어요",
          "Not even sips have stayed down for 24 hours (8 in a child)",
          "waiting-for-help",
        ),
        lowerRightPain,
        steadyUpperPain,
        blockedBowel,
        needsEr(
          "flank",
          "토하면서 옆구리가 몹시 아프거나 눈이 노래요",
          "Vomiting with strong pain in the flank, or with yellow eyes",
          "waiting-for-help",
        ),
        painfulRedEye,
      ]),
      onlyFor(
        ["under3Months", "infant"],
        ask("projectile", "아기가 먹을 때마다 분수처럼 토하나요?", "Does the baby vomit with force after every feed?", [
          yes(
            needsEr(
              "projectile",
              "아기가 먹을 때마다 분수처럼 토해요",
              "The baby vomits with force after every feed",
              "waiting-for-help",
            ),
          ),
          no,
        ]),
      ),
      anyOf("other", "그 밖에 해당하는 것이 있나요?", "Does anything else here apply?", [
        needsDoctor(
          "lasting",
          "이틀 넘게(아이는 하루) 토하거나 일주일 넘게 메스꺼워요",
          "Vomiting for over 2 days (1 day in a child), or nausea for over a week",
        ),
        needsDoctor("less-urine", "소변이 평소의 절반도 안 돼요", "Less than half the usual urine", "dehydration"),
        needsDoctor(
          "fever",
          "39 °C 이상 열이 나거나, 열이 나면서 목이 아프거나 소변 볼 때 아파요",
          "A fever of 39 °C (102.2 °F) or more, or fever with a sore throat or painful urination",
        ),
        needsDoctor(
          "diarrhea",
          "열이 나면서 하루 6번 이상 설사하거나, 변에 피가 섞여요",
          "Fever with 6 or more loose stools a day, or blood in the stool",
        ),
        needsDoctor(
          "medicines",
          "새 약을 먹고 시작됐거나, 매일 먹어야 하는 약을 토해요",
          "It began with a new medicine, or vital daily medicine will not stay down",
        ),
        needsDoctor(
          "higher-risk",
          "당뇨, 콩팥병, 면역 저하가 있거나 65세 이상인데 여러 번 토했어요",
          "Vomited several times, with diabetes, kidney disease, weak immunity or age 65 or over",
        ),
        needsDoctor(
          "pregnant",
          "임신 중이거나 임신일 수 있는데 하루 3번 이상 토해요",
          "Vomiting 3 or more times a day, when pregnant or possibly pregnant",
          "pregnancy-nausea",
        ),
      ]),
      onlyFor(
        ["adult", "older"],
        ask("missing-meals", "속이 울렁거려 끼니를 거르고 있나요?", "Is the nausea causing missed meals?", [
          yes(weighs(10, "missing-meals", "속이 울렁거려 끼니를 거르고 있어요", "The nausea is causing missed meals")),
          no,
        ]),
      ),
    ],
    erBranch: [worseningNow, fitToTravel, howOften, bellyWhere, lastUrine],
    doctorBranch: [howOften, othersIll],
  },
};
