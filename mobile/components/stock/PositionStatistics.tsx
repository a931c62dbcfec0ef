import { INSTITUTIONS, type StockDetail, type StockStatistics } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Section } from "@/components/Section";
import { StatisticGrid } from "@/components/StatisticGrid";
import { formatDecimal, formatPercent, formatSigned, formatSignedPercent } from "@/utils/formatNumber";
import { describeStreak } from "@/utils/markerText";
import { getSignColor } from "@/utils/signColor";
import { TableRow } from "./TableRow";

function ForeignHoldingCard({ statistics }: { statistics: StockStatistics }): ReactElement {
  const { t } = useTranslation();
  const { foreignHoldingPct, foreignHoldingChange } = statistics;
  const formatPoints = (points: number): string => t("stock.percentagePoints", { value: formatDecimal(points, 2) });
  return (
    <Card>
      <StatisticGrid
        statistics={[
          { label: t("stock.foreignHolding"), value: formatPercent(foreignHoldingPct) },
          {
            label: t("stock.foreignHoldingChange"),
            value: formatSigned(foreignHoldingChange, formatPoints),
            color: getSignColor(foreignHoldingChange),
          },
        ]}
      />
    </Card>
  );
}

export function PositionStatistics({ detail: { stock, statistics } }: { detail: StockDetail }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t("stock.statistics")}>
      {statistics && <ForeignHoldingCard statistics={statistics} />}
      <View>
        <TableRow
          isHeader
          label=""
          cells={[
            { text: t("stock.streak") },
            { text: t("stock.estimatedCost") },
            { text: t("stock.closeVersusCost") },
          ]}
        />
        {INSTITUTIONS.map((group) => {
          const streakDays = stock.streakDays[group];
          const estimate = statistics?.estimatedCosts.find((candidate) => candidate.group === group);
          const closeVersusCostPct = estimate?.closeVersusCostPct ?? null;
          const cells = [
            { text: describeStreak(t, streakDays), color: getSignColor(streakDays) },
            { text: formatDecimal(estimate?.cost ?? null, 2) },
            { text: formatSignedPercent(closeVersusCostPct), color: getSignColor(closeVersusCostPct) },
          ];
          return <TableRow key={group} label={t(`groups.${group}`)} cells={cells} />;
        })}
      </View>
      <AppText variant="caption">{t("stock.costNote")}</AppText>
    </Section>
  );
}
