import { useState } from "react";
import { Margins } from "../../components/ui/layout";
import { Segmented } from "../../components/ui/Segmented";
import { useT } from "../../src/i18n/useT";
import { AfterFirstPaint } from "../AfterFirstPaint";
import { SavedChecks } from "../history/SavedChecks";
import { FavouritesList } from "../history/FavouritesList";
import { Screen } from "../navigation/Screen";

const LISTS = ["checks", "favourites"] as const;

export function HistoryScreen() {
  const t = useT();
  const [list, setList] = useState<(typeof LISTS)[number]>("checks");
  return (
    <Screen label={t("history.label")} title={t("tabs.History")} scrolls={false}>
      <Margins>
        <Segmented
          label={t("tabs.History")}
          options={LISTS}
          value={list}
          labelOf={(name) => t(`history.${name}`)}
          onChange={setList}
        />
      </Margins>
      <AfterFirstPaint>{list === "checks" ? <SavedChecks /> : <FavouritesList />}</AfterFirstPaint>
    </Screen>
  );
}
