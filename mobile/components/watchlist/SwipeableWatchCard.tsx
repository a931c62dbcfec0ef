import { impactAsync } from "expo-haptics";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { useReorderableDrag } from "react-native-reorderable-list";
import { Icon } from "@/components/Icon";
import { openStockDetail } from "@/services/stockNavigation";
import { Touchable } from "@/components/Touchable";
import { RADIUS } from "@/constants/layout";
import { useColors } from "@/contexts/theme-context";
import { useWatchlistActions } from "@/hooks/useWatchlist";
import { WatchCard, type WatchCardProps } from "./WatchCard";

export const DRAG_DELAY_MS = 350;
const DELETE_THRESHOLD = 110;

/** Screen readers get the swipe and the drag as accessibility actions. */
export function SwipeableWatchCard({ index, ...cardProps }: WatchCardProps & { index: number }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const dragCard = useReorderableDrag();
  const { removeStock, moveStock } = useWatchlistActions();
  const { code } = cardProps.item;

  function startDrag(): void {
    void impactAsync();
    dragCard();
  }

  const actions = [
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
      rightThreshold={DELETE_THRESHOLD}
      overshootRight={false}
      renderRightActions={renderDeleteAction}
      onSwipeableWillOpen={() => void removeStock(code)}
      containerStyle={styles.container}
    >
      <Touchable
        testID={`stock-row-${code}`}
        accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) => actions.find(({ name }) => name === nativeEvent.actionName)?.run()}
        onPress={() => openStockDetail(code)}
        onLongPress={startDrag}
        delayLongPress={DRAG_DELAY_MS}
      >
        <WatchCard {...cardProps} />
      </Touchable>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: 10 },
  deleteAction: {
    flex: 1,
    alignItems: "flex-end",
    justifyContent: "center",
    paddingRight: 28,
    borderRadius: RADIUS.card,
  },
});
