import type { RankingRow, RankingSort, RankingsQuery } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ColumnText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { ColumnTitle, NumberColumn, PRICE_COLUMN_WIDTH, PriceColumn } from "@/components/NumberColumn";
import { StockListHeader, StockListRow } from "@/components/StockListRow";
import { WatchedMark } from "@/components/WatchedMark";
import { useAmountFormat } from "@/hooks/useAmountFormat";
import { TOP_RANK_COUNT } from "@/hooks/useNewTopCodes";
import type { StockSequence } from "@/services/stockNavigation";
import { formatSignedLots, formatSignedPercent } from "@/utils/formatNumber";
import { describeStreak } from "@/utils/markerText";
import { getSignColor } from "@/utils/signColor";

const FLOW_COLUMN_WIDTH = 94;

/** The sorted figure comes first. */
const FLOW_COLUMNS = {
  SHARES: { value: "lots", detail: "amount" },
  STREAK: { value: "lots", detail: "amount" },
  AMOUNT: { value: "amount", detail: "lots" },
  CAPITAL_PCT: { value: "capital", detail: "lots" },
} as const;

export function RankingListHeader({ sort, hasNewRows }: { sort: RankingSort; hasNewRows: boolean }): ReactElement {
  const { t } = useTranslation();
  const { unitLabel } = useAmountFormat();
  const legend = <ColumnText variant="caption">{t("rankings.newLegend", { rank: TOP_RANK_COUNT })}</ColumnText>;
  return (
    <StockListHeader title={hasNewRows ? legend : undefined}>
      <ColumnTitle width={PRICE_COLUMN_WIDTH} title={t("columns.close")} />
      <ColumnTitle width={FLOW_COLUMN_WIDTH} title={t(`rankings.sorts.${sort}.column`, { unit: unitLabel })} />
    </StockListHeader>
  );
}

interface RankingListRowProps {
  row: RankingRow;
  query: RankingsQuery;
  dataDate: string;
  /** Whether the stock entered the top of the ranking on `dataDate`. */
  isNew: boolean;
  sequence: StockSequence;
}

export function RankingListRow({
  row,
  query: { sort, date },
  dataDate,
  isNew,
  sequence,
}: RankingListRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useAmountFormat();
  const netShares = sort === "STREAK" ? row.streakNetShares : row.netShares;
  const netAmount = sort === "STREAK" ? row.streakNetAmount : row.netAmount;
  const figures = {
    lots: formatSignedLots(netShares),
    amount: formatAmount(netAmount),
    capital: formatSignedPercent(row.netCapitalPct),
  };
  const { value, detail } = FLOW_COLUMNS[sort];
  // A streak of one day reads "today", which a past day is not.
  const hasStreakBadge = Math.abs(row.streakDays) > 1 || (sort === "STREAK" && date === undefined);
  return (
    <StockListRow
      stock={row}
      sequence={sequence}
      rank={row.rank}
      rankNote={isNew ? t("rankings.newToTop") : undefined}
      nameAdornment={<WatchedMark code={row.code} />}
      subtitle={row.code}
      badges={hasStreakBadge && <Badge label={describeStreak(t, row.streakDays)} />}
    >
      <PriceColumn stock={row} dataDate={dataDate} />
      <NumberColumn
        width={FLOW_COLUMN_WIDTH}
        value={figures[value]}
        detail={figures[detail]}
        color={getSignColor(sort === "AMOUNT" ? netAmount : netShares)}
      />
    </StockListRow>
  );
}
