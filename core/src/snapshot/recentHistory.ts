// A snapshot reads about 60 days. Building its series from those alone keeps its cost independent of the history's length.
import type { Timeline } from "../history/marketHistory";
import { getFigure } from "../history/series";
import { findLendingIndex } from "../metrics/lending";
import { METRIC_REFERENCES } from "../metrics/registry";
import type { ScoredSecurity } from "../metrics/strengthScore";

/** The longest window, and a day for a metric whose report is late. */
const LOOKBACK_DAY_COUNT = Math.max(...METRIC_REFERENCES.map(({ days = 0 }) => days)) + 1;

/** A security whose history starts `dayOffset` days later. Subtract `dayOffset` from a `dayIndex` to use it there. */
export interface RecentHistory {
  security: ScoredSecurity;
  dayOffset: number;
}

/** Whether a close or a share count from before `startIndex` is carried forward into that day. */
function dependsOnEarlierDays(security: ScoredSecurity, startIndex: number): boolean {
  if (security.firstDayIndex >= startIndex) return false;
  return (["close", "issuedShares"] as const).some((name) => Number.isNaN(getFigure(security, name, startIndex)));
}

/** Returns a function that leaves a security the days that its metrics, markers and lending figures of `dayIndex` read. */
export function createRecentHistorySelector(
  timeline: Timeline,
  dayIndex: number,
): (security: ScoredSecurity) => RecentHistory {
  const startIndex = Math.max(findLendingIndex(timeline, dayIndex) - LOOKBACK_DAY_COUNT, 0);
  const selectDays = <Item>(items: readonly Item[]): Item[] => items.slice(startIndex, dayIndex + 1);
  const [dates, days] = [selectDays(timeline.dates), selectDays(timeline.days)];
  return (security) => {
    if (dependsOnEarlierDays(security, startIndex)) return { security, dayOffset: 0 };
    const firstDayIndex = security.firstDayIndex - startIndex;
    const dailyScores = selectDays(security.dailyScores);
    return { security: { ...security, dates, days, firstDayIndex, dailyScores }, dayOffset: startIndex };
  };
}
