import { type Edition, getDataset, isDailyKind, SNAPSHOT_SCHEMA_VERSION } from "@lotwise/core";
import { hashText } from "../database/hashText";
import { hashInputs } from "../database/publication";
import type { StoredReport } from "../database/reports";
import type { PublicationInputs } from "../database/schema";
import { isFinalEdition } from "./fetchPolicy";
import { type GapContext, listReportGaps } from "./reportGaps";
import type { StoredSource } from "./ReportIndex";
import { listPeriods } from "./reportPeriods";

/** The newest trading days. Their reports come first in a run, and a change to them is published at once. */
export const RECENT_DAY_COUNT = 20;

export interface PublicationPlan {
  edition: Edition;
  inputs: PublicationInputs;
  inputHash: string;
  recentInputHash: string;
}

interface PlanContext extends GapContext {
  sources: readonly StoredSource[];
  tradedDates: readonly string[];
}

function getEdition(dataDate: string, { sources, reports }: PlanContext): Edition {
  const isFinal = sources
    .filter(({ kind }) => getDataset(kind).decidesEdition)
    .map((source) => reports.findReport(source, dataDate))
    .every((report) => report && isFinalEdition(report, dataDate));
  return isFinal ? "FINAL" : "PRELIMINARY";
}

function hashRecentInputs(dates: readonly string[], edition: Edition, context: PlanContext): string {
  const recentDates = dates.slice(-RECENT_DAY_COUNT);
  const contents = context.sources.map((source) => [
    listPeriods(source, recentDates).map(({ key }) => context.reports.findReport(source, key)?.contentHash),
    listReportGaps(source, recentDates, context),
  ]);
  return hashText(JSON.stringify([SNAPSHOT_SCHEMA_VERSION, edition, recentDates, contents]));
}

/** What a publication of `dates` is computed from. `storedReports` are those that `context.reports` indexes. */
export function planPublication(
  dates: string[],
  storedReports: readonly StoredReport[],
  context: PlanContext,
): PublicationPlan {
  const dataDate = dates.at(-1) ?? "";
  const publishedDates = new Set(dates);
  const reports = storedReports.filter(
    ({ kind, period, recordCount }) => recordCount > 0 && (!isDailyKind(kind) || publishedDates.has(period)),
  );
  const inputs = {
    dates,
    tradedDates: context.tradedDates.filter((date) => date <= dataDate),
    reportIds: reports.map(({ id }) => id),
    gaps: context.sources.flatMap((source) => listReportGaps(source, dates, context)),
  };
  const edition = getEdition(dataDate, context);
  return {
    edition,
    inputs,
    inputHash: hashInputs(inputs, reports),
    recentInputHash: hashRecentInputs(dates, edition, context),
  };
}
