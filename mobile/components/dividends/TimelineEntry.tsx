import { type ScheduleRow, toTaipeiInstant } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ColumnText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { openStockDetail } from "@/services/stockNavigation";
import { Touchable } from "@/components/Touchable";
import { layout } from "@/constants/layout";
import { useColors } from "@/contexts/theme-context";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { formatMonthDay, formatWithWeekday } from "@/utils/formatDate";
import { DividendAmounts } from "./DividendAmounts";

/** The end of after-hours trading. */
const LAST_ORDER_TIME = "14:30";

function DateHeading({ event: { exDate, lastBuyDate } }: { event: ScheduleRow }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const now = useCurrentTime();
  const hasPassed = lastBuyDate !== null && now >= toTaipeiInstant(lastBuyDate, LAST_ORDER_TIME);
  return (
    <View style={[layout.spreadRow, styles.heading]}>
      <View style={[styles.dot, { backgroundColor: colors.primary }]} />
      <ColumnText role="heading" variant="row">
        {formatWithWeekday(t, exDate)}
      </ColumnText>
      {lastBuyDate !== null && (
        <ColumnText variant="caption" color={hasPassed ? "secondaryText" : "primary"}>
          {t(hasPassed ? "dividends.lastBuyDatePassed" : "dividends.lastBuyDate", {
            date: formatMonthDay(lastBuyDate),
          })}
        </ColumnText>
      )}
    </View>
  );
}

export function TimelineEntry({ event, isFirstOfDate }: { event: ScheduleRow; isFirstOfDate: boolean }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { code, name, paymentDate } = event;
  const subtitle =
    paymentDate === null ? code : `${code} · ${t("dividends.paymentDate", { date: formatMonthDay(paymentDate) })}`;
  return (
    <View style={[styles.entry, { borderColor: colors.border }]}>
      {isFirstOfDate && <DateHeading event={event} />}
      <Touchable testID={`stock-row-${code}`} onPress={() => openStockDetail(code)}>
        <Card style={[layout.row, styles.card]}>
          <View style={layout.fill}>
            <ColumnText variant="row">{name}</ColumnText>
            <ColumnText variant="caption">{subtitle}</ColumnText>
          </View>
          <DividendAmounts event={event} />
        </Card>
      </Touchable>
    </View>
  );
}

const INDENT = 16;
const DOT_SIZE = 10;

const styles = StyleSheet.create({
  entry: { marginLeft: DOT_SIZE / 2, paddingLeft: INDENT, paddingBottom: 8, borderLeftWidth: 2 },
  heading: { flexWrap: "wrap", paddingVertical: 8 },
  dot: {
    position: "absolute",
    top: 14,
    left: -INDENT - DOT_SIZE / 2 - 1,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
  },
  card: { paddingVertical: 11 },
});
