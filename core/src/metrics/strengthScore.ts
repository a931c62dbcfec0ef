import { listDayIndexes, type MarketHistory, type SecurityHistory, type Timeline } from "../history/marketHistory";
import { getValue, isQuoted, readActivitySeries } from "../history/series";
import type { StrengthScore } from "../schemas/figures";
import { buildRecord, listKeys, mapValues } from "../utils/collections";
import type { Computation } from "../utils/computation";
import { divideByPositive, roundTo } from "../utils/numbers";
import { sumNetAmount } from "./flows";
import { getNetSoldShares, hasLendingReports } from "./lending";
import { computeAverageTradedValue, computeVolumeMultiple } from "./volume";

export const SCORE_WEIGHTS = { flowPart: 50, lendingPart: 25, volumePart: 25 } as const;
const TREND_DAY_COUNT = 5;
/** The lending part uses no report older than this many trading days. */
const MAX_LENDING_AGE_DAYS = 10;

type ScorePart = keyof typeof SCORE_WEIGHTS;

/** By security index. NaN for a security outside the day's population. */
type DailyScores = Record<keyof StrengthScore, Float64Array>;

/** A score is a rank within the day's market, so it cannot be computed from one security alone. */
export interface ScoredSecurity extends SecurityHistory {
  dailyScores: readonly DailyScores[];
}
export type ScoredHistory = MarketHistory<ScoredSecurity>;

/** The value that each part ranks, indexed like `DailyScores`. A higher value scores higher. */
type RankedValues = Record<ScorePart, Float64Array>;

/** For each day, the latest five days that have the lending reports, or fewer. */
function listLendingWindows({ days }: Timeline): number[][] {
  const hasReports = days.map(hasLendingReports);
  return days.map((_day, dayIndex) =>
    listDayIndexes(dayIndex, MAX_LENDING_AGE_DAYS)
      .filter((index) => hasReports[index])
      .slice(-TREND_DAY_COUNT),
  );
}

function writeRankedValues(
  security: SecurityHistory,
  dailyValues: readonly RankedValues[],
  lendingWindows: readonly number[][],
): void {
  const netSoldShares = getNetSoldShares(security);
  const shortChanges = readActivitySeries(security, "margins", ["shortChange"]);
  dailyValues.forEach(({ flowPart, lendingPart, volumePart }, dayIndex) => {
    const lendingWindow = lendingWindows[dayIndex] ?? [];
    if (lendingWindow.length < TREND_DAY_COUNT || !isQuoted(security, dayIndex)) return;
    const netAmount = sumNetAmount(security, "ALL", dayIndex, TREND_DAY_COUNT);
    const flowRatio = divideByPositive(netAmount, computeAverageTradedValue(security, dayIndex));
    const volumeMultiple = computeVolumeMultiple(security, dayIndex);
    if (Number.isNaN(flowRatio) || Number.isNaN(volumeMultiple)) return;

    let shortIncrease = 0;
    for (const index of lendingWindow) shortIncrease += getValue(netSoldShares, index) + getValue(shortChanges, index);
    flowPart[security.index] = flowRatio;
    lendingPart[security.index] = -shortIncrease;
    volumePart[security.index] = volumeMultiple;
  });
}

/** For each value, the count of values below it plus half the count of values equal to it. NaN stays NaN. */
function computeMidranks(values: Float64Array, populationSize: number): Float64Array {
  // NaN sorts last.
  const ascending = values.slice().sort();
  const midranks = new Map<number, number>();
  let belowCount = 0;
  while (belowCount < populationSize) {
    const value = ascending[belowCount] as number;
    let equalCount = 1;
    while (ascending[belowCount + equalCount] === value) equalCount += 1;
    midranks.set(value, belowCount + equalCount / 2);
    belowCount += equalCount;
  }
  return values.map((value) => midranks.get(value) ?? NaN);
}

function scoreDay(values: RankedValues): DailyScores {
  const populationSize = values.flowPart.filter((value) => !Number.isNaN(value)).length;
  const points = mapValues(SCORE_WEIGHTS, (weight, part) =>
    computeMidranks(values[part], populationSize).map((rank) => weight * rank),
  );
  const totalPoints = points.flowPart.map(
    (flowPoints, index) => flowPoints + getValue(points.lendingPart, index) + getValue(points.volumePart, index),
  );
  return {
    // Dividing once keeps a sum that is exactly a half from rounding down.
    score: totalPoints.map((total) => Math.round(total / populationSize)),
    ...mapValues(points, (partPoints) => partPoints.map((value) => value / populationSize)),
  };
}

/** Returns a history whose securities also have their scores. `history` is not changed. */
export function* scoreHistory(history: MarketHistory): Computation<ScoredHistory> {
  const lendingWindows = listLendingWindows(history);
  const indexCount = Math.max(-1, ...history.securities.map(({ index }) => index)) + 1;
  const dailyValues = history.dates.map(() => mapValues(SCORE_WEIGHTS, () => new Float64Array(indexCount).fill(NaN)));
  for (const security of history.securities) {
    writeRankedValues(security, dailyValues, lendingWindows);
    yield;
  }
  const dailyScores: DailyScores[] = [];
  for (const values of dailyValues) {
    dailyScores.push(scoreDay(values));
    yield;
  }
  return { ...history, securities: history.securities.map((security) => ({ ...security, dailyScores })) };
}

/** NaN without a score. */
export function getScoreValue(security: ScoredSecurity, name: keyof StrengthScore, dayIndex: number): number {
  return security.dailyScores[dayIndex]?.[name][security.index] ?? NaN;
}

export function getStrengthScore(security: ScoredSecurity, dayIndex: number): StrengthScore | null {
  if (Number.isNaN(getScoreValue(security, "score", dayIndex))) return null;
  const names = ["score" as const, ...listKeys(SCORE_WEIGHTS)];
  return buildRecord(names, (name) => roundTo(getScoreValue(security, name, dayIndex), 2));
}
