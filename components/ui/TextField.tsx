import type { ReactNode } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";
import { useTypeStyle } from "../../src/ui/fontScale";
import { useAnnounce } from "../../src/ui/screenReader";
import { color, radius, size, space, tones } from "../../src/ui/tokens";
import { Text } from "./Text";

/** `maxLength` is left out because it breaks Hangul composition: count the text and pass an `error`. */
type Props = Omit<TextInputProps, "maxLength" | "style"> & { label: string; error?: string; trailing?: ReactNode };

export function TextField({ label, error, trailing, ...input }: Props) {
  useAnnounce(error);
  return (
    <View style={styles.field}>
      <Text variant="strong">{label}</Text>
      <View style={styles.line}>
        <TextInput
          aria-label={label}
          allowFontScaling={false}
          placeholderTextColor={color.muted}
          style={[styles.input, useTypeStyle("body"), error !== undefined && styles.invalid]}
          {...input}
        />
        {trailing}
      </View>
      {error !== undefined && (
        <Text role="alert" variant="detail" color={tones.danger.text}>
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  line: { flexDirection: "row", alignItems: "center", gap: space.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    padding: space.md,
    borderRadius: radius.lg,
    borderWidth: size.hairline,
    borderColor: color.outline,
    backgroundColor: color.surface,
    color: color.text,
  },
  invalid: { borderColor: tones.danger.solid },
});
