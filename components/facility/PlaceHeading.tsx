import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { FacilityType } from "../../src/facilities/facility";
import { withoutOwner } from "../../src/facilities/romanise";
import { readableName } from "../../src/i18n/facilityText";
import { useLanguage, useT } from "../../src/i18n/useT";
import { color, space, tones } from "../../src/ui/tokens";
import { Beside } from "../ui/Beside";
import { Icon } from "../ui/Icon";
import { Stack } from "../ui/layout";
import { Text } from "../ui/Text";
import { FACILITY_LOOK } from "./facilityLook";

type Props = { name: string; type: FacilityType; distance?: string; large?: boolean; trailing?: ReactNode };

/** What a place is called, what it is and how far away. Only the large heading names its legal owner. */
export function PlaceHeading({ name, type, distance, large, trailing }: Props) {
  const t = useT();
  const romanised = readableName(name, useLanguage());
  const { icon, tone } = FACILITY_LOOK[type];
  return (
    <Beside trailing={trailing}>
      <Stack gap="xxs">
        <Text variant={large ? "prompt" : "strong"}>{large ? name : withoutOwner(name)}</Text>
        {romanised !== undefined && (
          <Text variant="detail" color={color.muted}>
            {romanised}
          </Text>
        )}
        <View style={styles.kind}>
          <Icon name={icon} color={tones[tone].text} size="sm" />
          <Text variant="detail">{[t(`facilityType.${type}`), distance].filter(Boolean).join(" · ")}</Text>
        </View>
      </Stack>
    </Beside>
  );
}

const styles = StyleSheet.create({
  kind: { flexDirection: "row", alignItems: "center", gap: space.xs },
});
