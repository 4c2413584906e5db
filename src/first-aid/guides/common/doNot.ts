/** Warnings that several guides share, so that each is worded once. */

export const cprIfResponsive = {
  ko: "반응이 있거나 숨을 정상적으로 쉬면 가슴을 누르지 마세요.",
  en: "Do not push on the chest of someone who responds or breathes normally.",
};

export const pauseCpr = {
  ko: "가슴 압박을 10초 넘게 멈추지 마세요.",
  en: "Do not stop pushing for more than 10 seconds.",
};

export const prickOrDose = {
  ko: "손을 따거나 우황청심원을 먹이지 마세요.",
  en: "Do not prick the fingers or give cheongsimwon (a herbal pill).",
};

export const shakeBaby = { ko: "아기를 절대 흔들지 마세요.", en: "Never shake a baby." };

export const sweepMouth = {
  ko: "이물질이 안 보이면 입에 손가락을 넣지 마세요.",
  en: "Do not reach into the mouth for something you cannot see.",
};

export const giveByMouth = { ko: "물, 음식, 약을 먹이지 마세요.", en: "Do not give food, drink or medicine by mouth." };

export const leaveAlone = { ko: "혼자 두지 마세요.", en: "Do not leave them alone." };

export const drive = { ko: "아픈 사람이 직접 운전하게 하지 마세요.", en: "Do not let the person who is ill drive." };

export const pullOutObject = {
  ko: "깊이 박힌 물체를 뽑지 마세요.",
  en: "Do not pull out anything stuck deep in a wound.",
};

export const causeVomiting = { ko: "억지로 토하게 하지 마세요.", en: "Do not try to cause vomiting." };

export const folkDressing = {
  ko: "상처에 된장, 소주, 담뱃가루를 바르지 마세요.",
  en: "Do not put doenjang (soybean paste), soju or tobacco on the wound.",
};

export const leftoverAntibiotics = {
  ko: "남은 항생제나 다른 사람의 약을 쓰지 마세요.",
  en: "Do not use leftover antibiotics or someone else's medicine.",
};

export const aspirinForChildren = {
  ko: "어린이와 청소년에게 아스피린을 주지 마세요.",
  en: "Do not give aspirin to a child or teenager.",
};

export const stopPrescribed = {
  ko: "처방받은 약을 의사나 약사와 상의 없이 끊거나 늘리지 마세요.",
  en: "Do not stop or increase a prescribed medicine without asking a doctor or pharmacist.",
};

export const washDown = {
  ko: "물이나 밥을 먹여 넘기려 하지 마세요.",
  en: "Do not try to wash it down with water or rice.",
};

export const popBlisters = {
  ko: "물집을 터뜨리거나 껍질을 벗기지 마세요.",
  en: "Do not pop blisters or peel the skin.",
};

export const moveInjured = {
  ko: "불이나 달리는 차 같은 위험이 없으면 옮기지 마세요.",
  en: "Do not move them unless there is danger, such as fire or traffic.",
};

export const removeHelmet = {
  ko: "숨을 정상적으로 쉬면 헬멧을 벗기지 마세요.",
  en: "Do not take off a helmet if they are breathing normally.",
};

export const doubleUp = {
  ko: "종합감기약과 해열진통제를 겹쳐 먹지 마세요. 같은 성분이 들어 있을 수 있어요.",
  en: "Do not take a cold remedy and a painkiller together. They may hold the same drug.",
};

export const sweatItOut = {
  ko: "두꺼운 이불이나 사우나로 땀을 빼지 마세요.",
  en: "Do not try to sweat it out with heavy blankets or a sauna.",
};

export const honeyForBabies = { ko: "돌 전 아기에게 꿀을 먹이지 마세요.", en: "Do not give honey to a baby under 1." };

export const rubEye = { ko: "눈을 비비거나 누르지 마세요.", en: "Do not rub or press on the eye." };

export const probeEar = {
  ko: "귀에 면봉, 귀이개, 기름을 넣지 마세요.",
  en: "Do not put cotton swabs, ear picks or oil in the ear.",
};

export const prickForStomach = {
  ko: "체했다고 손을 따지 마세요. 감염될 수 있고 진료가 늦어져요.",
  en: "Do not prick the fingers for an upset stomach. It risks infection and delays care.",
};

export const heatOnSkin = {
  ko: "찜질팩을 맨살에 대거나 댄 채로 잠들지 마세요.",
  en: "Do not put a heat pack on bare skin or fall asleep on it.",
};

export const eatHarshFood = {
  ko: "술, 커피, 기름지거나 매운 음식을 먹지 마세요.",
  en: "Do not have alcohol, coffee, or greasy or spicy food.",
};
