import { z } from "zod";
import { futuresRecordSchema, indexRecordSchema } from "../datasets/records";
import { editionSchema, priceLimitSchema } from "./enums";
import {
  dividendEventSchema,
  isoDateSchema,
  lendingKeySchema,
  marketTotalSchema,
  missingReportSchema,
  nullableNumberSchema,
  reasonSchema,
  stockRowSchema,
  yearlyYieldSchema,
} from "./figures";

/** Increment when a field is removed or changes meaning. An app ignores fields and columns that it does not know. */
export const SNAPSHOT_SCHEMA_VERSION = 2;

/** How many of the latest trading days have a snapshot. */
export const DATED_DAY_COUNT = 20;

const stockSummarySchema = stockRowSchema.extend({
  /** In NT$. */
  change: nullableNumberSchema,
  priceLimit: priceLimitSchema.nullable(),
  /** Its former names, then its company's full and English names. */
  otherNames: z.array(z.string()),
  industry: z.string().nullable(),
  /** False for a halted or delisted security: it has no quote record on the data date. */
  isQuoted: z.boolean(),
  issuedShares: nullableNumberSchema,
  reasons: z.array(reasonSchema),
});
export type StockSummary = z.infer<typeof stockSummarySchema>;

/** One value per item of `stocks`. */
const columnSchema = z.array(nullableNumberSchema);
export type Column = z.infer<typeof columnSchema>;

const codeShape = { code: z.string() };

export const snapshotHeaderSchema = z.object({
  dataDate: isoDateSchema,
  lendingDate: isoDateSchema.nullable(),
  historyDayCount: z.number(),
  /** The trading days of the longest period, oldest first. The last is `dataDate`. */
  recentDates: z.array(isoDateSchema),
  /** What each data set lacks among `recentDates`. */
  missingReports: z.array(missingReportSchema),
});
export type SnapshotHeader = z.infer<typeof snapshotHeaderSchema>;

/** The whole market as of one trading day. */
export const snapshotSchema = snapshotHeaderSchema.extend({
  /** In code order. */
  stocks: z.array(stockSummarySchema),
  /** By `getMetricKey`. */
  metrics: z.record(z.string(), columnSchema),
  /** As of `lendingDate`. */
  lending: z.record(lendingKeySchema, columnSchema),
  yields: z.array(yearlyYieldSchema.extend(codeShape)),
  /** In the order of `exDate`, then `code`. */
  dividends: z.array(dividendEventSchema.extend(codeShape)),
  marketTotals: z.array(marketTotalSchema),
  indices: z.array(indexRecordSchema),
  futures: z.array(futuresRecordSchema),
});
export type Snapshot = z.infer<typeof snapshotSchema>;

/** The body of `/v1/snapshot`. */
export const publishedSnapshotSchema = snapshotSchema.extend({
  schemaVersion: z.literal(SNAPSHOT_SCHEMA_VERSION),
  publicationId: z.string(),
  edition: editionSchema,
});
export type PublishedSnapshot = z.infer<typeof publishedSnapshotSchema>;
