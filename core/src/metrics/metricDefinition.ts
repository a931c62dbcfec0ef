import type { ReportKind } from "../datasets/definitions";
import type { FlowGroup } from "../schemas/enums";
import type { ScoredSecurity } from "./strengthScore";

/** `AMOUNT` and `PRICE` are in NT$, `POINTS` are percentage points, and a `MULTIPLE` is a plain ratio. */
export type MetricUnit = "PRICE" | "AMOUNT" | "PERCENT" | "POINTS" | "MULTIPLE" | "SHARES" | "DAYS" | "SCORE";

export const METRIC_CATEGORIES = ["FLOWS", "PRICE", "VOLUME", "LENDING", "HOLDERS", "COMPANY"] as const;
export type MetricCategory = (typeof METRIC_CATEGORIES)[number];

export interface MetricParameters {
  group: FlowGroup;
  days: number;
}

/** A number for one security on one trading day, computed from that day and earlier ones only. */
export interface MetricDefinition {
  unit: MetricUnit;
  /** The value can be negative, so it is shown with its sign. */
  isSigned?: boolean;
  /** The data set whose date the value carries. */
  dataset: ReportKind;
  /** The values of each parameter that `compute` reads. A snapshot has a column for every combination. */
  parameters?: { group?: readonly FlowGroup[]; days?: readonly number[] };
  /** Unrounded. NaN when an input is unknown or a divisor is not positive. */
  compute: (security: ScoredSecurity, dayIndex: number, parameters: MetricParameters) => number;
}

export interface ScreenerMetricDefinition extends MetricDefinition {
  /** The heading under which the condition picker lists it. */
  category: MetricCategory;
}
