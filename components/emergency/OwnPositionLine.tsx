import { describeFix } from "../../src/emergency/report";
import type { OwnPosition } from "../../src/hooks/useOwnPosition";
import { useT } from "../../src/i18n/useT";
import { color } from "../../src/ui/tokens";
import { Button } from "../ui/Button";
import { Text } from "../ui/Text";

export function OwnPositionLine({ position }: { position: OwnPosition }) {
  const t = useT();
  switch (position.status) {
    case "locating":
      return <Text color={color.muted}>{t("tell119.locating")}</Text>;
    case "known":
      return (
        <Text variant="strong" selectable>
          {describeFix(t, position.fix)}
        </Text>
      );
    case "unknown":
      return <Button variant="secondary" icon="locate" label={t("tell119.useLocation")} onPress={position.ask} />;
  }
}
