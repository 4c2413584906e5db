import { StyleSheet, View } from "react-native";
import type { FacilityType } from "../../src/facilities/facility";
import type { KnownOrigin } from "../../src/regions/origin";
import { color, radius, size, space, tones } from "../../src/ui/tokens";
import { FACILITY_LOOK } from "../facility/facilityLook";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";

type OriginKind = KnownOrigin["status"];

export type PinLook = {
  /** Null for a mix of types. */
  type: FacilityType | null;
  count: number;
  /** At least one place under the pin is open. */
  open: boolean;
  hidesEr: boolean;
  /** A pin that stands on the origin wears its mark, since one drawn over the other could not be tapped. */
  covers: OriginKind | null;
};

/** Filled when open and hollow when not, so the state does not rest on colour. */
export function PlacePin({ type, count, open, hidesEr, covers }: PinLook) {
  const look = type && FACILITY_LOOK[type];
  const { solid } = tones[look?.tone ?? "neutral"];
  const [fill, ink] = open ? [solid, color.onSolid] : [color.surface, solid];
  return (
    <View style={[styles.target, (covers || hidesEr) && styles.marked]}>
      <View style={[styles.pin, count > 1 && styles.wide, { backgroundColor: fill, borderColor: ink }]}>
        {look && <Icon name={look.icon} color={ink} size="sm" />}
        {count > 1 && (
          <Text variant="label" color={ink} maxScale={1}>
            {count}
          </Text>
        )}
      </View>
      {covers && (
        <View style={styles.origin}>
          <OriginPin kind={covers} />
        </View>
      )}
      {hidesEr && (
        <View style={styles.badge}>
          <Icon name={FACILITY_LOOK.er.icon} color={color.onSolid} size="sm" />
        </View>
      )}
    </View>
  );
}

/** The familiar blue dot is kept for the person's own position. */
export function OriginPin({ kind }: { kind: OriginKind }) {
  return (
    <View style={styles.halo}>
      {kind === "own" ? <View style={styles.dot} /> : <Icon name="flag" color={color.text} size="sm" />}
    </View>
  );
}

const PIN = size.touch - space.md;

const styles = StyleSheet.create({
  target: { minWidth: size.touch, height: size.touch, alignItems: "center", justifyContent: "center" },
  marked: { height: size.touch + space.xs, paddingHorizontal: space.sm },
  pin: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xxs,
    minWidth: PIN,
    height: PIN,
    borderRadius: radius.round,
    borderWidth: size.stroke,
  },
  wide: { paddingHorizontal: space.sm },
  badge: {
    position: "absolute",
    top: 0,
    right: 0,
    padding: size.hairline,
    borderRadius: radius.round,
    backgroundColor: tones.danger.solid,
  },
  origin: { position: "absolute", bottom: 0, left: 0 },
  halo: { padding: space.xs, borderRadius: radius.round, backgroundColor: tones.primary.border },
  dot: {
    width: size.icon.sm,
    height: size.icon.sm,
    borderRadius: radius.round,
    borderWidth: size.stroke,
    borderColor: color.surface,
    backgroundColor: tones.primary.solid,
  },
});
