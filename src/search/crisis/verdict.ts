import { once } from "es-toolkit/function";
import { classify } from "./classifier";
import { isSpoken } from "./classifier/features";
import { createMatcher } from "./engine/match";
import { chooseGroup, listedGroup } from "./chooseGroup";
import type { CrisisGroup } from "./groups";
import { readMessage, sentencesOf } from "./message";
import { NO_TIME_TO_DOUBT } from "./vocabulary/circumstances";
import { selfHarm } from "./vocabulary/groups/self-harm";
import { BY_PRIORITY } from "./vocabulary/priority";

/** From this chance of a crisis, the classifier interrupts by itself. */
const LIKELY = 0.8;
/** Under this chance, it may overrule the vocabulary. */
const UNLIKELY = 0.15;

// Lengths count letters, of which a Korean syllable has two or three.
/** Anything shorter has no room for a joke or a history beside the crisis. */
const SHORTEST_OVERRULED = 35;
/** A longer paste is left to the vocabulary, which is faster. */
const LONGEST_CLASSIFIED = 1500;

type Reading = ReturnType<typeof read>;

/** What the two readers make of a text. The vocabulary is exact, and the classifier knows far more wordings. */
function read(text: string) {
  const message = readMessage(text);
  const chances = once(() => classify(message));
  const danger = () => 1 - chances().none;
  const words = message.units.filter(isSpoken).map((unit) => unit.text);
  const { length } = words.join("").normalize("NFD");
  return { text, length, states: createMatcher(message), chances, danger };
}

/** Whether a crisis that the vocabulary finds stands. */
function isUpheld({ length, states, danger }: Reading): boolean {
  // People laugh off a wish to die, so that is never taken for a joke.
  const mayBeOverruled = length >= SHORTEST_OVERRULED && !states(NO_TIME_TO_DOUBT) && !states(selfHarm);
  return !mayBeOverruled || danger() >= UNLIKELY;
}

/** However calm the rest is, one sentence that both readers take for a crisis is enough. */
function hasAlarmingSentence(whole: Reading): boolean {
  const sentences = sentencesOf(whole.text);
  if (sentences.length === 1) return false;
  const found = BY_PRIORITY.map(({ signs }) => signs).filter(whole.states);
  return sentences.some((sentence) => {
    const { states, danger } = read(sentence);
    return found.some(states) && danger() >= LIKELY;
  });
}

function crisisIn(reading: Reading): CrisisGroup | null {
  const { length, states, chances, danger } = reading;
  if (length > LONGEST_CLASSIFIED) return listedGroup(states);
  const interrupts = danger() >= LIKELY || (listedGroup(states) && (isUpheld(reading) || hasAlarmingSentence(reading)));
  return interrupts ? chooseGroup(states, chances()) : null;
}

/** The crisis that a text describes; of several, the one whose first aid matters most. */
export const detectCrisis = (text: string) => crisisIn(read(text));

/** True also when a more physical crisis wins, as in a deliberate overdose. */
export function mentionsSelfHarm(text: string): boolean {
  const reading = read(text);
  const { length, states, chances, danger } = reading;
  if (states(selfHarm) || crisisIn(reading) === "selfHarm") return true;
  return length <= LONGEST_CLASSIFIED && danger() >= LIKELY && chances().selfHarm >= UNLIKELY;
}
