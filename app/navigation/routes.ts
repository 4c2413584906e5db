import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { useNavigation, type CompositeScreenProps, type NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackNavigationProp, NativeStackScreenProps } from "@react-navigation/native-stack";
import type { Patient } from "../../src/catalog/patient";
import type { EmergencyCause } from "../../src/emergency/situation";
import type { GuideAge } from "../../src/first-aid/guide";
import type { SearchEnding } from "../../src/hooks/useSuggestions";

export type TabRoutes = {
  Home: undefined;
  Map: undefined;
  History: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Gate: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  Suggestions: { text: string };
  /** `afterSearch` is set when typed words found nothing, and says how that search ended. */
  StepPicker: { afterSearch?: SearchEnding } | undefined;
  Questions: { checkId: string; symptomId: string; inputText: string | null };
  Result: { checkId: string; reopened?: boolean };
  ShowToStaff: { checkId: string; facilityId?: string };

  Emergency: EmergencyCause;
  Text119: EmergencyCause | undefined;
  NoDialer: { number: string };

  Guides: undefined;
  Guide: { guideId: string; patient?: Patient };
  GuideSteps: { guideId: string; age: GuideAge };
  CprCoach: { age?: GuideAge } | undefined;

  FacilityDetail: { facilityId: string; checkId?: string };
  ShowDriver: { name: string; addressText: string };
  Nearest: { type: "er" | "aed" };
  Region: undefined;

  Disclaimer: undefined;
  About: undefined;
  Licences: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;
export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  ScreenProps<"Tabs">
>;

export const useAppNavigation = useNavigation<NativeStackNavigationProp<StackRoutes>>;
