import { StyleSheet, View } from "react-native";
import { color, radius } from "../../src/ui/tokens";

export function Backdrop() {
  return (
    <View aria-hidden style={styles.backdrop}>
      <View style={[styles.orb, styles.top]} />
      <View style={[styles.orb, styles.middle]} />
      <View style={[styles.orb, styles.bottom]} />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: "absolute", inset: 0, overflow: "hidden", pointerEvents: "none" },
  orb: { position: "absolute", aspectRatio: 1, borderRadius: radius.round, backgroundColor: color.orb },
  top: { width: "80%", top: "-12%", right: "-28%" },
  middle: { width: "62%", top: "38%", left: "-34%" },
  bottom: { width: "56%", bottom: "-10%", right: "-18%" },
});
