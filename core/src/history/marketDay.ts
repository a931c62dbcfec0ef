import type { Institution, Market } from "../schemas/enums";
import type { MarketTotalRecord } from "../schemas/records";

/** Each figure's value for a security without a row in its report: zero, or unknown. */
export const FIGURE_DEFAULTS = {
  volume: 0,
  tradedValue: 0,
  hedgeNetShares: 0,
  shortChange: 0,
  /** Borrowed shares sold minus those returned. */
  netSoldShares: 0,
  open: NaN,
  high: NaN,
  low: NaN,
  close: NaN,
  change: NaN,
  issuedShares: NaN,
  foreignHoldingPct: NaN,
  marginBalance: NaN,
  marginChange: NaN,
  shortBalance: NaN,
  shortSellShares: NaN,
  outstandingShares: NaN,
  borrowBalance: NaN,
  borrowNew: NaN,
  borrowReturn: NaN,
};
export const FLOW_FIGURE_DEFAULTS = { buyShares: 0, netShares: 0, netAmounts: 0 };

export type FigureName = keyof typeof FIGURE_DEFAULTS;
export type FlowFigureName = keyof typeof FLOW_FIGURE_DEFAULTS;

/**
 * One trading day's reports, as arrays indexed by `ColumnIndex`. It depends on no other day and on no reference record,
 * and never changes once built, so successive histories share it.
 */
export interface MarketDay {
  date: string;
  /** Undefined without a quote row. */
  names: (string | undefined)[];
  /** The market that quotes each security. Undefined without a quote row. */
  markets: (Market | undefined)[];
  figures: Record<FigureName, Float64Array>;
  flows: Record<Institution, Record<FlowFigureName, Float64Array>>;
  marketTotals: readonly MarketTotalRecord[];
  marketsWithoutMargins: readonly Market[];
  marketsWithoutShortSales: readonly Market[];
}
