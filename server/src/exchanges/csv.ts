import Papa from "papaparse";
import { ReportFormatError } from "./errors";
import { assertHeader, type Header, readRows, type Row } from "./table";

/** The rows below the header line. */
export function readCsvRows(text: string, header: Header): Row[] {
  const [fields = [], ...data] = Papa.parse<string[]>(text, { delimiter: ",", skipEmptyLines: true }).data;
  assertHeader(fields, header);
  // A CSV file declares no row count, so this is the only sign of a truncated one.
  if (!text.endsWith("\n")) throw new ReportFormatError(`file of ${text.length} characters ends inside a row`);
  return readRows({ fields, data }, header);
}
