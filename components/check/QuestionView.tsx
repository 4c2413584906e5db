import { StyleSheet, View } from "react-native";
import type { Question } from "../../src/catalog/schema";
import { useT } from "../../src/i18n/useT";
import { color, radius, size, space, tones } from "../../src/ui/tokens";
import { cardSurface } from "../ui/Card";
import { Stack } from "../ui/layout";
import { Prompt } from "../ui/Prompt";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

type Props = { question: Question; disabled: boolean; onAnswer: (optionId: string) => void };

/** Every option looks alike, so that the look never nudges anyone away from a red flag or towards one. */
export function QuestionView({ question, disabled, onAnswer }: Props) {
  const t = useT();
  return (
    <>
      <Prompt text={t(question.text)} variant="prompt" />
      {question.listsSigns && (
        <Text variant="detail" color={color.muted}>
          {t("questions.pickFirst")}
        </Text>
      )}
      <Stack>
        {question.options.map(({ id, label }) => (
          <Touchable key={id} disabled={disabled} onPress={() => onAnswer(id)} style={styles.option}>
            <View style={styles.ring} />
            <Text>{t(label)}</Text>
          </Touchable>
        ))}
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  option: {
    ...cardSurface,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: size.largeTouch,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.lg,
    borderColor: tones.primary.border,
  },
  ring: {
    width: size.icon.md,
    height: size.icon.md,
    borderRadius: radius.round,
    borderWidth: size.stroke,
    borderColor: color.outline,
  },
});
