import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { concernsChildren, currentNotices } from "../../src/facilities/erStatus";
import type { Facility } from "../../src/facilities/facility";
import { lunchNoteAt } from "../../src/facilities/hoursStatus";
import { useT } from "../../src/i18n/useT";
import { useLargeText } from "../../src/ui/fontScale";
import { color, size, space } from "../../src/ui/tokens";
import { cardSurface } from "../ui/Card";
import { Inline } from "../ui/layout";
import { Pill } from "../ui/Pill";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { BedsAge, BedsPill } from "./Beds";
import { HoursPills } from "./HoursPills";
import { PlaceHeading } from "./PlaceHeading";

type Props = {
  facility: Facility;
  distance?: string;
  now: Date;
  forChild?: boolean;
  onOpen: () => void;
  /** A round button in the corner. It lies over the row, since a button inside a button cannot be reached. */
  action?: ReactNode;
};

export function PlaceRow({ facility, distance, now, forChild, onOpen, action }: Props) {
  const t = useT();
  const largeText = useLargeText();
  const { name, type, placementNote } = facility;
  const notices = currentNotices(facility, now);
  const lunchNote = lunchNoteAt(facility, now);
  const roomForAction = action && !largeText && <View style={styles.roomForAction} />;
  return (
    <View style={cardSurface}>
      <Touchable testID="place" onPress={() => onOpen()} style={styles.row}>
        <PlaceHeading name={name} type={type} distance={distance} trailing={roomForAction} />
        {placementNote !== null && <Text variant="strong">{placementNote}</Text>}
        <Inline gap="xs">
          <HoursPills facility={facility} now={now} />
          {type === "er" && <BedsPill facility={facility} ward="all" />}
          {type === "er" && forChild && <BedsPill facility={facility} ward="children" />}
          {forChild && notices.some(concernsChildren) && (
            <Pill tone="danger" icon="call" label={t("notices.children")} />
          )}
          {notices.length > 0 && (
            <Pill tone="warning" icon="alert-circle" label={t("notices.count", { count: notices.length })} />
          )}
        </Inline>
        <BedsAge facility={facility} now={now} />
        {lunchNote !== undefined && (
          <Text variant="detail" color={color.muted}>
            {t("hours.lunch", { note: lunchNote })}
          </Text>
        )}
      </Touchable>
      {action && <View style={largeText ? styles.actionBelow : styles.actionInCorner}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.sm, padding: space.lg },
  roomForAction: { width: size.touch },
  actionInCorner: { position: "absolute", top: space.lg, right: space.lg },
  actionBelow: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
