import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ColumnText, NumberText } from "@/components/AppText";
import { Card, CardHeader } from "@/components/Card";
import { type Bar, Bars } from "@/components/charts/Bars";
import { Crosshair, CrosshairPlot, useCrosshair } from "@/components/charts/Crosshair";
import { SLOT_AXIS_HEIGHT, SlotAxis } from "@/components/charts/SlotAxis";
import { Section } from "@/components/Section";
import { CARD_PADDING } from "@/constants/layout";
import { useContentWidth } from "@/hooks/useLayout";
import { formatYearMonth } from "@/utils/chartText";
import { formatDate } from "@/utils/formatDate";
import { formatSignedPercent } from "@/utils/formatNumber";
import { formatRevenue, type RevenueMonth } from "@/utils/revenueMonths";
import { getSignColor } from "@/utils/signColor";
import { buildSignedCell, Table } from "./Table";

const BARS_HEIGHT = 100;
const TABLE_COLUMNS = ["month", "revenue", "monthlyGrowth", "yearlyGrowth"] as const;
const COLLAPSED_MONTH_COUNT = 6;

interface RevenueProps {
  months: readonly RevenueMonth[];
}

/** The header names the month under the crosshair, or the latest. */
function RevenueChart({ months }: RevenueProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { selectedIndex, plotWidth } = useCrosshair();
  const shownIndex = selectedIndex ?? months.length - 1;
  const growthPct = months[shownIndex]?.growthPct ?? null;
  const bars = months.map(({ revenue }, index): Bar => ({
    value: revenue,
    color: index === shownIndex ? "primary" : "primaryMuted",
  }));

  function describeSlot(index: number): string {
    const { month = "", revenue = null } = months[index] ?? {};
    return t("revenue.ofMonth", {
      month: formatDate(month),
      shortMonth: formatYearMonth(month),
      amount: formatRevenue(revenue, i18n.language),
    });
  }

  return (
    <>
      <CardHeader title={describeSlot(shownIndex)}>
        <ColumnText variant="caption">{t("revenue.columns.yearlyGrowth")}</ColumnText>
        <NumberText variant="row" color={getSignColor(growthPct)}>
          {formatSignedPercent(growthPct)}
        </NumberText>
      </CardHeader>
      <CrosshairPlot
        summary={t("revenue.summary", {
          monthCount: months.filter(({ revenue }) => revenue !== null).length,
          growthCount: months.filter((month) => (month.growthPct ?? 0) > 0).length,
        })}
        describeSlot={describeSlot}
        height={BARS_HEIGHT + SLOT_AXIS_HEIGHT}
      >
        <Bars bars={bars} width={plotWidth} height={BARS_HEIGHT} />
        <SlotAxis labels={months.map(({ month }) => formatYearMonth(month))} width={plotWidth} top={BARS_HEIGHT} />
      </CrosshairPlot>
    </>
  );
}

export function RevenueCard({ months }: RevenueProps): ReactElement {
  const plotWidth = useContentWidth() - 2 * CARD_PADDING;
  return (
    <Card>
      <Crosshair slotCount={months.length} plotWidth={plotWidth}>
        <RevenueChart months={months} />
      </Crosshair>
    </Card>
  );
}

export function RevenueTable({ months }: RevenueProps): ReactElement {
  const { t, i18n } = useTranslation();
  const rows = months.map(({ month, revenue, monthlyGrowthPct, growthPct }) => ({
    label: formatYearMonth(month),
    cells: [
      { text: formatRevenue(revenue, i18n.language) },
      buildSignedCell(monthlyGrowthPct, formatSignedPercent),
      buildSignedCell(growthPct, formatSignedPercent),
    ],
  }));
  return (
    <Section title={t("revenue.title")} note={t("revenue.note")}>
      <Table
        titles={TABLE_COLUMNS.map((column) => t(`revenue.columns.${column}`))}
        rows={rows.reverse()}
        collapsedCount={COLLAPSED_MONTH_COUNT}
      />
    </Section>
  );
}
