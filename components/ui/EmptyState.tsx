import { StyleSheet, View } from "react-native";
import type { IconName } from "../../src/ui/icons";
import { color, space } from "../../src/ui/tokens";
import type { Action } from "./Banner";
import { Button } from "./Button";
import { IconTile } from "./Icon";
import { Text } from "./Text";

type Props = { icon: IconName; title: string; detail?: string; action?: Action };

export function EmptyState({ icon, title, detail, action }: Props) {
  return (
    <View style={styles.empty}>
      <IconTile name={icon} />
      <Text variant="strong" centered>
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="detail" color={color.muted} centered>
          {detail}
        </Text>
      )}
      {action && <Button variant="secondary" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: "center", gap: space.sm, paddingVertical: space.xl },
});
