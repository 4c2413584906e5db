import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { EMERGENCY_NUMBER } from "../../src/emergency/numbers";
import { color, space, tones } from "../../src/ui/tokens";
import { Button } from "../ui/Button";
import { Text } from "../ui/Text";
import { CallButton } from "./CallButton";

type Props = { onCall: (onNoDialer: () => void) => void; onRestart?: () => void };

/**
 * What stands in for the app while it starts and after it crashes. It cannot count on the store,
 * the translations or the navigator, so it speaks both languages at once.
 */
export function Lifeline({ onCall, onRestart }: Props) {
  const [noDialer, setNoDialer] = useState(false);
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <Text variant="heading" role="heading" color={tones.primary.text} centered>
        {onRestart ? "문제가 생겼어요\nSomething went wrong" : "바로길 Barogil"}
      </Text>
      <CallButton label={"긴급 전화\nEmergency call"} onPress={() => onCall(() => setNoDialer(true))} />
      {noDialer && (
        <>
          <Text variant="numeral" centered>
            {EMERGENCY_NUMBER}
          </Text>
          <Text role="alert" centered>
            {"다른 전화로 걸어 주세요\nCall from another phone"}
          </Text>
        </>
      )}
      {onRestart && <Button variant="secondary" label="다시 시작 · Restart" onPress={onRestart} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: color.page },
  content: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: space.xl, padding: space.xxl },
});
