/** Signs and questions about poisons and harm from the surroundings. */
import { answer, ask, no, notSure, redFlag, yes } from "../../authoring";
import * as sign from "../../blocks/signs";

export const slowBreathing = redFlag(
  "slow-breathing",
  "숨이 느리거나 불규칙하거나 힘겨워요",
  "Breathing is slow, uneven or a struggle",
  "breathing-trouble",
);

export const unevenHeart = redFlag(
  "uneven-heart",
  "가슴이 아프거나 맥박이 매우 빠르거나 느리거나 불규칙해요",
  "Chest pain, or a very fast, slow or uneven heartbeat",
  "waiting-for-help",
);

export const takenOnPurpose = redFlag(
  "self-harm",
  "스스로를 해치려고 일부러 먹었어요",
  "It was taken on purpose, to self-harm",
  "poisoning",
);

export const containerAtHand = ask(
  "container",
  "용기나 포장, 약 봉투를 가져갈 수 있나요?",
  "Can the container or packet be brought along?",
  [yes(), no],
);

export const vomitedSince = ask("vomited", "그 뒤로 토했나요?", "Any vomiting since?", [
  sign.vomitedBlood,
  answer("without-blood", "토했지만 피는 없었어요", "Yes, with no blood"),
  no,
]);

export const heartOrLungDisease = ask("heart-or-lung", "심장이나 폐 질환이 있나요?", "Any heart or lung disease?", [
  yes(),
  no,
  notSure(),
]);

export const lowBodyTemperature = redFlag(
  "too-cold",
  "체온이 35 °C보다 낮아요",
  "A temperature under 35 °C (95 °F)",
  "cold-injury",
);
