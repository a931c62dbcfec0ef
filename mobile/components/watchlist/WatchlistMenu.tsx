import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmPrompt } from "@/components/ConfirmPrompt";
import { MenuRow } from "@/components/MenuRow";
import { useSheet } from "@/contexts/sheet-context";
import { useWatchlistUpdate } from "@/hooks/useWatchlist";
import { deleteWatchGroup, type WatchGroup } from "@/services/watchlist";
import { openGroupMembers, openWatchlistImport } from "@/services/watchlistNavigation";
import { GroupNameForm } from "./GroupNameForm";

export interface WatchlistMenuProps {
  /** Undefined while the whole watchlist is shown. */
  group: WatchGroup | undefined;
  onSelectGroup: (groupId: string) => void;
}

function GroupMenuRows({ group }: { group: WatchGroup }): ReactElement {
  const { t } = useTranslation();
  const { openSheet, closeSheet } = useSheet();
  const updateWatchlist = useWatchlistUpdate();

  function chooseMembers(): void {
    closeSheet();
    openGroupMembers(group);
  }

  const deletePrompt = (
    <ConfirmPrompt
      message={t("watchGroups.deleteMessage", { name: group.name })}
      confirmLabel={t("common.delete")}
      onConfirm={() => void updateWatchlist((watchlist) => deleteWatchGroup(watchlist, group.id))}
    />
  );
  return (
    <>
      <MenuRow icon="checkbox-outline" title={t("watchGroups.chooseStocks")} onPress={chooseMembers} />
      <MenuRow
        icon="pencil-outline"
        title={t("watchGroups.rename")}
        onPress={() => openSheet(t("watchGroups.rename"), <GroupNameForm group={group} />)}
      />
      <MenuRow
        icon="trash-outline"
        title={t("watchGroups.delete")}
        onPress={() => openSheet(t("watchGroups.delete"), deletePrompt)}
      />
    </>
  );
}

/** The content of the sheet behind the toolbar's last button. */
export function WatchlistMenu({ group, onSelectGroup }: WatchlistMenuProps): ReactElement {
  const { t } = useTranslation();
  const { openSheet, closeSheet } = useSheet();

  function startImport(): void {
    closeSheet();
    openWatchlistImport(group);
  }

  return (
    <>
      <MenuRow
        icon="download-outline"
        title={t("stockImport.title")}
        subtitle={t("stockImport.menuHint")}
        onPress={startImport}
      />
      <MenuRow
        icon="folder-outline"
        title={t("watchGroups.create")}
        subtitle={t("watchGroups.createHint")}
        onPress={() => openSheet(t("watchGroups.create"), <GroupNameForm onSaved={onSelectGroup} />)}
      />
      {group && <GroupMenuRows group={group} />}
    </>
  );
}
