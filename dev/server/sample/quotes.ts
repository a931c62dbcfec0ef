import { type QuoteRecord, roundTo, SHARES_PER_LOT } from "@lotwise/core";
import { type SampleDay, type SampleDayPair, toSampleDayPair } from "./calendar";
import { getNoise, getSmoothNoise } from "./noise";
import { type SampleSecurity, SCENARIOS } from "./securities";

const LIMIT_UP_RATIO = 1.1;

export function roundToLots(shares: number): number {
  return roundTo(shares / SHARES_PER_LOT, 0) * SHARES_PER_LOT;
}

function roundPrice(price: number): number {
  return price >= 1000 ? Math.round(price / 5) * 5 : roundTo(price, 1);
}

export function getSplitRatio({ code }: SampleSecurity, date: string): number {
  return code === SCENARIOS.split.code && date >= SCENARIOS.split.date ? SCENARIOS.split.ratio : 1;
}

export function generateClose(security: SampleSecurity, { date, index }: SampleDay): number {
  const { code, seed, typicalPrice } = security;
  const { limitUp } = SCENARIOS;
  if (code === limitUp.code && date === limitUp.date) {
    const previousClose = generateClose(security, toSampleDayPair(date).previous);
    return Math.floor((previousClose * LIMIT_UP_RATIO) / limitUp.tickSize) * limitUp.tickSize;
  }
  const priceLevel = typicalPrice * (code === limitUp.code && date > limitUp.date ? LIMIT_UP_RATIO : 1);
  const drift = 0.15 * getSmoothNoise(seed, "trend", index, 30) + 0.04 * getSmoothNoise(seed, "swing", index, 3);
  return roundPrice((priceLevel * (1 + drift)) / getSplitRatio(security, date));
}

export function generateQuote(security: SampleSecurity, { today, previous }: SampleDayPair): QuoteRecord {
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
