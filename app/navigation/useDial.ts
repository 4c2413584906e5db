import { placeCall } from "../../src/emergency/placeCall";
import { useServices } from "../../src/hooks/useServices";
import { useAppNavigation } from "./routes";

/** Dials a number as it is displayed, or shows it in large text where no call can be placed. */
export function useDial(): (number: string) => void {
  const { links } = useServices();
  const navigation = useAppNavigation();
  return (number) => placeCall(links, number, () => navigation.navigate("NoDialer", { number }));
}
