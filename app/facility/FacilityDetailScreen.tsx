import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { BedsCard } from "../../components/facility/Beds";
import { ContactCard } from "../../components/facility/ContactCard";
import { DirectionsSheet } from "../../components/facility/DirectionsSheet";
import { FreshnessBanner } from "../../components/facility/FreshnessBanner";
import { HoursCard } from "../../components/facility/HoursCard";
import { HoursPills } from "../../components/facility/HoursPills";
import { NoticesCard } from "../../components/facility/NoticesCard";
import { PlaceHeading } from "../../components/facility/PlaceHeading";
import { Button } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { Columns, Inline } from "../../components/ui/layout";
import { Row } from "../../components/ui/Row";
import { Text } from "../../components/ui/Text";
import { currentNotices } from "../../src/facilities/erStatus";
import type { Facility } from "../../src/facilities/facility";
import { useDirections } from "../../src/hooks/useDirections";
import { useFacility } from "../../src/hooks/useFacility";
import { useFacilityRefresh } from "../../src/hooks/useFacilityRefresh";
import { useNow } from "../../src/hooks/useNow";
import { useOrigin } from "../../src/hooks/useOrigin";
import { useSettings } from "../../src/hooks/useSettings";
import { formatMoment } from "../../src/i18n/dates";
import { distanceFromText } from "../../src/i18n/facilityText";
import { useLanguage, useT } from "../../src/i18n/useT";
import { useLargeText } from "../../src/ui/fontScale";
import { color } from "../../src/ui/tokens";
import { GoneScreen } from "../navigation/GoneScreen";
import { useAppNavigation, type ScreenProps } from "../navigation/routes";
import { Screen } from "../navigation/Screen";
import { useDial } from "../navigation/useDial";
import { FavouriteStar } from "./FavouriteStar";

export function FacilityDetailScreen({ route }: ScreenProps<"FacilityDetail">) {
  const { facilityId, checkId } = route.params;
  const current = useFacility(facilityId);
  // Unstarring can remove the only copy, and the page must stay so that the tap can be undone.
  const [onArrival] = useState(current);
  const facility = current ?? onArrival;
  return facility?.id === facilityId ? (
    <FacilityDetail key={facilityId} facility={facility} checkId={checkId} />
  ) : (
    <GoneScreen />
  );
}

function FacilityDetail({ facility, checkId }: { facility: Facility; checkId?: string }) {
  const t = useT();
  const now = useNow();
  const navigation = useAppNavigation();
  const dial = useDial();
  const largeText = useLargeText();
  const inView = useIsFocused();
  const [{ unit }] = useSettings();
  const origin = useOrigin(inView, { mayPrompt: false });
  const { freshness, retry } = useFacilityRefresh(facility, now, inView);
  const directions = useDirections(facility);
  const { id: facilityId, name, type, phone, addressText } = facility;
  const time = formatMoment(facility.fetchedAt, useLanguage());

  const actions = (
    <Columns>
      {phone !== null && (
        <Button variant="secondary" icon="call" label={t("facility.call")} onPress={() => dial(phone)} />
      )}
      <Button icon="navigate" label={t("facility.directions")} onPress={directions.start} />
    </Columns>
  );

  return (
    <Screen title={t(`facilityType.${type}`)} footer={!largeText && actions}>
      <Card>
        <PlaceHeading
          large
          name={name}
          type={type}
          distance={distanceFromText(t, origin, facility, unit)}
          trailing={<FavouriteStar facility={facility} label={t("facility.favourite")} />}
        />
        <Inline gap="xs">
          <HoursPills facility={facility} now={now} />
        </Inline>
      </Card>
      {/* With large text a footer scrolls, and would be many screens down. */}
      {largeText && actions}
      <FreshnessBanner freshness={freshness} now={now} onRetry={retry} />
      {type === "aed" && (
        <Card tone="warning" icon="flash" title={t("facility.placement")}>
          <Text variant="heading">{facility.placementNote ?? t("facility.noPlacement")}</Text>
        </Card>
      )}
      {type === "er" && <BedsCard facility={facility} now={now} />}
      <NoticesCard notices={currentNotices(facility, now)} />
      <ContactCard facility={facility} />
      <Row
        icon="car"
        title={t("staff.showDriver")}
        onPress={() => navigation.navigate("ShowDriver", { name, addressText })}
      />
      {checkId !== undefined && (
        <Row
          icon="id-card"
          title={t("staff.title")}
          detail={t("staff.detail")}
          onPress={() => navigation.navigate("ShowToStaff", { checkId, facilityId })}
        />
      )}
      <HoursCard facility={facility} now={now} />
      {directions.remembered && (
        <Button
          variant="quiet"
          label={t("directions.change", { app: t(`directions.app.${directions.remembered}`) })}
          onPress={directions.choose}
        />
      )}
      <Text variant="detail" color={color.muted} centered>
        {t("facility.source", { time })}
      </Text>
      {directions.step !== "idle" && (
        <DirectionsSheet
          failed={directions.step === "failed"}
          onChoose={directions.openIn}
          onClose={directions.dismiss}
        />
      )}
    </Screen>
  );
}
