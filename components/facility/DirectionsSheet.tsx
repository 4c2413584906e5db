import { Platform } from "react-native";
import { mapAppsOn, type MapApp } from "../../src/facilities/directions";
import { useT } from "../../src/i18n/useT";
import { color } from "../../src/ui/tokens";
import { Banner } from "../ui/Banner";
import { Row } from "../ui/Row";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";

type Props = { failed: boolean; onChoose: (app: MapApp) => void; onClose: () => void };

export function DirectionsSheet({ failed, onChoose, onClose }: Props) {
  const t = useT();
  return (
    <Sheet title={t("directions.title")} onClose={onClose}>
      {failed ? (
        <Banner title={t("directions.failed")} detail={t("directions.failedDetail")} />
      ) : (
        <Text variant="detail" color={color.muted}>
          {t("directions.remembered")}
        </Text>
      )}
      {mapAppsOn(Platform.OS).map((app) => (
        <Row key={app} icon="navigate" title={t(`directions.app.${app}`)} onPress={() => onChoose(app)} />
      ))}
    </Sheet>
  );
}
