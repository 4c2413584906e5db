import { StyleSheet, View } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";
import { color, motion, radius, size, space } from "../../src/ui/tokens";
import { cardSurface } from "./Card";

const PULSE = {
  animationName: { to: { opacity: 0.45 } },
  animationDuration: motion.pulseMs,
  animationDirection: "alternate",
  animationIterationCount: "infinite",
} as const;

/** Stands where rows are about to appear. `label` says what is loading. */
export function Skeleton({ label, rows = 3 }: { label: string; rows?: number }) {
  const still = useReducedMotion();
  return (
    <Animated.View accessible role="progressbar" aria-label={label} style={[styles.list, !still && PULSE]}>
      {Array.from({ length: rows }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={styles.line} />
            <View style={[styles.line, styles.short]} />
          </View>
        </View>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  row: { ...cardSurface, flexDirection: "row", alignItems: "center", gap: space.md, padding: space.lg },
  tile: { width: size.tile, height: size.tile, borderRadius: radius.md, backgroundColor: color.subtle },
  lines: { flex: 1, gap: space.sm },
  line: { height: space.md, borderRadius: radius.round, backgroundColor: color.subtle },
  short: { width: "55%" },
});
