import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as doNot from "../common/doNot";
import * as step from "../common/step";

export const fainting: GuideEntry = {
  id: "fainting",
  title: { ko: "기절했을 때", en: "Fainting" },
  keywords: {
    ko: ["실신", "기절", "졸도", "눈앞이 캄캄해요", "쓰러질 것 같아요"],
    en: ["faint", "passed out", "blackout", "syncope"],
  },
  steps: [
    {
      ko: "바닥에 눕히고 숨을 쉬는지 확인하세요. 배가 부른 임신부는 왼쪽으로 눕히세요.",
      en: "Lay them down and check their breathing. In late pregnancy, lay them on the left side.",
    },
    step.cprIfNeeded,
    {
      ko: "숨을 쉬고 다친 데가 없으면 다리를 30 cm쯤 올리세요.",
      en: "If they are breathing and unhurt, raise the legs about 30 cm (12 inches).",
    },
    step.loosenClothes,
    {
      ko: "1분 안에 깨지 않으면 옆으로 눕히고 119에 전화하세요.",
      en: "If they are not awake within 1 minute, roll them onto their side and call 119.",
    },
    {
      ko: "깨어나면 충분히 누워 있다가 천천히 앉게 하세요.",
      en: "Once awake, let them rest lying down, then sit up slowly.",
    },
    {
      ko: "65세 이상이거나, 임신 중이거나, 심장병이 있으면 나아져도 바로 진료를 받으세요.",
      en: "Even if they recover, get care now if they are 65 or over, pregnant or have heart disease.",
    },
  ],
  warnings: [
    {
      ko: "급히 일으키거나, 뺨을 때리거나, 덜 깬 채로 물을 먹이지 마세요.",
      en: "Do not pull them up, slap them, or give water before they are fully awake.",
    },
    doNot.prickOrDose,
    doNot.drive,
  ],
  callWhen: [
    {
      ko: "1분 안에 깨지 않거나, 경련하거나, 크게 다쳤을 때",
      en: "They are out for over 1 minute, have a seizure, or are badly hurt",
    },
    {
      ko: "운동 중이나 누운 채 기절했거나, 가슴 통증이나 두근거림이 있었을 때",
      en: "It happened during exercise or lying down, or with chest pain or palpitations",
    },
    callIf.strokeSigns,
  ],
  nextIds: ["recovery-position", "cpr-adult"],
  source: "Mayo Clinic (via Beacon Health System), Fainting: First aid",
  sourceUrl: "https://www.beaconhealthsystem.org/library/firstaid/fainting-first-aid?content_id=ART-20056606",
  reviewedOn: "2027-01-07",
};
