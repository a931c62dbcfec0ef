import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Skeleton } from "@/components/Skeleton";
import { LoadError } from "@/components/StateMessage";
import { layout } from "@/constants/layout";
import { useWatchSummary } from "@/hooks/useMarketData";
import { usePreference } from "@/hooks/usePreference";
import { useWatchlistActions } from "@/hooks/useWatchlist";
import type { WatchGroup, WatchItem } from "@/services/watchlist";
import { sortWatchItems, watchSortSchema } from "@/utils/watchlistSort";
import { DailySummary } from "./DailySummary";
import { ReorderableWatchlist } from "./ReorderableWatchlist";
import { WatchlistColumnTitles } from "./WatchlistColumnTitles";
import { WatchlistRow } from "./WatchlistRow";

/** The daily summary of `items`, above their sortable rows. */
export function WatchlistTable({ items, group }: { items: WatchItem[]; group: WatchGroup | undefined }): ReactElement {
  const { t } = useTranslation();
  const { moveStock } = useWatchlistActions(group);
  const [sort, changeSort] = usePreference("watchlistSort", watchSortSchema);
  const { data, error, isPlaceholderData } = useWatchSummary(items.map(({ code }) => code));
  const rowsByCode = new Map(data?.rows.map((row) => [row.code, row]));
  const sortedItems = sortWatchItems(items, rowsByCode, sort);
  const sequence = { title: group?.name ?? t("tabs.watchlist"), codes: sortedItems.map(({ code }) => code) };

  if (!data && !error) {
    return (
      <View style={layout.screenMargin}>
        <Skeleton />
      </View>
    );
  }

  return (
    <ReorderableWatchlist
      items={sortedItems}
      header={data ? <DailySummary summary={data} /> : <LoadError error={error} />}
      columnTitles={<WatchlistColumnTitles sort={sort} onChange={changeSort} />}
      renderItem={({ item, index }) => (
        <WatchlistRow
          item={item}
          index={index}
          row={rowsByCode.get(item.code)}
          dataDate={isPlaceholderData && !rowsByCode.has(item.code) ? undefined : data?.dataDate}
          group={group}
          sequence={sequence}
          isMovable={sort.key === "custom"}
        />
      )}
      onMove={(code, toIndex) => void moveStock(code, toIndex)}
    />
  );
}
