import { GROUPS, type StockDetail } from "@lotwise/core";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ExpandableList } from "@/components/ExpandableList";
import { Section } from "@/components/Section";
import { SegmentedControl } from "@/components/SegmentedControl";
import { useShownPublication } from "@/hooks/useSync";
import { groupFlowsByDay } from "@/utils/dailyFlows";
import { formatMonthDay } from "@/utils/formatDate";
import { formatSignedLots } from "@/utils/formatNumber";
import { getSignColor } from "@/utils/signColor";
import { type TableCell, TableRow } from "./TableRow";

const VIEWS = ["daily", "dealer", "periods"] as const;
const DEALER_COLUMNS = ["DEALER_OWN", "DEALER_HEDGE", "DEALER"] as const;
const COLLAPSED_ROW_COUNT = 10;

function toCell(netShares: number): TableCell {
  return { text: formatSignedLots(netShares), color: getSignColor(netShares) };
}

export function FlowTable({ detail: { flows, stock } }: { detail: StockDetail }): ReactElement {
  const { t } = useTranslation();
  const { edition } = useShownPublication();
  const [selectedView, setSelectedView] = useState<(typeof VIEWS)[number]>("daily");
  const hasDailyRows = flows.length > 0;
  const view = hasDailyRows ? selectedView : "periods";
  const columns = view === "dealer" ? DEALER_COLUMNS : GROUPS;
  const periodRows = stock.periodFlows.map(({ period, netShares }) => ({
    label: t(`periods.${period}`),
    cells: GROUPS.map((group) => toCell(netShares[group])),
  }));
  const dailyRows = groupFlowsByDay(flows)
    .reverse()
    .map(({ date, netShares }) => ({
      label: formatMonthDay(date),
      cells: columns.map((column) => toCell(netShares[column])),
    }));

  return (
    <Section title={t("stock.flows")} note={edition === "PRELIMINARY" ? t("editions.PRELIMINARY") : undefined}>
      {hasDailyRows && (
        <SegmentedControl
          variant="pills"
          values={VIEWS}
          selected={view}
          getLabel={(name) => t(`stock.flowViews.${name}`)}
          onSelect={setSelectedView}
        />
      )}
      <View>
        <TableRow
          isHeader
          label={t(view === "periods" ? "stock.period" : "stock.date")}
          cells={columns.map((column) => ({ text: t(`groups.${column}`) }))}
        />
        <ExpandableList
          items={view === "periods" ? periodRows : dailyRows}
          collapsedCount={COLLAPSED_ROW_COUNT}
          renderItem={(row) => <TableRow key={row.label} {...row} />}
        />
      </View>
    </Section>
  );
}
