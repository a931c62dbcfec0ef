import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { TabScreen } from "@/components/TabScreen";
import { EmptyWatchlist } from "@/components/watchlist/EmptyWatchlist";
import { WatchlistTable } from "@/components/watchlist/WatchlistTable";
import { WatchlistToolbar } from "@/components/watchlist/WatchlistToolbar";
import { usePreference } from "@/hooks/usePreference";
import { useWatchGroup, useWatchItems } from "@/hooks/useWatchlist";
import { isInGroup } from "@/services/watchlist";

const selectionSchema = z.object({ groupId: z.string().optional() });

export default function WatchlistScreen(): ReactElement {
  const { t } = useTranslation();
  const [selection, changeSelection] = usePreference("watchlistGroup", selectionSchema);
  const group = useWatchGroup(selection.groupId);
  const items = useWatchItems().filter((item) => isInGroup(item, group?.id));

  return (
    <TabScreen title={t("tabs.watchlist")}>
      <WatchlistToolbar items={items} group={group} onSelectGroup={(groupId) => changeSelection({ groupId })} />
      {items.length === 0 ? (
        <EmptyWatchlist group={group} />
      ) : (
        <WatchlistTable key={group?.id} items={items} group={group} />
      )}
    </TabScreen>
  );
}
