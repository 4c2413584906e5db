import { answer, anyOf, ask, needsDoctor, needsEr, redFlag, type SymptomEntry } from "../../authoring";
import { fitToTravel, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { afterNewMedicine, began } from "../whole-body/blocks";
import {
  climbingWeakness,
  coldLimb,
  nerveSignsAfterInjury,
  recentStrokeSigns,
  saddleNumbness,
  strokeCheck,
  strokeHistory,
} from "./blocks";

export const numbnessTingling: SymptomEntry = {
  id: "numbness-tingling",
  name: { ko: "저림·감각 이상", en: "Numbness or tingling" },
  synonyms: {
    ko: [
      "손발이 저려요",
      "감각이 없어요",
      "찌릿찌릿해요",
      "남의 살 같아요",
      "손끝이 저릿저릿해요",
      "다리가 저려요",
      "전기가 오는 느낌",
      "감각이 둔해요",
      "발바닥이 화끈거려요",
    ],
    en: [
      "pins and needles",
      "numb hands",
      "numb feet",
      "tingling fingers",
      "loss of feeling",
      "arm fell asleep",
      "prickling sensation",
      "neuropathy",
      "trapped nerve",
      "pinched nerve",
    ],
  },
  departments: ["neurology", "orthopaedics", "rehabilitation"],
  pharmacySuitable: false,
  firstAidId: "nerve-symptoms",
  relatedIds: ["one-sided-weakness", "back-pain", "neck-pain"],
  seekCareIf: [
    { ko: "몸 한쪽이 갑자기 저리거나 힘이 빠져요 (119)", en: "One side of the body suddenly goes numb or weak (119)" },
    {
      ko: "사타구니 감각이 없거나 대소변 조절이 안 돼요 (119)",
      en: "The groin goes numb, or bladder or bowel control changes (119)",
    },
    {
      ko: "저림이 번지거나, 사라지지 않거나, 자꾸 되풀이돼요",
      en: "It spreads, does not go away, or keeps coming back",
    },
  ],
  questionSet: {
    id: "numbness-tingling",
    questions: [
      anyOf("danger", "저림이 이렇게 나타났나요?", "Did the numbness come in any of these ways?", [
        sign.strokeSigns,
        sign.heartAttackSigns,
        sign.swollenAirway,
        nerveSignsAfterInjury,
        saddleNumbness,
        climbingWeakness,
        coldLimb,
      ]),
      who,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these apply?", [
        redFlag(
          "toxin",
          "복어, 조개, 산나물, 버섯을 먹은 뒤 입술이나 손발이 저려요",
          "Tingling lips or limbs after pufferfish, shellfish, wild plants or mushrooms",
          "poisoning",
        ),
        sign.suddenSightLoss,
        recentStrokeSigns,
        needsEr(
          "one-side",
          "몸 한쪽의 얼굴과 팔, 또는 팔과 다리가 며칠째 함께 저려요",
          "Face and arm, or arm and leg, numb together on one side for days",
          "stroke",
        ),
        needsEr(
          "both-legs",
          "허리나 목이 아프면서 양쪽 다리가 새로 저리거나 약해졌어요",
          "Back or neck pain with new numbness or weakness in both legs",
          "waiting-for-help",
        ),
        needsEr(
          "fever-or-cancer",
          "열이 나거나 암이 있는데 등이 아프고 저려요",
          "Numbness and back pain with a fever, or with cancer",
          "waiting-for-help",
        ),
        needsEr(
          "tight-cast",
          "깁스를 했거나 다친 팔다리가 몹시 붓고 아프면서 저려요",
          "A limb in a cast, or injured, is tight, very painful and numb",
          "waiting-for-help",
        ),
      ]),
      anyOf("pattern", "저림이 이런 양상인가요?", "Does the numbness follow any of these patterns?", [
        needsDoctor(
          "weak",
          "저린 손으로 물건을 놓치거나 발끝이 끌려요",
          "The numb hand drops things, or the foot drags",
        ),
        needsDoctor(
          "radiating",
          "목이나 허리에서 한쪽 팔다리로 뻗치며 저려요",
          "It runs from the neck or back down one limb",
        ),
        needsDoctor(
          "rash",
          "저린 자리에 띠 모양 발진이나 물집이 있어요",
          "A band of rash or blisters where it tingles",
        ),
        needsDoctor("diabetes", "당뇨가 있는데 발이 저리거나 상처가 났어요", "Numb feet or a foot sore, with diabetes"),
        afterNewMedicine,
      ]),
      ask("course", "저림이 얼마나 가나요?", "How long does it last?", [
        needsDoctor(
          "constant",
          "자세를 바꿔도 저림이 사라지지 않아요",
          "Numbness that stays even after changing position",
        ),
        needsDoctor(
          "recurring",
          "저림이 일주일 넘게 되풀이되거나 저려서 잠을 깨요",
          "Numbness that has kept returning for over a week, or breaks sleep",
        ),
        needsDoctor(
          "unexplained",
          "며칠 전부터 까닭 없이 저리다 말다 해요",
          "Numbness that has come and gone for a few days, with no clear cause",
        ),
        answer(
          "passing",
          "눌리거나 춥거나 긴장했을 때 잠깐 저리다 사라져요",
          "It comes with pressure, cold or nerves, and soon goes",
        ),
      ]),
    ],
    erBranch: [strokeCheck, worseningNow, fitToTravel, began, strokeHistory],
  },
};
