import { StyleSheet, View } from "react-native";
import { useT } from "../../src/i18n/useT";
import { color, space, tones } from "../../src/ui/tokens";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

/** The last crumb is where the user is. Each earlier one leads back to its level. */
export function Breadcrumb({ crumbs, onSelect }: { crumbs: string[]; onSelect: (level: number) => void }) {
  const t = useT();
  return (
    <View role="navigation" aria-label={t("picker.breadcrumb")} style={styles.trail}>
      {crumbs.slice(0, -1).map((crumb, level) => (
        <Touchable key={level} onPress={() => onSelect(level)} style={styles.crumb}>
          <Text variant="detail" color={tones.primary.text}>
            {crumb}
          </Text>
          <Icon name="chevron-forward" color={color.outline} size="sm" />
        </Touchable>
      ))}
      <Text variant="detail" color={color.muted}>
        {crumbs.at(-1)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  trail: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.xs },
  crumb: { flexDirection: "row", alignItems: "center", flexShrink: 1, gap: space.xs },
});
