// Finds missing rows and figures. Each function returns the reason why `report` is incomplete, or null.
import { type DailyKind, getDataset, getSecurityType } from "@lotwise/core";
import { type DailyReport, isQuoteReport, listMarkets } from "./dailyReport";
import { areRowsEqual, describeViolations, testMissingRows, testSharedRows } from "./rows";
import { RULES } from "./rules";

/** The share of the expected securities that a report may lack, by where the expectation comes from. */
const MAX_MISSING_RATIOS = { earlierEdition: 0.02, adjacentDay: 0.1, activeStocks: 0.25, otherReport: 0.3 };
/** A revision changes a few dozen rows. */
const MIN_UNREVISED_ROW_RATIO = 0.7;

function describeMissingRows(
  report: DailyReport,
  expectedRows: DailyReport["records"],
  origin: string,
  maxViolationRatio: number,
): string | null {
  const description = `of ${origin} are missing`;
  return describeViolations(testMissingRows(report.records, expectedRows), { description, maxViolationRatio });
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
  return describeMissingRows(report, earlierEdition.records, "the stored edition", MAX_MISSING_RATIOS.earlierEdition);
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
    if (report.kind === "flows") return null;
    return describeMissingRows(report, other.records, other.date, MAX_MISSING_RATIOS.adjacentDay);
  }
  if (isQuoteReport(other)) {
    return describeMissingRows(
      report,
      selectActiveStocks(other),
      "the most traded stocks",
      MAX_MISSING_RATIOS.activeStocks,
    );
  }
  const marketRows = other.records.filter(({ market }) => market === report.market);
  return describeMissingRows(report, marketRows, `the day's ${other.kind}`, MAX_MISSING_RATIOS.otherReport);
}
