import type { Origin } from "../regions/origin";
import { selectOrigin } from "../store/origin";
import { useLocating } from "./useLocating";
import { useAppSelector } from "./useStore";

export function useOrigin(inView: boolean, options: { mayPrompt: boolean }): Origin {
  const followsPerson = useAppSelector((state) => state.position.chosenArea === null);
  useLocating(inView && followsPerson, options);
  return useAppSelector(selectOrigin);
}
