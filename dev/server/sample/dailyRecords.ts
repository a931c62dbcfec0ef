import {
  type BorrowingRecord,
  computeSum,
  type DailyRecords,
  type DayTradeRecord,
  type ValuationRecord,
  type FlowRecord,
  type HoldingRecord,
  INSTITUTIONS,
  type MarginRecord,
  MARKETS,
  type MarketTotalRecord,
  type QuoteRecord,
  roundTo,
  SHARES_PER_LOT,
  type ShortSaleRecord,
} from "@lotwise/core";
import { getPreviousSampleDate, listSampleDates, type SampleDay, toSampleDay } from "./calendar";
import { getNoise, getSmoothNoise } from "./noise";
import { type SampleSecurity, SCENARIOS } from "./securities";

interface Days {
  today: SampleDay;
  previous: SampleDay;
}

function roundToLots(shares: number): number {
  return roundTo(shares / SHARES_PER_LOT, 0) * SHARES_PER_LOT;
}

function roundPrice(price: number): number {
  return price >= 1000 ? Math.round(price / 5) * 5 : roundTo(price, 1);
}

function getSplitRatio({ code }: SampleSecurity, date: string): number {
  return code === SCENARIOS.split.code && date >= SCENARIOS.split.date ? SCENARIOS.split.ratio : 1;
}

export function generateClose(security: SampleSecurity, { date, index }: SampleDay): number {
  const { seed, typicalPrice } = security;
  const drift = 0.15 * getSmoothNoise(seed, "trend", index, 30) + 0.04 * getSmoothNoise(seed, "swing", index, 3);
  return roundPrice((typicalPrice * (1 + drift)) / getSplitRatio(security, date));
}

function generateQuote(security: SampleSecurity, { today, previous }: Days): QuoteRecord {
  const { code, market, name, seed, typicalVolume } = security;
  const splitRatio = getSplitRatio(security, today.date);
  const isSplitDay = splitRatio !== getSplitRatio(security, previous.date);
  const basePrice = generateClose(security, previous) / (isSplitDay ? splitRatio : 1);
  const close = generateClose(security, today);
  const open = roundPrice(basePrice * (0.992 + 0.016 * getNoise(seed, "open", today.index)));
  const volume = roundToLots(typicalVolume * splitRatio * (0.6 + getNoise(seed, "volume", today.index)));
  return {
    code,
    market,
    name,
    open,
    high: roundPrice(Math.max(open, close) * (1 + 0.012 * getNoise(seed, "high", today.index))),
    low: roundPrice(Math.min(open, close) * (1 - 0.012 * getNoise(seed, "low", today.index))),
    close,
    change: isSplitDay ? null : roundTo(close - basePrice, 2),
    volume,
    tradedValue: Math.round((volume * (open + close)) / 2),
    issuedShares: roundToLots(typicalVolume * (100 + 400 * getNoise(seed, "issued"))) * splitRatio,
  };
}

/** `scale` is the largest net as a fraction of the typical volume. */
function generateNetShares(security: SampleSecurity, channel: string, day: SampleDay, scale: number): number {
  return roundToLots(security.typicalVolume * scale * getSmoothNoise(security.seed, channel, day.index, 4));
}

function generateForeignNetShares(security: SampleSecurity, { today, previous }: Days): number {
  const getNetShares = (day: SampleDay): number => generateNetShares(security, "foreign", day, 0.2);
  const { code, date, multiple } = SCENARIOS.foreignSpike;
  if (security.code !== code || today.date !== date) return getNetShares(today);
  const earlierNets = listSampleDates(previous.date, 20).map((day) => Math.abs(getNetShares(toSampleDay(day))));
  return (multiple * computeSum(earlierNets)) / earlierNets.length;
}

function generateFlow(security: SampleSecurity, days: Days): FlowRecord {
  const offsettingShares = roundToLots(security.typicalVolume * 0.02);
  const splitNet = (netShares: number): [buy: number, sell: number] => [
    offsettingShares + Math.max(netShares, 0),
    offsettingShares + Math.max(-netShares, 0),
  ];
  const [foreignBuy, foreignSell] = splitNet(generateForeignNetShares(security, days));
  const [trustBuy, trustSell] = splitNet(generateNetShares(security, "trust", days.today, 0.05));
  const [dealerOwnBuy, dealerOwnSell] = splitNet(generateNetShares(security, "dealer", days.today, 0.01));
  const [dealerHedgeBuy, dealerHedgeSell] = splitNet(generateNetShares(security, "hedge", days.today, 0.02));
  const { code, market } = security;
  return {
    code,
    market,
    foreignBuy,
    foreignSell,
    trustBuy,
    trustSell,
    dealerOwnBuy,
    dealerOwnSell,
    dealerHedgeBuy,
    dealerHedgeSell,
  };
}

