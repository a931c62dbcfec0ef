import { type Meta, SNAPSHOT_SCHEMA_VERSION } from "@lotwise/core";
import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MenuGroup, MenuRow } from "@/components/MenuRow";
import { useServices } from "@/contexts/services-context";
import { useMissingReports } from "@/hooks/useMissingReports";
import { useShownPublication, useSyncState } from "@/hooks/useSync";
import type { SyncState } from "@/services/MarketSync";
import { formatDate, formatTimestamp } from "@/utils/formatDate";
import { ALL_SHOWN_REPORTS, describeMissingReports, getCompleteness } from "@/utils/missingReports";
import { isRequiredReport, joinDatasetNames, listBlockingReports } from "@/utils/pipelineReports";

function describeSync(t: TFunction, { isSyncing, status, meta, unstoredJson }: SyncState): string {
  if (isSyncing) return t("settings.syncing");
  if (status === "ERROR") return t("settings.syncStatuses.ERROR");
  if (!meta) return t("settings.notSynced");
  if (meta.pipeline.status === "ERROR" || listBlockingReports(meta).length > 0) return t("settings.exchangeFailed");
  if (meta.publicationId === null) return t("states.notPublished");
  if (meta.schemaVersion > SNAPSHOT_SCHEMA_VERSION) return t("banners.updateAvailable");
  return unstoredJson === null ? t(`settings.syncStatuses.${status}`) : t("settings.notStored");
}

/** Omits pending optional reports, because the row of incomplete data names those of the shown day. */
function describePipeline(t: TFunction, pipeline: Meta["pipeline"]): string {
  const failed = pipeline.reports.filter(({ status }) => status === "ERROR");
  const pending = pipeline.reports.filter((report) => report.status === "PENDING" && isRequiredReport(report));
  const lines: string[] = [t(`settings.pipeline.${pipeline.status}`)];
  if (failed.length > 0) lines.push(t("settings.reportStatuses.ERROR", { reports: joinDatasetNames(t, failed) }));
  if (pending.length > 0) lines.push(t("settings.reportStatuses.PENDING", { reports: joinDatasetNames(t, pending) }));
  return lines.join("\n");
}

export function DataStatus(): ReactElement {
  const { t, i18n } = useTranslation();
  const { refreshMarketData } = useServices();
  const syncState = useSyncState();
  const publication = useShownPublication();
  const missingReports = useMissingReports(ALL_SHOWN_REPORTS);
  const { failure, lastSyncAt, meta } = syncState;
  const { dataDate, lendingDate, edition } = publication;
  return (
    <MenuGroup title={t("settings.dataStatus")}>
      <MenuRow
        icon="calendar-outline"
        title={t("settings.dataDate")}
        subtitle={edition ? t(`editions.${getCompleteness(publication, edition)}`) : undefined}
        value={formatDate(dataDate)}
      />
      <MenuRow icon="swap-horizontal-outline" title={t("settings.lendingDate")} value={formatDate(lendingDate)} />
      {missingReports.length > 0 && (
        <MenuRow
          icon="alert-circle-outline"
          title={t("settings.missingData")}
          subtitle={describeMissingReports(t, missingReports)}
        />
      )}
      <MenuRow
        icon="sync-outline"
        title={t("settings.lastSync")}
        subtitle={describeSync(t, syncState)}
        value={formatTimestamp(lastSyncAt, i18n.language)}
        onPress={() => void refreshMarketData()}
      />
      {failure && (
        <MenuRow
          icon="warning-outline"
          title={t("settings.failureCause")}
          subtitle={`${t(`failures.${failure.kind}`)}\n${t("settings.failureDetail", { detail: failure.message })}`}
        />
      )}
      {meta && (
        <>
          <MenuRow
            icon="pulse-outline"
            title={t("settings.exchangeData")}
            subtitle={describePipeline(t, meta.pipeline)}
          />
          <MenuRow
            icon="time-outline"
            title={t("settings.nextCheck")}
            value={formatTimestamp(meta.pipeline.nextRunAt, i18n.language)}
          />
        </>
      )}
    </MenuGroup>
  );
}
