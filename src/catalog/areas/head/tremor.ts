import { anyOf, needsDoctor, needsEr, redFlag, type SymptomEntry } from "../../authoring";
import { fitToTravel, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { racingPulse } from "../chest/blocks";
import { alcoholWithdrawal, alcoholWithdrawalDelirium } from "../mind/blocks";
import {
  afterNewMedicine,
  began,
  dailyMedicines,
  feverOnChemotherapy,
  hotAndRigid,
  lockedJawAndSpasms,
  lowSugarNotLifting,
  overactiveThyroidSigns,
  rigorsWhenFrail,
  temperature,
} from "../whole-body/blocks";
import { suddenLossOfBalance } from "./blocks";

export const tremor: SymptomEntry = {
  id: "tremor",
  name: { ko: "떨림", en: "Tremor or twitching" },
  synonyms: {
    ko: [
      "손이 떨려요",
      "수전증",
      "손이 덜덜 떨려요",
      "눈 밑이 떨려요",
      "머리가 흔들려요",
      "파킨슨",
      "눈꺼풀이 파르르 떨려요",
      "글씨 쓸 때 떨려요",
      "체머리",
    ],
    en: [
      "shaky hands",
      "trembling",
      "hand tremor",
      "the shakes",
      "eyelid twitch",
      "Parkinson's",
      "jittery",
      "head shaking",
      "essential tremor",
    ],
  },
  departments: ["neurology", "internalMedicine"],
  pharmacySuitable: false,
  firstAidId: "nerve-symptoms",
  relatedIds: ["low-blood-sugar", "anxiety", "chills"],
  seekCareIf: [
    {
      ko: "의식이 흐려지거나, 고열이 나거나, 한쪽 힘이 빠져요 (119)",
      en: "There is confusion, a high fever or weakness on one side (119)",
    },
    { ko: "2주 넘게 가거나 먹고 쓰는 일이 어려워요", en: "It lasts over 2 weeks, or makes eating or writing hard" },
  ],
  questionSet: {
    id: "tremor",
    questions: [
      anyOf("danger", "떨림과 함께 이런 증상이 있나요?", "With the shaking, are there any of these?", [
        redFlag("fit", "의식을 잃고 온몸을 떨었어요", "Shaking all over with loss of consciousness", "seizure"),
        sign.strokeSigns,
        sign.newConfusion,
        suddenLossOfBalance,
        sign.sepsisSigns,
        alcoholWithdrawalDelirium,
        hotAndRigid,
      ]),
      who,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these apply?", [
        lockedJawAndSpasms,
        redFlag(
          "poison",
          "농약에 노출됐거나 약을 많이 먹은 뒤 떨려요",
          "Shaking after a pesticide or an overdose",
          "poisoning",
        ),
        lowSugarNotLifting,
        alcoholWithdrawal,
        racingPulse,
        needsEr(
          "lithium",
          "리튬이나 경련 약을 먹는데 떨림이 심해지고 토하거나 비틀거려요",
          "On lithium or seizure medicine, with worse shaking and vomiting or staggering",
          "waiting-for-help",
        ),
        needsEr(
          "baby-jerks",
          "아기가 손으로 잡아 줘도 멈추지 않고 규칙적으로 움찔거려요",
          "A baby's rhythmic jerks do not stop when the limb is held",
          "seizure",
        ),
      ]),
      anyOf("unwell", "떨리면서 몸 상태가 이런가요?", "Does the shaking come with any of these?", [
        feverOnChemotherapy,
        rigorsWhenFrail,
        needsDoctor(
          "low-sugar-signs",
          "당뇨약이나 인슐린을 쓰는데 떨리고 허기지거나 식은땀이 나요",
          "Shaky and hungry or sweaty, on insulin or diabetes tablets",
          "low-blood-sugar",
        ),
        needsDoctor("fever", "열이 나면서 온몸이 덜덜 떨려요", "Shaking all over with a fever", "fever"),
      ]),
      anyOf("pattern", "떨림이 이런 양상인가요?", "Does the shaking follow any of these patterns?", [
        needsDoctor(
          "at-rest",
          "가만히 있을 때 떨리거나 몸이 굳고 느려졌어요",
          "Shaking at rest, or with stiff and slow movement",
        ),
        needsDoctor("weak", "떨리는 근육이 약해지거나 가늘어져요", "The twitching muscle is getting weak or thin"),
        overactiveThyroidSigns,
        afterNewMedicine,
        needsDoctor("disabling", "떨려서 먹거나 글씨 쓰기가 어려워요", "Shaking makes eating or writing hard"),
        needsDoctor("lasting", "떨림이 2주 넘게 가거나 점점 심해져요", "Shaking for over 2 weeks, or getting worse"),
      ]),
    ],
    erBranch: [worseningNow, temperature, fitToTravel, dailyMedicines, began],
  },
};
