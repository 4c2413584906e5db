import { OriginButton } from "../../components/facility/OriginButton";
import { Banner } from "../../components/ui/Banner";
import { Button } from "../../components/ui/Button";
import { Skeleton } from "../../components/ui/Skeleton";
import { useT } from "../../src/i18n/useT";
import type { Origin } from "../../src/regions/origin";
import { useAppNavigation } from "../navigation/routes";
import { AreaPicker } from "./AreaPicker";

/** Names the origin or, while there is none, helps the person to one. */
export function OriginControl({ origin }: { origin: Origin }) {
  const t = useT();
  const navigation = useAppNavigation();
  const change = () => navigation.navigate("Region");
  switch (origin.status) {
    case "locating":
      return (
        <>
          <Skeleton label={t("origin.locating")} />
          <Button variant="quiet" label={t("region.title")} onPress={change} />
        </>
      );
    case "needsArea":
      return (
        <>
          <Banner
            icon={origin.reason === "abroad" ? "globe" : "location"}
            title={t(origin.reason === "abroad" ? "origin.abroad" : "origin.off")}
            detail={t(`origin.why.${origin.reason}`)}
          />
          <AreaPicker />
        </>
      );
    default:
      return <OriginButton origin={origin} onPress={change} />;
  }
}
