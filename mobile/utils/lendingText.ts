import type { LendingKey } from "@lotwise/core";
import type { TFunction } from "i18next";
import { LENDING_UNITS } from "@/constants/lending";
import { formatDecimal, formatLots, formatPercent, formatSignedLots } from "./formatNumber";

const FORMATTERS = {
  lots: formatLots,
  signedLots: formatSignedLots,
  percent: formatPercent,
  days: (value: number | null) => formatDecimal(value, 1),
};

export function formatLendingValue(key: LendingKey, value: number | null): string {
  return FORMATTERS[LENDING_UNITS[key]](value);
}

export function formatLendingValueWithUnit(t: TFunction, key: LendingKey, value: number | null): string {
  const text = formatLendingValue(key, value);
  const unit = LENDING_UNITS[key];
  if (value === null || unit === "percent") return text;
  return t(unit === "days" ? "units.days" : "units.lots", { value: text });
}
