import { describe, expect, it } from "@jest/globals";
import { entriesOf } from "../../src/search/crisis/engine/patterns";
import { respell } from "../../src/search/crisis/engine/respell";
import { allConcepts } from "../../src/search/crisis/message";
import { normalize } from "../../src/search/normalize";

const entries = allConcepts().flatMap(entriesOf);

describe("every entry of the vocabulary", () => {
  it("is plain words, numbers and choices, with any gap between them", () => {
    const word = "([a-z]+|[가-힣]+|\\d+(~\\d+)?)";
    const wellFormed = new RegExp(`^${word}((/| | \\.{3} )${word})*$`);
    expect(entries.filter((entry) => !wellFormed.test(entry))).toEqual([]);
  });

  it("uses the standard spelling, without which it could never match", () => {
    expect(entries.filter((entry) => respell(normalize(entry)) !== entry)).toEqual([]);
  });
});
