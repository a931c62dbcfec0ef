import type { Condition, ConditionType } from "@lotwise/core";

export const CONDITION_SECTIONS: readonly { name: "buying" | "selling" | "other"; types: readonly ConditionType[] }[] =
  [
    {
      name: "buying",
      types: ["CONSEC_BUY", "N_OF_M_BUY", "SELL_TO_BUY", "FOREIGN_AND_TRUST", "ALL_THREE", "CUM_AMOUNT"],
    },
    { name: "selling", types: ["CONSEC_SELL", "BUY_TO_SELL", "FOREIGN_AND_TRUST_SELL"] },
    { name: "other", types: ["MIN_SCORE"] },
  ];

/** Each preset requires all of its conditions. */
export const SCREEN_PRESETS = [
  { name: "bothBuying", conditions: [{ type: "FOREIGN_AND_TRUST" }] },
  {
    name: "trustAccumulation",
    conditions: [
      { type: "CONSEC_BUY", group: "TRUST", n: 3 },
      { type: "N_OF_M_BUY", group: "TRUST", n: 7, m: 10 },
    ],
  },
  { name: "foreignReversal", conditions: [{ type: "SELL_TO_BUY", group: "FOREIGN" }] },
  { name: "allThreeBuying", conditions: [{ type: "ALL_THREE" }] },
  {
    name: "strongInflow",
    conditions: [
      { type: "CUM_AMOUNT", group: "ALL", days: 5, amount: 500_000_000 },
      { type: "MIN_SCORE", score: 70 },
    ],
  },
  { name: "bothSelling", conditions: [{ type: "FOREIGN_AND_TRUST_SELL" }] },
] as const satisfies readonly { name: string; conditions: Condition[] }[];
