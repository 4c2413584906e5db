/** Warnings that several guides share, so that each is worded once. */

export const cprIfResponsive = {
  ko: "반응이 있거나 숨을 정상적으로 쉬면 가슴을 누르지 마세요.",
  en: "Do not push on the chest of someone who responds or breathes normally.",
};

export const pauseCpr = {
  ko: "가슴 압박을 10초 넘게 멈추지 마세요. 맥박을 찾느라 시간을 쓰지 마세요.",
  en: "Do not stop pushing for more than 10 seconds, or spend time feeling for a pulse.",
};
