import { getYear, type RevenueRecord, shiftDate } from "@lotwise/core";
import { listCalendarDates } from "./calendar";
import { getNoise, getSmoothNoise } from "./noise";
import type { SampleRequest } from "./sampleRequest";
import { isCompany, type SampleSecurity } from "./securities";

const MONTHS_PER_YEAR = 12;
/** Companies report a month by this day of the next. */
const DEADLINE_DAY = 10;

/** A whole number of NT$ thousands. */
function generateRevenue({ seed, typicalPrice, typicalVolume }: SampleSecurity, monthIndex: number): number {
  const trend = 1 + 0.35 * getSmoothNoise(seed, "revenue trend", monthIndex, 14);
  const season = 0.85 + 0.3 * getNoise(seed, "revenue season", monthIndex % MONTHS_PER_YEAR);
  const variation = 0.95 + 0.1 * getNoise(seed, "revenue", monthIndex);
  return Math.round((8 * typicalPrice * typicalVolume * trend * season * variation) / 1000) * 1000;
}

export function generateRevenues({ securities, range, today }: SampleRequest): RevenueRecord[] {
  const firstUnreportedMonth = shiftDate(today, 1 - DEADLINE_DAY).slice(0, 7);
  const months = [...new Set(listCalendarDates(range).map((date) => date.slice(0, 7)))];
  const companies = securities.filter(isCompany);
  return months
    .filter((month) => month < firstUnreportedMonth)
    .flatMap((month) => {
      const monthIndex = getYear(month) * MONTHS_PER_YEAR + Number(month.slice(5));
      return companies.map((company) => ({
        code: company.code,
        month,
        revenue: generateRevenue(company, monthIndex),
        yearEarlierRevenue: generateRevenue(company, monthIndex - MONTHS_PER_YEAR),
      }));
    });
}
