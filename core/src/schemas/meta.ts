import { z } from "zod";
import { editionSchema, marketSchema } from "./enums";
import { isoDateSchema } from "./figures";
import { snapshotHeaderSchema } from "./snapshot";

const reportStatusSchema = z.object({
  name: z.string(),
  /** A `ReportKind`, or one that a newer server added. */
  kind: z.string(),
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

export const metaSchema = z.object({
  lastDataDate: isoDateSchema.nullable(),
  lendingDate: isoDateSchema.nullable(),
  expectedDataDate: isoDateSchema.nullable(),
  edition: editionSchema.nullable(),
  publicationId: z.string().nullable(),
  publishedAt: z.iso.datetime().nullable(),
  schemaVersion: z.number(),
  historyDayCount: z.number(),
  /** Both are empty before the first publication. */
  ...snapshotHeaderSchema.pick({ recentDates: true, missingReports: true }).shape,
  pipeline: z.object({
    status: pipelineStatusSchema,
    lastRunAt: z.iso.datetime().nullable(),
    nextRunAt: z.iso.datetime().nullable(),
    reports: z.array(reportStatusSchema),
  }),
});
export type Meta = z.infer<typeof metaSchema>;
