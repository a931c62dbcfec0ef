import { listSummaryItems, type WatchRow } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText, ColumnText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { ExpandableList } from "@/components/ExpandableList";
import { ReasonLine } from "@/components/ReasonList";
import { openStockDetail } from "@/services/stockNavigation";
import { Touchable } from "@/components/Touchable";
import { layout } from "@/constants/layout";

const COLLAPSED_LINE_COUNT = 3;

export function DailySummaryCard({ rows }: { rows: readonly WatchRow[] }): ReactElement {
  const { t } = useTranslation();
  const items = listSummaryItems(rows);
  return (
    <Card isHero testID="daily-summary" style={items.length > 0 && styles.withLines}>
      <View style={layout.spreadRow}>
        <ColumnText role="heading" variant="section" color="heroText">
          {t("watchlist.summary")}
        </ColumnText>
        {items.length > 0 && (
          <ColumnText variant="caption" color="heroSecondaryText">
            {t("watchlist.flaggedCount", { total: items.length })}
          </ColumnText>
        )}
      </View>
      {items.length === 0 && <AppText color="heroSecondaryText">{t("watchlist.quietDay")}</AppText>}
      <ExpandableList
        items={items}
        collapsedCount={COLLAPSED_LINE_COUNT}
        toggleColor="heroText"
        renderItem={({ row, reason }) => (
          <Touchable key={row.code} onPress={() => openStockDetail(row.code)}>
            <ReasonLine reason={reason} stockName={row.name} />
          </Touchable>
        )}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The lines' touch targets already space them.
  withLines: { gap: 4, paddingBottom: 8 },
});
