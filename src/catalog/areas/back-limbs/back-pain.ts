import { answer, anyOf, ask, needsDoctor, needsEr, onlyFor, opens, redFlag, type SymptomEntry } from "../../authoring";
import { bloodThinners, fitToTravel, medicineTried } from "../../blocks/followUps";
import { pregnancy } from "../../blocks/pregnancy";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { fewerMovements } from "../belly/blocks";
import { bandOnPainfulSide } from "../skin/blocks";
import { feverOnChemotherapy, worseningInfection } from "../whole-body/blocks";
import {
  boneWarning,
  bothLegsWeak,
  howItBegan,
  lostBladderControl,
  painRelief,
  saddleNumbness,
  tearingPain,
} from "./blocks";

const feverOrUrine = needsDoctor(
  "fever-or-urine",
  "열이 나거나, 소변 볼 때 아프거나 피가 섞여요",
  "Fever, or burning or blood when passing urine",
  "before-your-visit",
);

const infectionSigns = anyOf("infection-signs", "이런 증상도 있나요?", "Are there any of these as well?", [
  sign.sepsisSigns,
  sign.feverWithStiffNeck,
  feverOnChemotherapy,
  needsEr(
    "fever-and-nerve",
    "열이 나면서 다리가 저리거나 힘이 빠져요",
    "Fever with a numb or weak leg",
    "waiting-for-help",
  ),
]);

const where = ask("where", "어디가 가장 아픈가요?", "Where does the back hurt most?", [
  answer("upper", "등 위쪽", "The upper back"),
  answer("lower", "허리", "The lower back"),
  answer("side", "한쪽 옆구리", "One side, under the ribs"),
]);

