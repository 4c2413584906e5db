/** Steps that several guides share, so that each is worded once. */

export const call119 = { ko: "119에 전화하고 스피커폰을 켜세요.", en: "Call 119 and put the phone on speaker." };

export const callAndSendForAed = {
  ko: "스피커폰으로 119에 전화하고, 주변 사람에게 자동심장충격기(AED)를 부탁하세요.",
  en: "Call 119 on speaker, and send someone for an AED.",
};

export const checkBreathing = {
  ko: "10초 안에 숨을 확인하세요. 숨이 없거나, 헐떡이기만 하거나, 잘 모르겠으면 바로 가슴 압박을 시작하세요.",
  en: "Check breathing for up to 10 seconds. If there is none, only gasps, or you cannot tell, start chest pushes now.",
};

export const cprIfNeeded = {
  ko: "반응이 없고 숨을 정상적으로 쉬지 않으면 심폐소생술을 시작하세요.",
  en: "If they do not respond and are not breathing normally, start CPR.",
};

export const sideIfDrowsy = {
  ko: "숨은 쉬는데 처지거나 토하면 옆으로 눕히세요.",
  en: "If they are breathing but drowsy or vomiting, roll them onto their side.",
};

export const keepWarm = { ko: "담요나 겉옷을 덮어 따뜻하게 해 주세요.", en: "Keep them warm with a blanket or coat." };

export const coldPack = {
  ko: "수건에 싼 얼음주머니를 한 번에 20분 이내로 대세요.",
  en: "Hold a cold pack wrapped in a towel on it, for up to 20 minutes at a time.",
};

export const askAboutPainRelief = {
  ko: "통증이 힘들면 나이, 임신 여부, 먹는 약을 약사에게 알리고 진통제를 상담하세요.",
  en: "For pain relief, ask a pharmacist. Mention age, pregnancy and other medicines.",
};

export const gatherMedicines = {
  ko: "먹고 있는 약이나 약 봉투를 챙기세요.",
  en: "Gather current medicines, or their packets, to show the staff.",
};

export const removeRings = {
  ko: "붓기 전에 반지, 시계, 조이는 것을 빼세요.",
  en: "Take off rings, watches and anything tight before swelling starts.",
};

export const repeatChildCpr = {
  ko: "구급대가 넘겨받거나 아이가 깨어날 때까지 압박 30번, 숨 2번을 반복하세요.",
  en: "Repeat 30 pushes and 2 breaths until the crew takes over or the child wakes.",
};

export const useAed = {
  ko: "자동심장충격기가 오면 바로 켜고 음성 안내를 따르세요.",
  en: "When the AED arrives, turn it on and do what it says.",
};

export const encourageCoughing = {
  ko: "세게 기침할 수 있으면 등을 치지 말고 계속 기침하게 하세요.",
  en: "If they can cough hard, let them keep coughing, with no back blows.",
};

export const cprIfChokingCollapses = {
  ko: "의식을 잃으면 바닥에 눕혀 심폐소생술을 하세요. 숨을 불어넣기 전에 입안을 보고, 보이는 것만 꺼내세요.",
  en: "If they stop responding, lay them on the floor and start CPR. Before breaths, look in the mouth and take out only what you can see.",
};

export const checkAfterChoking = {
  ko: "이물질이 나왔어도 바로 진료를 받으세요.",
  en: "Even if it comes out, have a doctor check them right away.",
};

export const loosenClothes = {
  ko: "목, 가슴, 허리를 조이는 옷을 풀어 주세요.",
  en: "Loosen anything tight at the neck, chest and waist.",
};

export const washWithSoap = {
  ko: "그 부위를 비누와 물로 부드럽게 씻으세요.",
  en: "Wash the area gently with soap and water.",
};

export const restAndDrink = { ko: "푹 쉬면서 수분을 자주 보충하세요.", en: "Rest, and keep up fluids." };

export const saltWaterRinse = {
  ko: "따뜻한 소금물로 헹구고 뱉으세요. 어린아이에게는 시키지 마세요.",
  en: "Rinse or gargle with warm salt water and spit it out. Skip this for young children.",
};

export const blandMeals = {
  ko: "먹을 수 있으면 죽처럼 순한 음식을 조금씩 드세요.",
  en: "When you can eat, have small amounts of plain food, like rice porridge.",
};

export const testIfMaybePregnant = {
  ko: "임신 가능성이 있으면 임신 검사를 하고 바로 진료를 받으세요.",
  en: "If pregnancy is possible, take a test and get care right away.",
};

export const recordTemperature = {
  ko: "체온을 재고 시각과 함께 적어 두세요.",
  en: "Take the temperature, and write it down with the time.",
};

export const coolSoftFood = { ko: "시원하고 부드러운 음식을 드세요.", en: "Eat cool, soft food." };

export const coolTheItch = { ko: "가려운 곳에 찬 물수건을 대세요.", en: "Lay a cool, wet cloth where it itches." };
