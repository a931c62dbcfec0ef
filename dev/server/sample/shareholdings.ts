import { roundTo, type ShareholdingRecord } from "@lotwise/core";
import { isLastTradingDateOfWeek, listSampleDatesInRange, type SampleDay, toSampleDay } from "./calendar";
import { getNoise, getSmoothNoise } from "./noise";
import type { SampleRequest } from "./sampleRequest";
import { isListed, type SampleSecurity } from "./securities";

function generateShareholding({ code, seed, typicalVolume }: SampleSecurity, day: SampleDay): ShareholdingRecord {
  const concentration = getSmoothNoise(seed, "concentration", day.index, 25);
  const over1000LotsPct = 30 + 50 * getNoise(seed, "large holders") + 2.5 * concentration;
  return {
    code,
    date: day.date,
    over1000LotsPct: roundTo(over1000LotsPct, 2),
    over400LotsPct: roundTo(over1000LotsPct + 0.15 * (100 - over1000LotsPct), 2),
    under10LotsPct: roundTo(0.4 * (100 - over1000LotsPct), 2),
    holderCount: Math.round((typicalVolume / 60) * (1 - 0.05 * concentration)),
  };
}

/** A week is published on the day after its last trading day. */
export function generateShareholdings({ securities, range, today }: SampleRequest): ShareholdingRecord[] {
  return listSampleDatesInRange(range)
    .filter((date) => date < today && isLastTradingDateOfWeek(date))
    .map(toSampleDay)
    .flatMap((day) =>
      securities
        .filter((security) => isListed(security, day.date))
        .map((security) => generateShareholding(security, day)),
    );
}
