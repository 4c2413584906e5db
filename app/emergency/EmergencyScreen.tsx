import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { AbroadBanner } from "../../components/emergency/AbroadBanner";
import { EmergencyHeading } from "../../components/emergency/EmergencyHeading";
import { Helplines } from "../../components/emergency/Helplines";
import { WhatToTell119 } from "../../components/emergency/WhatToTell119";
import { Button } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { Page } from "../../components/ui/Page";
import { EMERGENCY_NUMBER } from "../../src/emergency/numbers";
import { useJustArrived } from "../../src/ui/useJustArrived";
import { useOwnPosition } from "../../src/hooks/useOwnPosition";
import { useServices } from "../../src/hooks/useServices";
import { useSituation } from "../../src/hooks/useSituation";
import { useT } from "../../src/i18n/useT";
import { screenText } from "../../src/search/screening";
import { useLargeText } from "../../src/ui/fontScale";
import { useArrivalFocus } from "../../src/ui/screenReader";
import { GoneScreen } from "../navigation/GoneScreen";
import type { ScreenProps } from "../navigation/routes";
import { SaveFailure } from "../navigation/SaveFailure";
import { useDial } from "../navigation/useDial";

export function EmergencyScreen({ navigation, route: { params: cause } }: ScreenProps<"Emergency">) {
  const t = useT();
  const dial = useDial();
  const { haptics } = useServices();
  const situation = useSituation(cause);
  const position = useOwnPosition();
  const inView = useIsFocused();
  const disabled = useJustArrived();
  const callRef = useArrivalFocus("call");
  /** Large text would otherwise push Call off the screen. */
  const callLeads = useLargeText();
  useEffect(() => haptics.alarm(), [haptics]);
  if (!situation) return <GoneScreen />;

  const showFirstAid = () => navigation.navigate("Guide", { guideId: situation.firstAidId, patient: situation.aidFor });

  function showErs() {
    if (cause.crisis) navigation.navigate("Nearest", { type: "er" });
    else navigation.navigate("Result", { checkId: cause.checkId });
  }

  function dismiss() {
    if (cause.crisis && screenText(cause.text).length === "fits")
      navigation.replace("Suggestions", { text: cause.text });
    else navigation.goBack();
  }

  const call = (
    <Button
      large
      ref={callRef}
      variant="primaryOnRed"
      icon="call"
      label={t("emergency.call")}
      onPress={() => dial(EMERGENCY_NUMBER)}
    />
  );
  return (
    <Page emergency>
      {inView && <StatusBar style="light" />}
      {callLeads && call}
      <EmergencyHeading situation={situation} typed={cause.crisis !== undefined} onBack={navigation.goBack} />
      {!callLeads && call}
      <AbroadBanner position={position} />
      {situation.selfHarm && (
        <Card>
          <Helplines onDial={dial} />
        </Card>
      )}
      <Button
        variant="secondaryOnRed"
        icon="medkit"
        label={t("emergency.firstAid")}
        disabled={disabled}
        onPress={showFirstAid}
      />
      <Button
        variant="secondaryOnRed"
        icon="location"
        label={t("emergency.nearestErs")}
        disabled={disabled}
        onPress={showErs}
      />
      <Button
        variant="secondaryOnRed"
        icon="chatbox-ellipses"
        label={t("text119.title")}
        disabled={disabled}
        onPress={() => navigation.navigate("Text119", cause)}
      />
      <Button
        variant="quietOnRed"
        label={t(cause.crisis ? "emergency.continueSearch" : "emergency.changeAnswer")}
        disabled={disabled}
        onPress={dismiss}
      />
      <WhatToTell119 situation={situation} position={position} />
      <SaveFailure />
    </Page>
  );
}
