import type { ReactElement } from "react";
import type { Facility } from "../../src/facilities/facility";
import { Margins } from "../ui/layout";
import { LongList } from "../ui/LongList";

type Props<Item> = { items: Item[]; header?: ReactElement; renderRow: (item: Item) => ReactElement };

/** Its header runs from edge to edge. */
export function PlaceList<Item extends { facility: Facility }>({ items, header, renderRow }: Props<Item>) {
  return (
    <LongList
      items={items}
      keyOf={({ facility }) => facility.id}
      renderRow={(item) => <Margins>{renderRow(item)}</Margins>}
      header={header}
    />
  );
}
