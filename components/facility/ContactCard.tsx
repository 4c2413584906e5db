import { DEPARTMENT_NAMES, DEPARTMENTS } from "../../src/catalog/departments";
import type { Facility } from "../../src/facilities/facility";
import { useT } from "../../src/i18n/useT";
import { Card } from "../ui/Card";
import { Labelled } from "../ui/Labelled";
import { Text } from "../ui/Text";

export function ContactCard({ facility: { type, addressText, phone, departments } }: { facility: Facility }) {
  const t = useT();
  const listed = DEPARTMENTS.filter((department) => type !== "er" && departments.includes(department));
  return (
    <Card>
      {addressText !== "" && (
        <Labelled label={t("facility.address")}>
          <Text selectable>{addressText}</Text>
        </Labelled>
      )}
      <Labelled label={t("facility.phone")}>
        <Text selectable>{phone ?? t("facility.noPhone")}</Text>
      </Labelled>
      {listed.length > 0 && (
        <Labelled label={t("facility.departments")}>
          <Text>{listed.map((department) => t(DEPARTMENT_NAMES[department])).join(", ")}</Text>
        </Labelled>
      )}
    </Card>
  );
}
