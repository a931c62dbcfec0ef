import type { LendingKey, ReportKind } from "@lotwise/core";

export interface LendingSection {
  name: "shortSales" | "borrowing" | "margin";
  /** The report that the keys come from. */
  kind: ReportKind;
  /** The first is the section's balance. */
  keys: readonly [LendingKey, LendingKey, ...LendingKey[]];
}

/** The 18 keys, grouped by the report that they come from. */
export const LENDING_SECTIONS: readonly [LendingSection, ...LendingSection[]] = [
  {
    name: "shortSales",
    kind: "shortSales",
    keys: [
      "outstandingShares",
      "capitalRatio",
      "net1d",
      "net3d",
      "net5d",
      "net10d",
      "shortSellShares",
      "volumeRatio",
      "daysToCover",
    ],
  },
  { name: "borrowing", kind: "borrowings", keys: ["borrowBalance", "change1d", "borrowNew", "borrowReturn"] },
  {
    name: "margin",
    kind: "margins",
    keys: ["marginBalance", "marginChange", "shortBalance", "shortMarginRatio", "turnoverPct"],
  },
];

/** The keys that sum more than one day. */
export const LENDING_DAY_COUNTS: Partial<Record<LendingKey, number>> = { net3d: 3, net5d: 5, net10d: 10 };

/** The keys that divide by issued shares. */
export const ISSUED_SHARE_KEYS: readonly LendingKey[] = ["capitalRatio", "turnoverPct"];

export const LENDING_UNITS: Record<LendingKey, "lots" | "signedLots" | "percent" | "days"> = {
  outstandingShares: "lots",
  capitalRatio: "percent",
  shortSellShares: "lots",
  net1d: "signedLots",
  net3d: "signedLots",
  net5d: "signedLots",
  net10d: "signedLots",
  volumeRatio: "percent",
  daysToCover: "days",
  borrowBalance: "lots",
  borrowNew: "lots",
  borrowReturn: "lots",
  change1d: "signedLots",
  marginBalance: "lots",
  marginChange: "signedLots",
  shortBalance: "lots",
  shortMarginRatio: "percent",
  turnoverPct: "percent",
};
