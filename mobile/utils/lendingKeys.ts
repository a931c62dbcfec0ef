import type { LendingKey } from "@lotwise/core";
import { LENDING_SECTIONS, type LendingSection } from "@/constants/lending";

export function getLendingSection(key: LendingKey): LendingSection {
  return LENDING_SECTIONS.find(({ keys }) => keys.includes(key)) ?? LENDING_SECTIONS[0];
}

/** The figure shown under `key`: its section's balance, or the key that follows a balance. */
export function getRelatedKey(key: LendingKey): LendingKey {
  if (key === "shortBalance") return "shortMarginRatio";
  const [balanceKey, nextKey] = getLendingSection(key).keys;
  return key === balanceKey ? nextKey : balanceKey;
}
