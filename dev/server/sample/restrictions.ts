import { type AttentionRecord, type DispositionRecord, shiftDate } from "@lotwise/core";
import type { DateRange } from "@lotwise/server/exchanges/reportSource";
import { getNextSampleDate, getPreviousSampleDate, listSampleDatesInRange, toSampleDay } from "./calendar";
import { getNoise } from "./noise";
import { getElapsedRange, type SampleRequest } from "./sampleRequest";
import { type SampleSecurity, SCENARIOS } from "./securities";

/** Per volatile security and trading day. */
const ANNOUNCEMENT_PROBABILITIES = { attention: 0.06, disposition: 0.005 };
const DISPOSITION_CALENDAR_DAYS = 14;
/** Longer than the time from any announcement to the end of its period. */
const DISPOSITION_LOOKBACK_DAYS = 21;

interface Announcement {
  code: string;
  date: string;
}

function generateAnnouncements(
  channel: keyof typeof ANNOUNCEMENT_PROBABILITIES,
  scenarios: readonly Announcement[],
  securities: readonly SampleSecurity[],
  range: DateRange,
): Announcement[] {
  const days = listSampleDatesInRange(range).map(toSampleDay);
  return securities.flatMap(({ code, seed, isVolatile }) => {
    const scenarioDate = scenarios.find((scenario) => scenario.code === code)?.date;
    return days
      .filter(({ date, index }) =>
        isVolatile ? getNoise(seed, channel, index) < ANNOUNCEMENT_PROBABILITIES[channel] : date === scenarioDate,
      )
      .map(({ date }) => ({ code, date }));
  });
}

export function generateAttentions(request: SampleRequest): AttentionRecord[] {
  return generateAnnouncements("attention", [SCENARIOS.attention], request.securities, getElapsedRange(request));
}

/** The announced periods that overlap the range. */
export function generateDispositions(request: SampleRequest): DispositionRecord[] {
  const { securities, range } = request;
  const scenarios = [SCENARIOS.endingDisposition, SCENARIOS.startingDisposition];
  const announcementRange = {
    ...getElapsedRange(request),
    startDate: shiftDate(range.startDate, -DISPOSITION_LOOKBACK_DAYS),
  };
  return generateAnnouncements("disposition", scenarios, securities, announcementRange)
    .map(({ code, date }) => {
      const startDate = getNextSampleDate(date);
      const endDate = getPreviousSampleDate(shiftDate(startDate, DISPOSITION_CALENDAR_DAYS));
      return { code, announcedDate: date, startDate, endDate };
    })
    .filter(({ startDate, endDate }) => startDate <= range.endDate && endDate >= range.startDate);
}
