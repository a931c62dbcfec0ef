import { type Meta, SNAPSHOT_SCHEMA_VERSION } from "@lotwise/core";
import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "@/contexts/services-context";
import { useShownPublication, useSyncState } from "@/hooks/useSync";
import type { SyncState } from "@/services/MarketSync";
import { formatDate, formatTimestamp } from "@/utils/formatDate";
import { MenuGroup, MenuRow } from "@/components/MenuRow";

function describeSync(t: TFunction, { isSyncing, status, meta, unstoredSnapshot }: SyncState): string {
  if (isSyncing) return t("settings.syncing");
  if (status === "ERROR") return t("settings.syncStatuses.ERROR");
  if (!meta) return t("settings.notSynced");
  if (meta.publicationId === null) return t("states.notPublished");
  if (meta.schemaVersion > SNAPSHOT_SCHEMA_VERSION) return t("settings.appOutdated");
  return unstoredSnapshot ? t("settings.notStored") : t(`settings.syncStatuses.${status}`);
}

/** Names the kinds of data that are affected, not the exchanges' report codes. */
function describePipeline(t: TFunction, { status, reports }: Meta["pipeline"]): string {
  const reportLines = (["ERROR", "PENDING"] as const).flatMap((reportStatus) => {
    const kinds = new Set(reports.filter((report) => report.status === reportStatus).map(({ kind }) => kind));
    const names = [...kinds].map((kind) => t(`settings.reportKinds.${kind}`)).join(t("settings.reportSeparator"));
    return kinds.size === 0 ? [] : [t(`settings.reportStatuses.${reportStatus}`, { reports: names })];
  });
  return [t(`settings.pipeline.${status}`), ...reportLines].join("\n");
}

export function DataStatus(): ReactElement {
  const { t, i18n } = useTranslation();
  const { refreshMarketData } = useServices();
  const syncState = useSyncState();
  const { dataDate, lendingDate, edition } = useShownPublication();
  const pipeline = syncState.meta?.pipeline;
  return (
    <MenuGroup title={t("settings.dataStatus")}>
      <MenuRow
        icon="calendar-outline"
        title={t("settings.dataDate")}
        subtitle={edition ? t(`editions.${edition}`) : undefined}
        value={formatDate(dataDate)}
      />
      <MenuRow icon="swap-horizontal-outline" title={t("settings.lendingDate")} value={formatDate(lendingDate)} />
      <MenuRow
        icon="sync-outline"
        title={t("settings.lastSync")}
        subtitle={describeSync(t, syncState)}
        value={formatTimestamp(syncState.lastSyncAt, i18n.language)}
        onPress={() => void refreshMarketData()}
      />
      {pipeline && (
        <>
          <MenuRow icon="pulse-outline" title={t("settings.exchangeData")} subtitle={describePipeline(t, pipeline)} />
          <MenuRow
            icon="time-outline"
            title={t("settings.nextCheck")}
            value={formatTimestamp(pipeline.nextRunAt, i18n.language)}
          />
        </>
      )}
    </MenuGroup>
  );
}
