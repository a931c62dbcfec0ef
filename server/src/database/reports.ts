import { getDataset } from "@lotwise/core";
import { type Selectable, sql } from "kysely";
import pg from "pg";
import { hashText } from "./hashText";
import type { Database, ReportsTable, StoredKind } from "./schema";

export type StoredReport = Selectable<ReportsTable>;
export type ReportHeader = Pick<StoredReport, "source" | "kind" | "period" | "fetchedAt" | "isPreliminary">;

/** The SQLSTATE classes "data exception" and "integrity constraint violation". */
const INVALID_RECORD_CODE_PATTERN = /^2[23]/;

/** The current editions, or the editions with `ids`. Oldest period first. */
export async function listReports(database: Database, ids?: readonly number[]): Promise<StoredReport[]> {
  return database
    .selectFrom("reports")
    .selectAll()
    .where(ids ? sql<boolean>`id = any(${ids})` : sql<boolean>`not "isSuperseded"`)
    .orderBy("period", (order) => order.collate("C"))
    .orderBy("source", (order) => order.collate("C"))
    .execute();
}

export function findLastRecordDate(kind: StoredKind, records: readonly Record<string, unknown>[]): string | null {
  const { dateField } = getDataset(kind);
  const dates = dateField === undefined ? [] : records.map((record) => String(record[dateField]));
  return dates.sort().at(-1) ?? null;
}

async function insertRecords(database: Database, { id, kind }: StoredReport, recordsJson: string): Promise<void> {
  const table = sql.table(kind);
  // One JSON parameter, because a statement is limited to 65,535 parameters. The base row supplies "reportId".
  const baseRow = sql`json_populate_record(null::${table}, ${JSON.stringify({ reportId: id })})`;
  await sql`
    insert into ${table} select * from json_populate_recordset(${baseRow}, ${recordsJson})
    where not exists (select from ${table} where "reportId" = ${id})
  `.execute(database);
}

/** Makes `records` the current edition of their source and period. Unchanged records only update the header. */
export async function saveReport(
  database: Database,
  header: ReportHeader,
  records: readonly Record<string, unknown>[],
): Promise<StoredReport> {
  // Sorted, because an exchange returns the same rows in a different order from one request to the next.
  const recordTexts = records.map((record) => JSON.stringify(record)).sort();
  const recordsJson = `[${recordTexts.join(",")}]`;
  const row = {
    ...header,
    recordCount: records.length,
    contentHash: hashText(recordsJson),
    lastRecordDate: findLastRecordDate(header.kind, records),
    isStale: false,
  };

  return database.transaction().execute(async (transaction) => {
    await transaction
      .updateTable("reports")
      .set({ isSuperseded: true })
      .where((report) => report.and({ source: row.source, period: row.period, isSuperseded: false }))
      .where("contentHash", "<>", row.contentHash)
      .execute();
    const stored = await transaction
      .insertInto("reports")
      .values(row)
      .onConflict((conflict) =>
        conflict
          .columns(["source", "period"])
          .where(sql<boolean>`not "isSuperseded"`)
          .doUpdateSet(row),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
    await insertRecords(transaction, stored, recordsJson);
    return stored;
  });
}

/** Whether `saveReport` failed because of the records, as opposed to the database. */
export function isInvalidRecordError(error: unknown): boolean {
  return error instanceof pg.DatabaseError && INVALID_RECORD_CODE_PATTERN.test(error.code ?? "");
}

export async function supersedeReport(database: Database, { id }: StoredReport): Promise<void> {
  await database.updateTable("reports").set({ isSuperseded: true }).where("id", "=", id).execute();
}

export async function deleteSupersededReports(database: Database, keptIds: readonly number[]): Promise<void> {
  await sql`delete from reports where "isSuperseded" and id <> all(${keptIds})`.execute(database);
}
