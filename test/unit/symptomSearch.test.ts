import { describe, expect, it } from "@jest/globals";
import fc from "fast-check";
import { SYMPTOMS } from "../../src/catalog";
import { searchSymptoms } from "../../src/search/symptomSearch";

const found = (text: string) => searchSymptoms(text).map(({ symptomId }) => symptomId);

const LEADS: Record<string, Record<string, string>> = {
  "a body part with a sensation, in any order": {
    "가슴이 아파요": "chest-pain",
    "I feel like my head will burst": "headache",
    "너무 쑤셔요 무릎이": "knee-pain",
    "a throbbing pain in my left heel": "foot-pain",
    "my back hurts me a lot": "back-pain",
    "muscle pain in my hip": "hip-pain",
    "half her face is drooping": "facial-droop",
  },
  "a long story": {
    "안녕하세요 20대 여자입니다 일주일 전부터 오른쪽 관자놀이 쪽이 콕콕 찌르듯이 아픈데 왜 그런가요": "headache",
    "오늘 아침부터 왼쪽 아랫배가 콕콕 찌르듯이 아파요 생리는 지난주에 끝났고요": "abdominal-pain",
    "Hi all, I came back from a trip on Monday and ever since then it stings whenever I pee": "painful-urination",
  },
  "native expressions, dialect and slang": {
    체했어요: "indigestion",
    "등에 담이 걸렸나 봐요": "back-pain",
    "어금니가 욱신욱신": "toothache",
    "물팍이 쑤셔서 못 걷겄어": "knee-pain",
    "I've had the runs all day": "diarrhea",
    "absolutely knackered": "fatigue",
  },
  homonyms: {
    "목이 아파요": "sore-throat",
    "침 삼킬 때 목이 아파요": "sore-throat",
    "목을 돌리면 아파요": "neck-pain",
    "목이 너무 말라요": "dehydration",
    "어제부터 팔 아파": "arm-pain",
    "몸을 돌릴 때 허리가 아파요": "back-pain",
    "손목이 시큰해요": "wrist-pain",
    "이가 욱신거려요": "toothache",
    "배 타고 왔더니 어지러워요": "dizziness",
    "my headache came back": "headache",
    "손 주변이 아파요": "hand-finger-pain",
    "I can't move my back": "back-pain",
    "I caught a cold": "common-cold",
    "I feel so cold": "chills",
    "a long period of knee pain": "knee-pain",
  },
  "missing spaces": {
    어제부터배가너무아파요: "abdominal-pain",
    소변볼때따끔거림: "painful-urination",
    요즘잠이안와서: "insomnia",
    허벅지가시퍼렇게됐어요: "bruise",
    backpain: "back-pain",
    눈이가려워요: "itchy-dry-eyes",
  },
  typos: {
    두퉁: "headache",
    어지로워요: "dizziness",
    "채한 거 같아요": "indigestion",
    hedache: "headache",
    "my sholder hurts": "shoulder-pain",
    "been vomitting since lunch": "nausea-vomiting",
  },
  "who it is about": {
    "열이 나요": "fever",
    "15개월 아기가 열이 나요": "child-fever",
    "3개월째 기침을 해요": "cough",
    "my 2 year old keeps throwing up": "child-vomiting",
    "25살 아들이 열이 나요": "fever",
    "아이 둘 키우는 주부인데 기침이 나요": "cough",
    "임신 8주인데 배가 아파요": "pregnancy-bleeding-or-pain",
    "I'm not pregnant but I feel queasy": "nausea-vomiting",
  },
  "a cause above its effects": {
    "개한테 물려서 손이 아파요": "animal-bite",
    "hit my head and now I feel sick": "head-injury",
    "기침할 때 피가 섞여 나와요": "coughing-blood",
  },
  "a negation that is the complaint": {
    "잠이 안 와요": "insomnia",
    "요즘 통 입맛이 없네": "loss-of-appetite",
    "열이 떨어지지 않아요": "fever",
    "I don't see the point in living": "self-harm-thoughts",
    "I wish I could go to sleep and never wake up": "self-harm-thoughts",
    "배가 아픈 게 안 나아요": "abdominal-pain",
    "가슴 통증이 줄지 않아요": "chest-pain",
    "I've never had chest pain this bad": "chest-pain",
    "등이 안 아프다가 또 아파요": "back-pain",
    "혈변 괜찮을까요": "blood-in-stool",
    "맹장 아닌가요": "abdominal-pain",
    "can't pee": "cannot-urinate",
    "I can't stop coughing": "cough",
  },
  "mixed languages": { "머리 hurts": "headache", "fever가 있어요": "fever", "my 무릎 is sore": "knee-pain" },
  "a half-typed word": { 열: "fever", 배: "abdominal-pain", 두토: "headache", head: "headache", diar: "diarrhea" },
};

