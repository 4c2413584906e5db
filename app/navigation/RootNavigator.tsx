import { DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useAppSelector } from "../../src/hooks/useStore";
import { DISCLAIMER_VERSION, selectSettings } from "../../src/store/settings";
import { color, tones } from "../../src/ui/tokens";
import { QuestionsScreen } from "../check/QuestionsScreen";
import { ResultScreen } from "../check/ResultScreen";
import { ShowToStaffScreen } from "../check/ShowToStaffScreen";
import { StepPickerScreen } from "../check/StepPickerScreen";
import { SuggestionsScreen } from "../check/SuggestionsScreen";
import { EmergencyScreen } from "../emergency/EmergencyScreen";
import { NoDialerScreen } from "../emergency/NoDialerScreen";
import { Text119Screen } from "../emergency/Text119Screen";
import { FacilityDetailScreen } from "../facility/FacilityDetailScreen";
import { NearestScreen } from "../facility/NearestScreen";
import { RegionScreen } from "../facility/RegionScreen";
import { ShowDriverScreen } from "../facility/ShowDriverScreen";
import { CprCoachScreen } from "../first-aid/CprCoachScreen";
import { GuideScreen } from "../first-aid/GuideScreen";
import { GuidesScreen } from "../first-aid/GuidesScreen";
import { GuideStepsScreen } from "../first-aid/GuideStepsScreen";
import { AboutScreen } from "../settings/AboutScreen";
import { DisclaimerScreen } from "../settings/DisclaimerScreen";
import { GateScreen } from "../settings/GateScreen";
import { LicencesScreen } from "../settings/LicencesScreen";
import { Tabs } from "./Tabs";
import type { StackRoutes } from "./routes";

const Stack = createNativeStackNavigator<StackRoutes>();

const theme: Theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: tones.primary.solid,
    background: color.page,
    card: color.surface,
    border: color.border,
  },
};

/** `getComponent` leaves each screen, and the content it imports, unloaded until it is first shown. */
export function RootNavigator() {
  const accepted = useAppSelector((state) => selectSettings(state).disclaimerVersionAccepted >= DISCLAIMER_VERSION);
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {accepted ? (
          <>
            <Stack.Screen name="Tabs" getComponent={() => Tabs} />
            <Stack.Screen name="Suggestions" getComponent={() => SuggestionsScreen} />
            <Stack.Screen name="StepPicker" getComponent={() => StepPickerScreen} />
            <Stack.Screen name="Questions" getComponent={() => QuestionsScreen} />
            <Stack.Screen name="Result" getComponent={() => ResultScreen} />
            <Stack.Screen name="ShowToStaff" getComponent={() => ShowToStaffScreen} />
            <Stack.Screen
              name="Emergency"
              getComponent={() => EmergencyScreen}
              options={{ animation: "none", gestureEnabled: false }}
            />
            <Stack.Screen name="Text119" getComponent={() => Text119Screen} />
            <Stack.Screen name="Guides" getComponent={() => GuidesScreen} />
            <Stack.Screen name="Guide" getComponent={() => GuideScreen} />
            <Stack.Screen name="GuideSteps" getComponent={() => GuideStepsScreen} />
            <Stack.Screen name="CprCoach" getComponent={() => CprCoachScreen} />
            <Stack.Screen name="FacilityDetail" getComponent={() => FacilityDetailScreen} />
            <Stack.Screen name="ShowDriver" getComponent={() => ShowDriverScreen} />
            <Stack.Screen name="Nearest" getComponent={() => NearestScreen} />
            <Stack.Screen name="Region" getComponent={() => RegionScreen} />
            <Stack.Screen name="Disclaimer" getComponent={() => DisclaimerScreen} />
            <Stack.Screen name="About" getComponent={() => AboutScreen} />
            <Stack.Screen name="Licences" getComponent={() => LicencesScreen} />
          </>
        ) : (
          <Stack.Screen name="Gate" getComponent={() => GateScreen} />
        )}
        <Stack.Screen name="NoDialer" getComponent={() => NoDialerScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
