import { computeSum } from "@lotwise/core";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmPrompt } from "@/components/ConfirmPrompt";
import { useServices } from "@/contexts/services-context";
import { useSheet } from "@/contexts/sheet-context";
import { useShowToast } from "@/contexts/toast-context";
import { queryKeys } from "@/hooks/queryKeys";
import { useReportedWrite } from "@/hooks/useReportedWrite";
import { useSyncState } from "@/hooks/useSync";
import { formatBytes, MISSING_VALUE } from "@/utils/formatNumber";
import { MenuGroup, MenuRow } from "@/components/MenuRow";

export function CacheSettings(): ReactElement {
  const { t } = useTranslation();
  const { marketSync, fileStore } = useServices();
  const { openSheet } = useSheet();
  const showToast = useShowToast();
  const awaitWrite = useReportedWrite();
  const { lastSyncAt, isSyncing } = useSyncState();
  const { data: byteCount } = useQuery({
    queryKey: queryKeys.cacheSize(lastSyncAt, isSyncing),
    queryFn: async () => computeSum((await fileStore.listFiles()).map((file) => file.byteCount)),
    staleTime: 0,
    placeholderData: keepPreviousData,
  });

  // The download after Clear cache waits until the user leaves, so that the emptied cache is visible here.
  useEffect(() => {
    return () => {
      if (!marketSync.getState().publication) void marketSync.sync();
    };
  }, [marketSync]);

  async function clearCache(): Promise<void> {
    if (await awaitWrite(marketSync.clearCache())) showToast({ message: t("settings.cacheCleared") });
  }

  const title = t("settings.clearCache");
  const prompt = (
    <ConfirmPrompt
      message={t("settings.clearCacheMessage")}
      confirmLabel={t("common.clear")}
      onConfirm={() => void clearCache()}
    />
  );
  return (
    <MenuGroup title={t("settings.storage")}>
      <MenuRow
        icon="server-outline"
        title={t("settings.cacheSize")}
        value={byteCount === undefined ? MISSING_VALUE : formatBytes(byteCount)}
      />
      <MenuRow icon="trash-outline" title={title} onPress={() => openSheet(title, prompt)} />
    </MenuGroup>
  );
}
