import { createHash } from "node:crypto";
import { type Selectable, sql } from "kysely";
import type { Database, ReportsTable } from "./schema";

export type StoredReport = Selectable<ReportsTable>;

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
