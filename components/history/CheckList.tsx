import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { Check } from "../../src/triage/check";
import { space } from "../../src/ui/tokens";
import { LongList } from "../ui/LongList";
import { SwipeableCheck } from "./SwipeableCheck";

type Props = {
  checks: Check[];
  header: ReactElement;
  onOpen: (checkId: string) => void;
  onDelete: (checkId: string) => void;
};

export function CheckList({ checks, header, onOpen, onDelete }: Props) {
  return (
    <LongList
      items={checks}
      keyOf={({ id }) => id}
      renderRow={(check) => <SwipeableCheck check={check} onOpen={onOpen} onDelete={onDelete} />}
      header={header}
      contentStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
