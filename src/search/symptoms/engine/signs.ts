import { difference, minBy, partition, uniq } from "es-toolkit/array";
import type { Span } from "../../crisis/engine/units";
import { STRENGTHS, type Signs } from "../vocabulary/notation";
import { WEIGHT, type Clue } from "./clue";
import { isBodily, isBodyPart, type Mention, type Reading } from "./lexicon";
import { isConcept, listOf, partsOf, type Part } from "./notation";
import { distance, nearness, overlap } from "./passage";

type Sign = { symptomId: string; weight: number; parts: Part[] };
type IndexedReading = Reading & { said: Map<string, Mention[]>; bodyParts: Mention[]; denied: Span[] };

/** The most words that may stand between parts joined by "&". */
const CLOSE = 2;
/** Each further part makes a sign more particular: "blood + stool" says more than "stool". */
const BONUS_PER_PART = 0.08;
const BELONGS_ELSEWHERE = 0.75;

function indexBy<Item>(items: Item[], keysOf: (item: Item) => string[]): Map<string, Item[]> {
  const index = new Map<string, Item[]>();
  for (const item of items) for (const key of keysOf(item)) index.set(key, (index.get(key) ?? []).concat([item]));
  return index;
}

const expressionsIn = (signs: Sign[]) =>
  uniq(signs.flatMap(({ parts }) => parts.flatMap(({ anyOf }) => anyOf))).filter((name) => !isConcept(name));

/** In "배가 아파요 생리는 끝났고요", the pain is the belly's and not the period's. */
function belongsElsewhere([subject, ...rest]: Mention[], reading: IndexedReading): boolean {
  const sensation = rest[0];
  if (!sensation || !subject || !isBodily(subject)) return false;
  const toBeat = distance(reading, subject, sensation) - CLOSE;
  return (
    toBeat > 0 &&
    reading.bodyParts.some((rival) => distance(reading, rival, sensation) < toBeat && !rest.includes(rival))
  );
}

/** Follows a sign from a mention of its first part to the nearest mention of each next part. */
function follow({ symptomId, weight, parts }: Sign, first: Mention, reading: IndexedReading) {
  const spans = [first];
  let apart = 0;
  for (const { anyOf, mustBeClose } of parts.slice(1)) {
    const anchors = mustBeClose ? spans.slice(-1) : spans;
    const away = (mention: Mention) => Math.min(...anchors.map((anchor) => distance(reading, anchor, mention)));
    const candidates = anyOf
      .flatMap((meaning) => reading.said.get(meaning) ?? [])
      .filter((found) => !spans.some((span) => overlap(span, found)));
    const undenied = candidates.filter((found) => !reading.denied.includes(found));
    const nearest = minBy(undenied.length > 0 ? undenied : candidates, away);
    if (!nearest || (mustBeClose && away(nearest) > CLOSE)) return [];
    apart += away(nearest);
    spans.push(nearest);
  }
  const sureness = nearness(apart) * (belongsElsewhere(spans, reading) ? BELONGS_ELSEWHERE : 1);
  return [{ symptomId, spans, weight: weight * sureness * (1 + BONUS_PER_PART * (spans.length - 1)) }];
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
  const [alone = [], inPairs = []] = partition(signs, ({ parts }) => parts.length === 1).map(expressionsIn);

  function cluesIn(reading: Reading, denied: Span[]): Clue[] {
    const mentions = [...reading.mentions, ...reading.fragments];
    const said = indexBy(mentions, ({ meanings }) => meanings);
    const indexed = { ...reading, said, bodyParts: reading.mentions.filter(isBodyPart), denied };
    const isSaid = ({ anyOf }: Part) => anyOf.some((meaning) => said.has(meaning));
    return mentions.flatMap((mention) =>
      uniq(mention.meanings.flatMap((meaning) => signsStartingWith.get(meaning) ?? []))
        .filter(({ parts }) => parts.every(isSaid))
        .flatMap((sign) => follow(sign, mention, indexed)),
    );
  }

  return { expressions: alone, fragments: difference(inPairs, alone), cluesIn };
}
