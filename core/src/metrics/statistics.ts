import type { SecurityHistory } from "../history/securityHistory";
import { findLastKnownIndex, getLastKnownValue, getValue } from "../history/series";
import { type Institution, INSTITUTIONS } from "../schemas/enums";
import type { StockStatistics } from "../schemas/stockDetail";
import { roundTo, toNullable } from "../utils/numbers";
import { AVERAGE_DAY_COUNT, getAdjustmentRatio } from "./shareAdjustments";

/** Each day's average price weighted by the group's purchases, per current share. NaN without purchases. */
function estimateCost(security: SecurityHistory, group: Institution, lastIndex: number): number {
  if (lastIndex + 1 < AVERAGE_DAY_COUNT) return NaN;
  let totalAmount = 0;
  let totalShares = 0;
  for (let dayIndex = lastIndex - AVERAGE_DAY_COUNT + 1; dayIndex <= lastIndex; dayIndex += 1) {
    const volume = getValue(security.series.volume, dayIndex);
    if (volume === 0) continue;
    const buyShares = getValue(security.flows[group].buyShares, dayIndex);
    totalAmount += (buyShares * getValue(security.series.tradedValue, dayIndex)) / volume;
    totalShares += buyShares * getAdjustmentRatio(security, dayIndex, lastIndex);
  }
  return totalAmount / totalShares;
}

export function computeStatistics(security: SecurityHistory, lastIndex: number): StockStatistics {
  const { close, foreignHoldingPct } = security.series;
  const latestClose = getLastKnownValue(close, lastIndex);
  // The holding report arrives hours after the quotes, so its window ends on its own latest day.
  const holdingIndex = findLastKnownIndex(foreignHoldingPct, lastIndex);
  const holdingPct = getValue(foreignHoldingPct, holdingIndex);
  const earlierHoldingPct = getValue(foreignHoldingPct, holdingIndex - AVERAGE_DAY_COUNT);
  return {
    foreignHoldingPct: toNullable(holdingPct),
    foreignHoldingChange: toNullable(roundTo(holdingPct - earlierHoldingPct, 2)),
    estimatedCosts: INSTITUTIONS.map((group) => {
      const cost = estimateCost(security, group, lastIndex);
      return {
        group,
        cost: toNullable(roundTo(cost, 2)),
        closeVersusCostPct: toNullable(roundTo((latestClose / cost - 1) * 100, 2)),
      };
    }),
  };
}
