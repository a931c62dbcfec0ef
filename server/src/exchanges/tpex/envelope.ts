import { z } from "zod";
import { formatCompactDate } from "../cells";
import { ReportFormatError } from "../errors";
import type { DateRange, ExchangeRequest } from "../reportSource";
import { assertResponseDate, type Header, parseJson, readRows, type Row, tableSchema } from "../table";

export const TPEX_DAILY_REPORT = { exchange: "TPEx", market: "OTC", coverage: "DAY" } as const;

const envelopeSchema = z.object({
  stat: z.string(),
  date: z.string().optional(),
  tables: z.array(tableSchema).default([]),
});

/** TPEx ignores a date without slashes and answers with the latest day. */
export function formatRequestDate(date: string): string {
  return date.replaceAll("-", "/");
}

export function buildTpexRequest(path: string, parameters: Record<string, string>): ExchangeRequest {
  return { url: `https://www.tpex.org.tw/www/zh-tw/${path}`, searchParams: { ...parameters, response: "json" } };
}

/** Joins the tables, because the quotes report lists managed stocks (管理股票) in a second one. */
function readTables(text: string, requestedDate: string, header: Header): Row[] {
  const envelope = parseJson(text, envelopeSchema);
  if (envelope.stat !== "ok") throw new ReportFormatError(`stat is "${envelope.stat}", expected "ok"`);
  assertResponseDate(envelope.date, requestedDate);
  const tables = envelope.tables.filter((table) => table.data);
  if (tables.length === 0) throw new ReportFormatError('no table has "data"');
  return tables.flatMap((table) => readRows(table, header));
}

export function readDailyRows(text: string, date: string, header: Header): Row[] {
  return readTables(text, formatCompactDate(date), header);
}

export function readRangeRows(text: string, { startDate, endDate }: DateRange, header: Header): Row[] {
  return readTables(text, `${formatCompactDate(startDate)}~${formatCompactDate(endDate)}`, header);
}
