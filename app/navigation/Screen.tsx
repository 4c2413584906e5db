import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { Page, type PageProps } from "../../components/ui/Page";
import { PageHeader } from "../../components/ui/PageHeader";
import { EMERGENCY_NUMBER } from "../../src/emergency/numbers";
import { useAppNavigation } from "./routes";
import { SaveFailure } from "./SaveFailure";
import { useDial } from "./useDial";

/** A page with what every screen shares: its title, the way back, 119, and word of a failed save. */
export function Screen({ title, label, ...page }: PageProps & { title: string; label?: string }) {
  const navigation = useAppNavigation();
  const dial = useDial();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const header = (
    <>
      <PageHeader
        title={title}
        label={label}
        onBack={isTab ? undefined : navigation.goBack}
        onCall={() => dial(EMERGENCY_NUMBER)}
      />
      <SaveFailure />
    </>
  );
  return <Page header={header} aboveTabBar={isTab} {...page} />;
}
