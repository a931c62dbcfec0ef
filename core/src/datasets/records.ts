// The exchanges' figures in exchange-neutral form: shares, NT$ and ISO dates.
import { z } from "zod";
import { institutionSchema, marketSchema } from "../schemas/enums";

const date = z.iso.date();
const number = z.number();
const nullableNumber = number.nullable();
const codeSchema = z.object({ code: z.string() });

/** `market` is the market that reported the row. */
const securityRecordSchema = codeSchema.extend({ market: marketSchema });
export type SecurityRecord = z.infer<typeof securityRecordSchema>;

export const quoteRecordSchema = securityRecordSchema.extend({
  name: z.string(),
  open: nullableNumber,
  high: nullableNumber,
  low: nullableNumber,
  close: nullableNumber,
  /** Null when the exchange reports no comparison, such as on an ex-date. */
  change: nullableNumber,
  volume: number,
  tradedValue: number,
  issuedShares: nullableNumber,
});
export type QuoteRecord = z.infer<typeof quoteRecordSchema>;

export const flowRecordSchema = securityRecordSchema.extend({
  foreignBuy: number,
  foreignSell: number,
  trustBuy: number,
  trustSell: number,
  dealerOwnBuy: number,
  dealerOwnSell: number,
  dealerHedgeBuy: number,
  dealerHedgeSell: number,
});
export type FlowRecord = z.infer<typeof flowRecordSchema>;

export const marginRecordSchema = securityRecordSchema.extend({
  marginBalance: number,
  marginChange: number,
  shortBalance: number,
  shortChange: number,
});
export type MarginRecord = z.infer<typeof marginRecordSchema>;

export const shortSaleRecordSchema = securityRecordSchema.extend({
  soldShares: number,
  returnedShares: number,
  outstandingShares: number,
});
export type ShortSaleRecord = z.infer<typeof shortSaleRecordSchema>;

export const borrowingRecordSchema = securityRecordSchema.extend({
  borrowNew: number,
  borrowReturn: number,
  borrowBalance: number,
});
export type BorrowingRecord = z.infer<typeof borrowingRecordSchema>;

export const holdingRecordSchema = securityRecordSchema.extend({
  foreignHoldingPct: number,
  issuedShares: nullableNumber,
});
export type HoldingRecord = z.infer<typeof holdingRecordSchema>;

export const dayTradeRecordSchema = securityRecordSchema.extend({ dayTradeShares: number });
export type DayTradeRecord = z.infer<typeof dayTradeRecordSchema>;

export const valuationRecordSchema = securityRecordSchema.extend({
  priceEarningsRatio: nullableNumber,
  priceBookRatio: nullableNumber,
});
export type ValuationRecord = z.infer<typeof valuationRecordSchema>;

export const marketTotalRecordSchema = z.object({ market: marketSchema, group: institutionSchema, netAmount: number });
export type MarketTotalRecord = z.infer<typeof marketTotalRecordSchema>;

export const companyRecordSchema = codeSchema.extend({
  industry: z.string().nullable(),
  /** Without 股份有限公司. */
  fullName: z.string().nullable(),
  /** The short form, such as TSMC. */
  englishName: z.string().nullable(),
});
export type CompanyRecord = z.infer<typeof companyRecordSchema>;

/** One announcement. A correction is a further record. */
export const dividendRecordSchema = codeSchema.extend({
  exDate: date,
  /** Taipei date and time. Null for ETFs, whose reports have none. */
  announcedAt: z.string().nullable(),
  fiscalYear: nullableNumber,
  /** The part of `fiscalYear` that the dividend belongs to. */
  fiscalPeriod: z.enum(["ANNUAL", "H1", "H2", "Q1", "Q2", "Q3", "Q4"]).nullable(),
  /** NT$ per share. Null until announced. */
  cashDividend: nullableNumber,
  /** NT$ of par value per share. */
  stockDividend: number,
  parValue: nullableNumber,
  rightsIssueRatioPct: nullableNumber,
  rightsIssuePrice: nullableNumber,
  paymentDate: date.nullable(),
});
export type DividendRecord = z.infer<typeof dividendRecordSchema>;

export const priceEventRecordSchema = codeSchema.extend({
  date,
  /** `SHARE_CHANGE` is a split, par change or capital reduction. */
  type: z.enum(["EX_DATE", "SHARE_CHANGE"]),
  previousClose: number,
  referencePrice: number,
  /** The price that the day's change is measured from. */
  basePrice: number,
});
export type PriceEventRecord = z.infer<typeof priceEventRecordSchema>;

export const dateRecordSchema = z.object({ date });

/** A security on the attention list (注意) of `date`. */
export const attentionRecordSchema = codeSchema.extend({ date });
export type AttentionRecord = z.infer<typeof attentionRecordSchema>;

/** A period under disposition (處置). */
export const dispositionRecordSchema = codeSchema.extend({ announcedDate: date, startDate: date, endDate: date });
export type DispositionRecord = z.infer<typeof dispositionRecordSchema>;

export const indexRecordSchema = z.object({
  date,
  market: marketSchema,
  close: number,
  change: number,
  /** Of the whole market. Null when the index report has none. */
  tradedValue: nullableNumber,
});
export type IndexRecord = z.infer<typeof indexRecordSchema>;

/** A group's position in TAIEX futures, in contracts. */
export const futuresRecordSchema = z.object({ date, group: institutionSchema, netOpenInterest: number });
export type FuturesRecord = z.infer<typeof futuresRecordSchema>;

export const shareholdingRecordSchema = codeSchema.extend({
  date,
  over1000LotsPct: number,
  over400LotsPct: number,
  under10LotsPct: number,
  holderCount: number,
});
export type ShareholdingRecord = z.infer<typeof shareholdingRecordSchema>;

export const revenueRecordSchema = codeSchema.extend({
  /** YYYY-MM. */
  month: z.string(),
  revenue: number,
  /** The same month of the year before, as this row states it. */
  yearEarlierRevenue: nullableNumber,
});
export type RevenueRecord = z.infer<typeof revenueRecordSchema>;
