import { DisclaimerNotices } from "../../components/settings/DisclaimerNotices";
import { LanguageSwitch } from "../../components/settings/LanguageSwitch";
import { Button } from "../../components/ui/Button";
import { Page } from "../../components/ui/Page";
import { PageHeader } from "../../components/ui/PageHeader";
import { EMERGENCY_NUMBER } from "../../src/emergency/numbers";
import { useSettings } from "../../src/hooks/useSettings";
import { useT } from "../../src/i18n/useT";
import { DISCLAIMER_VERSION } from "../../src/store/settings";
import { SaveFailure } from "../navigation/SaveFailure";
import { useDial } from "../navigation/useDial";

export function GateScreen() {
  const t = useT();
  const dial = useDial();
  const [, change] = useSettings();
  return (
    <Page
      header={<PageHeader label={t("common.appName")} title={t("disclaimer.title")} />}
      footer={
        <Button
          large
          label={t("disclaimer.accept")}
          onPress={() => change({ disclaimerVersionAccepted: DISCLAIMER_VERSION })}
        />
      }
    >
      <SaveFailure />
      <LanguageSwitch onChange={(language) => change({ language })} />
      <DisclaimerNotices onCall={() => dial(EMERGENCY_NUMBER)} />
    </Page>
  );
}
