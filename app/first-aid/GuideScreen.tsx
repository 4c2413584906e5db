import { useState } from "react";
import { Helplines } from "../../components/emergency/Helplines";
import { AgeSwitch } from "../../components/first-aid/AgeSwitch";
import { CallWhen, Warnings } from "../../components/first-aid/Cautions";
import { GuideSource } from "../../components/first-aid/GuideSource";
import { StepList } from "../../components/first-aid/StepList";
import { Button } from "../../components/ui/Button";
import { Columns } from "../../components/ui/layout";
import { findGuide } from "../../src/first-aid";
import { ageVersionsOf, guideForAge, startingAge } from "../../src/first-aid/ageVersions";
import type { Guide, GuideAge } from "../../src/first-aid/guide";
import { useT } from "../../src/i18n/useT";
import { GoneScreen } from "../navigation/GoneScreen";
import { useAppNavigation, type ScreenProps } from "../navigation/routes";
import { Screen } from "../navigation/Screen";
import { useDial } from "../navigation/useDial";
import { NextGuides } from "./NextGuides";

export function GuideScreen({ route }: ScreenProps<"Guide">) {
  const { guideId, patient } = route.params;
  const guide = findGuide(guideId);
  return guide ? <GuideVersions asked={guide} firstAge={startingAge(guide.id, patient)} /> : <GoneScreen />;
}

function GuideVersions({ asked, firstAge }: { asked: Guide; firstAge: GuideAge }) {
  const t = useT();
  const navigation = useAppNavigation();
  const dial = useDial();
  const [age, setAge] = useState(firstAge);
  const guide = guideForAge(asked.id, age);
  const cpr = guideForAge("cpr-adult", age);
  const mayNeedCpr = guide.nextIds.some((id) => guideForAge(id, age) === cpr);

  const footer = (
    <Columns>
      {(guide === cpr || mayNeedCpr) && (
        <Button
          variant="danger"
          label={t(guide === cpr ? "cpr.withBeat" : "cpr.ifNotBreathing")}
          onPress={() => navigation.navigate("CprCoach", { age }, { pop: true })}
        />
      )}
      <Button
        label={t("firstAid.stepMode")}
        onPress={() => navigation.navigate("GuideSteps", { guideId: guide.id, age })}
      />
    </Columns>
  );

  return (
    <Screen label={t("firstAid.title")} title={t(guide.title)} footer={footer}>
      {ageVersionsOf(asked.id) && <AgeSwitch age={age} onChange={setAge} />}
      {guide.id === "suicidal-thoughts" && <Helplines onDial={dial} />}
      <Warnings guide={guide} />
      <StepList guide={guide} />
      <CallWhen guide={guide} />
      <NextGuides guide={guide} age={age} />
      <GuideSource guide={guide} />
    </Screen>
  );
}
