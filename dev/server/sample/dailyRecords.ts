import {
  type BorrowingRecord,
  buildRecord,
  computeSum,
  DAILY_REPORT_KINDS,
  type DailyKind,
  type DailyRecords,
  type DayTradeRecord,
  type FlowRecord,
  type HoldingRecord,
  INSTITUTIONS,
  type MarginRecord,
  type MarketTotalRecord,
  type ShortSaleRecord,
  roundTo,
  type ValuationRecord,
} from "@lotwise/core";
import { listSampleDates, type SampleDay, type SampleDayPair, toSampleDay, toSampleDayPair } from "./calendar";
import { getNoise, getSmoothNoise } from "./noise";
import { generateClose, generateQuote, roundToLots } from "./quotes";
import { isCompany, isQuoted, listMarkets, type SampleSecurity, SCENARIOS } from "./securities";

/** `scale` is the largest net as a fraction of the typical volume. */
function generateNetShares(security: SampleSecurity, channel: string, day: SampleDay, scale: number): number {
  return roundToLots(security.typicalVolume * scale * getSmoothNoise(security.seed, channel, day.index, 4));
}

function generateForeignNetShares(security: SampleSecurity, { today, previous }: SampleDayPair): number {
  const getNetShares = (day: SampleDay): number => generateNetShares(security, "foreign", day, 0.2);
  const { code, date, multiple } = SCENARIOS.foreignSpike;
  if (security.code !== code || today.date !== date) return getNetShares(today);
  const earlierNets = listSampleDates(previous.date, 20).map((day) => Math.abs(getNetShares(toSampleDay(day))));
  return (multiple * computeSum(earlierNets)) / earlierNets.length;
}

function generateFlow(security: SampleSecurity, days: SampleDayPair): FlowRecord {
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
  { today, previous }: SampleDayPair,
  scale: number,
): { balance: number; change: number; added: number; removed: number } {
  const getBalance = ({ index }: SampleDay): number =>
    roundToLots(typicalVolume * scale * (1 + 0.3 * getSmoothNoise(seed, channel, index, 9)));
  const balance = getBalance(today);
  const change = balance - getBalance(previous);
  const turnover = roundToLots(balance * 0.01 * getNoise(seed, `${channel} turnover`, today.index));
  return { balance, change, added: turnover + Math.max(change, 0), removed: turnover + Math.max(-change, 0) };
}

function generateMargin(security: SampleSecurity, days: SampleDayPair): MarginRecord {
  const { balance: marginBalance, change: marginChange } = generateBalance(security, "margin", days, 0.8);
  const { balance: shortBalance, change: shortChange } = generateBalance(security, "short", days, 0.04);
  return { code: security.code, market: security.market, marginBalance, marginChange, shortBalance, shortChange };
}

function generateShortSale(security: SampleSecurity, days: SampleDayPair): ShortSaleRecord {
  const { balance, added, removed } = generateBalance(security, "short sale", days, 2);
  const { code, market } = security;
  return { code, market, soldShares: added, returnedShares: removed, outstandingShares: balance };
}

function generateBorrowing(security: SampleSecurity, days: SampleDayPair): BorrowingRecord {
  const { balance, added, removed } = generateBalance(security, "borrowing", days, 5);
  const { code, market } = security;
  return { code, market, borrowNew: added, borrowReturn: removed, borrowBalance: balance };
}

function generateHolding({ code, market, seed }: SampleSecurity, { today }: SampleDayPair): HoldingRecord {
  const holdingPct = 5 + 60 * getNoise(seed, "holding") + 2 * getSmoothNoise(seed, "holding drift", today.index, 40);
  return { code, market, foreignHoldingPct: roundTo(holdingPct, 2), issuedShares: null };
}

function generateDayTrade(
  { code, market, seed, typicalVolume }: SampleSecurity,
  { today }: SampleDayPair,
): DayTradeRecord {
  return { code, market, dayTradeShares: roundToLots(typicalVolume * 0.4 * getNoise(seed, "day trade", today.index)) };
}

function generateValuation(security: SampleSecurity, { today }: SampleDayPair): ValuationRecord {
  const { code, market, seed, typicalPrice } = security;
  const priceLevel = generateClose(security, today) / typicalPrice;
  return {
    code,
    market,
    priceEarningsRatio: roundTo(priceLevel * (8 + 30 * getNoise(seed, "earnings")), 2),
    priceBookRatio: roundTo(priceLevel * (0.6 + 5 * getNoise(seed, "book value")), 2),
  };
}

function generateMarketTotals(securities: readonly SampleSecurity[], { today }: SampleDayPair): MarketTotalRecord[] {
  return listMarkets(securities).flatMap((market) =>
    INSTITUTIONS.map((group) => {
      const scale = (market === "LISTED" ? 6e9 : 1e9) * (group === "FOREIGN" ? 8 : 1);
      return { market, group, netAmount: Math.round(scale * getSmoothNoise(0, market + group, today.index, 2)) };
    }),
  );
}

const GENERATORS: { [Kind in DailyKind]: (quoted: SampleSecurity[], days: SampleDayPair) => DailyRecords[Kind] } = {
  quotes: (quoted, days) => quoted.map((security) => generateQuote(security, days)),
  flows: (quoted, days) => quoted.map((security) => generateFlow(security, days)),
  margins: (quoted, days) => quoted.map((security) => generateMargin(security, days)),
  shortSales: (quoted, days) => quoted.map((security) => generateShortSale(security, days)),
  borrowings: (quoted, days) => quoted.map((security) => generateBorrowing(security, days)),
  holdings: (quoted, days) => quoted.map((security) => generateHolding(security, days)),
  marketTotals: generateMarketTotals,
  dayTrades: (quoted, days) => quoted.map((security) => generateDayTrade(security, days)),
  valuations: (quoted, days) => quoted.filter(isCompany).map((security) => generateValuation(security, days)),
};

export function generateDailyReport<Kind extends DailyKind>(
  kind: Kind,
  securities: readonly SampleSecurity[],
  date: string,
): DailyRecords[Kind] {
  const quoted = securities.filter((security) => isQuoted(security, date));
  return GENERATORS[kind](quoted, toSampleDayPair(date));
}

export function generateDailyRecords(securities: readonly SampleSecurity[], date: string): DailyRecords {
  return buildRecord(DAILY_REPORT_KINDS, (kind) => generateDailyReport(kind, securities, date)) as DailyRecords;
}
