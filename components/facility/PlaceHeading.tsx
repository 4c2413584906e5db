import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { FacilityType } from "../../src/facilities/facility";
import { readableName } from "../../src/i18n/facilityText";
import { useLanguage, useT } from "../../src/i18n/useT";
import { color, space, tones } from "../../src/ui/tokens";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { FACILITY_LOOK } from "./facilityLook";

type Props = { name: string; type: FacilityType; distance?: string; large?: boolean; trailing?: ReactNode };

/** What a place is called, what it is and how far away. */
export function PlaceHeading({ name, type, distance, large, trailing }: Props) {
  const t = useT();
  const romanised = readableName(name, useLanguage());
  const { icon, tone } = FACILITY_LOOK[type];
  return (
    <View style={styles.heading}>
      <View style={styles.words}>
        <Text variant={large ? "prompt" : "strong"}>{name}</Text>
        {romanised !== undefined && (
          <Text variant="detail" color={color.muted}>
            {romanised}
          </Text>
        )}
        <View style={styles.kind}>
          <Icon name={icon} color={tones[tone].text} size="sm" />
          <Text variant="detail">{[t(`facilityType.${type}`), distance].filter(Boolean).join(" · ")}</Text>
        </View>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", gap: space.sm },
  words: { flex: 1, gap: space.xxs },
  kind: { flexDirection: "row", alignItems: "center", gap: space.xs },
});
