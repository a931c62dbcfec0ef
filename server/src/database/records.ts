// Both loaders go through JSON, which keeps bigint and numeric values as numbers.
import { type Columns, computeSum, type DailyKind, getDataset, listRecordFields, type RecordOf } from "@lotwise/core";
import { type RawBuilder, sql } from "kysely";
import type { StoredReport } from "./reports";
import type { Database, StoredKind } from "./schema";

function joinColumns(fields: readonly string[]): RawBuilder<unknown> {
  return sql.join(fields.map((field) => sql.ref(field)));
}

/** A table that is being restored has its reports without their rows. */
function assertRowCount(kind: StoredKind, reports: readonly StoredReport[], rowCount: number): void {
  const expectedCount = computeSum(reports.map(({ recordCount }) => recordCount));
  if (rowCount === expectedCount) return;
  throw new Error(`Table ${kind} has ${rowCount} rows of period ${reports[0]?.period}, expected ${expectedCount}`);
}

export async function loadRecords(database: Database, report: StoredReport): Promise<RecordOf<StoredKind>[]> {
  const { id, kind } = report;
  const fields = joinColumns(listRecordFields(kind));
  const { rows } = await sql<{ records: RecordOf<StoredKind>[] | null }>`
    select json_agg(record) as records
    from (select ${fields} from ${sql.table(kind)} where "reportId" = ${id} order by ${fields}) as record
  `.execute(database);
  const records = rows[0]?.records ?? [];
  assertRowCount(kind, [report], records.length);
  return records;
}

/** The records of one day's `reports` with one array per field, which is a third of the size. */
export async function loadColumns(
  database: Database,
  kind: DailyKind,
  reports: readonly StoredReport[],
): Promise<Columns<RecordOf<DailyKind>>> {
  const arrays = listRecordFields(kind).map(
    (field) => sql`coalesce(json_agg(${sql.ref(field)}), '[]') as ${sql.ref(field)}`,
  );
  const { rows } = await sql`
    select ${sql.join(arrays)} from (
      select * from ${sql.table(kind)} where "reportId" = any(${reports.map(({ id }) => id)})
      order by ${joinColumns(getDataset(kind).key)}, market
    ) as record
  `.execute(database);
  const columns = rows[0] as Columns<RecordOf<DailyKind>>;
  assertRowCount(kind, reports, columns.market.length);
  return columns;
}
