import type { DividendEvent, StockDetail } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/AppText";
import { Banner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { ExpandableList } from "@/components/ExpandableList";
import { MissingDataNotice } from "@/components/MissingDataNotice";
import { Section } from "@/components/Section";
import { StatisticGrid } from "@/components/StatisticGrid";
import type { StockDetailResult } from "@/services/stockDetails";
import { describeYieldBasis, getYieldTiming } from "@/utils/dividendText";
import { formatDate } from "@/utils/formatDate";
import { formatDecimal, formatPercent } from "@/utils/formatNumber";
import { isUpcoming, lacksReport } from "@/utils/stockStatusText";
import { DividendCard } from "./DividendCard";

/** A monthly payer's year. */
const COLLAPSED_EVENT_COUNT = 12;

function YieldCard({ detail: { stock, dividends, dataDate } }: { detail: StockDetail }): ReactElement | null {
  const { t } = useTranslation();
  if (!stock.yearlyYield) {
    const isWithheld = dividends.some(({ isInYearlyYield }) => isInYearlyYield);
    return isWithheld ? <Banner icon="alert-circle-outline" message={t("dividendHistory.yieldWithheld")} /> : null;
  }
  const { yieldPct, cashDividend, upcomingCashDividend, lastExDate, isAdjusted } = stock.yearlyYield;
  const formatCash = (cash: number): string => t("dividends.perShare", { amount: formatDecimal(cash, 0, 3) });
  return (
    <Card testID="yield-card">
      <StatisticGrid
        statistics={[
          { label: t("stock.yearlyYield"), value: formatPercent(yieldPct) },
          { label: t("dividendHistory.yearlyCash"), value: formatCash(cashDividend) },
          { label: t("dividendHistory.pastCash"), value: formatCash(cashDividend - upcomingCashDividend) },
          { label: t("dividendHistory.upcomingCash"), value: formatCash(upcomingCashDividend) },
        ]}
      />
      <AppText variant="caption">
        {t("dividendHistory.basis", { payments: describeYieldBasis(t, stock.yearlyYield) })}
      </AppText>
      {isAdjusted && <AppText variant="caption">{t("dividends.adjustedNote")}</AppText>}
      {getYieldTiming(stock.yearlyYield, dataDate) === "stale" && (
        <AppText variant="caption" color="warningText">
          {t("dividendHistory.lastExDate", { date: formatDate(lastExDate) })}
        </AppText>
      )}
    </Card>
  );
}

export function DividendsTab({ detail, error }: StockDetailResult): ReactElement {
  const { t } = useTranslation();
  const { dividends, dataDate } = detail;
  const upcomingEvents = dividends.filter((event) => isUpcoming(event, dataDate)).reverse();
  const pastEvents = dividends.filter((event) => !isUpcoming(event, dataDate));
  const renderEvent = (event: DividendEvent): ReactElement => (
    <DividendCard key={event.exDate} event={event} dataDate={dataDate} />
  );
  return (
    <>
      <MissingDataNotice kinds={["dividends"]} market={detail.stock.market} />
      <YieldCard detail={detail} />
      {dividends.length === 0 && !lacksReport(detail, "dividends") && (
        <AppText color="secondaryText">{t("dividendHistory.none")}</AppText>
      )}
      {upcomingEvents.length > 0 && (
        <Section title={t("dividendHistory.upcoming")}>{upcomingEvents.map(renderEvent)}</Section>
      )}
      {pastEvents.length > 0 && (
        <Section title={t("dividendHistory.past")} note={error ? t("dividendHistory.oneYearOnly") : undefined}>
          <ExpandableList items={pastEvents} collapsedCount={COLLAPSED_EVENT_COUNT} renderItem={renderEvent} />
          <AppText variant="caption">{t("dividendHistory.recoveryNote")}</AppText>
        </Section>
      )}
    </>
  );
}
