import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import type { ViewStyle } from "react-native";

type Props<Item> = {
  items: Item[];
  keyOf: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  header?: ReactElement;
  contentStyle?: ViewStyle;
};

/** A list that scrolls by itself and draws only the rows in view. */
export function LongList<Item>({ items, keyOf, renderRow, header, contentStyle }: Props<Item>) {
  return (
    <FlashList<Item | undefined>
      data={items}
      // Just after the list shrinks, FlashList can still ask for a row past its end.
      keyExtractor={(item, index) => (item ? keyOf(item) : String(index))}
      renderItem={({ item }) => (item ? renderRow(item) : null)}
      ListHeaderComponent={header}
      // Otherwise a new first row is added above the top, out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentStyle}
    />
  );
}
