import { useState } from "react";
import { useT } from "../../src/i18n/useT";
import { MAX_NOTE_LENGTH } from "../../src/triage/check";
import { TextField } from "../ui/TextField";

/** Saves as it is typed, so leaving the screen loses nothing. */
export function NoteField({ note, onChange }: { note: string | null; onChange: (note: string | null) => void }) {
  const t = useT();
  const [typed, setTyped] = useState(note ?? "");

  function change(text: string) {
    setTyped(text);
    onChange(charactersOf(text).slice(0, MAX_NOTE_LENGTH).join("") || null);
  }

  const error =
    charactersOf(typed).length > MAX_NOTE_LENGTH ? t("result.noteTooLong", { max: MAX_NOTE_LENGTH }) : undefined;
  return (
    <TextField
      multiline
      label={t("result.note")}
      placeholder={t("result.noteExample")}
      value={typed}
      error={error}
      onChangeText={change}
    />
  );
}

function charactersOf(text: string): string[] {
  return [...text.trim().normalize("NFC")];
}
