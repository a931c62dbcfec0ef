import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { NumberText } from "@/components/AppText";
import { InlineButton } from "@/components/InlineButton";
import { PRICE_COLUMN_WIDTH } from "@/components/NumberColumn";
import { OptionList } from "@/components/OptionList";
import { Touchable } from "@/components/Touchable";
import { layout } from "@/constants/layout";
import { useSheet } from "@/contexts/sheet-context";
import { useColors } from "@/contexts/theme-context";
import { useColumnScale } from "@/hooks/useLayout";
import { getNextSort, WATCH_SORT_KEYS, type WatchSort, type WatchSortKey } from "@/utils/watchlistSort";
import { NetColumns, useNetsFitInline } from "./NetColumns";

const DIRECTION_SYMBOLS = { DESC: "↓", ASC: "↑" };

interface SortProps {
  sort: WatchSort;
  onChange: (sort: WatchSort) => void;
}

function SortableTitle({ sortKey, sort, onChange }: SortProps & { sortKey: WatchSortKey }): ReactElement {
  const { t } = useTranslation();
  const title = t(`watchlist.sortKeys.${sortKey}`);
  const isActive = sort.key === sortKey;
  return (
    <Touchable
      aria-label={t(isActive ? `watchlist.sorted.${sort.direction}` : "watchlist.sortBy", { title })}
      onPress={() => onChange(getNextSort(sort, sortKey))}
    >
      <NumberText variant="caption" color={isActive ? "primary" : undefined}>
        {isActive ? DIRECTION_SYMBOLS[sort.direction] + title : title}
      </NumberText>
    </Touchable>
  );
}

/** The first title names the order and the unit of the nets. Its sheet also has the keys that share a column. */
export function WatchlistColumnTitles(props: SortProps): ReactElement {
  const { sort, onChange } = props;
  const { t } = useTranslation();
  const { openSheet } = useSheet();
  const colors = useColors();
  const scale = useColumnScale();
  const netsFitInline = useNetsFitInline();
  const getLabel = (key: WatchSortKey): string =>
    t(`watchlist.sortKeys.${key}`) + (key === sort.key && key !== "custom" ? DIRECTION_SYMBOLS[sort.direction] : "");
  const sortOptions = (
    <OptionList
      values={WATCH_SORT_KEYS}
      selected={sort.key}
      getLabel={getLabel}
      onSelect={(key) => onChange(getNextSort(sort, key))}
    />
  );
  const netTitles = <NetColumns renderCell={(group) => <SortableTitle sortKey={group} {...props} />} />;
  return (
    <View style={[styles.titles, { borderColor: colors.border }]}>
      <View style={styles.line}>
        <InlineButton
          variant="caption"
          color="secondaryText"
          label={t("watchlist.orderAndUnit", { order: getLabel(sort.key) })}
          accessibilityHint={t("watchlist.sort")}
          onPress={() => openSheet(t("watchlist.sort"), sortOptions)}
          style={layout.fill}
        />
        <View style={{ minWidth: PRICE_COLUMN_WIDTH * scale }}>
          <SortableTitle sortKey="close" {...props} />
        </View>
        {netsFitInline && netTitles}
      </View>
      {!netsFitInline && netTitles}
    </View>
  );
}

const styles = StyleSheet.create({
  titles: { borderBottomWidth: 1 },
  line: { flexDirection: "row", alignItems: "center", gap: 6 },
});
