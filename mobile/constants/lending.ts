import type { LendingKey } from "@lotwise/core";

/** The 18 keys, grouped by the report that they come from. */
export const LENDING_SECTIONS: readonly { name: "shortSales" | "borrowing" | "margin"; keys: readonly LendingKey[] }[] =
  [
    {
      name: "shortSales",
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
    { name: "borrowing", keys: ["borrowBalance", "change1d", "borrowNew", "borrowReturn"] },
    { name: "margin", keys: ["marginBalance", "shortBalance", "marginChange", "shortMarginRatio", "turnoverPct"] },
  ];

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
