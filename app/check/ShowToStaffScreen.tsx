import { StaffAnswers } from "../../components/check/StaffAnswers";
import { StaffSummary } from "../../components/check/StaffSummary";
import { TaxiCard } from "../../components/check/TaxiCard";
import { Section } from "../../components/ui/layout";
import { Row } from "../../components/ui/Row";
import { findSymptom, questionsOf } from "../../src/catalog";
import { romanisedName } from "../../src/facilities/romanise";
import { useCheck } from "../../src/hooks/useCheck";
import { useFacility } from "../../src/hooks/useFacility";
import { useKeepAwake } from "../../src/hooks/useKeepAwake";
import { useServices } from "../../src/hooks/useServices";
import { useT } from "../../src/i18n/useT";
import { walk } from "../../src/triage/walk";
import { GoneScreen } from "../navigation/GoneScreen";
import type { ScreenProps } from "../navigation/routes";
import { Screen } from "../navigation/Screen";

export function ShowToStaffScreen({ navigation, route }: ScreenProps<"ShowToStaff">) {
  const { checkId, facilityId } = route.params;
  const t = useT();
  const check = useCheck(checkId);
  const facility = useFacility(facilityId);
  const { version } = useServices().app;
  useKeepAwake();
  if (!check) return <GoneScreen />;

  // A later catalog may list signs that this person was never asked about.
  const symptom = check.appVersion === version ? findSymptom(check.symptomId) : undefined;
  const { answered } = walk(symptom ? questionsOf(symptom.questionSetId) : [], check.answers);
  const destination = facility ?? check.facilitySnapshot.find((place) => place.facilityId === facilityId);
  const others = check.facilitySnapshot.filter((place) => place.facilityId !== facilityId);

  return (
    <Screen title={t("staff.title")} scrollKey={facilityId}>
      {destination && <TaxiCard name={destination.name} addressText={facility?.addressText} />}
      <StaffSummary check={check} />
      <StaffAnswers answered={answered} />
      {others.length > 0 && (
        <Section title={t("staff.choosePlace")}>
          {others.map(({ facilityId, name }) => (
            <Row
              key={facilityId}
              icon="car"
              title={name}
              detail={romanisedName(name)}
              onPress={() => navigation.setParams({ facilityId })}
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}
