import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import type { Facility } from "../../src/facilities/facility";
import { Margins } from "../ui/layout";

type Props<Item> = { items: Item[]; header?: ReactElement; renderRow: (item: Item) => ReactElement };

/** A list that scrolls by itself and draws only the rows in view. Its header runs from edge to edge. */
export function PlaceList<Item extends { facility: Facility }>({ items, header, renderRow }: Props<Item>) {
  return (
    <FlashList
      data={items}
      keyExtractor={({ facility }) => facility.id}
      renderItem={({ item }) => <Margins>{renderRow(item)}</Margins>}
      ListHeaderComponent={header}
      // Otherwise a nearer place that arrives later is added above the top, out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
