import { useEffect, useState } from "react";
import { Animated, StyleSheet, View } from "react-native";
import { motion, radius, space, tones } from "../../src/ui/tokens";
import { useReducedMotion } from "./useReducedMotion";

/** `value` runs from 0 to 1. */
export function ProgressBar({ value, label }: { value: number; label: string }) {
  const percent = Math.round(value * 100);
  const duration = useReducedMotion() ? 0 : motion.fadeMs;
  const [filled] = useState(() => new Animated.Value(value));
  const width = filled.interpolate({ inputRange: [0, 1], outputRange: ["0%", "100%"] });

  useEffect(() => {
    Animated.timing(filled, { toValue: value, duration, useNativeDriver: false }).start();
  }, [filled, value, duration]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, { width }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: space.sm, borderRadius: radius.round, backgroundColor: tones.primary.border },
  fill: { height: "100%", minWidth: space.sm, borderRadius: radius.round, backgroundColor: tones.primary.solid },
});
