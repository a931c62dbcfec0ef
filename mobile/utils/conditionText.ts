import type { Condition, Screen } from "@lotwise/core";
import type { TFunction } from "i18next";
import { formatCompactMagnitude } from "./formatNumber";

export function describeCondition(t: TFunction, language: string, condition: Condition): string {
  return t(`conditions.summaries.${condition.type}`, {
    replace: {
      ...condition,
      group: "group" in condition ? t(`groups.${condition.group}`) : undefined,
      amount: "amount" in condition ? formatCompactMagnitude(condition.amount, language) : undefined,
    },
  });
}

export function describeScreen(t: TFunction, language: string, { logic, conditions }: Screen): string {
  return conditions
    .map((condition) => describeCondition(t, language, condition))
    .join(t(`screener.conjunctions.${logic}`));
}
