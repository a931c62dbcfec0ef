import {
  type Condition,
  type ConditionType,
  getScreenerMetric,
  type Group,
  GROUPS,
  METRIC_CATEGORIES,
  type MetricCategory,
  SCREENER_METRIC_IDS,
  type ScreenerMetricId,
} from "@lotwise/core";

/** An entry of the condition picker: a metric, or one of the other condition types. */
export type ConditionKind = Exclude<ConditionType, "METRIC"> | ScreenerMetricId;

const DEFAULT_PERIOD = 5;

export const CONDITION_SECTIONS: readonly { name: "BASIC" | "SELLING" | MetricCategory; kinds: ConditionKind[] }[] = [
  {
    name: "BASIC",
    kinds: ["CONSEC_BUY", "N_OF_M_BUY", "SELL_TO_BUY", "FOREIGN_AND_TRUST", "ALL_THREE", "CUM_AMOUNT", "MIN_SCORE"],
  },
  { name: "SELLING", kinds: ["CONSEC_SELL", "BUY_TO_SELL", "FOREIGN_AND_TRUST_SELL"] },
  ...METRIC_CATEGORIES.map((name) => ({
    name,
    kinds: SCREENER_METRIC_IDS.filter((id) => getScreenerMetric(id).category === name),
  })),
];

export function isMetricKind(kind: string): kind is ScreenerMetricId {
  return SCREENER_METRIC_IDS.some((id) => id === kind);
}

export function getConditionKind(condition: Condition): ConditionKind {
  return condition.type === "METRIC" ? condition.metric : condition.type;
}

/** It has no bound, so it is invalid until the user types one. */
function createMetricCondition(metric: ScreenerMetricId, preferredGroup: Group): Condition {
  const { group: groups, days: periods } = getScreenerMetric(metric).parameters ?? {};
  const group = groups?.includes(preferredGroup) ? preferredGroup : groups?.[0];
  const days = periods?.includes(DEFAULT_PERIOD) ? DEFAULT_PERIOD : periods?.[0];
  return { type: "METRIC", metric, group, days, min: null, max: null };
}

/** The new condition keeps the group of `replacedCondition`. */
export function createCondition(kind: ConditionKind, replacedCondition?: Condition): Condition {
  const replacedGroup = replacedCondition && "group" in replacedCondition ? replacedCondition.group : undefined;
  const group = GROUPS.find((value) => value === replacedGroup) ?? "FOREIGN";
  if (isMetricKind(kind)) return createMetricCondition(kind, group);
  switch (kind) {
    case "CONSEC_BUY":
    case "CONSEC_SELL":
      return { type: kind, group, n: 3 };
    case "N_OF_M_BUY":
      return { type: kind, group, n: 3, m: DEFAULT_PERIOD };
    case "SELL_TO_BUY":
    case "BUY_TO_SELL":
      return { type: kind, group };
    case "FOREIGN_AND_TRUST":
    case "FOREIGN_AND_TRUST_SELL":
    case "ALL_THREE":
      return { type: kind };
    case "CUM_AMOUNT":
      return { type: kind, group, days: DEFAULT_PERIOD, amount: 100_000_000 };
    case "MIN_SCORE":
      return { type: kind, score: 70 };
  }
}
