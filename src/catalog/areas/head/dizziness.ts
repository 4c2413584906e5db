import { anyOf, needsDoctor, needsEr, redFlag, type SymptomEntry } from "../../authoring";
import { bloodThinners, fitToTravel, worseningNow } from "../../blocks/followUps";
import { preEclampsiaSigns, pregnancy } from "../../blocks/pregnancy";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { afterNewMedicine, cannotKeepFluids, heatStrokeSigns, lowSugarNotLifting } from "../whole-body/blocks";
import {
  faintAfterAllergen,
  faintWithBellyPain,
  nearFumes,
  recentStrokeSigns,
  strokeCheck,
  strokeHistory,
  suddenLossOfBalance,
} from "./blocks";

export const dizziness: SymptomEntry = {
  id: "dizziness",
  name: { ko: "어지럼", en: "Dizziness" },
  synonyms: {
    ko: [
      "어지러워요",
      "현기증",
      "빙빙 돌아요",
      "천장이 돌아요",
      "머리가 핑 돌아요",
      "어질어질해요",
      "이석증",
      "일어설 때 어지러워요",
      "휘청거려요",
      "멀미",
      "메니에르",
    ],
    en: [
      "dizzy",
      "vertigo",
      "room is spinning",
      "lightheaded",
      "giddy",
      "woozy",
      "off balance",
      "unsteady on my feet",
      "head rush on standing",
      "motion sickness",
      "BPPV",
    ],
  },
  departments: ["ent", "neurology", "internalMedicine"],
  pharmacySuitable: false,
  firstAidId: "dizziness",
  relatedIds: ["fainting", "headache", "tinnitus"],
  seekCareIf: [
    {
      ko: "마비, 어눌한 말, 겹쳐 보임이 생기거나 걸을 수 없어요 (119)",
      en: "There is weakness, slurred speech or double vision, or walking is impossible (119)",
    },
    {
      ko: "가만히 있어도 계속 돌거나, 계속 토하거나, 귀가 안 들려요",
      en: "Spinning goes on at rest, vomiting will not stop, or hearing drops",
    },
    { ko: "이틀 넘게 가거나 자꾸 되풀이돼요", en: "It lasts over 2 days, or keeps coming back" },
  ],
  questionSet: {
    id: "dizziness",
    questions: [
      anyOf("danger", "어지러우면서 이런 증상이 있나요?", "With the dizziness, are there any of these?", [
        sign.strokeSigns,
        suddenLossOfBalance,
        sign.suddenSightLoss,
        sign.heartAttackSigns,
        sign.shockSigns,
        sign.newConfusion,
        redFlag(
          "head-or-neck-pain",
          "어지럼과 함께 머리나 뒷목이 갑자기 심하게 아파요",
          "Dizziness with sudden, severe pain in the head or back of the neck",
          "stroke",
        ),
      ]),
      who,
      pregnancy,
      preEclampsiaSigns,
      anyOf("cause", "이런 경우에 해당하나요?", "Do any of these apply?", [
        faintAfterAllergen,
        nearFumes,
        heatStrokeSigns,
        sign.vomitedBlood,
        faintWithBellyPain,
        sign.sepsisSigns,
        sign.fightingForBreath,
      ]),
      anyOf("urgent", "어지럼이 이런가요?", "Is the dizziness like any of these?", [
        redFlag(
          "bleeding",
          "어지럽고, 검은 변을 봤거나 피를 많이 흘렸어요",
          "Dizziness with black stool or heavy bleeding",
          "internal-bleeding",
        ),
        needsEr(
          "constant",
          "머리를 가만히 두어도 한 시간 넘게 쉬지 않고 빙빙 돌아요",
          "Spinning non-stop for over an hour, even with the head still",
          "waiting-for-help",
        ),
        needsEr(
          "pulse",
          "어지러우면서 맥박이 매우 빠르거나 느리거나 불규칙해요",
          "Dizziness with a very fast, very slow or uneven pulse",
          "waiting-for-help",
        ),
        needsEr(
          "hearing",
          "어지러우면서 갑자기 한쪽 귀가 안 들려요",
          "Dizziness with sudden deafness in one ear",
          "waiting-for-help",
        ),
        needsEr(
          "after-blow",
          "머리를 부딪친 뒤 어지러운데, 점점 심해지거나 토했거나 피를 묽게 하는 약을 먹어요",
          "Dizzy after a blow to the head, and worsening, vomiting or on a blood thinner",
          "head-injury",
        ),
        lowSugarNotLifting,
        cannotKeepFluids,
      ]),
      anyOf("pattern", "어지럼이 이런 양상인가요?", "Does the dizziness follow any of these patterns?", [
        recentStrokeSigns,
        needsDoctor(
          "spinning",
          "고개를 돌리거나 돌아누울 때 잠깐씩 빙빙 돌아요",
          "Short spells of spinning on turning the head or rolling over",
        ),
        needsDoctor(
          "ear",
          "어지러우면서 귀가 울리거나 먹먹하거나 아파요",
          "Dizziness with ringing, fullness or pain in an ear",
        ),
        needsDoctor(
          "lasting",
          "어지럼이 이틀 넘게 가거나 자꾸 되풀이돼요",
          "Dizziness for over 2 days, or that keeps coming back",
        ),
        needsDoctor(
          "higher-risk",
          "65세 이상이거나, 임신 중이거나, 심장병이나 당뇨가 있는데 새로 어지러워요",
          "New dizziness when 65 or over, pregnant, or with heart disease or diabetes",
        ),
        needsDoctor(
          "fell",
          "어지러워 넘어졌거나 일상생활이 어려워요",
          "Dizziness has caused a fall, or stops daily life",
        ),
        afterNewMedicine,
      ]),
    ],
    erBranch: [strokeCheck, worseningNow, fitToTravel, strokeHistory, bloodThinners],
  },
};
