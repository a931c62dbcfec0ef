import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import { useIsWatched, useWatchlistActions } from "@/hooks/useWatchlist";
import type { NamedStock, WatchGroup } from "@/services/watchlist";
import { IconButton } from "./IconButton";

const DOUBLE_TAP_INTERVAL_MS = 350;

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
  // With `code`, because a list reuses this component for another stock.
  const lastPress = useRef<{ code: string; time: number }>(null);

  function toggleStock(): void {
    const time = Date.now();
    if (lastPress.current?.code === code && time - lastPress.current.time < DOUBLE_TAP_INTERVAL_MS) return;
    lastPress.current = { code, time };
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
