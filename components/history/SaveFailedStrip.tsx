import { StyleSheet, View } from "react-native";
import { useT } from "../../src/i18n/useT";
import { useAnnounce } from "../../src/ui/screenReader";
import { color, MAX_BAR_SCALE, radius, space, tones } from "../../src/ui/tokens";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

export function SaveFailedStrip({ onRetry }: { onRetry: () => void }) {
  const t = useT();
  useAnnounce(t("storage.saveFailed"));
  return (
    <View role="alert">
      <Touchable onPress={onRetry} style={styles.strip}>
        <Icon name="refresh" color={color.onSolid} />
        <Text variant="label" color={color.onSolid} maxScale={MAX_BAR_SCALE}>
          {t("storage.saveFailed")}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    marginHorizontal: space.lg,
    marginBottom: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    backgroundColor: tones.warning.solid,
  },
});
