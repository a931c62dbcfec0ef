// The exchanges' figures in exchange-neutral form: shares, NT$ and ISO dates.
import type { Institution, Market } from "./enums";

export interface SecurityRecord {
  code: string;
  /** The market that reported the row. */
  market: Market;
}

export interface QuoteRecord extends SecurityRecord {
  name: string;
  open: number | null;
  high: number | null;
  low: number | null;
  close: number | null;
  /** Null when the exchange reports no comparison, such as on an ex-date. */
  change: number | null;
  volume: number;
  tradedValue: number;
  issuedShares: number | null;
}

export interface FlowRecord extends SecurityRecord {
  foreignBuy: number;
  foreignSell: number;
  trustBuy: number;
  trustSell: number;
  dealerOwnBuy: number;
  dealerOwnSell: number;
  dealerHedgeBuy: number;
  dealerHedgeSell: number;
}

export interface MarginRecord extends SecurityRecord {
  marginBalance: number;
  marginChange: number;
  shortBalance: number;
  shortChange: number;
}

export interface ShortSaleRecord extends SecurityRecord {
  soldShares: number;
  returnedShares: number;
  outstandingShares: number;
}

export interface BorrowingRecord extends SecurityRecord {
  borrowNew: number;
  borrowReturn: number;
  borrowBalance: number;
}

export interface HoldingRecord extends SecurityRecord {
  foreignHoldingPct: number;
  issuedShares: number | null;
}

export interface MarketTotalRecord {
  market: Market;
  group: Institution;
  netAmount: number;
}

/** A report that is not stored contributes no records. A stored report has at least one. */
export interface DailyRecords {
  quotes: QuoteRecord[];
  flows: FlowRecord[];
  margins: MarginRecord[];
  shortSales: ShortSaleRecord[];
  borrowings: BorrowingRecord[];
  holdings: HoldingRecord[];
  marketTotals: MarketTotalRecord[];
}

export interface CompanyRecord {
  code: string;
  industry: string | null;
}

/** One announcement. A correction is a further record with the same `code` and `exDate`. */
export interface DividendRecord {
  code: string;
  exDate: string;
  /** Taipei date and time. Null for ETFs, whose reports have none. */
  announcedAt: string | null;
  fiscalYear: number | null;
  /** Whether the dividend belongs to a whole year, or to a half or quarter of one. */
  fiscalPeriod: "ANNUAL" | "INTERIM" | null;
  /** NT$ per share. Null until announced. */
  cashDividend: number | null;
  /** NT$ of par value per share. */
  stockDividend: number;
  parValue: number | null;
  rightsIssueRatioPct: number | null;
  rightsIssuePrice: number | null;
  paymentDate: string | null;
}

export interface PriceEventRecord {
  code: string;
  date: string;
  /** `SHARE_CHANGE` is a split, par change or capital reduction. */
  type: "EX_DATE" | "SHARE_CHANGE";
  previousClose: number;
  referencePrice: number;
  /** The price that the day's change is measured from. */
  basePrice: number;
}

export interface HolidayRecord {
  date: string;
}

export interface ReferenceRecords {
  companies: CompanyRecord[];
  dividends: DividendRecord[];
  priceEvents: PriceEventRecord[];
  holidays: HolidayRecord[];
}
