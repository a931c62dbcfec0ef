import { computeSum } from "../utils/numbers";

/**
 * Newey and West's standard error of a mean, because trades that overlap in time move together.
 * `dailyResiduals` holds, for each day, the sum of its observations' differences from the mean.
 */
export function computeStandardError(
  dailyResiduals: readonly number[],
  windowLength: number,
  observationCount: number,
): number {
  let sumOfSquares = 0;
  for (let end = 1; end < dailyResiduals.length + windowLength; end += 1) {
    sumOfSquares += computeSum(dailyResiduals.slice(Math.max(end - windowLength, 0), end)) ** 2;
  }
  return Math.sqrt(sumOfSquares / windowLength) / observationCount;
}
