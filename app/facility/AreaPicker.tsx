import { RegionSearch } from "../../components/facility/RegionSearch";
import { Row } from "../../components/ui/Row";
import { useSettings } from "../../src/hooks/useSettings";
import { useAppDispatch } from "../../src/hooks/useStore";
import { useT } from "../../src/i18n/useT";
import { areaName, type Area } from "../../src/regions/origin";
import { chooseArea, chooseOwnPosition } from "../../src/store/origin";

/** Sets where places are listed from: a district, the last one used, or the person's own position. */
export function AreaPicker({ onDone }: { onDone?: () => void }) {
  const t = useT();
  const dispatch = useAppDispatch();
  const [{ lastRegion }] = useSettings();

  function choose(area: Area | null) {
    void dispatch(area ? chooseArea(area) : chooseOwnPosition());
    onDone?.();
  }

  const shortcuts = (
    <>
      {lastRegion && (
        <Row icon="time" title={t(areaName(lastRegion))} detail={t("region.last")} onPress={() => choose(lastRegion)} />
      )}
      <Row icon="navigate" title={t("origin.useOwn")} onPress={() => choose(null)} />
    </>
  );
  return <RegionSearch onChoose={choose} shortcuts={shortcuts} />;
}
