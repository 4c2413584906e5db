import { Card } from "../../components/ui/Card";
import { Page } from "../../components/ui/Page";
import { PageHeader } from "../../components/ui/PageHeader";
import { Text } from "../../components/ui/Text";
import { useT } from "../../src/i18n/useT";
import type { ScreenProps } from "../navigation/routes";

export function NoDialerScreen({ navigation, route }: ScreenProps<"NoDialer">) {
  const t = useT();
  return (
    <Page header={<PageHeader title={t("noDialer.title")} onBack={navigation.goBack} />}>
      <Card>
        <Text variant="numeral" centered selectable>
          {route.params.number}
        </Text>
        <Text variant="prompt" role="alert" centered>
          {t("noDialer.advice")}
        </Text>
      </Card>
    </Page>
  );
}
