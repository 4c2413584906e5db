import { Animated, StyleSheet, View } from "react-native";
import { GestureDetector, RectButton } from "react-native-gesture-handler";
import { useT } from "../../src/i18n/useT";
import type { Check } from "../../src/triage/check";
import { color, radius, space, tones } from "../../src/ui/tokens";
import { cardSurface } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { CheckSummary, titleOf } from "./CheckSummary";
import { useSwipe } from "./useSwipe";

/** Room for the word at twice its size. */
const DELETE = { width: 104, maxScale: 2 };

type Props = { check: Check; onOpen: (checkId: string) => void; onDelete: (checkId: string) => void };

export function SwipeableCheck({ check, onOpen, onDelete }: Props) {
  const t = useT();
  const swipe = useSwipe(check.id, DELETE.width + space.sm);
  return (
    <View style={styles.row}>
      <Animated.View style={[styles.behind, swipe.behind]}>
        <Touchable
          aria-label={t("history.deleteCheck", { title: titleOf(t, check) })}
          onPress={() => onDelete(check.id)}
          style={styles.delete}
        >
          <Icon name="trash" color={color.onSolid} />
          <Text variant="label" maxScale={DELETE.maxScale} color={color.onSolid}>
            {t("common.delete")}
          </Text>
        </Touchable>
      </Animated.View>
      <GestureDetector gesture={swipe.gesture} touchAction="pan-y">
        <Animated.View
          accessible
          accessibilityActions={[{ name: "activate" }, { name: "delete", label: t("common.delete") }]}
          onAccessibilityAction={({ nativeEvent }) =>
            (nativeEvent.actionName === "delete" ? onDelete : onOpen)(check.id)
          }
          style={swipe.front}
        >
          <RectButton onPress={() => (swipe.isOpen ? swipe.close() : onOpen(check.id))} style={cardSurface}>
            <CheckSummary check={check} />
          </RectButton>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: space.sm },
  behind: { position: "absolute", top: 0, right: 0, bottom: 0 },
  delete: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    width: DELETE.width,
    borderRadius: radius.card,
    backgroundColor: tones.danger.solid,
  },
});
