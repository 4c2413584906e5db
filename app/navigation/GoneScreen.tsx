import { EmptyState } from "../../components/ui/EmptyState";
import { useT } from "../../src/i18n/useT";
import { useAppNavigation } from "./routes";
import { Screen } from "./Screen";

/** For a route whose check was deleted, or whose guide or symptom has left the app. */
export function GoneScreen() {
  const t = useT();
  const navigation = useAppNavigation();
  const startOver = { label: t("result.startOver"), onPress: () => navigation.popTo("Tabs", { screen: "Home" }) };
  return (
    <Screen title={t("common.appName")}>
      <EmptyState icon="document-outline" title={t("result.gone")} action={startOver} />
    </Screen>
  );
}
