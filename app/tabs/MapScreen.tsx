import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { DEFAULT_FILTERS, type MapFilters } from "../../src/facilities/mapFilters";
import { useOrigin } from "../../src/hooks/useOrigin";
import { useServices, useSignal } from "../../src/hooks/useServices";
import { useT } from "../../src/i18n/useT";
import { OriginControl } from "../facility/OriginControl";
import { PlaceFinder, type FinderView } from "../facility/PlaceFinder";
import type { TabProps, TabRoutes } from "../navigation/routes";
import { Screen } from "../navigation/Screen";

function filtersFor(params: TabRoutes["Map"]): MapFilters {
  return params?.only ? { ...DEFAULT_FILTERS, types: [params.only] } : DEFAULT_FILTERS;
}

export function MapScreen({ route: { params } }: TabProps<"Map">) {
  const t = useT();
  const origin = useOrigin(useIsFocused(), { mayPrompt: true });
  const screenReader = useSignal(useServices().screenReader);
  const [view, setView] = useState<FinderView>();
  const [filters, setFilters] = useState(filtersFor(params));

  // The tab stays mounted, so a later link to one type arrives as new params.
  const [appliedParams, setAppliedParams] = useState(params);
  if (params !== appliedParams) {
    setAppliedParams(params);
    if (params?.only) setFilters(filtersFor(params));
  }

  return (
    <Screen title={t("tabs.Map")} scrolls={!("point" in origin)}>
      {"point" in origin ? (
        <PlaceFinder
          key={origin.status === "area" ? origin.point.name : origin.status}
          origin={origin}
          filters={filters}
          // Screen readers miss a map's markers.
          view={view ?? (screenReader ? "list" : "map")}
          onFilter={(changes) => setFilters((current) => ({ ...current, ...changes }))}
          onView={setView}
        />
      ) : (
        <OriginControl origin={origin} />
      )}
    </Screen>
  );
}
