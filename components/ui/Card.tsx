import type { ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import type { IconName } from "../../src/ui/icons";
import { color, radius, shadow, size, space, tones, type Tone } from "../../src/ui/tokens";
import { Icon } from "./Icon";
import { Text } from "./Text";

type Props = { children: ReactNode; title?: string; icon?: IconName; tone?: Tone };

export function Card({ children, title, icon, tone }: Props) {
  const tint = tone && tones[tone];
  return (
    <View style={[styles.card, tint && { backgroundColor: tint.surface, borderColor: tint.border }]}>
      {title !== undefined && (
        <View style={styles.title}>
          {icon && <Icon name={icon} color={(tint ?? tones.primary).text} />}
          <Text variant="strong" role="heading" aria-level={2} color={tint?.text}>
            {title}
          </Text>
        </View>
      )}
      {children}
    </View>
  );
}

export const cardSurface: ViewStyle = {
  backgroundColor: color.surface,
  borderRadius: radius.card,
  borderWidth: size.hairline,
  borderColor: color.border,
  boxShadow: shadow.card,
};

const styles = StyleSheet.create({
  card: { ...cardSurface, padding: space.lg, gap: space.md },
  title: { flexDirection: "row", alignItems: "center", gap: space.sm },
});
