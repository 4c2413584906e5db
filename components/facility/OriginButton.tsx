import { StyleSheet } from "react-native";
import { originText } from "../../src/i18n/facilityText";
import { useT } from "../../src/i18n/useT";
import type { KnownOrigin } from "../../src/regions/origin";
import { color, space, tones } from "../../src/ui/tokens";
import { cardSurface } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

/** Says where distances are measured from, and leads to changing it. */
export function OriginButton({ origin, onPress }: { origin: KnownOrigin; onPress: () => void }) {
  const t = useT();
  const text = originText(t, origin);
  return (
    <Touchable aria-label={t("origin.change", { origin: text })} onPress={() => onPress()} style={styles.button}>
      <Icon name={origin.status === "own" ? "navigate" : "flag"} color={tones.primary.text} size="sm" />
      <Text variant="detail" style={styles.words}>
        {text}
      </Text>
      <Icon name="chevron-down" color={color.outline} size="sm" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...cardSurface,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  words: { flex: 1 },
});
