import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

/** The map fills the page, which scrolls only when large text or a banner leaves it too little room. */
export function MapLayout({ children }: { children: ReactNode }) {
  return (
    <ScrollView bounces={false} contentContainerStyle={styles.page}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
});
