import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as doNot from "../common/doNot";

export const afterBirth: GuideEntry = {
  id: "after-birth",
  title: { ko: "출산 뒤 몸이 안 좋을 때", en: "Feeling unwell after giving birth" },
  keywords: {
    ko: ["산후 출혈", "오로", "산후 열", "산후 우울", "회음부", "제왕절개 후"],
    en: ["postpartum", "postnatal", "lochia", "after C-section", "after giving birth"],
  },
  steps: [
    {
      ko: "생리대가 1시간 안에 흠뻑 젖거나, 숨이 차거나, 두통이 심하거나, 쓰러질 것 같으면 119에 전화하세요.",
      en: "Call 119 if a pad soaks through within an hour, or you are breathless, faint or have a bad headache.",
    },
    {
      ko: "아기를 안전한 곳에 눕히거나 다른 사람에게 맡기고 쉬세요.",
      en: "Put the baby somewhere safe or with another adult, and rest.",
    },
    {
      ko: "생리대를 가는 간격과 핏덩이 크기를 살피세요.",
      en: "Note how often you change pads, and the size of any clots.",
    },
    {
      ko: "체온을 재고, 혈압계가 있으면 혈압도 재세요.",
      en: "Take your temperature, and your blood pressure if you can.",
    },
    {
      ko: "열, 냄새나는 분비물, 늘어나는 출혈이나 통증, 종아리 통증이 있으면 바로 분만 병원에 연락하세요.",
      en: "Call your maternity unit now for fever, smelly discharge, more bleeding or pain, or a sore calf.",
    },
    {
      ko: "마음이 가라앉거나 불안한 것도 의사에게 말해 주세요.",
      en: "Tell the doctor about low mood or anxiety, too.",
    },
  ],
  warnings: [
    { ko: "산후풍이나 훗배앓이려니 하고 참지 마세요.", en: "Do not put up with it as a normal part of recovery." },
    { ko: "탐폰을 쓰지 마세요.", en: "Do not use tampons." },
    doNot.sweatItOut,
  ],
  callWhen: [
    callIf.soakingPads,
    {
      ko: "숨이 차거나, 가슴이 아프거나, 심한 두통, 시야 이상, 경련이 있을 때",
      en: "There is breathlessness, chest pain, a bad headache, a change in sight or a seizure",
    },
    callIf.sepsisSigns,
    { ko: "나나 아기를 해칠 것 같을 때", en: "You fear you may harm yourself or the baby" },
  ],
  source: "MedlinePlus, Vaginal delivery: discharge",
  sourceUrl: "https://medlineplus.gov/ency/patientinstructions/000628.htm",
  reviewedOn: "2027-01-07",
};
