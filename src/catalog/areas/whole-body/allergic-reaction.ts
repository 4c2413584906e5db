import { answer, anyOf, ask, needsDoctor, needsEr, notSure, redFlag, weighs, type SymptomEntry } from "../../authoring";
import { fitToTravel, medicineAllergy, medicineTried } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { breathlessAfterAllergen } from "../chest/blocks";
import { faintAfterAllergen } from "../head/blocks";
import { drugRashWithFever, peelingRash } from "./blocks";

const trigger = ask("trigger", "무엇 때문인 것 같나요?", "What seems to have set it off?", [
  answer("food", "음식", "A food"),
  answer("medicine", "약이나 주사", "A medicine or injection"),
  answer("sting", "벌레에 쏘이거나 물림", "A sting or bite"),
  answer("contact", "꽃가루, 동물, 피부에 닿은 것", "Pollen, an animal or something on the skin"),
  notSure(),
]);

export const allergicReaction: SymptomEntry = {
  id: "allergic-reaction",
  name: { ko: "알레르기 반응", en: "Allergic reaction" },
  synonyms: {
    ko: [
      "알레르기",
      "알러지",
      "아나필락시스",
      "음식 알레르기",
      "입술이 부었어요",
      "먹고 나서 목이 조여요",
      "땅콩 알레르기",
      "갑각류 알레르기",
      "알레르기 쇼크",
      "에피펜을 썼어요",
      "혈관부종",
    ],
    en: [
      "allergy",
      "anaphylaxis",
      "food allergy",
      "swollen lips",
      "throat closing up",
      "swollen tongue",
      "peanut allergy",
      "shellfish reaction",
      "used my EpiPen",
      "anaphylactic shock",
      "angioedema",
    ],
  },
  departments: ["internalMedicine", "dermatology", "emergency"],
  pharmacySuitable: true,
  firstAidId: "hives",
  relatedIds: ["hives", "bee-sting", "medicine-side-effect"],
  seekCareIf: [
    {
      ko: "입술, 혀, 목이 붓거나 숨이 차거나 쓰러질 것 같아요 (119)",
      en: "The lips, tongue or throat swell, breathing is hard, or there is faintness (119)",
    },
    { ko: "두드러기와 함께 토하거나 배가 아파요 (119)", en: "Hives come with vomiting or belly pain (119)" },
    { ko: "약을 먹어도 번지거나 이틀 넘게 가요", en: "It spreads despite medicine, or lasts over 2 days" },
  ],
  questionSet: {
    id: "allergic-reaction",
    questions: [
      anyOf("danger", "지금 이런 증상이 있나요?", "Is any of this happening now?", [
        sign.unresponsive,
        sign.swollenAirway,
        redFlag(
          "breathing",
          "숨이 차거나, 쌕쌕거리거나, 목이 조이고 목소리가 변했어요",
          "Breathless, wheezing, or a tight throat with a changed voice",
          "anaphylaxis",
        ),
        redFlag(
          "faint",
          "창백하고 쓰러질 것 같거나 아이가 축 늘어져요",
          "Pale and faint, or a child gone floppy",
          "anaphylaxis",
        ),
        redFlag(
          "gut",
          "두드러기와 함께 토하거나 배가 심하게 아파요",
          "Hives with vomiting or bad belly cramps",
          "anaphylaxis",
        ),
        redFlag(
          "injector",
          "에피네프린 자가 주사를 맞았어요 (지금 괜찮아도)",
          "An adrenaline auto-injector was used (even if better now)",
          "anaphylaxis",
        ),
        redFlag(
          "known-trigger",
          "전에 쇼크를 일으킨 것에 2시간 안에 다시 노출됐어요",
          "Exposed in the last 2 hours to something that once caused anaphylaxis",
          "anaphylaxis",
        ),
      ]),
      who,
      anyOf("urgent", "피부가 이런가요?", "Is the skin like any of these?", [
        peelingRash,
        sign.nonFadingRash,
        needsEr(
          "spreading",
          "음식, 약, 벌 쏘임 뒤 2시간이 안 됐는데 두드러기가 온몸에 빠르게 번져요",
          "Hives racing over the whole body within 2 hours of a food, medicine or sting",
          "anaphylaxis",
        ),
        needsEr(
          "face",
          "얼굴 전체가 붓거나 두 눈을 못 뜰 만큼 부었어요",
          "The whole face is swollen, or both eyes are swollen shut",
          "anaphylaxis",
        ),
        drugRashWithFever,
      ]),
      anyOf("pattern", "이런 경우에 해당하나요?", "Do any of these apply?", [
        needsDoctor(
          "medicine",
          "약을 먹은 뒤 발진이나 두드러기가 났어요",
          "A rash or hives after a medicine",
          "medicine-reaction",
        ),
        needsDoctor("new-food", "어떤 음식을 먹고 처음으로 두드러기가 났어요", "Hives after a food for the first time"),
        needsDoctor("fever-or-joints", "열이 나거나 관절이 부었어요", "There is a fever, or swollen joints"),
        needsDoctor(
          "no-relief",
          "알레르기약을 이틀 넘게 먹어도 낫지 않아요",
          "No better after over 2 days of allergy medicine",
        ),
        needsDoctor("recurring", "까닭 모를 반응이 자꾸 되풀이돼요", "Reactions keep coming with no known cause"),
      ]),
      ask("bother", "지금 얼마나 불편한가요?", "How much of a bother is it now?", [
        weighs(
          10,
          "needs-relief",
          "가려움, 재채기, 콧물을 덜어 줄 약이 필요해요",
          "Something is needed for the itch, sneezing or runny nose",
        ),
        answer("fading", "가볍거나 가라앉고 있어요", "It is mild, or fading"),
      ]),
    ],
    erBranch: [
      anyOf(
        "airway",
        "지금 목이나 숨에 이런 변화가 생기나요?",
        "Is the throat or breathing changing in any of these ways?",
        [sign.swollenAirway, breathlessAfterAllergen, faintAfterAllergen],
      ),
      fitToTravel,
      trigger,
      medicineTried,
      medicineAllergy,
    ],
    doctorBranch: [trigger, medicineTried],
  },
};
