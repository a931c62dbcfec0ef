import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ConfirmPrompt } from "@/components/ConfirmPrompt";
import { MenuRow } from "@/components/MenuRow";
import { layout } from "@/constants/layout";
import { useServices } from "@/contexts/services-context";
import { useShowToast } from "@/contexts/toast-context";
import { useReportedWrite } from "@/hooks/useReportedWrite";
import { useStore } from "@/hooks/useStore";
import { useWatchItems } from "@/hooks/useWatchlist";
import { type Backup, getBackupDate, restoreBackup } from "@/services/backup";
import { formatDate } from "@/utils/formatDate";
import { formatShortList } from "@/utils/formatShortList";

const MAX_NAME_COUNT = 5;

/** The content of the sheet that shows what a backup holds and what it would replace. */
export function RestorePrompt({ backup }: { backup: Backup }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useShowToast();
  const awaitWrite = useReportedWrite();
  const stockCount = useWatchItems().length;
  const screenCount = useStore(services.savedScreens, ({ value }) => value.length);

  async function confirmRestore(): Promise<void> {
    if (await awaitWrite(restoreBackup(services, backup))) showToast({ message: t("backup.restored") });
  }

  const describeItems = (items: readonly { name: string }[]): { value: string; subtitle: string | undefined } => ({
    value: String(items.length),
    subtitle:
      items.length > 0
        ? formatShortList(
            t,
            items.map(({ name }) => name),
            MAX_NAME_COUNT,
          )
        : undefined,
  });
  return (
    <View style={layout.stack}>
      <View>
        <MenuRow icon="calendar-outline" title={t("backup.date")} value={formatDate(getBackupDate(backup))} />
        <MenuRow icon="star-outline" title={t("backup.stocks")} {...describeItems(backup.watchlist.items)} />
        <MenuRow icon="folder-outline" title={t("backup.groups")} {...describeItems(backup.watchlist.groups)} />
        <MenuRow icon="funnel-outline" title={t("backup.screens")} {...describeItems(backup.savedScreens)} />
        <MenuRow icon="settings-outline" title={t("settings.title")} subtitle={t("backup.settings")} />
      </View>
      <ConfirmPrompt
        message={t("backup.replaceMessage", { stockCount, screenCount })}
        confirmLabel={t("backup.confirm")}
        onConfirm={() => void confirmRestore()}
      />
    </View>
  );
}
