import { anyOf, ask, needsDoctor, needsEr, notSure, redFlag, type SymptomEntry } from "../../authoring";
import { fitToTravel, lastMeal, worseningNow } from "../../blocks/followUps";
import { who } from "../../blocks/who";
import { bellyWhere, stomachIrritants } from "./blocks";

export const vomitingBlood: SymptomEntry = {
  id: "vomiting-blood",
  name: { ko: "피를 토함", en: "Vomiting blood" },
  synonyms: {
    ko: [
      "피를 토했어요",
      "토혈",
      "토에 피가 섞였어요",
      "커피색 구토",
      "검붉은 것을 토했어요",
      "핏덩이를 토했어요",
      "위출혈",
      "토하다 피가 나왔어요",
    ],
    en: [
      "throwing up blood",
      "blood in vomit",
      "coffee-ground vomit",
      "haematemesis",
      "hematemesis",
      "puking blood",
      "blood in my sick",
      "stomach bleeding",
    ],
  },
  departments: ["emergency", "internalMedicine"],
  pharmacySuitable: false,
  firstAidId: "internal-bleeding",
  relatedIds: ["blood-in-stool", "coughing-blood", "nosebleed"],
  seekCareIf: [
    {
      ko: "피를 또 토하거나 어지럽고 식은땀이 나요 (119)",
      en: "Blood comes up again, or there is faintness and a cold sweat (119)",
    },
    { ko: "검은 변을 보거나 배나 가슴이 아파요", en: "The stool turns black, or the belly or chest hurts" },
  ],
  questionSet: {
    id: "vomiting-blood",
    questions: [
      anyOf("danger", "피를 토한 상황이 이런가요?", "Do any of these describe the bleeding?", [
        redFlag(
          "faint",
          "피를 토하고 어지럽거나 식은땀이 나거나 정신이 흐려요",
          "Faint, clammy or confused after vomiting blood",
        ),
        redFlag(
          "more-than-streaks",
          "실처럼 묻은 정도보다 많은 피나 커피 찌꺼기 같은 것을 토했어요",
          "Vomited more than streaks of blood, or what looks like coffee grounds",
        ),
        redFlag("black-stool", "피를 토하고 검은 변도 봤어요", "Black stool as well as blood in the vomit"),
        redFlag("pain", "피를 토하고 가슴이나 배가 몹시 아파요", "Strong chest or belly pain after vomiting blood"),
        redFlag(
          "higher-risk",
          "간 질환이 있거나 피를 묽게 하는 약을 먹는데 피를 토했어요",
          "Blood in the vomit with liver disease or a blood thinner",
        ),
      ]),
      who,
      ask("source", "피가 어떻게 나왔나요?", "How did the blood appear?", [
        needsEr(
          "repeated",
          "토할 때 피가 두 번 이상 비쳤거나 까닭 없이 나왔어요",
          "Streaks of blood in vomit more than once, or with no clear cause",
        ),
        needsEr("baby", "돌 전 아기의 토에 피가 비쳤어요", "Streaks of blood in a baby's vomit", "very-ill-baby"),
        needsDoctor(
          "after-retching",
          "심한 구역질 끝에 한 번 실처럼 비쳤고 지금은 괜찮아요",
          "One streak of blood after hard retching, and well now",
          "vomiting",
        ),
        needsDoctor(
          "swallowed",
          "코피나 입안의 피를 삼킨 뒤에 토했어요",
          "Vomited after swallowing blood from the nose or mouth",
          "vomiting",
        ),
        notSure(
          needsEr("unclear", "토한 피의 양이나 원인을 알 수 없어요", "Blood in the vomit, of unknown amount or cause"),
        ),
      ]),
    ],
    erBranch: [worseningNow, fitToTravel, stomachIrritants, bellyWhere, lastMeal],
  },
};
