import type { TradingCalendar } from "../calendar/tradingCalendar";
import type { RecordOf, ReferenceKind, ReferenceRecords, ReportKind } from "../datasets/definitions";
import type { GapStatus, Market, SecurityType } from "../schemas/enums";
import { countItemsBelow } from "../utils/collections";
import type { DailyFigures } from "./dailyFigures";

/** Days that the stored reports of a data set do not cover. The dates are inclusive. */
export interface ReportGap {
  kind: ReportKind;
  /** Null for a report that covers both markets. */
  market: Market | null;
  startDate: string;
  endDate: string;
  status: GapStatus;
}

/** What the securities of one history share. A `dayIndex` is an index into `dates` and `days`. */
export interface Timeline {
  /** Consecutive trading days, oldest first. */
  dates: readonly string[];
  days: readonly DailyFigures[];
  gaps: readonly ReportGap[];
  calendar: TradingCalendar;
}

export type CodedKind = {
  [Kind in ReferenceKind]: RecordOf<Kind> extends { code: string } ? Kind : never;
}[ReferenceKind];

/** The name and the market of a security's quote records, from `startDate` until the next change of either. */
export interface ListingPeriod {
  startDate: string;
  name: string;
  market: Market;
}

/** One security's stored figures. The functions of `series.ts` read its daily ones. */
export interface SecurityHistory extends Timeline {
  code: string;
  securityType: SecurityType;
  /** From the newest quote record. */
  market: Market;
  /** Oldest first. */
  listingPeriods: readonly ListingPeriod[];
  /** Its index in the arrays of each day. */
  index: number;
  /** The first day with a quote record. */
  firstDayIndex: number;
  /** Its records of the data sets that are not daily, in the order of each data set's key. */
  records: Pick<ReferenceRecords, CodedKind>;
}

/** Every stored figure of the published days. */
export interface MarketHistory<Security extends SecurityHistory = SecurityHistory> extends Timeline {
  /** The securities with at least one quote record, in code order. */
  securities: readonly Security[];
  reference: ReferenceRecords;
}

export function getLastDayIndex({ dates }: Timeline): number {
  return dates.length - 1;
}

export function getDate({ dates }: Timeline, dayIndex: number): string {
  const date = dates[dayIndex];
  if (date === undefined) throw new RangeError(`dayIndex ${dayIndex} is outside a history of ${dates.length} days`);
  return date;
}

/** The indexes of the stored days among the `dayCount` days that end on `dayIndex`, oldest first. */
export function listDayIndexes(dayIndex: number, dayCount: number): number[] {
  const length = Math.min(dayCount, dayIndex + 1);
  return Array.from({ length }, (_, offset) => dayIndex - length + 1 + offset);
}

/** The index of the first trading day on or after `date`, or -1 when `date` is outside the history. */
export function findEffectiveIndex({ dates }: Timeline, date: string): number {
  const isInside = date >= (dates[0] ?? "") && date <= (dates.at(-1) ?? "");
  return isInside ? countItemsBelow(dates, date) : -1;
}

export function findGap({ gaps }: Timeline, kind: ReportKind, market: Market, date: string): ReportGap | undefined {
  return gaps.find(
    (gap) => gap.kind === kind && (gap.market ?? market) === market && gap.startDate <= date && date <= gap.endDate,
  );
}
