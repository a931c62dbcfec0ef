// The part of a backtest that does not depend on the screen. It is computed once per publication.
import { getValue, isQuoted, type Series } from "../history/series";
import { getReturnCloses, getReturnOpens } from "../metrics/prices";
import type { ScoredHistory, ScoredSecurity } from "../metrics/strengthScore";
import { hasUnknownAdjustment } from "../metrics/unknownAdjustments";
import { computeAverageTradedValue } from "../metrics/volume";
import { HOLDING_PERIODS } from "../schemas/backtest";
import type { Computation } from "../utils/computation";
import { computeGrowthPct } from "../utils/numbers";

const MIN_AVERAGE_TRADED_VALUE = 10_000_000;
/** An open at the 10% limit cannot be bought. */
const MAX_OPENING_GAP_PCT = 9.5;

export interface TradableSecurity {
  security: ScoredSecurity;
  /** For each day, the next day's open in return prices. NaN when the security is not tradable on that day. */
  entryPrices: Series;
  /** Closes in return prices. */
  exitPrices: Series;
}

export interface MarketHorizon {
  holdingDays: number;
  /** For each day, the mean gross return of the tradable stocks, without ETFs. */
  marketReturns: Series;
}

export interface TradableMarket {
  history: ScoredHistory;
  securities: TradableSecurity[];
  horizons: MarketHorizon[];
}

/** Flows are published after the close, so a match is bought at the next day's open. */
function buildTradableSecurity(security: ScoredSecurity): TradableSecurity {
  const opens = getReturnOpens(security);
  const exitPrices = getReturnCloses(security);
  const entryPrices = exitPrices.map((close, dayIndex) => {
    const nextOpen = getValue(opens, dayIndex + 1);
    const isTradable =
      isQuoted(security, dayIndex) &&
      computeAverageTradedValue(security, dayIndex) >= MIN_AVERAGE_TRADED_VALUE &&
      computeGrowthPct(nextOpen, close) < MAX_OPENING_GAP_PCT;
    return isTradable ? nextOpen : NaN;
  });
  return { security, entryPrices, exitPrices };
}

/** Of a match on `dayIndex`. NaN when the security is not tradable, or the exit day or an adjustment is not stored. */
export function computeGrossReturnPct(tradable: TradableSecurity, dayIndex: number, holdingDays: number): number {
  if (hasUnknownAdjustment(tradable.security, "returns", dayIndex, dayIndex + holdingDays)) return NaN;
  const exitPrice = getValue(tradable.exitPrices, dayIndex + holdingDays);
  return computeGrowthPct(exitPrice, getValue(tradable.entryPrices, dayIndex));
}

function* computeMarketReturns(
  stocks: readonly TradableSecurity[],
  dayCount: number,
  holdingDays: number,
): Computation<Series> {
  const sums = new Float64Array(dayCount);
  const counts = new Float64Array(dayCount);
  for (const stock of stocks) {
    for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
      const returnPct = computeGrossReturnPct(stock, dayIndex, holdingDays);
      if (Number.isNaN(returnPct)) continue;
      sums[dayIndex] = getValue(sums, dayIndex) + returnPct;
      counts[dayIndex] = getValue(counts, dayIndex) + 1;
    }
    yield;
  }
  return sums.map((sum, dayIndex) => sum / getValue(counts, dayIndex));
}

export function* buildTradableMarket(history: ScoredHistory): Computation<TradableMarket> {
  const securities: TradableSecurity[] = [];
  for (const security of history.securities) {
    securities.push(buildTradableSecurity(security));
    yield;
  }
  const stocks = securities.filter(({ security }) => security.securityType === "STOCK");
  const horizons: MarketHorizon[] = [];
  for (const holdingDays of HOLDING_PERIODS) {
    horizons.push({
      holdingDays,
      marketReturns: yield* computeMarketReturns(stocks, history.dates.length, holdingDays),
    });
  }
  return { history, securities, horizons };
}
