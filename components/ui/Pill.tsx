import { StyleSheet, View } from "react-native";
import type { IconName } from "../../src/ui/icons";
import { radius, space, tones, type Tone } from "../../src/ui/tokens";
import { Icon } from "./Icon";
import { Text } from "./Text";

export function Pill({ label, tone, icon }: { label: string; tone: Tone; icon?: IconName }) {
  const { surface, text } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: surface }]}>
      {icon && <Icon name={icon} color={text} size="sm" />}
      <Text variant="label" color={text}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    maxWidth: "100%",
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
});
