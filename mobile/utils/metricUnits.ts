// The screener types, shows and exports a metric in one unit.
import { type MetricUnit, SHARES_PER_LOT } from "@lotwise/core";
import type { TFunction } from "i18next";
import { formatDecimal, formatSigned } from "./formatNumber";
import { formatFieldText } from "./screenForm";

/** An amount is in NT$ million in English and in 億 in Chinese. Shares are in lots. */
export function getUnitScale(unit: MetricUnit, language: string): number {
  if (unit === "AMOUNT") return language === "en" ? 1e6 : 1e8;
  return unit === "SHARES" ? SHARES_PER_LOT : 1;
}

/** With the decimals that were typed, and a sign only when negative. */
export function formatBound(t: TFunction, language: string, unit: MetricUnit, bound: number): string {
  const formatMagnitude = (magnitude: number): string =>
    t(`conditions.units.${unit}.value`, { value: formatFieldText(magnitude, getUnitScale(unit, language)) });
  return bound < 0 ? formatSigned(bound, formatMagnitude) : formatMagnitude(bound);
}

export function formatMetricMagnitude(t: TFunction, language: string, unit: MetricUnit, magnitude: number): string {
  const decimalCount = ["SHARES", "DAYS", "SCORE"].includes(unit) ? 0 : 2;
  const value = formatDecimal(magnitude / getUnitScale(unit, language), decimalCount);
  return t(`conditions.units.${unit}.value`, { value });
}
