// Column names equal the record fields of `core`, so rows move in and out as JSON without a mapping.
import type { Edition, PipelineStatus, ReportGap, ReportKind, ReportStatus } from "@lotwise/core";
import type { Generated, JSONColumnType, Kysely } from "kysely";

/** Each of these kinds has a table of the same name, whose rows belong to one row of `reports`. */
export type StoredKind = Exclude<ReportKind, "tradingDays">;

/** One edition of a report. Its records never change: a revision is another row. */
export interface ReportsTable {
  id: Generated<number>;
  /** The report's name and market, such as "T86/LISTED". */
  source: string;
  kind: StoredKind;
  /** A date, a month, a year or "all". */
  period: string;
  /** When the exchange last returned these records. */
  fetchedAt: Date;
  isPreliminary: boolean;
  recordCount: number;
  contentHash: string;
  /** The latest value of the data set's `dateField`. */
  lastRecordDate: string | null;
  /** Makes the next run request the report again. */
  isStale: boolean;
  /** A replaced or disproved edition, which is kept for as long as the publication uses it. */
  isSuperseded: Generated<boolean>;
}

/** Everything that determines a publication's history. */
export interface PublicationInputs {
  /** The published trading days, oldest first. */
  dates: string[];
  /** The calendar up to the last of `dates`. */
  tradedDates: string[];
  reportIds: number[];
  gaps: ReportGap[];
}

/** At most one row: the current publication. The last three columns are null in a row of schema version 1. */
export interface PublicationTable {
  isSingleton: Generated<boolean>;
  publicationId: string;
  schemaVersion: number;
  publishedAt: Date;
  edition: Edition;
  /** The trading days that it covers, oldest first. */
  dates: string[];
  /** The serialized snapshot, exactly as the API sends it. */
  snapshotJson: string;
  inputs: JSONColumnType<PublicationInputs | null>;
  inputHash: string | null;
  /** Of the inputs of the newest days alone, so filling older days leaves it unchanged. */
  recentInputHash: string | null;
}

/** At most one row. */
interface PipelineStateTable {
  isSingleton: Generated<boolean>;
  status: PipelineStatus;
  lastRunAt: Date | null;
  dueAt: Date | null;
  reports: JSONColumnType<ReportStatus[]>;
}

export type Database = Kysely<{
  tradingDays: { date: string };
  /** Weekdays that the calendar report omits and that have no quotes. */
  closedDays: { date: string };
  holidays: { reportId: number; date: string };
  /** The latest Retry-After of each exchange. */
  exchangeBlocks: { exchange: string; retryAt: Date };
  reports: ReportsTable;
  publication: PublicationTable;
  pipelineState: PipelineStateTable;
}>;
