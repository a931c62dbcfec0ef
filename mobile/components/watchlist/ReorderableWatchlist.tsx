import type { WatchRow } from "@lotwise/core";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import ReorderableList from "react-native-reorderable-list";
import { scheduleOnRN } from "react-native-worklets";
import { AppText } from "@/components/AppText";
import { SyncRefreshControl } from "@/components/SyncRefreshControl";
import { SCREEN_MARGIN } from "@/constants/layout";
import { useWatchlistActions } from "@/hooks/useWatchlist";
import type { WatchItem } from "@/services/watchlist";
import { DRAG_DELAY_MS, SwipeableWatchCard } from "./SwipeableWatchCard";

/** Just after a card's long press, so that the pan does not take scrolls, swipes or pull-to-refresh. */
const PAN_ACTIVATION_DELAY_MS = DRAG_DELAY_MS + 60;
const INITIAL_CARD_COUNT = 5;
/** In screen heights. */
const RENDER_WINDOW_SIZE = 5;

interface ReorderableWatchlistProps {
  items: WatchItem[];
  rows: readonly WatchRow[];
  isLoaded: boolean;
  header: ReactElement;
}

export function ReorderableWatchlist({ items, rows, isLoaded, header }: ReorderableWatchlistProps): ReactElement {
  const { t } = useTranslation();
  const { moveStock } = useWatchlistActions();
  const [panGesture] = useState(() => Gesture.Pan().activateAfterLongPress(PAN_ACTIVATION_DELAY_MS));
  // On Android, dragging a card downward would also pull the refresh indicator.
  const [isDragging, setIsDragging] = useState(false);
  const rowsByCode = new Map(rows.map((row) => [row.code, row]));

  return (
    <ReorderableList
      data={items}
      keyExtractor={({ code }) => code}
      renderItem={({ item, index }) => (
        <SwipeableWatchCard index={index} item={item} row={rowsByCode.get(item.code)} isLoaded={isLoaded} />
      )}
      initialNumToRender={INITIAL_CARD_COUNT}
      maxToRenderPerBatch={INITIAL_CARD_COUNT}
      windowSize={RENDER_WINDOW_SIZE}
      panGesture={panGesture}
      cellAnimations={{ opacity: 1 }}
      onDragStart={() => {
        "worklet";
        scheduleOnRN(setIsDragging, true);
      }}
      onDragEnd={() => {
        "worklet";
        scheduleOnRN(setIsDragging, false);
      }}
      onReorder={({ from, to }) => items[from] && void moveStock(items[from].code, to)}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={items.length > 0 ? <AppText variant="caption">{t("watchlist.hint")}</AppText> : null}
      refreshControl={<SyncRefreshControl enabled={!isDragging} />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
  header: { gap: 8, paddingBottom: 6 },
});
