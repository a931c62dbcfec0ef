import type { ColorName } from "@/constants/colors";

export function getSignColor(value: number | null): ColorName {
  if (value === null || value === 0) return "secondaryText";
  return value > 0 ? "positive" : "negative";
}

export function getHeroSignColor(value: number | null): ColorName {
  if (value === null || value === 0) return "heroSecondaryText";
  return value > 0 ? "heroPositive" : "heroNegative";
}
