import { z } from "zod";
import {
  getScreenerMetric,
  type MetricReference,
  SCREENER_METRIC_IDS,
  type ScreenerMetricId,
} from "../metrics/registry";

/** The bounds are inclusive, and at least one is given. */
export interface MetricCondition extends MetricReference {
  type: "METRIC";
  metric: ScreenerMetricId;
  min?: number | null;
  max?: number | null;
}

/** The compiler cannot infer this from a shape that is built at run time. */
type MetricConditionSchema = z.ZodType<MetricCondition, MetricCondition> & z.core.$ZodTypeDiscriminable;

function buildConditionSchema(metric: ScreenerMetricId): z.ZodType {
  const { group, days } = getScreenerMetric(metric).parameters ?? {};
  const parameterShape: z.ZodRawShape = {
    ...(group && {
      group: z
        .enum(group)
        .nullish()
        .transform((value) => value ?? "FOREIGN"),
    }),
    ...(days && { days: z.literal(days) }),
  };
  return z
    .object({
      ...parameterShape,
      type: z.literal("METRIC"),
      metric: z.literal(metric),
      min: z.number().nullish(),
      max: z.number().nullish(),
    })
    .refine(({ min, max }) => typeof (min ?? max) === "number", { path: ["min"], error: "Give min, max or both" })
    .refine(({ min, max }) => (min ?? -Infinity) <= (max ?? Infinity), { path: ["min"], error: "Must not exceed max" });
}

const options = SCREENER_METRIC_IDS.map(buildConditionSchema) as [MetricConditionSchema];
export const metricConditionSchema = z.discriminatedUnion("metric", options);
