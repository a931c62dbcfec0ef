import {
  computeSum,
  type FuturesRecord,
  groupBy,
  type IndexRecord,
  INSTITUTIONS,
  type Market,
  roundTo,
} from "@lotwise/core";
import { listSampleDatesInRange, type SampleDay, toSampleDay, toSampleDayPair } from "./calendar";
import { generateDailyReport } from "./dailyRecords";
import { getSmoothNoise } from "./noise";
import { generateClose, getSplitRatio } from "./quotes";
import { getElapsedRange, type SampleRequest } from "./sampleRequest";
import type { SampleSecurity } from "./securities";

const TYPICAL_INDEX_LEVELS = { LISTED: 38_000, OTC: 300 };
/** In contracts. */
const FUTURES_POSITIONS = {
  FOREIGN: { mean: -40_000, amplitude: 30_000 },
  TRUST: { mean: 35_000, amplitude: 15_000 },
  DEALER: { mean: 0, amplitude: 5000 },
};

/** The value of each security's typical volume, against its value at the typical prices. */
function generateIndexClose(market: Market, securities: readonly SampleSecurity[], day: SampleDay): number {
  const sumValues = (getPrice: (security: SampleSecurity) => number): number =>
    computeSum(securities.map((security) => security.typicalVolume * getPrice(security)));
  const value = sumValues((security) => generateClose(security, day) * getSplitRatio(security, day.date));
  return roundTo((TYPICAL_INDEX_LEVELS[market] * value) / sumValues(({ typicalPrice }) => typicalPrice), 2);
}

function sumTradedValues(securities: readonly SampleSecurity[], date: string): number {
  return computeSum(generateDailyReport("quotes", securities, date).map(({ tradedValue }) => tradedValue));
}

export function generateIndices(request: SampleRequest): IndexRecord[] {
  const securitiesByMarket = [...groupBy(request.securities, ({ market }) => market)];
  return listSampleDatesInRange(getElapsedRange(request)).flatMap((date) => {
    const { today, previous } = toSampleDayPair(date);
    return securitiesByMarket.map(([market, securities]) => {
      const close = generateIndexClose(market, securities, today);
      const change = roundTo(close - generateIndexClose(market, securities, previous), 2);
      return {
        date,
        market,
        close,
        change,
        tradedValue: market === "LISTED" ? sumTradedValues(securities, date) : null,
      };
    });
  });
}

export function generateFutures(request: SampleRequest): FuturesRecord[] {
  return listSampleDatesInRange(getElapsedRange(request)).flatMap((date) =>
    INSTITUTIONS.map((group) => {
      const { mean, amplitude } = FUTURES_POSITIONS[group];
      const noise = getSmoothNoise(0, `${group} futures`, toSampleDay(date).index, 12);
      return { date, group, netOpenInterest: roundTo(mean + amplitude * noise, 0) };
    }),
  );
}
