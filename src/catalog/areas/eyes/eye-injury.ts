import { answer, anyOf, ask, needsDoctor, needsEr, notSure, redFlag, type SymptomEntry } from "../../authoring";
import { fitToTravel, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import {
  chemicalSplash,
  fastFragment,
  lightHurts,
  misshapenPupil,
  piercedEye,
  sightLostToInjury,
  sightNow,
  whichEye,
} from "./blocks";

export const eyeInjury: SymptomEntry = {
  id: "eye-injury",
  name: { ko: "눈 다침", en: "Eye injury" },
  synonyms: {
    ko: [
      "눈을 맞았어요",
      "눈을 찔렸어요",
      "눈에 멍이 들었어요",
      "눈을 부딪쳤어요",
      "공에 눈을 맞았어요",
      "손톱에 눈을 긁혔어요",
      "각막이 긁혔어요",
      "눈탱이가 밤탱이",
      "눈꺼풀이 찢어졌어요",
    ],
    en: [
      "black eye",
      "hit in the eye",
      "poked in the eye",
      "scratched eye",
      "punched in the eye",
      "ball hit my eye",
      "corneal abrasion",
      "cut eyelid",
      "eye trauma",
    ],
  },
  departments: ["ophthalmology", "emergency"],
  pharmacySuitable: false,
  firstAidId: "eye-injury",
  relatedIds: ["eye-foreign-body", "head-injury", "chemical-in-eye"],
  seekCareIf: [
    {
      ko: "잘 안 보이거나 둘로 보이거나 번쩍거려요 (응급실)",
      en: "Sight worsens or doubles, or there are flashes (ER)",
    },
    { ko: "토하거나 심하게 졸려요 (응급실)", en: "There is vomiting or drowsiness (ER)" },
    { ko: "통증이나 부기가 이틀 뒤에도 심해져요", en: "Pain or swelling is still growing after 2 days" },
  ],
  questionSet: {
    id: "eye-injury",
    questions: [
      anyOf("danger", "눈을 다친 뒤 이런 증상이 있나요?", "Since the injury, are there any of these?", [
        sign.unresponsive,
        piercedEye,
        misshapenPupil,
        sightLostToInjury,
        redFlag("bulging", "다친 눈이 앞으로 튀어나오고 몹시 아파요", "The injured eye is bulging and very painful"),
        chemicalSplash,
        sign.newConfusion,
      ]),
      who,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        needsEr(
          "sight",
          "다친 뒤 흐리거나 둘로 보이거나 번쩍거려요",
          "Blurred or double sight, or flashes, since the injury",
        ),
        needsEr(
          "blood-inside",
          "검은자 안에 피가 고여 보여요",
          "Blood is pooling in front of the coloured part of the eye",
        ),
        needsEr(
          "socket",
          "눈이 잘 안 움직이거나 뺨 감각이 둔해요",
          "The eye will not move fully, or the cheek is numb",
        ),
        needsEr("lid", "눈꺼풀이 찢어졌거나 눈에 화상을 입었어요", "The eyelid is cut through, or the eye is burnt"),
        fastFragment,
        needsEr(
          "head",
          "정신을 잃었거나 토했거나 양쪽 눈에 멍이 들었어요",
          "A blackout, vomiting or two black eyes",
          "head-injury",
        ),
        needsEr(
          "thinners",
          "피를 묽게 하는 약을 먹는데 눈 주위를 세게 맞았어요",
          "A hard blow near the eye while on a blood thinner",
          "head-injury",
        ),
      ]),
      anyOf("pattern", "다친 눈이 지금 어떤가요?", "How is the injured eye now?", [
        needsDoctor(
          "scratched",
          "눈이 계속 아프거나 까끌거리고 눈물이 나요",
          "The eye stays painful, or gritty and watering",
        ),
        lightHurts,
        needsDoctor("red", "다친 뒤 흰자에 피가 번졌어요", "Blood on the white of the eye since the injury"),
        needsDoctor("shut", "부어서 눈이 안 떠져요", "The eye is swollen shut"),
        needsDoctor("hard-blow", "공이나 주먹에 눈알을 바로 맞았어요", "A ball or a fist hit the eyeball itself"),
      ]),
    ],
    erBranch: [
      worseningNow,
      sightNow,
      fitToTravel,
      whichEye,
      ask("cause", "무엇에 다쳤나요?", "What caused it?", [
        answer("blunt", "주먹, 공, 넘어짐", "A fist, a ball or a fall"),
        answer("sharp", "손톱, 나뭇가지, 뾰족한 것", "A nail, a twig or something pointed"),
        answer("heat", "불이나 폭죽", "Fire or a firework"),
        notSure(),
      ]),
    ],
  },
};
