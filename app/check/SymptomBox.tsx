import { useDeferredValue, useMemo, useState } from "react";
import { Keyboard } from "react-native";
import { SuggestionRows } from "../../components/check/SuggestionRows";
import { Card } from "../../components/ui/Card";
import { IconButton } from "../../components/ui/IconButton";
import { Stack } from "../../components/ui/layout";
import { Row } from "../../components/ui/Row";
import { TextField } from "../../components/ui/TextField";
import { MAX_TEXT_LENGTH, MIN_TEXT_LENGTH } from "../../src/contracts/suggestSymptoms";
import { useAppDispatch, useAppSelector } from "../../src/hooks/useStore";
import { useT } from "../../src/i18n/useT";
import { mentionsSelfHarm } from "../../src/search/crisis";
import { screenText } from "../../src/search/screening";
import { deviceSuggestions } from "../../src/search/suggestions";
import { textTyped } from "../../src/store/typedText";
import { useAppNavigation } from "../navigation/routes";
import { useStartCheck } from "../navigation/useStartCheck";

export function SymptomBox({ onTyping }: { onTyping: () => void }) {
  const t = useT();
  const navigation = useAppNavigation();
  const startCheck = useStartCheck();
  const dispatch = useAppDispatch();
  const text = useAppSelector((state) => state.typedText);
  const [refused, setRefused] = useState(false);
  const { crisis, length, suggestions } = useLiveReading(text);

  function change(typed: string) {
    dispatch(textTyped(typed));
    setRefused(false);
    onTyping();
  }

  /** The live reading can lag a keystroke, so every way onward screens the text again. */
  function unlessCrisis(goOn: () => void) {
    const { crisis } = screenText(text);
    Keyboard.dismiss();
    if (!crisis) return goOn();
    navigation.navigate("Emergency", { crisis, text });
    // Such words are not left on Home for the next person who picks up the phone.
    if (mentionsSelfHarm(text)) dispatch(textTyped(""));
  }

  function submit() {
    unlessCrisis(() =>
      screenText(text).length === "fits" ? navigation.navigate("Suggestions", { text }) : setRefused(true),
    );
  }

  const errors = {
    tooShort: refused ? t("home.tooShort", { min: MIN_TEXT_LENGTH }) : undefined,
    fits: undefined,
    tooLong: t("common.tooLong", { max: MAX_TEXT_LENGTH }),
  };

  return (
    <Stack>
      <Card>
        <TextField
          label={t("home.symptomLabel")}
          placeholder={t("home.symptomExample")}
          enterKeyHint="search"
          autoComplete="off"
          value={text}
          error={errors[length]}
          onChangeText={change}
          onFocus={onTyping}
          onSubmitEditing={submit}
          trailing={<IconButton solid tone="primary" icon="search" label={t("home.search")} onPress={submit} />}
        />
      </Card>
      {crisis && (
        <Row tone="danger" icon="warning" title={t("home.crisis")} detail={t("home.crisisDetail")} onPress={submit} />
      )}
      {suggestions.length > 0 && (
        <SuggestionRows
          suggestions={suggestions}
          onChoose={(symptomId) => unlessCrisis(() => startCheck(symptomId, text))}
        />
      )}
    </Stack>
  );
}

/** Deferred, so that typing never waits for the search. */
function useLiveReading(typed: string) {
  const text = useDeferredValue(typed);
  return useMemo(() => {
    const { crisis, length } = screenText(text);
    const searchable = text.trim() !== "" && !crisis && length !== "tooLong";
    return { crisis, length, suggestions: searchable ? deviceSuggestions(text) : [] };
  }, [text]);
}
