import { INSTITUTIONS, type StockDetail } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { MissingDataNotice } from "@/components/MissingDataNotice";
import { Section } from "@/components/Section";
import { StatisticGrid } from "@/components/StatisticGrid";
import { formatAveragePrice } from "@/utils/chartText";
import { formatSignedPercent } from "@/utils/formatNumber";
import { describeStreak } from "@/utils/markerText";
import { listForeignHoldingStatistics } from "@/utils/profileMetrics";
import { getSignColor } from "@/utils/signColor";
import { buildSignedCell, Table } from "./Table";

const COLUMN_WEIGHTS = [1.2, 0.8, 1];

export function PositionStatistics({ detail }: { detail: StockDetail }): ReactElement {
  const { t } = useTranslation();
  const { stock, statistics } = detail;
  const rows = INSTITUTIONS.map((group) => {
    const estimate = statistics?.estimatedCosts.find((candidate) => candidate.group === group);
    return {
      label: t(`groups.${group}`),
      cells: [
        { text: describeStreak(t, stock.streakDays[group]), color: getSignColor(stock.streakDays[group]) },
        { text: formatAveragePrice(estimate?.cost ?? null) },
        buildSignedCell(estimate?.closeVersusCostPct ?? null, formatSignedPercent),
      ],
    };
  });
  return (
    <Section title={t("stock.statistics")}>
      <Table
        titles={["", t("stock.streak"), t("stock.estimatedCost"), t("stock.closeVersusCost")]}
        rows={rows}
        weights={COLUMN_WEIGHTS}
      />
      <AppText variant="caption">{t("stock.costNote")}</AppText>
      <Card>
        <StatisticGrid statistics={listForeignHoldingStatistics(t, detail)} />
      </Card>
      <MissingDataNotice kinds={["holdings"]} market={stock.market} />
    </Section>
  );
}
