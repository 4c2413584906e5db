import { useIsFocused } from "@react-navigation/native";
import { useLayoutEffect, useMemo } from "react";
import { FreshnessBanner } from "../../components/facility/FreshnessBanner";
import { Loading } from "../../components/facility/Loading";
import { EmptyState } from "../../components/ui/EmptyState";
import { Text } from "../../components/ui/Text";
import { MAX_RADIUS_KM } from "../../src/contracts/facilitiesNear";
import type { Point } from "../../src/facilities/facility";
import { freshnessOf } from "../../src/facilities/feeds";
import { nearest, REACH_KM, type UrgentType } from "../../src/facilities/nearest";
import { useNearbyPlaces } from "../../src/hooks/useNearbyPlaces";
import { useNow } from "../../src/hooks/useNow";
import { useOrigin } from "../../src/hooks/useOrigin";
import { useSettings } from "../../src/hooks/useSettings";
import { useAppDispatch } from "../../src/hooks/useStore";
import { radiusText } from "../../src/i18n/facilityText";
import { useT } from "../../src/i18n/useT";
import { areaChosen } from "../../src/store/position";
import type { ScreenProps } from "../navigation/routes";
import { Screen } from "../navigation/Screen";
import { OriginControl } from "./OriginControl";
import { PlaceItems } from "./PlaceItem";

export function NearestScreen({ route }: ScreenProps<"Nearest">) {
  const { type } = route.params;
  const t = useT();
  const origin = useOrigin(useIsFocused(), { mayPrompt: true });
  const dispatch = useAppDispatch();

  // An AED is needed here, not in an area chosen earlier for someone else.
  useLayoutEffect(() => {
    if (type === "aed") dispatch(areaChosen(null));
  }, [type, dispatch]);

  return (
    <Screen title={t(`nearest.${type}`)}>
      <Text>{t(`nearest.advice.${type}`)}</Text>
      <OriginControl origin={origin} />
      {"point" in origin && <NearestPlaces type={type} from={origin.point} />}
    </Screen>
  );
}

function NearestPlaces({ type, from }: { type: UrgentType; from: Point }) {
  const t = useT();
  const now = useNow();
  const [{ unit }] = useSettings();
  const searches = useMemo(() => [{ type, radiusKm: MAX_RADIUS_KM }], [type]);
  const { places, feeds, retry } = useNearbyPlaces(searches, from, now, useIsFocused());
  const shown = nearest(type, places);
  const freshness = freshnessOf(feeds, shown);
  return (
    <>
      <FreshnessBanner freshness={freshness} now={now} onRetry={retry} />
      {freshness.kind === "loading" && <Loading hasPlaces={shown.length > 0} />}
      {freshness.kind === "live" && shown.length === 0 && (
        <EmptyState
          icon="search"
          title={t("places.none", { radius: radiusText(REACH_KM[type], unit) })}
          detail={t("places.ask119")}
        />
      )}
      <PlaceItems places={shown} now={now} />
    </>
  );
}
