import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useLargeText } from "../../src/ui/fontScale";
import { space } from "../../src/ui/tokens";
import { Text } from "./Text";

type Props = { children: ReactNode; gap?: keyof typeof space };

export function Stack({ children, gap = "sm" }: Props) {
  return <View style={{ gap: space[gap] }}>{children}</View>;
}

/** Side by side, wrapping onto further lines. */
export function Inline({ children, gap = "sm" }: Props) {
  return <View style={[styles.inline, { gap: space[gap] }]}>{children}</View>;
}

/** Equal columns, which stack when the text is large. */
export function Columns({ children }: { children: ReactNode }) {
  if (useLargeText()) return <Stack>{children}</Stack>;
  return (
    <View style={styles.columns}>
      {Children.map(children, (child) => child && <View style={styles.column}>{child}</View>)}
    </View>
  );
}

/** The page's side margins, for what sits above a list that scrolls by itself. */
export function Margins({ children }: { children: ReactNode }) {
  return <View style={styles.margins}>{children}</View>;
}

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <Text variant="heading" role="heading" aria-level={2}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
  columns: { flexDirection: "row", gap: space.sm },
  column: { flex: 1 },
  margins: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  section: { gap: space.sm, marginTop: space.sm },
});
