import { answer, anyOf, ask, needsDoctor, needsEr, onlyFor, redFlag, type SymptomEntry } from "../../authoring";
import { fitToTravel, worseningNow } from "../../blocks/followUps";
import { pregnancy } from "../../blocks/pregnancy";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { ectopicSigns } from "../belly/blocks";
import { afterNewMedicine, dailyMedicines, overactiveThyroidSigns } from "../whole-body/blocks";
import { breathlessWithSwollenLeg, cannotLieFlat, heartHistory, pulseNow, racingPulse } from "./blocks";

export const palpitations: SymptomEntry = {
  id: "palpitations",
  name: { ko: "가슴 두근거림", en: "Racing or uneven heartbeat" },
  synonyms: {
    ko: [
      "심장이 두근거려요",
      "심장이 빨리 뛰어요",
      "가슴이 벌렁거려요",
      "부정맥",
      "맥이 건너뛰어요",
      "심장이 쿵쾅거려요",
      "심계항진",
      "맥박이 불규칙해요",
      "가슴이 덜컹해요",
      "맥박이 느려요",
    ],
    en: [
      "palpitations",
      "heart racing",
      "heart pounding",
      "skipped beats",
      "irregular heartbeat",
      "fluttering in the chest",
      "fast pulse",
      "slow pulse",
      "arrhythmia",
      "atrial fibrillation",
      "AFib",
    ],
  },
  departments: ["internalMedicine", "familyMedicine"],
  pharmacySuitable: false,
  firstAidId: "palpitations",
  relatedIds: ["chest-pain", "anxiety", "dizziness"],
  seekCareIf: [
    {
      ko: "가슴이 아프거나, 숨이 차거나, 쓰러질 것 같아요 (119)",
      en: "There is chest pain, breathlessness or faintness (119)",
    },
    { ko: "쉬어도 맥박이 1분에 130번 넘게 계속 뛰어요", en: "The pulse stays over 130 a minute at rest" },
    { ko: "점점 잦아지거나 몇 분 넘게 이어져요", en: "It comes more often, or lasts more than a few minutes" },
  ],
  questionSet: {
    id: "palpitations",
    questions: [
      anyOf("danger", "두근거림과 함께 이런 증상이 있나요?", "With the heartbeat, are there any of these?", [
        sign.unresponsive,
        sign.heartAttackSigns,
        sign.fightingForBreath,
        sign.shockSigns,
        sign.strokeSigns,
        redFlag(
          "fainted",
          "두근거리다가 기절했거나 거의 기절할 뻔했어요",
          "Fainted or very nearly fainted during palpitations",
          "fainting",
        ),
        redFlag(
          "defibrillator",
          "몸속 제세동기가 작동했어요",
          "An implanted defibrillator has fired",
          "waiting-for-help",
        ),
      ]),
      who,
      pregnancy,
      ectopicSigns,
      onlyFor(
        ["latePregnancy", "afterBirth"],
        anyOf(
          "around-birth",
          "임신 중이나 출산 뒤에 위험한 신호예요. 해당하는 것이 있나요?",
          "These matter in pregnancy and after birth. Do any apply?",
          [
            cannotLieFlat,
            redFlag(
              "bleeding",
              "두근거리는데 임신 중에 하혈하거나 출산 뒤 출혈이 많아졌어요",
              "Palpitations with bleeding in pregnancy, or with heavier bleeding after birth",
              "pregnancy-warning",
            ),
            needsEr(
              "fever",
              "임신 중이거나 출산 뒤인데 열이 나고 심장이 빨리 뛰어요",
              "Fever and a racing heart, in pregnancy or after birth",
              "waiting-for-help",
            ),
          ],
        ),
      ),
      anyOf("urgent", "지금 이런 상태인가요?", "Is any of this true now?", [
        breathlessWithSwollenLeg,
        redFlag(
          "with-symptoms",
          "지금 두근거리면서 숨이 차거나 어지럽거나 가슴이 아파요",
          "Palpitations right now, with breathlessness, dizziness or chest pain",
          "waiting-for-help",
        ),
        racingPulse,
        needsEr(
          "still-going",
          "매우 빠르거나 제멋대로인 박동이 30분 넘게 멈추지 않아요",
          "A very fast or newly chaotic beat that has not stopped for 30 minutes",
          "waiting-for-help",
        ),
        needsEr(
          "slow",
          "맥박이 1분에 40번도 안 되거나, 느리면서 어지러워요",
          "A pulse under 40 a minute, or a slow pulse with dizziness",
          "waiting-for-help",
        ),
        needsEr(
          "drug",
          "각성제, 마약류, 다이어트약을 먹은 뒤 심장이 마구 뛰어요",
          "A racing heart after a stimulant drug or diet pill",
          "poisoning",
        ),
        needsEr(
          "thyroid-or-dialysis",
          "두근거리는데, 갑상선 항진증에 열이 나거나 투석을 걸렀어요",
          "Palpitations with an overactive thyroid and fever, or after missed dialysis",
          "waiting-for-help",
        ),
      ]),
      anyOf("risk", "이런 경우에 해당하나요?", "Do any of these apply?", [
        needsDoctor(
          "heart-disease",
          "심장병이 있거나 65세 이상인데 두근거림이 새로 생겼어요",
          "New palpitations with heart disease, or at 65 or over",
        ),
        needsDoctor("family", "젊은 나이에 갑자기 숨진 가족이 있어요", "A close relative died suddenly at a young age"),
        needsDoctor("on-effort", "운동 중에 갑자기 박동이 이상해져요", "The beat suddenly goes wrong during exercise"),
        needsDoctor(
          "pregnant-or-pale",
          "임신 중이나 출산 뒤에 두근거리거나, 창백하고 쉽게 지치면서 두근거려요",
          "Palpitations in pregnancy or after birth, or when pale and easily tired",
        ),
        overactiveThyroidSigns,
        afterNewMedicine,
      ]),
      ask("kind", "두근거림에 가장 가까운 것은 무엇인가요?", "Which is closest to the feeling?", [
        needsDoctor(
          "episodes",
          "까닭 없이 몇 분 이상 빠르거나 불규칙하게 뛰어요",
          "Fast or uneven for minutes or longer, for no clear reason",
        ),
        needsDoctor(
          "frequent",
          "거의 매일 빠르게 뛰거나, 1분에도 여러 번 건너뛰어요",
          "It races most days, or skips several times a minute",
        ),
        answer("skipped", "가끔 한두 번 건너뛰거나 덜컹하고 끝나요", "An occasional skip or thump, over in seconds"),
        answer(
          "triggered",
          "커피, 술, 긴장, 수면 부족 뒤에 잠깐 그랬고 가라앉았어요",
          "Brief, after coffee, alcohol, stress or poor sleep, and now settled",
        ),
      ]),
    ],
    erBranch: [worseningNow, pulseNow, fitToTravel, heartHistory, dailyMedicines],
  },
};
