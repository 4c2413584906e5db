import { StyleSheet, View } from "react-native";
import { color, space } from "../../src/ui/tokens";
import { Text } from "./Text";

export function Bullets({ items }: { items: string[] }) {
  return (
    <View role="list" style={styles.list}>
      {items.map((item, index) => (
        <View key={index} role="listitem" style={styles.item}>
          <Text color={color.muted} aria-hidden>
            •
          </Text>
          <Text style={styles.words}>{item}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.xs },
  item: { flexDirection: "row", gap: space.sm },
  words: { flex: 1 },
});
