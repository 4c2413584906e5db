import type { Localized } from "../../src/catalog/localized";
import { describePatient } from "../../src/emergency/report";
import { calendarOf, clockTime, koreaDay, koreaMinute } from "../../src/facilities/koreaTime";
import { inBothLanguages } from "../../src/i18n/translate";
import type { Check } from "../../src/triage/check";
import type { Answered } from "../../src/triage/walk";
import { color } from "../../src/ui/tokens";
import { Card } from "../ui/Card";
import { Labelled } from "../ui/Labelled";
import { Stack } from "../ui/layout";
import { Text } from "../ui/Text";
import { Bilingual, bilingualLabel } from "./Bilingual";

export function StaffSummary({ check, answered }: { check: Check; answered: Answered[] }) {
  const who = inBothLanguages((t) => describePatient(t, check.patient));
  const minute = koreaMinute(new Date(check.createdAt));
  return (
    <>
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
      {answered.length > 0 && (
        <Card title={bilingualLabel("staff.answers")} icon="list">
          {answered.map((entry) => (
            <Answer key={entry.question.id} {...entry} />
          ))}
        </Card>
      )}
    </>
  );
}

function Answer({ question, option }: Answered) {
  // "None of these" tells staff nothing unless they see what was denied.
  const denied =
    option.id === "none" ? question.options.filter(({ finding }) => finding).map(({ label }) => label) : [];
  const asked: Localized[] = denied.length > 0 ? denied : [question.text];
  return (
    <Stack gap="xxs">
      <Text variant="detail">{asked.map(({ ko }) => ko).join(" / ")}</Text>
      <Text variant="detail" color={color.muted}>
        {asked.map(({ en }) => en).join(" / ")}
      </Text>
      <Bilingual text={option.label} />
    </Stack>
  );
}
