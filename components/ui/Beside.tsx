import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useLargeText } from "../../src/ui/fontScale";
import { space } from "../../src/ui/tokens";
import { Stack } from "./layout";

/** Something wide with a control beside it, which moves below when the text is large. */
export function Beside({ children, trailing }: { children: ReactNode; trailing: ReactNode }) {
  if (useLargeText()) {
    return (
      <Stack>
        {children}
        {trailing}
      </Stack>
    );
  }
  return (
    <View style={styles.line}>
      <View style={styles.main}>{children}</View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "flex-start", gap: space.sm },
  main: { flex: 1 },
});
