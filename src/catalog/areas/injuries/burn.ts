import { anyOf, needsDoctor, needsEr, onlyFor, redFlag, weighs, type SymptomEntry } from "../../authoring";
import { fitToTravel, medicineAllergy, tetanusShot, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { slowToHeal } from "../skin/blocks";
import { selfInflicted, whenItHappened } from "./blocks";

export const burn: SymptomEntry = {
  id: "burn",
  name: { ko: "화상", en: "Burn or scald" },
  synonyms: {
    ko: [
      "데었어요",
      "뜨거운 물에 데었어요",
      "기름이 튀었어요",
      "불에 데었어요",
      "고데기에 데었어요",
      "국물을 쏟았어요",
      "화상 물집",
      "증기에 데었어요",
      "저온 화상",
      "약품 화상",
    ],
    en: [
      "scald",
      "burnt my hand",
      "burned by boiling water",
      "hot oil splash",
      "touched a hot pan",
      "steam burn",
      "chemical burn",
      "blistered burn",
      "spilled hot coffee",
    ],
  },
  departments: ["surgery", "plasticSurgery", "dermatology"],
  pharmacySuitable: true,
  firstAidId: "burn",
  relatedIds: ["sunburn", "smoke-or-gas", "electric-shock"],
  seekCareIf: [
    { ko: "숨이 차거나 목이 쉬어요 (119)", en: "Breathing gets hard, or the voice turns hoarse (119)" },
    { ko: "물집이 커지거나 고름, 열이 나요", en: "Blisters grow, or pus or fever appears" },
    { ko: "10일이 지나도 아물지 않아요", en: "It has not healed in 10 days" },
  ],
  questionSet: {
    id: "burn",
    questions: [
      anyOf(
        "danger",
        "흐르는 시원한 물로 식히면서 답해 주세요. 해당하는 것이 있나요?",
        "Cool the burn under running water as you answer. Do any apply?",
        [
          sign.unresponsive,
          sign.shockSigns,
          redFlag(
            "airway",
            "불이나 연기를 들이마신 뒤 숨이 차거나 목이 쉬거나 코에 그을음이 있어요",
            "Breathless, hoarse or sooty in the nose after flames or smoke",
            "smoke-or-gas",
          ),
          redFlag("very-large", "팔 하나 전체보다 넓게 데었어요", "The burn is bigger than one whole arm"),
          redFlag(
            "high-voltage",
            "고압 전기나 번개에 데었어요",
            "Burned by high voltage or lightning",
            "electric-shock",
          ),
          sign.sepsisSigns,
        ],
      ),
      who,
      selfInflicted,
      anyOf("urgent", "덴 곳이 이런 모습인가요?", "Does the burn look like any of these?", [
        needsEr(
          "deep",
          "피부가 가죽처럼 하얗게 굳었거나 검게 탔거나 감각이 없어요",
          "The skin is leathery white, charred or without feeling",
        ),
        needsEr(
          "large",
          "물집이 잡히거나 벗겨진 곳이 다친 사람의 손보다 넓어요",
          "The blistered or raw area is bigger than the person's hand",
        ),
        needsEr(
          "delicate-place",
          "얼굴, 성기에 물집이 잡혔거나 손, 발, 관절에 동전보다 큰 물집이 있어요",
          "Blisters on the face or genitals, or bigger than a coin on a hand, foot or joint",
        ),
        needsEr("all-round", "팔다리나 손가락을 빙 둘러 데었어요", "The burn goes all the way round a limb or finger"),
        needsEr("chemical-or-electric", "화학 약품이나 전기에 데었어요", "A chemical or electricity caused the burn"),
        needsEr("baby", "돌 전 아기가 데었어요", "A baby under 1 year has been burned"),
      ]),
      onlyFor(
        ["infant", "child", "adult", "older"],
        anyOf("pattern", "이런 경우에 해당하나요?", "Do any of these describe it?", [
          needsDoctor(
            "blistered",
            "동전보다 큰 물집이 있거나 살갗이 벗겨졌어요",
            "A blister is bigger than a coin, or skin has come off",
          ),
          needsDoctor(
            "young-or-old",
            "5세 미만이나 65세 이상인데 물집이 잡혔어요",
            "Any blister in someone under 5, or 65 or over",
          ),
          needsDoctor(
            "slow-burn",
            "전기장판이나 핫팩에 오래 닿아 데었어요",
            "It came from long contact with a heated mat or heat pack",
          ),
          needsDoctor(
            "infected",
            "고름이 나거나 10일이 지나도 아물지 않아요",
            "There is pus, or no healing after 10 days",
            "wound-watch",
          ),
          slowToHeal,
          weighs(
            10,
            "sore",
            "따갑거나 작은 물집이 있어 연고나 드레싱이 필요해요",
            "It stings or has a tiny blister, and needs a gel or dressing",
          ),
        ]),
      ),
    ],
    erBranch: [worseningNow, fitToTravel, whenItHappened, tetanusShot, medicineAllergy],
    doctorBranch: [whenItHappened, tetanusShot],
  },
};
