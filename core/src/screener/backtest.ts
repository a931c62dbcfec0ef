import { getLastDayIndex, type MarketHistory } from "../history/marketHistory";
import type { SecurityHistory } from "../history/securityHistory";
import { getValue } from "../history/series";
import { sumNetAmount } from "../metrics/flows";
import { computeHoldingReturnPct, listCashFlows } from "../metrics/holdingReturn";
import type { Backtest, BacktestHorizon } from "../schemas/responses";
import type { Screen } from "../schemas/screen";
import { computeMedian, computeSum, roundTo, toNullable } from "../utils/numbers";
import { combinePredicates, createConditionPredicate, type FigureReader, getRequiredDayCount } from "./conditions";

const HOLDING_DAY_COUNTS = [5, 10, 20] as const;
const SECURITIES_PER_YIELD = 50;

/** With fewer signals than this, the app says that there are too few to judge. */
export const MIN_RELIABLE_SIGNAL_COUNT = 30;

/** The returns of buying on the day after `dayIndex`, for one holding period. */
interface DaySamples {
  dayIndex: number;
  signalReturns: number[];
  marketReturnSum: number;
  marketSize: number;
}

interface HorizonSamples {
  holdingDays: number;
  days: DaySamples[];
}

/** Returns a function that tells, for each day of `history`, whether a security matched on that evening. */
export function createSignalEvaluator(
  history: MarketHistory,
  screen: Screen,
): (security: SecurityHistory) => boolean[] {
  const lastIndex = getLastDayIndex(history);
  const reader: FigureReader<SecurityHistory> = {
    createNetAmountGetter: (group, period) => (security, dayOffset) =>
      sumNetAmount(security, lastIndex - dayOffset, group, period),
    getScore: (security, dayOffset) => getValue(security.series.score, lastIndex - dayOffset),
  };
  const predicates = screen.conditions.map((condition) => createConditionPredicate(condition, reader));
  const matchesScreen = combinePredicates(screen.logic, predicates);
  return (security) =>
    security.isQuoted.map((isQuoted, dayIndex) => isQuoted && matchesScreen(security, lastIndex - dayIndex));
}

/** Covers the days from `firstIndex` whose holding period ends inside `history`. */
function createHorizon(history: MarketHistory, firstIndex: number, holdingDays: number): HorizonSamples {
  const dayIndexes = [...history.dates.keys()].slice(firstIndex, -holdingDays);
  return {
    holdingDays,
    days: dayIndexes.map((dayIndex) => ({ dayIndex, signalReturns: [], marketReturnSum: 0, marketSize: 0 })),
  };
}

function summarizeHorizon({ holdingDays, days }: HorizonSamples): BacktestHorizon {
  const signalReturns: number[] = [];
  let marketReturnSum = 0;
  let outperformCount = 0;
  for (const day of days) {
    const marketReturn = day.marketReturnSum / day.marketSize;
    for (const signalReturn of day.signalReturns) {
      signalReturns.push(signalReturn);
      marketReturnSum += marketReturn;
      if (signalReturn > marketReturn) outperformCount += 1;
    }
  }
  const signalCount = signalReturns.length;
  const roundPercent = (value: number): number | null => toNullable(roundTo(value, 2));
  return {
    holdingDays,
    signalCount,
    meanReturnPct: roundPercent(computeSum(signalReturns) / signalCount),
    medianReturnPct: roundPercent(computeMedian(signalReturns)),
    marketReturnPct: roundPercent(marketReturnSum / signalCount),
    outperformPct: roundPercent((outperformCount / signalCount) * 100),
  };
}

/** Awaits `yieldControl` between short steps, so that a server can answer other requests meanwhile. */
export async function runBacktest(
  history: MarketHistory,
  screen: Screen,
  yieldControl?: () => Promise<unknown>,
): Promise<Backtest> {
  const firstIndex = Math.max(...screen.conditions.map(getRequiredDayCount)) - 1;
  const evaluateSignals = createSignalEvaluator(history, screen);
  const samples = HOLDING_DAY_COUNTS.map((holdingDays) => createHorizon(history, firstIndex, holdingDays));

  function addSamples(security: SecurityHistory): void {
    const isSignal = evaluateSignals(security);
    const cashFlows = listCashFlows(security, history.dates);
    for (const { holdingDays, days } of samples) {
      for (const day of days) {
        // Flows are published after the close, so entry is the next day's open. That day is the first holding day.
        const returnPct = computeHoldingReturnPct(security, cashFlows, day.dayIndex + 1, day.dayIndex + holdingDays);
        if (Number.isNaN(returnPct)) continue;
        day.marketReturnSum += returnPct;
        day.marketSize += 1;
        if (isSignal[day.dayIndex]) day.signalReturns.push(returnPct);
      }
    }
  }

  for (const [index, security] of [...history.securities.values()].entries()) {
    if (index % SECURITIES_PER_YIELD === 0) await yieldControl?.();
    addSamples(security);
  }
  const horizons: BacktestHorizon[] = [];
  for (const horizonSamples of samples) {
    await yieldControl?.();
    horizons.push(summarizeHorizon(horizonSamples));
  }
  return { dataDate: history.dataDate, fromDate: history.dates[firstIndex] ?? null, horizons };
}
