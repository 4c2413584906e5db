import { answer, anyOf, ask, needsDoctor, needsEr, no, redFlag, yes, type SymptomEntry } from "../../authoring";
import { fitToTravel, lastMeal } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { foodSticks } from "../belly/blocks";
import { unplannedWeightLoss } from "../whole-body/blocks";
import {
  airwayNow,
  cannotDrink,
  canSwallow,
  chokingNow,
  mouthWillNotOpen,
  neckLump,
  noisyBreathIn,
  oftenGoesDownWrong,
} from "./blocks";

export const troubleSwallowing: SymptomEntry = {
  id: "trouble-swallowing",
  name: { ko: "삼키기 어려움", en: "Trouble swallowing" },
  synonyms: {
    ko: [
      "음식이 안 넘어가요",
      "삼키기 힘들어요",
      "연하곤란",
      "사레가 자주 들려요",
      "목에 뭐가 걸린 느낌",
      "목 이물감",
      "음식이 가슴에 걸려요",
      "알약이 안 내려가요",
    ],
    en: [
      "dysphagia",
      "cannot swallow",
      "food gets stuck",
      "lump in my throat",
      "food goes down the wrong way",
      "coughing when drinking",
      "difficulty swallowing",
      "pill will not go down",
    ],
  },
  departments: ["ent", "internalMedicine", "neurology"],
  pharmacySuitable: false,
  firstAidId: "swallowing-trouble",
  relatedIds: ["sore-throat", "bone-in-throat", "choking"],
  seekCareIf: [
    { ko: "숨쉬기 힘들거나 침도 못 삼켜요 (119)", en: "Breathing is hard, or even saliva cannot be swallowed (119)" },
    { ko: "음식이 실제로 걸리거나 체중이 줄어요", en: "Food really sticks, or weight is dropping" },
  ],
  questionSet: {
    id: "trouble-swallowing",
    questions: [
      anyOf("danger", "삼키기 어려우면서 이런 증상이 있나요?", "With the trouble swallowing, are there any of these?", [
        chokingNow,
        sign.fightingForBreath,
        noisyBreathIn,
        sign.swollenAirway,
        sign.droolingMuffledVoice,
        sign.strokeSigns,
        redFlag(
          "caustic",
          "전지, 자석, 화학물질을 삼켰을 수 있어요",
          "May have swallowed a battery, magnets or a chemical",
          "poisoning",
        ),
      ]),
      who,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        redFlag(
          "weakness",
          "눈꺼풀이 처지거나 둘로 보이거나 팔다리 힘이 빠져요",
          "Drooping eyelids, double vision or weakening limbs",
          "waiting-for-help",
        ),
        redFlag(
          "spasms",
          "턱이 굳고 목이나 몸에 경련이 와요",
          "A stiff jaw with spasms of the neck or body",
          "waiting-for-help",
        ),
        needsEr(
          "stuck",
          "음식이 걸려 지금도 내려가지 않아요",
          "Food is stuck now and will not go down",
          "waiting-for-help",
        ),
        cannotDrink,
        mouthWillNotOpen,
      ]),
      anyOf("pattern", "삼킬 때 어떤가요?", "What happens on swallowing?", [
        foodSticks,
        { ...oftenGoesDownWrong, id: "coughing" },
        needsDoctor(
          "painful",
          "삼킬 때 가슴이 아프거나, 목이 아프면서 열이 나요",
          "Swallowing hurts in the chest, or hurts with a fever",
        ),
        unplannedWeightLoss,
        neckLump,
        needsDoctor("lasting", "목에 걸린 느낌이 2주 넘게 계속돼요", "A lump-in-the-throat feeling for over 2 weeks"),
        answer(
          "feeling-only",
          "걸린 느낌만 있고 음식은 잘 넘어가요",
          "Only a feeling of a lump, and food goes down well",
        ),
      ]),
    ],
    erBranch: [
      airwayNow,
      fitToTravel,
      canSwallow,
      ask("before", "전에도 음식이 걸린 적이 있나요?", "Has food got stuck before?", [yes(), no]),
      lastMeal,
    ],
  },
};
