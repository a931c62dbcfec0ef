import type { RankingRow, RankingSort } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/Badge";
import { ColumnTitle, NumberColumn, PRICE_COLUMN_WIDTH, PriceColumn } from "@/components/NumberColumn";
import { StockListHeader, StockListRow } from "@/components/StockListRow";
import { useAmountFormat } from "@/hooks/useAmountFormat";
import { formatSignedLots, formatSignedPercent } from "@/utils/formatNumber";
import { describeStreak } from "@/utils/markerText";
import { getSignColor } from "@/utils/signColor";

const FLOW_COLUMN_WIDTH = 98;
const MIN_BADGE_STREAK_DAYS = 2;

/** The sorted figure comes first. */
const FLOW_COLUMNS = {
  SHARES: { title: "rankings.lotsAndAmount", value: "lots", detail: "amount" },
  STREAK: { title: "rankings.lotsAndAmount", value: "lots", detail: "amount" },
  AMOUNT: { title: "rankings.amountAndLots", value: "amount", detail: "lots" },
  CAPITAL_PCT: { title: "rankings.capitalAndLots", value: "capital", detail: "lots" },
} as const;

export function RankingListHeader({ sort }: { sort: RankingSort }): ReactElement {
  const { t } = useTranslation();
  const { unitLabel } = useAmountFormat();
  return (
    <StockListHeader>
      <ColumnTitle width={PRICE_COLUMN_WIDTH} title={t("columns.close")} />
      <ColumnTitle width={FLOW_COLUMN_WIDTH} title={t(FLOW_COLUMNS[sort].title, { unit: unitLabel })} />
    </StockListHeader>
  );
}

export function RankingListRow({
  row,
  sort,
  dataDate,
}: {
  row: RankingRow;
  sort: RankingSort;
  dataDate: string;
}): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useAmountFormat();
  const figures = {
    lots: formatSignedLots(row.netShares),
    amount: formatAmount(row.netAmount),
    capital: formatSignedPercent(row.netCapitalPct),
  };
  const { value, detail } = FLOW_COLUMNS[sort];
  const hasBadge = sort === "STREAK" || Math.abs(row.streakDays) >= MIN_BADGE_STREAK_DAYS;
  return (
    <StockListRow
      stock={row}
      rank={row.rank}
      subtitle={row.code}
      badges={hasBadge && <Badge label={describeStreak(t, row.streakDays)} />}
    >
      <PriceColumn stock={row} dataDate={dataDate} />
      <NumberColumn
        width={FLOW_COLUMN_WIDTH}
        value={figures[value]}
        detail={figures[detail]}
        color={getSignColor(sort === "AMOUNT" ? row.netAmount : row.netShares)}
      />
    </StockListRow>
  );
}
