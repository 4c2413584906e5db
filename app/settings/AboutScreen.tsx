import { Bullets } from "../../components/ui/Bullets";
import { Card } from "../../components/ui/Card";
import { Row } from "../../components/ui/Row";
import { Text } from "../../components/ui/Text";
import { useServices } from "../../src/hooks/useServices";
import { useT } from "../../src/i18n/useT";
import type { ScreenProps } from "../navigation/routes";
import { Screen } from "../navigation/Screen";

const PRIVACY = ["device", "text", "position", "others"] as const;
const CREDITS = ["facilities", "districts", "guides"] as const;

export function AboutScreen({ navigation }: ScreenProps<"About">) {
  const t = useT();
  const { version } = useServices().app;
  return (
    <Screen title={t("about.title")}>
      <Card tone="primary" title={t("common.appName")}>
        <Text>{t("about.version", { version })}</Text>
      </Card>
      <Card icon="lock-closed" title={t("about.privacyTitle")}>
        <Bullets items={PRIVACY.map((point) => t(`about.privacy.${point}`))} />
      </Card>
      <Card icon="server" title={t("about.creditsTitle")}>
        <Bullets items={CREDITS.map((credit) => t(`about.credits.${credit}`))} />
      </Card>
      <Row icon="document-text" title={t("about.licences")} onPress={() => navigation.navigate("Licences")} />
    </Screen>
  );
}
