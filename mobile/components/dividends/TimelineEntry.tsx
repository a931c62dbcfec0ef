import { type ScheduleRow, toTaipeiInstant } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ColumnText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { StockListRow } from "@/components/StockListRow";
import { WatchedMark } from "@/components/WatchedMark";
import { layout } from "@/constants/layout";
import { useColors } from "@/contexts/theme-context";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import type { StockSequence } from "@/services/stockNavigation";
import { describeRecovery } from "@/utils/dividendText";
import type { TimelineHeading } from "@/utils/dividendTimeline";
import { joinLabels } from "@/utils/filterText";
import { formatMonthDay, formatWithWeekday } from "@/utils/formatDate";
import { DividendAmounts } from "./DividendAmounts";

/** The end of after-hours trading. */
const LAST_ORDER_TIME = "14:30";

function LastBuyDate({ date }: { date: string }): ReactElement {
  const { t } = useTranslation();
  const hasPassed = useCurrentTime() >= toTaipeiInstant(date, LAST_ORDER_TIME);
  return (
    <ColumnText variant="caption" color={hasPassed ? "secondaryText" : "primary"}>
      {t(hasPassed ? "dividends.lastBuyDatePassed" : "dividends.lastBuyDate", { date: formatMonthDay(date) })}
    </ColumnText>
  );
}

/** The list draws a pinned copy outside its own margins, over the rows. Screen readers skip that copy. */
export function TimelineDate({ heading, isPinned }: { heading: TimelineHeading; isPinned: boolean }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View
      aria-hidden={isPinned}
      testID={isPinned ? "pinned-date" : undefined}
      style={[isPinned && layout.screenMargin, { backgroundColor: colors.background }]}
    >
      <View style={[layout.spreadRow, styles.entry, styles.heading, { borderColor: colors.border }]}>
        <View style={layout.row}>
          <View style={[styles.dot, { backgroundColor: colors.primary }]} />
          <ColumnText role="heading" variant="row" color="primary">
            {formatWithWeekday(t, heading.exDate)}
          </ColumnText>
          <ColumnText variant="caption">{t("common.stockCount", { count: heading.eventCount })}</ColumnText>
        </View>
        {heading.lastBuyDate !== null && <LastBuyDate date={heading.lastBuyDate} />}
      </View>
    </View>
  );
}

function RecoveryBadge({ event }: { event: ScheduleRow }): ReactElement | null {
  const { t } = useTranslation();
  const label = describeRecovery(t, event);
  return label === null ? null : <Badge label={label} variant={event.recovery?.isRecovered ? "tinted" : "neutral"} />;
}

export function TimelineEntry({ event, sequence }: { event: ScheduleRow; sequence: StockSequence }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { code, paymentDate } = event;
  return (
    <View style={[styles.entry, { borderColor: colors.border }]}>
      <StockListRow
        stock={event}
        sequence={sequence}
        nameAdornment={
          <>
            <WatchedMark code={code} />
            <RecoveryBadge event={event} />
          </>
        }
        subtitle={joinLabels([code, paymentDate && t("dividends.paymentDate", { date: formatMonthDay(paymentDate) })])}
      >
        <DividendAmounts event={event} />
      </StockListRow>
    </View>
  );
}

const INDENT = 14;
const DOT_SIZE = 10;

const styles = StyleSheet.create({
  entry: { marginLeft: DOT_SIZE / 2, paddingLeft: INDENT, borderLeftWidth: 2 },
  heading: { flexWrap: "wrap", paddingTop: 12, paddingBottom: 8, borderBottomWidth: 1 },
  dot: {
    position: "absolute",
    left: -INDENT - DOT_SIZE / 2 - 1,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
  },
});
