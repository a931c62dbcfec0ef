import type { WatchRow } from "@lotwise/core";
import { impactAsync } from "expo-haptics";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import Sortable, { type SortableGridDragEndParams } from "react-native-sortables";
import { AppText } from "@/components/AppText";
import { SyncRefreshControl } from "@/components/SyncRefreshControl";
import { SCREEN_MARGIN } from "@/constants/layout";
import { useWatchlistActions } from "@/hooks/useWatchlist";
import type { WatchItem } from "@/services/watchlist";
import { SwipeableWatchCard } from "./SwipeableWatchCard";

const CARD_GAP = 10;

interface SortableWatchlistProps {
  items: WatchItem[];
  rows: readonly WatchRow[];
  isLoaded: boolean;
  header: ReactElement;
}

export function SortableWatchlist({ items, rows, isLoaded, header }: SortableWatchlistProps): ReactElement {
  const { t } = useTranslation();
  const { moveStock } = useWatchlistActions();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  // The grid keeps a dragged order by itself, so it is remounted when that order could not be stored.
  const [failedMoveCount, setFailedMoveCount] = useState(0);
  const rowsByCode = new Map(rows.map((row) => [row.code, row]));

  async function storeMove({ key, fromIndex, toIndex }: SortableGridDragEndParams<WatchItem>): Promise<void> {
    if (fromIndex !== toIndex && !(await moveStock(key, toIndex))) setFailedMoveCount((count) => count + 1);
  }

  return (
    <Animated.ScrollView ref={scrollRef} refreshControl={<SyncRefreshControl />} contentContainerStyle={styles.content}>
      {header}
      <Sortable.Grid
        key={failedMoveCount}
        data={items}
        keyExtractor={({ code }) => code}
        renderItem={({ item, index }) => (
          <SwipeableWatchCard index={index} item={item} row={rowsByCode.get(item.code)} isLoaded={isLoaded} />
        )}
        rowGap={CARD_GAP}
        scrollableRef={scrollRef}
        overDrag="vertical"
        activeItemScale={1.03}
        inactiveItemOpacity={1}
        enableActiveItemSnap={false}
        onDragStart={() => void impactAsync()}
        onDragEnd={(move) => void storeMove(move)}
      />
      {items.length > 0 && <AppText variant="caption">{t("watchlist.hint")}</AppText>}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: CARD_GAP, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
});
