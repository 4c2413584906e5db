import { ILLUSTRATION_ALT, type ImageKey } from "../../../src/first-aid/illustrations";
import { useT } from "../../../src/i18n/useT";
import { Text } from "../../ui/Text";

export function Illustration({ imageKey }: { imageKey: ImageKey }) {
  const t = useT();
  return <Text variant="detail">{t(ILLUSTRATION_ALT[imageKey])}</Text>;
}
