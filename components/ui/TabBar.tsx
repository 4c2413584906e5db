import { Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { TextKey } from "../../src/i18n/translate";
import { useT } from "../../src/i18n/useT";
import type { IconName } from "../../src/ui/icons";
import { color, MAX_BAR_SCALE, size, space, tones } from "../../src/ui/tokens";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** VoiceOver has no trait for a tab. */
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

export type Tab<Name> = { name: Name; label: TextKey; icon: IconName; activeIcon: IconName };

type Props<Name> = { tabs: Tab<Name>[]; activeIndex: number; onSelect: (name: Name) => void };

export function TabBar<Name extends string>({ tabs, activeIndex, onSelect }: Props<Name>) {
  const t = useT();
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: bottom }]}>
      {tabs.map(({ name, label, icon, activeIcon }, index) => {
        const active = index === activeIndex;
        const ink = active ? tones.primary.text : color.muted;
        return (
          <Touchable
            key={name}
            role={TAB_ROLE}
            aria-selected={active}
            onPress={() => onSelect(name)}
            style={styles.tab}
          >
            <Icon name={active ? activeIcon : icon} color={ink} />
            <Text variant="label" color={ink} maxScale={MAX_BAR_SCALE}>
              {t(label)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    borderTopWidth: size.hairline,
    borderTopColor: color.border,
    backgroundColor: color.surface,
  },
  tab: { flex: 1, alignItems: "center", gap: space.xxs, paddingVertical: space.sm },
});
