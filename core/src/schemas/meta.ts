import { z } from "zod";
import { marketSchema } from "./enums";
import { isoDateSchema } from "./figures";

export const DAILY_REPORT_KINDS = [
  "quotes",
  "flows",
  "margins",
  "shortSales",
  "borrowings",
  "holdings",
  "marketTotals",
] as const;
export const REFERENCE_REPORT_KINDS = ["priceEvents", "dividends", "companies", "holidays"] as const;
const REPORT_KINDS = [...DAILY_REPORT_KINDS, ...REFERENCE_REPORT_KINDS, "tradingDays"] as const;
export type ReportKind = (typeof REPORT_KINDS)[number];

const reportStatusSchema = z.object({
  name: z.string(),
  kind: z.enum(REPORT_KINDS),
  /** Null for a report that covers both markets. */
  market: marketSchema.nullable(),
  status: z.enum(["OK", "PENDING", "ERROR"]),
  /** The date that `status` refers to: the newest one stored, or the one that is pending or failed. */
  dataDate: isoDateSchema.nullable(),
  message: z.string().nullable(),
});
export type ReportStatus = z.infer<typeof reportStatusSchema>;

const pipelineStatusSchema = z.enum(["OK", "RUNNING", "DEGRADED", "ERROR"]);
export type PipelineStatus = z.infer<typeof pipelineStatusSchema>;

export const editionSchema = z.enum(["PRELIMINARY", "FINAL"]);
export type Edition = z.infer<typeof editionSchema>;

export const metaSchema = z.object({
  lastDataDate: isoDateSchema.nullable(),
  lendingDate: isoDateSchema.nullable(),
  expectedDataDate: isoDateSchema.nullable(),
  edition: editionSchema.nullable(),
  publicationId: z.string().nullable(),
  publishedAt: z.iso.datetime().nullable(),
  schemaVersion: z.number(),
  historyDayCount: z.number(),
  pipeline: z.object({
    status: pipelineStatusSchema,
    lastRunAt: z.iso.datetime().nullable(),
    nextRunAt: z.iso.datetime().nullable(),
    reports: z.array(reportStatusSchema),
  }),
});
export type Meta = z.infer<typeof metaSchema>;
