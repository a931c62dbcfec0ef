import type { StockDetail } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText, ColumnText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { DividendAmounts } from "@/components/dividends/DividendAmounts";
import { ExpandableList } from "@/components/ExpandableList";
import { Section } from "@/components/Section";
import { StatisticGrid } from "@/components/StatisticGrid";
import { layout } from "@/constants/layout";
import { describeYieldBasis, formatYearlyCash } from "@/utils/dividendText";
import { formatDate, formatMonthDay } from "@/utils/formatDate";
import { formatPercent } from "@/utils/formatNumber";

const COLLAPSED_EVENT_COUNT = 4;

function DividendCard({ event }: { event: StockDetail["dividends"][number] }): ReactElement {
  const { t } = useTranslation();
  const { exDate, paymentDate, recovery } = event;
  return (
    <Card accessible style={layout.row}>
      <View style={layout.fill}>
        <ColumnText variant="row">{formatDate(exDate)}</ColumnText>
        {paymentDate !== null && (
          <ColumnText variant="caption">{t("dividends.paymentDate", { date: formatMonthDay(paymentDate) })}</ColumnText>
        )}
        {recovery?.isRecovered === true && (
          <ColumnText variant="caption" color="primary">
            {t("stock.recovered", { count: recovery.dayCount })}
          </ColumnText>
        )}
        {recovery?.isRecovered === false && (
          <ColumnText variant="caption">{t("stock.notRecovered", { day: recovery.dayCount })}</ColumnText>
        )}
      </View>
      <DividendAmounts event={event} />
    </Card>
  );
}

export function DividendHistory({ detail: { stock, dividends } }: { detail: StockDetail }): ReactElement {
  const { t } = useTranslation();
  const { yearlyYield } = stock;
  return (
    <Section title={t("stock.dividends")}>
      {dividends.length === 0 && <AppText color="secondaryText">{t("stock.noDividends")}</AppText>}
      {yearlyYield && (
        <StatisticGrid
          statistics={[
            { label: t("stock.yearlyYield"), value: formatPercent(yearlyYield.yieldPct) },
            {
              label: describeYieldBasis(t, yearlyYield),
              value: formatYearlyCash(t, yearlyYield),
            },
          ]}
        />
      )}
      <ExpandableList
        items={dividends}
        collapsedCount={COLLAPSED_EVENT_COUNT}
        renderItem={(event) => <DividendCard key={event.exDate} event={event} />}
      />
      {dividends.some(({ recovery }) => recovery) && <AppText variant="caption">{t("stock.recoveryNote")}</AppText>}
    </Section>
  );
}
