import type { Ref } from "react";
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type View, type ViewStyle } from "react-native";
import { size } from "../../src/ui/tokens";

type Props = Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle>; ref?: Ref<View> };

/** The base of every control: it has a role, fits a thumb and shows that it was pressed. */
export function Touchable({ style, role = "button", ...rest }: Props) {
  return <Pressable role={role} style={({ pressed }) => [styles.target, style, pressed && styles.pressed]} {...rest} />;
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch },
  pressed: { opacity: 0.8, transform: [{ scale: 0.985 }] },
});
