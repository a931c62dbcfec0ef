import { z } from "zod";
import { groupSchema, marketSchema, MAX_CONDITION_DAYS, securityTypeSchema } from "./enums";
import { metricConditionSchema } from "./metricCondition";

export const MAX_CONDITION_COUNT = 10;
export const MIN_CONSECUTIVE_DAYS = 2;
export const MAX_SCORE = 100;
export const CUM_AMOUNT_PERIODS = [1, 3, 5, 10] as const;

const group = groupSchema.nullish().transform((value) => value ?? "FOREIGN");
const dayCount = z.int().min(1).max(MAX_CONDITION_DAYS);

/** Fields that a type does not use are dropped, so they may be absent or null. */
export const conditionSchema = z.discriminatedUnion("type", [
  z.object({
    type: z.enum(["CONSEC_BUY", "CONSEC_SELL"]),
    group,
    n: z.int().min(MIN_CONSECUTIVE_DAYS).max(MAX_CONDITION_DAYS),
  }),
  z
    .object({ type: z.literal("N_OF_M_BUY"), group, n: dayCount, m: dayCount })
    .refine(({ n, m }) => n <= m, { path: ["n"], error: "Must not exceed m" }),
  z.object({ type: z.enum(["SELL_TO_BUY", "BUY_TO_SELL"]), group }),
  z.object({ type: z.enum(["FOREIGN_AND_TRUST", "FOREIGN_AND_TRUST_SELL", "ALL_THREE"]) }),
  z.object({
    type: z.literal("CUM_AMOUNT"),
    group,
    amount: z.number().positive(),
    days: z.literal(CUM_AMOUNT_PERIODS),
  }),
  z.object({ type: z.literal("MIN_SCORE"), score: z.int().min(0).max(MAX_SCORE) }),
  metricConditionSchema,
]);
export type Condition = z.infer<typeof conditionSchema>;
export type ConditionType = Condition["type"];

export const SCREEN_LOGICS = ["AND", "OR"] as const;

export const screenSchema = z.object({
  logic: z.enum(SCREEN_LOGICS),
  conditions: z.array(conditionSchema).min(1).max(MAX_CONDITION_COUNT),
  /** Both filters restrict the result under AND and under OR. */
  market: marketSchema.nullish(),
  securityType: securityTypeSchema.nullish(),
});
export type Screen = z.infer<typeof screenSchema>;
