import { useState } from "react";
import type { Action } from "../../components/ui/Banner";
import { Button } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { Text } from "../../components/ui/Text";
import type { Place } from "../../src/facilities/places";
import { useT } from "../../src/i18n/useT";
import type { RowOptions } from "./PlaceItem";
import { PlacesSheet } from "./PlacesSheet";

type Props = { further: Place[]; isLive: boolean; radius: string; showErs: Action; rows: RowOptions };

/** The two ways on when every place listed is shut. */
export function NothingOpen({ further, isLive, radius, showErs, rows }: Props) {
  const t = useT();
  const [showsFurther, setShowsFurther] = useState(false);
  return (
    <Card tone="warning" icon="moon" title={t("places.noneListedOpen")}>
      <Button label={t("places.showOpen", { radius })} onPress={() => setShowsFurther(true)} />
      <Button variant="secondary" {...showErs} />
      {showsFurther && (
        <PlacesSheet
          title={t("places.openWithin", { radius })}
          places={further}
          onClose={() => setShowsFurther(false)}
          {...rows}
        >
          {further.length === 0 && (
            <>
              <Text variant="strong">{isLive ? t("places.noneOpen", { radius }) : t("places.noneSavedOpen")}</Text>
              <Text>{t("places.ask119")}</Text>
              <Button {...showErs} />
            </>
          )}
        </PlacesSheet>
      )}
    </Card>
  );
}
