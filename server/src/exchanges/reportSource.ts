import { type DatasetDefinition, DATASETS, type Market, type RecordsByKind, type ReportKind } from "@lotwise/core";

/** Inclusive ISO dates. They are equal for a daily report. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

export interface Report<Kind extends ReportKind = ReportKind> {
  /** Empty when the exchange has not published the report. That never proves a holiday. */
  records: RecordsByKind[Kind];
  /** True when the response says that block trades are not included yet. */
  isPreliminary?: boolean;
  /** The few rows whose arithmetic does not hold. They are kept, because a balance can drop to zero at a halt. */
  inconsistentCodes?: string[];
}

export interface ReportDescription<Kind extends ReportKind = ReportKind> {
  /** The exchange's own name for the report. `name` and `market` together identify it. */
  name: string;
  kind: Kind;
  /** Null for a report that covers both markets. */
  market: Market | null;
  /** Reports of one exchange share a throttle, and a refusal stops them all. */
  exchange: "TWSE" | "TPEx" | "MOPS" | "TAIFEX" | "TDCC";
  /** What one request covers, when it differs from the period of the data set. */
  period?: DatasetDefinition["period"];
}

/** What the pipeline reads from. The exchanges and the development sample both implement it. */
export interface ReportSource<Kind extends ReportKind = ReportKind> extends ReportDescription<Kind> {
  fetchReport(range: DateRange, signal: AbortSignal): Promise<Report<Kind>>;
}

export interface ExchangeRequest {
  url: string;
  searchParams?: Record<string, string>;
  /** Makes the request a POST. */
  form?: Record<string, string>;
}

export interface ReportDefinition<Kind extends ReportKind = ReportKind> extends ReportDescription<Kind> {
  /** The default is UTF-8. */
  encoding?: "big5";
  /** Identifies the UTF-8 page that the exchange sends in place of a report without rows. */
  noDataMessage?: string;
  buildRequest(range: DateRange): ExchangeRequest;
  /** Returns valid records or throws `ReportFormatError`. */
  parseResponse(text: string, range: DateRange): Report<Kind>;
}

export function getReportPeriod({ kind, period }: ReportDescription): DatasetDefinition["period"] {
  return period ?? DATASETS[kind].period;
}

export function parseReportBody(definition: ReportDefinition, body: Buffer, range: DateRange): Report {
  if (definition.noDataMessage !== undefined && body.includes(definition.noDataMessage)) return { records: [] };
  return definition.parseResponse(new TextDecoder(definition.encoding).decode(body), range);
}
