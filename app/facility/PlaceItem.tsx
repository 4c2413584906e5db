import { memo } from "react";
import { PlaceRow } from "../../components/facility/PlaceRow";
import { IconButton } from "../../components/ui/IconButton";
import type { Place } from "../../src/facilities/places";
import { useSettings } from "../../src/hooks/useSettings";
import { distanceText } from "../../src/i18n/facilityText";
import { useT } from "../../src/i18n/useT";
import { useAppNavigation } from "../navigation/routes";
import { useDial } from "../navigation/useDial";

export type RowOptions = { now: Date; forChild?: boolean; checkId?: string };

/** A row that opens the place, with a button that calls it. */
export const PlaceItem = memo(function PlaceItem({ facility, distanceM, now, forChild, checkId }: Place & RowOptions) {
  const t = useT();
  const navigation = useAppNavigation();
  const dial = useDial();
  const [{ unit }] = useSettings();
  const { id: facilityId, name, phone } = facility;
  return (
    <PlaceRow
      facility={facility}
      distance={distanceText(distanceM, unit)}
      now={now}
      forChild={forChild}
      onOpen={() => navigation.navigate("FacilityDetail", { facilityId, checkId })}
      action={
        phone !== null && (
          <IconButton
            icon="call"
            tone="primary"
            label={t("facility.callPlace", { name })}
            onPress={() => dial(phone)}
          />
        )
      }
    />
  );
});

export function PlaceItems({ places, ...options }: { places: Place[] } & RowOptions) {
  return places.map((place) => <PlaceItem key={place.facility.id} {...place} {...options} />);
}
