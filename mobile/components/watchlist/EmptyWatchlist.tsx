import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/Button";
import { ScrollContent } from "@/components/ScrollContent";
import { StateMessage } from "@/components/StateMessage";
import { UnreadableDataBanner } from "@/components/UnreadableDataBanner";
import { useServices } from "@/contexts/services-context";
import { useWatchItems } from "@/hooks/useWatchlist";
import type { WatchGroup } from "@/services/watchlist";
import { openAddSearch, openGroupMembers, openWatchlistImport } from "@/services/watchlistNavigation";

export function EmptyWatchlist({ group }: { group: WatchGroup | undefined }): ReactElement {
  const { t } = useTranslation();
  const { watchlist } = useServices();
  const hasOtherStocks = useWatchItems().length > 0;
  return (
    <ScrollContent>
      <UnreadableDataBanner store={watchlist} />
      <StateMessage
        icon="star-outline"
        title={group ? t("watchGroups.empty", { name: group.name }) : t("watchlist.empty")}
      />
      {group && hasOtherStocks ? (
        <Button icon="checkbox-outline" label={t("watchGroups.chooseStocks")} onPress={() => openGroupMembers(group)} />
      ) : (
        <Button icon="search-outline" label={t("watchlist.findStocks")} onPress={() => openAddSearch(group)} />
      )}
      <Button
        variant="tinted"
        icon="download-outline"
        label={t("stockImport.title")}
        onPress={() => openWatchlistImport(group)}
      />
    </ScrollContent>
  );
}
