import { StyleSheet, View } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";
import { motion, radius, space, tones } from "../../src/ui/tokens";

/** `value` runs from 0 to 1. */
export function ProgressBar({ value, label }: { value: number; label: string }) {
  const percent = Math.round(value * 100);
  const transitionDuration = useReducedMotion() ? 0 : motion.fadeMs;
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
      <Animated.View style={[styles.fill, { width: `${percent}%`, transitionProperty: "width", transitionDuration }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: space.sm, borderRadius: radius.round, backgroundColor: tones.primary.border },
  fill: { height: "100%", minWidth: space.sm, borderRadius: radius.round, backgroundColor: tones.primary.solid },
});
