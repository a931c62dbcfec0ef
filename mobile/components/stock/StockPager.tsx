import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ColumnText, NumberText } from "@/components/AppText";
import { IconButton } from "@/components/IconButton";
import { layout } from "@/constants/layout";
import { usePrefetchedStockDetails } from "@/hooks/useStockDetail";
import type { SequencePosition } from "@/hooks/useStockSequence";
import { switchStock } from "@/services/stockNavigation";

/** Loads the previous and next stock in advance. */
export function NeighborPrefetcher({ codes, index }: SequencePosition): null {
  usePrefetchedStockDetails([codes[index + 1], codes[index - 1]].filter((code) => code !== undefined));
  return null;
}

/** Previous and next through the list that the stock was opened from. */
export function StockPager({ title, codes, index, isOutdated }: SequencePosition): ReactElement {
  const { t } = useTranslation();
  const [previousCode, nextCode] = [codes[index - 1], codes[index + 1]];
  return (
    <View style={[layout.row, styles.pager]}>
      <IconButton
        isFilled
        icon="chevron-back"
        label={t("stock.previous")}
        isDisabled={!previousCode}
        onPress={() => previousCode && switchStock(previousCode)}
      />
      <View accessible aria-live="polite" style={styles.position}>
        <NumberText variant="row">{`${index + 1} / ${codes.length}`}</NumberText>
        <ColumnText variant="caption" numberOfLines={1}>
          {isOutdated ? t("stock.outdatedList", { title }) : title}
        </ColumnText>
      </View>
      <IconButton
        isFilled
        icon="chevron-forward"
        label={t("stock.next")}
        isDisabled={!nextCode}
        onPress={() => nextCode && switchStock(nextCode)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, gap: 2, marginRight: 6 },
  position: { flex: 1, alignItems: "center" },
});
