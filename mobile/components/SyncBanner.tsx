import { FULL_HISTORY_DAY_COUNT, SNAPSHOT_SCHEMA_VERSION } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "@/contexts/services-context";
import { useShownPublication, useSyncState } from "@/hooks/useSync";
import { isOfflineFailure } from "@/utils/failureText";
import { formatDate, formatMonthDay } from "@/utils/formatDate";
import { joinDatasetNames, listBlockingReports } from "@/utils/pipelineReports";
import { Banner } from "./Banner";

/** Says why the shown data may not be the latest. `screenDate` is the date of the screen's own figures. */
export function SyncBanner({ screenDate }: { screenDate?: string }): ReactElement | null {
  const { t } = useTranslation();
  const { refreshMarketData } = useServices();
  const { status, failure, meta, isSyncing } = useSyncState();
  const { dataDate, historyDayCount } = useShownPublication();
  if (dataDate === null || historyDayCount === null) return null;

  const retry = { label: t("common.retry"), onPress: () => void refreshMarketData(), isDisabled: isSyncing };
  if (failure) {
    const key = isOfflineFailure(failure) ? "banners.offline" : "banners.syncFailed";
    const message = t(key, { date: formatDate(screenDate ?? dataDate) });
    return <Banner icon="cloud-offline-outline" message={message} action={retry} />;
  }
  if (!meta) return null;

  const blockingReports = listBlockingReports(meta);
  if (blockingReports[0]) {
    const message = t("banners.exchangeFailed", {
      reports: joinDatasetNames(t, blockingReports),
      date: formatMonthDay(blockingReports[0].dataDate),
      shownDate: formatMonthDay(dataDate),
    });
    return <Banner icon="alert-circle-outline" message={message} action={retry} />;
  }
  if (status === "STALE") {
    const message = t("banners.stale", { date: formatDate(meta.expectedDataDate) });
    return <Banner icon="time-outline" message={message} action={retry} />;
  }
  if (meta.schemaVersion > SNAPSHOT_SCHEMA_VERSION) {
    return <Banner icon="arrow-up-circle-outline" message={t("banners.updateAvailable")} />;
  }
  if (historyDayCount < FULL_HISTORY_DAY_COUNT) {
    const message = t("banners.historyLoading", { stored: historyDayCount, required: FULL_HISTORY_DAY_COUNT });
    return <Banner icon="hourglass-outline" message={message} />;
  }
  return null;
}
