import { getDataset, isDailyKind } from "../datasets/definitions";
import { listKeys } from "../utils/collections";
import { roundFigure } from "../utils/numbers";
import { LIST_METRICS } from "./listMetrics";
import type { MetricDefinition, MetricParameters, ScreenerMetricDefinition } from "./metricDefinition";
import { SCREENER_METRICS } from "./screenerMetrics";
import type { ScoredSecurity } from "./strengthScore";

export type ScreenerMetricId = keyof typeof SCREENER_METRICS;
export type MetricId = ScreenerMetricId | keyof typeof LIST_METRICS;

/** A metric with a value for each parameter that it has, and for no other. */
export interface MetricReference extends Partial<MetricParameters> {
  metric: MetricId;
}

const METRICS: Record<MetricId, MetricDefinition> = { ...SCREENER_METRICS, ...LIST_METRICS };

export const SCREENER_METRIC_IDS = listKeys(SCREENER_METRICS);

/** Every combination of a metric and its parameters. */
export const METRIC_REFERENCES = listKeys(METRICS).flatMap((metric): MetricReference[] => {
  const { group: groups = [undefined], days: dayCounts = [undefined] } = METRICS[metric].parameters ?? {};
  return groups.flatMap((group) => dayCounts.map((days) => ({ metric, group, days })));
});

export function getMetric(id: MetricId): MetricDefinition {
  return METRICS[id];
}

export function getScreenerMetric(id: ScreenerMetricId): ScreenerMetricDefinition {
  return SCREENER_METRICS[id];
}

/** The name of the reference's column in a snapshot, such as "netAmount:FOREIGN:20". */
export function getMetricKey({ metric, group, days }: MetricReference): string {
  return [metric, group, days].filter((part) => part !== undefined).join(":");
}

/**
 * Returns a function that gives the metric as it is shown and compared: rounded to two decimals, and of the previous
 * day while either market's report of `dayIndex` is not stored.
 */
export function bindMetric(reference: MetricReference): (security: ScoredSecurity, dayIndex: number) => number | null {
  const { dataset, compute } = METRICS[reference.metric];
  const parameters = { group: reference.group ?? "FOREIGN", days: reference.days ?? 1 };
  const canBeLate = isDailyKind(dataset) && !getDataset(dataset).isRequired;
  return (security, dayIndex) => {
    const reportIndex = canBeLate && security.days[dayIndex]?.missingMarkets.has(dataset) ? dayIndex - 1 : dayIndex;
    return roundFigure(compute(security, reportIndex, parameters));
  };
}
