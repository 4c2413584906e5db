import type { ReactNode } from "react";
import { Banner } from "../../components/ui/Banner";
import { Skeleton } from "../../components/ui/Skeleton";
import { useAppDispatch, useAppSelector } from "../../src/hooks/useStore";
import { useT } from "../../src/i18n/useT";
import { readRequested } from "../../src/store/persistence/requests";

/** Shows `children` only once everything saved has been read, so that a failure never looks like an empty list. */
export function ReadStatus({ loadingLabel, children }: { loadingLabel: string; children: ReactNode }) {
  const t = useT();
  const dispatch = useAppDispatch();
  const read = useAppSelector((state) => state.storageStatus.read);
  if (read === "complete") return children;
  if (read === "reading") return <Skeleton label={loadingLabel} />;

  const retry = { label: t("common.retry"), onPress: () => dispatch(readRequested()) };
  return (
    <Banner
      title={t(`storage.${read}`)}
      detail={t("storage.untouched")}
      action={read === "newer" ? undefined : retry}
    />
  );
}
