import { listDayIndexes, type SecurityHistory } from "../history/marketHistory";
import { findLastReportedIndex, getFigure, getLatestFigure, getValue } from "../history/series";
import { type Institution, INSTITUTIONS } from "../schemas/enums";
import type { StockStatistics } from "../schemas/stockDetail";
import { computeGrowthPct, roundFigure, toNullable } from "../utils/numbers";
import { getBuyShares } from "./flows";
import { AVERAGE_DAY_COUNT, getAdjustmentRatio } from "./shareAdjustments";

/** Each day's average price weighted by the group's purchases, per current share. NaN without purchases. */
function estimateCost(security: SecurityHistory, group: Institution, lastIndex: number): number {
  if (lastIndex + 1 < AVERAGE_DAY_COUNT) return NaN;
  let totalAmount = 0;
  let totalShares = 0;
  for (const dayIndex of listDayIndexes(lastIndex, AVERAGE_DAY_COUNT)) {
    const volume = getFigure(security, "volume", dayIndex);
    if (!volume) continue;
    const buyShares = getValue(getBuyShares(security, group), dayIndex);
    totalAmount += (buyShares * getFigure(security, "tradedValue", dayIndex)) / volume;
    totalShares += buyShares * getAdjustmentRatio(security, dayIndex, lastIndex);
  }
  return totalAmount / totalShares;
}

export function computeStatistics(security: SecurityHistory, lastIndex: number): StockStatistics {
  const latestClose = getLatestFigure(security, "close", lastIndex);
  // The holding report arrives hours after the quotes, so its window ends on its own latest day.
  const holdingIndex = findLastReportedIndex(security, "foreignHoldingPct", lastIndex);
  const holdingPct = getFigure(security, "foreignHoldingPct", holdingIndex);
  const earlierHoldingPct = getFigure(security, "foreignHoldingPct", holdingIndex - AVERAGE_DAY_COUNT);
  return {
    foreignHoldingDate: security.dates[holdingIndex] ?? null,
    foreignHoldingPct: toNullable(holdingPct),
    foreignHoldingChange: roundFigure(holdingPct - earlierHoldingPct),
    estimatedCosts: INSTITUTIONS.map((group) => {
      const cost = estimateCost(security, group, lastIndex);
      return { group, cost: roundFigure(cost), closeVersusCostPct: roundFigure(computeGrowthPct(latestClose, cost)) };
    }),
  };
}
