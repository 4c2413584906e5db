import type { Fix } from "../services/services";
import { askAndLocate } from "../store/locate";
import { useLocating } from "./useLocating";
import { useAppDispatch, useAppSelector } from "./useStore";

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
