import { useServices } from "../../src/hooks/useServices";
import { useAppNavigation } from "./routes";

export function useStartCheck(): (symptomId: string, inputText?: string) => void {
  const { newId } = useServices();
  const navigation = useAppNavigation();
  return (symptomId, inputText) =>
    navigation.navigate("Questions", { checkId: newId(), symptomId, inputText: inputText?.trim() ?? null });
}
