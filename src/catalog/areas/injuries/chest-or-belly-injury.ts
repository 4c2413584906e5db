import { anyOf, needsDoctor, needsEr, redFlag, type SymptomEntry } from "../../authoring";
import { bloodThinners, fitToTravel, lastMeal, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { bloodInUrine, highEnergyImpact, injuredBaby, whenItHappened } from "./blocks";

export const chestOrBellyInjury: SymptomEntry = {
  id: "chest-or-belly-injury",
  name: { ko: "가슴·배 다침", en: "Chest or belly injury" },
  synonyms: {
    ko: [
      "갈비뼈를 다쳤어요",
      "가슴을 부딪쳤어요",
      "배를 맞았어요",
      "갈비뼈에 금이 간 것 같아요",
      "옆구리를 부딪쳤어요",
      "명치를 맞았어요",
      "핸들에 배를 찧었어요",
      "늑골 골절",
    ],
    en: [
      "bruised ribs",
      "broken rib",
      "hit in the chest",
      "punched in the stomach",
      "kicked in the belly",
      "handlebar injury",
      "blow to the side",
      "winded by a blow",
    ],
  },
  departments: ["surgery", "orthopaedics", "emergency"],
  pharmacySuitable: false,
  firstAidId: "chest-or-belly-injury",
  relatedIds: ["traffic-accident", "fall", "bruise"],
  seekCareIf: [
    {
      ko: "숨이 차거나 창백하고 어지럽거나 피를 토해요 (119)",
      en: "There is breathlessness, paleness and faintness, or blood is brought up (119)",
    },
    {
      ko: "배가 점점 아프거나 소변에 피가 섞여요 (응급실)",
      en: "Belly pain grows, or blood appears in the urine (ER)",
    },
  ],
  questionSet: {
    id: "chest-or-belly-injury",
    questions: [
      anyOf("danger", "가슴이나 배를 다친 뒤 이런 상태인가요?", "Since the injury, is any of these true?", [
        sign.unresponsive,
        sign.shockSigns,
        redFlag("breathless", "다친 뒤 가만히 있어도 숨이 차요", "Short of breath at rest since the injury"),
        redFlag(
          "pierced",
          "가슴이나 배를 찔렸거나 무거운 것에 깔렸어요",
          "The chest or belly was pierced, or crushed under something heavy",
        ),
        redFlag(
          "blood",
          "다친 뒤 피를 토하거나 기침에 피가 나와요",
          "Vomiting or coughing blood since the injury",
          "internal-bleeding",
        ),
        sign.suddenSevereBellyPain,
        highEnergyImpact,
      ]),
      who,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        redFlag("pregnant", "임신 중에 배를 부딪쳤어요", "A blow to the belly in pregnancy", "pregnancy-warning"),
        redFlag(
          "shoulder-tip",
          "배를 다친 뒤 어깨 끝이 아프거나 배가 불러 와요",
          "After a blow to the belly, a shoulder tip hurts or the belly is swelling",
          "chest-or-belly-injury",
        ),
        redFlag(
          "heart",
          "가슴 한가운데가 짓눌리듯 아프거나 맥박이 불규칙해요",
          "Crushing pain in the middle of the chest, or an irregular heartbeat",
          "waiting-for-help",
        ),
        needsEr(
          "belly-pain",
          "배가 1시간 넘게 아프거나, 토하거나, 배에 멍이 들었어요",
          "Belly pain for over an hour, vomiting, or a bruise across the belly",
        ),
        bloodInUrine,
        needsEr(
          "higher-risk",
          "65세 이상이거나 피를 묽게 하는 약을 먹는데 세게 부딪쳤어요",
          "A hard blow at 65 or over, or while on a blood thinner",
        ),
        needsEr(
          "shallow-breaths",
          "아파서 숨을 깊이 쉬거나 기침을 전혀 할 수 없어요",
          "Pain makes a deep breath or cough impossible",
        ),
      ]),
      injuredBaby,
      anyOf("pattern", "다친 곳이 이런 상태인가요?", "Are any of these true of the sore place?", [
        needsDoctor("rib-spot", "갈비뼈 한 곳을 누르면 날카롭게 아파요", "One spot on a rib is sharply tender"),
        needsDoctor(
          "fever",
          "다친 뒤 열이나 누런 가래가 생겼어요",
          "Fever or yellow phlegm has started since the injury",
        ),
        needsDoctor("lasting", "3일이 지나도 통증이 줄지 않아요", "The pain has not eased in 3 days"),
      ]),
    ],
    erBranch: [worseningNow, fitToTravel, whenItHappened, bloodThinners, lastMeal],
  },
};
