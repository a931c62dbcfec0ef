import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { ColumnText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { SegmentedControl } from "@/components/SegmentedControl";
import { layout, SCREEN_MARGIN } from "@/constants/layout";
import { useSheet } from "@/contexts/sheet-context";
import { useCsvExport } from "@/hooks/useCsvExport";
import { useWatchGroups } from "@/hooks/useWatchlist";
import type { WatchItem } from "@/services/watchlist";
import { openAddSearch } from "@/services/watchlistNavigation";
import { WatchlistMenu, type WatchlistMenuProps } from "./WatchlistMenu";

/** No group has this id. */
const ALL_STOCKS_ID = "";

export function WatchlistToolbar({
  items,
  group,
  onSelectGroup,
}: WatchlistMenuProps & { items: WatchItem[] }): ReactElement {
  const { t } = useTranslation();
  const { openSheet } = useSheet();
  const exportCsv = useCsvExport("watchlist");
  const groups = useWatchGroups();
  const groupIds = [ALL_STOCKS_ID, ...groups.map(({ id }) => id)];
  const selectedId = group?.id ?? ALL_STOCKS_ID;
  const scrollerRef = useRef<ScrollView>(null);

  /** A new or remembered group can be past the visible pills. Its offset is estimated from their average width. */
  function scrollToSelectedGroup(contentWidth: number): void {
    const precedingCount = Math.max(groupIds.indexOf(selectedId) - 1, 0);
    scrollerRef.current?.scrollTo({ x: (contentWidth * precedingCount) / groupIds.length, animated: false });
  }

  return (
    <View style={styles.toolbar}>
      {groups.length === 0 ? (
        <ColumnText variant="section" style={layout.fill}>
          {t("common.stockCount", { count: items.length })}
        </ColumnText>
      ) : (
        <ScrollView
          ref={scrollerRef}
          horizontal
          onContentSizeChange={scrollToSelectedGroup}
          showsHorizontalScrollIndicator={false}
          style={styles.groups}
        >
          <SegmentedControl
            variant="pills"
            values={groupIds}
            selected={selectedId}
            getLabel={(groupId) => groups.find(({ id }) => id === groupId)?.name ?? t("common.all")}
            onSelect={onSelectGroup}
          />
        </ScrollView>
      )}
      <Button isCompact variant="tinted" icon="add" label={t("watchlist.add")} onPress={() => openAddSearch(group)} />
      <IconButton
        icon="share-outline"
        label={t("csv.export")}
        isDisabled={items.length === 0}
        onPress={() => exportCsv(items)}
      />
      <IconButton
        icon="ellipsis-horizontal"
        label={t("watchlist.more")}
        onPress={() =>
          openSheet(group?.name ?? t("tabs.watchlist"), <WatchlistMenu group={group} onSelectGroup={onSelectGroup} />)
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Aligns the last icon, not its touch target, with the screen margin.
  toolbar: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 10,
    paddingBottom: 6,
  },
  groups: { flex: 1, marginRight: 8 },
});
