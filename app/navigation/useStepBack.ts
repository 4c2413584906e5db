import { usePreventRemove } from "@react-navigation/native";
import { useAppNavigation } from "./routes";

/** Makes the back button, Android's and the iOS swipe go one step back within a screen before they leave it. */
export function useStepBack(canStepBack: boolean, stepBack: () => void): void {
  const navigation = useAppNavigation();
  usePreventRemove(canStepBack, ({ data: { action } }) => {
    if (action.type === "GO_BACK" || action.type === "POP") stepBack();
    else navigation.dispatch(action);
  });
}
