import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as doNot from "../common/doNot";
import * as step from "../common/step";

export const spineInjury: GuideEntry = {
  id: "spine-injury",
  title: { ko: "목·등을 다쳤을 때", en: "Neck or back injury" },
  keywords: {
    ko: ["척추 손상", "경추 손상", "목을 다쳤어요", "허리를 다쳤어요", "다이빙 사고"],
    en: ["spinal injury", "broken neck", "broken back", "diving accident", "whiplash"],
  },
  steps: [
    { ko: "그 자세 그대로 움직이지 말라고 말해 주세요.", en: "Tell them to stay exactly as they are." },
    step.call119,
    step.cprIfNeeded,
    {
      ko: "머리 양옆을 두 손으로 받쳐 목이 돌아가지 않게 하세요.",
      en: "Put a hand on each side of the head so the neck does not turn.",
    },
    {
      ko: "토하거나 숨길이 막히면, 여럿이 머리와 몸을 일직선으로 유지하며 옆으로 돌리세요.",
      en: "If they vomit or the airway blocks, get help to roll them with the head and body in line.",
    },
    step.keepWarm,
  ],
  warnings: [
    doNot.moveInjured,
    doNot.removeHelmet,
    {
      ko: "업거나, 일으키거나, 목을 바로잡으려 하지 마세요.",
      en: "Do not carry them on your back, sit them up or straighten the neck.",
    },
  ],
  callWhen: [
    { ko: "사고 뒤 목이나 등이 심하게 아플 때", en: "The neck or back hurts badly after an accident" },
    callIf.cannotMoveLimbs,
    { ko: "대소변을 가리지 못하거나 의식이 흐릴 때", en: "They lose bladder or bowel control, or are not fully awake" },
  ],
  nextIds: ["cpr-adult"],
  source: "St John Ambulance NSW, How to treat a spinal and/or neck injury",
  sourceUrl: "https://stjohnnsw.com.au/guides-spinal-and-neck-injury",
  reviewedOn: "2027-01-07",
};
