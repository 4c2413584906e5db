import type { Guide } from "../../src/first-aid/guide";
import { useT } from "../../src/i18n/useT";
import { Bullets } from "../ui/Bullets";
import { Card } from "../ui/Card";

export function Warnings({ guide }: { guide: Guide }) {
  const t = useT();
  return (
    <Card tone="warning" icon="hand-left" title={t("firstAid.doNot")}>
      <Bullets items={guide.warnings.map((warning) => t(warning))} />
    </Card>
  );
}

export function CallWhen({ guide }: { guide: Guide }) {
  const t = useT();
  return (
    <Card tone="danger" icon="call" title={t("firstAid.callWhen")}>
      <Bullets items={guide.callWhen.map((sign) => t(sign))} />
    </Card>
  );
}
