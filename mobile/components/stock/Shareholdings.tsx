import type { StockDetail } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/AppText";
import { formatMonthDay } from "@/utils/formatDate";
import { formatDecimal, formatPercent } from "@/utils/formatNumber";
import { formatSignedPoints } from "@/utils/profileMetrics";
import { lacksReport } from "@/utils/stockStatusText";
import { buildSignedCell, Table } from "./Table";

const COLUMNS = ["large", "change", "small", "count"] as const;
/** A popular ETF has over a million holders. */
const COLUMN_WEIGHTS = [1, 0.8, 1, 1.2];
const COLLAPSED_WEEK_COUNT = 4;

export function Shareholdings({ detail }: { detail: StockDetail }): ReactElement | null {
  const { t } = useTranslation();
  const weeks = detail.shareholdings;
  const latest = weeks.at(-1);
  if (!latest && lacksReport(detail, "shareholdings")) return null;
  if (!latest) return <AppText color="secondaryText">{t("holders.none")}</AppText>;
  const rows = weeks.map((week) => ({
    label: formatMonthDay(week.date),
    cells: [
      { text: formatPercent(week.over1000LotsPct) },
      buildSignedCell(week.largeHolderChangePoints, formatSignedPoints),
      { text: formatPercent(week.under10LotsPct) },
      { text: formatDecimal(week.holderCount) },
    ],
  }));
  return (
    <>
      <Table
        titles={[t("stock.date"), ...COLUMNS.map((column) => t(`holders.columns.${column}`))]}
        rows={rows.reverse()}
        weights={COLUMN_WEIGHTS}
        collapsedCount={COLLAPSED_WEEK_COUNT}
      />
      {weeks.length === 1 && <AppText color="secondaryText">{t("holders.singleWeek")}</AppText>}
      <AppText variant="caption">
        {t("holders.note", { date: formatMonthDay(latest.date), percent: formatPercent(latest.over400LotsPct) })}
      </AppText>
    </>
  );
}
