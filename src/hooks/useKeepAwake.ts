import { useEffect } from "react";
import { useServices } from "./useServices";

export function useKeepAwake(): void {
  const { keepAwake } = useServices();
  useEffect(() => keepAwake(), [keepAwake]);
}
