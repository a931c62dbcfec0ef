import { getDate, getLastDayIndex, listDayIndexes, type SecurityHistory } from "../history/marketHistory";
import { getFigure, getValue, isQuoted } from "../history/series";
import { computeLargeHolderChange, computeRevenueGrowthPct } from "../metrics/company";
import { listDividendEvents } from "../metrics/dividendEvents";
import { getBuyShares, sumNetAmount, sumNetShares } from "../metrics/flows";
import { computeLendingFigures, findLendingIndex } from "../metrics/lending";
import { computeChangePct } from "../metrics/priceChange";
import { getAdjustmentRatio } from "../metrics/shareAdjustments";
import { computeStatistics } from "../metrics/statistics";
import { getStrengthScore, type ScoredHistory } from "../metrics/strengthScore";
import { INSTITUTIONS } from "../schemas/enums";
import { strengthScoreSchema } from "../schemas/figures";
import type { Snapshot } from "../schemas/snapshot";
import type {
  DailyFlow,
  DailyQuote,
  MonthlyRevenue,
  ShareholdingWeek,
  StockDetail,
  StockDetailQuery,
} from "../schemas/stockDetail";
import { mapValues } from "../utils/collections";
import { roundFigure, toNullable } from "../utils/numbers";
import { getLendingFigures } from "./lending";
import { getMetricValue, getStocksByCode } from "./listHelpers";
import { buildStockChart } from "./stockChart";
import { buildDetailHeader, selectFigures } from "./stockProfile";

export { getReportedMonth } from "../metrics/company";
export { LENDING_SUM_DAY_COUNT } from "./stockProfile";

const DETAIL_DAY_COUNT = 30;
const SHAREHOLDING_WEEK_COUNT = 26;
/** A year and one month, so that the latest month can be compared with the same month a year earlier. */
export const REVENUE_MONTH_COUNT = 13;

function buildDailyQuote(security: SecurityHistory, dayIndex: number): DailyQuote {
  return {
    date: getDate(security, dayIndex),
    open: toNullable(getFigure(security, "open", dayIndex)),
    high: toNullable(getFigure(security, "high", dayIndex)),
    low: toNullable(getFigure(security, "low", dayIndex)),
    close: toNullable(getFigure(security, "close", dayIndex)),
    volume: getFigure(security, "volume", dayIndex),
    changePct: roundFigure(computeChangePct(security, dayIndex)),
    adjustmentRatio: toNullable(getAdjustmentRatio(security, dayIndex, getLastDayIndex(security))),
  };
}

function buildDailyFlows(security: SecurityHistory, dayIndex: number): DailyFlow[] {
  return INSTITUTIONS.map((group) => {
    const buyShares = getValue(getBuyShares(security, group), dayIndex);
    const netShares = sumNetShares(security, group, dayIndex, 1);
    return {
      date: getDate(security, dayIndex),
      group,
      buyShares,
      sellShares: buyShares - netShares,
      netShares,
      netAmount: sumNetAmount(security, group, dayIndex, 1),
      hedgeNetShares: group === "DEALER" ? netShares - sumNetShares(security, "DEALER_OWN", dayIndex, 1) : null,
    };
  });
}

/** One row for each day that has the figures. */
function buildDailyRows<Figures>(
  security: SecurityHistory,
  dayIndexes: readonly number[],
  getFigures: (dayIndex: number) => Figures | null,
): (Figures & { date: string })[] {
  return dayIndexes.flatMap((dayIndex) => {
    const figures = getFigures(dayIndex);
    return figures === null ? [] : [{ date: getDate(security, dayIndex), ...figures }];
  });
}

function listShareholdings({ records }: SecurityHistory): ShareholdingWeek[] {
  return records.shareholdings
    .map((week, index, weeks) => {
      const { code: _code, ...figures } = week;
      return { ...figures, largeHolderChangePoints: roundFigure(computeLargeHolderChange(week, weeks[index - 1])) };
    })
    .slice(-SHAREHOLDING_WEEK_COUNT);
}

function listRevenues({ records }: SecurityHistory): MonthlyRevenue[] {
  return records.revenues.slice(-REVENUE_MONTH_COUNT).map((record) => ({
    month: record.month,
    revenue: record.revenue,
    growthPct: roundFigure(computeRevenueGrowthPct(record)),
  }));
}

/** Null for an unknown code. Dividends are newest first, and every other list is oldest first. */
export function queryStockDetail(
  snapshot: Snapshot,
  history: ScoredHistory,
  code: string,
  { chartDays = DETAIL_DAY_COUNT }: StockDetailQuery = {},
): StockDetail | null {
  const entry = getStocksByCode(snapshot).get(code);
  const security = history.securities.find((candidate) => candidate.code === code);
  if (!entry || !security) return null;

  const lastIndex = getLastDayIndex(history);
  const lendingIndex = findLendingIndex(history, lastIndex);
  const dayIndexes = listDayIndexes(lastIndex, DETAIL_DAY_COUNT);
  const quotedIndexes = dayIndexes.filter((dayIndex) => isQuoted(security, dayIndex));
  const lendingIndexes = dayIndexes.filter((dayIndex) => dayIndex <= lendingIndex);
  return {
    ...buildDetailHeader(snapshot, entry),
    quotes: quotedIndexes.map((dayIndex) => buildDailyQuote(security, dayIndex)),
    flows: quotedIndexes.flatMap((dayIndex) => buildDailyFlows(security, dayIndex)),
    // Earlier days use the share count of their time, so that a later split does not shrink their ratios.
    lending: buildDailyRows(security, lendingIndexes, (dayIndex) =>
      computeLendingFigures(security, dayIndex, dayIndex === lendingIndex ? lastIndex : dayIndex),
    ),
    scores: buildDailyRows(security, dayIndexes, (dayIndex) => getStrengthScore(security, dayIndex)),
    dividends: listDividendEvents(security, lastIndex).reverse(),
    shareholdings: listShareholdings(security),
    revenues: listRevenues(security),
    statistics: computeStatistics(security, lastIndex),
    chart: buildStockChart(security, chartDays),
  };
}

/** The part of a stock's detail that the snapshot alone supplies, for use offline. Null for an unknown code. */
export function queryPartialStockDetail(snapshot: Snapshot, code: string): StockDetail | null {
  const entry = getStocksByCode(snapshot).get(code);
  if (!entry) return null;
  const { dataDate, lendingDate } = snapshot;
  const lending = getLendingFigures(snapshot, entry.index);
  const score = strengthScoreSchema.safeParse(
    mapValues(strengthScoreSchema.shape, (_schema, metric) => getMetricValue(snapshot, entry.index, { metric })),
  ).data;
  return {
    ...buildDetailHeader(snapshot, entry),
    quotes: [],
    flows: [],
    lending: lending && lendingDate ? [{ date: lendingDate, ...lending }] : [],
    scores: score ? [{ date: dataDate, ...score }] : [],
    dividends: selectFigures(snapshot.dividends, code).reverse(),
    shareholdings: [],
    revenues: [],
    statistics: null,
    chart: null,
  };
}
