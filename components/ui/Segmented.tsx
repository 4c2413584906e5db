import { StyleSheet, View } from "react-native";
import { color, radius, shadow, size, space, tones } from "../../src/ui/tokens";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type Props<Value> = {
  label: string;
  options: readonly Value[];
  value: Value;
  labelOf: (option: Value) => string;
  onChange: (option: Value) => void;
};

export function Segmented<Value extends string | number>({ label, options, value, labelOf, onChange }: Props<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && styles.chosen]}
        >
          <Text variant="strong" color={option === value ? tones.primary.text : color.muted} centered>
            {labelOf(option)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: space.xxs,
    borderRadius: radius.lg,
    backgroundColor: color.subtle,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: "center",
    paddingHorizontal: space.sm,
    borderRadius: radius.lg - space.xxs,
    borderWidth: size.hairline,
    borderColor: color.clear,
  },
  chosen: { backgroundColor: color.surface, borderColor: tones.primary.solid, boxShadow: shadow.card },
});
