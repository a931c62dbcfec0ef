import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import Sortable from "react-native-sortables";
import { Icon } from "@/components/Icon";
import { openStockDetail } from "@/components/StockListRow";
import { RADIUS } from "@/constants/layout";
import { useColors } from "@/contexts/theme-context";
import { useWatchlistActions } from "@/hooks/useWatchlist";
import { WatchCard, type WatchCardProps } from "./WatchCard";

const DELETE_THRESHOLD = 110;

/** Screen readers get the swipe and the drag as accessibility actions. */
export function SwipeableWatchCard({ index, ...cardProps }: WatchCardProps & { index: number }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const { removeStock, moveStock } = useWatchlistActions();
  const { code } = cardProps.item;

  async function deleteStock(): Promise<void> {
    if (!(await removeStock(code))) swipeableRef.current?.close();
  }

  const actions = [
    { name: "activate", run: () => openStockDetail(code) },
    { name: "delete", label: t("common.delete"), run: () => void removeStock(code) },
    { name: "moveUp", label: t("watchlist.moveUp"), run: () => void moveStock(code, index - 1) },
    { name: "moveDown", label: t("watchlist.moveDown"), run: () => void moveStock(code, index + 1) },
  ];
  const renderDeleteAction = (): ReactElement => (
    <View style={[styles.deleteAction, { backgroundColor: colors.danger }]}>
      <Icon name="trash-outline" size={24} color="background" />
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={DELETE_THRESHOLD}
      overshootRight={false}
      renderRightActions={renderDeleteAction}
      onSwipeableWillOpen={() => void deleteStock()}
    >
      <Sortable.Touchable
        testID={`stock-row-${code}`}
        accessible
        role="button"
        accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) => actions.find(({ name }) => name === nativeEvent.actionName)?.run()}
        onTap={() => openStockDetail(code)}
      >
        <WatchCard {...cardProps} />
      </Sortable.Touchable>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  deleteAction: {
    flex: 1,
    alignItems: "flex-end",
    justifyContent: "center",
    paddingRight: 28,
    borderRadius: RADIUS.card,
  },
});
