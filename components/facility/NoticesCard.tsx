import { groupBy, uniq } from "es-toolkit/array";
import { DEPARTMENT_NAMES } from "../../src/catalog/departments";
import type { Notice } from "../../src/facilities/facility";
import { procedureName } from "../../src/facilities/procedures";
import type { Translate } from "../../src/i18n/translate";
import { useT } from "../../src/i18n/useT";
import { Bullets } from "../ui/Bullets";
import { Card } from "../ui/Card";
import { Labelled } from "../ui/Labelled";
import { Text } from "../ui/Text";

/** "Not possible" about one procedure must not read as "this ER is shut". */
function subjectOf(t: Translate, { procedure, department }: Notice): string {
  const known = Object.values(DEPARTMENT_NAMES).find(({ ko }) => ko === department);
  const subjects = [procedure && t(procedureName(procedure)), known ? t(known) : department];
  return subjects.filter(Boolean).join(" · ") || t("notices.wholeEr");
}

export function NoticesCard({ notices }: { notices: Notice[] }) {
  const t = useT();
  if (notices.length === 0) return null;
  return (
    <Card tone="warning" icon="alert-circle" title={t("notices.title")}>
      <Text variant="detail">{t("notices.explanation")}</Text>
      {Object.entries(groupBy(notices, (notice) => subjectOf(t, notice))).map(([subject, about]) => (
        <Labelled key={subject} label={subject}>
          <Bullets items={uniq(about.map(({ text }) => text))} />
        </Labelled>
      ))}
    </Card>
  );
}
