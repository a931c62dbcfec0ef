// Column names equal the record fields of `core`, so rows move in and out as JSON without a mapping.
import type { Edition, PipelineStatus, ReportKind, ReportStatus } from "@lotwise/core";
import type { ColumnType, Generated, Kysely } from "kysely";

/** Each of these kinds has a table of the same name, whose rows belong to one row of `reports`. */
export type StoredKind = Exclude<ReportKind, "tradingDays">;

export interface ReportsTable {
  id: Generated<number>;
  /** The report's name and market, such as "T86/LISTED". */
  source: string;
  kind: StoredKind;
  /** A date, a year or "all", by the report's coverage. */
  period: string;
  fetchedAt: Date;
  isPreliminary: boolean;
  recordCount: number;
  contentHash: string;
}

/** At most one row: the current publication. */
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
}

/** At most one row. */
interface PipelineStateTable {
  isSingleton: Generated<boolean>;
  status: PipelineStatus;
  lastRunAt: Date | null;
  reports: ColumnType<ReportStatus[], string, string>;
}

export type Database = Kysely<{
  tradingDays: { date: string };
  holidays: { date: string };
  reports: ReportsTable;
  publication: PublicationTable;
  pipelineState: PipelineStateTable;
}>;
