import {
  compareSignificance,
  getFlowSignificance,
  getSignificance,
  MIN_SIGNIFICANT_AMOUNT,
  type Significance,
} from "../metrics/markers";
import type { Reason } from "../schemas/figures";
import type { UpcomingEvent, WatchNote, WatchRow } from "../schemas/watchSummary";
import { computePercent } from "../utils/numbers";
import { compareText } from "../utils/text";
import { MARGIN_DAY_COUNT } from "./watchNotes";

const MAX_HEADLINE_FACT_COUNT = 2;
/** Before every tier of the markers' reasons. */
const PRICE_LIMIT_TIER = -1;

export type SummaryFact = Reason | WatchNote;

export interface SummaryLine {
  row: WatchRow;
  /** Most significant first. */
  facts: SummaryFact[];
  /** The most significant of the row's reasons. Undefined for a row without a marker. */
  mainReason: Reason | undefined;
  /** The part of `facts` that fits a short line. It includes `mainReason`. */
  headlineFacts: SummaryFact[];
  /** True when the line cites the score of a security that usually trades under `MIN_SIGNIFICANT_AMOUNT` a day. */
  isThinlyTraded: boolean;
}

export interface EventLine {
  row: WatchRow;
  event: UpcomingEvent;
}

/** A fact that spans several days counts by its daily average, so that it compares with a flow of one day. */
function getFactSignificance(row: WatchRow, fact: SummaryFact): Significance {
  const getDailySignificance = (netAmount: number): Significance =>
    getFlowSignificance({ netAmount, tradedValuePct: computePercent(Math.abs(netAmount), row.averageTradedValue) });
  switch (fact.kind) {
    case "PRICE_LIMIT":
      return { tier: PRICE_LIMIT_TIER, magnitude: row.averageTradedValue ?? 0 };
    case "STREAK":
      // A dealer streak is mostly hedging and market making, which lasts for weeks in a large ETF. It ranks last.
      return getDailySignificance(fact.group === "DEALER" ? 0 : fact.netAmount / Math.abs(fact.streakDays));
    case "MARGIN_SURGE":
      return getDailySignificance((fact.changeShares * (row.close ?? 0)) / MARGIN_DAY_COUNT);
    default:
      return getSignificance(fact);
  }
}

/** A group's spike and its reversal describe the same trades. */
function repeatsSpike(reason: Reason, reasons: readonly Reason[]): boolean {
  return reason.kind === "REVERSAL" && reasons.some((other) => other.kind === "SPIKE" && other.group === reason.group);
}

function buildSummaryLine(row: WatchRow): SummaryLine {
  const reasons = row.reasons.filter((reason) => !repeatsSpike(reason, row.reasons));
  const facts = [...reasons, ...row.notes].sort((left, right) =>
    compareSignificance(getFactSignificance(row, left), getFactSignificance(row, right)),
  );
  // A limit move is one word, so it does not count toward the maximum.
  const candidates = new Set([...reasons.slice(0, 1), ...facts.filter(({ kind }) => kind !== "PRICE_LIMIT")]);
  const selectedFacts = [...candidates].slice(0, MAX_HEADLINE_FACT_COUNT);
  const citesScore = reasons.some(({ kind }) => kind === "HIGH_SCORE");
  return {
    row,
    facts,
    mainReason: reasons[0],
    headlineFacts: facts.filter((fact) => fact.kind === "PRICE_LIMIT" || selectedFacts.includes(fact)),
    isThinlyTraded: citesScore && (row.averageTradedValue ?? Infinity) < MIN_SIGNIFICANT_AMOUNT,
  };
}

/** One line for each row with a reason or a note, most significant first. */
export function listSummaryLines(rows: readonly WatchRow[]): SummaryLine[] {
  return rows
    .map(buildSummaryLine)
    .flatMap((line) => (line.facts[0] ? [{ line, significance: getFactSignificance(line.row, line.facts[0]) }] : []))
    .sort(
      (left, right) =>
        compareSignificance(left.significance, right.significance) ||
        compareText(left.line.row.code, right.line.row.code),
    )
    .map(({ line }) => line);
}

/** Earliest first. */
export function listEventLines(rows: readonly WatchRow[]): EventLine[] {
  return rows
    .flatMap((row) => row.upcomingEvents.map((event) => ({ row, event })))
    .sort(
      (left, right) => compareText(left.event.date, right.event.date) || compareText(left.row.code, right.row.code),
    );
}
