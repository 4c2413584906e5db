import { anyOf, needsDoctor, needsEr, redFlag, type SymptomEntry } from "../../authoring";
import { fitToTravel, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { fewerMovements, ketoacidosisSigns, vomitLook } from "../belly/blocks";
import { lastUrine } from "../whole-body/blocks";
import { weeksPregnant, whoCanBePregnant } from "./blocks";

export const pregnancyVomiting: SymptomEntry = {
  id: "pregnancy-vomiting",
  name: { ko: "입덧", en: "Sickness in pregnancy" },
  synonyms: {
    ko: [
      "입덧이 심해요",
      "임신 중 구토",
      "토덧",
      "임신했는데 울렁거려요",
      "임신 오조",
      "먹덧",
      "냄새만 맡아도 입덧",
      "임신하고 아무것도 못 먹어요",
    ],
    en: [
      "morning sickness",
      "pregnant and vomiting",
      "pregnancy nausea",
      "hyperemesis",
      "pregnant and cannot keep food down",
      "queasy in the first trimester",
      "pregnant and being sick",
      "smells make me retch in pregnancy",
    ],
  },
  departments: ["obstetricsGynaecology"],
  pharmacySuitable: false,
  firstAidId: "pregnancy-nausea",
  relatedIds: ["nausea-vomiting", "dehydration", "pregnancy-bleeding-or-pain"],
  seekCareIf: [
    { ko: "배가 아프거나 피가 나거나 쓰러질 것 같아요 (119)", en: "There is belly pain, bleeding or faintness (119)" },
    {
      ko: "하루 종일 물도 못 넘기거나 소변이 거의 없어요 (응급실)",
      en: "No fluid stays down all day, or there is hardly any urine (ER)",
    },
    { ko: "체중이 줄어요", en: "Weight is dropping" },
  ],
  sensitive: true,
  questionSet: {
    id: "pregnancy-vomiting",
    questions: [
      anyOf("danger", "입덧과 함께 이런 증상이 있나요?", "With the sickness, are there any of these?", [
        sign.shockSigns,
        sign.newConfusion,
        sign.vomitedBlood,
        ketoacidosisSigns,
        redFlag(
          "pain-or-bleeding",
          "임신 중에 배가 날카롭게 아프거나 하혈해요",
          "Sharp belly pain or vaginal bleeding in pregnancy",
          "pregnancy-warning",
        ),
        redFlag(
          "pre-eclampsia",
          "임신 20주가 넘었고 심한 두통, 시야 이상, 갈비뼈 아래 통증이 있어요",
          "Over 20 weeks pregnant, with a bad headache, changed vision or pain under the ribs",
          "pregnancy-warning",
        ),
        fewerMovements,
      ]),
      whoCanBePregnant,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        needsEr(
          "no-fluids",
          "24시간 동안 물 한 모금도 못 넘겼어요",
          "Not even sips have stayed down for 24 hours",
          "waiting-for-help",
        ),
        needsEr(
          "dried-out",
          "8시간 넘게 소변이 없거나 일어서면 쓰러질 것 같아요",
          "No urine for over 8 hours, or faint on standing",
          "dehydration",
        ),
        needsEr(
          "fever",
          "임신 중에 열이 나면서 옆구리나 배가 아파요",
          "Fever with flank or belly pain in pregnancy",
          "pregnancy-warning",
        ),
      ]),
      anyOf("pattern", "입덧이 이런 양상인가요?", "Does the sickness follow any of these patterns?", [
        needsDoctor("frequent", "하루에 4번 이상 토해요", "Vomiting 4 or more times a day"),
        needsDoctor(
          "weight",
          "임신 전보다 체중이 2 kg 넘게 줄었어요",
          "Over 2 kg (4 lb) lost since before the pregnancy",
        ),
        needsDoctor("urine", "소변이 진하고 적거나 소변 볼 때 아파요", "Urine is dark and scant, or hurts to pass"),
        needsDoctor("late-onset", "임신 16주가 지나 구토가 새로 시작됐어요", "Vomiting first began after 16 weeks"),
        needsDoctor("infection", "열이나 설사가 함께 있어요", "There is also fever or diarrhoea"),
        needsDoctor(
          "disabling",
          "입덧 때문에 일상생활을 못 하거나 먹어야 할 약을 토해요",
          "The sickness stops daily life, or needed medicine will not stay down",
        ),
      ]),
    ],
    erBranch: [worseningNow, vomitLook, lastUrine, fitToTravel, weeksPregnant],
  },
};
