import { anyOf, needsDoctor, needsEr, redFlag, type SymptomEntry } from "../../authoring";
import { fitToTravel } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { lastUrine, temperature } from "../whole-body/blocks";
import {
  alertness,
  childBreathing,
  childEarSigns,
  driedOutChild,
  drinkingLess,
  forcefulVomiting,
  greenVomit,
  jellyStool,
  painfulGroin,
  screamingSpells,
  swallowedBatteryOrMagnet,
  whichChildOftenWell,
} from "./blocks";

export const cryingBaby: SymptomEntry = {
  id: "crying-baby",
  name: { ko: "아기가 계속 울어요", en: "Baby will not stop crying" },
  synonyms: {
    ko: [
      "아기가 울음을 안 그쳐요",
      "아기가 보채요",
      "자지러지게 울어요",
      "영아 산통",
      "아기가 칭얼대요",
      "달래도 울어요",
      "밤마다 울어요",
      "잠투정",
      "이앓이",
      "신생아가 악을 쓰고 울어요",
    ],
    en: [
      "crying baby",
      "colic",
      "inconsolable baby",
      "fussy baby",
      "baby screaming",
      "baby will not settle",
      "irritable infant",
      "teething",
      "grizzly baby",
      "newborn cries all night",
    ],
  },
  departments: ["paediatrics"],
  pharmacySuitable: false,
  firstAidId: "crying-baby",
  relatedIds: ["child-fever", "poor-feeding", "child-abdominal-pain"],
  seekCareIf: [
    {
      ko: "축 늘어지거나, 울음소리가 이상하거나, 3개월 미만인데 열이 나요 (119)",
      en: "The baby goes floppy, the cry sounds wrong, or there is fever under 3 months (119)",
    },
    { ko: "2시간 넘게 달래지지 않거나 먹지 않아요", en: "Nothing soothes for over 2 hours, or feeds are refused" },
    {
      ko: "너무 지쳐 아기를 흔들 것 같으면 안전한 곳에 눕히고 도움을 청하세요",
      en: "You feel close to shaking the baby: lay them somewhere safe and get help",
    },
  ],
  questionSet: {
    id: "crying-baby",
    questions: [
      anyOf("danger", "우는 아기에게 이런 모습이 있나요?", "Does the crying baby have any of these?", [
        sign.hadSeizure,
        sign.floppyChild,
        sign.childWorkingToBreathe,
        sign.paleOrBlueChild,
        sign.abnormalCryOrFontanelle,
        sign.nonFadingRash,
        redFlag(
          "shaken",
          "아기를 흔들었거나 떨어뜨렸거나 누가 다치게 했을 수 있어요",
          "The baby may have been shaken, dropped or hurt",
          "very-ill-baby",
        ),
      ]),
      whichChildOftenWell,
      anyOf(
        "belly",
        "옷과 기저귀를 벗기고 살펴보세요. 해당하는 것이 있나요?",
        "Undress the baby and look all over. Do any of these apply?",
        [screamingSpells, jellyStool, greenVomit, painfulGroin, sign.feverWithStiffNeck, swallowedBatteryOrMagnet],
      ),
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these apply?", [
        redFlag(
          "carer-at-limit",
          "돌보는 사람이 아기를 해칠 것 같아 두려워요",
          "The carer is afraid of hurting the baby",
          "crying-baby",
        ),
        needsEr(
          "inconsolable",
          "무엇을 해도 2시간 넘게 쉬지 않고 울어요",
          "Crying without a break for over 2 hours, whatever is tried",
          "waiting-for-help",
        ),
        needsEr(
          "painful-spot",
          "만지거나 움직이면 더 울거나, 까닭 모를 멍이나 부기가 있어요",
          "Cries more when touched or moved, or has an unexplained bruise or swelling",
          "waiting-for-help",
        ),
        needsEr(
          "hair",
          "손가락, 발가락, 성기에 머리카락이 감겨 부었어요",
          "A hair is wound round a swollen finger, toe or penis",
          "waiting-for-help",
        ),
        driedOutChild,
        forcefulVomiting,
      ]),
      anyOf("alongside", "울음과 함께 이런 증상이 있나요?", "With the crying, are there any of these?", [
        needsDoctor(
          "fever",
          "생후 3개월이 지났고, 열이 나면서 계속 보채요",
          "Over 3 months old, with fever and constant fussing",
          "child-fever",
        ),
        childEarSigns,
        drinkingLess,
        needsDoctor("eye", "한쪽 눈이 빨갛고 눈물을 흘리며 못 떠요", "One eye is red, watering and kept shut"),
        needsDoctor(
          "feeds",
          "먹을 때마다 울거나, 변에 피가 비치거나, 체중이 늘지 않아요",
          "Cries at every feed, has specks of blood in the stool, or is not gaining weight",
        ),
        needsDoctor("changed", "평소와 다른 보챔이 이틀 넘게 이어져요", "Unusual fussiness for over 2 days"),
        needsDoctor("worn-out", "돌보는 사람이 너무 지쳐 도움이 필요해요", "The carer is worn out and needs help"),
      ]),
    ],
    erBranch: [alertness, childBreathing, temperature, lastUrine, fitToTravel],
  },
};
