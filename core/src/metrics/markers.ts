import { getHistoryLength, type SecurityHistory } from "../history/securityHistory";
import { getValue } from "../history/series";
import { type Institution, INSTITUTIONS } from "../schemas/enums";
import type { Flag, Reason } from "../schemas/figures";
import { roundTo, toNullable } from "../utils/numbers";
import { getNetShares } from "./flows";
import { computeChangePct } from "./priceChange";
import { AVERAGE_DAY_COUNT, computeAverageShares } from "./shareAdjustments";

export const SHARES_PER_LOT = 1000;
/** A spike needs today and the 20 days before it. No other marker or score needs more. */
export const FULL_HISTORY_DAY_COUNT = AVERAGE_DAY_COUNT + 1;

const SPIKE_MULTIPLIER = 3;
const MIN_REVERSAL_AMOUNT = 50_000_000;
const MIN_STRONG_SCORE = 80;

const REASON_ORDER: readonly Reason["kind"][] = ["SPIKE", "REVERSAL", "HIGH_SCORE", "ALL_THREE_BUYING"];

function listUnusualReasons(security: SecurityHistory, group: Institution, dayIndex: number): Reason[] {
  const flows = security.flows[group];
  const netShares = getValue(flows.netShares, dayIndex);
  const netAmount = getValue(flows.netAmounts, dayIndex);
  const reasons: Reason[] = [];

  if (getHistoryLength(security, dayIndex) >= FULL_HISTORY_DAY_COUNT) {
    const averageShares = computeAverageShares(security, flows.netShares, dayIndex - 1, dayIndex);
    // The one-lot minimum exists because `0 >= 3 * 0` would flag every inactive group.
    if (Math.abs(netShares) >= Math.max(SHARES_PER_LOT, SPIKE_MULTIPLIER * averageShares)) {
      const multiple = toNullable(roundTo(Math.abs(netShares) / averageShares, 1));
      reasons.push({ kind: "SPIKE", group, netShares, netAmount, multiple });
    }
  }

  const hasOppositeSigns = netShares * getValue(flows.netShares, dayIndex - 1) < 0;
  if (hasOppositeSigns && Math.abs(netAmount) >= MIN_REVERSAL_AMOUNT) {
    reasons.push({ kind: "REVERSAL", group, netShares, netAmount });
  }
  return reasons;
}

function listStrongReasons(security: SecurityHistory, dayIndex: number): Reason[] {
  const score = getValue(security.series.score, dayIndex);
  const changePct = computeChangePct(security, dayIndex);
  const reasons: Reason[] = [];
  if (score >= MIN_STRONG_SCORE) reasons.push({ kind: "HIGH_SCORE", score });
  if (changePct > 0 && INSTITUTIONS.every((group) => getNetShares(security, group, dayIndex) > 0)) {
    reasons.push({ kind: "ALL_THREE_BUYING", changePct: roundTo(changePct, 2) });
  }
  return reasons;
}

function getMagnitude(reason: Reason): number {
  switch (reason.kind) {
    case "SPIKE":
    case "REVERSAL":
      return Math.abs(reason.netAmount);
    case "HIGH_SCORE":
      return reason.score;
    case "ALL_THREE_BUYING":
      return reason.changePct;
  }
}

/** Spikes come first because most large stocks have some reversal on any day. */
export function compareReasons(left: Reason, right: Reason): number {
  return REASON_ORDER.indexOf(left.kind) - REASON_ORDER.indexOf(right.kind) || getMagnitude(right) - getMagnitude(left);
}

export function listReasons(security: SecurityHistory, dayIndex: number): Reason[] {
  const unusualReasons = INSTITUTIONS.flatMap((group) => listUnusualReasons(security, group, dayIndex));
  return [...unusualReasons, ...listStrongReasons(security, dayIndex)].sort(compareReasons);
}

export function getFlag(reason: Reason): Flag {
  return reason.kind === "SPIKE" || reason.kind === "REVERSAL" ? "UNUSUAL" : "STRONG";
}

export function listFlags(reasons: readonly Reason[]): Flag[] {
  return [...new Set(reasons.map(getFlag))];
}
