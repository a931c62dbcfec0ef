import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/AppText";
import { MenuGroup, MenuRow } from "@/components/MenuRow";
import { useServices } from "@/contexts/services-context";
import { useSheet } from "@/contexts/sheet-context";
import { useShowToast } from "@/contexts/toast-context";
import { useExclusiveTask } from "@/hooks/useExclusiveTask";
import { buildBackupFile, parseBackup } from "@/services/backup";
import { pickTextFile } from "@/services/textFile";
import { UnreadableDataError } from "@/services/UserDataStore";
import { describeBackupFailure } from "@/utils/fileFailureText";
import { RestorePrompt } from "./RestorePrompt";

export function BackupSettings(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { openSheet } = useSheet();
  const showToast = useShowToast();
  const runExclusively = useExclusiveTask();

  async function shareBackup(): Promise<void> {
    await services.device.shareFile({ type: "json", ...buildBackupFile(services, new Date()) });
  }

  function reportExportFailure(error: unknown): void {
    showToast({ message: t(error instanceof UnreadableDataError ? "backup.unreadableData" : "csv.failed") });
  }

  async function openBackup(): Promise<void> {
    const text = await pickTextFile(services.device);
    if (text !== null) openSheet(t("backup.restore"), <RestorePrompt backup={parseBackup(text)} />);
  }

  function reportOpenFailure(error: unknown): void {
    const message = t("backup.notRestored", { cause: describeBackupFailure(t, error) });
    openSheet(t("backup.cannotRestore"), <AppText role="alert">{message}</AppText>);
  }

  return (
    <MenuGroup title={t("backup.title")}>
      <MenuRow
        icon="share-outline"
        title={t("backup.export")}
        subtitle={t("backup.exportHint")}
        onPress={() => runExclusively(() => shareBackup().catch(reportExportFailure))}
      />
      <MenuRow
        icon="download-outline"
        title={t("backup.restore")}
        subtitle={t("backup.restoreHint")}
        onPress={() => runExclusively(() => openBackup().catch(reportOpenFailure))}
      />
    </MenuGroup>
  );
}
