import { parseRocDate, parseText } from "../cells";
import type { Report } from "../reportSource";
import { mapSecurityRows, type Row } from "../table";

const COLUMNS = { announcedDate: 1, code: 2 };
/** Full-width at TWSE and ASCII at TPEx. */
const PERIOD_SEPARATOR_PATTERN = /[～~]/;

/** The reports have the periods that overlap the requested range, whenever they were announced. */
export function parseDispositionRows(rows: readonly Row[], periodIndex: number): Report<"dispositions"> {
  const records = mapSecurityRows(rows, COLUMNS.code, (row, code) => {
    const [startCell, endCell] = parseText(row[periodIndex]).split(PERIOD_SEPARATOR_PATTERN);
    return {
      code,
      announcedDate: parseRocDate(row[COLUMNS.announcedDate]),
      startDate: parseRocDate(startCell),
      endDate: parseRocDate(endCell),
    };
  });
  return { records };
}
