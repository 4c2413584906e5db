import {
  answer,
  anyOf,
  ask,
  needsDoctor,
  needsEr,
  no,
  notSure,
  redFlag,
  yes,
  type SymptomEntry,
} from "../../authoring";
import { fitToTravel, lastMeal } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { temperature } from "../whole-body/blocks";
import { alertness, painfulGroin, whichChild } from "./blocks";

export const childLimpOrArmNotMoving: SymptomEntry = {
  id: "child-limp-or-arm-not-moving",
  name: { ko: "아이가 절뚝이거나 팔을 안 써요", en: "Child limping or not using an arm" },
  synonyms: {
    ko: [
      "아이가 다리를 절어요",
      "아이 팔이 빠졌어요",
      "아이가 걷지 않으려 해요",
      "애가 절뚝거려요",
      "아이가 팔을 안 움직여요",
      "소아 팔꿈치 탈구",
      "성장통",
      "아이가 다리 아프대요",
      "고관절 활액막염",
    ],
    en: [
      "my child is limping",
      "toddler will not walk",
      "pulled elbow",
      "nursemaid's elbow",
      "child will not move arm",
      "child refuses to stand",
      "growing pains",
      "irritable hip",
      "kid will not put weight on leg",
    ],
  },
  departments: ["orthopaedics", "paediatrics"],
  pharmacySuitable: false,
  firstAidId: "limping-child",
  relatedIds: ["suspected-fracture", "child-fever", "ankle-sprain"],
  seekCareIf: [
    { ko: "열이 나거나 관절이 빨갛게 부어요", en: "There is fever, or a red and swollen joint" },
    { ko: "전혀 딛지 못하거나 팔을 쓰지 않아요", en: "The child will not stand at all, or will not use the arm" },
    { ko: "이틀 넘게 절거나 한 곳이 밤마다 아파요", en: "A limp lasts over 2 days, or one spot hurts every night" },
  ],
  questionSet: {
    id: "child-limp-or-arm-not-moving",
    questions: [
      anyOf("danger", "아이에게 이런 모습이 있나요?", "Does the child have any of these?", [
        sign.floppyChild,
        sign.strokeSigns,
        sign.nonFadingRash,
        sign.sepsisSigns,
        redFlag(
          "open-or-cold",
          "뼈가 드러났거나, 다친 팔다리가 차갑고 파랗거나 감각이 없어요",
          "Bone is showing, or the hurt limb is cold, blue or numb",
          "fracture",
        ),
        redFlag(
          "big-impact",
          "차에 치였거나 1 m 넘는 곳에서 떨어졌어요",
          "Hit by a vehicle, or fell more than 1 m (3 ft)",
          "major-injury",
        ),
        painfulGroin,
      ]),
      whichChild,
      anyOf("urgent", "팔이나 다리가 이런가요?", "Is the arm or leg like any of these?", [
        needsEr("deformed", "휘었거나 심하게 부었어요", "The limb is bent or badly swollen", "fracture"),
        needsEr(
          "fever",
          "열이 나면서 절뚝이거나 한쪽 팔다리를 안 써요",
          "Fever with a limp, or with a limb not being used",
          "waiting-for-help",
        ),
        needsEr("hot-joint", "관절이 빨갛고 뜨겁게 부었어요", "A red, hot, swollen joint", "waiting-for-help"),
        needsEr("no-weight", "전혀 딛거나 서지 못해요", "Will not stand or put any weight on the leg", "fracture"),
        needsEr(
          "arm-hanging",
          "팔을 당기거나 넘어진 뒤 팔을 늘어뜨리고 쓰지 않아요",
          "An arm hangs unused after a pull or a fall",
          "fracture",
        ),
        needsEr(
          "weak-legs",
          "두 다리 힘이 점점 빠지거나 소변을 못 가리게 됐어요",
          "Both legs are getting weak, or bladder control has been lost",
          "waiting-for-help",
        ),
        needsEr(
          "baby",
          "아직 걷지 못하는 아기가 한쪽 팔다리를 안 움직여요",
          "A baby too young to walk is not moving one limb",
          "waiting-for-help",
        ),
      ]),
      anyOf("pattern", "이런 점이 있나요?", "Are any of these true?", [
        needsDoctor("unwell", "창백하거나, 멍이 잘 들거나, 체중이 줄어요", "Pale, bruising easily or losing weight"),
        needsDoctor("night-pain", "늘 같은 한 곳이 아파 밤에 깨요", "Pain in the same single spot breaks sleep"),
        needsDoctor("hip", "절뚝이면서 엉덩이, 허벅지, 무릎이 아프대요", "A limp with pain in the hip, thigh or knee"),
        needsDoctor("stiff", "관절이 붓거나 아침마다 뻣뻣해요", "A joint is swollen, or stiff every morning"),
      ]),
      ask("use", "지금 팔다리를 어떻게 쓰나요?", "How is the limb being used now?", [
        needsDoctor(
          "unexplained",
          "다친 적이 없는데 절거나 팔을 덜 써요",
          "Limping or sparing an arm with no known injury",
        ),
        needsDoctor(
          "not-improving",
          "다친 뒤 절거나 팔을 덜 쓰는 것이 나아지지 않아요",
          "Limping or sparing an arm after an injury, and not improving",
        ),
        answer(
          "improving",
          "가볍게 부딪쳤거나 신발에 쓸렸고, 점점 잘 써요",
          "A small knock or shoe rub, and it is being used more and more",
        ),
        answer(
          "evenings",
          "저녁에만 두 다리가 아프고 낮에는 잘 뛰어놀아요",
          "Both legs ache in the evening only, with normal play by day",
        ),
        notSure(
          needsDoctor(
            "unclear",
            "아이가 팔다리를 제대로 쓰는지 확인이 필요해요",
            "It is not clear that the child is using the limb normally",
          ),
        ),
      ]),
    ],
    erBranch: [
      alertness,
      ask(
        "circulation",
        "아픈 쪽 손끝이나 발끝이 차갑거나 파랗게 변했나요?",
        "Have the fingers or toes on that side turned cold or blue?",
        [
          yes(
            redFlag(
              "cold",
              "아픈 쪽 손끝이나 발끝이 차갑거나 파래요",
              "The fingers or toes on the sore side are cold or blue",
              "fracture",
            ),
          ),
          no,
          notSure(),
        ],
      ),
      temperature,
      fitToTravel,
      lastMeal,
    ],
  },
};
