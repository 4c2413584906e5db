import { useIsFocused } from "@react-navigation/native";
import { useMemo } from "react";
import { SavedPlaces } from "../../components/facility/SavedPlaces";
import { Section } from "../../components/ui/layout";
import type { Point } from "../../src/facilities/facility";
import type { Place } from "../../src/facilities/places";
import type { Need } from "../../src/facilities/recommend";
import { useOrigin } from "../../src/hooks/useOrigin";
import { useSettings } from "../../src/hooks/useSettings";
import { useT } from "../../src/i18n/useT";
import type { Check } from "../../src/triage/check";
import { OriginControl } from "./OriginControl";
import { RankedPlaces } from "./RankedPlaces";

type Snapshot = Check["facilitySnapshot"];

type Props = Need & {
  /** Called when a list has settled, and again if it changes. `from` is null for a chosen area. */
  onShown: (places: Snapshot, from: Point | null) => void;
  /** Shown when nothing live or cached is at hand. */
  saved?: Snapshot;
  checkId?: string;
};

function snapshotOf(places: Place[]): Snapshot {
  return places.map(({ facility: { id, name, type }, distanceM }) => ({ facilityId: id, name, type, distanceM }));
}

/** The facilities section of a Result. */
export function RecommendedPlaces({ careLevel, departments, patient, onShown, saved = [], checkId }: Props) {
  const t = useT();
  const [{ unit }] = useSettings();
  const origin = useOrigin(useIsFocused(), { mayPrompt: true });
  const need = useMemo(() => ({ careLevel, departments, patient }), [careLevel, departments, patient]);
  const savedPlaces = <SavedPlaces places={saved} unit={unit} />;
  return (
    <Section title={t("places.title")}>
      {origin.status === "needsArea" && savedPlaces}
      <OriginControl origin={origin} />
      {"point" in origin && (
        <RankedPlaces
          need={need}
          from={origin.point}
          checkId={checkId}
          fallback={savedPlaces}
          onSettled={(places) => onShown(snapshotOf(places), origin.status === "own" ? origin.point : null)}
        />
      )}
    </Section>
  );
}
