import { anyOf, ask, needsEr, no, notSure, redFlag, yes } from "../../authoring";
import * as sign from "../../blocks/signs";

// Findings

export const suddenLossOfBalance = redFlag(
  "balance",
  "갑자기 중심을 못 잡아 혼자 서거나 걸을 수 없어요",
  "Suddenly too unsteady to stand or walk without help",
  "stroke",
);

export const nearFumes = redFlag(
  "fumes",
  "보일러, 난로, 숯불 근처에서 시작됐거나 같은 방 사람들도 아파요",
  "It began near a boiler, heater or charcoal fire, or others in the room have it too",
  "smoke-or-gas",
);

export const climbingWeakness = redFlag(
  "climbing",
  "양쪽 다리의 힘 빠짐이나 저림이 몇 시간, 며칠 새 위로 올라와요",
  "Weakness or numbness climbing up both legs over hours or days",
  "waiting-for-help",
);

export const saddleNumbness = redFlag(
  "saddle",
  "사타구니나 항문 주위 감각이 없거나, 갑자기 대소변 조절이 안 돼요",
  "Numb around the groin or bottom, or new loss of bladder or bowel control",
  "waiting-for-help",
);

export const nerveSignsAfterInjury = redFlag(
  "after-injury",
  "머리, 목, 허리를 다친 뒤 힘이 빠지거나 감각이 없어요",
  "Weakness or numbness after an injury to the head, neck or back",
  "spine-injury",
);

export const coldLimb = redFlag(
  "cold-limb",
  "팔이나 다리 하나가 갑자기 차갑고 창백하며 아파요",
  "One arm or leg is suddenly cold, pale and painful",
  "waiting-for-help",
);

export const faintAfterAllergen = redFlag(
  "faint-with-hives",
  "음식, 약, 벌 쏘임 직후에 두드러기나 부기와 함께 쓰러질 것 같아요",
  "Faint, with hives or swelling, soon after a food, medicine or sting",
  "anaphylaxis",
);

export const faintWithBellyPain = redFlag(
  "belly-pain",
  "쓰러질 듯하면서 배나 허리가 갑자기 심하게 아프거나, 임신일 수 있는데 배가 아프거나 하혈해요",
  "Faintness with sudden bad belly or back pain, or with pain or bleeding when possibly pregnant",
  "waiting-for-help",
);

export const dementiaSuddenlyWorse = needsEr(
  "dementia-worse",
  "치매가 있는데 며칠 새 평소보다 부쩍 나빠졌어요",
  "Known dementia has become much worse within days",
  "confusion",
);

export const recentStrokeSigns = needsEr(
  "passed-stroke-signs",
  "최근 일주일 안에 한쪽 마비나 어눌한 말이 왔다가 사라졌어요",
  "A weak or numb side or slurred speech came and went in the past week",
  "stroke",
);

export const slowChangeAfterHeadBlow = needsEr(
  "earlier-blow",
  "최근 몇 주 안에 머리를 부딪친 뒤로 점점 나빠져요",
  "Getting steadily worse since a blow to the head in recent weeks",
  "head-injury",
);

// Questions

export const strokeCheck = anyOf(
  "stroke-check",
  "웃어 보고, 두 팔을 들고, 말해 보세요. 지금 이런가요?",
  "Try smiling, raising both arms and speaking. Is any of this new?",
  [sign.strokeSigns, sign.suddenSightLoss, suddenLossOfBalance],
);

export const strokeHistory = ask(
  "stroke-history",
  "뇌졸중을 앓았거나 고혈압, 당뇨, 부정맥이 있나요?",
  "Any past stroke, high blood pressure, diabetes or irregular heartbeat?",
  [yes(), no, notSure()],
);
