// The screener types, shows and exports a metric in one unit.
import { type MetricUnit, SHARES_PER_LOT } from "@lotwise/core";
import type { TFunction } from "i18next";
import { formatNonzero, formatSigned } from "./formatNumber";
import { formatFieldText } from "./screenForm";

const INTEGER_UNITS: readonly MetricUnit[] = ["SHARES", "DAYS", "SCORE"];
/** From this value up, decimals would not fit a result's column. */
const MIN_ROUNDED_VALUE = 1000;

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
  const value = magnitude / getUnitScale(unit, language);
  const hasDecimals = !INTEGER_UNITS.includes(unit) && value < MIN_ROUNDED_VALUE;
  return t(`conditions.units.${unit}.value`, { value: formatNonzero(value, hasDecimals ? 2 : 0) });
}
