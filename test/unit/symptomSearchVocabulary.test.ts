import { expect, it } from "@jest/globals";
import { difference } from "es-toolkit/array";
import { SYMPTOMS } from "../../src/catalog";
import { isConcept, listOf, partsOf, slotsOf } from "../../src/search/symptoms/engine/notation";
import { CONCEPTS, SIGNS } from "../../src/search/symptoms/vocabulary";
import { CIRCUMSTANCES, MOST_COMMON, OFTEN_SECONDARY } from "../../src/search/symptoms/vocabulary/circumstances";

const ids = SYMPTOMS.map(({ id }) => id);
const namesInSigns = Object.values(SIGNS)
  .flatMap((lists) => Object.values(lists).flatMap(listOf))
  .flatMap((sign) => partsOf(sign).flatMap(({ anyOf }) => anyOf));

it("names only symptoms that the catalog has", () => {
  const turned = CIRCUMSTANCES.flatMap(({ turns }) => Object.entries(turns).flat());
  expect(difference([...Object.keys(SIGNS), ...turned, ...MOST_COMMON, ...OFTEN_SECONDARY], ids)).toEqual([]);
});

it("uses only concepts that are defined", () => {
  expect(difference(namesInSigns.filter(isConcept), Object.keys(CONCEPTS))).toEqual([]);
});

it("holds only words that a text can be split into", () => {
  const expressions = [...namesInSigns.filter((name) => !isConcept(name)), ...Object.values(CONCEPTS).flatMap(listOf)];
  const words = expressions.flatMap((expression) => slotsOf(expression).flat());
  expect(words.filter((word) => !/^([가-힣]+|[a-z]+|[\d.]+~[\d.]+)$/.test(word))).toEqual([]);
});
