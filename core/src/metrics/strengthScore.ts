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

/** The securities that get a score on one day, with the value that each part ranks. A higher value scores higher. */
interface Population {
  securityIndexes: number[];
  values: Record<ScorePart, number[]>;
}

/** For each day, the latest five days that have the lending reports, or fewer. */
function listLendingWindows({ days }: Timeline): number[][] {
  const hasReports = days.map(hasLendingReports);
  return days.map((_day, dayIndex) =>
    listDayIndexes(dayIndex, MAX_LENDING_AGE_DAYS)
      .filter((index) => hasReports[index])
      .slice(-TREND_DAY_COUNT),
  );
}

function addToPopulations(
  security: SecurityHistory,
  populations: readonly Population[],
  lendingWindows: readonly number[][],
): void {
  const netSoldShares = getNetSoldShares(security);
  const shortChanges = readActivitySeries(security, "margins", ["shortChange"]);
  populations.forEach(({ securityIndexes, values }, dayIndex) => {
    const lendingWindow = lendingWindows[dayIndex] ?? [];
    if (lendingWindow.length < TREND_DAY_COUNT || !isQuoted(security, dayIndex)) return;
    const netAmount = sumNetAmount(security, "ALL", dayIndex, TREND_DAY_COUNT);
    const flowRatio = divideByPositive(netAmount, computeAverageTradedValue(security, dayIndex));
    const volumeMultiple = computeVolumeMultiple(security, dayIndex);
    if (Number.isNaN(flowRatio) || Number.isNaN(volumeMultiple)) return;

    let shortIncrease = 0;
    for (const index of lendingWindow) shortIncrease += getValue(netSoldShares, index) + getValue(shortChanges, index);
    securityIndexes.push(security.index);
    values.flowPart.push(flowRatio);
    values.lendingPart.push(-shortIncrease);
    values.volumePart.push(volumeMultiple);
  });
}

/** For each value, the count of values below it plus half the count of values equal to it. */
function computeMidranks(values: readonly number[]): number[] {
  const ascending = new Float64Array(values).sort();
  const midranks = new Map<number, number>();
  let belowCount = 0;
  while (belowCount < ascending.length) {
    const value = ascending[belowCount] as number;
    let equalCount = 1;
    while (ascending[belowCount + equalCount] === value) equalCount += 1;
    midranks.set(value, belowCount + equalCount / 2);
    belowCount += equalCount;
  }
  return values.map((value) => midranks.get(value) ?? NaN);
}

function scorePopulation({ securityIndexes, values }: Population): DailyScores {
  const points = mapValues(SCORE_WEIGHTS, (weight, part) => computeMidranks(values[part]).map((rank) => weight * rank));
  const totalPoints = points.flowPart.map(
    (flowPoints, index) => flowPoints + (points.lendingPart[index] ?? NaN) + (points.volumePart[index] ?? NaN),
  );
  const size = securityIndexes.length;
  const memberScores = {
    // Dividing once keeps a sum that is exactly a half from rounding down.
    score: totalPoints.map((total) => Math.round(total / size)),
    ...mapValues(points, (partPoints) => partPoints.map((value) => value / size)),
  };
  return mapValues(memberScores, (memberValues) => {
    const scores = new Float64Array(Math.max(-1, ...securityIndexes) + 1).fill(NaN);
    securityIndexes.forEach((securityIndex, index) => {
      scores[securityIndex] = memberValues[index] ?? NaN;
    });
    return scores;
  });
}

/** Returns a history whose securities also have their scores. `history` is not changed. */
export function* scoreHistory(history: MarketHistory): Computation<ScoredHistory> {
  const lendingWindows = listLendingWindows(history);
  const populations = history.dates.map((): Population => ({
    securityIndexes: [],
    values: { flowPart: [], lendingPart: [], volumePart: [] },
  }));
  for (const security of history.securities) {
    addToPopulations(security, populations, lendingWindows);
    yield;
  }
  const dailyScores: DailyScores[] = [];
  for (const population of populations) {
    dailyScores.push(scorePopulation(population));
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
