import { useT } from "../../src/i18n/useT";
import { color } from "../../src/ui/tokens";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Text } from "../ui/Text";

export function DisclaimerNotices({ onCall }: { onCall: () => void }) {
  const t = useT();
  return (
    <>
      <Card tone="danger" icon="warning" title={t("disclaimer.emergencyTitle")}>
        <Button variant="danger" icon="call" label={t("common.call119")} onPress={onCall} />
        <Text variant="detail">{t("disclaimer.emergency")}</Text>
      </Card>
      <Card icon="information-circle" title={t("disclaimer.referenceTitle")}>
        <Text variant="detail">{t("disclaimer.reference")}</Text>
        <Text variant="detail" color={color.muted}>
          {t("disclaimer.korea")}
        </Text>
      </Card>
    </>
  );
}
