import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { SuggestionRows } from "../../components/check/SuggestionRows";
import { Banner } from "../../components/ui/Banner";
import { Button } from "../../components/ui/Button";
import { Labelled } from "../../components/ui/Labelled";
import { Columns } from "../../components/ui/layout";
import { Skeleton } from "../../components/ui/Skeleton";
import { Text } from "../../components/ui/Text";
import { useJustArrived } from "../../src/ui/useJustArrived";
import { useSuggestions } from "../../src/hooks/useSuggestions";
import { useT } from "../../src/i18n/useT";
import type { ScreenProps } from "../navigation/routes";
import { Screen } from "../navigation/Screen";
import { useStartCheck } from "../navigation/useStartCheck";

export function SuggestionsScreen({ navigation, route }: ScreenProps<"Suggestions">) {
  const t = useT();
  const { text } = route.params;
  const { status, rows, retry } = useSuggestions(text);
  const startCheck = useStartCheck();
  const inView = useIsFocused();

  useEffect(() => {
    if (inView && status !== "pending" && rows.length === 0) navigation.replace("StepPicker", { afterSearch: status });
  }, [inView, status, rows, navigation]);

  const failed = status === "unavailable" || status === "offline";
  const footer = (
    <>
      {failed && (
        <Banner icon="cloud-offline" title={t("suggestions.unavailable")} detail={t(`suggestions.ending.${status}`)} />
      )}
      <Columns>
        <Button
          variant="secondary"
          label={t("suggestions.noneFit")}
          onPress={() => navigation.navigate("StepPicker")}
        />
        {failed && <Button variant="secondary" icon="refresh" label={t("common.retry")} onPress={retry} />}
      </Columns>
    </>
  );

  return (
    <Screen title={t("suggestions.title")} footer={footer}>
      <Labelled label={t("suggestions.youTyped")}>
        <Text>{text.trim()}</Text>
      </Labelled>
      <SuggestionRows
        suggestions={rows}
        disabled={useJustArrived()}
        onChoose={(symptomId) => startCheck(symptomId, text)}
      />
      {status === "pending" && <Skeleton label={t("suggestions.pending")} rows={2} />}
    </Screen>
  );
}
