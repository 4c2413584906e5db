import { describePatient } from "../../src/emergency/report";
import { calendarOf, clockTime, koreaDay, koreaMinute } from "../../src/facilities/koreaTime";
import { inBothLanguages } from "../../src/i18n/translate";
import type { Check } from "../../src/triage/check";
import { Card } from "../ui/Card";
import { Labelled } from "../ui/Labelled";
import { Text } from "../ui/Text";
import { Bilingual, bilingualLabel } from "./Bilingual";

export function StaffSummary({ check }: { check: Check }) {
  const who = inBothLanguages((t) => describePatient(t, check.patient));
  const minute = koreaMinute(new Date(check.createdAt));
  return (
    <Card>
      <Labelled label={bilingualLabel("staff.symptom")}>
        <Bilingual text={check.symptomName} variant="title" />
      </Labelled>
      {who.ko !== "" && (
        <Labelled label={bilingualLabel("tell119.who")}>
          <Bilingual text={who} />
        </Labelled>
      )}
      {check.findings.length > 0 && (
        <Labelled label={bilingualLabel("staff.findings")}>
          {check.findings.map((finding) => (
            <Bilingual key={finding.en} text={finding} />
          ))}
        </Labelled>
      )}
      <Labelled label={bilingualLabel("staff.time")}>
        <Text variant="prompt">{`${calendarOf(koreaDay(minute)).isoDate} ${clockTime(minute)}`}</Text>
      </Labelled>
      {check.note !== null && (
        <Labelled label={bilingualLabel("result.note")}>
          <Text>{check.note}</Text>
        </Labelled>
      )}
    </Card>
  );
}
