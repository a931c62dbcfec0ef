import type { DailyKind, RecordOf } from "@lotwise/core";
import type { ViolationLimit } from "./rules";

/** Fewer securities prove nothing, whatever share of a small table they are. */
export const MIN_EVIDENCE_ROW_COUNT = 3;

type DailyRow = RecordOf<DailyKind>;

export function getRowKey(row: DailyRow): string {
  return "code" in row ? row.code : row.group;
}

export function indexRows<Row extends DailyRow>(rows: readonly Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [getRowKey(row), row]));
}

/** The outcomes of `isViolated` for the securities that both tables have, without the nulls. */
export function testSharedRows<Row extends DailyRow, OtherRow extends DailyRow>(
  rows: readonly Row[],
  otherRows: readonly OtherRow[],
  isViolated: (row: Row, otherRow: OtherRow) => boolean | null,
): boolean[] {
  const otherRowsByKey = indexRows(otherRows);
  const outcomes = rows.map((row) => {
    const otherRow = otherRowsByKey.get(getRowKey(row));
    return otherRow ? isViolated(row, otherRow) : null;
  });
  return outcomes.filter((outcome) => outcome !== null);
}

/** For each of `expectedRows`, whether `rows` lacks its security. */
export function testMissingRows(rows: readonly DailyRow[], expectedRows: readonly DailyRow[]): boolean[] {
  const keys = new Set(rows.map(getRowKey));
  return expectedRows.map((row) => !keys.has(getRowKey(row)));
}

export function areRowsEqual(row: Record<string, unknown>, otherRow: Record<string, unknown>): boolean {
  return Object.keys(row).every((field) => row[field] === otherRow[field]);
}

/** Null when the violations among `outcomes` are within `limit`. */
export function describeViolations(outcomes: readonly boolean[], limit: ViolationLimit): string | null {
  const violationCount = outcomes.filter(Boolean).length;
  if (violationCount < MIN_EVIDENCE_ROW_COUNT || violationCount <= limit.maxViolationRatio * outcomes.length)
    return null;
  return `${violationCount} of ${outcomes.length} rows ${limit.description}`;
}
