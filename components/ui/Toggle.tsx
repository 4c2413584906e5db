import { StyleSheet, View } from "react-native";
import { color, radius, size, space, tones } from "../../src/ui/tokens";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type Props = { label: string; checked: boolean; onChange: (checked: boolean) => void };

/** A switch and its label as one control, since the platform's switch alone is too small for a thumb. */
export function Toggle({ label, checked, onChange }: Props) {
  return (
    <Touchable role="switch" aria-checked={checked} onPress={() => onChange(!checked)} style={styles.toggle}>
      <View style={[styles.track, checked && styles.on]}>
        <View style={styles.thumb} />
      </View>
      <Text variant="label">{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: { flexDirection: "row", alignItems: "center", gap: space.sm },
  track: { width: size.tile, padding: space.xxs, borderRadius: radius.round, backgroundColor: color.outline },
  on: { alignItems: "flex-end", backgroundColor: tones.success.solid },
  thumb: { width: size.icon.md, height: size.icon.md, borderRadius: radius.round, backgroundColor: color.surface },
});
