import { z } from "zod";
import { institutionSchema, priceLimitSchema } from "./enums";
import { flagSchema, isoDateSchema, nullableNumberSchema, reasonSchema, stockRowSchema } from "./figures";

const watchNoteSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("PRICE_LIMIT"), limit: priceLimitSchema }),
  z.object({
    kind: z.literal("STREAK"),
    group: institutionSchema,
    /** Positive for buying and negative for selling. */
    streakDays: z.number(),
    /** Of the whole streak, like `netAmount`. */
    netShares: z.number(),
    netAmount: z.number(),
  }),
  z.object({
    kind: z.literal("MARGIN_SURGE"),
    /** The last of the five days. It is before the data date while that day's margin report is missing. */
    date: isoDateSchema,
    changePct: z.number(),
    changeShares: z.number(),
  }),
]);
export type WatchNote = z.infer<typeof watchNoteSchema>;

const upcomingEventSchema = z.discriminatedUnion("kind", [
  z.object({
    kind: z.enum(["EX_DIVIDEND", "EX_RIGHTS", "EX_DIVIDEND_AND_RIGHTS"]),
    date: isoDateSchema,
    lastBuyDate: isoDateSchema.nullable(),
  }),
  z.object({ kind: z.literal("DISPOSITION_START"), date: isoDateSchema, endDate: isoDateSchema }),
  z.object({ kind: z.literal("DISPOSITION_END"), date: isoDateSchema }),
]);
export type UpcomingEvent = z.infer<typeof upcomingEventSchema>;

export const watchRowSchema = stockRowSchema.extend({
  isQuoted: z.boolean(),
  foreignNetShares: z.number(),
  trustNetShares: z.number(),
  dealerNetShares: z.number(),
  score: nullableNumberSchema,
  flags: z.array(flagSchema),
  reasons: z.array(reasonSchema),
  volume: nullableNumberSchema,
  averageTradedValue: nullableNumberSchema,
  /** What the daily summary reports besides `reasons`. A note sets no flag. */
  notes: z.array(watchNoteSchema),
  upcomingEvents: z.array(upcomingEventSchema),
});
export type WatchRow = z.infer<typeof watchRowSchema>;
