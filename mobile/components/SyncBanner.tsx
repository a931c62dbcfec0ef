import { FULL_HISTORY_DAY_COUNT } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "@/contexts/services-context";
import { useShownPublication, useSyncState } from "@/hooks/useSync";
import { formatDate } from "@/utils/formatDate";
import { Banner } from "./Banner";

/** Says why the shown data may not be the latest or complete. */
export function SyncBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { refreshMarketData } = useServices();
  const { status, meta, isSyncing } = useSyncState();
  const { dataDate, historyDayCount } = useShownPublication();
  if (dataDate === null || historyDayCount === null) return null;

  const retry = { label: t("common.retry"), onPress: () => void refreshMarketData(), isDisabled: isSyncing };
  if (status === "ERROR") {
    return (
      <Banner
        icon="cloud-offline-outline"
        message={t("banners.offline", { date: formatDate(dataDate) })}
        action={retry}
      />
    );
  }
  if (status === "STALE" && meta) {
    return (
      <Banner
        icon="time-outline"
        message={t("banners.stale", { date: formatDate(meta.expectedDataDate) })}
        action={retry}
      />
    );
  }
  if (historyDayCount < FULL_HISTORY_DAY_COUNT) {
    return (
      <Banner
        icon="hourglass-outline"
        message={t("banners.historyLoading", { stored: historyDayCount, required: FULL_HISTORY_DAY_COUNT })}
      />
    );
  }
  return null;
}
