import { memo } from "react";
import { StyleSheet, View } from "react-native";
import type { Guide } from "../../src/first-aid/guide";
import { useT } from "../../src/i18n/useT";
import { color, radius, size, space, tones } from "../../src/ui/tokens";
import { Card } from "../ui/Card";
import { Text } from "../ui/Text";
import { StepPictures } from "./StepPictures";

/** Memoised, because the CPR coach draws again on every beat. */
export const StepList = memo(function StepList({ guide }: { guide: Guide }) {
  const t = useT();
  return (
    <Card title={t("firstAid.steps")}>
      <View role="list" style={styles.steps}>
        {guide.steps.map((step, index) => (
          <View key={index} role="listitem" style={styles.step}>
            <View accessible style={styles.line}>
              <View style={styles.number}>
                <Text variant="strong" color={color.onSolid} maxScale={1}>
                  {index + 1}
                </Text>
              </View>
              <Text>{t(step)}</Text>
            </View>
            <StepPictures guide={guide} step={index} />
          </View>
        ))}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  steps: { gap: space.lg },
  step: { gap: space.sm },
  line: { flexDirection: "row", gap: space.md },
  number: {
    width: size.icon.lg,
    height: size.icon.lg,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    backgroundColor: tones.primary.solid,
  },
});
