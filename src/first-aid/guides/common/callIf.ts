/** Reasons to call 119 that several guides share, so that each is worded once. */

export const noResponse = { ko: "불러도 반응이 없을 때, 바로", en: "At once, if there is no response" };

export const abnormalBreathing = {
  ko: "숨을 쉬지 않거나 가끔 헐떡이기만 할 때",
  en: "There is no breathing, or only occasional gasps",
};
