import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as step from "../common/step";

export const fracture: GuideEntry = {
  id: "fracture",
  title: { ko: "뼈가 부러진 것 같을 때", en: "A bone may be broken" },
  keywords: {
    ko: ["골절", "뼈가 부러졌어요", "탈구", "어깨가 빠졌어요", "부목", "금이 갔어요"],
    en: ["fracture", "broken bone", "broken arm", "broken leg", "dislocation", "splint"],
  },
  steps: [
    {
      ko: "다친 곳을 그 모양 그대로 받쳐 움직이지 않게 하세요.",
      en: "Support the injured part as it lies, and keep it still.",
    },
    {
      ko: "뼈가 보이거나, 손발 끝이 차고 파랗거나, 엉덩이나 허벅지를 다쳐 못 일어서면 119에 전화하세요.",
      en: "Call 119 if bone shows, the hand or foot is cold and blue, or a hurt hip or thigh stops them standing.",
    },
    {
      ko: "상처는 깨끗한 천으로 덮고, 피가 나면 튀어나온 뼈를 피해 누르세요.",
      en: "Cover any wound with a clean cloth. Press on bleeding, but not on exposed bone.",
    },
    step.removeRings,
    {
      ko: "직접 이동해야 하면 잡지나 판자에 수건을 대어 위아래 관절까지 고정하세요.",
      en: "If you must travel, splint it with a padded magazine or board, past the joint on each side.",
    },
    step.coldPack,
    {
      ko: "손발 끝이 차거나 저리면 묶은 것을 느슨하게 하세요.",
      en: "Loosen the ties if fingers or toes turn cold or numb.",
    },
    {
      ko: "구급차가 필요 없다면 바로 정형외과나 응급실로 가세요.",
      en: "If no ambulance is needed, go straight to an orthopedic clinic or an ER.",
    },
  ],
  warnings: [
    { ko: "휜 뼈나 빠진 관절을 맞추려 하지 마세요.", en: "Do not try to straighten a bone or put a joint back." },
    {
      ko: "수술이 필요할 수 있으니 진료 전에는 먹거나 마시지 마세요.",
      en: "Do not eat or drink until seen, in case surgery is needed.",
    },
  ],
  callWhen: [
    {
      ko: "뼈가 보이거나, 손발 끝이 파랗거나 감각이 없을 때",
      en: "Bone is showing, or the hand or foot is blue or numb",
    },
    { ko: "목, 등, 골반, 엉덩이, 허벅지를 다쳤을 때", en: "It is the neck, back, pelvis, hip or thigh" },
    callIf.shock,
  ],
  nextIds: ["heavy-bleeding"],
  source: "Nemours KidsHealth, First aid: broken bones",
  sourceUrl: "https://kidshealth.org/en/teens/broken-bones-first-aid.html",
  reviewedOn: "2027-01-07",
};
