import { answer, anyOf, ask, needsDoctor, needsEr, notSure, type SymptomEntry } from "../../authoring";
import { fitToTravel, lastMeal } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { airwayNow, cannotDrink, canSwallow, chokingNow, noisyBreathIn } from "./blocks";

export const boneInThroat: SymptomEntry = {
  id: "bone-in-throat",
  name: { ko: "목에 가시 걸림", en: "Bone stuck in the throat" },
  synonyms: {
    ko: [
      "생선 가시가 걸렸어요",
      "목에 가시가 박혔어요",
      "가시를 삼켰어요",
      "닭뼈가 걸렸어요",
      "생선 먹고 목이 따끔해요",
      "목에 뼈가 걸렸어요",
      "갈치 가시",
      "편도에 가시",
    ],
    en: [
      "fish bone in my throat",
      "swallowed a fish bone",
      "chicken bone stuck",
      "fishbone",
      "sharp prick when swallowing",
      "throat scratched by a bone",
      "bone in my tonsil",
      "throat hurts after eating fish",
    ],
  },
  departments: ["ent", "emergency"],
  pharmacySuitable: false,
  firstAidId: "bone-in-throat",
  relatedIds: ["choking", "swallowed-object", "trouble-swallowing"],
  seekCareIf: [
    { ko: "숨쉬기 힘들거나 피를 토해요 (119)", en: "Breathing is hard, or blood is vomited (119)" },
    { ko: "가슴이 아프거나 열이 나거나 목이 부어요 (응급실)", en: "There is chest pain, fever or neck swelling (ER)" },
    { ko: "다음 날에도 같은 자리가 찔려요", en: "The same spot still pricks the next day" },
  ],
  questionSet: {
    id: "bone-in-throat",
    questions: [
      anyOf("danger", "가시가 걸린 뒤 이런 증상이 있나요?", "Since the bone, are there any of these?", [
        chokingNow,
        sign.fightingForBreath,
        noisyBreathIn,
        sign.droolingMuffledVoice,
        sign.vomitedBlood,
      ]),
      who,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        needsEr(
          "chest",
          "삼킬 때 목 아래쪽, 가슴, 등이 아파요",
          "Pain at the base of the neck, in the chest or in the back on swallowing",
        ),
        needsEr("infected", "가시가 걸린 뒤 열이 나거나 목이 부었어요", "Fever or neck swelling since the bone stuck"),
        needsEr(
          "large",
          "닭뼈, 조개껍데기, 굵은 가시가 걸려 있어요",
          "A chicken bone, a piece of shell or a thick bone is stuck",
        ),
        cannotDrink,
      ]),
      ask("feeling", "지금 침을 삼키면 어떤가요?", "How does swallowing feel now?", [
        needsDoctor(
          "pricks",
          "삼킬 때마다 같은 자리가 찔리거나 가시가 보여요",
          "The same spot pricks with each swallow, or the bone can be seen",
        ),
        needsDoctor("refuses", "아이가 먹지 않으려 해요", "The child refuses to eat"),
        answer("fading", "긁힌 느낌만 있고 나아지고 있어요", "Only a scratchy feeling that is fading"),
        notSure(needsDoctor("unsure", "가시가 남아 있는지 확인이 필요해요", "The bone may still be there")),
      ]),
    ],
    erBranch: [
      airwayNow,
      fitToTravel,
      canSwallow,
      ask("when", "언제 걸렸나요?", "When did it stick?", [
        answer("today", "24시간 이내", "In the last 24 hours"),
        answer("earlier", "하루보다 전", "More than a day ago"),
        notSure(),
      ]),
      lastMeal,
    ],
  },
};
