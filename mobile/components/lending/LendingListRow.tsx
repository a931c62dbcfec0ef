import type { LendingKey, LendingRow } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ColumnTitle, NumberColumn } from "@/components/NumberColumn";
import { StockListHeader, StockListRow } from "@/components/StockListRow";
import { LENDING_SECTIONS } from "@/constants/lending";
import { useColumnScale, useContentWidth } from "@/hooks/useLayout";
import { formatLendingValue } from "@/utils/lendingText";

const COLUMN_WIDTH = 74;
const NARROW_COLUMN_WIDTH = 56;
const MIN_WIDTH_FOR_THREE_COLUMNS = 360;

/** The sorted key, then the leading keys of its report, as many as fit. */
function useColumns(sortKey: LendingKey): { key: LendingKey; width: number }[] {
  const availableWidth = useContentWidth() / useColumnScale();
  const relatedKeys = LENDING_SECTIONS.find(({ keys }) => keys.includes(sortKey))?.keys ?? [];
  return [...new Set([sortKey, ...relatedKeys])]
    .slice(0, availableWidth >= MIN_WIDTH_FOR_THREE_COLUMNS ? 3 : 2)
    .map((key) => ({ key, width: key === "capitalRatio" ? NARROW_COLUMN_WIDTH : COLUMN_WIDTH }));
}

export function LendingListHeader({ sortKey }: { sortKey: LendingKey }): ReactElement {
  const { t } = useTranslation();
  const columns = useColumns(sortKey);
  return (
    <StockListHeader>
      {columns.map(({ key, width }) => (
        <ColumnTitle
          key={key}
          width={width}
          title={t(`lending.keys.${key}.column`)}
          color={key === sortKey ? "primary" : "secondaryText"}
        />
      ))}
    </StockListHeader>
  );
}

interface LendingListRowProps {
  row: LendingRow;
  rank: number;
  sortKey: LendingKey;
}

export function LendingListRow({ row, rank, sortKey }: LendingListRowProps): ReactElement {
  const columns = useColumns(sortKey);
  return (
    <StockListRow stock={row} rank={rank}>
      {columns.map(({ key, width }) => (
        <NumberColumn
          key={key}
          width={width}
          value={formatLendingValue(key, row[key])}
          isEmphasized={key === sortKey}
        />
      ))}
    </StockListRow>
  );
}
