import type { z } from "zod";
import { listKeys } from "../utils/collections";
import * as records from "./records";

export interface DatasetDefinition {
  recordSchema: z.ZodObject;
  /** The fields that identify a record within one report. */
  key: readonly string[];
  /** What one request covers. */
  period: "DAY" | "MONTH" | "YEAR" | "LATEST";
  /** A day is published only once both markets' reports are stored. */
  isRequired?: boolean;
}

export const DATASETS = {
  tradingDays: { recordSchema: records.dateRecordSchema, key: ["date"], period: "MONTH" },
  quotes: { recordSchema: records.quoteRecordSchema, key: ["code"], period: "DAY", isRequired: true },
  flows: { recordSchema: records.flowRecordSchema, key: ["code"], period: "DAY", isRequired: true },
  priceEvents: { recordSchema: records.priceEventRecordSchema, key: ["code", "date", "type"], period: "YEAR" },
  margins: { recordSchema: records.marginRecordSchema, key: ["code"], period: "DAY" },
  shortSales: { recordSchema: records.shortSaleRecordSchema, key: ["code"], period: "DAY" },
  holidays: { recordSchema: records.dateRecordSchema, key: ["date"], period: "YEAR" },
  companies: { recordSchema: records.companyRecordSchema, key: ["code"], period: "LATEST" },
  dividends: { recordSchema: records.dividendRecordSchema, key: ["code", "exDate", "announcedAt"], period: "YEAR" },
  marketTotals: { recordSchema: records.marketTotalRecordSchema, key: ["group"], period: "DAY" },
  borrowings: { recordSchema: records.borrowingRecordSchema, key: ["code"], period: "DAY" },
  holdings: { recordSchema: records.holdingRecordSchema, key: ["code"], period: "DAY" },
  attentions: { recordSchema: records.attentionRecordSchema, key: ["code", "date"], period: "MONTH" },
  dispositions: { recordSchema: records.dispositionRecordSchema, key: ["code", "startDate"], period: "MONTH" },
  indices: { recordSchema: records.indexRecordSchema, key: ["date"], period: "MONTH" },
  futures: { recordSchema: records.futuresRecordSchema, key: ["date", "group"], period: "MONTH" },
  dayTrades: { recordSchema: records.dayTradeRecordSchema, key: ["code"], period: "DAY" },
  valuations: { recordSchema: records.valuationRecordSchema, key: ["code"], period: "DAY" },
  shareholdings: { recordSchema: records.shareholdingRecordSchema, key: ["code", "date"], period: "LATEST" },
  revenues: { recordSchema: records.revenueRecordSchema, key: ["code", "month"], period: "MONTH" },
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
