import { describe, expect, jest, test } from "@jest/globals";
import { placeCall } from "../../src/emergency/placeCall";
import { messageFor119, smsUrl } from "../../src/emergency/report";
import { situationOfCheck, situationOfText } from "../../src/emergency/situation";
import { en } from "../../src/i18n/en";
import { ko } from "../../src/i18n/ko";
import { shareText } from "../../src/i18n/shareText";
import { translators } from "../../src/i18n/translate";
import { checkFor } from "../support/answering";

describe("the text to 119", () => {
  test("gives the symptom, the finding and the position in Korean, and says that the sender speaks English", () => {
    const situation = situationOfCheck(checkFor("headache", ["thunderclap"]));
    const fix = { lat: 37.497912, lng: 127.027619, accuracyM: 11.2 };
    const message = messageFor119(translators.ko, { situation, fix, speaks: "en" });

    expect(message).toContain(`상황: 두통 / ${situation.trigger.ko}`);
    expect(message).toContain("위도 37.49791, 경도 127.02762 (오차 약 12 m)");
    expect(message).toContain("영어");
  });

  test("has no position when the real one is unknown", () => {
    const message = messageFor119(translators.ko, { situation: situationOfText("choking", "choking"), speaks: "ko" });
    expect(message).toContain("기도 막힘");
    expect(message).not.toMatch(/위도|undefined|false/);
  });

  test("gives no age that the user did not choose", () => {
    const situation = situationOfText("notBreathing", "신생아가 숨을 안 쉬어요");
    expect(situation.aidFor).toEqual({ age: "infant" });
    expect(messageFor119(translators.ko, { situation, speaks: "ko" })).not.toContain("개월");
  });

  test("stays text inside the link", () => {
    expect(smsUrl("a&b=c#d", "android")).toBe("sms:119?body=a%26b%3Dc%23d");
    expect(smsUrl("a b", "ios")).toBe("sms:119&body=a%20b");
  });
});

test("shared text leaves out the typed words, the note and the coordinates", () => {
  const check = {
    ...checkFor("headache", ["after-blow"], { inputText: "typed-words" }),
    note: "my-note",
    lat: 37.4979,
    lng: 127.0276,
  };
  const text = shareText(check, "en");
  expect(text).toContain("Headache: Emergency room now");
  expect(text).toContain(en.disclaimer.line);
  expect(text).not.toMatch(/typed-words|my-note|37\.49|127\.02/);
});

test.each([
  ["a phone", true, () => Promise.resolve(), 0],
  ["a phone that refuses the link", true, () => Promise.reject(new Error()), 1],
  ["a tablet that takes the link", false, () => Promise.resolve(), 1],
  ["a tablet that refuses it", false, () => Promise.reject(new Error()), 1],
])(
  "calling from %s always tries the dialer, and shows the number when in doubt",
  async (_device, hasDialer, result, shown) => {
    const open = jest.fn(result);
    const showNumber = jest.fn();
    placeCall({ open, hasDialer: () => hasDialer }, "119", showNumber);
    await new Promise(setImmediate);
    expect(open).toHaveBeenCalledWith("tel:119");
    expect(showNumber).toHaveBeenCalledTimes(shown);
  },
);

test("each Korean text takes the same values as its English one", () => {
  const placeholders = (tree) =>
    typeof tree === "string"
      ? [...new Set(tree.match(/%\{\w+\}/g))].sort()
      : Object.fromEntries(Object.entries(tree).map(([key, branch]) => [key, placeholders(branch)]));
  expect(placeholders(ko)).toEqual(placeholders(en));
});
