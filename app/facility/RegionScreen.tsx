import { useT } from "../../src/i18n/useT";
import type { ScreenProps } from "../navigation/routes";
import { Screen } from "../navigation/Screen";
import { AreaPicker } from "./AreaPicker";

export function RegionScreen({ navigation }: ScreenProps<"Region">) {
  const t = useT();
  return (
    <Screen title={t("region.title")}>
      <AreaPicker onDone={navigation.goBack} />
    </Screen>
  );
}
