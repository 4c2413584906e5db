import {
  answer,
  anyOf,
  ask,
  needsDoctor,
  needsEr,
  no,
  notSure,
  onlyFor,
  redFlag,
  weighs,
  yes,
  type SymptomEntry,
} from "../../authoring";
import { bloodThinners, fitToTravel, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { feverOnChemotherapy, unplannedWeightLoss } from "../whole-body/blocks";
import { bleedingAndFaint, lastStool, tarryStool } from "./blocks";

const lump = ask("lump", "항문 밖으로 나온 덩어리가 있나요?", "Is there a lump outside the anus?", [
  answer("stays-out", "늘 나와 있어요", "Yes, all the time"),
  answer("goes-back", "나왔다가 들어가요", "Yes, but it goes back in"),
  no,
  notSure(),
]);

export const hemorrhoids: SymptomEntry = {
  id: "hemorrhoids",
  name: { ko: "치질·항문 통증", en: "Piles or anal pain" },
  synonyms: {
    ko: [
      "치질",
      "치핵",
      "치열",
      "항문이 아파요",
      "항문이 가려워요",
      "항문에 뭐가 튀어나왔어요",
      "똥꼬가 아파요",
      "항문이 찢어졌어요",
      "항문이 부었어요",
    ],
    en: [
      "hemorrhoids",
      "haemorrhoids",
      "piles",
      "anal fissure",
      "itchy bottom",
      "lump at the anus",
      "hurts to poo",
      "sore anus",
      "rectal pain",
    ],
  },
  departments: ["surgery", "familyMedicine"],
  pharmacySuitable: true,
  firstAidId: "hemorrhoids",
  relatedIds: ["blood-in-stool", "constipation", "boil-or-lump"],
  seekCareIf: [
    { ko: "피가 멈추지 않거나 어지러워요 (119)", en: "Bleeding will not stop, or there is faintness (119)" },
    { ko: "열이 나거나 항문 옆이 붓고 욱신거려요", en: "There is fever, or a throbbing swelling beside the anus" },
    { ko: "일주일 관리해도 낫지 않아요", en: "A week of care has not helped" },
  ],
  questionSet: {
    id: "hemorrhoids",
    questions: [
      anyOf("danger", "항문 증상과 함께 이런 증상이 있나요?", "With the anal trouble, are there any of these?", [
        bleedingAndFaint,
        sign.unstoppableBleeding,
        sign.sepsisSigns,
        redFlag(
          "spreading",
          "항문이나 사타구니 피부가 빠르게 붓고 검붉게 변해요",
          "Skin around the anus or groin is swelling fast and turning dark",
          "waiting-for-help",
        ),
      ]),
      who,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        feverOnChemotherapy,
        tarryStool,
        needsEr(
          "abscess",
          "항문 옆이 붓고 아프면서 38 °C 이상 열이 나요",
          "A painful swelling by the anus with a fever of 38 °C (100.4 °F) or more",
          "waiting-for-help",
        ),
        needsEr(
          "trapped",
          "튀어나온 덩어리가 들어가지 않고 참을 수 없이 아파요",
          "A lump will not go back in and is unbearably painful",
          "waiting-for-help",
        ),
        needsEr(
          "object",
          "항문에 물건이 들어갔거나 깊이 다쳤어요",
          "An object is stuck in the anus, or there is a deep injury",
          "waiting-for-help",
        ),
      ]),
      anyOf("other", "그 밖에 해당하는 것이 있나요?", "Does anything else here apply?", [
        needsDoctor(
          "pus",
          "항문에서 고름이 나오거나 욱신거림이 점점 심해져요",
          "Pus from the anus, or throbbing that keeps building",
        ),
        needsDoctor("hard-lump", "단단한 덩어리가 생겨 아파서 앉기 힘들어요", "A hard lump too painful to sit on"),
        needsDoctor(
          "bleeding",
          "피가 변 속에 섞이거나, 40세가 넘어 처음 피가 나요",
          "Blood mixed into the stool, or a first bleed after age 40",
        ),
        needsDoctor(
          "higher-risk",
          "피를 묽게 하는 약을 먹거나 면역 저하가 있어요",
          "Taking a blood thinner, or weak immunity",
        ),
        unplannedWeightLoss,
        needsDoctor("lasting", "일주일 치료해도 낫지 않아요", "No better after a week of treatment"),
      ]),
      onlyFor(
        ["child", "adult", "older"],
        ask(
          "sore",
          "항문이 가렵거나 따갑거나 휴지에 피가 조금 묻나요?",
          "Any itching, soreness or a smear of blood on the paper?",
          [
            yes(
              weighs(
                10,
                "sore",
                "항문이 가렵거나 따갑거나 휴지에 피가 조금 묻어요",
                "Itching, soreness or a smear of blood on the paper",
              ),
            ),
            no,
          ],
        ),
      ),
    ],
    erBranch: [worseningNow, fitToTravel, lump, bloodThinners, lastStool],
    doctorBranch: [lump, lastStool],
  },
};
