import { answer, anyOf, ask, needsDoctor, onlyFor, redFlag, weighs, type SymptomEntry } from "../../authoring";
import { fitToTravel, medicineAllergy, medicineTried, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { driedOut } from "../belly/blocks";
import { feverOnChemotherapy, lastUrine } from "../whole-body/blocks";
import { fluidAfterHeadInjury, lastingFever, mucusLook, sinusSpreadToEye, worseAfterBetter } from "./blocks";

export const runnyStuffyNose: SymptomEntry = {
  id: "runny-stuffy-nose",
  name: { ko: "콧물·코막힘", en: "Runny or blocked nose" },
  synonyms: {
    ko: [
      "콧물이 나요",
      "코가 막혀요",
      "비염",
      "재채기가 계속 나요",
      "콧물이 줄줄 흘러요",
      "코감기",
      "코가 간질간질해요",
      "꽃가루 알레르기",
      "코가 맹맹해요",
      "코를 훌쩍거려요",
    ],
    en: [
      "stuffy nose",
      "nasal congestion",
      "sneezing",
      "hay fever",
      "allergic rhinitis",
      "sniffles",
      "bunged up",
      "itchy nose",
      "postnasal drip",
      "seasonal allergies",
    ],
  },
  departments: ["ent", "familyMedicine", "paediatrics"],
  pharmacySuitable: true,
  firstAidId: "cold",
  relatedIds: ["common-cold", "sinus-pain", "itchy-dry-eyes"],
  seekCareIf: [
    { ko: "숨쉬기 힘들거나 입술, 목이 부어요 (119)", en: "Breathing is hard, or the lips or throat swell (119)" },
    { ko: "고열이 나거나 눈 주위가 부어요", en: "There is a high fever, or swelling around an eye" },
    { ko: "누런 콧물과 얼굴 통증이 10일 넘게 가요", en: "Thick mucus and face pain last over 10 days" },
  ],
  questionSet: {
    id: "runny-stuffy-nose",
    questions: [
      anyOf("danger", "코 증상과 함께 이런 증상이 있나요?", "With the nose symptoms, are there any of these?", [
        sign.fightingForBreath,
        sign.swollenAirway,
        sign.feverWithStiffNeck,
        sign.newConfusion,
        fluidAfterHeadInjury,
        feverOnChemotherapy,
        sign.sepsisSigns,
      ]),
      who,
      onlyFor(
        ["infant", "child"],
        anyOf("child", "아이에게 이런 모습이 있나요?", "Does the child have any of these?", [
          sign.floppyChild,
          sign.childWorkingToBreathe,
          redFlag(
            "battery",
            "코에 단추형 전지나 자석을 넣었을 수 있어요",
            "A button battery or a magnet may be in the nose",
            "object-in-ear-or-nose",
          ),
        ]),
      ),
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [sinusSpreadToEye, driedOut]),
      anyOf("also", "이런 증상도 함께 있나요?", "Does it come with any of these?", [
        lastingFever,
        worseAfterBetter,
        needsDoctor(
          "sinuses",
          "누런 콧물이나 얼굴 통증이 10일 넘게 나아지지 않아요",
          "Thick, coloured mucus or face pain for over 10 days without improving",
        ),
        needsDoctor(
          "one-nostril",
          "한쪽 코에서만 악취가 나거나 피 섞인 콧물이 계속 나와요",
          "Foul or bloody discharge keeps coming from just one nostril",
        ),
        needsDoctor("ear-or-chest", "귀가 아프거나 숨 쉴 때 쌕쌕거려요", "Earache, or wheezing"),
        needsDoctor(
          "feeding",
          "아기가 평소의 절반도 못 먹어요",
          "A baby is taking under half the usual feeds",
          "baby-feeding",
        ),
        needsDoctor(
          "no-relief",
          "약을 2주 꾸준히 써도 코가 막혀 잠을 못 자요",
          "Too blocked to sleep despite 2 weeks of daily medicine",
        ),
      ]),
      onlyFor(
        ["child", "adult", "older"],
        ask("bother", "코가 얼마나 불편한가요?", "How is the nose affecting the day?", [
          weighs(10, "allergy", "재채기가 나고 코나 눈이 가려워요", "Sneezing with an itchy nose or eyes"),
          weighs(
            10,
            "blocked",
            "콧물이나 코막힘이 잠이나 일에 방해돼요",
            "The runny or blocked nose disturbs sleep or work",
          ),
          answer("mild", "조금 불편한 정도예요", "It is only a small nuisance"),
        ]),
      ),
    ],
    erBranch: [worseningNow, fitToTravel, mucusLook, lastUrine, medicineAllergy],
    doctorBranch: [mucusLook, medicineTried],
  },
};
