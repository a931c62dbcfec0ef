import { type Market, type MarketOverview, type MarketQuery, MARKETS, sumMarketTotals } from "@lotwise/core";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText, ColumnText, NumberText } from "@/components/AppText";
import { Card, CardHeader } from "@/components/Card";
import { Bars } from "@/components/charts/Bars";
import { MissingDataNotice } from "@/components/MissingDataNotice";
import { Touchable } from "@/components/Touchable";
import { layout } from "@/constants/layout";
import { useColors } from "@/contexts/theme-context";
import { useAmountFormat } from "@/hooks/useAmountFormat";
import { useMissingReports } from "@/hooks/useMissingReports";
import { getSignColor } from "@/utils/signColor";
import { MarketChart } from "./MarketChart";

/** Each market's official total of the period. The underlined one is charted by day. */
export function NetAmountCard({ overview, query }: { overview: MarketOverview; query: MarketQuery }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatMarketTotal } = useAmountFormat();
  const [chartedMarket, setChartedMarket] = useState<Market>("LISTED");
  const { dates, totals, markets } = overview;
  const amounts = dates.map((date) => sumMarketTotals(totals, chartedMarket, query.group, [date]));
  const bars = amounts.map((value) => ({ value, color: getSignColor(value) }));
  const inputs = { kinds: ["marketTotals"], dayCount: Math.max(query.period, dates.length), date: query.date } as const;
  const hasMissingReport = useMissingReports(inputs).length > 0;
  const isTotalUnknown = MARKETS.some((market) => markets[market].netAmounts.ALL === null);

  function renderTotal(market: Market): ReactElement {
    const amount = markets[market].netAmounts[query.group];
    const isCharted = market === chartedMarket;
    return (
      <Touchable key={market} role="radio" aria-checked={isCharted} onPress={() => setChartedMarket(market)}>
        <View style={[layout.row, styles.total, { borderColor: isCharted ? colors.primary : colors.surface }]}>
          <ColumnText variant="caption">{t(`markets.${market}`)}</ColumnText>
          <NumberText variant="row" color={getSignColor(amount)}>
            {formatMarketTotal(amount)}
          </NumberText>
        </View>
      </Touchable>
    );
  }

  return (
    <Card style={styles.card}>
      <CardHeader title={t("market.totals")}>{MARKETS.map(renderTotal)}</CardHeader>
      {amounts.some((amount) => amount !== null) && (
        <MarketChart
          label={t("market.totalsChart", { market: t(`markets.${chartedMarket}`) })}
          dates={dates}
          valueTexts={amounts.map(formatMarketTotal)}
          renderPlot={(size) => <Bars bars={bars} {...size} />}
        />
      )}
      <MissingDataNotice {...inputs} />
      {isTotalUnknown && !hasMissingReport && (
        <AppText variant="caption" color="warningText">
          {t("market.periodNotStored")}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingTop: 4, paddingBottom: 10 },
  total: { gap: 4, marginLeft: 2, paddingVertical: 2, borderBottomWidth: 2 },
});
