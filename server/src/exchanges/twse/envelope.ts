import { z } from "zod";
import { formatCompactDate, parseRocDate } from "../cells";
import { ReportFormatError } from "../errors";
import type { DateRange, ExchangeRequest } from "../reportSource";
import { assertResponseDate, type Header, parseJson, readRows, type Row, tableSchema } from "../table";

export const TWSE_DAILY_REPORT = { exchange: "TWSE", market: "LISTED" } as const;

const NO_DATA_PATTERN = /沒有符合條件的資料|查詢日期大於/;
const TITLE_DATE_PATTERN = /\d{2,3}年\d\d月\d\d日/;
/** "Block trades not included". */
const PRELIMINARY_NOTE = "不含鉅額";

const rangeShape = { startDate: z.string().optional(), endDate: z.string().optional() };

const envelopeSchema = tableSchema.extend({
  stat: z.string(),
  date: z.string().optional(),
  tables: z.array(tableSchema).optional(),
  // Each range report echoes its range in one of these forms.
  ...rangeShape,
  strDate: z.string().optional(),
  params: z.object(rangeShape).optional(),
});

export function buildTwseRequest(path: string, parameters: Record<string, string>): ExchangeRequest {
  return { url: `https://www.twse.com.tw/rwd/zh/${path}`, searchParams: { ...parameters, response: "json" } };
}

export function buildRangeParameters({ startDate, endDate }: DateRange): Record<string, string> {
  return { startDate: formatCompactDate(startDate), endDate: formatCompactDate(endDate) };
}

/** Null when TWSE says that it has no data. */
export function readEnvelope(text: string): z.infer<typeof envelopeSchema> | null {
  const envelope = parseJson(text, envelopeSchema);
  if (envelope.stat.toUpperCase() === "OK") return envelope;
  if (NO_DATA_PATTERN.test(envelope.stat)) return null;
  throw new ReportFormatError(`stat is "${envelope.stat}", expected "OK"`);
}

/** TWSE has served another day's report with status OK, so both the envelope's date and the title's are checked. */
export function readDailyTable(
  text: string,
  date: string,
  header: Header,
  repairRow: (row: Row) => Row = (row) => row,
): { rows: Row[]; isPreliminary: boolean } {
  const envelope = readEnvelope(text);
  if (!envelope) return { rows: [], isPreliminary: false };
  assertResponseDate(envelope.date, formatCompactDate(date));

  const table = envelope.tables ? envelope.tables.find(({ fields }) => fields?.[0] === header[0]) : envelope;
  if (!table) throw new ReportFormatError(`no table starts with column "${header[0] ?? ""}"`);
  assertResponseDate(parseRocDate(TITLE_DATE_PATTERN.exec(table.title ?? "")?.[0] ?? table.title), date);
  return {
    rows: readRows({ ...table, data: table.data?.map(repairRow) }, header),
    isPreliminary: JSON.stringify(table.notes ?? "").includes(PRELIMINARY_NOTE),
  };
}

export function readRangeRows(text: string, { startDate, endDate }: DateRange, header: Header): Row[] {
  const envelope = readEnvelope(text);
  if (!envelope) return [];
  const echoedRange = envelope.params ?? envelope;
  assertResponseDate(echoedRange.startDate ?? envelope.strDate, formatCompactDate(startDate));
  assertResponseDate(echoedRange.endDate, formatCompactDate(endDate));
  return readRows(envelope, header);
}
