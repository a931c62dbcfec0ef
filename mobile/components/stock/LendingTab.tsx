import { LENDING_SUM_DAY_COUNT, type StockChart, type StockDetail } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { MissingDataNotice } from "@/components/MissingDataNotice";
import { Section } from "@/components/Section";
import { StatisticGrid } from "@/components/StatisticGrid";
import { LENDING_SECTIONS } from "@/constants/lending";
import type { StockDetailResult } from "@/services/stockDetails";
import { formatDate } from "@/utils/formatDate";
import { formatLendingValueWithUnit } from "@/utils/lendingText";
import { AdjustmentNotes } from "./chart/AdjustmentNotes";
import { ChartFrame, usePaneProps } from "./chart/ChartFrame";
import { SeriesPane } from "./chart/SeriesPane";
import { HistoryPlaceholder } from "./HistoryPlaceholder";
import { ProfileMetrics } from "./ProfileMetrics";

const PANE_HEIGHT = 96;

function BalanceTrends({ chart }: { chart: StockChart }): ReactElement | null {
  const paneProps = usePaneProps(chart);
  const { marginBalance, outstandingShares } = chart.columns;
  if ([...marginBalance, ...outstandingShares].every((balance) => balance === null)) return null;
  return (
    <AdjustmentNotes days={paneProps.days}>
      <ChartFrame {...paneProps}>
        <SeriesPane isDated name="marginBalance" height={PANE_HEIGHT} {...paneProps} />
        <SeriesPane isDated name="outstandingShares" height={PANE_HEIGHT} {...paneProps} />
      </ChartFrame>
    </AdjustmentNotes>
  );
}

function LendingFigures({ detail }: { detail: StockDetail }): ReactElement {
  const { t } = useTranslation();
  const latest = detail.lending.at(-1);
  return (
    <Section title={t("stock.lending")} note={latest && formatDate(latest.date)}>
      {!latest && <AppText color="secondaryText">{t("stock.noLending")}</AppText>}
      {latest &&
        LENDING_SECTIONS.map(({ name, keys }) => (
          <Card key={name}>
            <AppText variant="label" color="primary">
              {t(`lending.sections.${name}`)}
            </AppText>
            <StatisticGrid
              statistics={keys.map((key) => ({
                label: t(`lending.keys.${key}.name`),
                value: formatLendingValueWithUnit(t, key, latest[key]),
              }))}
            />
          </Card>
        ))}
    </Section>
  );
}

export function LendingTab({ detail, history, error }: StockDetailResult): ReactElement {
  return (
    <>
      <MissingDataNotice
        kinds={["margins", "shortSales", "borrowings"]}
        dayCount={LENDING_SUM_DAY_COUNT}
        market={detail.stock.market}
      />
      {history?.chart ? (
        <BalanceTrends key={detail.stock.code} chart={history.chart} />
      ) : (
        <HistoryPlaceholder error={error} height={308} />
      )}
      {error && <ProfileMetrics detail={detail} names={["marginChangePct5d"]} />}
      <LendingFigures detail={detail} />
    </>
  );
}
