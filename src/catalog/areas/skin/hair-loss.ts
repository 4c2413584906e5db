import { anyOf, ask, needsDoctor, no, onlyFor, redFlag, weighs, yes, type SymptomEntry } from "../../authoring";
import { medicineTried } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { AGE, whoAmong } from "../../blocks/who";
import { feverOnChemotherapy } from "../whole-body/blocks";

const recentStrain = ask(
  "recent-strain",
  "2~4개월 전에 출산, 고열, 수술, 심한 다이어트가 있었나요?",
  "Any birth, high fever, surgery or crash diet 2 to 4 months ago?",
  [yes(), no],
);

export const hairLoss: SymptomEntry = {
  id: "hair-loss",
  name: { ko: "탈모", en: "Hair loss" },
  synonyms: {
    ko: [
      "머리카락이 빠져요",
      "원형 탈모",
      "머리숱이 줄었어요",
      "정수리가 휑해요",
      "머리에 땜빵",
      "머리카락이 한 움큼 빠져요",
      "산후 탈모",
      "이마가 넓어져요",
    ],
    en: [
      "hair falling out",
      "bald patch",
      "thinning hair",
      "alopecia",
      "receding hairline",
      "going bald",
      "shedding hair",
      "hair coming out in clumps",
    ],
  },
  departments: ["dermatology", "familyMedicine"],
  pharmacySuitable: true,
  firstAidId: "skin-care",
  relatedIds: ["itching", "fatigue"],
  seekCareIf: [
    {
      ko: "동전 모양으로 빠지거나 두피가 붉고 아파요",
      en: "Round bald patches appear, or the scalp turns red and sore",
    },
    {
      ko: "피로나 체중 변화가 함께 있거나 6개월 넘게 많이 빠져요",
      en: "Tiredness or weight change joins it, or heavy shedding lasts over 6 months",
    },
  ],
  questionSet: {
    id: "hair-loss",
    questions: [
      anyOf("danger", "머리카락이 빠지면서 이런 증상이 있나요?", "With the hair loss, are there any of these?", [
        sign.sepsisSigns,
        sign.swollenAirway,
        feverOnChemotherapy,
        redFlag(
          "poison-signs",
          "며칠 새 뭉텅이로 빠지면서 토하고 손발이 마비돼요",
          "It fell out in clumps within days, with vomiting and numb, weak limbs",
          "poisoning",
        ),
      ]),
      whoAmong(AGE.under3MonthsOftenWell, AGE.infant, AGE.child, AGE.adult, AGE.older),
      anyOf("pattern", "머리카락이 이렇게 빠지나요?", "Does the hair loss follow any of these patterns?", [
        needsDoctor(
          "patches",
          "동전 모양으로 빠지거나 눈썹도 빠져요",
          "There are round bald patches, or the eyebrows are going too",
        ),
        needsDoctor(
          "sore-scalp",
          "빠진 자리의 두피가 붉거나 아프거나 고름, 각질이 있어요",
          "The bare scalp is red, sore, scaly or oozing",
        ),
        needsDoctor(
          "other-signs",
          "피로, 체중 변화, 생리 변화, 관절통이 함께 있어요",
          "It comes with tiredness, joint pain, or a change in weight or periods",
        ),
        needsDoctor("medicine", "새 약을 먹은 뒤 빠지기 시작했어요", "The shedding began after a new medicine"),
        needsDoctor("pulling", "머리카락 뽑는 버릇을 멈출 수 없어요", "Unable to stop pulling the hair out"),
        needsDoctor("lasting", "6개월 넘게 한 움큼씩 빠져요", "It has come out in handfuls for over 6 months"),
      ]),
      onlyFor(
        ["adult", "older"],
        ask(
          "thinning",
          "이마나 정수리 숱이 몇 년에 걸쳐 줄고 있나요?",
          "Has the hairline or crown been thinning over years?",
          [
            yes(weighs(10, "gradual", "이마나 정수리 숱이 서서히 줄어요", "The hairline or crown is slowly thinning")),
            no,
          ],
        ),
      ),
    ],
    doctorBranch: [recentStrain, medicineTried],
  },
};
