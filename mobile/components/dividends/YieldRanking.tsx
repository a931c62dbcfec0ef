import type { YieldQuery, YieldRow } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/AppText";
import { DataList } from "@/components/DataList";
import { MarketFilterChips } from "@/components/MarketFilterChips";
import { ColumnTitle, NumberColumn, PRICE_COLUMN_WIDTH, PriceColumn } from "@/components/NumberColumn";
import { StockListHeader, StockListRow } from "@/components/StockListRow";
import { layout } from "@/constants/layout";
import { useFilter } from "@/hooks/useFilter";
import { useDividendYields } from "@/hooks/useMarketData";
import { describeYieldBasis } from "@/utils/dividendText";
import { formatDividend, formatPercent } from "@/utils/formatNumber";

const YIELD_COLUMN_WIDTH = 92;

function YieldListRow({ row, rank }: { row: YieldRow; rank: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <StockListRow stock={row} rank={rank} subtitle={`${row.code} · ${describeYieldBasis(t, row)}`}>
      <PriceColumn stock={row} />
      <NumberColumn
        width={YIELD_COLUMN_WIDTH}
        value={formatPercent(row.yieldPct)}
        color="primary"
        detail={t("dividends.perShare", { amount: formatDividend(row.cashDividend) })}
      />
    </StockListRow>
  );
}

export function YieldRanking(): ReactElement {
  const { t } = useTranslation();
  const [filter, updateFilter] = useFilter<YieldQuery>({});
  const { data, error } = useDividendYields(filter);
  const header = (
    <>
      <View style={layout.wrappingRow}>
        <MarketFilterChips filter={filter} onChange={updateFilter} />
      </View>
      <AppText variant="caption">{t("dividends.yieldNote")}</AppText>
      <StockListHeader>
        <ColumnTitle width={PRICE_COLUMN_WIDTH} title={t("columns.close")} />
        <ColumnTitle width={YIELD_COLUMN_WIDTH} title={t("dividends.yieldColumn")} />
      </StockListHeader>
    </>
  );
  return (
    <DataList
      items={data?.rows}
      error={error}
      filter={filter}
      header={header}
      renderItem={({ item, index }) => <YieldListRow row={item} rank={index + 1} />}
    />
  );
}
