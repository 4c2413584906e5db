import { TaxiCard } from "../../components/check/TaxiCard";
import { useKeepAwake } from "../../src/hooks/useKeepAwake";
import { useT } from "../../src/i18n/useT";
import type { ScreenProps } from "../navigation/routes";
import { Screen } from "../navigation/Screen";

/** The destination alone, since a driver has no need to see the symptom. */
export function ShowDriverScreen({ route }: ScreenProps<"ShowDriver">) {
  const t = useT();
  useKeepAwake();
  return (
    <Screen title={t("staff.showDriver")}>
      <TaxiCard {...route.params} />
    </Screen>
  );
}
