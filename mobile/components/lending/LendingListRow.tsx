import type { LendingKey, LendingRow } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ColumnTitle, NumberColumn, PRICE_COLUMN_WIDTH, PriceColumn } from "@/components/NumberColumn";
import { StockListHeader, StockListRow } from "@/components/StockListRow";
import { WatchedMark } from "@/components/WatchedMark";
import { useShownPublication } from "@/hooks/useSync";
import type { StockSequence } from "@/services/stockNavigation";
import { formatMonthDay } from "@/utils/formatDate";
import { getRelatedKey } from "@/utils/lendingKeys";
import { formatLendingValue } from "@/utils/lendingText";

const KEY_COLUMN_WIDTH = 94;

/** The close is the data date's, so its title has that date while the screen's header has an earlier one. */
export function LendingListHeader({ sortKey }: { sortKey: LendingKey }): ReactElement {
  const { t } = useTranslation();
  const { dataDate, lendingDate } = useShownPublication();
  const closeTitle =
    lendingDate === dataDate ? t("columns.close") : `${formatMonthDay(dataDate)}\n${t("columns.close")}`;
  const keyTitles = [sortKey, getRelatedKey(sortKey)].map((key) => t(`lending.keys.${key}.column`));
  return (
    <StockListHeader>
      <ColumnTitle width={PRICE_COLUMN_WIDTH} title={closeTitle} />
      <ColumnTitle width={KEY_COLUMN_WIDTH} title={keyTitles.join(" /\n")} />
    </StockListHeader>
  );
}

interface LendingListRowProps {
  row: LendingRow;
  rank: number;
  sortKey: LendingKey;
  /** The day of the closes. */
  dataDate: string;
  sequence: StockSequence;
}

export function LendingListRow({ row, rank, sortKey, dataDate, sequence }: LendingListRowProps): ReactElement {
  const relatedKey = getRelatedKey(sortKey);
  return (
    <StockListRow
      stock={row}
      sequence={sequence}
      rank={rank}
      subtitle={row.code}
      nameAdornment={<WatchedMark code={row.code} />}
    >
      <PriceColumn stock={row} dataDate={dataDate} />
      <NumberColumn
        width={KEY_COLUMN_WIDTH}
        value={formatLendingValue(sortKey, row[sortKey])}
        color="primary"
        detail={formatLendingValue(relatedKey, row[relatedKey])}
      />
    </StockListRow>
  );
}
