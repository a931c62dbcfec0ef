import { FULL_HISTORY_DAY_COUNT, type List, listEventLines, listSummaryLines, type WatchRow } from "@lotwise/core";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText, ColumnText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { InlineButton } from "@/components/InlineButton";
import { MissingDataNotice } from "@/components/MissingDataNotice";
import { layout, TOUCH_TARGET } from "@/constants/layout";
import { useColors } from "@/contexts/theme-context";
import { useMissingReports } from "@/hooks/useMissingReports";
import { useNewScreenMatches } from "@/hooks/useNewScreenMatches";
import { useShownPublication } from "@/hooks/useSync";
import { ScreenLine, StockLine, UpcomingEventLine } from "./SummaryLines";

const COLLAPSED_LINE_COUNTS = { stocks: 5, events: 3, screens: 2 };
const UNLIMITED_LINE_COUNTS = { stocks: Infinity, events: Infinity, screens: Infinity };

/** The optional reports behind the score, the margin balance, the ex-dates and the restrictions. */
const SOURCE_REPORTS = {
  kinds: ["margins", "shortSales", "priceEvents", "dividends", "dispositions", "attentions"],
  dayCount: 5,
} as const;

export function DailySummary({ summary: { dataDate, rows } }: { summary: List<WatchRow> }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [isExpanded, setIsExpanded] = useState(false);
  const missingReports = useMissingReports(SOURCE_REPORTS);
  const { historyDayCount } = useShownPublication();
  const isIncomplete = missingReports.length > 0 || (historyDayCount ?? 0) < FULL_HISTORY_DAY_COUNT;
  const { entries: screenEntries, isUnknown: areScreenEntriesUnknown } = useNewScreenMatches();
  const stockLines = listSummaryLines(rows);
  const eventLines = listEventLines(rows);
  const sequence = { title: t("summary.title"), codes: stockLines.map(({ row }) => row.code) };

  const lineCounts = isExpanded ? UNLIMITED_LINE_COUNTS : COLLAPSED_LINE_COUNTS;
  const hiddenLineCount =
    stockLines.slice(lineCounts.stocks).length +
    eventLines.slice(lineCounts.events).length +
    screenEntries.slice(lineCounts.screens).length;
  const expandLabel = hiddenLineCount > 0 ? t("summary.more", { total: hiddenLineCount }) : t("summary.details");

  return (
    <View style={styles.summary}>
      <MissingDataNotice {...SOURCE_REPORTS} effect={t("summary.missingEffect")} />
      <Card isHero testID="daily-summary" style={styles.card}>
        <View style={[layout.spreadRow, styles.header]}>
          <ColumnText role="heading" variant="section" color="heroText">
            {t("summary.title")}
          </ColumnText>
          {(isExpanded || hiddenLineCount > 0 || stockLines.length > 0) && (
            <InlineButton
              aria-expanded={isExpanded}
              variant="caption"
              color="heroSecondaryText"
              icon={isExpanded ? "chevron-up" : "chevron-down"}
              label={isExpanded ? t("common.showLess") : expandLabel}
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )}
        </View>
        {stockLines.length === 0 && (
          <AppText color="heroSecondaryText" style={styles.message}>
            {t(isIncomplete ? "summary.incompleteDay" : "summary.quietDay")}
          </AppText>
        )}
        {stockLines.slice(0, lineCounts.stocks).map((line) => (
          <StockLine key={line.row.code} line={line} dataDate={dataDate} isExpanded={isExpanded} sequence={sequence} />
        ))}
        {eventLines.length + screenEntries.length > 0 && (
          <View style={[styles.divider, { backgroundColor: colors.heroBorder }]} />
        )}
        {eventLines.slice(0, lineCounts.events).map((line, index) => (
          <UpcomingEventLine key={index} {...line} dataDate={dataDate} />
        ))}
        {screenEntries.slice(0, lineCounts.screens).map((entry) => (
          <ScreenLine key={entry.screen.id} {...entry} />
        ))}
        {areScreenEntriesUnknown && (
          <AppText variant="caption" color="heroSecondaryText" style={styles.message}>
            {t("summary.unknownMatches")}
          </AppText>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 8 },
  // The lines' touch targets already space them.
  card: { gap: 0, paddingVertical: 4 },
  header: { minHeight: TOUCH_TARGET },
  message: { paddingBottom: 10 },
  divider: { height: 1, marginVertical: 4 },
});
