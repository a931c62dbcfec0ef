import { getQuarterName } from "../calendar/dates";
import { getDate, type SecurityHistory, type Timeline } from "../history/marketHistory";
import { AVERAGE_DAY_COUNT } from "../metrics/shareAdjustments";
import type { BacktestHorizon, BacktestQuarter, BacktestTrade } from "../schemas/backtest";
import type { SecurityType } from "../schemas/enums";
import { groupBy, mapValues } from "../utils/collections";
import { computeMean, computeMedian, computeSum, roundFigure, roundTo } from "../utils/numbers";
import { computeStandardError } from "./standardError";
import { getVerdict } from "./verdict";

/** Two fees of 0.1425%, and the transaction tax of 0.3% for a stock or 0.1% for an ETF. */
const COST_PCT: Record<SecurityType, number> = { STOCK: 0.585, ETF: 0.385 };
const MIN_OVERLAP_WINDOW_DAYS = 20;
const LATEST_TRADE_COUNT = 20;

export interface Trade {
  security: SecurityHistory;
  /** The day of the match. */
  dayIndex: number;
  grossReturnPct: number;
  excessReturnPct: number;
}

interface TestedDay {
  date: string;
  trades: Trade[];
  excessReturnSum: number;
}

function getNetReturnPct({ security, grossReturnPct }: Trade): number {
  return grossReturnPct - COST_PCT[security.securityType];
}

/** The days on which a trade can open and also end within the history. */
function listTestedDays({ dates }: Timeline, holdingDays: number, allTrades: readonly Trade[]): TestedDay[] {
  const tradesByDay = groupBy(allTrades, ({ dayIndex }) => dayIndex);
  return dates
    .map((date, dayIndex) => {
      const trades = tradesByDay.get(dayIndex) ?? [];
      return { date, trades, excessReturnSum: computeSum(trades.map((trade) => trade.excessReturnPct)) };
    })
    .slice(AVERAGE_DAY_COUNT - 1, -holdingDays);
}

function summarizeQuarters(days: readonly TestedDay[]): BacktestQuarter[] {
  return [...groupBy(days, ({ date }) => getQuarterName(date))].map(([quarter, quarterDays]) => {
    const signalCount = computeSum(quarterDays.map((day) => day.trades.length));
    const excessReturnSum = computeSum(quarterDays.map((day) => day.excessReturnSum));
    return { quarter, signalCount, excessReturnPct: roundFigure(excessReturnSum / signalCount) };
  });
}

function listLatestTrades(days: readonly TestedDay[], holdingDays: number): BacktestTrade[] {
  const newestFirst = [...days].reverse().flatMap(({ trades }) => trades.slice(0, LATEST_TRADE_COUNT));
  return newestFirst.slice(0, LATEST_TRADE_COUNT).map((trade) => {
    const { security, dayIndex } = trade;
    return {
      code: security.code,
      name: security.days[dayIndex]?.names[security.index] ?? security.code,
      entryDate: getDate(security, dayIndex + 1),
      exitDate: getDate(security, dayIndex + holdingDays),
      netReturnPct: roundTo(getNetReturnPct(trade), 2),
      excessReturnPct: roundTo(trade.excessReturnPct, 2),
    };
  });
}

export function summarizeTrades(timeline: Timeline, holdingDays: number, trades: readonly Trade[]): BacktestHorizon {
  const tradeCount = trades.length;
  const days = listTestedDays(timeline, holdingDays, trades);
  const netReturns = trades.map(getNetReturnPct);
  const excessReturnPct = computeSum(days.map((day) => day.excessReturnSum)) / tradeCount;
  const dailyResiduals = days.map((day) => day.excessReturnSum - day.trades.length * excessReturnPct);
  const windowLength = Math.max(MIN_OVERLAP_WINDOW_DAYS, 2 * holdingDays);
  const margin = 2 * computeStandardError(dailyResiduals, windowLength, tradeCount);
  const figures = {
    meanReturnPct: computeMean(netReturns),
    medianReturnPct: computeMedian(netReturns),
    marketReturnPct: computeMean(trades.map((trade) => trade.grossReturnPct)) - excessReturnPct,
    excessReturnPct,
    excessLowPct: excessReturnPct - margin,
    excessHighPct: excessReturnPct + margin,
    outperformPct: (100 * trades.filter((trade) => trade.excessReturnPct > 0).length) / tradeCount,
    // Rounded first, so that the error of a long sum does not decide which way 0.585 rounds.
    costPct: roundTo(computeMean(trades.map(({ security }) => COST_PCT[security.securityType])), 6),
  };
  const hasTrades = (day: TestedDay): boolean => day.trades.length > 0;
  const spanDays = days.findLastIndex(hasTrades) - days.findIndex(hasTrades);
  return {
    holdingDays,
    signalCount: tradeCount,
    ...mapValues(figures, roundFigure),
    verdict: getVerdict({ ...figures, holdingDays, tradeCount, spanDays }),
    quarters: summarizeQuarters(days),
    latestTrades: listLatestTrades(days, holdingDays),
  };
}
