import { distanceText, type Unit } from "../../src/i18n/facilityText";
import { useT } from "../../src/i18n/useT";
import type { Check } from "../../src/triage/check";
import { Card } from "../ui/Card";
import { PlaceHeading } from "./PlaceHeading";

/** A check's own record of where it pointed. It has no hours or phones, so these lead nowhere. */
export function SavedPlaces({ places, unit }: { places: Check["facilitySnapshot"]; unit: Unit }) {
  const t = useT();
  if (places.length === 0) return null;
  return (
    <Card icon="time" title={t("places.saved")}>
      {places.map(({ facilityId, name, type, distanceM }) => (
        <PlaceHeading key={facilityId} name={name} type={type} distance={distanceText(distanceM, unit)} />
      ))}
    </Card>
  );
}
