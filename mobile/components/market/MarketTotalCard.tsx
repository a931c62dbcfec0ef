import { type Market, type MarketOverview, type MarketQuery, sumMarketTotals } from "@lotwise/core";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ColumnText, NumberText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Bars } from "@/components/charts/Bars";
import { DayChart } from "@/components/charts/DayChart";
import { CARD_PADDING, layout } from "@/constants/layout";
import { useAmountFormat } from "@/hooks/useAmountFormat";
import { useContentWidth } from "@/hooks/useLayout";
import { formatMonthDay } from "@/utils/formatDate";
import { getSignColor } from "@/utils/signColor";

const CHART_HEIGHT = 76;

interface MarketTotalCardProps {
  overview: MarketOverview;
  market: Market;
  filter: MarketQuery;
}

export function MarketTotalCard({
  overview: { dates, totals },
  market,
  filter: { group, period },
}: MarketTotalCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatMarketTotal } = useAmountFormat();
  const width = useContentWidth() - 2 * CARD_PADDING;
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const sumDates = (summedDates: readonly string[]): number | null =>
    sumMarketTotals(totals, market, group, summedDates);
  const periodAmount = period <= dates.length ? sumDates(dates.slice(-period)) : null;
  const bars = dates
    .map((date) => sumDates([date]))
    .map((amount) => ({ value: amount ?? 0, color: getSignColor(amount) }));
  const marketName = t(`markets.${market}`);

  return (
    <Card>
      <View style={layout.spreadRow}>
        <ColumnText variant="row">{`${marketName} · ${t(`periods.${period}`)}`}</ColumnText>
        <NumberText variant="section" color={getSignColor(periodAmount)}>
          {formatMarketTotal(periodAmount)}
        </NumberText>
      </View>
      <DayChart
        label={t("market.chartLabel", { market: marketName })}
        dates={dates}
        plotWidth={width}
        plotHeight={CHART_HEIGHT}
        selectedDate={selectedDate}
        onSelect={setSelectedDate}
      >
        <Bars bars={bars} width={width} top={0} height={CHART_HEIGHT} />
      </DayChart>
      {selectedDate !== null && (
        <NumberText
          aria-live="polite"
          variant="caption"
        >{`${formatMonthDay(selectedDate)}  ${formatMarketTotal(sumDates([selectedDate]))}`}</NumberText>
      )}
    </Card>
  );
}
