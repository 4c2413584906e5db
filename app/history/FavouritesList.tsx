import { useIsFocused } from "@react-navigation/native";
import { PlaceList } from "../../components/facility/PlaceList";
import { PlaceRow } from "../../components/facility/PlaceRow";
import { EmptyState } from "../../components/ui/EmptyState";
import { Margins } from "../../components/ui/layout";
import type { Facility } from "../../src/facilities/facility";
import { useFacility } from "../../src/hooks/useFacility";
import { useNow } from "../../src/hooks/useNow";
import { useOrigin } from "../../src/hooks/useOrigin";
import { useSettings } from "../../src/hooks/useSettings";
import { useAppSelector } from "../../src/hooks/useStore";
import { distanceFromText } from "../../src/i18n/facilityText";
import { useT } from "../../src/i18n/useT";
import { selectFavourites } from "../../src/store/favourites";
import { useAppNavigation } from "../navigation/routes";
import { FavouriteStar } from "../facility/FavouriteStar";
import { ReadStatus } from "./ReadStatus";

export function FavouritesList() {
  const t = useT();
  const now = useNow();
  const navigation = useAppNavigation();
  const [{ unit }] = useSettings();
  const favourites = useAppSelector(selectFavourites);
  const origin = useOrigin(useIsFocused() && favourites.length > 0, { mayPrompt: false });

  const openMap = { label: t("facility.findOnMap"), onPress: () => navigation.navigate("Tabs", { screen: "Map" }) };
  const header = (
    <Margins>
      <ReadStatus loadingLabel={t("favourites.loading")}>
        {favourites.length === 0 && (
          <EmptyState
            icon="star-outline"
            title={t("favourites.empty")}
            detail={t("favourites.emptyDetail")}
            action={openMap}
          />
        )}
      </ReadStatus>
    </Margins>
  );

  return (
    <PlaceList
      items={favourites}
      header={header}
      renderRow={({ facility }) => (
        <FavouriteRow kept={facility} distance={distanceFromText(t, origin, facility, unit)} now={now} />
      )}
    />
  );
}

function FavouriteRow({ kept, distance, now }: { kept: Facility; distance?: string; now: Date }) {
  const t = useT();
  const navigation = useAppNavigation();
  const facility = useFacility(kept.id) ?? kept;
  return (
    <PlaceRow
      facility={facility}
      distance={distance}
      now={now}
      onOpen={() => navigation.navigate("FacilityDetail", { facilityId: facility.id })}
      action={<FavouriteStar facility={facility} label={t("facility.favouritePlace", { name: facility.name })} />}
    />
  );
}
