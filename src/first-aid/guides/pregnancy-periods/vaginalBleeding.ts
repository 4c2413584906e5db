import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as doNot from "../common/doNot";
import * as step from "../common/step";

export const vaginalBleeding: GuideEntry = {
  id: "vaginal-bleeding",
  title: { ko: "질 출혈", en: "Vaginal bleeding" },
  keywords: {
    ko: ["하혈", "부정 출혈", "생리 과다", "생리 불순", "폐경 후 출혈"],
    en: ["heavy period", "spotting", "irregular period", "bleeding between periods"],
  },
  steps: [
    {
      ko: "생리대가 1시간 안에 흠뻑 젖는 출혈이 이어지거나 쓰러질 것 같으면, 누워서 119에 전화하세요.",
      en: "If you keep soaking a pad within an hour or feel about to faint, lie down and call 119.",
    },
    {
      ko: "생리대를 대고, 가는 간격과 핏덩이를 적어 두세요.",
      en: "Wear a pad, and note how often you change it and any clots.",
    },
    step.testIfMaybePregnant,
    { ko: "어지러우면 눕고 다른 사람을 부르세요.", en: "If you feel dizzy, lie down and get someone to come." },
    {
      ko: "양이 많거나 생리 때가 아니면 진료를 받으세요. 폐경 뒤에는 한 번이어도 꼭 가세요.",
      en: "See a doctor if it is heavy or between periods, and for any bleeding at all after menopause.",
    },
  ],
  warnings: [
    { ko: "질 안을 씻거나, 통증 때문에 아스피린을 먹지 마세요.", en: "Do not douche, or take aspirin for the pain." },
    doNot.stopPrescribed,
  ],
  callWhen: [callIf.soakingPads, callIf.shock, callIf.painInPregnancy],
  source: "A.D.A.M., Vaginal bleeding between periods",
  sourceUrl: "http://symptomnav.adam.com/content.aspx?productid=101&pid=1&gid=003156",
  reviewedOn: "2027-01-07",
};
