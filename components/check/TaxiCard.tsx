import { romanisedName } from "../../src/facilities/romanise";
import { inBothLanguages } from "../../src/i18n/translate";
import { Card } from "../ui/Card";
import { Text } from "../ui/Text";
import { Bilingual, bilingualLabel } from "./Bilingual";

export function TaxiCard({ name, addressText }: { name: string; addressText?: string }) {
  return (
    <Card tone="primary" icon="car" title={bilingualLabel("staff.driver")}>
      <Bilingual text={inBothLanguages((t) => t("staff.takeMe"))} />
      <Bilingual text={{ ko: name, en: romanisedName(name) }} variant="title" />
      {addressText !== undefined && (
        <Text variant="prompt" selectable>
          {addressText}
        </Text>
      )}
    </Card>
  );
}
