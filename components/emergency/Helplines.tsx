import { SUICIDE_PREVENTION_NUMBER, YOUTH_HELP_NUMBER } from "../../src/emergency/numbers";
import { useT } from "../../src/i18n/useT";
import { Button } from "../ui/Button";

const LINES = [
  { number: SUICIDE_PREVENTION_NUMBER, label: "selfHarm.helpline", variant: "primary" },
  { number: YOUTH_HELP_NUMBER, label: "selfHarm.youthLine", variant: "secondary" },
] as const;

export function Helplines({ onDial }: { onDial: (number: string) => void }) {
  const t = useT();
  return LINES.map(({ number, label, variant }) => (
    <Button key={number} variant={variant} icon="heart" label={t(label, { number })} onPress={() => onDial(number)} />
  ));
}
