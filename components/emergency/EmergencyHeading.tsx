import { StyleSheet, View } from "react-native";
import type { Situation } from "../../src/emergency/situation";
import { useT } from "../../src/i18n/useT";
import { color, space } from "../../src/ui/tokens";
import { Icon } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";
import { Text } from "../ui/Text";

type Props = { situation: Situation; typed: boolean; onBack: () => void };

export function EmergencyHeading({ situation, typed, onBack }: Props) {
  const t = useT();
  const { selfHarm, trigger } = situation;
  return (
    <View style={styles.heading}>
      <View style={styles.back}>
        <IconButton icon="chevron-back" label={t("common.back")} onPress={onBack} />
      </View>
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
  back: { position: "absolute", top: space.sm, left: 0 },
  heading: { alignItems: "center", gap: space.sm, paddingTop: space.xl, paddingBottom: space.sm },
});
