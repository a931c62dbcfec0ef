// Finds missing rows and figures. Each function returns the reason why `report` is incomplete, or null.
import { type DailyKind, getDataset, getSecurityType } from "@lotwise/core";
import { type DailyReport, isQuoteReport, listMarkets } from "./dailyReport";
import { areRowsEqual, describeViolations, testMissingRows, testSharedRows } from "./rows";
import { RULES, type ViolationLimit } from "./rules";

/** By the origin of the expected securities. */
const LIMITS = {
  earlierEdition: { description: "of the stored edition are missing", maxViolationRatio: 0.02 },
  adjacentDay: { description: "are missing", maxViolationRatio: 0.1 },
  activeStocks: { description: "of the most traded stocks are missing", maxViolationRatio: 0.25 },
  everyStock: { description: "of the most traded stocks are missing", maxViolationRatio: 0.05 },
  sameDayReport: { description: "are missing", maxViolationRatio: 0.3 },
};
/** A revision changes a few dozen rows. */
const MIN_UNREVISED_ROW_RATIO = 0.7;

function describeMissingRows(
  report: DailyReport,
  expectedRows: DailyReport["records"],
  limit: ViolationLimit,
): string | null {
  return describeViolations(testMissingRows(report.records, expectedRows), limit);
}

export function findMissingFigures<Kind extends DailyKind>(report: DailyReport<Kind>): string | null {
  for (const market of listMarkets(report)) {
    const rows = report.records.filter((row) => row.market === market);
    if (rows.length === 0) return `no row is of market ${market}`;
    const zeroField = RULES[report.kind].nonzeroFields.find((field) => rows.every((row) => !row[field]));
    if (zeroField) return `${zeroField} is zero or absent in every ${market} row`;
  }
  return null;
}

/** An edition with other figures may be another day's, so its securities are not expected. */
export function findRowsMissingFromEdition(report: DailyReport, earlierEdition: DailyReport): string | null {
  const equalities = testSharedRows(report.records, earlierEdition.records, areRowsEqual);
  if (equalities.filter(Boolean).length < MIN_UNREVISED_ROW_RATIO * report.records.length) return null;
  return describeMissingRows(report, earlierEdition.records, LIMITS.earlierEdition);
}

/** The more traded half of the stocks. Some reports have no ETFs, and some omit thinly traded stocks. */
function selectActiveStocks(quotes: DailyReport<"quotes">): DailyReport["records"] {
  const stocks = quotes.records.filter(({ code }) => getSecurityType(code) === "STOCK");
  return stocks.sort((left, right) => right.tradedValue - left.tradedValue).slice(0, stocks.length / 2);
}

function hasSecurityRows({ kind }: DailyReport): boolean {
  return getDataset(kind).key.includes("code");
}

/** `other` is the same report of an adjacent day, or another report of the same day. */
export function findMissingRows(report: DailyReport, other: DailyReport): string | null {
  if (!hasSecurityRows(report) || !hasSecurityRows(other)) return null;
  if (other.kind === report.kind) {
    // A flow report lists only the securities that institutions traded, which can be a quarter fewer in a day.
    return report.kind === "flows" ? null : describeMissingRows(report, other.records, LIMITS.adjacentDay);
  }
  if (isQuoteReport(other)) {
    const limit = RULES[report.kind].listsEveryStock ? LIMITS.everyStock : LIMITS.activeStocks;
    return describeMissingRows(report, selectActiveStocks(other), limit);
  }
  const marketRows = other.records.filter(({ market }) => market === report.market);
  return describeMissingRows(report, marketRows, LIMITS.sameDayReport);
}
