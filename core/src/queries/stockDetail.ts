import { getLastDayIndex, type MarketHistory } from "../history/marketHistory";
import type { SecurityHistory } from "../history/securityHistory";
import { getValue } from "../history/series";
import { buildDividendEvent, computeDividendRecovery } from "../metrics/dividendEvents";
import { getFlowSum, GROUP_INDEX, mapGroups } from "../metrics/flows";
import { computeLendingFigures } from "../metrics/lending";
import { computeChangePct } from "../metrics/priceChange";
import { getAdjustmentRatio } from "../metrics/shareAdjustments";
import { computeStatistics } from "../metrics/statistics";
import { getStrengthScore } from "../metrics/strengthScore";
import { INSTITUTIONS, PERIODS } from "../schemas/enums";
import type { Snapshot } from "../schemas/snapshot";
import type { DailyFlow, DailyQuote, StockDetail, StockProfile } from "../schemas/stockDetail";
import { roundTo, toNullable } from "../utils/numbers";
import { getStocksByCode } from "./listHelpers";
import { buildWatchRow } from "./watchSummary";

const DETAIL_DAY_COUNT = 30;

interface Day {
  date: string;
  dayIndex: number;
}

function selectFigures<Row extends { code: string }>(table: readonly Row[], code: string): Omit<Row, "code">[] {
  return table.filter((row) => row.code === code).map(({ code: _code, ...figures }) => figures);
}

function buildStockProfile(snapshot: Snapshot, code: string): StockProfile | null {
  const stock = getStocksByCode(snapshot).get(code);
  if (!stock) return null;
  return {
    ...buildWatchRow(stock),
    industry: stock.industry,
    streakDays: mapGroups((group) => stock.streakDays[GROUP_INDEX[group]]),
    periodFlows: PERIODS.filter((period) => period <= snapshot.historyDayCount).map((period) => ({
      period,
      netShares: mapGroups((group) => getFlowSum(stock.netShares, group, period)),
    })),
    yearlyYield: selectFigures(snapshot.yields, code)[0] ?? null,
  };
}

function buildDailyQuote(security: SecurityHistory, { date, dayIndex }: Day, lastIndex: number): DailyQuote {
  const { series } = security;
  return {
    date,
    open: toNullable(getValue(series.open, dayIndex)),
    high: toNullable(getValue(series.high, dayIndex)),
    low: toNullable(getValue(series.low, dayIndex)),
    close: toNullable(getValue(series.close, dayIndex)),
    volume: getValue(series.volume, dayIndex),
    changePct: toNullable(roundTo(computeChangePct(security, dayIndex), 2)),
    adjustmentRatio: getAdjustmentRatio(security, dayIndex, lastIndex),
  };
}

function buildDailyFlows(security: SecurityHistory, { date, dayIndex }: Day): DailyFlow[] {
  return INSTITUTIONS.map((group) => {
    const flows = security.flows[group];
    const buyShares = getValue(flows.buyShares, dayIndex);
    const netShares = getValue(flows.netShares, dayIndex);
    return {
      date,
      group,
      buyShares,
      sellShares: buyShares - netShares,
      netShares,
      netAmount: getValue(flows.netAmounts, dayIndex),
      hedgeNetShares: group === "DEALER" ? getValue(security.series.hedgeNetShares, dayIndex) : null,
    };
  });
}

/** One row for each day that has the figures. */
function buildDailyRows<Figures>(
  days: readonly Day[],
  getFigures: (dayIndex: number) => Figures | null,
): (Figures & { date: string })[] {
  return days.flatMap(({ date, dayIndex }) => {
    const figures = getFigures(dayIndex);
    return figures === null ? [] : [{ date, ...figures }];
  });
}

/** Null for an unknown code. Daily lists are oldest first and dividends newest first. */
export function queryStockDetail(snapshot: Snapshot, history: MarketHistory, code: string): StockDetail | null {
  const stock = buildStockProfile(snapshot, code);
  const security = history.securities.get(code);
  if (!stock || !security) return null;

  const lastIndex = getLastDayIndex(history);
  const days = history.dates.map((date, dayIndex) => ({ date, dayIndex })).slice(-DETAIL_DAY_COUNT);
  const quotedDays = days.filter(({ dayIndex }) => security.isQuoted[dayIndex]);
  const lendingDays = days.filter(({ dayIndex }) => dayIndex <= history.lendingIndex);
  return {
    dataDate: snapshot.dataDate,
    stock,
    quotes: quotedDays.map((day) => buildDailyQuote(security, day, lastIndex)),
    flows: quotedDays.flatMap((day) => buildDailyFlows(security, day)),
    lending: buildDailyRows(lendingDays, (dayIndex) => computeLendingFigures(history, security, dayIndex)),
    scores: buildDailyRows(days, (dayIndex) => getStrengthScore(security, dayIndex)),
    dividends: [...security.dividends].reverse().map((dividend) => ({
      ...buildDividendEvent(history, security, dividend),
      recovery: computeDividendRecovery(history, security, dividend),
    })),
    statistics: computeStatistics(security, lastIndex),
  };
}

/** The part of a stock's detail that the snapshot alone supplies, for use offline. Null for an unknown code. */
export function queryPartialStockDetail(snapshot: Snapshot, code: string): StockDetail | null {
  const stock = buildStockProfile(snapshot, code);
  if (!stock) return null;
  const { dataDate, lendingDate } = snapshot;
  return {
    dataDate,
    stock,
    quotes: [],
    flows: [],
    lending: selectFigures(snapshot.lending, code).map((figures) => ({ date: lendingDate ?? dataDate, ...figures })),
    scores: selectFigures(snapshot.scores, code).map((score) => ({ date: dataDate, ...score })),
    dividends: selectFigures(snapshot.dividends, code)
      .reverse()
      .map((event) => ({ ...event, recovery: null })),
    statistics: null,
  };
}
