import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as doNot from "../common/doNot";

export const animalBite: GuideEntry = {
  id: "animal-bite",
  title: { ko: "동물·사람에게 물렸을 때", en: "Animal or human bite" },
  keywords: {
    ko: ["개에 물렸어요", "강아지", "고양이에게 물렸어요", "할퀴었어요", "광견병", "교상"],
    en: ["dog bite", "bitten by a dog", "cat bite", "cat scratch", "rabies", "bat"],
  },
  steps: [
    { ko: "동물에게서 떨어져 안전한 곳으로 가세요.", en: "Get safely away from the animal." },
    {
      ko: "피가 많이 나면 먼저 깨끗한 천으로 세게 누르세요.",
      en: "If it bleeds heavily, first press hard with a clean cloth.",
    },
    { ko: "비누와 흐르는 물로 15분 동안 씻으세요.", en: "Wash it with soap and running water for 15 minutes." },
    { ko: "깨끗한 거즈로 느슨하게 덮으세요.", en: "Cover it loosely with clean gauze." },
    {
      ko: "주인이 있는 동물이면 연락처와 광견병 접종 여부를 확인하세요.",
      en: "If it is a pet, get the owner's number and ask about its rabies shots.",
    },
    {
      ko: "피부가 뚫렸으면 오늘, 야생동물이나 박쥐였다면 지금 바로 진료를 받으세요.",
      en: "See a doctor today if the skin is broken, and right now if it was a wild animal or a bat.",
    },
  ],
  warnings: [
    doNot.folkDressing,
    {
      ko: "상처를 테이프로 꽉 닫거나 동물을 잡으려 하지 마세요.",
      en: "Do not tape the wound shut, or try to catch the animal.",
    },
  ],
  callWhen: [
    { ko: "얼굴, 목, 몸통을 깊이 물렸을 때", en: "The bite is deep and on the face, neck or trunk" },
    callIf.bleedingWontStop,
    callIf.sepsisSigns,
  ],
  nextIds: ["heavy-bleeding", "wound-watch"],
  source: "MedlinePlus, Animal bites: self-care",
  sourceUrl: "https://medlineplus.gov/ency/patientinstructions/000734.htm",
  reviewedOn: "2027-01-07",
};
