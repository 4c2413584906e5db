import { StyleSheet, View } from "react-native";
import { EMERGENCY_NUMBER } from "../../src/emergency/numbers";
import { useT } from "../../src/i18n/useT";
import { color, MAX_BAR_SCALE, radius, space, tones } from "../../src/ui/tokens";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export type PageHeaderProps = {
  title: string;
  /** A small line above the title. */
  label?: string;
  onBack?: () => void;
  onCall?: () => void;
};

export function PageHeader({ title, label, onBack, onCall }: PageHeaderProps) {
  const t = useT();
  return (
    <View style={styles.bar}>
      {onBack && <IconButton icon="chevron-back" label={t("common.back")} onPress={onBack} />}
      <View style={styles.words}>
        {label !== undefined && (
          <Text variant="label" color={tones.primary.text} maxScale={MAX_BAR_SCALE}>
            {label}
          </Text>
        )}
        <Text variant={onBack ? "heading" : "title"} role="heading" aria-level={1} maxScale={MAX_BAR_SCALE}>
          {title}
        </Text>
      </View>
      {onCall && (
        <Touchable aria-label={t("common.call119")} onPress={() => onCall()} style={styles.call}>
          <Icon name="call" color={color.onSolid} size="sm" />
          <Text variant="strong" color={color.onSolid} maxScale={MAX_BAR_SCALE}>
            {EMERGENCY_NUMBER}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1 },
  call: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.round,
    backgroundColor: tones.danger.solid,
  },
});
