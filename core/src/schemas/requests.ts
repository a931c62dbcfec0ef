import { z } from "zod";
import { normalizeText, parseTypedNumber } from "../utils/text";
import {
  flowGroupSchema,
  groupSchema,
  marketSchema,
  periodSchema,
  RANKING_SORTS,
  securityTypeSchema,
  SIDES,
  SORT_DIRECTIONS,
} from "./enums";
import { lendingKeySchema } from "./figures";

export const MAX_WATCHLIST_SIZE = 200;
export const MAX_SEARCH_LENGTH = 40;
const MAX_INDUSTRY_LENGTH = 40;

export const securityCodeSchema = z
  .string()
  .overwrite(normalizeText)
  .regex(/^[0-9A-Z]{4,6}$/, "Expected 4 to 6 digits or letters");

const priceSchema = z.preprocess(parseTypedNumber, z.number().nonnegative().optional()).optional();

export const priceRangeSchema = z
  .object({ priceMin: priceSchema, priceMax: priceSchema })
  .refine(({ priceMin = 0, priceMax = Infinity }) => priceMin <= priceMax, {
    path: ["priceMin"],
    error: "Must not exceed priceMax",
  });
export type PriceRange = z.infer<typeof priceRangeSchema>;

const limitShape = { limit: z.preprocess(parseTypedNumber, z.int().positive()).optional() };

export const marketFilterSchema = z.object({
  market: marketSchema.optional(),
  securityType: securityTypeSchema.optional(),
});
export type MarketFilter = z.infer<typeof marketFilterSchema>;

/** `date` is one of the last 20 trading days. Without it, the answer is as of the latest. */
export const dateQuerySchema = z.object({ date: z.iso.date().optional() });
export type DateQuery = z.infer<typeof dateQuerySchema>;

export const marketQuerySchema = dateQuerySchema.extend({
  group: groupSchema.default("FOREIGN"),
  period: z.preprocess(parseTypedNumber, periodSchema).default(1),
});
export type MarketQuery = z.infer<typeof marketQuerySchema>;

export const rankingsQuerySchema = priceRangeSchema.safeExtend({
  ...marketQuerySchema.shape,
  group: flowGroupSchema.default("FOREIGN"),
  side: z.enum(SIDES).default("BUY"),
  sort: z.enum(RANKING_SORTS).default("SHARES"),
  ...marketFilterSchema.shape,
  industry: z.string().trim().max(MAX_INDUSTRY_LENGTH).optional(),
  ...limitShape,
});
export type RankingsQuery = z.infer<typeof rankingsQuerySchema>;

export const lendingQuerySchema = marketFilterSchema.extend({
  sort: lendingKeySchema.default("outstandingShares"),
  dir: z.enum(SORT_DIRECTIONS).default("DESC"),
  ...dateQuerySchema.shape,
  ...limitShape,
});
export type LendingQuery = z.infer<typeof lendingQuerySchema>;

export const yieldQuerySchema = marketFilterSchema.extend(limitShape);
export type YieldQuery = z.infer<typeof yieldQuerySchema>;

export const scheduleQuerySchema = marketFilterSchema
  .extend({ from: z.iso.date().optional(), to: z.iso.date().optional(), ...limitShape })
  .refine(({ from, to }) => from === undefined || to === undefined || from <= to, {
    path: ["from"],
    error: "Must not be later than to",
  });
export type ScheduleQuery = z.infer<typeof scheduleQuerySchema>;

export const searchQuerySchema = z.object({ q: z.string().trim().max(MAX_SEARCH_LENGTH).default(""), ...limitShape });
export type SearchQuery = z.infer<typeof searchQuerySchema>;

export const watchSummaryQuerySchema = z.object({
  codes: z
    .string()
    .default("")
    .transform((text) => text.split(/[,，、\s]/).filter((code) => code !== ""))
    .pipe(z.array(securityCodeSchema).max(MAX_WATCHLIST_SIZE)),
  ...limitShape,
});
export type WatchSummaryQuery = z.infer<typeof watchSummaryQuerySchema>;

export const limitQuerySchema = z.object(limitShape);
