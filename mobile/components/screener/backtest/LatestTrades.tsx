import type { BacktestTrade } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ExpandableList } from "@/components/ExpandableList";
import { ColumnTitle, NumberColumn } from "@/components/NumberColumn";
import { Section } from "@/components/Section";
import { StockListHeader, StockListRow } from "@/components/StockListRow";
import { formatPoints, formatTradeDates } from "@/utils/backtestText";
import { formatSignedPercent } from "@/utils/formatNumber";
import { getSignColor } from "@/utils/signColor";

const COLLAPSED_TRADE_COUNT = 5;
const COLUMN_WIDTH = 78;

export function LatestTrades({
  trades,
  dataDate,
}: {
  trades: readonly BacktestTrade[];
  dataDate: string;
}): ReactElement {
  const { t } = useTranslation();
  const title = t("backtest.latestTrades");
  const sequence = { title, codes: trades.map(({ code }) => code) };

  const renderTrade = (trade: BacktestTrade): ReactElement => (
    <StockListRow
      key={`${trade.code}-${trade.entryDate}`}
      stock={trade}
      sequence={sequence}
      subtitle={`${trade.code} · ${formatTradeDates(t, trade, dataDate)}`}
    >
      <NumberColumn width={COLUMN_WIDTH} isEmphasized={false} value={formatPoints(trade.excessReturnPct)} />
      <NumberColumn
        width={COLUMN_WIDTH}
        value={formatSignedPercent(trade.netReturnPct)}
        color={getSignColor(trade.netReturnPct)}
      />
    </StockListRow>
  );

  return (
    <Section title={title}>
      <View>
        <StockListHeader>
          <ColumnTitle width={COLUMN_WIDTH} title={t("backtest.tradeExcess")} />
          <ColumnTitle width={COLUMN_WIDTH} title={t("backtest.tradeReturn")} />
        </StockListHeader>
        <ExpandableList items={trades} collapsedCount={COLLAPSED_TRADE_COUNT} renderItem={renderTrade} />
      </View>
    </Section>
  );
}
