import type { YieldQuery, YieldRow } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/AppText";
import { DataList } from "@/components/DataList";
import { ChipRow } from "@/components/ChipRow";
import { MarketFilterChips } from "@/components/MarketFilterChips";
import { ColumnTitle, NumberColumn, PRICE_COLUMN_WIDTH, PriceColumn } from "@/components/NumberColumn";
import { StockListHeader, StockListRow } from "@/components/StockListRow";
import { useFilter } from "@/hooks/useFilter";
import { useDividendYields } from "@/hooks/useMarketData";
import { describeYieldBasis, formatYearlyCash } from "@/utils/dividendText";
import { formatPercent } from "@/utils/formatNumber";

const YIELD_COLUMN_WIDTH = 92;

function YieldListRow({ row, rank, dataDate }: { row: YieldRow; rank: number; dataDate: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <StockListRow stock={row} rank={rank} subtitle={`${row.code} · ${describeYieldBasis(t, row)}`}>
      <PriceColumn stock={row} dataDate={dataDate} />
      <NumberColumn
        width={YIELD_COLUMN_WIDTH}
        value={formatPercent(row.yieldPct)}
        color="primary"
        detail={formatYearlyCash(t, row)}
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
      <ChipRow>
        <MarketFilterChips filter={filter} onChange={updateFilter} />
      </ChipRow>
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
      renderItem={({ item, index }) =>
        data ? <YieldListRow row={item} rank={index + 1} dataDate={data.dataDate} /> : null
      }
    />
  );
}
