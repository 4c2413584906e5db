import type { OwnPosition } from "../../src/hooks/useOwnPosition";
import { useT } from "../../src/i18n/useT";
import { isInKorea } from "../../src/regions/isInKorea";
import { Banner } from "../ui/Banner";

export function AbroadBanner({ position }: { position: OwnPosition }) {
  const t = useT();
  return (
    position.status === "known" && !isInKorea(position.fix) && <Banner icon="globe" title={t("emergency.abroad")} />
  );
}
