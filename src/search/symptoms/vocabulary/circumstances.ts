type Circumstance = { concept: string; turns: Record<string, string> };

/** Who the text is about turns some symptoms into others. The first concept that the text mentions applies. */
export const CIRCUMSTANCES: Circumstance[] = [
  {
    concept: "PREGNANT",
    turns: {
      "nausea-vomiting": "pregnancy-vomiting",
      "abdominal-pain": "pregnancy-bleeding-or-pain",
      "pelvic-pain": "pregnancy-bleeding-or-pain",
      "menstrual-cramps": "pregnancy-bleeding-or-pain",
      "vaginal-bleeding": "pregnancy-bleeding-or-pain",
    },
  },
  {
    concept: "CHILD",
    turns: {
      fever: "child-fever",
      cough: "child-cough",
      "nausea-vomiting": "child-vomiting",
      diarrhea: "child-diarrhea",
      rash: "child-rash",
      "abdominal-pain": "child-abdominal-pain",
      "loss-of-appetite": "poor-feeding",
      jaundice: "newborn-jaundice",
    },
  },
];

/** These come along with many complaints, so they give way to another that is named beside them. */
export const OFTEN_SECONDARY = [
  "fatigue",
  "insomnia",
  "anxiety",
  "loss-of-appetite",
  "itching",
  "body-aches",
  "joint-pain",
  "boil-or-lump",
  "common-cold",
  "medicine-side-effect",
];

/** These win a tie, and come first while a word is half typed. */
export const MOST_COMMON = [
  "fever",
  "common-cold",
  "headache",
  "dizziness",
  "red-eye",
  "ear-pain",
  "runny-stuffy-nose",
  "sore-throat",
  "toothache",
  "chest-pain",
  "shortness-of-breath",
  "cough",
  "abdominal-pain",
  "nausea-vomiting",
  "diarrhea",
  "back-pain",
  "rash",
];
