import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Sheet } from "../../components/ui/Sheet";
import type { Place } from "../../src/facilities/places";
import { PlaceItems, type RowOptions } from "./PlaceItem";

type Props = RowOptions & { title: string; places: Place[]; onClose: () => void; children?: ReactNode };

/** It steps aside while one of its places is open, and is there again on the way back. */
export function PlacesSheet({ title, onClose, children, ...list }: Props) {
  if (!useIsFocused()) return null;
  return (
    <Sheet title={title} onClose={onClose}>
      <PlaceItems {...list} />
      {children}
    </Sheet>
  );
}
