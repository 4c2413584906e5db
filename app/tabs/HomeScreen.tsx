import { useRef } from "react";
import { View, type ScrollView } from "react-native";
import { CallButton } from "../../components/emergency/CallButton";
import { RecentChecks } from "../../components/history/RecentChecks";
import { Button } from "../../components/ui/Button";
import { Columns } from "../../components/ui/layout";
import { Row } from "../../components/ui/Row";
import { EMERGENCY_NUMBER } from "../../src/emergency/numbers";
import { useAppSelector } from "../../src/hooks/useStore";
import { useWarmUp } from "../../src/hooks/useWarmUp";
import { useT } from "../../src/i18n/useT";
import { selectChecks } from "../../src/store/checks";
import { SymptomBox } from "../check/SymptomBox";
import type { TabProps } from "../navigation/routes";
import { Screen } from "../navigation/Screen";
import { useDial } from "../navigation/useDial";

const WHEN_NO_CHECKS = {
  reading: "history.loading",
  complete: "history.empty",
  partial: "storage.partial",
  newer: "storage.newer",
  failed: "storage.failed",
} as const;

export function HomeScreen({ navigation }: TabProps<"Home">) {
  const t = useT();
  const dial = useDial();
  const checks = useAppSelector(selectChecks);
  const read = useAppSelector((state) => state.storageStatus.read);
  useWarmUp();

  // The box moves to the top when it is tapped, so that its suggestions show above the keyboard.
  const page = useRef<ScrollView>(null);
  const boxTop = useRef(0);

  return (
    <Screen label={t("common.tagline")} title={t("common.appName")} scrollRef={page}>
      <CallButton label={t("home.call")} onPress={() => dial(EMERGENCY_NUMBER)} />
      <Columns>
        <Button
          variant="secondary"
          icon="fitness"
          label={t("home.cpr")}
          onPress={() => navigation.navigate("CprCoach")}
        />
        <Button
          variant="secondary"
          icon="chatbox-ellipses"
          label={t("home.text119")}
          onPress={() => navigation.navigate("Text119")}
        />
      </Columns>
      <View onLayout={({ nativeEvent }) => (boxTop.current = nativeEvent.layout.y)}>
        <SymptomBox onTyping={() => page.current?.scrollTo({ y: boxTop.current, animated: false })} />
      </View>
      <Row icon="body" title={t("home.byBodyArea")} onPress={() => navigation.navigate("StepPicker")} />
      <Row icon="medkit" title={t("home.firstAid")} onPress={() => navigation.navigate("Guides")} />
      <RecentChecks
        checks={checks}
        whenEmpty={t(WHEN_NO_CHECKS[read])}
        onOpen={(checkId) => navigation.navigate("Result", { checkId, reopened: true })}
      />
    </Screen>
  );
}
