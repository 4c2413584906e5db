import { CareLevelCard } from "../../components/check/CareLevelCard";
import { NoteField } from "../../components/check/NoteField";
import { Helplines } from "../../components/emergency/Helplines";
import { Banner } from "../../components/ui/Banner";
import { Bullets } from "../../components/ui/Bullets";
import { Button } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { Section } from "../../components/ui/layout";
import { Row } from "../../components/ui/Row";
import { Text } from "../../components/ui/Text";
import { findSymptom } from "../../src/catalog";
import { EMERGENCY_NUMBER } from "../../src/emergency/numbers";
import { useCheck } from "../../src/hooks/useCheck";
import { useAppDispatch } from "../../src/hooks/useStore";
import { formatMoment } from "../../src/i18n/dates";
import { useLanguage, useT } from "../../src/i18n/useT";
import { checkUpdated } from "../../src/store/checks";
import { isEmergency, needsDoctor } from "../../src/triage/careLevel";
import type { Check } from "../../src/triage/check";
import { AfterFirstPaint } from "../AfterFirstPaint";
import { RecommendedPlaces } from "../facility/RecommendedPlaces";
import { GoneScreen } from "../navigation/GoneScreen";
import type { ScreenProps } from "../navigation/routes";
import { Screen } from "../navigation/Screen";
import { useDial } from "../navigation/useDial";
import { useStartCheck } from "../navigation/useStartCheck";
import { ResultActions } from "./ResultActions";

export function ResultScreen({ navigation, route }: ScreenProps<"Result">) {
  const { checkId, reopened = false } = route.params;
  const t = useT();
  const language = useLanguage();
  const dial = useDial();
  const dispatch = useAppDispatch();
  const startCheck = useStartCheck();
  const check = useCheck(checkId);
  if (!check) return <GoneScreen />;

  const { careLevel, patient } = check;
  const symptom = findSymptom(check.symptomId);
  const related = symptom?.relatedIds.flatMap((id) => findSymptom(id) ?? []) ?? [];
  const update = (changes: Partial<Check>) => dispatch(checkUpdated({ id: checkId, changes }));

  return (
    <Screen label={formatMoment(check.createdAt, language)} title={t(check.symptomName)}>
      {reopened && <Banner tone="neutral" icon="time" title={t("result.reopened")} />}
      <CareLevelCard check={check}>
        {careLevel === "call" && (
          <Button
            large
            variant="danger"
            icon="call"
            label={t("emergency.call")}
            onPress={() => dial(EMERGENCY_NUMBER)}
          />
        )}
        {check.selfHarm && <Helplines onDial={dial} />}
      </CareLevelCard>
      <Row
        icon="medkit"
        title={t("result.firstAid")}
        onPress={() => navigation.navigate("Guide", { guideId: check.firstAidId, patient })}
      />
      <AfterFirstPaint>
        {careLevel !== "selfCare" && (
          <RecommendedPlaces
            checkId={checkId}
            careLevel={careLevel}
            departments={check.departments}
            patient={patient}
            saved={check.facilitySnapshot}
            onShown={(facilitySnapshot, from) =>
              reopened || update({ facilitySnapshot, lat: from?.lat ?? null, lng: from?.lng ?? null })
            }
          />
        )}
        {symptom && !isEmergency(careLevel) && (
          <Card
            tone="warning"
            icon="alert-circle"
            title={t(needsDoctor(careLevel) ? "result.urgentIf" : "result.seekCareIf")}
          >
            <Bullets items={symptom.seekCareIf.map((sign) => t(sign))} />
            <Text variant="strong">{t("result.nothingOpen")}</Text>
          </Card>
        )}
        <Row
          icon="id-card"
          title={t("staff.title")}
          detail={t("staff.detail")}
          onPress={() => navigation.navigate("ShowToStaff", { checkId })}
        />
        {related.length > 0 && (
          <Section title={t("result.alsoConsider")}>
            {related.map(({ id, name }) => (
              <Row key={id} title={t(name)} onPress={() => startCheck(id)} />
            ))}
          </Section>
        )}
        <NoteField note={check.note} onChange={(note) => update({ note })} />
        <ResultActions check={check} deletable={reopened} />
      </AfterFirstPaint>
    </Screen>
  );
}
