import { describe, expect, it } from "@jest/globals";
import { conceptsIn, entriesOf } from "../../src/search/crisis/engine/patterns";
import { respell } from "../../src/search/crisis/engine/respell";
import { AGE } from "../../src/search/crisis/vocabulary/age";
import { DENIAL } from "../../src/search/crisis/vocabulary/denial";
import { BY_PRIORITY } from "../../src/search/crisis/vocabulary/priority";
import { normalize } from "../../src/search/normalize";

const patterns = [...BY_PRIORITY.map(({ signs }) => signs), ...Object.values(AGE), ...Object.values(DENIAL)];
const entries = conceptsIn(patterns).flatMap(entriesOf);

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
