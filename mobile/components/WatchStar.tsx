import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useDoubleTapCheck } from "@/hooks/useDoubleTapCheck";
import { useIsWatched, useWatchlistActions } from "@/hooks/useWatchlist";
import type { NamedStock, WatchGroup } from "@/services/watchlist";
import { IconButton } from "./IconButton";

interface WatchStarProps extends NamedStock {
  /** Draws the round background. */
  isFilled?: boolean;
  /** A press never removes the stock. */
  isAddOnly?: boolean;
  /** Shows and changes membership of this group instead of the whole watchlist. */
  group?: WatchGroup;
}

export function WatchStar({ code, name, isFilled = true, isAddOnly, group }: WatchStarProps): ReactElement {
  const { t } = useTranslation();
  const isWatched = useIsWatched(code, group?.id);
  const { addStocks, removeStock } = useWatchlistActions(group);
  const isDoubleTap = useDoubleTapCheck();

  function toggleStock(): void {
    if (isDoubleTap(code)) return;
    void (isWatched ? removeStock(code) : addStocks([{ code, name }]));
  }

  const watchedLabel = t(isAddOnly ? "watchlist.listedStock" : "watchlist.removeStock", { name });
  return (
    <IconButton
      isFilled={isFilled}
      color="primary"
      icon={isWatched ? "star" : "star-outline"}
      label={isWatched ? watchedLabel : t("watchlist.addStock", { name })}
      onPress={isAddOnly ? () => void addStocks([{ code, name }]) : toggleStock}
    />
  );
}
