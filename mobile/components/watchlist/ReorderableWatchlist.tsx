import { useScrollToTop } from "expo-router";
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { type FlatList, type ListRenderItemInfo, StyleSheet, View } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import { useAnimatedScrollHandler } from "react-native-reanimated";
import ReorderableList, { type ReorderableListReorderEvent } from "react-native-reorderable-list";
import { scheduleOnRN } from "react-native-worklets";
import { AppText } from "@/components/AppText";
import { SyncRefreshControl } from "@/components/SyncRefreshControl";
import { layout, SCREEN_MARGIN } from "@/constants/layout";
import { useColors } from "@/contexts/theme-context";
import type { WatchItem } from "@/services/watchlist";
import { DRAG_DELAY_MS } from "./WatchlistRow";

/** Just after a row's long press, so that the pan does not take scrolls, swipes or pull-to-refresh. */
const PAN_ACTIVATION_DELAY_MS = DRAG_DELAY_MS + 60;
const DROP_ANIMATION_MS = 200;
const REORDER_EVENT_TIMEOUT_MS = DROP_ANIMATION_MS + 150;
const INITIAL_ROW_COUNT = 5;
/** In screen heights. */
const RENDER_WINDOW_SIZE = 5;

interface ReorderableWatchlistProps {
  items: WatchItem[];
  /** Scrolls away with the list. */
  header: ReactElement;
  /** Follows `header`, and stays at the top once that has scrolled away. */
  columnTitles: ReactElement;
  renderItem: (info: ListRenderItemInfo<WatchItem>) => ReactElement;
  onMove: (code: string, toIndex: number) => void;
}

export function ReorderableWatchlist({
  items,
  header,
  columnTitles,
  renderItem,
  onMove,
}: ReorderableWatchlistProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const listRef = useRef<FlatList<WatchItem>>(null);
  const [panGesture] = useState(() => Gesture.Pan().activateAfterLongPress(PAN_ACTIVATION_DELAY_MS));
  // On Android, dragging a row downward would also pull the refresh indicator.
  const [isDragging, setIsDragging] = useState(false);
  const [pendingDrop, setPendingDrop] = useState<{ code: string; toIndex: number } | null>(null);
  const [remountCount, setRemountCount] = useState(0);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [isHeaderHidden, setIsHeaderHidden] = useState(false);
  const scrollHandler = useAnimatedScrollHandler(({ contentOffset }) => {
    scheduleOnRN(setIsHeaderHidden, contentOffset.y > headerHeight);
  });
  useScrollToTop(listRef);

  function endDrag({ from, to }: ReorderableListReorderEvent): void {
    setIsDragging(false);
    if (from !== to && items[from]) setPendingDrop({ code: items[from].code, toIndex: to });
  }

  function storeDrop({ from, to }: ReorderableListReorderEvent): void {
    setPendingDrop(null);
    if (items[from]) onMove(items[from].code, to);
  }

  // react-native-reorderable-list skips `onReorder` for a row that is released exactly on another slot. Its cells then
  // keep their drag translation until they are mounted again.
  const storeSkippedDrop = useEffectEvent((code: string, toIndex: number) => {
    onMove(code, toIndex);
    setRemountCount(remountCount + 1);
  });
  useEffect(() => {
    if (!pendingDrop) return;
    const timer = setTimeout(() => storeSkippedDrop(pendingDrop.code, pendingDrop.toIndex), REORDER_EVENT_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [pendingDrop]);

  return (
    <View style={layout.fill}>
      <ReorderableList
        ref={listRef}
        testID="watchlist"
        data={items}
        keyExtractor={({ code }) => `${code}:${remountCount}`}
        renderItem={renderItem}
        initialNumToRender={INITIAL_ROW_COUNT}
        maxToRenderPerBatch={INITIAL_ROW_COUNT}
        windowSize={RENDER_WINDOW_SIZE}
        panGesture={panGesture}
        animationDuration={DROP_ANIMATION_MS}
        cellAnimations={{ opacity: 1 }}
        onDragStart={() => {
          "worklet";
          scheduleOnRN(setIsDragging, true);
        }}
        onDragEnd={(drop) => {
          "worklet";
          scheduleOnRN(endDrag, drop);
        }}
        onReorder={storeDrop}
        onScroll={scrollHandler}
        ListHeaderComponent={
          <>
            <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>{header}</View>
            {columnTitles}
          </>
        }
        ListFooterComponent={<AppText variant="caption">{t("watchlist.hint")}</AppText>}
        ListFooterComponentStyle={styles.footer}
        refreshControl={<SyncRefreshControl enabled={!isDragging} />}
        contentContainerStyle={layout.screenMargin}
      />
      {isHeaderHidden && (
        <View style={[layout.screenMargin, styles.pinned, { backgroundColor: colors.background }]}>{columnTitles}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: 12, paddingBottom: SCREEN_MARGIN },
  pinned: { position: "absolute", top: 0, left: 0, right: 0 },
});
