import type { GuideEntry } from "../../guide";
import * as doNot from "../common/doNot";
import * as step from "../common/step";

export const coldInjury: GuideEntry = {
  id: "cold-injury",
  title: { ko: "저체온·동상", en: "Hypothermia and frostbite" },
  keywords: {
    ko: ["저체온증", "동상", "동창", "한랭 질환", "몸이 얼었어요", "한파"],
    en: ["hypothermia", "frostbite", "freezing", "chilblains", "frozen fingers"],
  },
  steps: [
    {
      ko: "졸려 하거나, 말이 어눌하거나, 몸이 몹시 찬데 떨지 않으면 119에 전화하세요.",
      en: "Call 119 if they are drowsy, slurring, or very cold but not shivering.",
    },
    step.cprIfNeeded,
    { ko: "따뜻한 곳으로 조심스럽게 옮기세요.", en: "Move them gently to somewhere warm." },
    { ko: "젖은 옷을 벗기고 물기를 닦으세요.", en: "Take off wet clothes and pat them dry." },
    { ko: "몸통과 머리부터 담요로 감싸세요.", en: "Wrap them in blankets, trunk and head first." },
    { ko: "정신이 또렷하면 따뜻하고 단 음료를 주세요.", en: "If they are fully alert, give a warm, sweet drink." },
    {
      ko: "언 손발은 다시 얼 염려가 없을 때 37~39 °C 물에 20~30분 담그세요.",
      en: "If it will not freeze again, soak a frozen hand or foot in water at 37 to 39 °C (99 to 102 °F) for 20 to 30 minutes.",
    },
    {
      ko: "녹인 곳을 마른 거즈로 느슨하게 덮고 진료를 받으세요.",
      en: "Cover the thawed part loosely with dry gauze, and see a doctor.",
    },
  ],
  warnings: [
    {
      ko: "언 곳을 문지르거나 난로, 핫팩에 직접 대지 마세요.",
      en: "Do not rub frozen skin, or put it against a heater or hot pack.",
    },
    { ko: "몸을 녹이려고 술을 주지 마세요.", en: "Do not give alcohol to warm them." },
    doNot.popBlisters,
  ],
  callWhen: [
    {
      ko: "체온이 35 °C 미만이거나, 몸이 찬데 떨림이 멈출 때",
      en: "They are under 35 °C (95 °F), or stop shivering while still cold",
    },
    { ko: "말이 어눌하거나, 졸려 하거나, 숨이 느릴 때", en: "They slur, grow drowsy or breathe slowly" },
  ],
  nextIds: ["unresponsive", "cpr-adult"],
  source: "Tacoma-Pierce County Health Department, Prevent frostbite and hypothermia",
  sourceUrl: "https://tpchd.org/healthy-places/emergency-preparedness/frostbite-and-hypothermia/",
  reviewedOn: "2027-01-07",
};
