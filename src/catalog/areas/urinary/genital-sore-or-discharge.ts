import { answer, anyOf, ask, needsDoctor, needsEr, type SymptomEntry } from "../../authoring";
import { fitToTravel, medicineAllergy, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { bladderBlocked, suddenTesticlePain } from "../belly/blocks";
import { lastUrine } from "../whole-body/blocks";
import { hivExposure, sexualExposure, spreadingGroinInfection } from "./blocks";

export const genitalSoreOrDischarge: SymptomEntry = {
  id: "genital-sore-or-discharge",
  name: { ko: "생식기 상처·분비물", en: "Genital sore or discharge" },
  synonyms: {
    ko: [
      "성기에 물집이 났어요",
      "요도에서 고름이 나와요",
      "성병",
      "성기가 가려워요",
      "귀두가 빨갛게 부었어요",
      "곤지름",
      "생식기 헤르페스",
      "고추가 부었어요",
      "성기가 헐었어요",
      "발기가 안 풀려요",
    ],
    en: [
      "STD",
      "STI",
      "discharge from the penis",
      "genital warts",
      "genital herpes",
      "sore on the penis",
      "swollen foreskin",
      "itchy genitals",
      "chlamydia",
      "erection will not go down",
    ],
  },
  departments: ["urology", "obstetricsGynaecology", "dermatology"],
  pharmacySuitable: false,
  firstAidId: "genital-care",
  relatedIds: ["painful-urination", "vaginal-discharge", "testicle-pain"],
  seekCareIf: [
    {
      ko: "빠르게 붓고 검붉어지거나 고열이 나요 (119)",
      en: "It swells fast and darkens, or there is a high fever (119)",
    },
    { ko: "물집, 헌 곳, 고름이 생겨요", en: "A blister, a sore or pus appears" },
    { ko: "일주일이 지나도 낫지 않아요", en: "It is no better after a week" },
  ],
  sensitive: true,
  questionSet: {
    id: "genital-sore-or-discharge",
    questions: [
      anyOf("danger", "생식기 증상과 함께 이런 증상이 있나요?", "With the genital symptom, are there any of these?", [
        spreadingGroinInfection,
        sign.sepsisSigns,
        suddenTesticlePain,
        sign.unstoppableBleeding,
      ]),
      who,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        needsEr(
          "constricted",
          "젖혀진 포피가 돌아오지 않거나 성기가 무언가에 조여 부었어요",
          "The foreskin is stuck back, or something tight is making the penis swell",
          "waiting-for-help",
        ),
        needsEr(
          "erection",
          "발기가 3시간 넘게 풀리지 않아요",
          "An erection has lasted over 3 hours",
          "waiting-for-help",
        ),
        bladderBlocked,
        needsEr(
          "assault",
          "원치 않는 성적 접촉이 있었거나 의심돼요",
          "There was, or may have been, unwanted sexual contact",
          "after-assault",
        ),
        hivExposure,
        needsEr(
          "fever",
          "열이 나면서 아랫배가 아프거나 관절이 부었어요",
          "Fever with low belly pain or a swollen joint",
          "waiting-for-help",
        ),
      ]),
      anyOf("kind", "어떤 증상인가요?", "What is there?", [
        needsDoctor(
          "discharge",
          "생식기에서 고름이나 평소와 다른 분비물이 나와요",
          "Pus or an unusual discharge from the genitals",
        ),
        needsDoctor("sore", "생식기에 물집, 헌 곳, 사마귀, 혹이 있어요", "A genital blister, sore, wart or lump"),
        needsDoctor(
          "swollen",
          "생식기가 빨갛게 붓거나 소변 볼 때 아파요",
          "Red, swollen genitals, or pain on passing urine",
        ),
        sexualExposure,
        needsDoctor("lasting", "가려움이나 발진이 일주일 넘게 가요", "An itch or rash for over a week"),
        answer(
          "chafing",
          "면도, 비누, 마찰 뒤에 조금 가렵거나 쓰라려요",
          "Only a mild itch or chafing after shaving, soap or rubbing",
        ),
      ]),
    ],
    erBranch: [
      worseningNow,
      lastUrine,
      fitToTravel,
      ask("began", "언제 생긴 일인가요?", "When did it begin?", [
        answer("hours", "6시간 이내", "In the last 6 hours"),
        answer("days", "3일 이내", "In the last 3 days"),
        answer("earlier", "3일보다 전", "More than 3 days ago"),
      ]),
      medicineAllergy,
    ],
  },
};
