import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SCREEN_MARGIN } from "@/constants/layout";
import { Skeleton } from "./Skeleton";
import { LoadError, StateMessage } from "./StateMessage";
import { SyncRefreshControl } from "./SyncRefreshControl";

interface DataListProps<Item> extends Pick<FlashListProps<Item>, "renderItem" | "getItemType"> {
  /** Undefined until the first result arrives. */
  items: readonly Item[] | undefined;
  error: Error | null;
  /** The list scrolls to the top when this value's content changes. */
  filter: unknown;
  /** Scrolls away with the list. */
  header?: ReactElement;
  emptyState?: ReactElement;
}

/** A virtualized list with its skeleton, empty and error states, and pull-to-refresh. */
export function DataList<Item>({
  items,
  error,
  filter,
  header,
  emptyState,
  ...listProps
}: DataListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<Item>>(null);
  const filterKey = JSON.stringify(filter);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  function renderPlaceholder(): ReactElement {
    if (items)
      return (
        emptyState ?? <StateMessage icon="funnel-outline" title={t("states.empty")} hint={t("states.emptyHint")} />
      );
    return error ? <LoadError error={error} /> : <Skeleton />;
  }

  return (
    <FlashList
      ref={listRef}
      data={items ?? []}
      ListHeaderComponent={header}
      ListEmptyComponent={renderPlaceholder()}
      refreshControl={<SyncRefreshControl />}
      // By default FlashList follows the first visible row when a new sort moves it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
});
