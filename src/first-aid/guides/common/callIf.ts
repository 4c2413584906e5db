/** Reasons to call 119 that several guides share, so that each is worded once. */

export const noResponse = { ko: "불러도 반응이 없을 때, 바로", en: "At once, if there is no response" };

export const abnormalBreathing = {
  ko: "숨을 쉬지 않거나 가끔 헐떡이기만 할 때",
  en: "There is no breathing, or only occasional gasps",
};

export const hardToBreathe = { ko: "숨쉬기 힘들거나 입술이 파래질 때", en: "Breathing is hard, or the lips turn blue" };

export const hardToWake = {
  ko: "깨우기 어렵거나, 헛소리를 하거나, 경련할 때",
  en: "They are hard to wake, confused, or have a seizure",
};

export const strokeSigns = {
  ko: "얼굴이 처지거나, 한쪽 힘이 빠지거나, 말이 어눌할 때",
  en: "The face droops, one side is weak, or speech is slurred",
};

export const heartSigns = {
  ko: "가슴이 조이거나 아프면서 식은땀이 나거나 숨이 찰 때",
  en: "There is chest pressure or pain with a cold sweat or breathlessness",
};

export const severeAllergy = {
  ko: "입술, 혀, 목이 붓거나 숨이 차거나 쓰러질 것 같을 때",
  en: "The lips, tongue or throat swell, breathing is hard, or they feel faint",
};

export const shock = {
  ko: "창백하고 식은땀이 나며 쓰러질 것 같을 때",
  en: "They are pale, clammy and close to fainting",
};

export const sepsisSigns = {
  ko: "열이나 오한과 함께 정신이 흐리거나, 숨이 가쁘거나, 피부가 얼룩덜룩할 때",
  en: "Fever or chills come with confusion, fast breathing or mottled skin",
};

export const meningitisSigns = {
  ko: "열이 나면서 목이 뻣뻣하거나, 눌러도 사라지지 않는 발진이 있을 때",
  en: "There is fever with a stiff neck, or a rash that does not fade when pressed",
};

export const bleedingWontStop = {
  ko: "피가 뿜어져 나오거나 10분간 세게 눌러도 멎지 않을 때",
  en: "Blood spurts, or does not stop after 10 minutes of firm pressure",
};

export const severeBellyPain = {
  ko: "배가 갑자기 심하게 아프거나 딱딱하게 굳을 때",
  en: "Belly pain is sudden and severe, or the belly is rigid",
};

export const gutBleeding = {
  ko: "피를 토하거나, 검은 변이나 혈변과 함께 어지러울 때",
  en: "They vomit blood, or feel faint with black or bloody stool",
};

export const worstHeadache = {
  ko: "갑자기 겪어 본 적 없는 심한 두통이 올 때",
  en: "A sudden headache is the worst they have had",
};

export const throatClosing = {
  ko: "침을 삼키지 못해 흘리거나, 숨 쉴 때 거친 소리가 날 때",
  en: "They drool because they cannot swallow, or breathing is harsh and noisy",
};

export const floppyChild = {
  ko: "아이가 축 늘어지거나, 깨우기 어렵거나, 피부가 파랗거나 얼룩덜룩할 때",
  en: "The child is floppy, hard to wake, blue or mottled",
};

export const childStrugglingToBreathe = {
  ko: "숨 쉴 때 끙끙거리거나, 갈비뼈 아래가 쑥 들어가거나, 숨을 멈출 때",
  en: "The child grunts, sucks in under the ribs, or has pauses in breathing",
};

export const youngBabyFever = {
  ko: "생후 3개월 미만 아기의 체온이 38 °C 이상이거나 36 °C 미만일 때",
  en: "A baby under 3 months is 38 °C (100.4 °F) or more, or under 36 °C (96.8 °F)",
};

export const selfHarm = {
  ko: "스스로를 해쳤거나 곧 해칠 것 같을 때",
  en: "Someone has hurt themselves, or may be about to",
};

export const suddenSightLoss = { ko: "갑자기 눈이 보이지 않을 때", en: "Sight is suddenly lost" };

export const airwayBlocked = {
  ko: "소리를 못 내거나, 기침을 못 하거나, 숨을 못 쉴 때",
  en: "They cannot make a sound, cough or breathe",
};

export const blueOrLimp = { ko: "얼굴이 파래지거나 몸이 늘어질 때", en: "They turn blue or go limp" };

export const cannotMoveLimbs = { ko: "팔다리에 힘이 없거나 감각이 둔할 때", en: "The arms or legs are weak or numb" };

export const soakingPads = {
  ko: "1시간 안에 생리대가 흠뻑 젖는 출혈이 이어질 때",
  en: "Bleeding keeps soaking a pad within an hour",
};

export const painInPregnancy = {
  ko: "임신 가능성이 있는데 아랫배나 어깨 끝이 날카롭게 아플 때",
  en: "Pregnancy is possible, with sharp pain low in the belly or at the shoulder tip",
};

export const legClotSigns = {
  ko: "한쪽 다리가 붓고 아프면서 숨이 차거나 가슴이 아플 때",
  en: "One leg is swollen and sore, with breathlessness or chest pain",
};

export const saddleNumbness = {
  ko: "항문 주위 감각이 둔하거나, 두 다리 힘이 빠지거나, 대소변 조절이 안 될 때",
  en: "The groin or buttocks go numb, both legs weaken, or bladder or bowel control changes",
};

export const peelingRash = {
  ko: "열이 나면서 피부가 넓게 벗겨지거나 입과 눈이 헐 때",
  en: "There is fever with widely peeling skin, or sores in the mouth and eyes",
};

export const greenVomit = {
  ko: "초록색이나 피를 토하거나, 딸기잼 같은 변을 볼 때",
  en: "Vomit is green or bloody, or stool looks like red jelly",
};

export const piercedEye = {
  ko: "눈에 무언가 박혔거나 눈알이 찢어졌을 때",
  en: "Something is stuck in the eye, or the eyeball is cut",
};

export const coughingBlood = {
  ko: "기침에 피가 살짝 비치는 정도보다 많이 나오거나 숨이 찰 때",
  en: "A cough brings up more than streaks of blood, or they are breathless",
};
