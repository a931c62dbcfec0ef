// Each function copies one exchange record into the series of one security.
import type BigNumber from "bignumber.js";
import { computeNetAmount, getValuationPrice } from "../metrics/flows";
import { computeChangePct } from "../metrics/priceChange";

import type {
  BorrowingRecord,
  FlowRecord,
  HoldingRecord,
  MarginRecord,
  QuoteRecord,
  ShortSaleRecord,
} from "../schemas/records";
import { findEffectiveIndex } from "./marketHistory";
import type { FlowSeries, SecurityHistory } from "./securityHistory";
import { getValue, setValue } from "./series";

export function writeQuote(
  security: SecurityHistory,
  dayIndex: number,
  quote: QuoteRecord,
  dates: readonly string[],
): void {
  const { series } = security;
  security.market = quote.market;
  security.isQuoted[dayIndex] = true;
  if (security.names[0] !== quote.name) security.names = [...new Set([quote.name, ...security.names])];
  setValue(series.open, dayIndex, quote.open ?? NaN);
  setValue(series.high, dayIndex, quote.high ?? NaN);
  setValue(series.low, dayIndex, quote.low ?? NaN);
  setValue(series.close, dayIndex, quote.close ?? NaN);
  setValue(series.volume, dayIndex, quote.volume);
  setValue(series.tradedValue, dayIndex, quote.tradedValue);
  setValue(series.issuedShares, dayIndex, quote.issuedShares ?? NaN);
  const priceEvent =
    quote.change === null
      ? security.priceEvents.findLast((event) => findEffectiveIndex(dates, event.date) === dayIndex)
      : undefined;
  setValue(series.changePct, dayIndex, computeChangePct(quote, priceEvent));
}

function writeTrades(
  flows: FlowSeries,
  dayIndex: number,
  price: BigNumber,
  buyShares: number,
  sellShares: number,
): void {
  setValue(flows.buyShares, dayIndex, buyShares);
  setValue(flows.netShares, dayIndex, buyShares - sellShares);
  setValue(flows.netAmounts, dayIndex, computeNetAmount(buyShares - sellShares, price));
}

export function writeFlow(security: SecurityHistory, dayIndex: number, flow: FlowRecord): void {
  const price = getValuationPrice(security, dayIndex);
  const dealerBuy = flow.dealerOwnBuy + flow.dealerHedgeBuy;
  const dealerSell = flow.dealerOwnSell + flow.dealerHedgeSell;
  writeTrades(security.flows.FOREIGN, dayIndex, price, flow.foreignBuy, flow.foreignSell);
  writeTrades(security.flows.TRUST, dayIndex, price, flow.trustBuy, flow.trustSell);
  writeTrades(security.flows.DEALER, dayIndex, price, dealerBuy, dealerSell);
  setValue(security.series.hedgeNetShares, dayIndex, flow.dealerHedgeBuy - flow.dealerHedgeSell);
}

export function writeMargin({ series }: SecurityHistory, dayIndex: number, margin: MarginRecord): void {
  setValue(series.marginBalance, dayIndex, margin.marginBalance);
  setValue(series.marginChange, dayIndex, margin.marginChange);
  setValue(series.shortBalance, dayIndex, margin.shortBalance);
  setValue(series.shortChange, dayIndex, margin.shortChange);
}

export function writeShortSale({ series }: SecurityHistory, dayIndex: number, shortSale: ShortSaleRecord): void {
  setValue(series.shortSellShares, dayIndex, shortSale.soldShares);
  setValue(series.netSoldShares, dayIndex, shortSale.soldShares - shortSale.returnedShares);
  setValue(series.outstandingShares, dayIndex, shortSale.outstandingShares);
}

export function writeBorrowing({ series }: SecurityHistory, dayIndex: number, borrowing: BorrowingRecord): void {
  setValue(series.borrowBalance, dayIndex, borrowing.borrowBalance);
  setValue(series.borrowNew, dayIndex, borrowing.borrowNew);
  setValue(series.borrowReturn, dayIndex, borrowing.borrowReturn);
}

export function writeHolding({ series }: SecurityHistory, dayIndex: number, holding: HoldingRecord): void {
  setValue(series.foreignHoldingPct, dayIndex, holding.foreignHoldingPct);
  // The quoting market's own share count takes precedence.
  if (Number.isNaN(getValue(series.issuedShares, dayIndex))) {
    setValue(series.issuedShares, dayIndex, holding.issuedShares ?? NaN);
  }
}
