import { type Columns, type DailyKind, listRecordFields, type RecordOf } from "@lotwise/core";
import { sql } from "kysely";
import type { StoredReport } from "./reports";
import type { Database, StoredKind } from "./schema";

function listReportIds(reports: readonly StoredReport[], kind: StoredKind): number[] {
  return reports.filter((report) => report.kind === kind).map(({ id }) => id);
}

/** The records of those `reports` that are of `kind`. JSON keeps bigint and numeric values as numbers. */
export async function loadRecords<Kind extends StoredKind>(
  database: Database,
  kind: Kind,
  reports: readonly StoredReport[],
): Promise<RecordOf<Kind>[]> {
  const fields = sql.join(listRecordFields(kind).map((field) => sql.ref(field)));
  const { rows } = await sql<{ record: RecordOf<Kind> }>`
    select to_json(record) as record
    from (select ${fields} from ${sql.table(kind)} where "reportId" = any(${listReportIds(reports, kind)}) order by ${fields}) as record
  `.execute(database);
  return rows.map(({ record }) => record);
}

/** The same with one array per field, which is a third of the size. */
export async function loadColumns<Kind extends DailyKind>(
  database: Database,
  kind: Kind,
  reports: readonly StoredReport[],
): Promise<Columns<RecordOf<Kind>>> {
  const columns = listRecordFields(kind).map(
    (field) => sql`coalesce(json_agg(${sql.ref(field)}), '[]') as ${sql.ref(field)}`,
  );
  const { rows } = await sql`
    select ${sql.join(columns)} from ${sql.table(kind)} where "reportId" = any(${listReportIds(reports, kind)})
  `.execute(database);
  return rows[0] as Columns<RecordOf<Kind>>;
}
