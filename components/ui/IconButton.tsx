import { StyleSheet } from "react-native";
import type { IconName } from "../../src/ui/icons";
import { color, radius, size, tones, type Tone } from "../../src/ui/tokens";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  solid?: boolean;
  /** Makes it a toggle that says its state. */
  checked?: boolean;
};

export function IconButton({ icon, label, onPress, tone = "neutral", solid, checked }: Props) {
  return (
    <Touchable
      role={checked === undefined ? "button" : "switch"}
      aria-label={label}
      aria-checked={checked}
      onPress={() => onPress()}
      style={[styles.round, solid && { backgroundColor: tones[tone].solid, borderColor: tones[tone].solid }]}
    >
      <Icon name={icon} color={solid ? color.onSolid : tones[tone].text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  round: {
    width: size.touch,
    height: size.touch,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    borderWidth: size.hairline,
    borderColor: color.border,
    backgroundColor: color.surface,
  },
});
