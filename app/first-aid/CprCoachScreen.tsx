import { useState } from "react";
import { AgeSwitch } from "../../components/first-aid/AgeSwitch";
import { BeatDial } from "../../components/first-aid/BeatDial";
import { Warnings } from "../../components/first-aid/Cautions";
import { GuideSource } from "../../components/first-aid/GuideSource";
import { StepList } from "../../components/first-aid/StepList";
import { Button } from "../../components/ui/Button";
import { Row } from "../../components/ui/Row";
import { Segmented } from "../../components/ui/Segmented";
import { Text } from "../../components/ui/Text";
import { guideForAge } from "../../src/first-aid/ageVersions";
import { CPR_MODES, type CprMode } from "../../src/first-aid/cprBeat";
import { useCprBeat } from "../../src/hooks/useCprBeat";
import { useJustArrived } from "../../src/ui/useJustArrived";
import { useKeepAwake } from "../../src/hooks/useKeepAwake";
import { useT } from "../../src/i18n/useT";
import { tones } from "../../src/ui/tokens";
import type { ScreenProps } from "../navigation/routes";
import { Screen } from "../navigation/Screen";

export function CprCoachScreen({ navigation, route }: ScreenProps<"CprCoach">) {
  const t = useT();
  const [age, setAge] = useState(route.params?.age ?? "adult");
  const [chosenMode, setMode] = useState<CprMode>();
  /** A child's heart usually stops for lack of air, so children need breaths. */
  const mode = chosenMode ?? (age === "adult" ? "compressionsOnly" : "withBreaths");
  const { cue, elapsedMs, toggle } = useCprBeat(mode);
  const guide = guideForAge("cpr-adult", age);
  useKeepAwake();

  const toggleLabel = t(cue ? "cpr.stop" : "cpr.start");
  const footer = (
    <Button
      large
      variant={cue ? "secondary" : "danger"}
      icon={cue ? "pause" : "play"}
      label={toggleLabel}
      disabled={useJustArrived(toggleLabel)}
      onPress={toggle}
    />
  );

  return (
    <Screen title={t("cpr.title")} footer={footer}>
      <Text variant="strong" color={tones.danger.text}>
        {t("cpr.onlyIf")}
      </Text>
      <AgeSwitch age={age} onChange={setAge} />
      <BeatDial cue={cue} elapsedMs={elapsedMs} instruction={t(`cpr.how.${age}`)} />
      <Segmented
        label={t("cpr.mode")}
        options={CPR_MODES}
        value={mode}
        labelOf={(name) => t(`cpr.modes.${name}`)}
        onChange={setMode}
      />
      <Row
        tone="danger"
        icon="flash"
        title={t("cpr.sendForAed")}
        onPress={() => navigation.navigate("Nearest", { type: "aed" })}
      />
      <StepList guide={guide} />
      <Warnings guide={guide} />
      <Row
        icon="flash"
        title={t("cpr.useAed")}
        onPress={() => navigation.navigate("Guide", { guideId: "aed", patient: { age } })}
      />
      <GuideSource guide={guide} />
    </Screen>
  );
}
