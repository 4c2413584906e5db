import { useT } from "../../src/i18n/useT";
import type { Check } from "../../src/triage/check";
import { color } from "../../src/ui/tokens";
import { cardSurface } from "../ui/Card";
import { Section } from "../ui/layout";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { CheckSummary } from "./CheckSummary";

const RECENT_COUNT = 3;

type Props = { checks: Check[]; whenEmpty: string; onOpen: (checkId: string) => void };

export function RecentChecks({ checks, whenEmpty, onOpen }: Props) {
  const t = useT();
  return (
    <Section title={t("home.recent")}>
      {checks.length === 0 && <Text color={color.muted}>{whenEmpty}</Text>}
      {checks.slice(0, RECENT_COUNT).map((check) => (
        <Touchable key={check.id} onPress={() => onOpen(check.id)} style={cardSurface}>
          <CheckSummary check={check} />
        </Touchable>
      ))}
    </Section>
  );
}
