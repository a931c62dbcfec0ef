import { z } from "zod";
import { buildRecord } from "../utils/collections";
import { parseTypedNumber } from "../utils/text";
import { isoDateSchema, nullableNumberSchema } from "./figures";

export const MAX_CHART_DAY_COUNT = 250;

export const stockDetailQuerySchema = z.object({
  chartDays: z.preprocess(parseTypedNumber, z.int().min(1).max(MAX_CHART_DAY_COUNT)).optional(),
});
export type StockDetailQuery = z.infer<typeof stockDetailQuerySchema>;

const CHART_COLUMNS = [
  "open",
  "high",
  "low",
  "close",
  "changePct",
  "movingAverage5",
  "movingAverage20",
  "movingAverage60",
  "adjustmentRatio",
  "volume",
  "dayTradePct",
  "foreignNetShares",
  "trustNetShares",
  "dealerNetShares",
  "foreignStreakDays",
  "trustStreakDays",
  "dealerStreakDays",
  "allStreakDays",
  "foreignHoldingPct",
  "marginBalance",
  "shortBalance",
  "outstandingShares",
] as const;
export type ChartColumn = (typeof CHART_COLUMNS)[number];

/** `date` is the trading day on which the event took effect. */
const chartEventSchema = z.discriminatedUnion("kind", [
  // The amounts are null when no announcement is stored.
  z.object({
    kind: z.literal("EX_DATE"),
    date: isoDateSchema,
    cashDividend: nullableNumberSchema,
    stockDividend: nullableNumberSchema,
  }),
  // A split, par change or capital reduction. `ratio` is the shares after it over the shares before it.
  z.object({ kind: z.literal("SHARE_CHANGE"), date: isoDateSchema, ratio: z.number() }),
]);
export type ChartEvent = z.infer<typeof chartEventSchema>;

export const stockChartSchema = z.object({
  /** The market's trading days since the security's listing, oldest first. */
  dates: z.array(isoDateSchema),
  /** One value per item of `dates`, in that day's shares. `volume` is null on a day without a quote record. */
  columns: z.object(buildRecord(CHART_COLUMNS, () => z.array(nullableNumberSchema))),
  /** Oldest first. */
  events: z.array(chartEventSchema),
});
export type StockChart = z.infer<typeof stockChartSchema>;
