import type { MarketFilter, YieldRow } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { ChipRow } from "@/components/ChipRow";
import { DataList } from "@/components/DataList";
import { ListNotice, MissingDataState, RestrictionNotice } from "@/components/ListNotices";
import { MarketFilterChips } from "@/components/MarketFilterChips";
import { ColumnTitle, NumberColumn, PRICE_COLUMN_WIDTH, PriceColumn } from "@/components/NumberColumn";
import { StockListHeader, StockListRow } from "@/components/StockListRow";
import { WatchedMark } from "@/components/WatchedMark";
import { useDividendYields } from "@/hooks/useMarketData";
import { useMissingReports } from "@/hooks/useMissingReports";
import type { StockSequence } from "@/services/stockNavigation";
import { describeYieldBasis, describeYieldTiming, formatYearlyCash, getYieldTiming } from "@/utils/dividendText";
import { formatPercent } from "@/utils/formatNumber";
import type { FilterProps } from "@/utils/listFilters";
import { buildSequence } from "@/utils/stockSequence";
import { YieldHelpChip } from "./YieldHelpChip";

const YIELD_COLUMN_WIDTH = 66;
const TIMING_BADGES = { upcoming: "tinted", past: "neutral", stale: "warning" } as const;

interface YieldListRowProps {
  row: YieldRow;
  rank: number;
  dataDate: string;
  sequence: StockSequence;
}

function YieldListRow({ row, rank, dataDate, sequence }: YieldListRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StockListRow
      stock={row}
      sequence={sequence}
      rank={rank}
      nameAdornment={<WatchedMark code={row.code} />}
      subtitle={`${row.code} · ${describeYieldBasis(t, row)}`}
      badges={
        <Badge label={describeYieldTiming(t, row, dataDate)} variant={TIMING_BADGES[getYieldTiming(row, dataDate)]} />
      }
    >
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

export function YieldRanking({ filter: { market, securityType }, onChange }: FilterProps<MarketFilter>): ReactElement {
  const { t } = useTranslation();
  const query = { market, securityType };
  const { data, error, isPlaceholderData } = useDividendYields(query);
  const inputs = { kinds: ["dividends", "priceEvents"], dayCount: Infinity, market } as const;
  const isIncomplete = useMissingReports(inputs).length > 0;
  const sequence = buildSequence(t("dividends.views.yield"), data?.rows);
  return (
    <DataList
      items={data?.rows}
      error={error}
      filter={query}
      isPlaceholderData={isPlaceholderData}
      header={
        <>
          <ChipRow>
            <MarketFilterChips filter={query} onChange={onChange} />
            <YieldHelpChip />
          </ChipRow>
          <AppText variant="caption">{t("dividends.yieldNote")}</AppText>
          <ListNotice {...inputs} effect={t("listGaps.yields")} />
          <RestrictionNotice market={market} />
        </>
      }
      columnTitles={
        <StockListHeader>
          <ColumnTitle width={PRICE_COLUMN_WIDTH} title={t("columns.close")} />
          <ColumnTitle width={YIELD_COLUMN_WIDTH} title={t("dividends.yieldColumn")} />
        </StockListHeader>
      }
      emptyState={isIncomplete ? <MissingDataState /> : undefined}
      renderItem={({ item, index }) =>
        data && <YieldListRow row={item} rank={index + 1} dataDate={data.dataDate} sequence={sequence} />
      }
    />
  );
}
