import { minBy, uniq } from "es-toolkit/array";
import { STRENGTHS, type Signs } from "../vocabulary/notation";
import { WEIGHT, type Clue } from "./clue";
import type { Mention, Reading } from "./lexicon";
import { isConcept, listOf, partsOf, type Part } from "./notation";
import { distance, nearness } from "./passage";

type Sign = { symptomId: string; weight: number; parts: Part[] };

/** The most words that may stand between parts joined by "&". */
const CLOSE = 2;
/** Each further part makes a sign more particular: "blood + stool" says more than "stool". */
const BONUS_PER_PART = 0.08;

function indexBy<Item>(items: Item[], keysOf: (item: Item) => string[]): Map<string, Item[]> {
  const index = new Map<string, Item[]>();
  for (const item of items) for (const key of keysOf(item)) index.set(key, (index.get(key) ?? []).concat([item]));
  return index;
}

/** Follows a sign from a mention of its first part to the nearest mention of each next part. */
function follow({ symptomId, weight, parts }: Sign, first: Mention, reading: Reading, said: Map<string, Mention[]>) {
  const spans = [first];
  let apart = 0;
  for (const { anyOf, mustBeClose } of parts.slice(1)) {
    const anchors = mustBeClose ? spans.slice(-1) : spans;
    const away = (mention: Mention) => Math.min(...anchors.map((anchor) => distance(reading, anchor, mention)));
    const candidates = anyOf.flatMap((meaning) => said.get(meaning) ?? []).filter((found) => !spans.includes(found));
    const nearest = minBy(candidates, away);
    if (!nearest || (mustBeClose && away(nearest) > CLOSE)) return [];
    apart += away(nearest);
    spans.push(nearest);
  }
  return [{ symptomId, spans, weight: weight * nearness(apart) * (1 + BONUS_PER_PART * (spans.length - 1)) }];
}

/** Finds the vocabulary's signs, such as a body part near a sensation, among a text's mentions. */
export function createSignFinder(vocabulary: Signs) {
  const signs = Object.entries(vocabulary).flatMap(([symptomId, lists]) =>
    STRENGTHS.flatMap((strength) =>
      listOf(lists[strength] ?? "").map((sign): Sign => ({
        symptomId,
        weight: WEIGHT[strength],
        parts: partsOf(sign),
      })),
    ),
  );
  const signsStartingWith = indexBy(signs, ({ parts }) => parts[0]?.anyOf ?? []);
  const meanings = uniq(signs.flatMap(({ parts }) => parts.flatMap(({ anyOf }) => anyOf)));

  function cluesIn(reading: Reading): Clue[] {
    const said = indexBy(reading.mentions, (mention) => mention.meanings);
    const isSaid = ({ anyOf }: Part) => anyOf.some((meaning) => said.has(meaning));
    return reading.mentions.flatMap((mention) =>
      uniq(mention.meanings.flatMap((meaning) => signsStartingWith.get(meaning) ?? []))
        .filter(({ parts }) => parts.every(isSaid))
        .flatMap((sign) => follow(sign, mention, reading, said)),
    );
  }

  return { expressions: meanings.filter((meaning) => !isConcept(meaning)), cluesIn };
}
