// Each function copies one exchange record into one column of a day.
import type BigNumber from "bignumber.js";
import { computeNetAmount, getValuationPrice } from "../metrics/flows";
import type {
  BorrowingRecord,
  FlowRecord,
  HoldingRecord,
  MarginRecord,
  QuoteRecord,
  ShortSaleRecord,
} from "../schemas/records";
import type { FlowFigureName, MarketDay } from "./marketDay";

export function writeQuote({ names, markets, figures }: MarketDay, column: number, quote: QuoteRecord): void {
  names[column] = quote.name;
  markets[column] = quote.market;
  figures.open[column] = quote.open ?? NaN;
  figures.high[column] = quote.high ?? NaN;
  figures.low[column] = quote.low ?? NaN;
  figures.close[column] = quote.close ?? NaN;
  figures.change[column] = quote.change ?? NaN;
  figures.volume[column] = quote.volume;
  figures.tradedValue[column] = quote.tradedValue;
  figures.issuedShares[column] = quote.issuedShares ?? NaN;
}

function writeTrades(
  figures: Record<FlowFigureName, Float64Array>,
  column: number,
  price: BigNumber,
  buyShares: number,
  sellShares: number,
): void {
  figures.buyShares[column] = buyShares;
  figures.netShares[column] = buyShares - sellShares;
  figures.netAmounts[column] = computeNetAmount(buyShares - sellShares, price);
}

/** The day's quotes must be written first, because they supply the price. */
export function writeFlow(day: MarketDay, column: number, flow: FlowRecord): void {
  const price = getValuationPrice(day, column);
  const dealerBuy = flow.dealerOwnBuy + flow.dealerHedgeBuy;
  const dealerSell = flow.dealerOwnSell + flow.dealerHedgeSell;
  writeTrades(day.flows.FOREIGN, column, price, flow.foreignBuy, flow.foreignSell);
  writeTrades(day.flows.TRUST, column, price, flow.trustBuy, flow.trustSell);
  writeTrades(day.flows.DEALER, column, price, dealerBuy, dealerSell);
  day.figures.hedgeNetShares[column] = flow.dealerHedgeBuy - flow.dealerHedgeSell;
}

export function writeMargin({ figures }: MarketDay, column: number, margin: MarginRecord): void {
  figures.marginBalance[column] = margin.marginBalance;
  figures.marginChange[column] = margin.marginChange;
  figures.shortBalance[column] = margin.shortBalance;
  figures.shortChange[column] = margin.shortChange;
}

export function writeShortSale({ figures }: MarketDay, column: number, shortSale: ShortSaleRecord): void {
  figures.shortSellShares[column] = shortSale.soldShares;
  figures.netSoldShares[column] = shortSale.soldShares - shortSale.returnedShares;
  figures.outstandingShares[column] = shortSale.outstandingShares;
}

export function writeBorrowing({ figures }: MarketDay, column: number, borrowing: BorrowingRecord): void {
  figures.borrowBalance[column] = borrowing.borrowBalance;
  figures.borrowNew[column] = borrowing.borrowNew;
  figures.borrowReturn[column] = borrowing.borrowReturn;
}

export function writeHolding({ figures }: MarketDay, column: number, holding: HoldingRecord): void {
  figures.foreignHoldingPct[column] = holding.foreignHoldingPct;
  // The quoting market's own share count takes precedence.
  if (Number.isNaN(figures.issuedShares[column])) figures.issuedShares[column] = holding.issuedShares ?? NaN;
}
