import licences from "../../assets/licences.json";
import { Card } from "../../components/ui/Card";
import { Text } from "../../components/ui/Text";
import { useT } from "../../src/i18n/useT";
import { color } from "../../src/ui/tokens";
import { Screen } from "../navigation/Screen";

export function LicencesScreen() {
  const t = useT();
  return (
    <Screen title={t("about.licences")}>
      {licences.map(({ licence, notices, terms }) => (
        <Card key={licence} title={licence}>
          <Text variant="detail">{notices.join("\n\n")}</Text>
          <Text variant="detail" color={color.muted}>
            {terms}
          </Text>
        </Card>
      ))}
    </Screen>
  );
}