export const backPain: SymptomEntry = {
  id: "back-pain",
  name: { ko: "허리·등 통증", en: "Back pain" },
  synonyms: {
    ko: [
      "허리가 아파요",
      "허리를 삐끗했어요",
      "등에 담 걸렸어요",
      "요통",
      "허리 디스크",
      "허리가 끊어질 것 같아요",
      "허리가 뻐근해요",
      "등이 결려요",
      "허리를 못 펴겠어요",
      "좌골신경통",
      "날개뼈 사이가 아파요",
      "꼬리뼈 통증",
    ],
    en: [
      "backache",
      "lower back pain",
      "threw my back out",
      "pulled my back",
      "slipped disc",
      "sciatica",
      "lumbago",
      "back spasm",
      "upper back pain",
      "pain between the shoulder blades",
      "hurt my back lifting",
    ],
  },
  departments: ["orthopaedics", "neurosurgery", "rehabilitation"],
  pharmacySuitable: true,
  firstAidId: "back-strain",
  relatedIds: ["flank-pain", "leg-pain", "neck-or-back-injury"],
  seekCareIf: [
    {
      ko: "대소변 조절이 안 되거나 항문 주변, 양다리 감각이 둔해져요 (119)",
      en: "Bladder or bowel control changes, or numbness starts around the anus or in both legs (119)",
    },
    { ko: "열이 나거나 한쪽 다리나 발에 힘이 빠져요", en: "A fever starts, or a leg or foot turns weak" },
    { ko: "점점 심해지거나 4주가 지나도 나아지지 않아요", en: "It keeps getting worse, or is no better in 4 weeks" },
  ],
  questionSet: {
    id: "back-pain",
    questions: [
      anyOf("danger", "허리나 등 통증과 함께 이런 증상이 있나요?", "With the back pain, are there any of these?", [
        sign.shockSigns,
        tearingPain,
        redFlag(
          "chest-signs",
          "가슴이 조이거나 숨이 차거나, 움직임과 상관없이 등 위쪽이 갑자기 아파요 (15분 넘게, 또는 식은땀과 함께)",
          "Chest tightness, breathlessness, or sudden upper-back pain unrelated to movement (over 15 minutes, or with a cold sweat)",
          "heart-attack",
        ),
        lostBladderControl,
        saddleNumbness,
        bothLegsWeak,
        redFlag(
          "major-injury",
          "빠른 속도의 교통사고나 추락 직후에 시작됐어요",
          "It began right after a high-speed crash or a fall from a height",
          "spine-injury",
        ),
      ]),
      who,
      pregnancy,
      onlyFor(
        ["earlyPregnancy", "latePregnancy", "maybePregnant"],
        anyOf(
          "pregnant-back",
          "임신 중에 위험한 신호예요. 해당하는 것이 있나요?",
          "These matter in pregnancy. Do any apply?",
          [
            redFlag(
              "bleeding",
              "질에서 피가 나거나 물 같은 것이 흘러요",
              "Bleeding or watery fluid from the vagina",
              "pregnancy-warning",
            ),
            redFlag(
              "tightenings",
              "배가 규칙적으로 뭉치거나 아랫배가 날카롭게 아파요",
              "Regular tightenings, or sharp pain low in the belly",
              "pregnancy-warning",
            ),
            fewerMovements,
          ],
        ),
      ),
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        redFlag(
          "aneurysm",
          "50세 이상이고, 까닭 없이 갑자기 극심하게 아프거나 배에 뛰는 덩어리가 있어요",
          "Aged 50 or over, with sudden unexplained agony or a pulsing lump in the belly",
          "waiting-for-help",
        ),
        needsEr(
          "spine-infection",
          "열이 나고, 척추 한 곳이 몹시 아프거나 최근 척추 주사나 수술을 받았어요",
          "Fever with one very tender spot on the spine, or after a spinal injection or surgery",
          "waiting-for-help",
        ),
        needsEr(
          "fever-at-risk",
          "열이 나고, 임신 중이거나 당뇨, 면역 저하, 주사 약물 사용이 있어요",
          "Fever in someone who is pregnant, has diabetes or weak immunity, or injects drugs",
          "waiting-for-help",
        ),
        needsEr(
          "colic",
          "옆구리에서 사타구니로 뻗치는 통증에 가만히 있을 수 없어요",
          "Pain shoots from the side to the groin, too bad to keep still",
          "waiting-for-help",
        ),
        needsEr(
          "vomiting",
          "배나 옆구리도 아프고 계속 토해요",
          "Belly or side pain too, with repeated vomiting",
          "waiting-for-help",
        ),
        needsEr(
          "cannot-walk",
          "한쪽 다리 힘이 하루가 다르게 빠지거나 전혀 걸을 수 없어요",
          "One leg is getting weaker by the day, or walking is impossible",
          "waiting-for-help",
        ),
        needsEr(
          "cancer",
          "암 치료 중인데 척추 통증이 새로 생겨 빠르게 심해져요",
          "New, fast-worsening spine pain while being treated for cancer",
          "waiting-for-help",
        ),
      ]),
      anyOf("pattern", "통증이 이런 양상인가요?", "Does the back pain follow any of these patterns?", [
        opens(feverOrUrine, infectionSigns),
        needsDoctor(
          "nerve",
          "한쪽 무릎 아래까지 저리고 아프거나 발에 힘이 조금 빠져요",
          "Pain or numbness runs below one knee, or that foot is a little weak",
        ),
        needsDoctor(
          "fragile-bones",
          "65세 이상, 골다공증, 스테로이드 복용 중 하나이고 갑자기 아파졌어요",
          "Sudden new pain at 65 or over, with osteoporosis or on steroids",
        ),
        boneWarning,
        bandOnPainfulSide,
        needsDoctor("lasting", "4주가 지나도 전혀 나아지지 않아요", "It is no better at all after 4 weeks"),
        needsDoctor(
          "no-relief",
          "진통제를 먹어도 잠을 못 자거나 일어나기 어려워요",
          "It prevents sleep or getting out of bed, even with a painkiller",
        ),
      ]),
      painRelief,
    ],
    erBranch: [worseningInfection, fitToTravel, where, howItBegan, bloodThinners],
    doctorBranch: [howItBegan, medicineTried],
  },
};
