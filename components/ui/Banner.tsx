import { StyleSheet, View } from "react-native";
import { useLargeText } from "../../src/ui/fontScale";
import type { IconName } from "../../src/ui/icons";
import { useAnnounce } from "../../src/ui/screenReader";
import { radius, size, space, tones, type Tone } from "../../src/ui/tokens";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { Text } from "./Text";

export type Action = { label: string; onPress: () => void };

type Props = { title: string; detail?: string; tone?: Tone; icon?: IconName; action?: Action };

export function Banner({ title, detail, tone = "warning", icon = "alert-circle", action }: Props) {
  const { surface, border, text } = tones[tone];
  const largeText = useLargeText();
  useAnnounce(title);
  return (
    <View role="alert" style={[styles.banner, { backgroundColor: surface, borderColor: border }]}>
      <View style={styles.message}>
        {!largeText && <Icon name={icon} color={text} />}
        <View style={styles.words}>
          <Text variant="strong" color={text}>
            {title}
          </Text>
          {detail !== undefined && (
            <Text variant="detail" color={text}>
              {detail}
            </Text>
          )}
        </View>
      </View>
      {action && <Button variant="secondary" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: space.sm, padding: space.md, borderRadius: radius.lg, borderWidth: size.hairline },
  message: { flexDirection: "row", gap: space.sm },
  words: { flex: 1, gap: space.xxs },
});
