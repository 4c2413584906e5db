import { IconButton } from "../../components/ui/IconButton";
import type { Facility } from "../../src/facilities/facility";
import { useServices } from "../../src/hooks/useServices";
import { useAppDispatch, useAppSelector } from "../../src/hooks/useStore";
import { favouriteAdded, favouriteRemoved, selectFavourite } from "../../src/store/favourites";

export function FavouriteStar({ facility, label }: { facility: Facility; label: string }) {
  const { clock } = useServices();
  const dispatch = useAppDispatch();
  const starred = useAppSelector((state) => selectFavourite(state, facility.id) !== undefined);
  const toggle = () =>
    dispatch(
      starred ? favouriteRemoved(facility.id) : favouriteAdded({ facility, addedAt: clock.now().toISOString() }),
    );
  return (
    <IconButton
      icon={starred ? "star" : "star-outline"}
      tone={starred ? "warning" : "neutral"}
      label={label}
      checked={starred}
      onPress={toggle}
    />
  );
}
