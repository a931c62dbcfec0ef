import {
  DATED_DAY_COUNT,
  type Edition,
  type GapStatus,
  groupBy,
  isDailyKind,
  type Market,
  type MissingReport,
  REPORT_KINDS,
  type ReportKind,
  type SnapshotHeader,
} from "@lotwise/core";
import type { TFunction } from "i18next";
import { formatMonthDay } from "./formatDate";

const MAX_LISTED_DATE_COUNT = 3;

type ReportCoverage = Pick<SnapshotHeader, "recentDates" | "missingReports">;

export interface MissingReportFilter {
  kinds: readonly ReportKind[];
  /** The count of trading days that the figures span, ending on `date`. Defaults to 1. */
  dayCount?: number;
  /** Defaults to both. */
  market?: Market | null;
  /** Defaults to the data date. */
  date?: string | null;
}

/** Every data set that this app knows, over the longest window that a figure of an optional report has. */
export const ALL_SHOWN_REPORTS: MissingReportFilter = { kinds: REPORT_KINDS, dayCount: DATED_DAY_COUNT };

/** The reports that the figures of `filter` lack, each with its dates inside the filter's days. */
export function selectMissingReports(
  { recentDates, missingReports }: ReportCoverage,
  { kinds, dayCount = 1, market, date }: MissingReportFilter,
): MissingReport[] {
  const windowDates = recentDates.filter((recentDate) => !date || recentDate <= date).slice(-dayCount);
  return missingReports
    .filter((report) => kinds.some((kind) => kind === report.kind) && (!market || report.market === market))
    .map((report) => ({ ...report, dates: report.dates.filter((missingDate) => windowDates.includes(missingDate)) }))
    .filter(({ dates }) => dates.length > 0);
}

/** FINAL only when none of `ALL_SHOWN_REPORTS` is missing or late. */
export function getCompleteness(coverage: ReportCoverage, edition: Edition): Edition | GapStatus {
  if (edition === "PRELIMINARY") return edition;
  const reports = selectMissingReports(coverage, ALL_SHOWN_REPORTS);
  if (reports.length === 0) return "FINAL";
  return reports.some(({ status }) => status === "MISSING") ? "MISSING" : "LATE";
}

function findKnownKind(kind: string): ReportKind | undefined {
  return REPORT_KINDS.find((knownKind) => knownKind === kind);
}

/** `kind` may be one that a newer server added. */
export function getDatasetName(t: TFunction, kind: string): string {
  return t(`datasets.${findKnownKind(kind) ?? "other"}`);
}

/** Empty for a missing report that is not daily, whose gap is not a matter of single days. */
function describeGapDates(t: TFunction, { kind, status, dates }: MissingReport): string {
  const knownKind = findKnownKind(kind);
  if (status === "MISSING" && !(knownKind && isDailyKind(knownKind))) return "";
  if (dates.length <= MAX_LISTED_DATE_COUNT) return dates.map(formatMonthDay).join(t("missingData.listSeparator"));
  return t("missingData.manyDates", { dayCount: dates.length, date: formatMonthDay(dates.at(-1) ?? null) });
}

/** Each data set once, with its market when only one lacks it. */
function joinReportNames(t: TFunction, reports: readonly MissingReport[], isMarketImplied: boolean): string {
  const names = reports.map(({ kind, market }) => {
    const dataset = getDatasetName(t, kind);
    const coversBothMarkets = reports.some((other) => other.kind === kind && other.market !== market);
    return isMarketImplied || coversBothMarkets ? dataset : t(`missingData.markets.${market}`, { dataset });
  });
  return [...new Set(names)].join(t("missingData.listSeparator"));
}

/** Reports of the same dates share them. Undated ones come last, so that no date appears to be theirs. */
function joinReports(t: TFunction, reports: readonly MissingReport[], isMarketImplied: boolean): string {
  return [...groupBy(reports, (report) => describeGapDates(t, report))]
    .sort(([leftDates], [rightDates]) => Number(leftDates === "") - Number(rightDates === ""))
    .map(([dates, datedReports]) => {
      const name = joinReportNames(t, datedReports, isMarketImplied);
      return dates === "" ? name : t("missingData.dated", { name, dates });
    })
    .join(t("missingData.listSeparator"));
}

/**
 * One sentence for the missing reports and one for the late ones, or empty without reports. `isMarketImplied` omits the
 * market, for a screen that shows only one.
 */
export function describeMissingReports(
  t: TFunction,
  reports: readonly MissingReport[],
  { isMarketImplied = false } = {},
): string {
  return [...groupBy(reports, ({ status }) => status)]
    .map(([status, statusReports]) =>
      t(`missingData.statuses.${status}`, { reports: joinReports(t, statusReports, isMarketImplied) }),
    )
    .join(t("missingData.sentenceSeparator"));
}
