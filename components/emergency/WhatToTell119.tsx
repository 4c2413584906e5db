import { describePatient } from "../../src/emergency/report";
import type { Situation } from "../../src/emergency/situation";
import type { OwnPosition } from "../../src/hooks/useOwnPosition";
import { useT } from "../../src/i18n/useT";
import { color } from "../../src/ui/tokens";
import { Bullets } from "../ui/Bullets";
import { Card } from "../ui/Card";
import { Labelled } from "../ui/Labelled";
import { Text } from "../ui/Text";
import { OwnPositionLine } from "./OwnPositionLine";

export function WhatToTell119({ situation, position }: { situation: Situation; position: OwnPosition }) {
  const t = useT();
  const who = describePatient(t, situation.patient);
  return (
    <Card title={t("tell119.title")} icon="chatbubbles">
      <Labelled label={t("tell119.where")}>
        <Text>{t("tell119.whereAdvice")}</Text>
        <OwnPositionLine position={position} />
      </Labelled>
      <Labelled label={t("tell119.what")}>
        <Bullets items={situation.facts.map((fact) => t(fact))} />
      </Labelled>
      {who !== "" && (
        <Labelled label={t("tell119.who")}>
          <Text>{who}</Text>
        </Labelled>
      )}
      <Text variant="detail" color={color.muted}>
        {t("tell119.interpreter")}
      </Text>
    </Card>
  );
}
