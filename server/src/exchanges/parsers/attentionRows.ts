import { parseRocDate } from "../cells";
import type { DateRange, Report } from "../reportSource";
import { assertDatesInRange, mapSecurityRows, type Row } from "../table";

const COLUMNS = { code: 1, date: 5 };

export function parseAttentionRows(rows: readonly Row[], range: DateRange): Report<"attentions"> {
  const records = mapSecurityRows(rows, COLUMNS.code, (row, code) => ({ code, date: parseRocDate(row[COLUMNS.date]) }));
  assertDatesInRange(records, range);
  return { records };
}
