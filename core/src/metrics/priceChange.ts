import type { SecurityHistory } from "../history/securityHistory";
import { getValue } from "../history/series";

/** The exchanges report no change on an ex-date or after a split, so that day's event supplies the base price. */
export function computeChangePct({ series, basePrices }: SecurityHistory, dayIndex: number): number {
  const close = getValue(series.close, dayIndex);
  const change = getValue(series.change, dayIndex);
  const basePrice = Number.isNaN(change) ? (basePrices.get(dayIndex) ?? NaN) : close - change;
  return (close / basePrice - 1) * 100;
}
