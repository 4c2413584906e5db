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
import { fitToTravel, tetanusShot, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { canSwallow, mouthWillNotOpen, recentDentalWork, spreadingFaceSwelling, swollenMouthFloor } from "./blocks";

const side = ask("side", "턱 어느 쪽이 아픈가요?", "Which side of the jaw hurts?", [
  answer("one", "한쪽", "One side"),
  answer("both", "양쪽", "Both sides"),
]);

export const jawPain: SymptomEntry = {
  id: "jaw-pain",
  name: { ko: "턱 통증", en: "Jaw pain or stiffness" },
  synonyms: {
    ko: [
      "턱이 아파요",
      "턱관절 장애",
      "입이 안 벌어져요",
      "턱에서 딱딱 소리가 나요",
      "턱이 빠졌어요",
      "턱이 뻐근해요",
      "턱이 굳었어요",
      "입이 안 다물어져요",
      "이갈이",
    ],
    en: [
      "jaw hurts",
      "TMJ",
      "lockjaw",
      "cannot open my mouth",
      "clicking jaw",
      "dislocated jaw",
      "stiff jaw",
      "jaw ache when chewing",
      "teeth grinding",
    ],
  },
  departments: ["dentistry", "ent"],
  pharmacySuitable: true,
  firstAidId: "jaw-pain",
  relatedIds: ["toothache", "chest-pain", "ear-pain"],
  seekCareIf: [
    {
      ko: "가슴이 답답하거나 식은땀이 나거나 숨이 차요 (119)",
      en: "There is chest tightness, a cold sweat or breathlessness (119)",
    },
    { ko: "입이 안 벌어지거나 안 다물어져요 (응급실)", en: "The mouth will not open or close (ER)" },
    { ko: "붓거나 열이 나거나 2주 넘게 아파요", en: "There is swelling or fever, or it lasts over 2 weeks" },
  ],
  questionSet: {
    id: "jaw-pain",
    questions: [
      anyOf("danger", "턱 증상과 함께 이런 증상이 있나요?", "With the jaw trouble, are there any of these?", [
        sign.heartAttackSigns,
        redFlag(
          "heart-in-jaw",
          "턱을 움직이는 것과 상관없는 통증이 갑자기 생겨 15분 넘게 가거나 식은땀, 메스꺼움, 숨참이 있어요",
          "Sudden jaw pain unrelated to moving the jaw, for over 15 minutes or with sweat, nausea or breathlessness",
          "heart-attack",
        ),
        redFlag(
          "lockjaw",
          "턱이 굳어 안 벌어지고 목, 등, 온몸의 근육이 뻣뻣하거나 경련해요",
          "A locked jaw with stiffness or spasms of the neck, back or whole body",
          "waiting-for-help",
        ),
        sign.strokeSigns,
        swollenMouthFloor,
        sign.droolingMuffledVoice,
      ]),
      who,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        needsEr(
          "on-exertion",
          "걷거나 계단을 오르면 턱이 아프고 쉬면 나아져요",
          "Jaw pain that comes with walking or stairs and eases with rest",
          "heart-attack",
        ),
        needsEr(
          "after-wound",
          "최근 3주 안에 상처가 난 뒤 턱이 점점 굳어요",
          "The jaw is stiffening within 3 weeks of a cut or puncture",
          "waiting-for-help",
        ),
        needsEr(
          "dislocated",
          "입이 안 다물어지거나, 다친 뒤 이가 안 맞물려요",
          "The mouth will not close, or the teeth do not meet after a blow",
          "waiting-for-help",
        ),
        needsEr(
          "temple",
          "50세 이상이고, 씹으면 턱이 아프면서 관자놀이 통증이나 시력 변화가 새로 생겼어요",
          "Aged 50 or over, with jaw pain on chewing and new temple pain or a change in sight",
          "waiting-for-help",
        ),
        spreadingFaceSwelling,
        mouthWillNotOpen,
      ]),
      anyOf("pattern", "턱이 어떻게 아픈가요?", "What is the jaw pain like?", [
        needsDoctor("catches", "턱이 걸려서 입이 끝까지 안 벌어져요", "The jaw catches and will not open fully"),
        needsDoctor(
          "swelling",
          "귀밑이나 턱 밑이 붓거나 열이 나요",
          "Swelling below the ear or jaw, or fever",
          "before-your-visit",
        ),
        needsDoctor("tooth", "이나 잇몸 한 곳이 함께 아파요", "One tooth or part of the gum hurts too", "toothache"),
        needsDoctor(
          "shocks",
          "얼굴에 전기가 오듯 찌릿한 통증이 와요",
          "Stabs of face pain like electric shocks",
          "before-your-visit",
        ),
        needsDoctor(
          "lasting",
          "턱이 2주 넘게 아프거나 아파서 먹을 수 없어요",
          "Jaw pain for over 2 weeks, or it prevents eating",
        ),
      ]),
      onlyFor(
        ["child", "adult", "older"],
        ask("chewing", "씹을 때나 자고 일어났을 때 턱이 뻐근한가요?", "Does the jaw ache on chewing or on waking?", [
          yes(
            weighs(10, "chewing", "씹을 때나 자고 일어났을 때 턱이 뻐근해요", "The jaw aches on chewing or on waking"),
          ),
          no,
        ]),
      ),
    ],
    erBranch: [worseningNow, fitToTravel, side, canSwallow, tetanusShot],
    doctorBranch: [side, recentDentalWork],
  },
};
