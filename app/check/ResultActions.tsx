import { useState } from "react";
import { Banner } from "../../components/ui/Banner";
import { Button } from "../../components/ui/Button";
import { ConfirmButton } from "../../components/ui/ConfirmButton";
import { Columns } from "../../components/ui/layout";
import { useServices } from "../../src/hooks/useServices";
import { useAppDispatch } from "../../src/hooks/useStore";
import { shareText } from "../../src/i18n/shareText";
import { useLanguage, useT } from "../../src/i18n/useT";
import { checkDeleted } from "../../src/store/checks";
import type { Check } from "../../src/triage/check";
import { useAppNavigation } from "../navigation/routes";

export function ResultActions({ check, deletable }: { check: Check; deletable: boolean }) {
  const t = useT();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { share } = useServices();
  const [shareFailed, setShareFailed] = useState(false);

  function shareResult() {
    setShareFailed(false);
    share(shareText(check, language)).catch(() => setShareFailed(true));
  }

  function deleteCheck() {
    navigation.goBack();
    dispatch(checkDeleted(check.id));
  }

  return (
    <>
      {shareFailed && <Banner title={t("result.shareFailed")} />}
      <Columns>
        <Button variant="secondary" icon="share-outline" label={t("result.share")} onPress={shareResult} />
        <Button label={t("result.startOver")} onPress={() => navigation.popTo("Tabs", { screen: "Home" })} />
      </Columns>
      {deletable && (
        <ConfirmButton
          label={t("history.deleteOne")}
          question={t("history.deleteOneTitle")}
          consequence={t("history.permanent")}
          onConfirm={deleteCheck}
        />
      )}
    </>
  );
}
