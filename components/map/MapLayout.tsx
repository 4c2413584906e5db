import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useLargeText } from "../../src/ui/fontScale";
import { space } from "../../src/ui/tokens";
import { Margins, Stack } from "../ui/layout";

/** The map fills the page, which scrolls only when large text or a banner leaves it too little room. */
export function MapLayout({ children }: { children: ReactNode }) {
  return (
    <ScrollView bounces={false} contentContainerStyle={styles.page}>
      {children}
    </ScrollView>
  );
}

export function MapToolbar({ origin, toggle }: { origin: ReactNode; toggle: ReactNode }) {
  return (
    <Margins>
      {useLargeText() ? (
        <Stack>
          {origin}
          {toggle}
        </Stack>
      ) : (
        <View style={styles.toolbar}>
          <View style={styles.origin}>{origin}</View>
          {toggle}
        </View>
      )}
    </Margins>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  toolbar: { flexDirection: "row", alignItems: "center", gap: space.sm },
  origin: { flex: 1 },
});
