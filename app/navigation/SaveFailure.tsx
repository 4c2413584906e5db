import { SaveFailedStrip } from "../../components/history/SaveFailedStrip";
import { useAppDispatch, useAppSelector } from "../../src/hooks/useStore";
import { saveRetried } from "../../src/store/persistence/requests";

export function SaveFailure() {
  const dispatch = useAppDispatch();
  const failed = useAppSelector((state) => state.storageStatus.saveFailed);
  return failed && <SaveFailedStrip onRetry={() => dispatch(saveRetried())} />;
}
