import { useState } from "react";
import { useT } from "../../src/i18n/useT";
import { useJustArrived } from "../../src/ui/useJustArrived";
import { Button } from "./Button";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

type Props = { label: string; question: string; consequence: string; onConfirm: () => void };

/** A deletion that asks first. */
export function ConfirmButton({ label, question, consequence, onConfirm }: Props) {
  const t = useT();
  const [asking, setAsking] = useState(false);
  const justAsked = useJustArrived(asking);

  function confirm() {
    setAsking(false);
    onConfirm();
  }

  return (
    <>
      <Button variant="quietDanger" icon="trash-outline" label={label} onPress={() => setAsking(true)} />
      {asking && (
        <Sheet title={question} onClose={() => setAsking(false)}>
          <Text>{consequence}</Text>
          <Button variant="danger" label={t("common.delete")} disabled={justAsked} onPress={confirm} />
          <Button variant="quiet" label={t("common.cancel")} onPress={() => setAsking(false)} />
        </Sheet>
      )}
    </>
  );
}
