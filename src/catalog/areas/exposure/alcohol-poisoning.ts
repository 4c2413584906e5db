import { anyOf, needsDoctor, needsEr, redFlag, type SymptomEntry } from "../../authoring";
import { bloodThinners, fitToTravel, lastMeal, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { vomitedSince } from "./blocks";

export const alcoholPoisoning: SymptomEntry = {
  id: "alcohol-poisoning",
  name: { ko: "과음·급성 알코올 중독", en: "Dangerously drunk" },
  synonyms: {
    ko: [
      "술을 너무 많이 마셨어요",
      "만취",
      "술 먹고 안 깨어나요",
      "술 마시고 쓰러졌어요",
      "인사불성",
      "술에 취해 몸을 못 가눠요",
      "폭음",
      "아이가 술을 마셨어요",
      "술에 약을 탄 것 같아요",
    ],
    en: [
      "alcohol poisoning",
      "drank too much alcohol",
      "passed out drunk",
      "blackout drunk",
      "drunk and will not wake",
      "binge drinking",
      "very intoxicated",
      "spiked drink",
      "child drank alcohol",
    ],
  },
  departments: ["emergency", "internalMedicine"],
  pharmacySuitable: false,
  firstAidId: "alcohol-poisoning",
  relatedIds: ["hangover", "medicine-overdose", "head-injury"],
  seekCareIf: [
    { ko: "깨워도 일어나지 않거나 숨이 느려져요 (119)", en: "The person cannot be woken, or breathing slows (119)" },
    {
      ko: "계속 토하거나 시간이 지나도 술이 깨지 않아요 (응급실)",
      en: "Vomiting goes on, or hours pass with no sobering up (ER)",
    },
  ],
  questionSet: {
    id: "alcohol-poisoning",
    questions: [
      anyOf(
        "danger",
        "혼자 두지 말고 살펴봐 주세요. 해당하는 것이 있나요?",
        "Stay with the person. Do any of these apply?",
        [
          sign.unresponsive,
          redFlag("slow-breathing", "숨이 느리거나 중간중간 멎어요", "Breathing is slow, or has long gaps"),
          sign.hadSeizure,
          redFlag(
            "cold-skin",
            "축 늘어진 채 몸이 차고 축축하거나, 입술이 파래요",
            "Limp with cold, clammy skin, or blue lips",
          ),
          redFlag(
            "stupor",
            "앉아 있지 못하거나, 여기가 어디인지 모르거나, 졸면서 토해요",
            "Cannot sit up, does not know where they are, or vomits while half asleep",
          ),
          sign.vomitedBlood,
          sign.suddenSevereBellyPain,
        ],
      ),
      anyOf("mixed", "술을 마실 때 이런 일이 있었나요?", "Did any of these go with the drinking?", [
        redFlag(
          "self-harm",
          "스스로를 해치려고 마셨거나 죽고 싶은 마음이 있어요",
          "The drinking was meant as self-harm, or there is a wish to die",
        ),
        redFlag(
          "with-drugs",
          "수면제, 진정제, 마약을 술과 함께 먹었어요",
          "Sleeping pills, sedatives or drugs were taken with the alcohol",
        ),
        redFlag(
          "not-for-drinking",
          "메탄올, 소독용 알코올, 손 소독제를 마셨어요",
          "Methanol, rubbing alcohol or hand sanitiser was drunk",
          "poisoning",
        ),
        redFlag(
          "young-child",
          "12세 이하 아이가 술을 한 모금 넘게 마셨어요",
          "A child of 12 or under drank more than a sip",
        ),
      ]),
      who,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        needsEr("head-blow", "취한 채 머리를 부딪쳤어요", "The head was hit while drunk", "head-injury"),
        needsEr(
          "spiked",
          "마신 양보다 훨씬 취했거나 누가 약을 탄 것 같아요",
          "Far drunker than the amount explains, or the drink may have been spiked",
        ),
        needsEr("vomiting", "몇 시간째 토해서 물도 못 마셔요", "Vomiting for hours, and not even water stays down"),
        needsEr(
          "diabetes",
          "인슐린이나 당뇨약을 쓰는데 많이 취했어요",
          "Very drunk while on insulin or diabetes tablets",
        ),
        needsEr(
          "cannot-walk",
          "부축 없이 걷지 못하거나 점점 더 취해 가요",
          "Unable to walk unaided, or getting drunker as time passes",
        ),
        needsDoctor("minor", "미성년자가 술에 취했어요", "Someone under 18 is drunk"),
        needsDoctor(
          "dependence",
          "거의 매일 마시고, 안 마시면 손이 떨려요",
          "Drinking most days, with shaky hands on stopping",
        ),
      ]),
    ],
    erBranch: [worseningNow, vomitedSince, fitToTravel, lastMeal, bloodThinners],
  },
};
