import type { SearchRow } from "@lotwise/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import { PriceColumn } from "@/components/NumberColumn";
import { StockListRow } from "@/components/StockListRow";
import { WatchStar } from "@/components/WatchStar";
import { layout } from "@/constants/layout";
import { useWatchlistActions } from "@/hooks/useWatchlist";

interface SearchResultRowProps {
  row: SearchRow;
  /** Pressing the row adds the stock to the watchlist instead of opening it. */
  isAdding: boolean;
}

export function SearchResultRow({ row, isAdding }: SearchResultRowProps): ReactElement {
  const { addStock } = useWatchlistActions();
  return (
    <View style={layout.row}>
      <View style={layout.fill}>
        <StockListRow stock={row} onPress={isAdding ? () => void addStock(row) : undefined}>
          <PriceColumn stock={row} />
        </StockListRow>
      </View>
      <WatchStar code={row.code} name={row.name} />
    </View>
  );
}
