import { memoize, once } from "es-toolkit/function";
import { DENIAL } from "../vocabulary/denial";
import { listsOf, throughLastOr } from "./lists";
import type { Pattern } from "./patterns";
import type { Message } from "./reader";
import { gapBetween, unitsBetween, type Span } from "./units";

// Distances count English words or Korean syllables, since frightened people leave out punctuation.
const CLAUSE_REACH = 10;
const SENTENCE_REACH = 22;
const PASSAGE_REACH = 70;

const join = (a: Span, b: Span): Span => ({ start: Math.min(a.start, b.start), end: Math.max(a.end, b.end) });

type Link = (a: Span, b: Span) => boolean;

const within =
  (reach: number): Link =>
  (a, b) =>
    gapBetween(a, b) <= reach;
const overlaps = within(-1);
const precedes: Link = (a, b) => a.end <= b.start;

/** Tells whether a message states a pattern: mentions it, and does not deny it. */
export type Matcher = (pattern: Pattern) => boolean;

export function createMatcher({ units, mentions, leadsInto }: Message): Matcher {
  const sharesClause: Link = (a, b) =>
    gapBetween(a, b) <= CLAUSE_REACH && !unitsBetween(units, a, b).some((unit) => unit.endsClause);

  const comesAfter = (cue: Pattern, span: Span) => mentioned(cue).some((it) => leadsInto(it, span));
  const comesBefore = (cue: Pattern, span: Span) =>
    mentioned(cue).some((it) => leadsInto(span, it) && sharesClause(span, it));

  /** "No fever, seizure or vomiting", "발열, 경련, 구토 없음". */
  const deniedLists = once((): Span[] => {
    const members = [...mentioned(DENIAL.listable), ...mentioned(DENIAL.or)];
    return listsOf(units, members).flatMap((list) => {
      const whole = list.reduce(join);
      if (comesBefore(DENIAL.closesList, whole) || comesAfter(DENIAL.deniesWholeList, whole)) return whole;
      const reached = comesAfter(DENIAL.opensList, whole) ? throughLastOr(list, mentioned(DENIAL.or)) : [];
      return reached.length > 0 ? reached.reduce(join) : [];
    });
  });

  /** "No fever or seizures", "경련이나 구토는 없어요". */
  const inDeniedPair = (span: Span) =>
    (comesAfter(DENIAL.or, span) &&
      mentioned(DENIAL.opensList).some((no) => no.end <= span.start && gapBetween(no, span) <= CLAUSE_REACH)) ||
    (comesBefore(DENIAL.or, span) &&
      mentioned(DENIAL.after).some((no) => no.start >= span.end && sharesClause(span, no)));

  const isDenied = (span: Span) =>
    mentioned(DENIAL.prefix).some((no) => no.end === span.start) ||
    comesAfter(DENIAL.before, span) ||
    comesBefore(DENIAL.after, span) ||
    inDeniedPair(span) ||
    deniedLists().some((list) => list.start <= span.start && span.end <= list.end);

  const explainedBy: Link = (span, reason) =>
    gapBetween(span, reason) <= SENTENCE_REACH &&
    !unitsBetween(units, span, reason).some((unit) => unit.text === ".") &&
    !mentioned(DENIAL.turn).some((turn) => turn.start >= reason.end && turn.end <= span.end);

  const stated = memoize((pattern: Pattern): Span[] => mentioned(pattern).filter((span) => !isDenied(span)));

  const mentioned: (pattern: Pattern) => Span[] = memoize((pattern: Pattern): Span[] => {
    if (pattern.kind === "words") return mentions.get(pattern) ?? [];
    if (pattern.kind === "anyOf") return pattern.parts.flatMap((part) => mentioned(part));
    if (pattern.kind === "twoOf") return supported(pattern.parts.map((part) => stated(part)));

    const [first, second] = pattern.parts;
    if (mentioned(first).length === 0) return [];
    switch (pattern.kind) {
      case "phrase":
        return joined(mentioned(first), mentioned(second), leadsInto);
      case "near":
        return joined(stated(first), stated(second), sharesClause);
      case "together":
        return linked(stated(first), stated(second), within(PASSAGE_REACH));
      case "amid":
        return linked(mentioned(first), mentioned(second), within(PASSAGE_REACH));
      case "followedBy":
        return linked(mentioned(first), mentioned(second), precedes);
      case "unlessAnywhere":
        return mentioned(second).length > 0 ? [] : mentioned(first);
      case "except":
        return unlinked(mentioned(first), mentioned(second), overlaps);
      case "unlessNear":
        return unlinked(mentioned(first), stated(second), sharesClause);
      case "unless":
        return unlinked(mentioned(first), stated(second), explainedBy);
    }
  });

  return (pattern) => stated(pattern).length > 0;
}

function joined(spans: Span[], others: Span[], link: Link): Span[] {
  return spans.flatMap((span) => {
    const partner = others.find((other) => link(span, other));
    return partner ? join(span, partner) : [];
  });
}

function linked(spans: Span[], others: Span[], link: Link): Span[] {
  return spans.filter((span) => others.some((other) => link(span, other)));
}

function unlinked(spans: Span[], others: Span[], link: Link): Span[] {
  return spans.filter((span) => !others.some((other) => link(span, other)));
}

/** The clues that have a clue of another kind nearby, in other words than their own. */
function supported(cluesByKind: Span[][]): Span[] {
  const supports: Link = (a, b) => !overlaps(a, b) && gapBetween(a, b) <= PASSAGE_REACH;
  return cluesByKind.flatMap((clues, kind) => linked(clues, cluesByKind.slice(kind + 1).flat(), supports));
}
