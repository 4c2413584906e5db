import type { Facility } from "../../src/facilities/facility";
import { holidayCautionFor } from "../../src/facilities/holidays";
import { hoursStatusAt, type HoursStatus } from "../../src/facilities/hoursStatus";
import { statusText } from "../../src/i18n/facilityText";
import { useT } from "../../src/i18n/useT";
import type { Tone } from "../../src/ui/tokens";
import { Pill } from "../ui/Pill";

const TONES: Record<HoursStatus["kind"], Tone> = {
  openAllDay: "success",
  openUntil: "success",
  closingSoon: "warning",
  unknown: "neutral",
  opensToday: "neutral",
  opensOn: "neutral",
  closed: "neutral",
};

export function HoursPills({ facility, now }: { facility: Facility; now: Date }) {
  const t = useT();
  const status = hoursStatusAt(facility.hours, now);
  const caution = holidayCautionFor([facility.type], now);
  return (
    <>
      <Pill tone={TONES[status.kind]} label={statusText(t, status, now)} />
      {caution && <Pill tone="warning" label={t(`hours.caution.${caution}`)} />}
    </>
  );
}
