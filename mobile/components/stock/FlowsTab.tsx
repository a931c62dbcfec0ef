import { type DailyFlow, GROUPS, type StockDetail } from "@lotwise/core";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/Banner";
import { Chip } from "@/components/Chip";
import { Section } from "@/components/Section";
import { useShownPublication } from "@/hooks/useSync";
import type { StockDetailResult } from "@/services/stockDetails";
import { groupFlowsByDay } from "@/utils/dailyFlows";
import { formatMonthDay } from "@/utils/formatDate";
import { formatSignedLots } from "@/utils/formatNumber";
import { HistoryPlaceholder } from "./HistoryPlaceholder";
import { PositionStatistics } from "./PositionStatistics";
import { buildSignedCell, Table } from "./Table";

const DEALER_COLUMNS = ["DEALER_OWN", "DEALER_HEDGE", "DEALER"] as const;
const COLLAPSED_DAY_COUNT = 10;

function DailyFlows({ flows }: { flows: readonly DailyFlow[] }): ReactElement {
  const { t } = useTranslation();
  const [isDealerSplit, setIsDealerSplit] = useState(false);
  const columns = isDealerSplit ? DEALER_COLUMNS : GROUPS;
  const rows = groupFlowsByDay(flows).map(({ date, netShares }) => ({
    label: formatMonthDay(date),
    cells: columns.map((column) => buildSignedCell(netShares[column], formatSignedLots)),
  }));
  return (
    <Section
      title={t("stock.dailyFlows")}
      action={
        <Chip
          label={t("stock.dealerHedging")}
          isActive={isDealerSplit}
          onPress={() => setIsDealerSplit(!isDealerSplit)}
        />
      }
    >
      <Table
        titles={[t("stock.date"), ...columns.map((column) => t(`groups.${column}`))]}
        rows={rows.reverse()}
        collapsedCount={COLLAPSED_DAY_COUNT}
      />
    </Section>
  );
}

function PeriodFlows({ detail: { stock, dataDate } }: { detail: StockDetail }): ReactElement {
  const { t } = useTranslation();
  const rows = stock.periodFlows.map(({ period, netShares }) => ({
    label: t(`periods.${period}`),
    // A halted security has no flow of the day, which is not a flow of zero.
    cells: GROUPS.map((group) =>
      buildSignedCell(period === 1 && !stock.isQuoted ? null : netShares[group], formatSignedLots),
    ),
  }));
  return (
    <Section title={t("stock.periodFlows")} note={t("stock.asOf", { date: formatMonthDay(dataDate) })}>
      <Table titles={[t("stock.period"), ...GROUPS.map((group) => t(`groups.${group}`))]} rows={rows} />
    </Section>
  );
}

export function FlowsTab({ detail, history, error }: StockDetailResult): ReactElement {
  const { t } = useTranslation();
  const { edition } = useShownPublication();
  return (
    <>
      {edition === "PRELIMINARY" && <Banner icon="time-outline" message={t("stock.preliminary")} />}
      <PeriodFlows detail={detail} />
      {!history && <HistoryPlaceholder error={error} height={510} />}
      {history && history.flows.length > 0 && <DailyFlows flows={history.flows} />}
      <PositionStatistics detail={detail} />
    </>
  );
}
