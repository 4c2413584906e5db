import { createBottomTabNavigator, type BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { TabBar, type Tab } from "../../components/ui/TabBar";
import { HistoryScreen } from "../tabs/HistoryScreen";
import { HomeScreen } from "../tabs/HomeScreen";
import { MapScreen } from "../tabs/MapScreen";
import { SettingsScreen } from "../tabs/SettingsScreen";
import type { TabRoutes } from "./routes";

const { Navigator, Screen } = createBottomTabNavigator<TabRoutes>();

const TABS: Tab<keyof TabRoutes>[] = [
  { name: "Home", label: "tabs.Home", icon: "home-outline", activeIcon: "home" },
  { name: "Map", label: "tabs.Map", icon: "map-outline", activeIcon: "map" },
  { name: "History", label: "tabs.History", icon: "time-outline", activeIcon: "time" },
  { name: "Settings", label: "tabs.Settings", icon: "settings-outline", activeIcon: "settings" },
];

function tabBar({ state, navigation }: BottomTabBarProps) {
  return <TabBar tabs={TABS} activeIndex={state.index} onSelect={(name) => navigation.navigate(name)} />;
}

export function Tabs() {
  return (
    <Navigator tabBar={tabBar} screenOptions={{ headerShown: false }}>
      <Screen name="Home" getComponent={() => HomeScreen} />
      <Screen name="Map" getComponent={() => MapScreen} />
      <Screen name="History" getComponent={() => HistoryScreen} />
      <Screen name="Settings" getComponent={() => SettingsScreen} />
    </Navigator>
  );
}
