import { describe, expect, it } from "@jest/globals";
import fc from "fast-check";
import { normalize } from "../../src/search/normalize";

describe("normalize", () => {
  it.each([
    ["  ＣＡＮ’T \n “Breathe” ", `can't "breathe"`],
    ["두\u200b통", "두통"],
    ["의식".normalize("NFD"), "의식"],
    ["ㅇㅡㅣㅅㅣㄱㅇㅣ ㅇㅓㅂㅅㅇㅓ", "의식이 없어"],
    ["수ㅁ이 차요", "숨이 차요"],
    ["아파요ㅠㅠ많이ㅋㅋ", "아파요 많이"],
  ])("%s → %s", (typed, folded) => expect(normalize(typed)).toBe(folded));

  it("leaves no loose letter in any jumble of jamo", () => {
    const jamo = fc.integer({ min: 0x3131, max: 0x3163 }).map((code) => String.fromCharCode(code));
    const jumble = fc.string({ unit: fc.oneof(jamo, fc.constantFrom(..."가숨왜닭의 ")) });
    fc.assert(
      fc.property(jumble, (text) => !/[ㄱ-ㅣ\u1100-\u11ff]/.test(normalize(text))),
      { seed: 119, numRuns: 1000 },
    );
  });
});
