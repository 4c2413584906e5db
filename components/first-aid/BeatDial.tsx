import { millisecondsInSecond, secondsInMinute } from "date-fns/constants";
import { useEffect, useState } from "react";
import { Animated, StyleSheet, View } from "react-native";
import { BEAT_MS, BEATS_PER_MINUTE, type Cue } from "../../src/first-aid/cprBeat";
import { useT } from "../../src/i18n/useT";
import { useAnnounce } from "../../src/ui/screenReader";
import { color, radius, size, space, tones } from "../../src/ui/tokens";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { useReducedMotion } from "../ui/useReducedMotion";

/** Down at once and slowly back up, as the chest goes. */
const PUSH = { scale: 0.8, riseMs: BEAT_MS * 0.8 };

type Props = { cue: Cue | null; elapsedMs: number; instruction: string };

/** With reduced motion the disc holds still, and the changing count shows the beat. */
export function BeatDial({ cue, elapsedMs, instruction }: Props) {
  const t = useT();
  useAnnounce(cue ? t(`cpr.${cue.action}`) : undefined);
  const still = useReducedMotion();
  return (
    <Card>
      <Text variant="strong" centered>
        {instruction}
      </Text>
      <View style={styles.line}>
        {cue?.action === "push" ? (
          <Push key={cue.count} count={cue.count} still={still} />
        ) : (
          <View style={[styles.disc, cue ? styles.breathing : styles.resting]}>
            <Icon name={cue ? "cloud" : "fitness"} color={cue ? color.onSolid : tones.danger.solid} size="xl" />
          </View>
        )}
        <View style={styles.words}>
          <Text variant="prompt" centered>
            {cue ? t(`cpr.${cue.action}`) : t("cpr.perMinute", { beats: BEATS_PER_MINUTE })}
          </Text>
          <Text role="timer" color={color.muted} centered>
            {t("cpr.elapsed", { time: minutesAndSeconds(elapsedMs) })}
          </Text>
        </View>
      </View>
    </Card>
  );
}

function Push({ count, still }: { count: number; still: boolean }) {
  const [scale] = useState(() => new Animated.Value(still ? 1 : PUSH.scale));

  useEffect(() => {
    Animated.timing(scale, { toValue: 1, duration: PUSH.riseMs, useNativeDriver: true }).start();
  }, [scale]);

  return (
    <Animated.View style={[styles.disc, styles.pushing, { transform: [{ scale }] }]}>
      <Text variant="numeral" color={color.onSolid}>
        {count}
      </Text>
    </Animated.View>
  );
}

function minutesAndSeconds(milliseconds: number): string {
  const seconds = Math.floor(milliseconds / millisecondsInSecond);
  return `${Math.floor(seconds / secondsInMinute)}:${String(seconds % secondsInMinute).padStart(2, "0")}`;
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "center", gap: space.sm },
  words: { flexGrow: 1, flexShrink: 1 },
  disc: {
    width: size.callButton,
    height: size.callButton,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
  },
  pushing: { backgroundColor: tones.danger.solid },
  breathing: { backgroundColor: tones.primary.solid },
  resting: { backgroundColor: tones.danger.surface },
});
