// Decides which periods of a report the pipeline needs, and when a stored one is requested again.
import { getYear, type ReportKind, toTaipeiInstant } from "@lotwise/core";
import type { StoredReport } from "../database/reports";
import type { DateRange, ReportDescription } from "../exchanges/reportSource";
import { getTaipeiDate } from "./clock";

/** A date is published once these are stored for both markets. */
export const REQUIRED_KINDS: readonly ReportKind[] = ["quotes", "flows"];
export const LENDING_KINDS: readonly ReportKind[] = ["margins", "shortSales"];

/** Both exchanges revise the afternoon's figures until about 20:00. */
const FINAL_EDITION_TIME = "20:30";
const REFERENCE_REFRESH_INTERVAL_MS = 4 * 60 * 60 * 1000;

export interface ReportPeriod extends DateRange {
  key: string;
}

type FetchRecord = Pick<StoredReport, "period" | "fetchedAt" | "isPreliminary">;

export function getSourceKey({ name, market }: ReportDescription): string {
  return market === null ? name : `${name}/${market}`;
}

export function getDayPeriod(date: string): ReportPeriod {
  return { key: date, startDate: date, endDate: date };
}

function getYearPeriod(year: number, endDate = `${year}-12-31`): ReportPeriod {
  return { key: String(year), startDate: `${year}-01-01`, endDate };
}

/** Holidays cover this year and the next. Every other reference report covers three calendar years. */
export function listReferencePeriods({ kind, coverage }: ReportDescription, today: string): ReportPeriod[] {
  const year = getYear(today);
  if (coverage === "ALL") return [{ key: "all", startDate: `${year - 2}-01-01`, endDate: today }];
  if (kind === "holidays") return [getYearPeriod(year), getYearPeriod(year + 1)];
  return [getYearPeriod(year, today), getYearPeriod(year - 1), getYearPeriod(year - 2)];
}

export function isFinalEdition({ period, fetchedAt, isPreliminary }: FetchRecord): boolean {
  return !isPreliminary && fetchedAt >= toTaipeiInstant(period, FINAL_EDITION_TIME);
}

export function needsFetch({ coverage }: ReportDescription, stored: FetchRecord | undefined, now: Date): boolean {
  if (!stored) return true;
  const fetchDate = getTaipeiDate(stored.fetchedAt);
  if (coverage === "DAY") {
    // TWT93U is updated at 22:30, after the last evening run, so each day is requested once more on a later day.
    const needsConfirmation = fetchDate === stored.period && getTaipeiDate(now) > stored.period;
    return !isFinalEdition(stored) || needsConfirmation;
  }
  // A payment date can change after its ex-date, so a year stays open until the following March.
  const isClosedYear = coverage === "YEAR" && fetchDate >= `${Number(stored.period) + 1}-03-01`;
  return !isClosedYear && now.getTime() - stored.fetchedAt.getTime() >= REFERENCE_REFRESH_INTERVAL_MS;
}
