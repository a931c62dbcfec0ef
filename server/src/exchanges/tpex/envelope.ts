import { z } from "zod";
import { formatCompactDate, formatSlashedDate } from "../cells";
import { ReportFormatError } from "../errors";
import type { DateRange, ExchangeRequest } from "../reportSource";
import { assertResponseDate, type Header, parseJson, readRows, type Row, tableSchema } from "../table";

export const TPEX_DAILY_REPORT = { exchange: "TPEx", market: "OTC" } as const;

const envelopeSchema = z.object({
  stat: z.string(),
  date: z.string().optional(),
  tables: z.array(tableSchema).default([]),
});

/** A date in `parameters` needs slashes. TPEx ignores any other and answers with the latest day. */
export function buildTpexRequest(path: string, parameters: Record<string, string>): ExchangeRequest {
  return { url: `https://www.tpex.org.tw/www/zh-tw/${path}`, searchParams: { ...parameters, response: "json" } };
}

export function buildRangeParameters({ startDate, endDate }: DateRange): Record<string, string> {
  return { startDate: formatSlashedDate(startDate), endDate: formatSlashedDate(endDate) };
}

/**
 * Joins the tables that start with the first column of `header`. The quotes report lists managed stocks (管理股票)
 * in a second such table, and the day-trading report starts with a table of totals.
 */
export function readEnvelope(text: string, header: Header): { date: string | undefined; rows: Row[] } {
  const envelope = parseJson(text, envelopeSchema);
  if (envelope.stat !== "ok") throw new ReportFormatError(`stat is "${envelope.stat}", expected "ok"`);
  const tables = envelope.tables.filter(({ fields, data }) => data && fields?.[0]?.trim() === header[0]);
  if (tables.length === 0) throw new ReportFormatError(`no table starts with column "${header[0] ?? ""}"`);
  return { date: envelope.date, rows: tables.flatMap((table) => readRows(table, header)) };
}

export function readDailyRows(text: string, requestedDate: string, header: Header): Row[] {
  const { date, rows } = readEnvelope(text, header);
  assertResponseDate(date, formatCompactDate(requestedDate));
  return rows;
}

export function readRangeRows(text: string, { startDate, endDate }: DateRange, header: Header): Row[] {
  const { date, rows } = readEnvelope(text, header);
  assertResponseDate(date, `${formatCompactDate(startDate)}~${formatCompactDate(endDate)}`);
  return rows;
}
