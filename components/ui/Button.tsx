import type { Ref } from "react";
import { StyleSheet, type View } from "react-native";
import { useLargeText } from "../../src/ui/fontScale";
import type { IconName } from "../../src/ui/icons";
import { color, radius, size, space, tones } from "../../src/ui/tokens";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const VARIANTS = {
  primary: { fill: tones.primary.solid, edge: tones.primary.solid, ink: color.onSolid },
  secondary: { fill: color.surface, edge: tones.primary.border, ink: tones.primary.text },
  quiet: { fill: color.clear, edge: color.clear, ink: tones.primary.text },
  danger: { fill: tones.danger.solid, edge: tones.danger.solid, ink: color.onSolid },
  quietDanger: { fill: color.clear, edge: color.clear, ink: tones.danger.text },
  primaryOnRed: { fill: color.surface, edge: color.surface, ink: tones.danger.text },
  secondaryOnRed: { fill: color.clear, edge: color.onSolid, ink: color.onSolid },
  quietOnRed: { fill: color.clear, edge: color.clear, ink: color.onSolid },
};

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  large?: boolean;
  disabled?: boolean;
  ref?: Ref<View>;
};

export function Button({ label, onPress, variant = "primary", icon, large, disabled, ref }: Props) {
  const { fill, edge, ink } = VARIANTS[variant];
  const largeText = useLargeText();
  return (
    <Touchable
      ref={ref}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, large && styles.large, { backgroundColor: fill, borderColor: edge }]}
    >
      {icon && !largeText && <Icon name={icon} color={ink} />}
      <Text variant={large ? "heading" : "strong"} color={ink} centered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.md,
    borderRadius: radius.lg,
    borderWidth: size.hairline,
  },
  large: { minHeight: size.largeTouch, borderRadius: radius.card },
});
