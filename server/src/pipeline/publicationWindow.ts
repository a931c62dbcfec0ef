/** Enough for the rankings of up to ten days. */
const MIN_FIRST_PUBLICATION_DAYS = 10;

interface WindowInputs {
  /** Every trading day up to the newest one that can have data, oldest first. */
  tradingDates: readonly string[];
  /** Whether both markets' quotes and flows are stored. */
  isComplete: (date: string) => boolean;
  publishedDate: string | undefined;
  historyDays: number;
}

function splitAtGaps({ tradingDates, isComplete }: WindowInputs): string[][] {
  const ranges: string[][] = [[]];
  for (const date of tradingDates) {
    if (isComplete(date)) ranges.at(-1)?.push(date);
    else ranges.push([]);
  }
  return ranges.filter((range) => range.length > 0);
}

/**
 * The consecutive complete days to publish, or null when there are too few.
 * A missing day is never skipped over: an existing publication waits at it for as long as runs retry it.
 */
export function selectPublicationDates(inputs: WindowInputs): string[] | null {
  const { tradingDates, publishedDate, historyDays } = inputs;
  // A range that ends before this date is followed by a gap too old to be retried.
  const minRangeEndDate = tradingDates.at(-historyDays - 1) ?? "";
  const oldestRequestedDate = tradingDates.slice(-historyDays)[0] ?? "";
  const ranges = splitAtGaps(inputs).filter((range) => range.some((date) => date >= minRangeEndDate));
  const selected =
    ranges.find((range) => publishedDate !== undefined && range.includes(publishedDate)) ??
    ranges.findLast((range) => range.length >= MIN_FIRST_PUBLICATION_DAYS || range.includes(oldestRequestedDate));
  return selected?.slice(-historyDays) ?? null;
}
