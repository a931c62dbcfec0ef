import { getReportedMonth, type ProfileMetricName, type StockDetail } from "@lotwise/core";
import type { TFunction } from "i18next";
import type { Statistic } from "@/components/StatisticGrid";
import { formatDate, formatMonthDay } from "./formatDate";
import { formatDecimal, formatLots, formatPercent, formatSigned, formatSignedPercent } from "./formatNumber";
import { getSignColor } from "./signColor";

/** A change in percentage points, without its unit. */
export function formatSignedPoints(points: number | null): string {
  return formatSigned(points, (magnitude) => formatDecimal(magnitude, 2));
}

/** Adds the date of a figure that is not of `dataDate`. */
function appendOwnDate(label: string, date: string | null, dataDate: string): string {
  return date === null || date === dataDate ? label : `${label} (${formatMonthDay(date)})`;
}

interface MetricFormat {
  formatValue: (value: number | null) => string;
  isSigned?: boolean;
}

const SIGNED_PERCENT: MetricFormat = { formatValue: formatSignedPercent, isSigned: true };
const MULTIPLE: MetricFormat = { formatValue: (value) => formatDecimal(value, 2) };

const FORMATS: Record<ProfileMetricName, MetricFormat> = {
  returnPct5d: SIGNED_PERCENT,
  returnPct20d: SIGNED_PERCENT,
  returnPct60d: SIGNED_PERCENT,
  volume: { formatValue: formatLots },
  volumeMultiple: MULTIPLE,
  dayTradePct: { formatValue: formatPercent },
  marginChangePct5d: SIGNED_PERCENT,
  foreignHoldingPct: { formatValue: formatPercent },
  largeHolderChangePoints: { formatValue: formatSignedPoints, isSigned: true },
  revenueGrowthPct: SIGNED_PERCENT,
  priceEarningsRatio: MULTIPLE,
  priceBookRatio: MULTIPLE,
};

export function describeProfileMetric(
  t: TFunction,
  { stock, dataDate }: StockDetail,
  name: ProfileMetricName,
): Statistic {
  const metric = stock.metrics[name];
  const { formatValue, isSigned } = FORMATS[name];
  const label = t(`stock.metrics.${name}`, { revenueMonth: formatDate(getReportedMonth(dataDate)) });
  return {
    label: appendOwnDate(label, metric.date, dataDate),
    value: formatValue(metric.value),
    color: isSigned ? getSignColor(metric.value) : undefined,
  };
}

/** The 20-day change needs the history, so a detail from the snapshot has only the holding itself. */
export function listForeignHoldingStatistics(t: TFunction, detail: StockDetail): Statistic[] {
  if (!detail.statistics) return [describeProfileMetric(t, detail, "foreignHoldingPct")];
  const { foreignHoldingDate: date, foreignHoldingPct, foreignHoldingChange } = detail.statistics;
  return [
    {
      label: appendOwnDate(t("stock.metrics.foreignHoldingPct"), date, detail.dataDate),
      value: formatPercent(foreignHoldingPct),
    },
    {
      label: t("stock.foreignHoldingChange"),
      value: formatSignedPoints(foreignHoldingChange),
      color: getSignColor(foreignHoldingChange),
    },
  ];
}
