import { useT } from "../../src/i18n/useT";
import { color } from "../../src/ui/tokens";
import { Text } from "./Text";

export function DisclaimerLine() {
  const t = useT();
  return (
    <Text variant="detail" color={color.muted}>
      {t("disclaimer.line")}
    </Text>
  );
}
