import { StyleSheet } from "react-native";
import type { IconName } from "../../src/ui/icons";
import { color, radius, size, space, tones, type Tone } from "../../src/ui/tokens";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type Props = { label: string; checked: boolean; onPress: () => void; icon?: IconName; tone?: Tone };

export function Chip({ label, checked, onPress, icon, tone = "primary" }: Props) {
  const ink = checked ? color.onSolid : color.muted;
  const { solid } = tones[tone];
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      onPress={() => onPress()}
      style={[styles.chip, checked && { backgroundColor: solid, borderColor: solid }]}
    >
      {icon && <Icon name={icon} color={ink} size="sm" />}
      <Text variant="label" color={ink}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    borderWidth: size.hairline,
    borderColor: color.border,
    backgroundColor: color.surface,
  },
});
