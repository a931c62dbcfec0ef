import { FlashList, type FlashListProps, type FlashListRef, type ListRenderItemInfo } from "@shopify/flash-list";
import { useScrollToTop } from "expo-router";
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { layout, SCREEN_MARGIN, TOUCH_TARGET } from "@/constants/layout";
import { useColors } from "@/contexts/theme-context";
import { InlineButton } from "./InlineButton";
import { Skeleton } from "./Skeleton";
import { LoadError, StateMessage } from "./StateMessage";
import { SyncRefreshControl } from "./SyncRefreshControl";

interface DataListProps<Item> extends Pick<FlashListProps<Item>, "getItemType" | "stickyHeaderIndices"> {
  /** Undefined until the first result arrives. */
  items: readonly Item[] | undefined;
  renderItem: (info: ListRenderItemInfo<Item>) => ReactNode;
  error: Error | null;
  /** The list scrolls to the top when this value's content changes. */
  filter: unknown;
  /** Dims `items`, which belong to the previous filter. */
  isPlaceholderData?: boolean;
  /** Scrolls away with the list. */
  header?: ReactElement;
  /** Follows `header`, and stays at the top once that has scrolled away. */
  columnTitles?: ReactElement;
  /** The choices made in `header`. Shown above `columnTitles` once that has scrolled away. */
  filterSummary?: string;
  emptyState?: ReactElement;
}

/** A virtualized list with its skeleton, empty and error states, and pull-to-refresh. */
export function DataList<Item>({
  items,
  renderItem,
  error,
  filter,
  isPlaceholderData,
  header,
  columnTitles,
  filterSummary,
  emptyState,
  ...listProps
}: DataListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const listRef = useRef<FlashListRef<Item>>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [isHeaderHidden, setIsHeaderHidden] = useState(false);
  // At this offset the pinned titles cover the list's own exactly.
  const pinOffset = Math.max(0, filterSummary === undefined ? headerHeight : headerHeight - TOUCH_TARGET);

  useScrollToTop(listRef);
  const filterKey = JSON.stringify(filter);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  function renderPlaceholder(): ReactElement {
    if (!items || isPlaceholderData) return error ? <LoadError error={error} /> : <Skeleton />;
    return emptyState ?? <StateMessage icon="funnel-outline" title={t("states.empty")} hint={t("states.emptyHint")} />;
  }

  return (
    <View style={layout.fill}>
      <FlashList
        ref={listRef}
        testID="data-list"
        data={items ?? []}
        renderItem={(info) => <View style={isPlaceholderData && styles.dimmed}>{renderItem(info)}</View>}
        ListHeaderComponent={
          <>
            <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>{header}</View>
            {columnTitles}
          </>
        }
        ListEmptyComponent={renderPlaceholder()}
        refreshControl={<SyncRefreshControl />}
        onScroll={({ nativeEvent }) => setIsHeaderHidden(nativeEvent.contentOffset.y > pinOffset)}
        // By default FlashList follows the first visible row when a new sort moves it.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        {...listProps}
      />
      {columnTitles && isHeaderHidden && (
        <View style={[layout.screenMargin, styles.pinned, { backgroundColor: colors.background }]}>
          {filterSummary !== undefined && (
            <InlineButton
              label={filterSummary}
              icon="chevron-up"
              color="primary"
              accessibilityHint={t("common.showFilters")}
              onPress={() => listRef.current?.scrollToOffset({ offset: 0, animated: true })}
            />
          )}
          {columnTitles}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
  pinned: { position: "absolute", top: 0, left: 0, right: 0 },
  dimmed: { opacity: 0.4 },
});
