import { anyOf, needsDoctor, needsEr, redFlag, type SymptomEntry } from "../../authoring";
import { bloodThinners, fitToTravel, tetanusShot } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { whenItHappened } from "../injuries/blocks";
import { airwayNow } from "./blocks";

export const dentalInjury: SymptomEntry = {
  id: "dental-injury",
  name: { ko: "치아·입 다침", en: "Broken or knocked-out tooth" },
  synonyms: {
    ko: [
      "이가 부러졌어요",
      "이가 빠졌어요",
      "앞니가 깨졌어요",
      "부딪혀서 이가 흔들려요",
      "치아 파절",
      "이빨이 나갔어요",
      "이에 금이 갔어요",
      "넘어져서 입을 다쳤어요",
      "혀를 깨물어 찢어졌어요",
    ],
    en: [
      "chipped tooth",
      "tooth knocked out",
      "cracked tooth",
      "broke a tooth",
      "tooth loose after a hit",
      "dental trauma",
      "hit in the mouth",
      "split lip",
      "bit through my tongue",
    ],
  },
  departments: ["dentistry", "emergency"],
  pharmacySuitable: false,
  firstAidId: "knocked-out-tooth",
  relatedIds: ["toothache", "jaw-pain", "head-injury"],
  seekCareIf: [
    {
      ko: "피가 멈추지 않거나 토하거나 심하게 졸려요 (119)",
      en: "Bleeding will not stop, or there is vomiting or drowsiness (119)",
    },
    { ko: "이 색이 변하거나 잇몸이 붓거나 씹을 때 아파요", en: "The tooth darkens, the gum swells or biting hurts" },
  ],
  questionSet: {
    id: "dental-injury",
    questions: [
      anyOf("danger", "입을 다친 뒤 이런 증상이 있나요?", "Since the injury, are there any of these?", [
        sign.unresponsive,
        redFlag(
          "inhaled",
          "숨쉬기 힘들거나 이 조각이 기도로 넘어간 것 같아요",
          "Trouble breathing, or a piece of tooth may have been breathed in",
          "breathing-trouble",
        ),
        sign.unstoppableBleeding,
        sign.newConfusion,
        sign.hadSeizure,
        redFlag(
          "neck",
          "다친 뒤 목뼈가 아프거나 팔다리가 저려요",
          "Neck pain or tingling limbs since the injury",
          "spine-injury",
        ),
      ]),
      who,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        needsEr(
          "blackout",
          "잠깐 정신을 잃었거나, 토했거나, 다친 순간이 기억나지 않아요",
          "A blackout, vomiting or no memory of the injury",
          "head-injury",
        ),
        needsEr(
          "knocked-out",
          "영구치가 통째로 빠졌어요 (1시간 안에 치료해야 해요)",
          "An adult tooth is knocked right out (it needs care within the hour)",
        ),
        needsEr(
          "jaw",
          "위아래 이가 안 맞물리거나 입을 여닫을 수 없어요",
          "The teeth no longer meet, or the mouth will not open or close",
          "waiting-for-help",
        ),
        needsEr("gaping", "입술이나 혀가 벌어지게 찢어졌어요", "A gaping cut of the lip or tongue", "cut-or-scrape"),
      ]),
      anyOf("tooth", "다친 이가 어떤가요?", "How is the injured tooth?", [
        needsDoctor("loose", "이가 흔들리거나 자리가 틀어졌어요", "The tooth is loose or out of place"),
        needsDoctor("broken", "이가 깨지거나 금이 갔어요", "The tooth is chipped or cracked"),
        needsDoctor(
          "baby-tooth",
          "부딪혀서 젖니가 빠졌어요 (다시 끼우지 마세요)",
          "A baby tooth was knocked out (do not put it back)",
          "before-your-visit",
        ),
        needsDoctor(
          "tender",
          "씹을 때 아프거나 시리거나 이 색이 변했어요",
          "The tooth hurts on biting, is sensitive or has changed colour",
          "toothache",
        ),
        needsDoctor("crown", "씌운 것이나 교정 장치가 망가졌어요", "A crown or brace is broken", "toothache"),
      ]),
    ],
    erBranch: [airwayNow, fitToTravel, whenItHappened, bloodThinners, tetanusShot],
  },
};
