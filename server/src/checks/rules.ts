// What holds for a true report of each daily data set. docs/data-sources.md has the measurements behind the limits.
import type { DailyKind, FlowRecord, QuoteRecord, RecordOf, ValuationRecord } from "@lotwise/core";

/** Half of the smallest price step. */
const PRICE_TOLERANCE = 0.005;
/** Both days' ratios are rounded to two decimals. */
const VALUATION_TOLERANCE = 0.02;
const HOLDING_TOLERANCE_POINTS = 0.5;

export interface ViolationLimit {
  /** Completes the sentence "12 of 900 rows ...". */
  description: string;
  /** True reports violate a rule on some rows, after corrections and corporate actions. */
  maxViolationRatio: number;
}

interface RowRule<Rows extends unknown[]> extends ViolationLimit {
  /** Null when the rows give no evidence. */
  isViolated: (...rows: Rows) => boolean | null;
}

/** Relates a security's row to its row on the previous trading day. */
type ContinuityRule<Row> = RowRule<[row: Row, previousRow: Row, quote: QuoteRecord | undefined]>;

interface DatasetRules<Row> {
  /** Each is nonzero in some row of each market. */
  nonzeroFields: (keyof Row & string)[];
  /** The other reports omit stocks that are not eligible or were not traded. */
  listsEveryStock?: boolean;
  continuity?: ContinuityRule<Row>;
  /** Relates a security's row to its quote on the same day. */
  volume?: RowRule<[row: Row, quote: QuoteRecord]>;
}

/** Only a balance that changed is evidence, because an idle one is the same on any day. */
function defineBalanceRule<Row extends Record<Field, number>, Field extends string>(
  field: Field,
  getChange: (row: Row) => number,
  maxViolationRatio: number,
): ContinuityRule<Row> {
  return {
    description: `have a discontinuous ${field}`,
    isViolated: (row, previous) => (getChange(row) === 0 ? null : row[field] - getChange(row) !== previous[field]),
    maxViolationRatio,
  };
}

function isCloseDiscontinuous({ close, change }: QuoteRecord, previous: QuoteRecord): boolean | null {
  if (close === null || change === null || previous.close === null) return null;
  return Math.abs(close - change - previous.close) > PRICE_TOLERANCE;
}

/** Between two financial statements, the price-earnings ratio is proportional to the price. */
function isValuationDiscontinuous(
  row: ValuationRecord,
  previous: ValuationRecord,
  quote: QuoteRecord | undefined,
): boolean | null {
  if (!quote?.close || !quote.change || !row.priceEarningsRatio || !previous.priceEarningsRatio) return null;
  const expectedRatio = (previous.priceEarningsRatio * quote.close) / (quote.close - quote.change);
  return Math.abs(row.priceEarningsRatio - expectedRatio) > VALUATION_TOLERANCE;
}

function isFlowAboveVolume(flow: FlowRecord, { volume }: QuoteRecord): boolean {
  const buyShares = flow.foreignBuy + flow.trustBuy + flow.dealerOwnBuy + flow.dealerHedgeBuy;
  const sellShares = flow.foreignSell + flow.trustSell + flow.dealerOwnSell + flow.dealerHedgeSell;
  return Math.max(buyShares, sellShares) > volume;
}

export const RULES: { [Kind in DailyKind]: DatasetRules<RecordOf<Kind>> } = {
  quotes: {
    nonzeroFields: ["close", "volume", "tradedValue"],
    continuity: { description: "have a discontinuous close", isViolated: isCloseDiscontinuous, maxViolationRatio: 0.4 },
  },
  flows: {
    nonzeroFields: ["foreignBuy", "foreignSell", "trustBuy", "trustSell"],
    volume: { description: "have flows above their volume", isViolated: isFlowAboveVolume, maxViolationRatio: 0.02 },
  },
  margins: {
    nonzeroFields: ["marginBalance", "shortBalance"],
    continuity: defineBalanceRule("marginBalance", (row) => row.marginChange, 0.85),
  },
  shortSales: {
    nonzeroFields: ["outstandingShares"],
    continuity: defineBalanceRule("outstandingShares", (row) => row.soldShares - row.returnedShares, 0.6),
  },
  borrowings: {
    nonzeroFields: ["borrowBalance"],
    continuity: defineBalanceRule("borrowBalance", (row) => row.borrowNew - row.borrowReturn, 0.4),
  },
  holdings: {
    nonzeroFields: ["foreignHoldingPct"],
    listsEveryStock: true,
    continuity: {
      description: `differ in foreign holding by over ${HOLDING_TOLERANCE_POINTS} points`,
      isViolated: (row, previous) =>
        Math.abs(row.foreignHoldingPct - previous.foreignHoldingPct) > HOLDING_TOLERANCE_POINTS,
      maxViolationRatio: 0.2,
    },
  },
  dayTrades: {
    nonzeroFields: ["dayTradeShares"],
    volume: {
      description: "have day trades above their volume",
      isViolated: ({ dayTradeShares }, { volume }) => dayTradeShares > volume,
      maxViolationRatio: 0.005,
    },
  },
  valuations: {
    nonzeroFields: ["priceEarningsRatio", "priceBookRatio"],
    listsEveryStock: true,
    continuity: {
      description: "have a price-earnings ratio that does not follow their price",
      isViolated: isValuationDiscontinuous,
      maxViolationRatio: 0.7,
    },
  },
  marketTotals: { nonzeroFields: ["netAmount"] },
};
