import Ionicons from "@expo/vector-icons/Ionicons";
import { StyleSheet, View } from "react-native";
import type { IconName } from "../../src/ui/icons";
import { radius, size as sizes, tones, type Tone } from "../../src/ui/tokens";

type Props = { name: IconName; color: string; size?: keyof typeof sizes.icon };

/** Always beside words or inside a labelled control, so screen readers skip it. */
export function Icon({ name, color, size = "md" }: Props) {
  return <Ionicons name={name} color={color} size={sizes.icon[size]} aria-hidden />;
}

export function IconTile({ name, tone = "primary" }: { name: IconName; tone?: Tone }) {
  return (
    <View style={[styles.tile, { backgroundColor: tones[tone].surface }]}>
      <Icon name={name} color={tones[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    borderRadius: radius.md,
    alignItems: "center",
    justifyContent: "center",
  },
});
