import { dropRightWhile, last, sortBy } from "es-toolkit/array";
import { LIST_PARTICLES } from "../vocabulary/grammar";
import { bySound } from "./korean";
import { entriesOf } from "./patterns";
import { unitsBetween, type Span, type Unit } from "./units";

/** An "or" or "과" counts as one. Two names with a comma may be two statements: "no fever, seizure", "경련, 열 없음". */
const FEWEST_MEMBERS = 3;

const particles = new Set(entriesOf(LIST_PARTICLES).map(bySound));

/** The runs of members that have nothing between them but commas. Of two that overlap, the longer counts. */
export function listsOf(units: Unit[], members: Span[]): Span[][] {
  const ands = units.flatMap(({ text }, start) => (particles.has(text) ? { start, end: start + 1 } : []));
  const lists: Span[][] = [];
  for (const member of sortBy([...members, ...ands], ["start", ({ end }) => -end])) {
    const list = last(lists) ?? [];
    const previous = last(list);
    if (previous && member.start < previous.end) continue;
    if (previous && unitsBetween(units, previous, member).every(({ text }) => text === ",")) list.push(member);
    else lists.push([member]);
  }
  return lists.filter((list) => list.length >= FEWEST_MEMBERS);
}

/** A "no" reaches as far as the name after the last "or", so not to the end of "no fever or rash, seizure". */
export function throughLastOr(list: Span[], ors: Span[]): Span[] {
  const { length } = dropRightWhile(list.slice(0, -1), (member) => !ors.includes(member));
  return length > 0 ? list.slice(0, length + 1) : [];
}
