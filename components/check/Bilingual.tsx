import { View } from "react-native";
import type { Localized } from "../../src/catalog/localized";
import { translators, type TextKey } from "../../src/i18n/translate";
import { color, type TextVariant } from "../../src/ui/tokens";
import { Text } from "../ui/Text";

/** Large Korean for the person being shown, with English for the person showing it. */
export function Bilingual({ text, variant = "prompt" }: { text: Localized; variant?: TextVariant }) {
  return (
    <View>
      <Text variant={variant} accessibilityLanguage="ko">
        {text.ko}
      </Text>
      <Text color={color.muted} accessibilityLanguage="en">
        {text.en}
      </Text>
    </View>
  );
}

export function bilingualLabel(key: TextKey): string {
  return `${translators.ko(key)} · ${translators.en(key)}`;
}
