import { useEffect, useState } from "react";
import { Animated, StyleSheet, View } from "react-native";
import { color, motion, radius, size, space } from "../../src/ui/tokens";
import { cardSurface } from "./Card";
import { useReducedMotion } from "./useReducedMotion";

const FAINTEST = 0.45;

/** Stands where rows are about to appear. `label` says what is loading. */
export function Skeleton({ label, rows = 3 }: { label: string; rows?: number }) {
  const still = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (still) return;
    const fadeTo = (toValue: number) =>
      Animated.timing(opacity, { toValue, duration: motion.pulseMs, useNativeDriver: true });
    const pulse = Animated.loop(Animated.sequence([fadeTo(FAINTEST), fadeTo(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity, still]);

  return (
    <Animated.View accessible role="progressbar" aria-label={label} style={[styles.list, { opacity }]}>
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
