import { useEffect } from "react";
import { askAndLocate, locate } from "../store/locate";
import { useServices } from "./useServices";
import { useAppDispatch } from "./useStore";

/** Follows the person while `active`: at once, each minute, and on returning from the system's settings. */
export function useLocating(active: boolean, { mayPrompt }: { mayPrompt: boolean }): void {
  const { clock } = useServices();
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (!active) return;
    const update = () => void dispatch(locate({ quietly: true }));
    if (mayPrompt) void dispatch(askAndLocate("arrival"));
    else update();
    return clock.subscribe(update);
  }, [active, mayPrompt, clock, dispatch]);
}
