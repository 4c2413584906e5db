import { memo, useDeferredValue } from "react";
import { CheckList } from "../../components/history/CheckList";
import { ConfirmButton } from "../../components/ui/ConfirmButton";
import { EmptyState } from "../../components/ui/EmptyState";
import { Stack } from "../../components/ui/layout";
import { useAppDispatch, useAppSelector } from "../../src/hooks/useStore";
import { useT } from "../../src/i18n/useT";
import { checkDeleted, historyCleared, selectChecks } from "../../src/store/checks";
import type { ReadOutcome } from "../../src/store/storageStatus";
import type { Check } from "../../src/triage/check";
import { useAppNavigation } from "../navigation/routes";
import { ReadStatus } from "./ReadStatus";

/** Deferred, since the list stays mounted behind a new check, whose Result must not wait for it. */
export function SavedChecks() {
  const checks = useDeferredValue(useAppSelector(selectChecks));
  const read = useDeferredValue(useAppSelector((state) => state.storageStatus.read));
  return <Checks checks={checks} read={read} />;
}

const Checks = memo(function Checks({ checks, read }: { checks: Check[]; read: ReadOutcome | "reading" }) {
  const t = useT();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();

  const start = { label: t("history.start"), onPress: () => navigation.navigate("StepPicker") };
  const header = (
    <Stack>
      <ReadStatus loadingLabel={t("history.loading")}>
        {checks.length === 0 && (
          <EmptyState icon="time" title={t("history.empty")} detail={t("history.emptyDetail")} action={start} />
        )}
      </ReadStatus>
      {(checks.length > 0 || read === "partial") && (
        <ConfirmButton
          label={t("history.clearAll")}
          question={t("history.clearTitle")}
          consequence={t("history.permanent")}
          onConfirm={() => dispatch(historyCleared())}
        />
      )}
    </Stack>
  );

  return (
    <CheckList
      checks={checks}
      header={header}
      onOpen={(checkId) => navigation.navigate("Result", { checkId, reopened: true })}
      onDelete={(checkId) => dispatch(checkDeleted(checkId))}
    />
  );
});
