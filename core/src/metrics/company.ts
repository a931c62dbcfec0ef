import { countDaysBetween, shiftDate } from "../calendar/dates";
import type { RevenueRecord, ShareholdingRecord } from "../datasets/records";
import type { SecurityHistory } from "../history/marketHistory";
import type { Series } from "../history/series";
import { countItemsBelow } from "../utils/collections";
import { memoizeByReference, memoizeLast } from "../utils/memoize";
import { computeGrowthPct } from "../utils/numbers";

const MAX_DAYS_BETWEEN_WEEKS = 20;
/** Companies report a month's revenue by this day of the next month. */
const REVENUE_DEADLINE_DAY = 10;

/** In percentage points. NaN when the two reports are not of consecutive weeks. */
export function computeLargeHolderChange(week: ShareholdingRecord, previousWeek?: ShareholdingRecord): number {
  if (!previousWeek || countDaysBetween(previousWeek.date, week.date) > MAX_DAYS_BETWEEN_WEEKS) return NaN;
  return week.over1000LotsPct - previousWeek.over1000LotsPct;
}

/** A week counts from the day after its date, when it is published. */
export const getLargeHolderChanges = memoizeLast(({ dates, records }: SecurityHistory): Series => {
  const changes = new Float64Array(dates.length).fill(NaN);
  records.shareholdings.forEach((week, index, weeks) => {
    const firstDayIndex = countItemsBelow(dates, shiftDate(week.date, 1));
    changes.fill(computeLargeHolderChange(week, weeks[index - 1]), firstDayIndex);
  });
  return changes;
});

export function computeRevenueGrowthPct({ revenue, yearEarlierRevenue }: RevenueRecord): number {
  return computeGrowthPct(revenue, yearEarlierRevenue ?? NaN);
}

/** The latest month, as YYYY-MM, whose reporting deadline is before `date`. */
export function getReportedMonth(date: string): string {
  const deadlineMonth = shiftDate(date, -REVENUE_DEADLINE_DAY).slice(0, 7);
  return shiftDate(`${deadlineMonth}-01`, -1).slice(0, 7);
}

const listReportedMonths = memoizeByReference((dates: readonly string[]) => dates.map(getReportedMonth));

const getRevenuesByMonth = memoizeLast(
  ({ records }: SecurityHistory) => new Map(records.revenues.map((record) => [record.month, record])),
);

export function getRevenueGrowthPct(security: SecurityHistory, dayIndex: number): number {
  const record = getRevenuesByMonth(security).get(listReportedMonths(security.dates)[dayIndex] ?? "");
  return record ? computeRevenueGrowthPct(record) : NaN;
}
