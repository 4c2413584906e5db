import { answer, anyOf, ask, needsDoctor, needsEr, no, onlyFor, weighs, yes, type SymptomEntry } from "../../authoring";
import { bloodThinners, fitToTravel } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { feverOnChemotherapy } from "../whole-body/blocks";
import { airwayNow, mouthWillNotOpen, recentDentalWork, spreadingFaceSwelling, swollenMouthFloor } from "./blocks";

const extent = ask("extent", "잇몸 어디가 그런가요?", "How much of the gum is affected?", [
  answer("one-spot", "한 군데", "One spot"),
  answer("widespread", "여러 군데나 전체", "Several places, or all of it"),
]);

export const gumProblem: SymptomEntry = {
  id: "gum-problem",
  name: { ko: "잇몸 부기·출혈", en: "Sore or bleeding gums" },
  synonyms: {
    ko: [
      "잇몸이 부었어요",
      "잇몸에서 피가 나요",
      "잇몸이 아파요",
      "치은염",
      "풍치",
      "치주염",
      "잇몸에 고름",
      "양치할 때 피가 나요",
      "발치 후 피가 안 멈춰요",
    ],
    en: [
      "swollen gums",
      "gums bleed when brushing",
      "gingivitis",
      "gum disease",
      "gum boil",
      "gum pain",
      "receding gums",
      "bleeding after a tooth extraction",
    ],
  },
  departments: ["dentistry"],
  pharmacySuitable: true,
  firstAidId: "toothache",
  relatedIds: ["toothache", "mouth-ulcer", "bruise"],
  seekCareIf: [
    { ko: "거즈를 물어도 피가 멈추지 않아요 (응급실)", en: "Bleeding goes on despite biting on gauze (ER)" },
    { ko: "얼굴이 붓거나 열이 나거나 몸에 멍이 늘어요", en: "The face swells, or there is fever or new bruising" },
    { ko: "2주 넘게 계속돼요", en: "It lasts over 2 weeks" },
  ],
  questionSet: {
    id: "gum-problem",
    questions: [
      anyOf("danger", "잇몸 증상과 함께 이런 증상이 있나요?", "With the gum trouble, are there any of these?", [
        swollenMouthFloor,
        sign.droolingMuffledVoice,
        sign.shockSigns,
        sign.sepsisSigns,
        sign.nonFadingRash,
        feverOnChemotherapy,
      ]),
      who,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        needsEr(
          "bleeding",
          "거즈를 30분 물고 있어도 피가 계속 흘러요",
          "Blood still flows after 30 minutes of biting on gauze",
          "waiting-for-help",
        ),
        needsEr(
          "bruising",
          "잇몸에서 저절로 피가 나고 몸에 까닭 없는 멍이 있어요",
          "Gums bleed by themselves, with unexplained bruises on the body",
          "waiting-for-help",
        ),
        spreadingFaceSwelling,
        mouthWillNotOpen,
      ]),
      anyOf("pattern", "잇몸 상태가 이런가요?", "Do any of these describe the gums?", [
        needsDoctor("pus", "잇몸에 고름이 잡히거나 열이 나요", "Pus in the gum, or fever"),
        needsDoctor("loose", "영구치가 흔들려요", "An adult tooth is loose"),
        needsDoctor("ulcerated", "잇몸이 헐고 아파서 씹기 어려워요", "The gums are too raw and painful to chew"),
        needsDoctor(
          "thinners",
          "피를 묽게 하는 약을 먹는데 잇몸 출혈이 잦아요",
          "Frequent gum bleeding on a blood thinner",
        ),
        needsDoctor(
          "lasting",
          "잇몸의 부기, 출혈, 혹이 2주 넘게 가요",
          "Gum swelling, bleeding or a lump for over 2 weeks",
        ),
      ]),
      onlyFor(
        ["child", "adult", "older"],
        ask("brushing", "양치할 때 잇몸이 아프거나 피가 비치나요?", "Do the gums hurt or bleed a little on brushing?", [
          yes(
            weighs(
              10,
              "brushing",
              "양치할 때 잇몸이 아프거나 피가 비쳐요",
              "The gums hurt or bleed a little on brushing",
            ),
          ),
          no,
        ]),
      ),
    ],
    erBranch: [airwayNow, fitToTravel, extent, recentDentalWork, bloodThinners],
    doctorBranch: [extent, recentDentalWork],
  },
};
