import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useIsWatched } from "@/hooks/useWatchlist";
import { Icon } from "./Icon";

/** A star after the name of a stock that is in the watchlist. */
export function WatchedMark({ code }: { code: string }): ReactElement | null {
  const { t } = useTranslation();
  const isWatched = useIsWatched(code);
  if (!isWatched) return null;
  return (
    <View role="img" aria-label={t("common.watched")}>
      <Icon name="star" size={13} color="primary" />
    </View>
  );
}
