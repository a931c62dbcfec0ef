import { findEffectiveIndex, type SecurityHistory } from "../history/marketHistory";
import { getFigure } from "../history/series";
import type { PriceLimit, SecurityType } from "../schemas/enums";
import { computeGrowthPct, roundTo, roundToCents } from "../utils/numbers";

const DAILY_LIMIT_RATIO = 0.1;

/** The exchanges' price steps. Each applies to prices below `maxPrice`. */
const TICK_SIZES: Record<SecurityType, { maxPrice: number; tickSize: number }[]> = {
  STOCK: [
    { maxPrice: 10, tickSize: 0.01 },
    { maxPrice: 50, tickSize: 0.05 },
    { maxPrice: 100, tickSize: 0.1 },
    { maxPrice: 500, tickSize: 0.5 },
    { maxPrice: 1000, tickSize: 1 },
    { maxPrice: Infinity, tickSize: 5 },
  ],
  ETF: [
    { maxPrice: 50, tickSize: 0.01 },
    { maxPrice: Infinity, tickSize: 0.05 },
  ],
};

/** The exchanges report no change on an ex-date or after a split, so that day's event supplies the base price. */
function getBasePrice(security: SecurityHistory, dayIndex: number): number {
  const change = getFigure(security, "change", dayIndex);
  if (!Number.isNaN(change)) return getFigure(security, "close", dayIndex) - change;
  const event = security.records.priceEvents.findLast(({ date }) => findEffectiveIndex(security, date) === dayIndex);
  return event?.basePrice ?? NaN;
}

/** In NT$. */
export function computeChange(security: SecurityHistory, dayIndex: number): number {
  return getFigure(security, "close", dayIndex) - getBasePrice(security, dayIndex);
}

export function computeChangePct(security: SecurityHistory, dayIndex: number): number {
  return computeGrowthPct(getFigure(security, "close", dayIndex), getBasePrice(security, dayIndex));
}

function roundToTick(price: number, securityType: SecurityType, round: (tickCount: number) => number): number {
  const tickSize = TICK_SIZES[securityType].find(({ maxPrice }) => price < maxPrice)?.tickSize ?? NaN;
  return roundToCents(round(roundTo(price / tickSize, 6)) * tickSize);
}

/** Whether the close is the last price step within 10% of the base price. */
export function findPriceLimit(security: SecurityHistory, dayIndex: number): PriceLimit | null {
  const close = getFigure(security, "close", dayIndex);
  const basePrice = getBasePrice(security, dayIndex);
  if (close === roundToTick(basePrice * (1 + DAILY_LIMIT_RATIO), security.securityType, Math.floor)) return "UP";
  if (close === roundToTick(basePrice * (1 - DAILY_LIMIT_RATIO), security.securityType, Math.ceil)) return "DOWN";
  return null;
}
