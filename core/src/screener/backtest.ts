import { getLastDayIndex, type MarketHistory } from "../history/marketHistory";
import type { SecurityHistory } from "../history/securityHistory";
import { getValue } from "../history/series";
import { sumNetAmount } from "../metrics/flows";
import { type CashFlow, computeHoldingReturnPct, listCashFlows } from "../metrics/holdingReturn";
import type { Backtest, BacktestHorizon } from "../schemas/responses";
import type { Screen } from "../schemas/screen";
import { computeMean, computeMedian, roundTo, toNullable } from "../utils/numbers";
import { combinePredicates, createConditionPredicate, type FigureReader, getRequiredDayCount } from "./conditions";

const HOLDING_DAY_COUNTS = [5, 10, 20] as const;

/** With fewer signals than this, the app says that there are too few to judge. */
export const MIN_RELIABLE_SIGNAL_COUNT = 30;

interface Candidate {
  security: SecurityHistory;
  cashFlows: CashFlow[];
}

interface HorizonSamples {
  holdingDays: number;
  signalReturns: number[];
  /** For each signal, the equal-weighted market's return over the same days. */
  marketReturns: number[];
  outperformCount: number;
}

/** The securities that matched on the evening of `dayIndex`. */
export function listSignals(history: MarketHistory, screen: Screen, dayIndex: number): SecurityHistory[] {
  const lastIndex = getLastDayIndex(history);
  const reader: FigureReader<SecurityHistory> = {
    getNetAmount: (security, dayOffset, group, period) => sumNetAmount(security, lastIndex - dayOffset, group, period),
    getScore: (security, dayOffset) => getValue(security.series.score, lastIndex - dayOffset),
  };
  const predicates = screen.conditions.map((condition) => createConditionPredicate(condition, reader));
  const matchesScreen = combinePredicates(screen.logic, predicates);
  return [...history.securities.values()].filter(
    (security) => security.isQuoted[dayIndex] && matchesScreen(security, lastIndex - dayIndex),
  );
}

/** Flows are published after the close, so entry is the next day's open. That day is the first holding day. */
function listReturns(candidates: readonly Candidate[], signalIndex: number, holdingDays: number): number[] {
  return candidates
    .map(({ security, cashFlows }) =>
      computeHoldingReturnPct(security, cashFlows, signalIndex + 1, signalIndex + holdingDays),
    )
    .filter((returnPct) => !Number.isNaN(returnPct));
}

function summarizeHorizon(samples: HorizonSamples): BacktestHorizon {
  const signalCount = samples.signalReturns.length;
  const roundPercent = (value: number): number | null => toNullable(roundTo(value, 2));
  return {
    holdingDays: samples.holdingDays,
    signalCount,
    meanReturnPct: roundPercent(computeMean(samples.signalReturns)),
    medianReturnPct: roundPercent(computeMedian(samples.signalReturns)),
    marketReturnPct: roundPercent(computeMean(samples.marketReturns)),
    outperformPct: roundPercent((samples.outperformCount / signalCount) * 100),
  };
}

/** Awaits `yieldControl` before each signal day, so that a server can answer other requests meanwhile. */
export async function runBacktest(
  history: MarketHistory,
  screen: Screen,
  yieldControl?: () => Promise<unknown>,
): Promise<Backtest> {
  const firstIndex = Math.max(...screen.conditions.map(getRequiredDayCount)) - 1;
  const lastIndex = getLastDayIndex(history);
  const market = [...history.securities.values()].map((security) => ({
    security,
    cashFlows: listCashFlows(security, history.dates),
  }));
  const horizons = HOLDING_DAY_COUNTS.map((holdingDays): HorizonSamples => ({
    holdingDays,
    signalReturns: [],
    marketReturns: [],
    outperformCount: 0,
  }));

  for (let signalIndex = firstIndex; signalIndex + HOLDING_DAY_COUNTS[0] <= lastIndex; signalIndex += 1) {
    await yieldControl?.();
    const signals = new Set(listSignals(history, screen, signalIndex));
    if (signals.size === 0) continue;
    const selected = market.filter(({ security }) => signals.has(security));
    for (const horizon of horizons.filter(({ holdingDays }) => signalIndex + holdingDays <= lastIndex)) {
      const marketReturn = computeMean(listReturns(market, signalIndex, horizon.holdingDays));
      for (const signalReturn of listReturns(selected, signalIndex, horizon.holdingDays)) {
        horizon.signalReturns.push(signalReturn);
        horizon.marketReturns.push(marketReturn);
        if (signalReturn > marketReturn) horizon.outperformCount += 1;
      }
    }
  }
  return {
    dataDate: history.dataDate,
    fromDate: history.dates[firstIndex] ?? null,
    horizons: horizons.map(summarizeHorizon),
  };
}
