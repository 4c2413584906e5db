import { DisclaimerNotices } from "../../components/settings/DisclaimerNotices";
import { EMERGENCY_NUMBER } from "../../src/emergency/numbers";
import { useT } from "../../src/i18n/useT";
import { Screen } from "../navigation/Screen";
import { useDial } from "../navigation/useDial";

export function DisclaimerScreen() {
  const t = useT();
  const dial = useDial();
  return (
    <Screen title={t("disclaimer.title")}>
      <DisclaimerNotices onCall={() => dial(EMERGENCY_NUMBER)} />
    </Screen>
  );
}
