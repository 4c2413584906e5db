import { StyleSheet } from "react-native";
import { Pressable } from "react-native-gesture-handler";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { useT } from "../../src/i18n/useT";
import type { Check } from "../../src/triage/check";
import { color, radius, space, tones } from "../../src/ui/tokens";
import { cardSurface } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { CheckSummary, titleOf } from "./CheckSummary";

type Props = { check: Check; onOpen: (checkId: string) => void; onDelete: (checkId: string) => void };

export function SwipeableCheck({ check, onOpen, onDelete }: Props) {
  const t = useT();
  const deleteAction = () => (
    <Touchable
      aria-label={t("history.deleteCheck", { title: titleOf(t, check) })}
      onPress={() => onDelete(check.id)}
      style={styles.delete}
    >
      <Icon name="trash" color={color.onSolid} />
      <Text variant="label" color={color.onSolid}>
        {t("common.delete")}
      </Text>
    </Touchable>
  );
  return (
    // The key keeps a recycled row from staying swiped open.
    <Swipeable key={check.id} overshootRight={false} renderRightActions={deleteAction} containerStyle={styles.row}>
      <Pressable
        accessibilityRole="button"
        accessibilityActions={[{ name: "delete", label: t("common.delete") }]}
        onAccessibilityAction={() => onDelete(check.id)}
        onPress={() => onOpen(check.id)}
        style={({ pressed }) => [cardSurface, pressed && styles.pressed]}
      >
        <CheckSummary check={check} />
      </Pressable>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: space.sm },
  pressed: { backgroundColor: color.subtle },
  delete: {
    alignItems: "center",
    justifyContent: "center",
    marginLeft: space.sm,
    paddingHorizontal: space.xl,
    borderRadius: radius.card,
    backgroundColor: tones.danger.solid,
  },
});
