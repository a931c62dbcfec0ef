import type { SearchRow } from "@lotwise/core";
import type { ReactElement } from "react";
import { PriceColumn } from "@/components/NumberColumn";
import { StockListRow } from "@/components/StockListRow";
import { WatchStar } from "@/components/WatchStar";
import { useWatchlistActions } from "@/hooks/useWatchlist";
import type { WatchGroup } from "@/services/watchlist";

interface SearchResultRowProps {
  row: SearchRow;
  dataDate: string;
  /** Pressing the row or its star adds the stock to the watchlist, and nothing removes it. */
  isAdding: boolean;
  /** The group that an added stock joins. */
  group?: WatchGroup;
}

export function SearchResultRow({ row, dataDate, isAdding, group }: SearchResultRowProps): ReactElement {
  const { addStocks } = useWatchlistActions(group);
  return (
    <StockListRow
      stock={row}
      onPress={isAdding ? () => void addStocks([row]) : undefined}
      accessory={<WatchStar code={row.code} name={row.name} isFilled={false} isAddOnly={isAdding} group={group} />}
    >
      <PriceColumn stock={row} dataDate={dataDate} />
    </StockListRow>
  );
}
