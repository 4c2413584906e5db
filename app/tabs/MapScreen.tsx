import { useIsFocused } from "@react-navigation/native";
import { useDeferredValue, useReducer, useState } from "react";
import { DEFAULT_FILTERS, type MapFilters } from "../../src/facilities/mapFilters";
import { useOrigin } from "../../src/hooks/useOrigin";
import { useServices } from "../../src/hooks/useServices";
import { useSignal } from "../../src/hooks/useSignal";
import { useT } from "../../src/i18n/useT";
import { AfterFirstPaint } from "../AfterFirstPaint";
import { OriginControl } from "../facility/OriginControl";
import { PlaceFinder, type FinderView } from "../facility/PlaceFinder";
import { Screen } from "../navigation/Screen";

const withChanges = (filters: MapFilters, changes: Partial<MapFilters>) => ({ ...filters, ...changes });

export function MapScreen() {
  const t = useT();
  // Deferred, so that leaving the Map or coming back to it does not wait for its places.
  const inView = useDeferredValue(useIsFocused());
  const origin = useOrigin(inView, { mayPrompt: true });
  const screenReader = useSignal(useServices().screenReader);
  const [view, setView] = useState<FinderView>();
  const [filters, changeFilters] = useReducer(withChanges, DEFAULT_FILTERS);

  return (
    <Screen title={t("tabs.Map")} scrolls={!("point" in origin)}>
      <AfterFirstPaint>
        {"point" in origin ? (
          <PlaceFinder
            key={origin.status === "area" ? origin.point.name : origin.status}
            origin={origin}
            filters={filters}
            // Screen readers miss a map's markers.
            view={view ?? (screenReader ? "list" : "map")}
            inView={inView}
            onFilter={changeFilters}
            onView={setView}
          />
        ) : (
          <OriginControl origin={origin} />
        )}
      </AfterFirstPaint>
    </Screen>
  );
}
