// Imports only core, so that the benchmark can load the presets in Node.
import type { Condition, Screen } from "@lotwise/core";

export const DEFAULT_SCREEN: Screen = { logic: "AND", conditions: [{ type: "CONSEC_BUY", group: "FOREIGN", n: 3 }] };

/** Excludes stocks in which a few lots can satisfy a condition. */
const MIN_LIQUIDITY: Condition = { type: "METRIC", metric: "averageTradedValue", min: 50_000_000 };

function definePreset(...conditions: Condition[]): Screen {
  return { logic: "AND", securityType: "STOCK", conditions };
}

/** The thresholds are round, conventional values. They are not fitted to the backtest. */
export const SCREEN_PRESETS = {
  trustAccumulation: definePreset(
    { type: "CONSEC_BUY", group: "TRUST", n: 3 },
    { type: "METRIC", metric: "netCapitalPct", group: "TRUST", days: 10, min: 0.5 },
  ),
  bothBuying: definePreset({ type: "FOREIGN_AND_TRUST" }),
  foreignReversal: definePreset({ type: "SELL_TO_BUY", group: "FOREIGN" }, MIN_LIQUIDITY),
  largeHolderIncrease: definePreset({ type: "METRIC", metric: "largeHolderChangePoints", min: 1 }, MIN_LIQUIDITY),
  revenueGrowth: definePreset(
    { type: "METRIC", metric: "netCapitalPct", group: "ALL", days: 5, min: 0.5 },
    { type: "METRIC", metric: "revenueGrowthPct", min: 20 },
  ),
  volumeBreakout: definePreset(
    { type: "METRIC", metric: "volumeMultiple", min: 2 },
    { type: "METRIC", metric: "highGapPct", days: 60, min: 0 },
    MIN_LIQUIDITY,
  ),
  strongInflow: definePreset(
    { type: "CUM_AMOUNT", group: "ALL", days: 5, amount: 500_000_000 },
    { type: "MIN_SCORE", score: 70 },
  ),
  marginDivergence: definePreset(
    { type: "METRIC", metric: "marginChangePct", days: 5, min: 10 },
    { type: "METRIC", metric: "netCapitalPct", group: "ALL", days: 5, max: -0.5 },
  ),
};
export type PresetId = keyof typeof SCREEN_PRESETS;

/** Today's matches, those that did not match on the previous day, and the previous day's that do not match today. */
export const RESULT_VIEWS = ["all", "new", "departed"] as const;
export type ResultView = (typeof RESULT_VIEWS)[number];
