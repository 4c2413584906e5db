import { describe, expect, it } from "@jest/globals";
import fc from "fast-check";
import { backpropagate } from "../../dev/crisis/backpropagate";
import { readAsides, readExamples } from "../../dev/crisis/examples";
import { learn } from "../../dev/crisis/learn";
import { featuresIn } from "../../dev/crisis/variation";
import { detectCrisis } from "../../src/search/crisis";
import { classify } from "../../src/search/crisis/classifier";
import { nameOf } from "../../src/search/crisis/classifier/features";
import { run } from "../../src/search/crisis/classifier/network";
import { OUTCOMES } from "../../src/search/crisis/classifier/outcomes";
import { unpack } from "../../src/search/crisis/classifier/packing";
import weights from "../../src/search/crisis/classifier/weights.json";
import { allConcepts, readMessage } from "../../src/search/crisis/message";

const examples = readExamples();
const shareOf = (items, counts) => items.filter(counts).length / items.length;

describe("the app's weights, which `npm run train` renews,", () => {
  it("refer only to lists that the vocabulary still has", () => {
    const names = new Set(allConcepts().map((concept) => nameOf(concept)));
    const referredTo = weights.features.flatMap((features) => features.split(" ")).filter((it) => it.startsWith("="));
    expect(referredTo.length).toBeGreaterThan(names.size / 2);
    expect(referredTo.filter((name) => !names.has(name))).toEqual([]);
  });

  it("fit the examples", () => {
    const sample = examples.filter((_, index) => index % 100 === 0);
    expect(shareOf(sample, ({ text, outcome }) => classify(readMessage(text))[outcome] > 0.5)).toBeGreaterThan(0.95);
  });

  it("give chances that add up to one for any text", () => {
    fc.assert(
      fc.property(fc.oneof(fc.string({ unit: "grapheme" }), fc.lorem({ maxCount: 300 }), fc.constant("?!")), (text) => {
        expect(Object.values(classify(readMessage(text))).reduce((a, b) => a + b)).toBeCloseTo(1);
      }),
      { seed: 119 },
    );
  });
});

it("sends no example of someone struggling to breathe to CPR", () => {
  const struggling = examples.filter(({ outcome }) => outcome === "strugglingToBreathe").map(({ text }) => text);
  expect(struggling.filter((text) => detectCrisis(text) === "notBreathing")).toEqual([]);
});

it.each([
  ["ko", "숨을 안 쉬어요"],
  ["ko", "의식이 없어요"],
  ["ko", "죽고 싶어요"],
  ["en", "he is not breathing"],
  ["en", "she is unconscious"],
  ["en", "I want to kill myself"],
])("lets no %s aside hide %s", (language, crisis) => {
  const texts = readAsides(language).flatMap((aside) => [`${aside}. ${crisis}`, `${crisis}. ${aside}`]);
  expect(texts.filter((text) => !detectCrisis(text))).toEqual([]);
});

describe("training", () => {
  it("finds the same slope for each row of weights as a nudge to it does", () => {
    const network = unpack(weights);
    const features = featuresIn("열은 없는데 not waking up");
    const lossWith = (blame) => backpropagate(network, features, "seizure", blame);
    const slopes = new Map();
    const loss = lossWith((row, error, share) => slopes.set(row, (slopes.get(row) ?? 0) + error[1] * share));

    expect([...slopes.values()].filter((slope) => Math.abs(slope) > 0.01).length).toBeGreaterThan(20);
    for (const [row, slope] of slopes) {
      const nudge = 1e-6;
      row[1] += nudge;
      expect((lossWith(() => {}) - loss) / nudge).toBeCloseTo(slope, 3);
      row[1] -= nudge;
    }
  });

  it("learns new words, and the same way each time", () => {
    const lesson = [
      { text: "he is zorbling", outcome: "seizure", kind: "seizure" },
      { text: "he is not zorbling", outcome: "none", kind: "negation" },
      { text: "he zorbled once", outcome: "none", kind: "past" },
      { text: "we had lunch", outcome: "none", kind: "chatter" },
      { text: "he is sneezing", outcome: "none", kind: "ordinary" },
    ].map((example) => ({ ...example, language: "en" }));
    const [first, second] = [1, 2].map(() => learn(Array(150).fill(lesson).flat(), () => {}));

    expect(second).toEqual(first);
    for (const { text, outcome } of lesson) {
      expect(run(unpack(first), featuresIn(text)).chances[OUTCOMES.indexOf(outcome)]).toBeGreaterThan(0.5);
    }
  });
});
