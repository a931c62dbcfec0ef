import { computeGrowthPct, type MonthlyRevenue, REVENUE_MONTH_COUNT, roundFigure, shiftDate } from "@lotwise/core";
import { formatCompactAmount } from "./formatNumber";

/** The figures are null for a month that is not stored. */
export interface RevenueMonth {
  month: string;
  revenue: number | null;
  growthPct: number | null;
  /** Over the month before. */
  monthlyGrowthPct: number | null;
}

function getPreviousMonth(month: string): string {
  return shiftDate(`${month}-01`, -1).slice(0, 7);
}

/** The 13 consecutive months that end with the latest of `revenues`, oldest first. */
export function listRevenueMonths(revenues: readonly MonthlyRevenue[]): RevenueMonth[] {
  const rowsByMonth = new Map(revenues.map((row) => [row.month, row]));
  const months: RevenueMonth[] = [];
  for (
    let month = revenues.at(-1)?.month;
    month && months.length < REVENUE_MONTH_COUNT;
    month = getPreviousMonth(month)
  ) {
    const { revenue = null, growthPct = null } = rowsByMonth.get(month) ?? {};
    const previousRevenue = rowsByMonth.get(getPreviousMonth(month))?.revenue;
    const monthlyGrowthPct = roundFigure(computeGrowthPct(revenue ?? NaN, previousRevenue ?? NaN));
    months.unshift({ month, revenue, growthPct, monthlyGrowthPct });
  }
  return months;
}

/** A financial company's revenue can be negative. */
export function formatRevenue(revenue: number | null, language: string): string {
  return formatCompactAmount(revenue, language).replace("+", "");
}
