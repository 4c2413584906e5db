import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import bold from "../../assets/fonts/Pretendard-Bold.otf";
import regular from "../../assets/fonts/Pretendard-Regular.otf";
import { font } from "../ui/tokens";
import { useElapsed } from "../ui/useElapsed";
import { useAppSelector } from "./useStore";

/** After this long the app opens anyway, with the system's font and default settings. */
const START_DEADLINE_MS = 2_000;

export function useStarted(): boolean {
  const [fontsLoaded, fontError] = useFonts({ [font.regular]: regular, [font.bold]: bold, ...Ionicons.font });
  const settingsRead = useAppSelector((state) => state.storageStatus.settingsRead);
  const overdue = useElapsed(START_DEADLINE_MS);
  return overdue || (settingsRead && (fontsLoaded || fontError !== null));
}
