import type { z } from "zod";
import { listKeys } from "../utils/collections";
import * as records from "./records";

export interface DatasetDefinition {
  recordSchema: z.ZodObject;
  /** The fields that identify a record within one report. */
  key: readonly string[];
  /** What one request covers. */
  period: "DAY" | "MONTH" | "YEAR" | "LATEST";
  /** Lower is requested first, because an exchange that refuses one request gets no more in that run. */
  priority: number;
  /** A day is published only once both markets' reports are stored. */
  isRequired?: boolean;
  /** A day is `FINAL` only once the final editions of both markets' reports are stored. */
  decidesEdition?: boolean;

  /** Whether a period can have no records at all. */
  canBeEmpty?: boolean;
  /** For how many days after its end a period may have no records yet. */
  reportingDayCount?: number;
  /** The field that dates a record. A `LATEST` report that has one is stored under that date, so reports accumulate. */
  dateField?: string;
  /** Whether a report is incomplete until it has a record of the last trading day. */
  hasRecordEveryDay?: boolean;
  /** The Taipei time from which a response includes the same day. The default is midnight. */
  releaseTime?: string;

  /** How many of the newest trading days to fill. The default is the whole history. */
  fillDayCount?: number;
  /** The months whose reports a day's figures use, relative to that day's month. The default is that month alone. */
  monthOffsets?: { first: number; last: number };
  /** How many earlier months the newest day's figures use. They are filled also when the history is shorter. */
  lookbackMonthCount?: number;
  /**
   * For how many days after its end, or after its last record, a period can be revised. These are trading days when
   * `period` is `DAY`. A stored period is requested again until it has been fetched later than that.
   */
  revisionDayCount?: number;
}

const DAILY = { key: ["code"], period: "DAY" } as const;
const CORPORATE_ACTIONS = {
  period: "YEAR",
  canBeEmpty: true,
  // A yield counts the 365 days before a latest payment that may be 455 days old.
  lookbackMonthCount: 28,
  // A payment date can change after its ex-date, so a year can be revised until the following March.
  revisionDayCount: 59,
} as const;
const RESTRICTIONS = { period: "MONTH", priority: 3, canBeEmpty: true, releaseTime: "18:30" } as const;
const MARKET_SERIES = { period: "MONTH", priority: 4, dateField: "date", hasRecordEveryDay: true } as const;

export const DATASETS = {
  tradingDays: { recordSchema: records.dateRecordSchema, key: ["date"], period: "MONTH", priority: 0 },
  quotes: { ...DAILY, recordSchema: records.quoteRecordSchema, priority: 1, isRequired: true, decidesEdition: true },
  flows: { ...DAILY, recordSchema: records.flowRecordSchema, priority: 1, isRequired: true, decidesEdition: true },
  priceEvents: {
    ...CORPORATE_ACTIONS,
    recordSchema: records.priceEventRecordSchema,
    key: ["code", "date", "type"],
    priority: 2,
  },
  margins: { ...DAILY, recordSchema: records.marginRecordSchema, priority: 2, decidesEdition: true },
  shortSales: { ...DAILY, recordSchema: records.shortSaleRecordSchema, priority: 2, decidesEdition: true },
  holidays: {
    recordSchema: records.dateRecordSchema,
    key: ["date"],
    period: "YEAR",
    priority: 3,
    canBeEmpty: true,
    fillDayCount: 1,
    monthOffsets: { first: 0, last: 12 },
  },
  companies: { recordSchema: records.companyRecordSchema, key: ["code"], period: "LATEST", priority: 3 },
  dividends: {
    ...CORPORATE_ACTIONS,
    recordSchema: records.dividendRecordSchema,
    key: ["code", "exDate", "announcedAt"],
    priority: 3,
    // A dividend is listed under the year of its announcement.
    monthOffsets: { first: -3, last: 0 },
  },
  marketTotals: {
    recordSchema: records.marketTotalRecordSchema,
    key: ["market", "group"],
    period: "DAY",
    priority: 4,
    fillDayCount: 60,
  },
  borrowings: { ...DAILY, recordSchema: records.borrowingRecordSchema, priority: 4, fillDayCount: 60 },
  holdings: { ...DAILY, recordSchema: records.holdingRecordSchema, priority: 4 },
  attentions: { ...RESTRICTIONS, recordSchema: records.attentionRecordSchema, key: ["code", "date"] },
  dispositions: {
    ...RESTRICTIONS,
    recordSchema: records.dispositionRecordSchema,
    key: ["code", "startDate"],
    // A closure or a halt moves the end of a period.
    dateField: "endDate",
    // A report lists the periods that overlap its month, and a period starts after its announcement.
    monthOffsets: { first: 0, last: 1 },
  },
  indices: { ...MARKET_SERIES, recordSchema: records.indexRecordSchema, key: ["date"] },
  // TAIFEX rejects a start over three years ago.
  futures: { ...MARKET_SERIES, recordSchema: records.futuresRecordSchema, key: ["date", "group"], fillDayCount: 680 },
  dayTrades: { ...DAILY, recordSchema: records.dayTradeRecordSchema, priority: 5, revisionDayCount: 2 },
  valuations: { ...DAILY, recordSchema: records.valuationRecordSchema, priority: 5 },
  shareholdings: {
    recordSchema: records.shareholdingRecordSchema,
    key: ["code", "date"],
    period: "LATEST",
    priority: 5,
    dateField: "date",
  },
  revenues: {
    recordSchema: records.revenueRecordSchema,
    key: ["code", "month"],
    period: "MONTH",
    priority: 5,
    reportingDayCount: 10,
    monthOffsets: { first: -2, last: -1 },
    // Thirteen reported months, also before the previous month's deadline.
    lookbackMonthCount: 14,
    // A few financial companies report after the deadline.
    revisionDayCount: 45,
  },
} as const satisfies Record<string, DatasetDefinition>;

type Datasets = typeof DATASETS;
export type ReportKind = keyof Datasets;
export type DailyKind = { [Kind in ReportKind]: Datasets[Kind]["period"] extends "DAY" ? Kind : never }[ReportKind];
export type ReferenceKind = Exclude<ReportKind, DailyKind>;

export type RecordOf<Kind extends ReportKind> = z.infer<Datasets[Kind]["recordSchema"]>;
export type RecordsByKind = { [Kind in ReportKind]: RecordOf<Kind>[] };
/** A report that is not stored contributes no records. A stored daily report has at least one. */
export type DailyRecords = Pick<RecordsByKind, DailyKind>;
export type ReferenceRecords = Pick<RecordsByKind, ReferenceKind>;

export function getDataset(kind: ReportKind): DatasetDefinition {
  return DATASETS[kind];
}

export function isDailyKind(kind: ReportKind): kind is DailyKind {
  return DATASETS[kind].period === "DAY";
}

export function listRecordFields(kind: ReportKind): string[] {
  return Object.keys(DATASETS[kind].recordSchema.shape);
}

export const REPORT_KINDS = listKeys(DATASETS);
export const DAILY_REPORT_KINDS = REPORT_KINDS.filter(isDailyKind);
export const REFERENCE_REPORT_KINDS = REPORT_KINDS.filter((kind): kind is ReferenceKind => !isDailyKind(kind));
