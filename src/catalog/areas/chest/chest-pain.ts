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
  yes,
  type SymptomEntry,
} from "../../authoring";
import { fitToTravel, worseningNow } from "../../blocks/followUps";
import { preEclampsiaSigns, pregnancy } from "../../blocks/pregnancy";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { bandOnPainfulSide } from "../skin/blocks";
import {
  breathlessAfterLyingUp,
  breathlessAtRest,
  breathlessWithSwollenLeg,
  chestPainAfterVomiting,
  heartHistory,
  lowOxygen,
  pulseNow,
  suddenOneSidedPain,
  tearingPain,
} from "./blocks";

const newPainAroundBirth = needsEr(
  "around-birth",
  "임신 중이거나 출산 뒤에 새로 생긴 가슴 통증이에요",
  "New chest pain in pregnancy or after birth",
  "waiting-for-help",
);

export const chestPain: SymptomEntry = {
  id: "chest-pain",
  name: { ko: "가슴 통증", en: "Chest pain" },
  synonyms: {
    ko: [
      "가슴이 아파요",
      "흉통",
      "가슴이 답답해요",
      "가슴이 조여요",
      "가슴을 쥐어짜는 것 같아요",
      "가슴이 뻐근해요",
      "가슴이 콕콕 찔러요",
      "심장이 아파요",
      "심근경색",
      "협심증",
      "심장마비",
      "가슴에 돌을 얹은 것 같아요",
    ],
    en: [
      "chest hurts",
      "tight chest",
      "chest pressure",
      "crushing chest",
      "heart attack",
      "angina",
      "heavy chest",
      "stabbing pain in the chest",
      "hurts to breathe in",
      "elephant on my chest",
      "sore ribs",
    ],
  },
  departments: ["internalMedicine", "emergency"],
  pharmacySuitable: false,
  firstAidId: "before-your-visit",
  relatedIds: ["shortness-of-breath", "palpitations", "heartburn"],
  seekCareIf: [
    {
      ko: "가슴이 짓눌리거나 통증이 팔, 턱, 등으로 퍼져요 (119)",
      en: "The chest feels crushed, or pain spreads to an arm, the jaw or the back (119)",
    },
    {
      ko: "식은땀이 나거나, 숨이 차거나, 쓰러질 것 같아요 (119)",
      en: "There is a cold sweat, breathlessness or faintness (119)",
    },
    {
      ko: "걸을 때 아프거나, 열이나 발진이 생기거나, 3일 넘게 가요",
      en: "It comes on with walking, brings fever or a rash, or lasts over 3 days",
    },
  ],
  questionSet: {
    id: "chest-pain",
    questions: [
      anyOf("danger", "가슴 통증이 이런가요?", "Do any of these describe the chest pain?", [
        sign.unresponsive,
        sign.heartAttackSigns,
        redFlag(
          "spreading",
          "가슴 통증이 팔, 어깨, 목, 턱으로 퍼져요 (12시간 이내)",
          "Chest pain spreading to an arm, shoulder, neck or jaw (now or in the last 12 hours)",
          "heart-attack",
        ),
        redFlag(
          "sweat-or-faint",
          "가슴이 아프면서 식은땀이 나거나, 메스껍거나, 기절했어요",
          "Chest pain with a cold sweat, nausea or fainting",
          "heart-attack",
        ),
        tearingPain,
        sign.fightingForBreath,
        sign.shockSigns,
      ]),
      who,
      pregnancy,
      preEclampsiaSigns,
      anyOf("heart-or-lung", "가슴 통증과 함께 이런 일이 있나요?", "With the chest pain, does any of these apply?", [
        redFlag(
          "unstable",
          "걸을 때 오던 가슴 통증(협심증)이 쉴 때도 오거나, 부쩍 잦아졌거나, 혀 밑 약이 안 들어요",
          "Chest pain on walking (angina) now comes at rest, much more often, or despite its spray or tablet",
          "heart-attack",
        ),
        suddenOneSidedPain,
        breathlessWithSwollenLeg,
        breathlessAfterLyingUp,
        redFlag(
          "racing",
          "가슴이 아프면서 심장이 매우 빠르거나 불규칙하게 계속 뛰어요",
          "Chest pain with a heartbeat that stays very fast or uneven",
          "heart-attack",
        ),
        redFlag(
          "stimulant",
          "각성제나 마약류를 쓴 뒤 가슴이 아파요",
          "Chest pain after cocaine or another stimulant",
          "heart-attack",
        ),
        chestPainAfterVomiting,
      ]),
      anyOf("urgent", "이런 경우에 해당하나요?", "Are any of these true?", [
        lowOxygen,
        breathlessAtRest,
        needsEr(
          "blood",
          "가슴이 아프고 기침에 피가 섞여 나와요",
          "Chest pain with blood in the cough",
          "waiting-for-help",
        ),
        needsEr(
          "leaning-forward",
          "날카로운 통증이 누우면 심해지고 앞으로 숙이면 덜해요",
          "Sharp pain that is worse lying down and eases on leaning forward",
          "waiting-for-help",
        ),
        needsEr(
          "injury",
          "교통사고나 추락으로 가슴을 세게 부딪쳤어요",
          "A hard blow to the chest in a crash or fall",
          "chest-or-belly-injury",
        ),
        needsEr(
          "heart-risk",
          "심장병이나 당뇨가 있거나 65세 이상인데, 3일 안에 쉬다가 까닭 없이 가슴이 아팠어요",
          "Unexplained chest pain at rest in the last 3 days, with heart disease, diabetes or age 65 or over",
          "heart-attack",
        ),
        needsEr(
          "clot-risk",
          "임신 중이거나 피임약, 암, 혈전 병력이 있는데 숨 쉴 때 가슴이 아파요",
          "Pain on breathing when pregnant, on the pill, or with cancer or a past clot",
          "waiting-for-help",
        ),
      ]),
      onlyFor(
        ["earlyPregnancy", "latePregnancy", "afterBirth"],
        ask(
          "around-birth",
          "늘 겪던 속쓰림이나 근육통과는 다른 통증인가요?",
          "Is this pain different from familiar heartburn or a sore muscle?",
          [yes(newPainAroundBirth), no, notSure(newPainAroundBirth)],
        ),
      ),
      anyOf("pattern", "통증이 이런 양상인가요?", "Does the pain follow any of these patterns?", [
        needsDoctor(
          "on-effort",
          "걷거나 계단을 오르면 가슴이 아프고 쉬면 몇 분 안에 나아요",
          "Chest pain on walking or stairs that goes within minutes of resting",
        ),
        needsDoctor("fever", "가슴이 아프면서 열과 기침이 있어요", "Chest pain with fever and a cough"),
        { ...bandOnPainfulSide, id: "rash" },
        needsDoctor(
          "swallowing",
          "삼킬 때 가슴이 아프거나 음식이 걸려요",
          "Swallowing hurts the chest, or food sticks",
        ),
        needsDoctor(
          "lasting",
          "가슴 통증이 3일 넘게 낫지 않거나 자꾸 되풀이돼요",
          "Chest pain that is no better after 3 days, or keeps coming back",
        ),
      ]),
      ask("kind", "통증에 가장 가까운 것은 무엇인가요?", "Which is closest to the pain?", [
        redFlag(
          "prolonged",
          "누르거나 움직이는 것과 상관없는 낯선 가슴 통증이 15분 넘게 이어졌어요 (12시간 이내)",
          "Over 15 minutes of unfamiliar chest pain that pressing or moving does not explain (now or in the last 12 hours)",
          "heart-attack",
        ),
        answer(
          "muscular",
          "운동이나 기침 뒤에 생겼고, 그 자리를 누르거나 몸을 틀 때만 아파요",
          "It followed exercise or coughing, and hurts only on pressing the spot or twisting",
        ),
        answer("fleeting", "몇 초 콕 찌르고 완전히 사라졌어요", "A jab of a few seconds that has fully gone"),
        answer(
          "reflux",
          "전에도 겪은 식후 속쓰림이고 지금은 가라앉았어요",
          "Familiar heartburn after a meal, now settled",
        ),
        needsDoctor("unexplained", "뚜렷한 까닭이 없는 가슴 통증이에요", "Chest pain with no clear cause"),
      ]),
    ],
    erBranch: [
      worseningNow,
      ask("building", "통증이 지금 점점 심해지고 있나요?", "Is the pain building right now?", [
        yes(
          redFlag(
            "building",
            "가슴 통증이 지금 점점 심해져요",
            "Chest pain that is building right now",
            "heart-attack",
          ),
        ),
        no,
        notSure(),
      ]),
      pulseNow,
      fitToTravel,
      heartHistory,
    ],
  },
};
