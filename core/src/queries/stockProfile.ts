import type { MetricId, MetricReference } from "../metrics/registry";
import { type Group, GROUPS, PERIODS } from "../schemas/enums";
import type { Snapshot } from "../schemas/snapshot";
import type { ProfileMetricName, StockDetail, StockProfile } from "../schemas/stockDetail";
import { getMetricDate } from "../snapshot/missingReports";
import { buildRecord, mapValues } from "../utils/collections";
import { getMetricValue, type IndexedStock } from "./listHelpers";
import { buildWatchRow } from "./watchSummary";

/** The longest sum among the lending figures, in trading days. */
export const LENDING_SUM_DAY_COUNT = 10;

const PROFILE_METRICS: Record<ProfileMetricName, MetricReference> = {
  returnPct5d: { metric: "returnPct", days: 5 },
  returnPct20d: { metric: "returnPct", days: 20 },
  returnPct60d: { metric: "returnPct", days: 60 },
  volume: { metric: "volume" },
  volumeMultiple: { metric: "volumeMultiple" },
  dayTradePct: { metric: "dayTradePct" },
  marginChangePct5d: { metric: "marginChangePct", days: 5 },
  foreignHoldingPct: { metric: "foreignHoldingPct" },
  largeHolderChangePoints: { metric: "largeHolderChangePoints" },
  revenueGrowthPct: { metric: "revenueGrowthPct" },
  priceEarningsRatio: { metric: "priceEarningsRatio" },
  priceBookRatio: { metric: "priceBookRatio" },
};

export function selectFigures<Row extends { code: string }>(rows: readonly Row[], code: string): Omit<Row, "code">[] {
  return rows.filter((row) => row.code === code).map(({ code: _code, ...figures }) => figures);
}

function buildStockProfile(snapshot: Snapshot, entry: IndexedStock): StockProfile {
  const { code, industry, change, priceLimit } = entry.stock;
  const getGroupValues = (metric: MetricId, days?: number): Record<Group, number> =>
    buildRecord(GROUPS, (group) => getMetricValue(snapshot, entry.index, { metric, group, days }) ?? 0);
  return {
    ...buildWatchRow(snapshot, entry),
    industry,
    change,
    priceLimit,
    metrics: mapValues(PROFILE_METRICS, (reference) => ({
      date: getMetricDate(snapshot, reference.metric),
      value: getMetricValue(snapshot, entry.index, reference),
    })),
    streakDays: getGroupValues("streakDays"),
    periodFlows: PERIODS.filter((period) => period <= snapshot.historyDayCount).map((period) => ({
      period,
      netShares: getGroupValues("netShares", period),
    })),
    yearlyYield: selectFigures(snapshot.yields, code)[0] ?? null,
  };
}

/** The fields that a detail takes from the snapshot, with or without the daily history. */
export function buildDetailHeader(
  snapshot: Snapshot,
  entry: IndexedStock,
): Pick<StockDetail, "dataDate" | "missingReports" | "stock"> {
  const { dataDate, recentDates, missingReports } = snapshot;
  const summedDates = recentDates.slice(-LENDING_SUM_DAY_COUNT);
  return {
    dataDate,
    missingReports: missingReports
      .map((report) => ({ ...report, dates: report.dates.filter((date) => summedDates.includes(date)) }))
      .filter(({ market, dates }) => market === entry.stock.market && dates.length > 0),
    stock: buildStockProfile(snapshot, entry),
  };
}
