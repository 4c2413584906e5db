import { useEffect } from "react";
import type { Fix } from "../services/services";
import { askAndLocate, locate } from "../store/locate";
import { useServices } from "./useServices";
import { useAppDispatch, useAppSelector } from "./useStore";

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

export type OwnPosition =
  { status: "locating" } | { status: "known"; fix: Fix } | { status: "unknown"; ask: () => void };

/** Where the phone really is: never a chosen area, and never prompting until `ask` is called. */
export function useOwnPosition(): OwnPosition {
  const dispatch = useAppDispatch();
  const own = useAppSelector((state) => state.position.own);
  useLocating(true, { mayPrompt: false });
  if (own.status === "locating" || own.status === "known") return own;
  return { status: "unknown", ask: () => void dispatch(askAndLocate("tap")) };
}
