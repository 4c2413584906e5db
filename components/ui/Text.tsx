import { Platform, Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { useTypeStyle } from "../../src/ui/fontScale";
import { color as palette, type TextVariant } from "../../src/ui/tokens";

type Props = NativeTextProps & {
  variant?: TextVariant;
  color?: string;
  centered?: boolean;
  /** For the few places that cannot grow, such as a tab or a map pin. */
  maxScale?: number;
};

export function Text({ variant = "body", color = palette.text, centered, maxScale, style, children, ...rest }: Props) {
  return (
    <NativeText
      allowFontScaling={false}
      lineBreakStrategyIOS="hangul-word"
      style={[
        useTypeStyle(variant, maxScale),
        { color, flexShrink: 1, minWidth: 0 },
        centered && { textAlign: "center" },
        style,
      ]}
      {...rest}
    >
      {Platform.OS === "android" && typeof children === "string" && !rest.selectable
        ? joinSyllables(children)
        : children}
    </NativeText>
  );
}

/** Android breaks a Korean line at any syllable, and has no setting against it. A word joiner forbids the break. */
function joinSyllables(text: string): string {
  return text.replace(/([가-힣\d])(?=[가-힣])/g, "$1\u2060");
}