/** A balance with the day's additions and removals, which add up to its change. */
function generateBalance(
  { seed, typicalVolume }: SampleSecurity,
  channel: string,
  { today, previous }: Days,
  scale: number,
): { balance: number; change: number; added: number; removed: number } {
  const getBalance = ({ index }: SampleDay): number =>
    roundToLots(typicalVolume * scale * (1 + 0.3 * getSmoothNoise(seed, channel, index, 9)));
  const balance = getBalance(today);
  const change = balance - getBalance(previous);
  const turnover = roundToLots(balance * 0.01 * getNoise(seed, `${channel} turnover`, today.index));
  return { balance, change, added: turnover + Math.max(change, 0), removed: turnover + Math.max(-change, 0) };
}

function generateMargin(security: SampleSecurity, days: Days): MarginRecord {
  const { balance: marginBalance, change: marginChange } = generateBalance(security, "margin", days, 0.8);
  const { balance: shortBalance, change: shortChange } = generateBalance(security, "short", days, 0.04);
  return { code: security.code, market: security.market, marginBalance, marginChange, shortBalance, shortChange };
}

function generateShortSale(security: SampleSecurity, days: Days): ShortSaleRecord {
  const { balance, added, removed } = generateBalance(security, "short sale", days, 2);
  const { code, market } = security;
  return { code, market, soldShares: added, returnedShares: removed, outstandingShares: balance };
}

function generateBorrowing(security: SampleSecurity, days: Days): BorrowingRecord {
  const { balance, added, removed } = generateBalance(security, "borrowing", days, 5);
  const { code, market } = security;
  return { code, market, borrowNew: added, borrowReturn: removed, borrowBalance: balance };
}

function generateHolding({ code, market, seed }: SampleSecurity, { today }: Days): HoldingRecord {
  const holdingPct = 5 + 60 * getNoise(seed, "holding") + 2 * getSmoothNoise(seed, "holding drift", today.index, 40);
  return { code, market, foreignHoldingPct: roundTo(holdingPct, 2), issuedShares: null };
}

function generateDayTrade({ code, market, seed, typicalVolume }: SampleSecurity, { today }: Days): DayTradeRecord {
  return { code, market, dayTradeShares: roundToLots(typicalVolume * 0.4 * getNoise(seed, "day trade", today.index)) };
}

function generateValuation(security: SampleSecurity, { today }: Days): ValuationRecord {
  const { code, market, seed, typicalPrice } = security;
  const priceLevel = generateClose(security, today) / typicalPrice;
  return {
    code,
    market,
    priceEarningsRatio: roundTo(priceLevel * (8 + 30 * getNoise(seed, "earnings")), 2),
    priceBookRatio: roundTo(priceLevel * (0.6 + 5 * getNoise(seed, "book value")), 2),
  };
}

function generateMarketTotals({ index }: SampleDay): MarketTotalRecord[] {
  return MARKETS.flatMap((market) =>
    INSTITUTIONS.map((group) => {
      const scale = (market === "LISTED" ? 6e9 : 1e9) * (group === "FOREIGN" ? 8 : 1);
      return { market, group, netAmount: Math.round(scale * getSmoothNoise(0, market + group, index, 2)) };
    }),
  );
}

function isQuoted({ code }: SampleSecurity, date: string): boolean {
  const { newListing, halt } = SCENARIOS;
  if (code === newListing.code) return date >= newListing.date;
  return code !== halt.code || date < halt.startDate || date > halt.endDate;
}

export function generateDailyRecords(securities: readonly SampleSecurity[], date: string): DailyRecords {
  const days = { today: toSampleDay(date), previous: toSampleDay(getPreviousSampleDate(date)) };
  const quoted = securities.filter((security) => isQuoted(security, date));
  return {
    quotes: quoted.map((security) => generateQuote(security, days)),
    flows: quoted.map((security) => generateFlow(security, days)),
    margins: quoted.map((security) => generateMargin(security, days)),
    shortSales: quoted.map((security) => generateShortSale(security, days)),
    borrowings: quoted.map((security) => generateBorrowing(security, days)),
    holdings: quoted.map((security) => generateHolding(security, days)),
    marketTotals: generateMarketTotals(days.today),
    dayTrades: quoted.map((security) => generateDayTrade(security, days)),
    valuations: quoted.map((security) => generateValuation(security, days)),
  };
}
