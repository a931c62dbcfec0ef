// Each function copies one exchange record into the series of one security.
import { computeNetAmount, getValuationPrice } from "../metrics/flows";
import { computeChangePct } from "../metrics/priceChange";
import type { Institution } from "../schemas/enums";
import type {
  BorrowingRecord,
  FlowRecord,
  HoldingRecord,
  MarginRecord,
  QuoteRecord,
  ShortSaleRecord,
} from "../schemas/records";
import { findEffectiveIndex } from "./marketHistory";
import type { SecurityHistory } from "./securityHistory";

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
  series.open[dayIndex] = quote.open ?? NaN;
  series.high[dayIndex] = quote.high ?? NaN;
  series.low[dayIndex] = quote.low ?? NaN;
  series.close[dayIndex] = quote.close ?? NaN;
  series.volume[dayIndex] = quote.volume;
  series.tradedValue[dayIndex] = quote.tradedValue;
  series.issuedShares[dayIndex] = quote.issuedShares ?? NaN;
  const priceEvent =
    quote.change === null
      ? security.priceEvents.findLast((event) => findEffectiveIndex(dates, event.date) === dayIndex)
      : undefined;
  series.changePct[dayIndex] = computeChangePct(quote, priceEvent);
}

export function writeFlow(security: SecurityHistory, dayIndex: number, flow: FlowRecord): void {
  const price = getValuationPrice(security, dayIndex);
  function writeInstitution(institution: Institution, buyShares: number, sellShares: number): void {
    const flowSeries = security.flows[institution];
    flowSeries.buyShares[dayIndex] = buyShares;
    flowSeries.netShares[dayIndex] = buyShares - sellShares;
    flowSeries.netAmounts[dayIndex] = computeNetAmount(buyShares - sellShares, price);
  }
  writeInstitution("FOREIGN", flow.foreignBuy, flow.foreignSell);
  writeInstitution("TRUST", flow.trustBuy, flow.trustSell);
  writeInstitution("DEALER", flow.dealerOwnBuy + flow.dealerHedgeBuy, flow.dealerOwnSell + flow.dealerHedgeSell);
  security.series.hedgeNetShares[dayIndex] = flow.dealerHedgeBuy - flow.dealerHedgeSell;
}

export function writeMargin({ series }: SecurityHistory, dayIndex: number, margin: MarginRecord): void {
  series.marginBalance[dayIndex] = margin.marginBalance;
  series.marginChange[dayIndex] = margin.marginChange;
  series.shortBalance[dayIndex] = margin.shortBalance;
  series.shortChange[dayIndex] = margin.shortChange;
}

export function writeShortSale({ series }: SecurityHistory, dayIndex: number, shortSale: ShortSaleRecord): void {
  series.shortSellShares[dayIndex] = shortSale.soldShares;
  series.netSoldShares[dayIndex] = shortSale.soldShares - shortSale.returnedShares;
  series.outstandingShares[dayIndex] = shortSale.outstandingShares;
}

export function writeBorrowing({ series }: SecurityHistory, dayIndex: number, borrowing: BorrowingRecord): void {
  series.borrowBalance[dayIndex] = borrowing.borrowBalance;
  series.borrowNew[dayIndex] = borrowing.borrowNew;
  series.borrowReturn[dayIndex] = borrowing.borrowReturn;
}

export function writeHolding({ series }: SecurityHistory, dayIndex: number, holding: HoldingRecord): void {
  series.foreignHoldingPct[dayIndex] = holding.foreignHoldingPct;
  // The quoting market's own share count takes precedence.
  if (Number.isNaN(series.issuedShares[dayIndex])) series.issuedShares[dayIndex] = holding.issuedShares ?? NaN;
}
