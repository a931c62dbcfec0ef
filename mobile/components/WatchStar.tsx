import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useIsWatched, useWatchlistActions } from "@/hooks/useWatchlist";
import { IconButton } from "./IconButton";

export function WatchStar({ code, name }: { code: string; name: string }): ReactElement {
  const { t } = useTranslation();
  const isWatched = useIsWatched(code);
  const { addStock, removeStock } = useWatchlistActions();
  return (
    <IconButton
      isFilled
      color="primary"
      icon={isWatched ? "star" : "star-outline"}
      label={t(isWatched ? "watchlist.removeStock" : "watchlist.addStock", { name })}
      onPress={() => void (isWatched ? removeStock(code) : addStock({ code, name }))}
    />
  );
}
