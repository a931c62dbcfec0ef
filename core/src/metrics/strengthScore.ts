import type { MarketHistory } from "../history/marketHistory";
import { getHistoryLength, type SecurityHistory } from "../history/securityHistory";
import { getValue, setValue, sumWindow } from "../history/series";
import type { StrengthScore } from "../schemas/figures";
import { roundTo } from "../utils/numbers";
import { sumNetAmount } from "./flows";
import { AVERAGE_DAY_COUNT, computeAverageShares } from "./shareAdjustments";

export const SCORE_WEIGHTS = { flowPart: 50, lendingPart: 25, volumePart: 25 } as const;
const TREND_DAY_COUNT = 5;

interface ScoreInputs {
  security: SecurityHistory;
  flowRatio: number;
  shortIncrease: number;
  volumeRatio: number;
}

/** Null for a security outside the scored population. */
function computeScoreInputs(security: SecurityHistory, dayIndex: number, lendingIndex: number): ScoreInputs | null {
  const { series } = security;
  if (!security.isQuoted[dayIndex] || getHistoryLength(security, dayIndex) < AVERAGE_DAY_COUNT) return null;
  const averageTradedValue = sumWindow(series.tradedValue, dayIndex, AVERAGE_DAY_COUNT) / AVERAGE_DAY_COUNT;
  const averageVolume = computeAverageShares(security, series.volume, dayIndex);
  if (averageTradedValue === 0 || averageVolume === 0) return null;

  return {
    security,
    flowRatio: sumNetAmount(security, dayIndex, "ALL", TREND_DAY_COUNT) / averageTradedValue,
    shortIncrease:
      sumWindow(series.netSoldShares, lendingIndex, TREND_DAY_COUNT) +
      sumWindow(series.shortChange, lendingIndex, TREND_DAY_COUNT),
    volumeRatio: getValue(series.volume, dayIndex) / averageVolume,
  };
}

/** Returns a function that gives the count of `values` below its argument plus half the count equal to it. */
function createMidrankLookup(values: readonly number[]): (value: number) => number {
  const midranks = new Map<number, number>();
  new Float64Array(values).sort().forEach((value, index) => midranks.set(value, (midranks.get(value) ?? index) + 0.5));
  return (value) => midranks.get(value) ?? NaN;
}

/**
 * Scores the day's population. A missing lending report leaves the whole day unscored, because
 * percentiles need every member.
 */
export function writeScores({ securities, hasLending }: MarketHistory, dayIndex: number): void {
  const lendingIndex = hasLending.lastIndexOf(true, dayIndex);
  const population = [...securities.values()]
    .map((security) => computeScoreInputs(security, dayIndex, lendingIndex))
    .filter((inputs) => inputs !== null);
  if (population.some((inputs) => Number.isNaN(inputs.shortIncrease))) return;

  const size = population.length;
  const getFlowRank = createMidrankLookup(population.map((inputs) => inputs.flowRatio));
  const getShortRank = createMidrankLookup(population.map((inputs) => inputs.shortIncrease));
  const getVolumeRank = createMidrankLookup(population.map((inputs) => inputs.volumeRatio));
  for (const { security, flowRatio, shortIncrease, volumeRatio } of population) {
    const flowPoints = SCORE_WEIGHTS.flowPart * getFlowRank(flowRatio);
    const lendingPoints = SCORE_WEIGHTS.lendingPart * (size - getShortRank(shortIncrease));
    const volumePoints = SCORE_WEIGHTS.volumePart * getVolumeRank(volumeRatio);
    setValue(security.series.flowPart, dayIndex, flowPoints / size);
    setValue(security.series.lendingPart, dayIndex, lendingPoints / size);
    setValue(security.series.volumePart, dayIndex, volumePoints / size);
    // Dividing once keeps a sum that is exactly a half from rounding down.
    setValue(security.series.score, dayIndex, Math.round((flowPoints + lendingPoints + volumePoints) / size));
  }
}

export function getStrengthScore({ series }: SecurityHistory, dayIndex: number): StrengthScore | null {
  const score = getValue(series.score, dayIndex);
  if (Number.isNaN(score)) return null;
  return {
    score,
    flowPart: roundTo(getValue(series.flowPart, dayIndex), 2),
    lendingPart: roundTo(getValue(series.lendingPart, dayIndex), 2),
    volumePart: roundTo(getValue(series.volumePart, dayIndex), 2),
  };
}
