import type { StockDetail } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { layout } from "@/constants/layout";
import { FLAG_SYMBOLS } from "@/utils/markerText";
import { describeNextExDate, listReasonLines } from "@/utils/stockStatusText";

/** Why the stock has its markers, and its next ex-date. */
export function Highlights({ detail }: { detail: StockDetail }): ReactElement | null {
  const { t } = useTranslation();
  const lines = listReasonLines(t, detail.stock.reasons);
  const nextExDate = describeNextExDate(t, detail);
  if (lines.length === 0 && nextExDate === null) return null;
  return (
    <Card testID="highlights">
      {lines.map(({ flag, text }) => (
        <View key={text} accessible style={layout.row}>
          <AppText aria-label={t(`flags.${flag}`)} style={styles.symbol}>
            {FLAG_SYMBOLS[flag]}
          </AppText>
          <AppText style={layout.fill}>{text}</AppText>
        </View>
      ))}
      {nextExDate !== null && (
        <View style={layout.row}>
          <Icon name="calendar-outline" color="primary" />
          <AppText style={layout.fill}>{nextExDate}</AppText>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  symbol: { minWidth: 20, textAlign: "center" },
});
