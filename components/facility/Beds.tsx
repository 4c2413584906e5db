import { mayBeOutdated } from "../../src/facilities/erStatus";
import type { Facility } from "../../src/facilities/facility";
import { bedsAgeText, bedsText } from "../../src/i18n/facilityText";
import { useLanguage, useT } from "../../src/i18n/useT";
import { color, tones, type Tone } from "../../src/ui/tokens";
import { Card } from "../ui/Card";
import { Labelled } from "../ui/Labelled";
import { Columns } from "../ui/layout";
import { Pill } from "../ui/Pill";
import { Text } from "../ui/Text";

type Ward = "all" | "children";

function bedsIn(facility: Facility, ward: Ward) {
  const free = ward === "all" ? facility.erBedsAvailable : (facility.childBedsAvailable ?? null);
  const total = ward === "all" ? facility.erBedsTotal : facility.childBedsTotal;
  const tone: Tone = free === null ? "neutral" : free === 0 ? "warning" : "primary";
  return { free, total, tone };
}

export function BedsPill({ facility, ward }: { facility: Facility; ward: Ward }) {
  const t = useT();
  const { free, total, tone } = bedsIn(facility, ward);
  return <Pill tone={tone} label={`${t(`beds.${ward}`)}: ${bedsText(t, free, total)}`} />;
}

export function BedsAge({ facility, now }: { facility: Facility; now: Date }) {
  const t = useT();
  const language = useLanguage();
  const { erBedsAvailable, childBedsAvailable, statusUpdatedAt } = facility;
  if (erBedsAvailable === null && childBedsAvailable === undefined) return null;
  return (
    <Text variant="detail" color={mayBeOutdated(statusUpdatedAt, now) ? tones.warning.text : color.muted}>
      {bedsAgeText(t, statusUpdatedAt, now, language)}
    </Text>
  );
}

export function BedsCard({ facility, now }: { facility: Facility; now: Date }) {
  const t = useT();
  return (
    <Card icon="bed" title={t("beds.title")}>
      <Columns>
        {(["all", "children"] as const).map((ward) => {
          const { free, total, tone } = bedsIn(facility, ward);
          return (
            <Labelled key={ward} label={t(`beds.${ward}`)}>
              <Text variant="heading" color={tones[tone].text}>
                {bedsText(t, free, total)}
              </Text>
            </Labelled>
          );
        })}
      </Columns>
      <BedsAge facility={facility} now={now} />
      <Text variant="detail">{t("beds.noPromise")}</Text>
    </Card>
  );
}
