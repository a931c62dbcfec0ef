import type { DividendRecord } from "../datasets/records";
import { keepLastByKey } from "../utils/collections";
import { compareText } from "../utils/text";

/** Whether `later` announces the same fiscal period as `earlier`, before the ex-date of `earlier`. */
function isCorrection(later: DividendRecord, earlier: DividendRecord): boolean {
  if (later.announcedAt === null || earlier.announcedAt === null || earlier.fiscalPeriod === null) return false;
  return (
    later.fiscalYear === earlier.fiscalYear &&
    later.fiscalPeriod === earlier.fiscalPeriod &&
    later.announcedAt > earlier.announcedAt &&
    later.announcedAt < earlier.exDate
  );
}

/** `dividend` without the cash or the stock that `corrections` moved to another date. Null when nothing remains. */
function removeMovedParts(dividend: DividendRecord, corrections: readonly DividendRecord[]): DividendRecord | null {
  if (corrections.length === 0) return dividend;
  const remainder = { ...dividend };
  if (corrections.some(({ cashDividend }) => cashDividend !== 0)) {
    remainder.cashDividend = 0;
    remainder.paymentDate = null;
  }
  if (corrections.some(({ stockDividend }) => stockDividend > 0)) remainder.stockDividend = 0;
  const hasRightsIssue = remainder.rightsIssueRatioPct !== null || remainder.rightsIssuePrice !== null;
  return remainder.cashDividend !== 0 || remainder.stockDividend > 0 || hasRightsIssue ? remainder : null;
}

/**
 * One security's announcements that still hold, one per ex-date, oldest ex-date first. Among undated ones, one that
 * states its amount wins.
 */
export function selectCurrentAnnouncements(announcements: readonly DividendRecord[]): DividendRecord[] {
  const sorted = [...announcements].sort(
    (left, right) =>
      compareText(left.exDate, right.exDate) ||
      compareText(left.announcedAt ?? "", right.announcedAt ?? "") ||
      Number(left.cashDividend !== null) - Number(right.cashDividend !== null),
  );
  const events = keepLastByKey(sorted, ({ exDate }) => exDate);
  return events.flatMap((event) => {
    const corrections = events.filter((other) => isCorrection(other, event));
    return removeMovedParts(event, corrections) ?? [];
  });
}
