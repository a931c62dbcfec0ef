import type { ScreenRow } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/Badge";
import { PriceColumn } from "@/components/NumberColumn";
import { ScoreBadge } from "@/components/ScoreBadge";
import { StockListRow } from "@/components/StockListRow";

export function ScreenResultRow({
  row,
  conditionLabels,
}: {
  row: ScreenRow;
  conditionLabels: readonly string[];
}): ReactElement {
  const { t } = useTranslation();
  const badges = (
    <>
      {row.isNew && <Badge isEmphasized label={t("screener.newMatch")} />}
      {conditionLabels.map(
        (label, index) => row.matchedConditions.includes(index) && <Badge key={index} label={label} />,
      )}
    </>
  );
  return (
    <StockListRow stock={row} badges={badges}>
      <PriceColumn stock={row} />
      <ScoreBadge score={row.score} />
    </StockListRow>
  );
}
