// Compares the figures of two reports. A conflict proves that one of them is wrong, but not which.
import { DAILY_REPORT_KINDS, type DailyKind } from "@lotwise/core";
import {
  type DailyReport,
  isQuoteReport,
  loadAdjacentReports,
  loadQuotes,
  loadReports,
  type StoredReports,
} from "./dailyReport";
import { areRowsEqual, describeViolations, getRowKey, indexRows, MIN_EVIDENCE_ROW_COUNT, testSharedRows } from "./rows";
import { RULES, type ViolationLimit } from "./rules";

const REPETITION_LIMIT = { description: "are identical", maxViolationRatio: 0.9 };

export interface Comparison {
  other: DailyReport;
  type: "CONTINUITY" | "REPETITION" | "VOLUME";
  /** NaN when the rule applies to too few rows. */
  violationRatio: number;
  /** Null when the reports agree. */
  conflict: string | null;
}
type RuleResult = Omit<Comparison, "other">;

function summarizeOutcomes(type: RuleResult["type"], outcomes: readonly boolean[], limit: ViolationLimit): RuleResult {
  const violationRatio =
    outcomes.length < MIN_EVIDENCE_ROW_COUNT ? NaN : outcomes.filter(Boolean).length / outcomes.length;
  return { type, violationRatio, conflict: describeViolations(outcomes, limit) };
}

function compareVolumes<Kind extends DailyKind>(report: DailyReport<Kind>, quotes: DailyReport<"quotes">): RuleResult {
  const rule = RULES[report.kind].volume;
  if (!rule) return { type: "VOLUME", violationRatio: NaN, conflict: null };
  return summarizeOutcomes("VOLUME", testSharedRows(report.records, quotes.records, rule.isViolated), rule);
}

async function compareAdjacentDays<Kind extends DailyKind>(
  earlier: DailyReport<Kind>,
  later: DailyReport<Kind>,
  stored: StoredReports,
): Promise<RuleResult> {
  const rule = RULES[later.kind].continuity;
  const equalities = testSharedRows(later.records, earlier.records, areRowsEqual);
  const repetition = summarizeOutcomes("REPETITION", equalities, REPETITION_LIMIT);
  if (repetition.conflict || !rule) return repetition;

  const quotesByCode = indexRows((await loadQuotes(stored, later)).flatMap(({ records }) => records));
  const outcomes = testSharedRows(later.records, earlier.records, (row, previousRow) =>
    rule.isViolated(row, previousRow, quotesByCode.get(getRowKey(row))),
  );
  return summarizeOutcomes("CONTINUITY", outcomes, rule);
}

async function compareWithinDay(report: DailyReport, stored: StoredReports): Promise<Comparison[]> {
  if (!isQuoteReport(report)) {
    return (await loadQuotes(stored, report)).map((other) => ({ other, ...compareVolumes(report, other) }));
  }
  const keys = DAILY_REPORT_KINDS.filter((kind) => RULES[kind].volume).map((kind) => ({ ...report, kind }));
  return (await loadReports(stored, keys)).map((other) => ({ other, ...compareVolumes(other, report) }));
}

/** One comparison for each stored report that `report` is related to. */
export async function compareWithStoredReports(report: DailyReport, stored: StoredReports): Promise<Comparison[]> {
  const comparisons: Comparison[] = [];
  for (const other of await loadAdjacentReports(stored, report)) {
    const [earlier, later] = other.date < report.date ? [other, report] : [report, other];
    comparisons.push({ other, ...(await compareAdjacentDays(earlier, later, stored)) });
  }
  return [...comparisons, ...(await compareWithinDay(report, stored))];
}

/**
 * A report is confirmed by continuity with an adjacent day or, when its data set has no such rule, by the day's
 * volumes. Returns the violation ratio of its best confirmation, or Infinity when it has none.
 */
export function getConfirmationError({ kind }: DailyReport, comparisons: readonly Comparison[]): number {
  const confirmingType = RULES[kind].continuity ? "CONTINUITY" : "VOLUME";
  const agreements = comparisons.filter(({ type, conflict }) => type === confirmingType && conflict === null);
  return Math.min(...agreements.map(({ violationRatio }) => violationRatio).filter(Number.isFinite));
}
