import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useLargeText } from "../../src/ui/fontScale";
import type { IconName } from "../../src/ui/icons";
import { color, size, space, type Tone } from "../../src/ui/tokens";
import { cardSurface } from "./Card";
import { Icon, IconTile } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type ContentProps = { title: string; detail?: string; icon?: IconName; tone?: Tone; children?: ReactNode };

/** A card that leads somewhere. */
export function Row({ onPress, disabled, ...content }: ContentProps & { onPress: () => void; disabled?: boolean }) {
  return (
    <Touchable onPress={() => onPress()} disabled={disabled} style={cardSurface}>
      <RowContent {...content} />
    </Touchable>
  );
}

export function RowContent({ title, detail, icon, tone, children }: ContentProps) {
  const decorated = !useLargeText();
  return (
    <View style={styles.row}>
      {icon && decorated && <IconTile name={icon} tone={tone} />}
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        {detail !== undefined && (
          <Text variant="detail" color={color.muted}>
            {detail}
          </Text>
        )}
        {children}
      </View>
      {decorated && <Icon name="chevron-forward" color={color.outline} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: size.largeTouch,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1, gap: space.xxs },
});
