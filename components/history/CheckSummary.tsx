import { formatMoment } from "../../src/i18n/dates";
import type { Translate } from "../../src/i18n/translate";
import { useLanguage, useT } from "../../src/i18n/useT";
import type { Check } from "../../src/triage/check";
import { CARE_LEVEL_LOOK } from "../check/careLevelLook";
import { Pill } from "../ui/Pill";
import { RowContent } from "../ui/Row";

export function titleOf(t: Translate, check: Check): string {
  return t(check.sensitive ? "history.neutralTitle" : check.symptomName);
}

/** The inside of a check's row, in Recent and in History. */
export function CheckSummary({ check }: { check: Check }) {
  const t = useT();
  const { icon, tone } = CARE_LEVEL_LOOK[check.careLevel];
  return (
    <RowContent icon={icon} tone={tone} title={titleOf(t, check)} detail={formatMoment(check.createdAt, useLanguage())}>
      <Pill tone={tone} label={t(`careLevel.${check.careLevel}.name`)} />
    </RowContent>
  );
}
