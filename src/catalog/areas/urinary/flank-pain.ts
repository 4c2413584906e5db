import { answer, anyOf, ask, needsDoctor, needsEr, opens, redFlag, type SymptomEntry } from "../../authoring";
import { fitToTravel } from "../../blocks/followUps";
import { pregnancyFromTeens } from "../../blocks/pregnancy";
import * as sign from "../../blocks/signs";
import { AGE, whoAmong } from "../../blocks/who";
import {
  ectopicSigns,
  latePregnancyBellySigns,
  lowerRightPain,
  steadyUpperPain,
  suddenTesticlePain,
  tearingPain,
} from "../belly/blocks";
import { feverOnChemotherapy, lastUrine, worseningInfection } from "../whole-body/blocks";
import { feverAtHigherRisk, illWithKidneySigns, pastUrinaryTrouble, stoneLikePain, urineLook } from "./blocks";

export const flankPain: SymptomEntry = {
  id: "flank-pain",
  name: { ko: "옆구리 통증", en: "Flank or kidney pain" },
  synonyms: {
    ko: [
      "옆구리가 아파요",
      "요로결석",
      "신장 결석",
      "콩팥이 아파요",
      "옆구리가 끊어질 것 같아요",
      "신우신염",
      "옆구리가 결려요",
      "옆구리에서 사타구니로 뻗치는 통증",
      "옆구리가 콕콕 쑤셔요",
    ],
    en: [
      "pain in my side",
      "kidney pain",
      "kidney stone",
      "renal colic",
      "loin pain",
      "kidney infection",
      "side pain spreading to the groin",
      "pain under the back ribs",
      "stitch in my side",
    ],
  },
  departments: ["urology", "internalMedicine"],
  pharmacySuitable: false,
  firstAidId: "urinary-trouble",
  relatedIds: ["blood-in-urine", "back-pain", "abdominal-pain"],
  seekCareIf: [
    { ko: "가만히 있을 수 없게 아프거나 토해요", en: "The pain makes keeping still impossible, or there is vomiting" },
    { ko: "열이 나거나 소변에 피가 섞여요", en: "There is fever, or blood in the urine" },
    { ko: "물집이 돋거나 3일 넘게 아파요", en: "Blisters appear, or it lasts over 3 days" },
  ],
  questionSet: {
    id: "flank-pain",
    questions: [
      anyOf("danger", "옆구리 통증과 함께 이런 증상이 있나요?", "With the flank pain, are there any of these?", [
        sign.shockSigns,
        tearingPain,
        sign.sepsisSigns,
        sign.heartAttackSigns,
        redFlag(
          "breathless",
          "숨 쉴 때 찌르듯 아프면서 숨이 차거나 피 섞인 기침을 해요",
          "Stabbing pain on breathing, with breathlessness or coughing blood",
          "breathing-trouble",
        ),
        redFlag(
          "sudden-over-60",
          "60세 이상인데 처음 겪는 극심한 옆구리 통증이 갑자기 왔어요",
          "A first, sudden, agonising flank pain at 60 or over",
          "waiting-for-help",
        ),
        suddenTesticlePain,
      ]),
      whoAmong(AGE.child, AGE.adult, AGE.older),
      pregnancyFromTeens,
      ectopicSigns,
      latePregnancyBellySigns,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        stoneLikePain,
        needsEr(
          "waves",
          "통증이 파도처럼 밀려와 사타구니로 뻗치면서 토하거나 혈뇨가 나와요",
          "Waves of pain down to the groin, with vomiting or blood in the urine",
          "waiting-for-help",
        ),
        illWithKidneySigns,
        feverAtHigherRisk,
        needsEr(
          "injury",
          "옆구리를 세게 부딪친 뒤 점점 아프거나 혈뇨가 나와요",
          "Growing pain or bloody urine after a hard blow to the flank",
          "chest-or-belly-injury",
        ),
        lowerRightPain,
        steadyUpperPain,
      ]),
      anyOf("also", "이런 증상도 함께 있나요?", "Does it come with any of these?", [
        opens(
          needsDoctor("fever", "옆구리가 아프면서 열이 나요", "Flank pain with fever"),
          anyOf("immunity", "이런 경우이기도 한가요?", "Does this apply as well?", [feverOnChemotherapy]),
        ),
        needsDoctor("urine", "소변 볼 때 아프거나 소변이 잦거나 붉어요", "Painful, frequent or red urine"),
        needsDoctor(
          "blisters",
          "아픈 쪽 피부가 화끈거리거나 띠 모양 물집이 났어요",
          "Burning skin or a band of blisters on that side",
          "blister",
        ),
        needsDoctor(
          "higher-risk",
          "임신 중이거나 콩팥병이 있거나 피를 묽게 하는 약을 먹어요",
          "Pregnancy, kidney disease or a blood thinner",
        ),
      ]),
      ask("movement", "언제 아픈가요?", "When does it hurt?", [
        needsDoctor("at-rest", "가만히 있어도 옆구리가 계속 아파요", "The flank keeps hurting even at rest"),
        needsDoctor(
          "comes-and-goes",
          "자세와 상관없이 옆구리가 아팠다 말았다 해요",
          "Flank pain that comes and goes, whatever the position",
        ),
        needsDoctor(
          "lasting",
          "옆구리가 3일 넘게 아프고 나아지지 않아요",
          "Flank pain for over 3 days, and not improving",
        ),
        answer("on-moving", "몸을 틀거나 운동할 때만 아파요", "Only on twisting or during exercise"),
      ]),
    ],
    erBranch: [worseningInfection, lastUrine, fitToTravel, urineLook, pastUrinaryTrouble],
  },
};