describe.each(Object.entries(LEADS))("%s", (_, leads) => {
  it.each(Object.entries(leads))("%s leads with %s", (text, symptomId) => {
    expect(found(text)[0]).toBe(symptomId);
  });
});

describe("a denied symptom", () => {
  it.each([
    ["열은 없고 기침만", "cough", "fever"],
    ["열은 나지 않고 목만 아파요", "sore-throat", "fever"],
    ["기침이나 열은 없고 콧물만 나요", "runny-stuffy-nose", "cough"],
    ["배는 안 아픈데 설사해요", "diarrhea", "abdominal-pain"],
    ["no fever, just a cough", "cough", "fever"],
    ["the baby has no fever but is vomiting", "child-vomiting", "child-fever"],
    ["no fever, cough", "cough", "fever"],
    ["no chest pain, fever or cough but dizzy", "dizziness", "fever"],
    ["my chest doesn't hurt but I feel dizzy", "dizziness", "chest-pain"],
  ])("%s leads with %s and leaves out %s", (text, stated, denied) => {
    expect(found(text)[0]).toBe(stated);
    expect(found(text)).not.toContain(denied);
  });
});

it.each([
  "",
  " ?! ",
  "asdfgh",
  "ㅁㄴㅇㄹ",
  "12345",
  "constructor",
  "no fever",
  "택배가 아직 안 왔어요",
  "눈이 많이 와서 길이 막혀요",
  "목요일에 열심히 공부했어요",
  "I will be back tomorrow",
  "we sat on the couch and watched a movie",
])("finds nothing in %j", (text) => {
  expect(found(text)).toEqual([]);
});

it.each([
  ["어제부터 무릎이 너무 아파서요.", "무릎이 너무 아파서요"],
  ["재보니 39도였어요", "39도였어요"],
  ["I'm LIGHT-HEADED!", "light-headed"],
  ["my knee has been ever so very sore", "knee … sore"],
  ["my sholder hurts", "sholder hurts"],
  ["두토", "두통"],
  ["headac", "Headache"],
  [`${"그러니까".repeat(15)}머리가아파요`, "두통"],
])("gives the reason for %s as %s", (text, matched) => {
  expect(searchSymptoms(text)[0]?.matched).toBe(matched);
});

it("gives at most five symptoms, each once, however long the text", () => {
  const ids = found("fever cough headache rash diarrhea dizzy earache ".repeat(3000));
  expect([ids.length, new Set(ids).size]).toEqual([5, 5]);
});

it.each(["ko", "en"] as const)("finds every symptom first by its own name in %s", (language) => {
  expect(SYMPTOMS.map(({ name }) => found(name[language])[0])).toEqual(SYMPTOMS.map(({ id }) => id));
});

it("finds every symptom by each of its synonyms", () => {
  expect(SYMPTOMS.flatMap(({ id, synonyms }) => synonyms.filter((text) => !found(text).includes(id)))).toEqual([]);
});

it("is not changed by case, spacing, curly quotes or decomposed Hangul", () => {
  const texts = fc.constantFrom(...Object.values(LEADS).flatMap(Object.keys));
  const habits = fc.subarray<(text: string) => string>([
    (text) => text.toUpperCase(),
    (text) => `\t${text.replaceAll(" ", " \u00a0\n")} `,
    (text) => text.replaceAll("'", "’"),
    (text) => text.normalize("NFD"),
  ]);
  fc.assert(
    fc.property(texts, habits, (text, changes) => {
      expect(searchSymptoms(changes.reduce((typed, change) => change(typed), text))).toEqual(searchSymptoms(text));
    }),
    { seed: 119, numRuns: 200 },
  );
});
