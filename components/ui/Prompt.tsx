import { View } from "react-native";
import type { TextVariant } from "../../src/ui/tokens";
import { useArrivalFocus } from "../../src/ui/screenReader";
import { Text } from "./Text";

/** The question or instruction a page is about. A screen reader lands on each new one. */
export function Prompt({ text, variant = "title" }: { text: string; variant?: TextVariant }) {
  return (
    <View ref={useArrivalFocus(text)} accessible role="heading" aria-level={2}>
      <Text variant={variant}>{text}</Text>
    </View>
  );
}
