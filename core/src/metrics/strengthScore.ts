import { listDayIndexes, type MarketHistory, type SecurityHistory, type Timeline } from "../history/marketHistory";
import { getValue, isQuoted, readActivitySeries, type Series } from "../history/series";
import type { StrengthScore } from "../schemas/figures";
import { buildRecord, countItemsBelow, listKeys, mapValues } from "../utils/collections";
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

/** A score is a rank within the day's market, so it cannot be computed from one security alone. */
export interface ScoredSecurity extends SecurityHistory {
  scores: Record<keyof StrengthScore, Series>;
}
export type ScoredHistory = MarketHistory<ScoredSecurity>;

/** The value that each part ranks. A higher value scores higher. All are NaN on a day outside the population. */
type ScoreInputs = Record<ScorePart, Series>;

function createUnknownSeries<Name extends string>(names: Name[], { dates }: Timeline): Record<Name, Series> {
  return buildRecord(names, () => new Float64Array(dates.length).fill(NaN));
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

function computeScoreInputs(security: SecurityHistory, lendingWindows: readonly number[][]): ScoreInputs {
  const inputs = createUnknownSeries(listKeys(SCORE_WEIGHTS), security);
  const netSoldShares = getNetSoldShares(security);
  const shortChanges = readActivitySeries(security, "margins", ["shortChange"]);
  lendingWindows.forEach((lendingWindow, dayIndex) => {
    if (lendingWindow.length < TREND_DAY_COUNT || !isQuoted(security, dayIndex)) return;
    const netAmount = sumNetAmount(security, "ALL", dayIndex, TREND_DAY_COUNT);
    const flowRatio = divideByPositive(netAmount, computeAverageTradedValue(security, dayIndex));
    const volumeMultiple = computeVolumeMultiple(security, dayIndex);
    if (Number.isNaN(flowRatio) || Number.isNaN(volumeMultiple)) return;

    let shortIncrease = 0;
    for (const index of lendingWindow) shortIncrease += getValue(netSoldShares, index) + getValue(shortChanges, index);
    inputs.flowPart[dayIndex] = flowRatio;
    inputs.lendingPart[dayIndex] = -shortIncrease;
    inputs.volumePart[dayIndex] = volumeMultiple;
  });
  return inputs;
}

/** For each value, the count of values below it plus half the count of values equal to it. */
function computeMidranks(values: readonly number[]): number[] {
  const ascending = new Float64Array(values).sort();
  const negatedAscending = ascending.map((value) => -value).reverse();
  return values.map((value) => {
    const belowCount = countItemsBelow(ascending, value);
    const aboveCount = countItemsBelow(negatedAscending, -value);
    const equalCount = values.length - belowCount - aboveCount;
    return belowCount + equalCount / 2;
  });
}

interface Candidate {
  inputs: ScoreInputs;
  scores: ScoredSecurity["scores"];
}

function scoreDay(candidates: readonly Candidate[], dayIndex: number): void {
  const population = candidates.filter(({ inputs }) => !Number.isNaN(inputs.flowPart[dayIndex]));
  const points = mapValues(SCORE_WEIGHTS, (weight, part) =>
    computeMidranks(population.map(({ inputs }) => getValue(inputs[part], dayIndex))).map((rank) => weight * rank),
  );
  population.forEach(({ scores }, index) => {
    const flowPoints = points.flowPart[index] ?? NaN;
    const lendingPoints = points.lendingPart[index] ?? NaN;
    const volumePoints = points.volumePart[index] ?? NaN;
    scores.flowPart[dayIndex] = flowPoints / population.length;
    scores.lendingPart[dayIndex] = lendingPoints / population.length;
    scores.volumePart[dayIndex] = volumePoints / population.length;
    // Dividing once keeps a sum that is exactly a half from rounding down.
    scores.score[dayIndex] = Math.round((flowPoints + lendingPoints + volumePoints) / population.length);
  });
}

/** Returns a history whose securities also have their scores. `history` is not changed. */
export function* scoreHistory(history: MarketHistory): Computation<ScoredHistory> {
  const lendingWindows = listLendingWindows(history);
  const candidates: (Candidate & { security: SecurityHistory })[] = [];
  for (const security of history.securities) {
    const scores = createUnknownSeries(["score", ...listKeys(SCORE_WEIGHTS)], history);
    candidates.push({ security, inputs: computeScoreInputs(security, lendingWindows), scores });
    yield;
  }
  for (const dayIndex of history.dates.keys()) {
    scoreDay(candidates, dayIndex);
    yield;
  }
  return { ...history, securities: candidates.map(({ security, scores }) => ({ ...security, scores })) };
}

export function getStrengthScore({ scores }: ScoredSecurity, dayIndex: number): StrengthScore | null {
  if (Number.isNaN(getValue(scores.score, dayIndex))) return null;
  return mapValues(scores, (series) => roundTo(getValue(series, dayIndex), 2));
}
