import { StyleSheet, View } from "react-native";
import type { FacilityType } from "../../src/facilities/facility";
import { RADII_KM, typesAfterTap, type MapFilters } from "../../src/facilities/mapFilters";
import { radiusText, type Unit } from "../../src/i18n/facilityText";
import { useT } from "../../src/i18n/useT";
import { color, size, space, tones } from "../../src/ui/tokens";
import { FACILITY_LOOK } from "../facility/facilityLook";
import { Chip } from "../ui/Chip";
import { Text } from "../ui/Text";
import { Toggle } from "../ui/Toggle";
import { Touchable } from "../ui/Touchable";

/** The longest name goes last, so that two lines hold them all on a small phone. */
const CHIP_ORDER: FacilityType[] = ["hospital", "er", "pharmacy", "aed", "nightChildClinic"];

type Props = { filters: MapFilters; unit: Unit; onChange: (changes: Partial<MapFilters>) => void };

export function FilterBar({ filters: { types, openNow, radiusKm }, unit, onChange }: Props) {
  const t = useT();
  return (
    <View>
      <View role="group" aria-label={t("map.types")} style={[styles.wrapping, styles.chips]}>
        {CHIP_ORDER.map((type) => (
          <View key={type} style={styles.chip}>
            <Chip
              {...FACILITY_LOOK[type]}
              label={t(`facilityType.${type}`)}
              checked={types.includes(type)}
              onPress={() => onChange({ types: typesAfterTap(types, type) })}
            />
          </View>
        ))}
      </View>
      <View style={[styles.wrapping, styles.options]}>
        <Toggle label={t("map.openNow")} checked={openNow} onChange={(checked) => onChange({ openNow: checked })} />
        <View role="radiogroup" aria-label={t("map.radius")} style={styles.wrapping}>
          {RADII_KM.map((km) => (
            <Touchable
              key={km}
              role="radio"
              aria-checked={km === radiusKm}
              onPress={() => onChange({ radiusKm: km })}
              style={styles.radius}
            >
              <Text variant="label" color={km === radiusKm ? tones.primary.text : color.muted}>
                {radiusText(km, unit)}
              </Text>
              <View style={[styles.underline, km === radiusKm && styles.chosen]} />
            </Touchable>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { gap: space.xs, paddingHorizontal: space.lg },
  chip: { flexShrink: 1 },
  wrapping: { flexDirection: "row", flexWrap: "wrap", maxWidth: "100%" },
  options: { justifyContent: "space-between", paddingHorizontal: space.lg },
  radius: {
    alignItems: "center",
    justifyContent: "center",
    gap: space.xxs,
    paddingHorizontal: space.xs,
    paddingTop: space.xs,
  },
  underline: { alignSelf: "stretch", height: size.stroke },
  chosen: { backgroundColor: tones.primary.solid },
});
