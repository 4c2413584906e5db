import {
  answer,
  anyOf,
  ask,
  needsDoctor,
  needsEr,
  no,
  onlyFor,
  redFlag,
  weighs,
  yes,
  type SymptomEntry,
} from "../../authoring";
import { fitToTravel, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { feverOnChemotherapy, lastUrine, rigorsWhenFrail } from "../whole-body/blocks";
import {
  bleedingAndFaint,
  childBellySigns,
  childBloodyDiarrhea,
  driedOut,
  ketoacidosisSigns,
  lowerRightPain,
  othersIll,
  vomitLook,
} from "./blocks";

const howOften = ask(
  "how-often",
  "지난 24시간 동안 설사를 몇 번 했나요?",
  "How many loose stools in the last 24 hours?",
  [
    answer("very-many", "10번 이상", "10 or more"),
    answer("many", "6~9번", "6 to 9"),
    answer("few", "5번 이하", "5 or fewer"),
  ],
);

export const diarrhea: SymptomEntry = {
  id: "diarrhea",
  name: { ko: "설사", en: "Diarrhoea" },
  synonyms: {
    ko: [
      "설사해요",
      "물설사",
      "배탈",
      "장염",
      "식중독",
      "변이 묽어요",
      "화장실을 들락날락해요",
      "물갈이",
      "노로바이러스",
      "폭풍 설사",
      "상한 음식을 먹었어요",
    ],
    en: [
      "diarrhea",
      "loose stools",
      "watery stool",
      "the runs",
      "food poisoning",
      "stomach flu",
      "gastroenteritis",
      "tummy bug",
      "runny poo",
      "traveller's diarrhoea",
      "norovirus",
    ],
  },
  departments: ["internalMedicine", "familyMedicine", "paediatrics"],
  pharmacySuitable: true,
  firstAidId: "diarrhea",
  relatedIds: ["nausea-vomiting", "child-diarrhea", "dehydration"],
  seekCareIf: [
    { ko: "변에 피가 섞이거나 변이 검어요", en: "The stool is bloody or black" },
    { ko: "소변이 크게 줄거나 일어서면 어지러워요", en: "There is much less urine, or dizziness on standing" },
    { ko: "고열이 나거나 4일 넘게 나아지지 않아요", en: "There is a high fever, or no improvement after 4 days" },
  ],
  questionSet: {
    id: "diarrhea",
    questions: [
      anyOf("danger", "설사와 함께 이런 증상이 있나요?", "With the diarrhoea, are there any of these?", [
        sign.shockSigns,
        sign.newConfusion,
        sign.sepsisSigns,
        sign.suddenSevereBellyPain,
        bleedingAndFaint,
        ketoacidosisSigns,
        redFlag(
          "toxin",
          "복어, 조개, 야생 버섯 등을 먹은 뒤 입이 저리거나 힘이 빠지거나 둘로 보여요",
          "A numb mouth, weak muscles or double vision after food such as pufferfish, shellfish or wild mushrooms",
          "poisoning",
        ),
      ]),
      who,
      childBellySigns,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        sign.vomitedBlood,
        feverOnChemotherapy,
        childBloodyDiarrhea,
        needsEr(
          "pale-or-bruised",
          "설사 뒤에 몹시 창백해지거나, 멍이 들거나, 얼굴이 부어요",
          "Very pale, bruising or puffy in the face after diarrhoea",
          "waiting-for-help",
        ),
        driedOut,
        needsEr(
          "bleeding",
          "변이 짜장처럼 검거나, 피 섞인 설사와 함께 고열이나 강한 복통이 있어요",
          "Black, tarry stool, or bloody diarrhoea with a high fever or strong belly pain",
          "internal-bleeding",
        ),
        lowerRightPain,
      ]),
      anyOf("exposure", "열이 난다면, 이런 경우인가요?", "If there is a fever, does any of these describe it?", [
        needsEr(
          "tropics",
          "말라리아가 있는 지역에 다녀온 뒤 열이 나고 몸이 덜덜 떨려요",
          "Fever and shaking chills after travel to a place with malaria",
          "waiting-for-help",
        ),
        needsEr(
          "raw-seafood",
          "간 질환이 있는데 날해산물을 먹고 열이 나요",
          "Fever after raw seafood in someone with liver disease",
          "waiting-for-help",
        ),
        rigorsWhenFrail,
      ]),
      anyOf("pattern", "설사가 이런 양상인가요?", "Does the diarrhoea follow any of these patterns?", [
        needsDoctor("blood", "변에 피나 고름이 섞여요", "Blood or pus in the stool"),
        needsDoctor(
          "frequent",
          "하루 6번 이상 설사하면서 미열이라도 있거나 이틀째 이어져요",
          "6 or more loose stools a day, with even a low fever or for a second day",
        ),
        needsDoctor("fever", "38.5 °C 이상 열이 나요", "A fever of 38.5 °C (101.3 °F) or more"),
        needsDoctor(
          "less-urine",
          "소변이 평소의 절반도 안 되거나 마시는 대로 토해요",
          "Less than half the usual urine, or every drink comes back up",
          "dehydration",
        ),
        needsDoctor(
          "lasting",
          "4일 넘게(아기나 65세 이상은 이틀) 나아지지 않아요",
          "No better after 4 days (2 days in a baby, or at 65 or over)",
        ),
        needsDoctor(
          "antibiotics",
          "항생제를 먹거나 입원한 뒤에 시작됐어요",
          "It began after antibiotics or a hospital stay",
        ),
        needsDoctor(
          "higher-risk",
          "임신 중이거나 면역 저하, 콩팥병, 염증성 장 질환이 있어요",
          "Pregnancy, weak immunity, kidney disease or inflammatory bowel disease",
        ),
      ]),
      onlyFor(
        ["child", "adult", "older"],
        ask("watery", "오늘 물 같은 설사를 3번 이상 했나요?", "Three or more watery stools today?", [
          yes(weighs(10, "watery", "오늘 물 같은 설사를 3번 이상 했어요", "Three or more watery stools today")),
          no,
        ]),
      ),
    ],
    erBranch: [worseningNow, vomitLook, fitToTravel, howOften, lastUrine],
    doctorBranch: [howOften, othersIll],
  },
};
