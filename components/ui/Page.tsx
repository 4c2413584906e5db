import type { ReactNode, Ref } from "react";
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLargeText } from "../../src/ui/fontScale";
import { color, size, space } from "../../src/ui/tokens";
import { Backdrop } from "./Backdrop";

export type PageProps = {
  children: ReactNode;
  /** Stays at the bottom, unless the text is so large that it would cover the page. */
  footer?: ReactNode;
  /** False for a page whose list or map scrolls by itself. It then gets no padding either. */
  scrolls?: boolean;
  /** When this changes, the page starts again from its top. */
  scrollKey?: string | number;
  scrollRef?: Ref<ScrollView>;
};

type Props = PageProps & { header?: ReactNode; emergency?: boolean; aboveTabBar?: boolean };

export function Page({
  header,
  footer,
  children,
  scrolls = true,
  scrollKey,
  scrollRef,
  emergency,
  aboveTabBar,
}: Props) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const footerScrolls = useLargeText() && scrolls;
  const scrollViewAvoidsKeyboard = Platform.OS === "ios" && scrolls;
  const safeArea = { paddingTop: top, paddingBottom: aboveTabBar ? 0 : bottom, paddingLeft: left, paddingRight: right };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!scrollViewAvoidsKeyboard}
      style={[styles.page, emergency && styles.emergency]}
    >
      {!emergency && <Backdrop />}
      <View style={[styles.column, safeArea]}>
        {header}
        {scrolls ? (
          <ScrollView
            key={scrollKey}
            ref={scrollRef}
            tabIndex={0}
            automaticallyAdjustKeyboardInsets
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
            {footerScrolls && footer}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && !footerScrolls && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: color.page },
  emergency: { backgroundColor: color.emergencyPage },
  column: { flex: 1, alignSelf: "center", width: "100%", maxWidth: size.page },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: space.md, paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.xl },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
});
