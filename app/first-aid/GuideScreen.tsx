import { useState } from "react";
import { AgeSwitch } from "../../components/first-aid/AgeSwitch";
import { CallWhen, Warnings } from "../../components/first-aid/Cautions";
import { GuideRows } from "../../components/first-aid/GuideRows";
import { GuideSource } from "../../components/first-aid/GuideSource";
import { StepList } from "../../components/first-aid/StepList";
import { Button } from "../../components/ui/Button";
import { Columns, Section } from "../../components/ui/layout";
import { findGuide } from "../../src/first-aid";
import { ageVersionsOf, guideForAge, startingAge } from "../../src/first-aid/ageVersions";
import type { Guide, GuideAge } from "../../src/first-aid/guide";
import { useT } from "../../src/i18n/useT";
import { GoneScreen } from "../navigation/GoneScreen";
import { useAppNavigation, type ScreenProps } from "../navigation/routes";
import { Screen } from "../navigation/Screen";

export function GuideScreen({ route }: ScreenProps<"Guide">) {
  const { guideId, patient } = route.params;
  const guide = findGuide(guideId);
  return guide ? <GuideVersions asked={guide} firstAge={startingAge(guide.id, patient)} /> : <GoneScreen />;
}

function GuideVersions({ asked, firstAge }: { asked: Guide; firstAge: GuideAge }) {
  const t = useT();
  const navigation = useAppNavigation();
  const [age, setAge] = useState(firstAge);
  const guide = guideForAge(asked.id, age);
  const isCpr = guide.id === guideForAge("cpr-adult", age).id;

  const footer = (
    <Columns>
      {isCpr && (
        <Button
          variant="danger"
          label={t("cpr.withBeat")}
          onPress={() => navigation.navigate("CprCoach", { age }, { pop: true })}
        />
      )}
      <Button label={t("firstAid.stepMode")} onPress={() => navigation.navigate("GuideSteps", { guideId: guide.id })} />
    </Columns>
  );

  return (
    <Screen label={t("firstAid.title")} title={t(guide.title)} footer={footer}>
      {ageVersionsOf(asked.id) && <AgeSwitch age={age} onChange={setAge} />}
      <Warnings guide={guide} />
      <StepList guide={guide} />
      <CallWhen guide={guide} />
      {guide.nextIds.length > 0 && (
        <Section title={t("firstAid.next")}>
          <GuideRows
            guides={guide.nextIds.map((id) => guideForAge(id, age))}
            onOpen={(guideId) => navigation.navigate("Guide", { guideId, patient: { age } }, { pop: true })}
          />
        </Section>
      )}
      <GuideSource guide={guide} />
    </Screen>
  );
}
