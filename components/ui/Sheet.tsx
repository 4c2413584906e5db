import type { ReactNode } from "react";
import { Modal, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useT } from "../../src/i18n/useT";
import { color, MAX_BAR_SCALE, radius, size, space } from "../../src/ui/tokens";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

type Props = { title: string; onClose: () => void; children: ReactNode };

/** A dialog at the bottom of the screen, open for as long as it is rendered. */
export function Sheet({ title, onClose, children }: Props) {
  const t = useT();
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={styles.scrim} onAccessibilityEscape={onClose}>
        <View style={styles.outside} onStartShouldSetResponder={() => true} onResponderRelease={onClose} />
        <View style={styles.sheet}>
          <View style={styles.bar}>
            <Text variant="heading" role="heading" aria-level={2} maxScale={MAX_BAR_SCALE} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t("common.close")} onPress={onClose} />
          </View>
          <ScrollView contentContainerStyle={[styles.content, { paddingBottom: bottom + space.lg }]}>
            {children}
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: color.scrim },
  outside: { flex: 1 },
  sheet: {
    alignSelf: "center",
    width: "100%",
    maxWidth: size.page,
    maxHeight: "85%",
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: color.page,
  },
  bar: { flexDirection: "row", alignItems: "center", gap: space.sm, padding: space.lg },
  title: { flex: 1 },
  content: { gap: space.md, paddingHorizontal: space.lg },
});
