import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { Check } from "../../src/triage/check";
import { space } from "../../src/ui/tokens";
import { SwipeableCheck } from "./SwipeableCheck";

type Props = {
  checks: Check[];
  header: ReactElement;
  onOpen: (checkId: string) => void;
  onDelete: (checkId: string) => void;
};

export function CheckList({ checks, header, onOpen, onDelete }: Props) {
  return (
    <FlashList
      data={checks}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <SwipeableCheck check={item} onOpen={onOpen} onDelete={onDelete} />}
      ListHeaderComponent={header}
      // Otherwise a new check is added above the top, out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
