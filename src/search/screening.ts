import { MAX_TEXT_LENGTH, MIN_TEXT_LENGTH } from "../contracts/suggestSymptoms";
import { detectCrisis } from "./crisis";
import type { CrisisGroup } from "./crisis/groups";

export type Screening = { crisis: CrisisGroup | null; length: "tooShort" | "fits" | "tooLong" };

/** What is decided on the device before typed words go anywhere. A crisis outranks any length. */
export function screenText(text: string): Screening {
  const { length } = text.trim().normalize("NFC");
  return {
    crisis: length === 0 ? null : detectCrisis(text),
    length: length < MIN_TEXT_LENGTH ? "tooShort" : length > MAX_TEXT_LENGTH ? "tooLong" : "fits",
  };
}
