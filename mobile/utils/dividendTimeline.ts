import { getScheduleStartDate, groupBy, type ScheduleQuery, type ScheduleRow, shiftDate } from "@lotwise/core";
import type { DividendFilter } from "./listFilters";

export interface TimelineHeading {
  type: "heading";
  exDate: string;
  /** Null for a past date. */
  lastBuyDate: string | null;
  eventCount: number;
}
export type TimelineItem = TimelineHeading | ({ type: "event" } & ScheduleRow);

/** An ex-date equal to the data date is past. `endDate` skips the past events after it. */
export function buildScheduleQuery(
  { range, market, securityType }: DividendFilter,
  dataDate: string | null,
  endDate?: string,
): ScheduleQuery {
  if (dataDate === null) return { market, securityType };
  return range === "upcoming"
    ? { market, securityType, from: shiftDate(dataDate, 1) }
    : { market, securityType, from: getScheduleStartDate(dataDate), to: endDate ?? dataDate };
}

/** The last day of each earlier month that the schedule covers, newest first. */
export function listMonthEndDates(dataDate: string): string[] {
  const getPreviousMonthEnd = (date: string): string => shiftDate(`${date.slice(0, 7)}-01`, -1);
  const startDate = getScheduleStartDate(dataDate);
  const endDates: string[] = [];
  for (let date = getPreviousMonthEnd(dataDate); date >= startDate; date = getPreviousMonthEnd(date))
    endDates.push(date);
  return endDates;
}

/** The date nearest to the data date comes first. Events of one date stay in code order. */
export function buildTimelineItems(events: readonly ScheduleRow[], range: DividendFilter["range"]): TimelineItem[] {
  const isPast = range === "past";
  const days = [...groupBy(events, ({ exDate }) => exDate)];
  return (isPast ? days.reverse() : days).flatMap(([exDate, dayEvents]): TimelineItem[] => [
    {
      type: "heading",
      exDate,
      lastBuyDate: isPast ? null : (dayEvents[0]?.lastBuyDate ?? null),
      eventCount: dayEvents.length,
    },
    ...dayEvents.map((event) => ({ type: "event" as const, ...event })),
  ]);
}
