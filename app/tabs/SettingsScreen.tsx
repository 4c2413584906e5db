import { useIsFocused } from "@react-navigation/native";
import { LanguageSwitch } from "../../components/settings/LanguageSwitch";
import { Card } from "../../components/ui/Card";
import { ConfirmButton } from "../../components/ui/ConfirmButton";
import { Row } from "../../components/ui/Row";
import { Segmented } from "../../components/ui/Segmented";
import { useLocationPermission } from "../../src/hooks/useLocationPermission";
import { useSettings } from "../../src/hooks/useSettings";
import { useAppDispatch } from "../../src/hooks/useStore";
import { useT } from "../../src/i18n/useT";
import { everythingErased } from "../../src/store/persistence/requests";
import type { TabProps } from "../navigation/routes";
import { Screen } from "../navigation/Screen";

export function SettingsScreen({ navigation }: TabProps<"Settings">) {
  const t = useT();
  const dispatch = useAppDispatch();
  const [settings, change] = useSettings();
  return (
    <Screen label={t("common.appName")} title={t("tabs.Settings")}>
      <Card icon="language" title={t("settings.language")}>
        <LanguageSwitch onChange={(language) => change({ language })} />
      </Card>
      <Card icon="navigate" title={t("settings.unit")}>
        <Segmented
          label={t("settings.unit")}
          options={["km", "mi"]}
          value={settings.unit}
          labelOf={(unit) => t(`settings.${unit}`)}
          onChange={(unit) => change({ unit })}
        />
      </Card>
      <LocationRow />
      <Row icon="shield-checkmark" title={t("settings.disclaimer")} onPress={() => navigation.navigate("Disclaimer")} />
      <Row icon="information-circle" title={t("about.title")} onPress={() => navigation.navigate("About")} />
      <ConfirmButton
        label={t("settings.erase")}
        question={t("settings.eraseTitle")}
        consequence={t("settings.eraseDetail")}
        onConfirm={() => dispatch(everythingErased())}
      />
    </Screen>
  );
}

/** Apart from the page, so that each change of tab redraws only this row. */
function LocationRow() {
  const t = useT();
  const { permission, changePermission } = useLocationPermission(useIsFocused());
  return (
    <Row
      icon="location"
      title={t("settings.location")}
      detail={permission && t(`settings.permission.${permission}`)}
      onPress={changePermission}
    />
  );
}
