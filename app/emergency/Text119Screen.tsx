import { useState } from "react";
import { Platform } from "react-native";
import { AbroadBanner } from "../../components/emergency/AbroadBanner";
import { OwnPositionLine } from "../../components/emergency/OwnPositionLine";
import { Banner } from "../../components/ui/Banner";
import { Button } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { Text } from "../../components/ui/Text";
import { messageFor119, smsUrl, type Report } from "../../src/emergency/report";
import { useOwnPosition } from "../../src/hooks/useOwnPosition";
import { useServices } from "../../src/hooks/useServices";
import { useSituation } from "../../src/hooks/useSituation";
import { inBothLanguages } from "../../src/i18n/translate";
import { useLanguage, useT } from "../../src/i18n/useT";
import type { ScreenProps } from "../navigation/routes";
import { Screen } from "../navigation/Screen";

export function Text119Screen({ route }: ScreenProps<"Text119">) {
  const t = useT();
  const { links } = useServices();
  const position = useOwnPosition();
  const [failed, setFailed] = useState(false);
  const report: Report = {
    situation: useSituation(route.params),
    fix: position.status === "known" ? position.fix : undefined,
    speaks: useLanguage(),
  };
  const message = inBothLanguages((translate) => messageFor119(translate, report));

  const footer = (
    <>
      {position.status === "unknown" && <Banner icon="location" title={t("text119.noPosition")} />}
      {position.status !== "known" && <OwnPositionLine position={position} />}
      {failed && <Banner title={t("text119.failed")} detail={t("text119.failedDetail")} />}
      <Button
        large
        variant="danger"
        icon="chatbox-ellipses"
        label={t("text119.open")}
        onPress={() => links.open(smsUrl(message.ko, Platform.OS)).catch(() => setFailed(true))}
      />
    </>
  );

  return (
    <Screen label={t("text119.detail")} title={t("text119.title")} footer={footer}>
      <AbroadBanner position={position} />
      <Text>{t("text119.intro")}</Text>
      <Card icon="mail" title={t("text119.message")}>
        <Text variant="strong" selectable accessibilityLanguage="ko">
          {message.ko}
        </Text>
      </Card>
      {report.speaks === "en" && (
        <Card icon="language" title={t("text119.meaning")}>
          <Text>{message.en}</Text>
        </Card>
      )}
    </Screen>
  );
}
