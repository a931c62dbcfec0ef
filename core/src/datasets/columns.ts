import { buildRecord } from "../utils/collections";
import { DAILY_REPORT_KINDS, type DailyKind, type DailyRecords, listRecordFields, type RecordOf } from "./definitions";

/** Records as one array per field, the form in which the database returns a day's reports. */
export type Columns<Row> = { [Field in keyof Row]: Row[Field][] };
export type DailyColumns = { [Kind in DailyKind]: Columns<RecordOf<Kind>> };

export function convertToColumns(records: DailyRecords): DailyColumns {
  return buildRecord(DAILY_REPORT_KINDS, (kind) => {
    const rows: Record<string, unknown>[] = records[kind];
    return buildRecord(listRecordFields(kind), (field) => rows.map((row) => row[field]));
  }) as DailyColumns;
}
