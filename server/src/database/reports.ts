import { createHash } from "node:crypto";
import { sql } from "kysely";
import type { RecordsByKind } from "../exchanges/reportSource";
import type { Database, StoredKind } from "./schema";

export interface StoredReport {
  id: number;
  source: string;
  kind: StoredKind;
  period: string;
  fetchedAt: Date;
  isPreliminary: boolean;
  recordCount: number;
  contentHash: string;
}

export async function listReports(database: Database): Promise<StoredReport[]> {
  return database.selectFrom("reports").selectAll().orderBy("period").orderBy("source").execute();
}

/** Replaces the stored records of one source and period in one transaction. */
export async function saveReport(
  database: Database,
  report: Omit<StoredReport, "id" | "recordCount" | "contentHash">,
  records: readonly object[],
): Promise<StoredReport> {
  // Sorted, because an exchange returns the same rows in a different order from one request to the next.
  const recordsJson = `[${records
    .map((record) => JSON.stringify(record))
    .sort()
    .join(",")}]`;
  const contentHash = createHash("sha256").update(recordsJson).digest("hex");
  const row = { ...report, recordCount: records.length, contentHash };
  const table = sql.table(report.kind);

  return database.transaction().execute(async (transaction) => {
    const stored = await transaction
      .insertInto("reports")
      .values(row)
      .onConflict((conflict) => conflict.columns(["source", "period"]).doUpdateSet(row))
      .returningAll()
      .executeTakeFirstOrThrow();
    await sql`delete from ${table} where "reportId" = ${stored.id}`.execute(transaction);
    // One JSON parameter, because a statement is limited to 65,535 parameters. The base row supplies "reportId".
    const baseRow = sql`json_populate_record(null::${table}, ${JSON.stringify({ reportId: stored.id })})`;
    await sql`insert into ${table} select * from json_populate_recordset(${baseRow}, ${recordsJson})`.execute(
      transaction,
    );
    return stored;
  });
}

/** The records of those `reports` that are of `kind`, in the order of `reports` and then of the table's columns. */
export async function loadRecords<Kind extends StoredKind>(
  database: Database,
  kind: Kind,
  reports: readonly StoredReport[],
): Promise<RecordsByKind[Kind]> {
  const queries = reports
    .filter((report) => report.kind === kind)
    .map(({ id }) =>
      // One JSON value decodes faster than a result row per record, and keeps bigint and numeric values as numbers.
      sql<{ records: object[] | null }>`
        select json_agg(record order by record) as records from ${sql.table(kind)} as record where "reportId" = ${id}
      `.execute(database),
    );
  const results = await Promise.all(queries);
  return results.flatMap(({ rows }) => rows[0]?.records ?? []) as RecordsByKind[Kind];
}
