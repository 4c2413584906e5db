import { StyleSheet, View } from "react-native";
import type { Situation } from "../../src/emergency/situation";
import { useT } from "../../src/i18n/useT";
import { color, space } from "../../src/ui/tokens";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";

export function EmergencyHeading({ situation, typed }: { situation: Situation; typed: boolean }) {
  const t = useT();
  const { selfHarm, trigger } = situation;
  return (
    <View style={styles.heading}>
      <Icon name={selfHarm ? "heart" : "warning"} color={color.onSolid} size="xl" />
      <Text variant="title" role="heading" aria-level={1} color={color.onSolid} centered>
        {t(selfHarm ? "selfHarm.title" : "emergency.title")}
      </Text>
      {selfHarm && (
        <Text color={color.onSolid} centered>
          {t("selfHarm.detail")}
        </Text>
      )}
      {trigger !== "crisis.selfHarm" && (
        <View>
          <Text variant="detail" color={color.onSolid} centered>
            {t(typed ? "emergency.becauseText" : "emergency.becauseAnswer")}
          </Text>
          <Text variant="strong" color={color.onSolid} centered>
            {t(trigger)}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: "center", gap: space.sm, paddingTop: space.xl, paddingBottom: space.sm },
});
