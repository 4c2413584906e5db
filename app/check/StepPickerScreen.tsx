import { useState } from "react";
import { Breadcrumb } from "../../components/check/Breadcrumb";
import { Banner } from "../../components/ui/Banner";
import { Prompt } from "../../components/ui/Prompt";
import { Row } from "../../components/ui/Row";
import { Tiles } from "../../components/ui/Tiles";
import { AREAS } from "../../src/catalog/areas";
import { useJustArrived } from "../../src/ui/useJustArrived";
import { useT } from "../../src/i18n/useT";
import type { ScreenProps } from "../navigation/routes";
import { Screen } from "../navigation/Screen";
import { useStartCheck } from "../navigation/useStartCheck";
import { useStepBack } from "../navigation/useStepBack";

export function StepPickerScreen({ route }: ScreenProps<"StepPicker">) {
  const t = useT();
  const startCheck = useStartCheck();
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const disabled = useJustArrived(chosenIds.length);
  useStepBack(chosenIds.length > 0, () => setChosenIds(chosenIds.slice(0, -1)));

  const area = AREAS.find(({ id }) => id === chosenIds[0]);
  const category = area?.categories.find(({ id }) => id === chosenIds[1]);
  const afterSearch = route.params?.afterSearch;

  if (!area) {
    return (
      <Screen title={t("picker.title")}>
        {afterSearch && (
          <Banner
            title={t(afterSearch === "answered" ? "suggestions.noMatch" : "suggestions.unavailable")}
            detail={t("suggestions.pickInstead")}
          />
        )}
        <Prompt text={t("picker.area")} variant="prompt" />
        <Tiles
          disabled={disabled}
          tiles={AREAS.map(({ id, name, icon }) => ({ title: t(name), icon, onPress: () => setChosenIds([id]) }))}
        />
      </Screen>
    );
  }

  const crumbs = [t("picker.allAreas"), t(area.name), ...(category ? [t(category.name)] : [])];
  return (
    <Screen title={t("picker.title")} scrollKey={chosenIds.length}>
      <Breadcrumb crumbs={crumbs} onSelect={(level) => setChosenIds(chosenIds.slice(0, level))} />
      <Prompt text={t(category ? "picker.symptom" : "picker.category")} variant="prompt" />
      {category
        ? category.symptoms.map(({ id, name }) => (
            <Row key={id} icon={category.icon} title={t(name)} disabled={disabled} onPress={() => startCheck(id)} />
          ))
        : area.categories.map(({ id, name, icon }) => (
            <Row key={id} icon={icon} title={t(name)} disabled={disabled} onPress={() => setChosenIds([area.id, id])} />
          ))}
    </Screen>
  );
}
