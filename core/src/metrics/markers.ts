import { type Institution, INSTITUTIONS } from "../schemas/enums";
import { type Flag, flagSchema, type Reason } from "../schemas/figures";
import { computePercent, roundTo, toNullable } from "../utils/numbers";
import { getNetShares, getReversedStreakDays, sumNetAmount, sumNetShares } from "./flows";
import { computeChangePct } from "./priceChange";
import { AVERAGE_DAY_COUNT, computeAverageShares } from "./shareAdjustments";
import { getScoreValue, type ScoredSecurity } from "./strengthScore";
import { computeAverageTradedValue } from "./volume";

export const SHARES_PER_LOT = 1000;
/** A spike needs today and the 20 days before it. No other marker or score needs more. */
export const FULL_HISTORY_DAY_COUNT = AVERAGE_DAY_COUNT + 1;
/** In NT$. A smaller trade says little, however unusual it is for the security. */
export const MIN_SIGNIFICANT_AMOUNT = 10_000_000;

const SPIKE_MULTIPLIER = 3;
const MIN_REVERSAL_AMOUNT = 50_000_000;
const MIN_STRONG_SCORE = 80;

const REASON_TIERS = { significantFlow: 0, highScore: 1, allThreeBuying: 2, minorFlow: 3 };

function listUnusualReasons(security: ScoredSecurity, group: Institution, dayIndex: number): Reason[] {
  const netShares = sumNetShares(security, group, dayIndex, 1);
  const netAmount = sumNetAmount(security, group, dayIndex, 1);
  const tradedValuePct = computePercent(Math.abs(netAmount), computeAverageTradedValue(security, dayIndex));
  const flow = { group, netShares, netAmount, tradedValuePct };
  const reasons: Reason[] = [];

  const averageShares = computeAverageShares(security, getNetShares(security, group), dayIndex - 1, dayIndex);
  // The one-lot minimum exists because `0 >= 3 * 0` would flag every inactive group.
  if (Math.abs(netShares) >= Math.max(SHARES_PER_LOT, SPIKE_MULTIPLIER * averageShares)) {
    reasons.push({ kind: "SPIKE", ...flow, multiple: toNullable(roundTo(Math.abs(netShares) / averageShares, 1)) });
  }
  if (getReversedStreakDays(security, group, dayIndex) !== 0 && Math.abs(netAmount) >= MIN_REVERSAL_AMOUNT) {
    reasons.push({ kind: "REVERSAL", ...flow });
  }
  return reasons;
}

function listStrongReasons(security: ScoredSecurity, dayIndex: number): Reason[] {
  const score = getScoreValue(security, "score", dayIndex);
  const changePct = computeChangePct(security, dayIndex);
  const reasons: Reason[] = [];
  if (score >= MIN_STRONG_SCORE) reasons.push({ kind: "HIGH_SCORE", score });
  if (changePct > 0 && INSTITUTIONS.every((group) => sumNetShares(security, group, dayIndex, 1) > 0)) {
    reasons.push({ kind: "ALL_THREE_BUYING", changePct: roundTo(changePct, 2) });
  }
  return reasons;
}

/** A lower `tier` comes first, then a higher `magnitude`. */
export interface Significance {
  tier: number;
  magnitude: number;
}

/** A flow is measured against the security's own trading, because most large stocks have some reversal on any day. */
export function getFlowSignificance(flow: { netAmount: number; tradedValuePct: number | null }): Significance {
  const isSignificant = Math.abs(flow.netAmount) >= MIN_SIGNIFICANT_AMOUNT;
  const tier = isSignificant ? REASON_TIERS.significantFlow : REASON_TIERS.minorFlow;
  return { tier, magnitude: flow.tradedValuePct ?? 0 };
}

export function getSignificance(reason: Reason): Significance {
  switch (reason.kind) {
    case "SPIKE":
    case "REVERSAL":
      return getFlowSignificance(reason);
    case "HIGH_SCORE":
      return { tier: REASON_TIERS.highScore, magnitude: reason.score };
    case "ALL_THREE_BUYING":
      return { tier: REASON_TIERS.allThreeBuying, magnitude: reason.changePct };
  }
}

/** Most significant first. */
export function compareSignificance(left: Significance, right: Significance): number {
  return left.tier - right.tier || right.magnitude - left.magnitude;
}

export function compareReasons(left: Reason, right: Reason): number {
  return compareSignificance(getSignificance(left), getSignificance(right));
}

export function listReasons(security: ScoredSecurity, dayIndex: number): Reason[] {
  const unusualReasons = INSTITUTIONS.flatMap((group) => listUnusualReasons(security, group, dayIndex));
  return [...unusualReasons, ...listStrongReasons(security, dayIndex)].sort(compareReasons);
}

export function getFlag(reason: Reason): Flag {
  return reason.kind === "SPIKE" || reason.kind === "REVERSAL" ? "UNUSUAL" : "STRONG";
}

export function listFlags(reasons: readonly Reason[]): Flag[] {
  return flagSchema.options.filter((flag) => reasons.some((reason) => getFlag(reason) === flag));
}
