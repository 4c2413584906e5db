import { answer, anyOf, ask, needsDoctor, needsEr, notSure, redFlag, type SymptomEntry } from "../../authoring";
import { fitToTravel, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { whenItHappened } from "../injuries/blocks";
import { containerAtHand, slowBreathing, takenOnPurpose, unevenHeart, vomitedSince } from "./blocks";

export const medicineOverdose: SymptomEntry = {
  id: "medicine-overdose",
  name: { ko: "약 과다 복용", en: "Too much medicine" },
  synonyms: {
    ko: [
      "약을 너무 많이 먹었어요",
      "수면제를 많이 먹었어요",
      "약을 두 번 먹었어요",
      "타이레놀 과다 복용",
      "약을 한꺼번에 먹었어요",
      "아이가 어른 약을 먹었어요",
      "약을 잘못 먹었어요",
      "해열제를 많이 먹였어요",
      "약물 중독",
    ],
    en: [
      "overdose",
      "took too many pills",
      "double dose",
      "too many sleeping pills",
      "paracetamol overdose",
      "too much Tylenol",
      "child swallowed pills",
      "took the wrong medicine",
      "drug overdose",
    ],
  },
  departments: ["emergency", "internalMedicine"],
  pharmacySuitable: false,
  firstAidId: "poisoning",
  relatedIds: ["poisoning", "medicine-side-effect", "self-harm-thoughts"],
  seekCareIf: [
    {
      ko: "졸리거나 숨이 느려지거나 맥박이 이상해요 (119)",
      en: "Drowsiness, slow breathing or an odd heartbeat starts (119)",
    },
    { ko: "토하거나 배가 아프거나 눈이 노래져요 (응급실)", en: "Vomiting, belly pain or yellow eyes appear (ER)" },
  ],
  sensitive: true,
  questionSet: {
    id: "medicine-overdose",
    questions: [
      anyOf("danger", "약을 먹은 뒤 해당하는 것이 있나요?", "Since the medicine was taken, do any of these apply?", [
        sign.unresponsive,
        takenOnPurpose,
        slowBreathing,
        sign.hadSeizure,
        redFlag(
          "drowsy",
          "약을 먹은 뒤 몹시 졸리거나 헷갈려 하거나 흥분해요",
          "Very drowsy, confused or agitated since taking it",
        ),
        unevenHeart,
        sign.shockSigns,
      ]),
      ask("amount", "얼마나 먹었나요?", "How much was taken?", [
        redFlag("large", "한 번 먹을 양의 두 배보다 많이 먹었어요", "More than twice the usual dose was taken at once"),
        redFlag("child-found", "아이가 혼자 약을 꺼내 먹었어요", "A child got hold of medicine and swallowed it"),
        needsDoctor(
          "repeated",
          "하루 넘게 약을 정해진 양보다 조금씩 더 먹었어요",
          "A little too much medicine, again and again for a day or more",
        ),
        answer(
          "one-slip",
          "실수로 한 번 더 먹었거나 다른 약을 한 번 먹었어요",
          "One extra dose, or one dose of the wrong medicine, by mistake",
        ),
        notSure(redFlag("unknown", "약을 얼마나 먹었는지 몰라요", "The amount of medicine taken is unknown")),
      ]),
      who,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        needsEr(
          "unwell",
          "약을 더 먹은 뒤 토하거나 배가 아프거나 어지럽거나 귀가 울려요",
          "Vomiting, belly pain, dizziness or ringing ears after the extra medicine",
        ),
        needsEr(
          "paracetamol",
          "아세트아미노펜(타이레놀, 종합 감기약)을 하루 최대량보다 많이 먹었어요",
          "More than the label's daily limit of paracetamol (Tylenol, cold remedies)",
        ),
        needsEr(
          "diabetes",
          "인슐린이나 당뇨약을 더 썼어요",
          "Extra insulin or diabetes medicine was taken",
          "low-blood-sugar",
        ),
        needsEr(
          "heart-or-sedative",
          "심장약, 마약성 진통제, 리튬, 항암제를 더 먹었어요",
          "Extra heart medicine, opioid painkiller, lithium or cancer medicine was taken",
        ),
        needsDoctor(
          "prescribed",
          "혈압약, 항응고제, 수면제, 뇌전증약, 정신과 약을 더 먹었어요",
          "Extra medicine for blood pressure, clots, sleep, epilepsy or mental health was taken",
        ),
        needsDoctor(
          "higher-risk",
          "어린이, 임신부, 간이나 콩팥 질환자가 약을 더 먹었어요",
          "The extra dose was in a child, in pregnancy, or with liver or kidney disease",
        ),
        needsDoctor(
          "not-own",
          "남의 약이나 무슨 약인지 모르는 약을 먹었어요",
          "It was someone else's medicine, or an unknown one",
        ),
      ]),
    ],
    erBranch: [worseningNow, vomitedSince, fitToTravel, whenItHappened, containerAtHand],
  },
};
