import { getTradedNetShares, type Institution, type WatchRow } from "@lotwise/core";
import { impactAsync } from "expo-haptics";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { useReorderableDrag } from "react-native-reorderable-list";
import { ColumnText, NumberText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { PriceColumn } from "@/components/NumberColumn";
import { StockListRow } from "@/components/StockListRow";
import { useColors } from "@/contexts/theme-context";
import { useShowToast } from "@/contexts/toast-context";
import { useWatchlistActions } from "@/hooks/useWatchlist";
import type { StockSequence } from "@/services/stockNavigation";
import type { WatchGroup, WatchItem } from "@/services/watchlist";
import { formatDecimal, formatSignedLots, MISSING_VALUE } from "@/utils/formatNumber";
import { FLAG_SYMBOLS } from "@/utils/markerText";
import { getSignColor } from "@/utils/signColor";
import { describeListing } from "@/utils/stockText";
import { NetColumns, useNetsFitInline } from "./NetColumns";

export const DRAG_DELAY_MS = 350;
const DELETE_THRESHOLD = 110;

function NetCell({ row, group }: { row: WatchRow | undefined; group: Institution }): ReactElement {
  const { t } = useTranslation();
  const netShares = row ? getTradedNetShares(row, group) : null;
  const lots = formatSignedLots(netShares);
  return (
    <NumberText
      aria-label={`${t(`groups.${group}`)} ${t("units.lots", { value: lots })}`}
      variant="caption"
      color={getSignColor(netShares)}
    >
      {lots}
    </NumberText>
  );
}

interface WatchlistRowProps {
  item: WatchItem;
  index: number;
  row: WatchRow | undefined;
  /** Undefined while this stock's figures load. Afterwards, a stock without a `row` is one that is not listed. */
  dataDate: string | undefined;
  group: WatchGroup | undefined;
  sequence: StockSequence;
  /** False while the list is sorted by a column. */
  isMovable: boolean;
}

/** Screen readers get the swipe and the drag as accessibility actions. */
export function WatchlistRow({
  item,
  index,
  row,
  dataDate,
  group,
  sequence,
  isMovable,
}: WatchlistRowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const showToast = useShowToast();
  const dragRow = useReorderableDrag();
  const { removeStock, moveStock } = useWatchlistActions(group);
  const netsFitInline = useNetsFitInline();
  const { code } = item;

  function startDrag(): void {
    void impactAsync();
    if (isMovable) dragRow();
    else showToast({ message: t("watchlist.notMovable") });
  }

  function getSubtitle(): string {
    if (row?.isQuoted) return t("watchlist.codeAndScore", { code, score: formatDecimal(row.score) });
    return dataDate === undefined ? code : describeListing(t, row ?? item);
  }

  const removeLabel = t(group ? "watchGroups.removeMember" : "common.delete");
  const moveActions = [
    { name: "moveUp", label: t("watchlist.moveUp"), run: () => void moveStock(code, index - 1) },
    { name: "moveDown", label: t("watchlist.moveDown"), run: () => void moveStock(code, index + 1) },
  ];
  const actions = [
    { name: "delete", label: removeLabel, run: () => void removeStock(code) },
    ...(isMovable ? moveActions : []),
  ];
  const nets = <NetColumns renderCell={(institution) => <NetCell row={row} group={institution} />} />;
  const renderDeleteAction = (): ReactElement => (
    <View aria-hidden style={[styles.deleteAction, { backgroundColor: colors.danger }]}>
      <Icon name={group ? "remove-circle-outline" : "trash-outline"} color="background" />
      <ColumnText variant="label" color="background">
        {removeLabel}
      </ColumnText>
    </View>
  );

  return (
    <Swipeable
      rightThreshold={DELETE_THRESHOLD}
      overshootRight={false}
      renderRightActions={renderDeleteAction}
      onSwipeableWillOpen={() => void removeStock(code)}
      childrenContainerStyle={{ backgroundColor: colors.background }}
    >
      <StockListRow
        stock={row ?? item}
        sequence={sequence}
        subtitle={getSubtitle()}
        nameAdornment={row?.flags.map((flag) => (
          <ColumnText key={flag} aria-label={t(`flags.${flag}`)} variant="label">
            {FLAG_SYMBOLS[flag]}
          </ColumnText>
        ))}
        accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) => actions.find(({ name }) => name === nativeEvent.actionName)?.run()}
        onLongPress={startDrag}
        delayLongPress={DRAG_DELAY_MS}
        footer={!netsFitInline && nets}
      >
        {row && dataDate !== undefined ? (
          <PriceColumn stock={row} dataDate={dataDate} />
        ) : (
          <NumberText variant="caption">{MISSING_VALUE}</NumberText>
        )}
        {netsFitInline && nets}
      </StockListRow>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  deleteAction: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: 4,
    padding: 16,
  },
});
