import { type Condition, getMetric, type MetricCondition, type Screen } from "@lotwise/core";
import type { TFunction } from "i18next";
import type { ResultView } from "@/constants/screener";
import { type ConditionKind, isMetricKind } from "./conditionKinds";
import { formatDecimal } from "./formatNumber";
import { formatBound } from "./metricUnits";

export function getKindText(t: TFunction, kind: ConditionKind, field: "name" | "description"): string {
  return isMetricKind(kind) ? t(`metrics.${kind}.${field}`) : t(`conditions.types.${kind}.${field}`);
}

function getGroupName(t: TFunction, condition: Condition): string | undefined {
  return "group" in condition && condition.group ? t(`groups.${condition.group}`) : undefined;
}

/** The metric with its parameters, such as "Trust 10-day net amount". */
export function describeMetric(t: TFunction, { metric, group, days }: Omit<MetricCondition, "type">): string {
  const period = days === 1 ? t("conditions.oneDayPeriod") : t("conditions.period", { days });
  return t(`metrics.${metric}.label`, {
    group: group && t(`groups.${group}`),
    period,
  });
}

function describeMetricCondition(t: TFunction, language: string, condition: MetricCondition): string {
  const { unit } = getMetric(condition.metric);
  const [min, max] = [condition.min, condition.max].map((bound) =>
    typeof bound === "number" ? formatBound(t, language, unit, bound) : null,
  );
  const label = describeMetric(t, condition);
  if (max === null) return t("conditions.bounds.atLeast", { label, min });
  if (min === null) return t("conditions.bounds.atMost", { label, max });
  return t("conditions.bounds.between", { label, min, max });
}

export function describeCondition(t: TFunction, language: string, condition: Condition): string {
  if (condition.type === "METRIC") return describeMetricCondition(t, language, condition);
  const amount = "amount" in condition ? formatBound(t, language, "AMOUNT", condition.amount) : undefined;
  return t(`conditions.types.${condition.type}.sentence`, {
    replace: { ...condition, group: getGroupName(t, condition), amount },
  });
}

export function describeScreen(t: TFunction, language: string, screen: Screen): string {
  const { logic, conditions, market, securityType } = screen;
  const sentences = conditions.map((condition) => describeCondition(t, language, condition));
  return [
    market && t(`markets.${market}`),
    securityType && t(`securityTypes.${securityType}`),
    sentences.join(t(`screener.conjunctions.${logic}`)),
  ]
    .filter(Boolean)
    .join(" · ");
}

/** The view's name and row count. `rows` is null when they are unknown. */
export function describeView(t: TFunction, view: ResultView, rows: readonly unknown[] | null): string {
  return t(`screener.views.${view}`, { total: formatDecimal(rows?.length ?? null) });
}
