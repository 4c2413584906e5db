import { selectSettings, settingsChanged, type Settings } from "../store/settings";
import { useAppDispatch, useAppSelector } from "./useStore";

export function useSettings(): [Settings, (changes: Partial<Settings>) => void] {
  const dispatch = useAppDispatch();
  return [useAppSelector(selectSettings), (changes) => dispatch(settingsChanged(changes))];
}
