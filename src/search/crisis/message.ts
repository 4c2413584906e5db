import { once } from "es-toolkit/function";
import { normalize } from "../normalize";
import { conceptsIn } from "./engine/patterns";
import { createReader } from "./engine/reader";
import { AGE } from "./vocabulary/age";
import { NO_TIME_TO_DOUBT } from "./vocabulary/circumstances";
import { DENIAL } from "./vocabulary/denial";
import { STILL_FIGHTING } from "./vocabulary/groups/not-breathing";
import { BY_PRIORITY } from "./vocabulary/priority";

/** Of a longer paste, this many characters are read from each end, so that any length is answered at once. */
const CHARACTERS_READ_FROM_EACH_END = 2500;

/** Korean is often typed without full stops. */
const SENTENCE_BREAK = /(?<=[.!?]|.요|니다) /;

export const allConcepts = () =>
  conceptsIn([
    ...BY_PRIORITY.map(({ signs }) => signs),
    NO_TIME_TO_DOUBT,
    STILL_FIGHTING,
    ...Object.values(AGE),
    ...Object.values(DENIAL),
  ]);

const reader = once(() => createReader(allConcepts()));

function bounded(text: string): string {
  if (text.length <= 2 * CHARACTERS_READ_FROM_EACH_END) return text;
  return `${text.slice(0, CHARACTERS_READ_FROM_EACH_END)} ; ${text.slice(-CHARACTERS_READ_FROM_EACH_END)}`;
}

/** Finds where a text mentions anything in the crisis vocabulary. */
export const readMessage = (text: string) => reader()(bounded(text));

export const sentencesOf = (text: string) => normalize(bounded(text)).split(SENTENCE_BREAK);
