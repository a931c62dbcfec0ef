// What the exchanges' tables share: a header, rows of cells, and a row count.
import { getSecurityType } from "@lotwise/core";
import { z } from "zod";
import { MAX_QUOTED_LENGTH, parseText } from "./cells";
import { ReportFormatError } from "./errors";
import type { DateRange } from "./reportSource";

const MAX_INCONSISTENT_ROW_RATIO = 0.01;
const MONTH_LENGTH = "2026-10".length;

export type Row = readonly unknown[];

/** The leading column names. Null accepts any name, for an unused column whose wording is known to change. */
export type Header = readonly (string | null)[];

export const tableSchema = z.object({
  title: z.string().nullish(),
  fields: z.array(z.string()).nullish(),
  data: z.array(z.custom<Row>(Array.isArray)).nullish(),
  notes: z.unknown().optional(),
  total: z.unknown().optional(),
  totalCount: z.unknown().optional(),
});
export type Table = z.infer<typeof tableSchema>;

export function parseJson<Payload>(text: string, schema: z.ZodType<Payload>): Payload {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch (error) {
    const start = JSON.stringify(text.trimStart().slice(0, 20));
    throw new ReportFormatError(`body is not valid JSON (${text.length} characters, starting ${start})`, {
      cause: error,
    });
  }
  const result = schema.safeParse(json);
  if (result.success) return result.data;
  const issue = result.error.issues[0];
  throw new ReportFormatError(`unexpected value at "${issue?.path.join(".") ?? ""}": ${issue?.message ?? ""}`);
}

export function assertResponseDate(responseDate: string | undefined, requestedDate: string): void {
  if (responseDate === requestedDate) return;
  throw new ReportFormatError(
    `response date ${responseDate ?? "(none)"} does not match requested date ${requestedDate}`,
  );
}

export function assertDatesInRange(records: readonly { date: string }[], { startDate, endDate }: DateRange): void {
  const outlier = records.find(({ date }) => date < startDate || date > endDate);
  if (outlier) {
    throw new ReportFormatError(`row date ${outlier.date} is outside the requested range ${startDate} to ${endDate}`);
  }
}

export function assertDatesInMonth(records: readonly { date: string }[], requestedDate: string): void {
  for (const { date } of records) assertResponseDate(date.slice(0, MONTH_LENGTH), requestedDate.slice(0, MONTH_LENGTH));
}

export function assertHeader(fields: readonly string[], header: Header): void {
  header.forEach((expectedName, index) => {
    const name = fields[index]?.replace(/\s/g, "") ?? "";
    if (expectedName !== null && name !== expectedName) {
      throw new ReportFormatError(
        `column ${index} is "${name.slice(0, MAX_QUOTED_LENGTH)}", expected "${expectedName}"`,
      );
    }
  });
}

/** The table's rows, after checking its header, its row count and the length of each row. */
export function readRows(table: Table, header: Header): Row[] {
  const { fields, data } = table;
  if (!fields || !data) throw new ReportFormatError('table has no "fields" or no "data"');
  assertHeader(fields, header);
  const declaredCount = table.total ?? table.totalCount;
  if (typeof declaredCount === "number" && declaredCount !== data.length) {
    throw new ReportFormatError(`table declares ${declaredCount} rows but has ${data.length}`);
  }
  data.forEach((row, index) => {
    if (row.length !== fields.length) {
      throw new ReportFormatError(`row ${index} has ${row.length} cells, expected ${fields.length}`);
    }
  });
  return data;
}

/** Parses each stock or ETF row, and adds the code to its errors. Totals rows and warrants are skipped. */
export function mapSecurityRows<Parsed>(
  rows: readonly Row[],
  codeIndex: number,
  parseRow: (row: Row, code: string) => Parsed,
): Parsed[] {
  const results: Parsed[] = [];
  for (const row of rows) {
    const code = parseText(row[codeIndex]);
    if (getSecurityType(code) === null) continue;
    try {
      results.push(parseRow(row, code));
    } catch (error) {
      if (!(error instanceof ReportFormatError)) throw error;
      throw new ReportFormatError(`code ${code}: ${error.message}`, { cause: error });
    }
  }
  return results;
}

function assertDistinctCodes(records: readonly { code: string }[]): void {
  const codes = new Set<string>();
  for (const { code } of records) {
    if (codes.has(code)) throw new ReportFormatError(`code ${code}: more than one row`);
    codes.add(code);
  }
}

/**
 * Parses a daily table with one row per security. The row arithmetic must hold on 99% of the rows.
 * A report without any omits `isConsistent`.
 */
export function parseDailyRows<Parsed extends { code: string }>(
  rows: readonly Row[],
  parseRow: (row: Row, code: string) => { record: Parsed; isConsistent?: boolean },
  codeIndex = 0,
): { records: Parsed[]; inconsistentCodes: string[] } {
  const results = mapSecurityRows(rows, codeIndex, parseRow);
  const records = results.map(({ record }) => record);
  assertDistinctCodes(records);
  const inconsistentCodes = results
    .filter(({ isConsistent }) => isConsistent === false)
    .map(({ record }) => record.code);
  if (inconsistentCodes.length > MAX_INCONSISTENT_ROW_RATIO * records.length) {
    const examples = inconsistentCodes.slice(0, 3).join(", ");
    throw new ReportFormatError(
      `row arithmetic fails on ${inconsistentCodes.length} of ${records.length} rows, such as ${examples}`,
    );
  }
  return { records, inconsistentCodes };
}
