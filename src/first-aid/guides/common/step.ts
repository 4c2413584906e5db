/** Steps that several guides share, so that each is worded once. */

export const callAndSendForAed = {
  ko: "스피커폰으로 119에 전화하고, 주변 사람에게 자동심장충격기(AED)를 부탁하세요.",
  en: "Call 119 on speaker, and send someone for an AED.",
};

export const checkBreathing = {
  ko: "10초 안에 숨을 확인하세요. 숨이 없거나 헐떡이기만 하면 바로 시작하세요.",
  en: "Check breathing for up to 10 seconds. If there is none, or only gasps, start now.",
};
